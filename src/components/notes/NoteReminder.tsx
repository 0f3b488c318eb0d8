import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";

import { useTimeOfDay, useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { askToNotify } from "../../hooks/useReminderPermission";
import { dayOf, timeOf } from "../../services/dates";
import { DateField } from "../DateField";
import { ErrorText } from "../Labelled";
import { NotificationsOff } from "../NotificationsOff";
import { TimeField } from "../TimeField";
import { Toggle } from "../Toggle";
import { Pair } from "./Pair";

export function NoteReminder({ value, onChange }: { value: string | null; onChange(at: string | null): void }) {
  const core = useCore();
  const now = `${useToday()}T${useTimeOfDay()}`;
  const [day = "", time = ""] = value?.split("T") ?? [];

  async function toggle(on: boolean) {
    const nextHour = addHours(startOfHour(core.now()), 1);
    onChange(on ? `${dayOf(nextHour)}T${timeOf(nextHour)}` : null);
    if (on) await askToNotify();
  }

  return (
    <>
      <Toggle label="Remind me" value={value !== null} onChange={toggle} />
      {value !== null && (
        <>
          <Pair>
            <DateField label="Reminder date" value={day} onChange={(chosen) => onChange(`${chosen}T${time}`)} />
            <TimeField label="Reminder time" value={time} onChange={(chosen) => onChange(`${day}T${chosen}`)} />
          </Pair>
          {value <= now && <ErrorText>That time has passed. Choose a later one to be reminded.</ErrorText>}
          <NotificationsOff />
        </>
      )}
    </>
  );
}
