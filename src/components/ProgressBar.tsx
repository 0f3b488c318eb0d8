import { View } from "react-native";

import { themedStyles, useColors } from "../hooks/useColors";
import { radius } from "../theme/metrics";

type Props = { label: string; fraction: number; color?: "accentText" | "amberFill" | "redFill" };

export function ProgressBar({ label, fraction, color = "accentText" }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, overflow: "hidden", borderRadius: radius.pill, backgroundColor: colors.hairline },
  fill: { height: "100%", borderRadius: radius.pill }
}));
