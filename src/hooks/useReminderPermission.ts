import { create } from "zustand";

import { asksForExactAlarms, openExactAlarmSettings } from "../platform/exactAlarms";
import { reminderScheduler } from "../platform/reminderScheduler";
import { settingsStorage } from "../platform/settingsStorage";
import type { ReminderPermission } from "../services/reminders/scheduler";
import { confirm } from "./feedback";

const EXACT_ALARMS_OFFERED = "exactAlarmsOffered";

export const useReminderPermission = create<{ permission: ReminderPermission }>(() => ({ permission: "unasked" }));

/** True when saved reminders cannot ring, and are to be labelled "Notifications off". */
export function useNotificationsOff() {
  return useReminderPermission(({ permission }) => permission === "denied");
}

/** Call it when the user switches a reminder on. The reminder is saved whatever the answer. */
export async function askToNotify() {
  // A prompt that was closed without an answer leaves reminders as silent as a refusal does.
  const granted = (await reminderScheduler.requestPermission()) === "granted";
  useReminderPermission.setState({ permission: granted ? "granted" : "denied" });
  if (granted && asksForExactAlarms) await offerExactAlarmsOnce();
}

export async function refreshReminderPermission() {
  const permission = await reminderScheduler.permission();
  if (permission !== "unasked") useReminderPermission.setState({ permission });
}

async function offerExactAlarmsOnce() {
  if (await settingsStorage.getItem(EXACT_ALARMS_OFFERED)) return;
  await settingsStorage.setItem(EXACT_ALARMS_OFFERED, "yes");
  const agreed = await confirm({
    title: "Ring on the minute?",
    message: 'Android may hold reminders back by up to an hour unless you allow "Alarms & reminders" for this app.',
    action: "Open settings",
    cancel: "Not now"
  });
  if (agreed) await openExactAlarmSettings();
}
