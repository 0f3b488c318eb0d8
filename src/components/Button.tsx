import { ActivityIndicator } from "react-native";

import { themedStyles, useColors } from "../hooks/useColors";
import { radius, shadow, space } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text, type Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant = "primary" | "secondary" | "plain" | "danger";
type Props = Omit<TouchableProps, "children"> & { label: string };

const LABEL_TONES: Record<Variant, Tone> = {
  primary: "onFill",
  secondary: "text",
  plain: "accentText",
  danger: "rose"
};

export function Button({
  label,
  icon,
  variant = "primary",
  busy = false,
  style,
  ...props
}: Props & { icon?: IconName; variant?: Variant; busy?: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable {...props} disabled={busy || props.disabled} style={[styles.button, styles[variant], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone, style, ...props }: Props & { icon: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.centered, style]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

/** The floating "+". Give it to `Page` as `floating`. */
export function AddButton({ label, icon = "add", onPress }: Props & { icon?: IconName }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.centered, styles.primary, styles.add]}>
      <Icon name={icon} size={30} tone="onFill" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md
  },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.field },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.roseTint },
  centered: { alignItems: "center", justifyContent: "center" },
  add: {
    position: "absolute",
    end: space.lg,
    bottom: space.lg,
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    boxShadow: shadow.floating
  }
}));
