import { sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { tasks, type Task } from "../database/schema";
import { lastDayOf, shiftDay } from "../dates";
import { createPacer, pause } from "../pacing";
import { namesDays, parseRule } from "../repeat/rule";
import { upcomingDates } from "../repeat/schedule";
import { heldUntil } from "./deadlines";

export type LaterRepeat = Pick<Task, "id" | "title" | "dueTime">;

/** For each day of a month after today, the repeating tasks that will come round on it if each is done on time. */
export async function readLaterRepeats(core: Core, month: string, today: string) {
  const byDay: Record<string, LaterRepeat[]> = {};
  const [first, last] = [`${month}-01` > today ? `${month}-01` : shiftDay(today, 1), lastDayOf(month)];
  if (first > last) return byDay;
  const { id, title, dueDate, dueTime, repeatRule, repeatFrom, repeatStart, movedFrom } = tasks;
  const repeating = await core.db.read((sql) =>
    sql
      .select({ id, title, dueDate, dueTime, repeatRule, repeatFrom, repeatStart, movedFrom })
      .from(tasks)
      .where(fragment`repeat_rule is not null and status = 'open' and deleted_at is null and due_date < ${last}`)
  );
  // The calendar is drawn first: these are only hints on it.
  await pause();
  const breathe = createPacer();
  for (const task of repeating) {
    const usual = task.movedFrom ?? task;
    const dueDate = heldUntil(task);
    for (const day of upcomingDates({ ...task, dueDate }, mostInAMonth(task.repeatRule), first)) {
      if (day > last) break;
      if (day === dueDate) continue;
      (byDay[day] ??= []).push({ id: task.id, title: task.title, dueTime: usual.dueTime });
    }
    await breathe();
  }
  return byDay;
}

/** Spares working out 31 dates for a rule that falls once a week or a year. */
function mostInAMonth(ruleText: string | null) {
  const rule = ruleText ? parseRule(ruleText) : null;
  if (!rule) return 0;
  if (rule.unit === "day") return 32;
  if (rule.unit === "week") return 5 * Math.max(1, rule.weekdays.length) + 1;
  return namesDays(rule) ? 32 : 2;
}
