import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "../theme/metrics";

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

/** Children one under another. */
export function Stack({ gap = "md", grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = "sm", wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" }
});
