export type ReminderPermission = "granted" | "denied" | "unasked";

/** What a notification is about. `dueDate` tells one occurrence of a repeating task from the next. */
export type ReminderTarget =
  | { kind: "task"; id: string; dueDate: string }
  | { kind: "note"; id: string }
  | { kind: "focus"; id: string }
  | { kind: "tasks" };

export type ReminderDetails = {
  body: string;
  target: ReminderTarget;
  /** True for a time of day, which should hold after travel; false for the end of a timer. */
  followsClock: boolean;
};

export type ReminderResponse = { action: "open" | "done" | "snooze"; target: ReminderTarget };

export type ReminderScheduler = {
  /** Replaces any reminder with the same id. */
  schedule(id: string, at: Date, title: string, details: ReminderDetails): Promise<"scheduled" | "off">;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** May list too many or too few on Android: good for cancelling, never for skipping. */
  pendingIds(): Promise<string[]>;
  shown(): Promise<{ id: string; target: ReminderTarget }[]>;
  dismiss(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
};

export const SNOOZE_MINUTES = 10;
