import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { StyleSheet, Text } from "react-native";

import { useColors } from "../hooks/useColors";
import type { Tone } from "./Text";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = "text", color }: Props) {
  const colors = useColors();
  // Drawn directly: the library's component checks its font on every mount, which slows long lists.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color: color ?? colors[tone] }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: "ionicons", userSelect: "none" } });
