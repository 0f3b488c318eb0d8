import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "../../hooks/useColors";
import { swatches } from "../../theme/swatches";

const FILLS = [swatches.Rose, swatches.Orange, swatches.Gold, swatches.Green, swatches.Teal];
const MOUTHS = ["M13 29q7-9 14 0", "M14 27.5q6-4 12 0", "M14 26h12", "M14 24.5q6 5 12 0", "M12 23q8 13 16 0z"];

export function moodColor(score: number) {
  return FILLS[score - 1] ?? swatches.Stone;
}

export function MoodFace({ score, size = 40 }: { score: number; size?: number }) {
  const { onFill } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={moodColor(score)} />
      <Circle cx={14} cy={16} r={2} fill={onFill} />
      <Circle cx={26} cy={16} r={2} fill={onFill} />
      <Path
        d={MOUTHS[score - 1]}
        fill="none"
        stroke={onFill}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
