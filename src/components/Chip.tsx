import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius, space } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  color?: string;
};

export function Chip({ label, selected, icon, endIcon, color, role, ...props }: Props) {
  const styles = useStyles();
  const tone = selected ? "onFill" : "text";
  return (
    <Touchable
      {...props}
      role={role ?? (selected === undefined ? "button" : "checkbox")}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {color && <ColorDot color={color} />}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant={selected ? "label" : "small"} tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, from edge to edge of a page or sheet. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

export function ColorDot({ color, size = 12 }: { color: string; size?: number }) {
  const styles = useStyles();
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />;
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: "center", maxWidth: 260 },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.field
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { columnGap: space.sm, paddingHorizontal: space.lg },
  dot: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline }
}));
