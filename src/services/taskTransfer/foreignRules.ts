import { daysBetween } from "../dates";
import { formatRule, parseRule } from "../repeat/rule";
import { keep, type IncomingTask } from "./incoming";
import { dueOf, readStamp } from "./stamps";

/**
 * Gives a task, whose deadline is already set, another app's RRULE. `writtenDay` is that deadline's day in the zone
 * that the rule was made in: Monday night there may be Tuesday here.
 */
export function setForeignRule(task: IncomingTask, written: string, writtenDay?: string) {
  // TT_ parts are TickTick's own, such as skipping public holidays.
  const standard = written.replace(/;(?:TT_|X-)[^;]*/gi, "");
  const rule = parseRule(standard);
  if (!rule || standard !== written) keep(task, "Repeat", written);
  if (!rule) return;
  const until = readStamp(/UNTIL=([^;]+)/i.exec(standard)?.[1] ?? "");
  const shift = writtenDay && task.dueDate ? daysBetween(writtenDay, task.dueDate) : 0;
  const canShift = rule.weekdays.every(({ nth }) => nth === 0) && rule.positions.length === 0;
  if (shift !== 0 && canShift) {
    rule.weekdays = rule.weekdays.map(({ weekday }) => ({ weekday: (weekday + shift + 7) % 7, nth: 0 }));
    // The day before the 1st is the last, and the day after the last is the 1st.
    rule.monthDays = rule.months.length > 0 ? [] : rule.monthDays.map((day) => Math.min(31, day + shift) || shift);
    if (rule.unit === "year" && rule.weekdays.length === 0 && rule.months.length === 1) rule.months = [];
  }
  task.repeatRule = formatRule({ ...rule, until: until && task.dueTime ? dueOf(until).dueDate : rule.until });
}
