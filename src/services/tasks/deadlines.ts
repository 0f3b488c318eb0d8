import type { Task } from "../database/schema";
import { formatRule, parseRule } from "../repeat/rule";
import { firstOccurrence, type Repeating } from "../repeat/schedule";

export type Deadline = Pick<Task, "dueDate" | "dueTime">;
export type Repeat = Pick<Task, "repeatRule" | "repeatFrom">;

/** A time, a reminder and a repeat all hang on the date, and go with it. */
export const NO_DEADLINE = { dueDate: null, dueTime: null, reminder: false, repeatRule: null, repeatStart: null };

/** The fields that move a task. Of a repeat only this occurrence moves. */
export function movedTo(task: Task, { dueDate, dueTime }: Deadline): Partial<Task> {
  if (!dueDate) return { ...NO_DEADLINE, snoozedUntil: null, movedFrom: null };
  const original = task.repeatRule && task.dueDate ? { dueDate: task.dueDate, dueTime: task.dueTime } : null;
  return { dueDate, dueTime, snoozedUntil: null, movedFrom: task.movedFrom ?? original };
}

/** The last day that a repeat's current occurrence uses up: one brought forward still stands for its first day. */
export function heldUntil({ dueDate, movedFrom }: Pick<Task, "dueDate" | "movedFrom">) {
  return dueDate && movedFrom && movedFrom.dueDate > dueDate ? movedFrom.dueDate : dueDate;
}

/**
 * A task's schedule under another repeat: due on the rule's first day from its date, or from today if it has none.
 * Changing only when the repeat ends keeps its rhythm. The due date is null when the rule has no day left.
 */
export function withRepeat(task: Repeating, { repeatRule, repeatFrom }: Repeat, today: string): Repeating {
  const { dueDate, repeatStart } = task;
  if (!repeatRule) return { repeatRule, repeatFrom, dueDate, repeatStart: null };
  if (dueDate && repeatFrom === task.repeatFrom && patternOf(repeatRule) === patternOf(task.repeatRule)) {
    return { repeatRule, repeatFrom, dueDate, repeatStart: repeatStart ?? dueDate };
  }
  const first = firstOccurrence(repeatRule, dueDate ?? today);
  return { repeatRule, repeatFrom, dueDate: first, repeatStart: first };
}

function patternOf(ruleText: string | null) {
  const rule = ruleText && parseRule(ruleText);
  return rule && formatRule({ ...rule, count: null, until: null });
}
