import { useState } from "react";
import { View } from "react-native";

import { useTimeOfDay, useToday } from "../../hooks/useClock";
import { askToNotify } from "../../hooks/useReminderPermission";
import { useSettings } from "../../hooks/useSettings";
import { timeLabel } from "../../services/dateLabels";
import { momentOf } from "../../services/dates";
import { LEAD_UNITS, leadLabel } from "../../services/tasks/labels";
import { MAX_LEAD_MINUTES, MAX_REMINDERS } from "../../services/tasks/limits";
import type { TaskValues } from "../../services/tasks/taskValues";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Choice } from "../Choice";
import { DateSheet } from "../DateField";
import { NotificationsOff } from "../NotificationsOff";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { Toggle } from "../Toggle";
import { ChipWrap } from "./ChipWrap";
import { CountField } from "./CountField";

type Props = { values: TaskValues; onChange(changes: Partial<TaskValues>): unknown };

const USUAL_LEADS = [0, 10, 30, LEAD_UNITS.hour, LEAD_UNITS.day, LEAD_UNITS.week];
const UNIT_OPTIONS = Object.entries(LEAD_UNITS)
  .map(([name, value]) => ({ value, label: `${name}s` }))
  .reverse();

export function ReminderFields({ values, onChange }: Props) {
  const [asking, setAsking] = useState<"date" | "lead" | null>(null);
  const hint = useReminderHint(values);
  const { reminder, reminderLeads: leads } = values;
  const close = () => setAsking(null);

  const switchOn = (changes?: Partial<TaskValues>) =>
    Promise.all([onChange({ ...changes, reminder: true }), askToNotify()]);

  function toggle(on: boolean) {
    if (!on) return onChange({ reminder: false });
    return values.dueDate ? switchOn() : setAsking("date");
  }

  function remove(lead: number) {
    const others = leads.filter((other) => other !== lead);
    return onChange(others.length > 0 ? { reminderLeads: others } : { reminder: false, reminderLeads: [0] });
  }

  function add(lead: number) {
    close();
    return onChange({ reminderLeads: [...new Set([...leads, lead])].sort((a, b) => a - b) });
  }

  return (
    <View>
      <Toggle label="Reminder" value={reminder} onChange={toggle} />
      {reminder && (
        <>
          <ChipWrap>
            {leads.map((lead) => (
              <Chip
                key={lead}
                label={leadLabel(lead)}
                aria-label={`Remove reminder: ${leadLabel(lead)}`}
                endIcon="close"
                onPress={() => remove(lead)}
              />
            ))}
            {leads.length < MAX_REMINDERS && (
              <Chip label="Add a reminder" icon="add" onPress={() => setAsking("lead")} />
            )}
          </ChipWrap>
          {hint && <Text variant="caption">{hint}</Text>}
          <NotificationsOff />
        </>
      )}
      {asking === "date" && (
        <DateSheet title="When is it due?" value={null} onChange={(dueDate) => switchOn({ dueDate })} onClose={close} />
      )}
      {asking === "lead" && <LeadSheet taken={leads} onChoose={add} onClose={close} />}
    </View>
  );
}

function useReminderHint({ dueDate, dueTime, reminderLeads, repeatRule }: TaskValues) {
  const usualTime = useSettings((settings) => settings.reminderTime);
  const now = momentOf(useToday(), useTimeOfDay()).getTime();
  if (!dueDate) return null;
  const lastRing = momentOf(dueDate, dueTime ?? usualTime).getTime() - Math.min(...reminderLeads) * 60_000;
  if (lastRing <= now && !repeatRule) {
    return dueTime
      ? "That time has passed, so it won't ring."
      : `${timeLabel(usualTime)} has passed. Set a later time for it to ring.`;
  }
  return dueTime ? null : `Without a time, it counts from ${timeLabel(usualTime)}.`;
}

function LeadSheet({
  taken,
  onChoose,
  onClose
}: {
  taken: number[];
  onChoose(lead: number): unknown;
  onClose(): void;
}) {
  const [count, setCount] = useState<number | null>(2);
  const [unit, setUnit] = useState(LEAD_UNITS.hour);
  const max = MAX_LEAD_MINUTES / unit;
  const valid = count !== null && count <= max ? count : null;
  return (
    <Sheet title="Add a reminder" onClose={onClose}>
      <ChipWrap>
        {USUAL_LEADS.filter((lead) => !taken.includes(lead)).map((lead) => (
          <Chip key={lead} label={leadLabel(lead)} onPress={() => onChoose(lead)} />
        ))}
      </ChipWrap>
      <CountField label="Or this long before" value={valid} max={max} onChange={setCount} />
      <Choice label="Unit" hideLabel options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <Button
        label={valid ? `Add ${leadLabel(valid * unit)}` : "Add"}
        disabled={!valid}
        onPress={() => valid && onChoose(valid * unit)}
      />
    </Sheet>
  );
}
