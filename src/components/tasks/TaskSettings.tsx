import { View } from "react-native";

import { askToNotify } from "../../hooks/useReminderPermission";
import { useSetting } from "../../hooks/useSettings";
import { Inline, Stack } from "../Layout";
import { NotificationsOff } from "../NotificationsOff";
import { Section } from "../Section";
import { TimeField } from "../TimeField";
import { Toggle } from "../Toggle";

const FIRST_QUIET_HOURS = { from: "22:00", to: "07:00" };
const FIRST_SUMMARY_TIME = "08:00";

export function TaskSettings() {
  const reminderTime = useSetting("reminderTime");
  const { value: quiet, onChange: setQuiet } = useSetting("quietHours");
  const summary = useSetting("morningSummaryTime");

  async function switchSummary(on: boolean) {
    await summary.onChange(on ? FIRST_SUMMARY_TIME : null);
    if (on) await askToNotify();
  }

  return (
    <Section title="Reminders">
      <TimeField label="Default reminder time" hint="For tasks that have a date but no time." {...reminderTime} />
      <Toggle
        label="Quiet hours"
        hint="Reminders wait until they end."
        value={quiet !== null}
        onChange={(on) => setQuiet(on ? FIRST_QUIET_HOURS : null)}
      />
      {quiet && (
        <Inline>
          <Stack grow>
            <TimeField label="From" value={quiet.from} onChange={(from) => setQuiet({ ...quiet, from })} />
          </Stack>
          <Stack grow>
            <TimeField label="Until" value={quiet.to} onChange={(to) => setQuiet({ ...quiet, to })} />
          </Stack>
        </Inline>
      )}
      <Toggle
        label="Morning summary"
        hint="One notification with the day's tasks."
        value={summary.value !== null}
        onChange={switchSummary}
      />
      {summary.value !== null && (
        <View>
          <TimeField label="Summary time" {...summary} />
          <NotificationsOff />
        </View>
      )}
    </Section>
  );
}
