import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { useColors } from "../../hooks/useColors";
import { dateLabel } from "../../services/dateLabels";
import { moodName } from "../../services/journal/moodHistory";
import { Inline, Stack } from "../Layout";
import { Text } from "../Text";
import { moodColor, MoodFace } from "./MoodFace";

type Props = { trend: { date: string; score: number | null }[] };

const SCORES = [5, 4, 3, 2, 1];
const FACE = 20;
const HEIGHT = 140;
const INSET = FACE / 2;

/** The line breaks at each day without an entry. */
export function MoodTrend({ trend }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const x = (index: number) => INSET + (index * (width - 2 * INSET)) / (trend.length - 1);
  const y = (score: number) => INSET + ((5 - score) * (HEIGHT - 2 * INSET)) / 4;
  const points = trend.flatMap(({ date, score }, index) => (score ? [{ date, score, index }] : []));
  const line = points
    .map(({ score, index }) => `${trend[index - 1]?.score ? "L" : "M"}${x(index)} ${y(score)}`)
    .join("");
  const spoken = points.map(({ date, score }) => `${dateLabel(date)}: ${moodName(score)}`).join("; ");

  return (
    <Stack gap="xs">
      <Inline accessible role="img" aria-label={spoken || "Nothing logged in the last 30 days"}>
        <View style={{ height: HEIGHT, justifyContent: "space-between" }}>
          {SCORES.map((score) => (
            <MoodFace key={score} score={score} size={FACE} />
          ))}
        </View>
        <Stack grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {SCORES.map((score) => (
              <Line key={score} x1={0} x2="100%" y1={y(score)} y2={y(score)} stroke={colors.hairline} />
            ))}
            {width > 0 && (
              <Path d={line} fill="none" stroke={colors.accentText} strokeWidth={2} strokeLinejoin="round" />
            )}
            {width > 0 &&
              points.map(({ date, score, index }) => (
                <Circle
                  key={date}
                  cx={x(index)}
                  cy={y(score)}
                  r={3.5}
                  fill={moodColor(score)}
                  stroke={colors.accentText}
                />
              ))}
          </Svg>
        </Stack>
      </Inline>
      <Inline spread>
        <Text variant="caption">{trend[0] && dateLabel(trend[0].date)}</Text>
        <Text variant="caption">Today</Text>
      </Inline>
    </Stack>
  );
}
