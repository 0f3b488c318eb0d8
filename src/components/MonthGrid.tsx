import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../hooks/useClock";
import { themedStyles } from "../hooks/useColors";
import { useSettings } from "../hooks/useSettings";
import { fullDayLabel, weekdayLabel } from "../services/dateLabels";
import { weekdaysFrom, weeksOf } from "../services/dates";
import { radius, space } from "../theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  month: string;
  selected?: string | null;
  onSelect(day: string): unknown;
  /** Days that get a dot, each with the words a screen reader adds, such as "2 tasks". */
  marks?: Record<string, string>;
  /** Draws a filled shape behind a marked day, in place of its dot. */
  drawMark?(day: string): ReactNode;
};

export function MonthGrid({ month, selected, onSelect, marks, drawMark }: Props) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="tiny"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {weekdayLabel(weekday)}
          </Text>
        ))}
      </View>
      {weeksOf(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <Touchable
                key={day}
                role={selected === undefined ? "button" : "radio"}
                aria-checked={selected === undefined ? undefined : day === selected}
                aria-label={[fullDayLabel(day), marks?.[day]].filter(Boolean).join(", ")}
                onPress={() => onSelect(day)}
                style={styles.cell}
              >
                <View style={[styles.day, day === today && styles.today, day === selected && styles.selected]}>
                  {marks?.[day] && drawMark && <View style={styles.backdrop}>{drawMark(day)}</View>}
                  <Text
                    tone={day === selected || (marks?.[day] && drawMark) ? "onFill" : "text"}
                    maxFontSizeMultiplier={1.3}
                  >
                    {Number(day.slice(8))}
                  </Text>
                  {marks?.[day] && !drawMark && <View style={[styles.mark, day === selected && styles.selectedMark]} />}
                </View>
              </Touchable>
            ) : (
              <View key={column} style={styles.cell} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Seven 44 px days need nearly all of a 320 px screen.
  grid: { marginHorizontal: -10 },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: space.xs, textAlign: "center" },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  day: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  backdrop: { position: "absolute" },
  today: { borderWidth: 1, borderColor: colors.gold },
  selected: { backgroundColor: colors.accentFill },
  mark: {
    position: "absolute",
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.gold
  },
  selectedMark: { backgroundColor: colors.onFill }
}));
