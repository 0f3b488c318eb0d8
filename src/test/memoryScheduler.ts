import type { ReminderDetails, ReminderPermission, ReminderScheduler } from "../services/reminders/scheduler";

type Item = ReminderDetails & { id: string; at: Date; title: string };

/** A `ReminderScheduler` that keeps a list, with a permission that tests can set. */
export function memoryScheduler() {
  const pending = new Map<string, Item>();
  const delivered = new Map<string, Item>();
  const state = { permission: "granted" as ReminderPermission };
  const scheduler: ReminderScheduler = {
    async schedule(id, at, title, details) {
      if (state.permission !== "granted") return "off";
      pending.set(id, { ...details, id, at, title });
      return "scheduled";
    },
    cancel: async (id) => void pending.delete(id),
    permission: async () => state.permission,
    requestPermission: async () => state.permission,
    pendingIds: async () => [...pending.keys()],
    shown: async () => [...delivered.values()],
    dismiss: async (id) => void delivered.delete(id),
    onResponse: () => () => {}
  };
  return { ...scheduler, state, pending, delivered };
}
