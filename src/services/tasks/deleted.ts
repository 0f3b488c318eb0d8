import { and, isNotNull, lte, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import { tasks } from "../database/schema";
import { changeTasks } from "./changes";
import { DAYS_KEPT_AFTER_DELETE } from "./limits";
import { pick, readPicked } from "./listedTasks";
import { ancestorsOf, descendantsOf } from "./tree";

const DAY_MS = 24 * 60 * 60_000;

/** Latest first. A subtask that went with its parent is not listed apart. */
export function readDeleted(core: Core, _filter: null, limit: number) {
  const source = fragment`tasks gone indexed by tasks_deleted where deleted_at is not null
    and deleted_at is not (select deleted_at from tasks where id = gone.parent_id)`;
  return core.db.read(async (sql) =>
    (await readPicked(sql, [pick("deleted", source, fragment`deleted_at desc`, limit)], limit)).map(({ task }) => task)
  );
}

export function daysLeft(deletedAt: number, now: number) {
  return Math.min(DAYS_KEPT_AFTER_DELETE, Math.max(1, Math.ceil(DAYS_KEPT_AFTER_DELETE - (now - deletedAt) / DAY_MS)));
}

/** Brings back the subtasks that went with it. One whose parent is gone, or done while it is open, stands alone. */
export function restoreTask(core: Core, id: string) {
  return changeTasks(core, async (sql, edit) => {
    const task = await sql
      .select()
      .from(tasks)
      .where(isAmong(tasks.id, [id]))
      .get();
    if (!task?.deletedAt) return;
    const parent = (await ancestorsOf(sql, [id])).find((above) => above.id === task.parentId);
    if (parent?.deletedAt || (parent?.status === "done" && task.status === "open")) edit.set(task, { parentId: null });
    for (const member of [task, ...(await descendantsOf(sql, [id]))]) {
      if (member.deletedAt === task.deletedAt) edit.set(member, { deletedAt: null });
    }
  });
}

/** For good: one deleted task, or without an id all of them. */
export async function eraseDeleted(core: Core, id?: string) {
  await core.db.write((sql) =>
    sql.delete(tasks).where(and(isNotNull(tasks.deletedAt), id ? isAmong(tasks.id, [id]) : undefined))
  );
}

export async function purgeExpired(core: Core) {
  const expired = lte(tasks.deletedAt, core.now().getTime() - DAYS_KEPT_AFTER_DELETE * DAY_MS);
  // Looks first, because even a write that finds nothing makes every task screen read again.
  const any = await core.db.read((sql) => sql.select({ id: tasks.id }).from(tasks).where(expired).limit(1).get());
  if (any) await core.db.write((sql) => sql.delete(tasks).where(expired));
}
