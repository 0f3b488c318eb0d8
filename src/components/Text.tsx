import { Text as NativeText, type TextProps } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { fonts } from "../theme/metrics";

export type Tone = "text" | "muted" | "accentText" | "gold" | "rose" | "onFill";
type Variant = "display" | "title" | "heading" | "body" | "strong" | "label" | "small" | "caption" | "eyebrow" | "tiny";

const DEFAULT_TONES: Partial<Record<Variant, Tone>> = { caption: "muted", eyebrow: "gold" };

export function Text({ variant = "body", tone, style, ...props }: TextProps & { variant?: Variant; tone?: Tone }) {
  const styles = useStyles();
  // Browsers ignore the limit; written into the page, it lets the large-text screenshots follow it.
  const limit = props.maxFontSizeMultiplier && { dataSet: { maxScale: props.maxFontSizeMultiplier } };
  return (
    <NativeText
      {...props}
      {...limit}
      style={[styles[variant], styles[tone ?? DEFAULT_TONES[variant] ?? "text"], style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  display: { fontFamily: fonts.serif, fontSize: 40, lineHeight: 48, fontVariant: ["tabular-nums"] },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.sansBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  eyebrow: { fontFamily: fonts.sansBold, fontSize: 11, lineHeight: 16, letterSpacing: 1, textTransform: "uppercase" },
  tiny: { fontFamily: fonts.sansBold, fontSize: 11, lineHeight: 15 },
  text: { color: colors.text },
  muted: { color: colors.muted },
  accentText: { color: colors.accentText },
  gold: { color: colors.gold },
  rose: { color: colors.rose },
  onFill: { color: colors.onFill }
}));
