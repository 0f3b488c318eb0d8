import type { ReminderScheduler } from "../services/reminders/scheduler";

const permission = async () => (Notification.permission === "default" ? "unasked" : Notification.permission);

export const reminderScheduler: ReminderScheduler = {
  permission,
  requestPermission: () => Notification.requestPermission().then(permission)
};
