import { eq, isNotNull, lte, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { tasks } from "../database/schema";
import { changeTasks } from "./changes";
import { DAYS_KEPT_AFTER_DELETE } from "./limits";
import { pick, readPicked } from "./listedTasks";
import { descendantsOf } from "./tree";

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
    const task = await anyTask(sql, id);
    if (!task?.deletedAt) return;
    const parent = task.parentId ? await anyTask(sql, task.parentId) : null;
    if (parent?.deletedAt || (parent?.status === "done" && task.status === "open")) edit.set(task, { parentId: null });
    for (const member of [task, ...(await descendantsOf(sql, [id]))]) {
      if (member.deletedAt === task.deletedAt) edit.set(member, { deletedAt: null });
    }
  });
}

/** For good: one deleted task with the subtasks that went with it, or without an id all deleted tasks. */
export async function eraseDeleted(core: Core, id?: string) {
  await core.db.write(async (sql) => {
    if (!id) return sql.delete(tasks).where(isNotNull(tasks.deletedAt));
    const { deletedAt } = (await anyTask(sql, id)) ?? {};
    if (!deletedAt) return;
    const below = await descendantsOf(sql, [id]);
    const along = new Set([id, ...below.filter((task) => task.deletedAt === deletedAt).map((task) => task.id)]);
    const spared = below.filter((task) => !along.has(task.id) && along.has(task.parentId ?? "")).map((task) => task.id);
    await sql.update(tasks).set({ parentId: null }).where(isAmong(tasks.id, spared));
    await sql.delete(tasks).where(eq(tasks.id, id));
  });
}

export async function purgeExpired(core: Core) {
  const expired = lte(tasks.deletedAt, core.now().getTime() - DAYS_KEPT_AFTER_DELETE * DAY_MS);
  // Looks first, because even a write that finds nothing makes every task screen read again.
  const any = await core.db.read((sql) => sql.select({ id: tasks.id }).from(tasks).where(expired).limit(1).get());
  if (any) await core.db.write((sql) => sql.delete(tasks).where(expired));
}

function anyTask(sql: Sql, id: string) {
  return sql.select().from(tasks).where(eq(tasks.id, id)).get();
}
