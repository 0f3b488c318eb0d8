import { StyleSheet } from "react-native";

import { useSettings } from "../../hooks/useSettings";
import { weekdayLabel } from "../../services/dateLabels";
import { weekdaysFrom } from "../../services/dates";
import { countOf } from "../../services/text";
import { Inline, Stack } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { Section } from "../Section";
import { Text } from "../Text";

type Props = { weekdays: { weekday: number; average: number }[]; tags: { tag: string; days: number }[] };

export function MoodStats({ weekdays, tags }: Props) {
  const weekStart = useSettings((settings) => settings.weekStart);
  return (
    <>
      <Section title="Average by weekday, out of 5">
        {weekdaysFrom(weekStart).map((weekday) => {
          const average = weekdays.find((row) => row.weekday === weekday)?.average;
          return (
            <Inline key={weekday}>
              <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.edge}>
                {weekdayLabel(weekday)}
              </Text>
              <Stack grow>
                <ProgressBar label={weekdayLabel(weekday, "long")} fraction={(average ?? 0) / 5} />
              </Stack>
              <Text variant="label" maxFontSizeMultiplier={1.4} style={[styles.edge, styles.figure]}>
                {average?.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 }) ?? "–"}
              </Text>
            </Inline>
          );
        })}
      </Section>
      {tags.length > 0 && (
        <Section title="Most common tags">
          {tags.map(({ tag, days }) => (
            <Inline key={tag}>
              <Stack grow>
                <Text>{tag}</Text>
              </Stack>
              <Text variant="caption">{countOf(days, "day")}</Text>
            </Inline>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ edge: { width: 46 }, figure: { textAlign: "right" } });
