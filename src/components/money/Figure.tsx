import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../Text";

const ROOM_FOR_DISPLAY = 12;

/** An amount at the end of a row. */
export function Figure({ style, ...props }: ComponentProps<typeof Text>) {
  return <Text variant="strong" maxFontSizeMultiplier={1.4} {...props} style={[styles.figure, style]} />;
}

/** A card's main amount. A long one is drawn smaller, so that it stays on one line. */
export function HeadlineFigure({ children }: { children: string }) {
  return (
    <Text variant={children.length > ROOM_FOR_DISPLAY ? "title" : "display"} maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { textAlign: "right", fontVariant: ["tabular-nums"] } });
