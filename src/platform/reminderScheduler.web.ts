// A browser cannot schedule a notification, so reminders ring from timers while the page is open.
import type { ReminderResponse, ReminderScheduler, ReminderTarget } from "../services/reminders/scheduler";

// Short enough to notice a clock change, or a laptop waking.
const LONGEST_WAIT_MS = 60_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, { notification: Notification; target: ReminderTarget }>();
const listeners = new Set<(response: ReminderResponse) => void>();

export const reminderScheduler: ReminderScheduler = {
  async schedule(id, at, title, { body, target }) {
    if ((await reminderScheduler.permission()) !== "granted") return "off";
    function wait() {
      const left = at.getTime() - Date.now();
      if (left > 0) return void timers.set(id, setTimeout(wait, Math.min(left, LONGEST_WAIT_MS)));
      timers.delete(id);
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        listeners.forEach((listener) => listener({ action: "open", target }));
      };
      shown.set(id, { notification, target });
    }
    await reminderScheduler.cancel(id);
    wait();
    return "scheduled";
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
  async permission() {
    if (!("Notification" in window)) return "denied";
    return Notification.permission === "default" ? "unasked" : Notification.permission;
  },
  async requestPermission() {
    if ("Notification" in window) await Notification.requestPermission();
    return reminderScheduler.permission();
  },
  pendingIds: async () => [...timers.keys()],
  shown: async () => Array.from(shown, ([id, { target }]) => ({ id, target })),
  async dismiss(id) {
    shown.get(id)?.notification.close();
    shown.delete(id);
  },
  onResponse(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }
};
