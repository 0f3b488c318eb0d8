import { dayOfNumber, numberOfDay } from "./dayNumbers";
import { occurrences } from "./occurrences";
import { formatRule, namesDays, parseRule, type Rule } from "./rule";

/** The columns of a task that say when it comes round again. */
export type Repeating = {
  repeatRule: string | null;
  repeatFrom: "due" | "completion";
  repeatStart: string | null;
  dueDate: string | null;
};

/** Store all three: the rule's COUNT is the number of times left, so it goes down with each one. */
export type NextRepeat = { repeatRule: string; repeatStart: string; dueDate: string };

/** Where a task goes when it is ticked today, or null when that was its last time. Missed days do not pile up. */
export function repeatAfterTick(task: Repeating, today: string): NextRepeat | null {
  const rule = ruleOf(task);
  if (!rule) return null;
  if (task.repeatFrom === "due") return advance(rule, startOf(task, today), dayAfter(latest(today, heldBy(task))));
  return advance(rule, today, dayAfter(namesDays(rule) ? latest(today, task.dueDate) : today));
}

/** Where a task goes when one occurrence is skipped: the next one that is not already past. */
export function repeatAfterSkip(task: Repeating, today: string): NextRepeat | null {
  const rule = ruleOf(task);
  return rule && advance(rule, startOf(task, today), latest(today, dayAfter(heldBy(task) ?? today)));
}

/** Up to `count` days on which the task falls due if each is done on time: its due date first, none before `from`. */
export function upcomingDates(task: Repeating, count: number, from?: string) {
  const { dueDate } = task;
  if (!dueDate) return [];
  const dates = from && dueDate < from ? [] : [dueDate];
  const rule = ruleOf(task);
  const wanted = Math.min(count, dates.length + (rule?.count ?? Infinity) - 1);
  if (rule && dates.length < wanted) {
    for (const day of occurrences(rule, startOf(task, dueDate), latest(dayAfter(heldBy(task) ?? dueDate), from))) {
      if (dates.push(day) === wanted) break;
    }
  }
  return dates.slice(0, count);
}

/** The first day from `from`, itself included, that a new rule falls on; null when there is none. */
export function firstOccurrence(ruleText: string, from: string) {
  const rule = parseRule(ruleText);
  // The interval is counted from that first day: "every other Friday" begins on the coming one.
  return rule && firstOf(occurrences({ ...rule, interval: 1 }, from, from));
}

function advance(rule: Rule, repeatStart: string, from: string): NextRepeat | null {
  const dueDate = rule.count === 1 ? null : firstOf(occurrences(rule, repeatStart, from));
  if (!dueDate) return null;
  return { repeatRule: formatRule({ ...rule, count: rule.count && rule.count - 1 }), repeatStart, dueDate };
}

function ruleOf({ repeatRule }: Repeating) {
  return repeatRule ? parseRule(repeatRule) : null;
}

function startOf({ repeatFrom, repeatStart, dueDate }: Repeating, otherwise: string) {
  return (repeatFrom === "due" ? repeatStart : null) ?? dueDate ?? otherwise;
}

/** The last day that the current occurrence stands for: one moved ahead of the rule's start still uses that day up. */
function heldBy(task: Repeating) {
  return task.dueDate && latest(task.dueDate, startOf(task, task.dueDate));
}

function firstOf(days: Generator<string>) {
  const first = days.next();
  return first.done ? null : first.value;
}

const dayAfter = (day: string) => dayOfNumber(numberOfDay(day) + 1);
const latest = (day: string, other?: string | null) => (other && other > day ? other : day);
