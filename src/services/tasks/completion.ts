import type { Core } from "../core";
import type { Task } from "../database/schema";
import { dayOf, daysBetween, shiftDay } from "../dates";
import { UserError } from "../errors";
import { repeatAfterSkip, repeatAfterTick } from "../repeat/schedule";
import { changeTasks, type Editor } from "./changes";
import { heldUntil } from "./deadlines";
import { stopFocusOn } from "./focusTimer";
import { buildTaskRow, nextPosition } from "./taskRows";
import { ancestorsOf, familiesOf } from "./tree";

type Occurrence = Partial<Task> & { dueDate: string };

export const REOPENED = { status: "open", completedAt: null } as const;

/** Does nothing to a task that is already done, deleted or gone. */
export function completeTask(core: Core, id: string) {
  return completeTasks(core, [id]);
}

/** A task takes its subtasks along. A repeating one moves on instead, and leaves a copy of itself in Done. */
export function completeTasks(core: Core, ids: string[]) {
  const today = dayOf(core.now());
  const done = { status: "done", completedAt: core.now().getTime(), snoozedUntil: null } as const;
  return changeTasks(core, async (sql, edit) => {
    const families = (await familiesOf(sql, ids)).filter(({ task }) => task.status === "open");
    let position: number | undefined;
    let nextDate: string | null = null;
    for (const { task, subtasks } of families) {
      const next = occurrenceAfter(task, repeatAfterTick, today);
      if (!next) {
        for (const member of [task, ...subtasks]) if (member.status === "open") edit.set(member, done);
        continue;
      }
      position = position === undefined ? await nextPosition(sql) : position + 1;
      const { title, notes, dueDate, dueTime, priority, listId } = task;
      edit.add(buildTaskRow(core, { title, notes, dueDate, dueTime, priority, listId, position, ...done }), task.id);
      moveOn(edit, task, subtasks, next, today);
      nextDate = next.dueDate;
    }
    await stopFocusOn(
      sql,
      families.flatMap(({ task, subtasks }) => [task, ...subtasks])
    );
    return { nextDate };
  });
}

/** Reopens with it the subtasks that its tick took along, and the tasks above it. */
export function reopenTask(core: Core, id: string) {
  return changeTasks(core, async (sql, edit) => {
    for (const { task, subtasks } of await familiesOf(sql, [id])) {
      const along = subtasks.filter(({ completedAt }) => completedAt === task.completedAt);
      for (const member of [task, ...along, ...(await ancestorsOf(sql, [id]))]) {
        if (member.status === "done") edit.set(member, REOPENED);
      }
    }
  });
}

/** Moves a repeating task on without counting it as done. */
export function skipOccurrence(core: Core, id: string) {
  const today = dayOf(core.now());
  return changeTasks(core, async (sql, edit) => {
    const [family] = await familiesOf(sql, [id]);
    const next = family && occurrenceAfter(family.task, repeatAfterSkip, today);
    if (!next) throw new UserError("This is its last time, so there is nothing to skip to. Tick it or delete it.");
    moveOn(edit, family.task, family.subtasks, next, today);
    return { nextDate: next.dueDate };
  });
}

function occurrenceAfter(task: Task, advance: typeof repeatAfterTick, today: string): Occurrence | null {
  if (!task.repeatRule) return null;
  const { dueTime } = task.movedFrom ?? task;
  const next = advance({ ...task, dueDate: heldUntil(task) }, today);
  return next && { ...next, dueTime, movedFrom: null, snoozedUntil: null };
}

/** Subtasks open again and keep their distance from the parent's date, unless they have a repeat of their own. */
function moveOn(edit: Editor, task: Task, subtasks: Task[], next: Occurrence, today: string) {
  const finishedDay = task.dueDate && task.dueDate > today ? task.dueDate : today;
  const days = daysBetween(task.movedFrom?.dueDate ?? task.dueDate ?? today, next.dueDate);
  edit.set(task, next);
  for (const subtask of subtasks) {
    edit.set(subtask, { ...REOPENED, snoozedUntil: null });
    if (!subtask.dueDate || (subtask.repeatRule && subtask.dueDate > finishedDay)) continue;
    edit.set(subtask, occurrenceAfter(subtask, repeatAfterTick, today) ?? { dueDate: shiftDay(subtask.dueDate, days) });
  }
}
