import { create } from "zustand";

import { reminderScheduler } from "../platform/reminderScheduler";
import type { ReminderPermission } from "../services/reminders/scheduler";

export const useReminderPermission = create<{ permission: ReminderPermission }>(() => ({ permission: "unasked" }));

/** True when saved reminders cannot ring, and are to be labelled "Notifications off". */
export function useNotificationsOff() {
  return useReminderPermission(({ permission }) => permission === "denied");
}

/** Call it when the user switches a reminder on. The reminder is saved whatever the answer. */
export async function askToNotify() {
  useReminderPermission.setState({ permission: await reminderScheduler.requestPermission() });
}

export async function refreshReminderPermission() {
  useReminderPermission.setState({ permission: await reminderScheduler.permission() });
}
