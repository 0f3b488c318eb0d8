export type ReminderPermission = "granted" | "denied" | "unasked";

export type ReminderScheduler = {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
};
