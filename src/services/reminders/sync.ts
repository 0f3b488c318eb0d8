import { and, eq, isNull, lte } from "drizzle-orm";

import type { Core } from "../core";
import { notes, tasks } from "../database/schema";
import { planReminders, type ReminderSettings } from "./plan";
import type { ReminderScheduler, ReminderTarget } from "./scheduler";

/** Gives a function that makes the system's notifications match the database. Calls run one after another. */
export function createReminderSync(core: Core, scheduler: ReminderScheduler) {
  const scheduled = new Map<string, string>();
  let tail = Promise.resolve();

  async function sync(settings: ReminderSettings, afresh: boolean) {
    const plan = await planReminders(core, settings);
    const wanted = new Set(plan.map(({ id }) => id));
    const pending = new Set([...scheduled.keys(), ...(afresh ? await scheduler.pendingIds() : [])]);
    // Cancelled first, so that old and new never pass the system's limit together.
    for (const id of pending) {
      if (!wanted.has(id)) await scheduler.cancel(id);
      if (!wanted.has(id) || afresh) scheduled.delete(id);
    }
    for (const reminder of plan) {
      const { id, at, title, ...details } = reminder;
      const fingerprint = JSON.stringify(reminder);
      if (scheduled.get(id) === fingerprint || at <= core.now().getTime()) continue;
      if ((await scheduler.schedule(id, new Date(at), title, details)) === "off") break;
      scheduled.set(id, fingerprint);
    }
    for (const { id, target } of await scheduler.shown()) {
      if (!(await isStillOpen(core, target))) await scheduler.dismiss(id);
    }
  }

  /** `afresh` trusts nothing scheduled before: for start-up and return to the app. */
  return (settings: ReminderSettings, afresh = false) => {
    const run = tail.then(() => sync(settings, afresh));
    tail = run.catch(() => {});
    return run;
  };
}

/** False once the task was deleted, or ticked or moved past this occurrence, or the note was deleted. */
export async function isStillOpen(core: Core, target: ReminderTarget) {
  if (target.kind !== "task" && target.kind !== "note") return true;
  const found = await core.db.read((sql) =>
    target.kind === "note"
      ? sql.select({ id: notes.id }).from(notes).where(eq(notes.id, target.id))
      : sql
          .select({ id: tasks.id })
          .from(tasks)
          .where(
            and(
              eq(tasks.id, target.id),
              eq(tasks.status, "open"),
              isNull(tasks.deletedAt),
              lte(tasks.dueDate, target.dueDate)
            )
          )
  );
  return found.length > 0;
}
