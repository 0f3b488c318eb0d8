import { View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius, space } from "../theme/metrics";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): unknown };

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="xs">
        <Text>{label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onFill }
}));
