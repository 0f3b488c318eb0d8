import { useState } from "react";
import Svg, { Rect } from "react-native-svg";

import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { monthOf } from "../../services/dates";
import { MOOD_NAMES, moodName, scoresInMonth } from "../../services/journal/moodHistory";
import { radius } from "../../theme/metrics";
import { ColorDot } from "../Chip";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { MonthGrid } from "../MonthGrid";
import { MonthSwitcher } from "../MonthSwitcher";
import { Section } from "../Section";
import { Text } from "../Text";
import { moodColor } from "./MoodFace";

const TILE = 38;

export function MoodHeatMap({ onSelect }: { onSelect(date: string): void }) {
  const [month, setMonth] = useState(monthOf(useToday()));
  return (
    <Section title="Calendar">
      <MonthSwitcher month={month} onChange={setMonth} />
      <Loaded query={useQuery(scoresInMonth, month)}>
        {(scores) => (
          <MonthGrid
            month={month}
            onSelect={onSelect}
            marks={Object.fromEntries(Object.entries(scores).map(([date, score]) => [date, moodName(score)]))}
            drawMark={(date) => (
              <Svg aria-hidden width={TILE} height={TILE}>
                <Rect width={TILE} height={TILE} rx={radius.md} fill={moodColor(scores[date] ?? 0)} />
              </Svg>
            )}
          />
        )}
      </Loaded>
      <Inline wrap gap="md">
        {MOOD_NAMES.map((name, index) => (
          <Inline key={name} gap="xs">
            <ColorDot color={moodColor(index + 1)} />
            <Text variant="caption">{name}</Text>
          </Inline>
        ))}
      </Inline>
    </Section>
  );
}
