import { and, count, gte, isNotNull, lte, or, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { notes, tasks } from "../database/schema";
import { dayLabel, timeLabel } from "../dateLabels";
import { dayOf, momentOf, shiftDay } from "../dates";
import { createPacer } from "../pacing";
import { upcomingDates } from "../repeat/schedule";
import type { Settings } from "../settings/settings";
import { readFocusTimer } from "../tasks/focusTimer";
import { countOf } from "../text";
import { afterQuietHours, ringTime } from "./ringTimes";
import type { ReminderDetails } from "./scheduler";

export type ReminderSettings = Pick<Settings, "reminderTime" | "quietHours" | "morningSummaryTime">;
export type Reminder = ReminderDetails & { id: string; at: number; title: string };

type Queue = ReturnType<typeof soonestFirst>;

/** iOS keeps only 64 pending notifications. */
export const MOST_PENDING = 60;

const SUMMARY_DAYS = 14;
const isOpen = fragment`status = 'open' and deleted_at is null`;

/** The soonest reminders of every kind, and after them, if there are more, a request to open the app. */
export async function planReminders(core: Core, settings: ReminderSettings): Promise<Reminder[]> {
  const queue = soonestFirst(core.now().getTime(), settings.quietHours);
  // Quiet hours can carry a reminder over from yesterday.
  const yesterday = shiftDay(dayOf(core.now()), -1);
  await addTasks(core, queue, yesterday, settings.reminderTime);
  await addNotes(core, queue, yesterday);
  if (settings.morningSummaryTime) await addSummaries(core, queue, settings.morningSummaryTime);
  await addFocusTimer(core, queue);

  const planned = queue.kept.slice(0, MOST_PENDING);
  const last = planned.at(-1);
  if (!last || queue.kept.length <= MOST_PENDING) return planned;
  const title = "More reminders are waiting";
  const body = "Open the app to keep them coming.";
  return [
    ...planned,
    { id: "top-up", at: last.at + 1000, title, body, target: { kind: "tasks" }, followsClock: last.followsClock }
  ];
}

/** Keeps one more than fits, to know whether any were left out. */
function soonestFirst(now: number, quietHours: Settings["quietHours"]) {
  const kept: Reminder[] = [];
  const isTooLate = (at: number) => at >= (kept[MOST_PENDING]?.at ?? Infinity);
  return {
    kept,
    isTooLate,
    /** `describe` runs only for a reminder that is kept. */
    offer(wanted: number, describe: (day: string) => Omit<Reminder, "at">, waitsForQuiet = true) {
      if (isTooLate(wanted)) return;
      const at = waitsForQuiet ? afterQuietHours(wanted, quietHours) : wanted;
      if (!(at > now) || isTooLate(at)) return;
      const reminder = { ...describe(dayOf(new Date(at))), at };
      // Several reminders of one task can be delayed to the same moment.
      const subject = JSON.stringify(reminder.target);
      if (kept.some((other) => other.at === at && JSON.stringify(other.target) === subject)) return;
      kept.splice(kept.findLastIndex((other) => other.at <= at) + 1, 0, reminder);
      kept.length = Math.min(kept.length, MOST_PENDING + 1);
    }
  };
}

async function addTasks(core: Core, queue: Queue, yesterday: string, defaultTime: string) {
  const { id, title, dueDate, dueTime, reminderLeads, snoozedUntil, repeatRule, repeatFrom, repeatStart, movedFrom } =
    tasks;
  const rows = await core.db.read((sql) =>
    sql
      .select({
        id,
        title,
        dueDate,
        dueTime,
        reminderLeads,
        snoozedUntil,
        repeatRule,
        repeatFrom,
        repeatStart,
        movedFrom
      })
      .from(tasks)
      .where(
        and(fragment`reminder = 1`, isOpen, or(gte(dueDate, yesterday), isNotNull(repeatRule), isNotNull(snoozedUntil)))
      )
      .orderBy(dueDate)
  );
  const breathe = createPacer();

  for (const task of rows) {
    if (!task.dueDate) continue;
    const leads = task.reminderLeads.length > 0 ? task.reminderLeads : [0];
    const describe = (key: string, day: string, time: string | null, followsClock: boolean) => (ringDay: string) => ({
      id: `task:${task.id}:${key}`,
      title: task.title,
      body: `Due: ${dayLabel(day, ringDay)}${time ? `, ${timeLabel(time)}` : ""}`,
      target: { kind: "task" as const, id: task.id, dueDate: day },
      followsClock
    });
    /** False once this occurrence, and so every later one, is too far off to be kept. */
    const offerDay = (day: string, time: string | null, suffix: string) => {
      const times = leads.map((lead) => ringTime(day, time ?? defaultTime, lead));
      times.forEach((at, index) => queue.offer(at, describe(`${leads[index]}${suffix}`, day, time, true)));
      return !times.every(queue.isTooLate);
    };

    if (task.snoozedUntil) queue.offer(task.snoozedUntil, describe("snooze", task.dueDate, task.dueTime, false));
    if (offerDay(task.dueDate, task.dueTime, "") && task.repeatRule) {
      const series = { ...task, dueTime: task.movedFrom ? task.movedFrom.dueTime : task.dueTime };
      const from = shiftDay(task.dueDate, 1) > yesterday ? shiftDay(task.dueDate, 1) : yesterday;
      // Yesterday's and today's occurrences may be past already.
      for (const day of upcomingDates(series, MOST_PENDING + 3, from)) {
        if (day !== series.dueDate && !offerDay(day, series.dueTime, `:${day}`)) break;
      }
    }
    await breathe();
  }
}

async function addNotes(core: Core, queue: Queue, yesterday: string) {
  const { id, title, body, reminderAt } = notes;
  const rows = await core.db.read((sql) =>
    sql
      .select({ id, title, opening: fragment<string>`substr(${body}, 1, 120)`, reminderAt })
      .from(notes)
      .where(gte(reminderAt, yesterday))
      .orderBy(reminderAt)
  );
  for (const note of rows) {
    queue.offer(new Date(note.reminderAt ?? NaN).getTime(), () => ({
      id: `note:${note.id}`,
      title: note.title || "Your note",
      body: note.opening,
      target: { kind: "note", id: note.id },
      followsClock: true
    }));
  }
}

/** Tasks change only while the app is open, and each change plans again, so these counts are true when they ring. */
async function addSummaries(core: Core, queue: Queue, time: string) {
  const today = dayOf(core.now());
  const perDay = await core.db.read((sql) =>
    sql
      .select({ day: fragment<string>`${tasks.dueDate}`, tasks: count() })
      .from(tasks)
      .where(and(isOpen, lte(tasks.dueDate, shiftDay(today, SUMMARY_DAYS))))
      .groupBy(tasks.dueDate)
  );
  for (let offset = 0; offset <= SUMMARY_DAYS; offset++) {
    const day = shiftDay(today, offset);
    const due = perDay.find((row) => row.day === day)?.tasks ?? 0;
    const earlier = perDay.reduce((sum, row) => sum + (row.day < day ? row.tasks : 0), 0);
    if (due + earlier === 0) continue;
    queue.offer(momentOf(day, time).getTime(), () => ({
      id: `summary:${day}`,
      title: due ? `${countOf(due, "task")} due today` : "Nothing new is due today",
      body: earlier ? `${countOf(earlier, "task")} from earlier, whenever you're ready.` : "",
      target: { kind: "tasks" },
      followsClock: true
    }));
  }
}

async function addFocusTimer(core: Core, queue: Queue) {
  const timer = await readFocusTimer(core);
  if (!timer?.endsAt) return;
  const target = { kind: "focus" as const, id: timer.taskId };
  // The user has just asked for this one, so quiet hours do not hold it back.
  queue.offer(
    timer.endsAt,
    () => ({ id: "focus", title: "Focus time is up", body: timer.title, target, followsClock: false }),
    false
  );
}
