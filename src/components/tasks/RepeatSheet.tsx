import { useState } from "react";
import { View } from "react-native";

import { useToday } from "../../hooks/useClock";
import { themedStyles } from "../../hooks/useColors";
import { useSettings } from "../../hooks/useSettings";
import { dayLabel, weekdayLabel } from "../../services/dateLabels";
import { shiftDay, weekdayOf, weekdaysFrom } from "../../services/dates";
import { fieldsOfRule, ruleOfFields, type RepeatFields } from "../../services/repeat/fields";
import { MAX_COUNT, MAX_INTERVAL } from "../../services/repeat/rule";
import { upcomingDates, type Repeating } from "../../services/repeat/schedule";
import { describeRepeat, placeName } from "../../services/repeat/words";
import { withRepeat, type Repeat } from "../../services/tasks/deadlines";
import { joinCaption } from "../../services/text";
import { radius, space } from "../../theme/metrics";
import { Button } from "../Button";
import { Choice } from "../Choice";
import { DateField } from "../DateField";
import { Labelled } from "../Labelled";
import { Inline, Stack } from "../Layout";
import { Select } from "../Menu";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { CountField } from "./CountField";

type Props = { task: Repeating; onChange(repeat: Repeat): unknown; onClose(): void };
type PartProps = { fields: RepeatFields; day: string; change(changes: Partial<RepeatFields>): void };

const DATES_SHOWN = 4;
const FIRST_END_AFTER_DAYS = 90;
const UNITS = [
  { value: "day", label: "Daily" },
  { value: "week", label: "Weekly" },
  { value: "month", label: "Monthly" },
  { value: "year", label: "Yearly" }
] as const;
const COUNTED_FROM = [
  { value: "due", label: "The due date" },
  { value: "completion", label: "Completion" }
] as const;
const ENDINGS = [
  { value: "never", label: "Never" },
  { value: "until", label: "On a date" },
  { value: "count", label: "After some times" }
] as const;
const MONTHLY_DAYS = [
  { value: "date", label: "The same date" },
  { value: "weekday", label: "A weekday" },
  { value: "lastDay", label: "The last day" },
  { value: "lastWorkingDay", label: "The last working day" }
] as const;

export function RepeatSheet({ task, onChange, onClose }: Props) {
  const styles = useStyles();
  const today = useToday();
  const day = task.dueDate ?? today;
  const [fields, setFields] = useState(() => fieldsOfRule(task.repeatRule, day));
  // An imported rule can say more than the fields do, so its text is kept until one of them changes.
  const [repeatRule, setRule] = useState(() => task.repeatRule ?? ruleOfFields(fields));
  const [repeatFrom, setRepeatFrom] = useState(task.repeatFrom);
  const [unreadable, setUnreadable] = useState({ interval: false, count: false });
  const dates = upcomingDates(withRepeat(task, { repeatRule, repeatFrom }, today), DATES_SHOWN);
  const ready = dates.length > 0 && !unreadable.interval && !(unreadable.count && fields.ends === "count");

  function change(changes: Partial<RepeatFields>) {
    setFields({ ...fields, ...changes });
    setRule(ruleOfFields({ ...fields, ...changes }));
  }

  const countProps = (key: keyof typeof unreadable) => ({
    value: unreadable[key] ? null : fields[key],
    onChange(value: number | null) {
      setUnreadable({ ...unreadable, [key]: value === null });
      if (value !== null) change({ [key]: value });
    }
  });

  function choose(chosen: string | null) {
    onClose();
    return onChange({ repeatRule: chosen, repeatFrom });
  }

  return (
    <Sheet
      title="Repeat"
      onClose={onClose}
      action={<Button label="Set repeat" disabled={!ready} onPress={() => choose(repeatRule)} />}
    >
      <Stack gap="xs" aria-live="polite" style={styles.summary}>
        <Text variant="strong">{describeRepeat(repeatRule, repeatFrom)}</Text>
        <Text variant="small">
          {joinCaption(...dates.map((date) => dayLabel(date, today))) || "No day fits before it ends."}
        </Text>
      </Stack>
      <Choice label="How often" hideLabel options={UNITS} value={fields.unit} onChange={(unit) => change({ unit })} />
      <CountField label={`Every how many ${fields.unit}s`} max={MAX_INTERVAL} {...countProps("interval")} />
      {fields.unit === "week" && <Weekdays {...{ fields, day, change }} />}
      {fields.unit === "month" && <MonthlyDay {...{ fields, day, change }} />}
      <Choice label="Counted from" options={COUNTED_FROM} value={repeatFrom} onChange={setRepeatFrom} />
      <Choice
        label="Ends"
        options={ENDINGS}
        value={fields.ends}
        onChange={(ends) => change({ ends, until: fields.until ?? shiftDay(day, FIRST_END_AFTER_DAYS) })}
      />
      {fields.ends === "until" && (
        <DateField label="Last day" value={fields.until} onChange={(until) => change({ until })} />
      )}
      {fields.ends === "count" && <CountField label="How many times" max={MAX_COUNT} {...countProps("count")} />}
      {task.repeatRule && <Button label="Don't repeat" variant="secondary" onPress={() => choose(null)} />}
    </Sheet>
  );
}

function Weekdays({ fields, day, change }: PartProps) {
  const styles = useStyles();
  const weekStart = useSettings((settings) => settings.weekStart);
  const chosen = fields.weekdays.length > 0 ? fields.weekdays : [weekdayOf(day)];
  const toggle = (weekday: number) =>
    change({ weekdays: chosen.includes(weekday) ? chosen.filter((other) => other !== weekday) : [...chosen, weekday] });
  return (
    <Labelled label="On">
      <View style={styles.week}>
        {weekdaysFrom(weekStart).map((weekday) => {
          const on = chosen.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={weekdayLabel(weekday, "long")}
              aria-checked={on}
              onPress={() => toggle(weekday)}
              style={styles.weekday}
            >
              <View style={[styles.disc, on && styles.chosen]}>
                <Text variant={on ? "label" : "small"} tone={on ? "onFill" : "text"} maxFontSizeMultiplier={1.4}>
                  {weekdayLabel(weekday, "narrow")}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

function MonthlyDay({ fields, change }: PartProps) {
  const weekStart = useSettings((settings) => settings.weekStart);
  const places = [1, 2, 3, 4, 5, -1].map((value) => ({ value, label: `The ${placeName(value)}` }));
  const weekdays = weekdaysFrom(weekStart).map((value) => ({ value, label: weekdayLabel(value, "long") }));
  return (
    <>
      <Choice
        label="On"
        options={MONTHLY_DAYS}
        value={fields.monthlyOn}
        onChange={(monthlyOn) => change({ monthlyOn })}
      />
      {fields.monthlyOn === "weekday" && (
        <Inline>
          <Stack grow>
            <Select label="Which" options={places} value={fields.nth} onChange={(nth) => change({ nth })} />
          </Stack>
          <Stack grow>
            <Select
              label="Weekday"
              options={weekdays}
              value={fields.weekday}
              onChange={(weekday) => change({ weekday })}
            />
          </Stack>
        </Inline>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.accentTint },
  // Seven 44 px days need nearly all of a 320 px screen.
  week: { flexDirection: "row", marginHorizontal: -10 },
  weekday: { flex: 1, alignItems: "center", justifyContent: "center" },
  disc: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.field
  },
  chosen: { backgroundColor: colors.accentFill }
}));
