import { and, eq, isNull } from "drizzle-orm";

import type { Core } from "../core";
import { tasks, type Task } from "../database/schema";
import { dayOf, timeOf } from "../dates";
import { changeTasks } from "./changes";
import { movedTo } from "./deadlines";
import { stopFocusOn } from "./focusTimer";
import { isOverdue } from "./listedTasks";
import { buildTaskRow, nextPosition } from "./taskRows";
import { descendantsOf, familiesOf, liveTasks } from "./tree";

/** Each task keeps its time, except one that has already passed today: it would be overdue on arrival. */
export function rescheduleTasks(core: Core, ids: string[], dueDate: string | null) {
  const [today, time] = [dayOf(core.now()), timeOf(core.now())];
  return changeTasks(core, async (sql, edit) => {
    for (const task of await liveTasks(sql, ids)) {
      const passed = dueDate === today && isOverdue({ ...task, dueDate }, today, time);
      edit.set(task, movedTo(task, { dueDate, dueTime: passed ? null : task.dueTime }));
    }
  });
}

export function reprioritiseTasks(core: Core, ids: string[], priority: Task["priority"]) {
  return changeTasks(core, async (sql, edit) => {
    for (const task of await liveTasks(sql, ids)) edit.set(task, { priority });
  });
}

export function moveTasks(core: Core, ids: string[], listId: string | null) {
  return changeTasks(core, async (sql, edit) => {
    for (const task of [...(await liveTasks(sql, ids)), ...(await descendantsOf(sql, ids))]) edit.set(task, { listId });
  });
}

/** They wait among the deleted tasks, with their subtasks, until they are restored or purged. */
export function deleteTasks(core: Core, ids: string[]) {
  const deletedAt = core.now().getTime();
  return changeTasks(core, async (sql, edit) => {
    const members = (await familiesOf(sql, ids)).flatMap(({ task, subtasks }) => [task, ...subtasks]);
    for (const member of members) edit.set(member, { deletedAt });
    await stopFocusOn(sql, members);
  });
}

/** The copy and its subtasks start open. That of a done subtask stands alone, as its parent may be done too. */
export function duplicateTask(core: Core, id: string) {
  const fresh = { status: "open", completedAt: null, snoozedUntil: null, importKey: null } as const;
  return changeTasks(core, async (sql, edit) => {
    let position = await nextPosition(sql);
    for (const { task, subtasks } of await familiesOf(sql, [id])) {
      const parents = new Map([[task.parentId, task.status === "open" ? task.parentId : null]]);
      for (const original of [task, ...subtasks]) {
        const copy = buildTaskRow(core, {
          ...original,
          ...fresh,
          id: core.newId(),
          parentId: parents.get(original.parentId) ?? null,
          position: position++,
          createdAt: core.now().getTime()
        });
        parents.set(original.id, copy.id);
        edit.add(copy, original.id);
      }
    }
  });
}

export function detachSubtask(core: Core, id: string) {
  return changeTasks(core, async (sql, edit) => {
    for (const task of await liveTasks(sql, [id])) edit.set(task, { parentId: null });
  });
}

/** Puts these tasks in the order given. They trade positions, so no other task moves. */
export function reorderTasks(core: Core, ids: string[]) {
  return changeTasks(core, async (sql, edit) => {
    const stored = await liveTasks(sql, ids);
    const wanted = [...stored].sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    wanted.forEach((task, index) => edit.set(task, { position: stored[index]?.position ?? task.position }));
  });
}

export async function snoozeTask(core: Core, id: string, minutes: number) {
  await core.db.write((sql) =>
    sql
      .update(tasks)
      .set({ snoozedUntil: core.now().getTime() + minutes * 60_000 })
      .where(and(eq(tasks.id, id), eq(tasks.status, "open"), isNull(tasks.deletedAt)))
  );
}
