import { daysBetween, momentOf } from "../dates";
import { keep, type Due, type IncomingTask } from "./incoming";

const DAY_MINUTES = 24 * 60;
const DURATION = /^([+-]?)P(?=.*\d)(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;

/** An ISO 8601 duration such as "-PT30M" in minutes, or null. */
export function readDuration(text: string) {
  const match = DURATION.exec(text);
  if (!match) return null;
  const [weeks = 0, days = 0, hours = 0, minutes = 0] = match.slice(2).map((part) => Number(part ?? 0));
  return (match[1] === "-" ? -1 : 1) * ((weeks * 7 + days) * DAY_MINUTES + hours * 60 + minutes);
}

/**
 * Adds a reminder some minutes after a deadline, or after the midnight that starts a day without a time. Such a task
 * rings at the hour chosen in Settings, so only the day is kept. One that comes after the deadline goes to the notes.
 */
export function remindAfter(task: IncomingTask, minutes: number | null, written: string) {
  const lead = minutes === null ? -1 : task.dueTime ? -minutes : -Math.floor(minutes / DAY_MINUTES) * DAY_MINUTES;
  if (task.dueDate && lead >= 0) task.reminderLeads.push(Math.abs(lead));
  else keep(task, "Reminder", written);
}

/** Minutes from a task's deadline to another moment on the wall clock, for `remindAfter`. */
export function minutesUntil({ dueDate, dueTime }: Due, other: Due | null) {
  if (!dueDate || !other?.dueDate) return null;
  if (!dueTime) return daysBetween(dueDate, other.dueDate) * DAY_MINUTES;
  return (momentOf(other.dueDate, other.dueTime ?? dueTime).getTime() - momentOf(dueDate, dueTime).getTime()) / 60_000;
}
