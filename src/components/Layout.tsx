import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "../theme/metrics";

type Props = ViewProps & { gap?: keyof typeof gaps; grow?: boolean };

/** Children one under another. */
export function Stack({ gap = "md", grow, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = "sm", wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl }
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" }
});
