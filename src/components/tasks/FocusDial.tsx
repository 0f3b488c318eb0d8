import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useColors } from "../../hooks/useColors";
import { countdownLabel } from "../../services/tasks/labels";
import { Text } from "../Text";

const SIZE = 232;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;

export function FocusDial({ leftMs, lengthMs, caption }: { leftMs: number; lengthMs: number; caption: string }) {
  const colors = useColors();
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: "none", strokeWidth: STROKE };
  return (
    <View style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} stroke={colors.hairline} />
          {leftMs > 0 && (
            <Circle
              {...ring}
              stroke={colors.accentFill}
              strokeLinecap="round"
              strokeDasharray={[(AROUND * leftMs) / lengthMs, AROUND]}
            />
          )}
        </Svg>
      </View>
      <Text role="timer" variant="display" maxFontSizeMultiplier={1.4}>
        {countdownLabel(leftMs)}
      </Text>
      <Text variant="small" tone="muted" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignSelf: "center", alignItems: "center", justifyContent: "center" },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] }
});
