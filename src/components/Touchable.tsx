import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { attempt } from "../hooks/feedback";
import { MIN_TARGET } from "../theme/metrics";

export type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  /** May be async. If it throws, the user is told. */
  onPress(): unknown;
};

/** The base of everything that can be tapped: a full-size target that shows it was pressed. */
export function Touchable({ style, onPress, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => void attempt(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 }
});
