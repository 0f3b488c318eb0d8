import { and, eq, inArray, not, notExists, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import { tags, taskLists, tasks, taskTags } from "../database/schema";
import { stateSlot } from "../database/state";
import { DAYS_TO_UNDO } from "./limits";

/** `newGroups` are the ids of the lists and tags that it created. */
export type LastImport = { batch: string; at: number; count: number; formats: string[]; newGroups: string[] };

const DAY_MS = 86_400_000;

export const lastImport = stateSlot<LastImport>("lastImport");

/** A task's `importKey` is its import's batch, which ends in a space, and then the key of its row. */
export const newBatch = (core: Core) => `${core.newId().replace(/-/g, "").slice(-12)} `;
export const rowKeyOf = (importKey: string) => importKey.slice(importKey.indexOf(" ") + 1);

/** The latest import, while it can still be undone. */
export async function readLastImport(core: Core) {
  const last = await core.db.read(lastImport.get);
  return last && core.now().getTime() - last.at < DAYS_TO_UNDO * DAY_MS ? last : null;
}

/** Removes what the latest import added. Subtasks added since stay, as do the lists and tags that other tasks use. */
export function undoImport(core: Core) {
  return core.db.write(async (sql) => {
    const last = await lastImport.get(sql);
    if (!last) return;
    const imported = fragment`(substr(${tasks.importKey}, 1, ${last.batch.length}) is ${last.batch})`;
    await sql
      .update(tasks)
      .set({ parentId: null })
      .where(and(not(imported), inArray(tasks.parentId, sql.select({ id: tasks.id }).from(tasks).where(imported))));
    await sql.delete(tasks).where(imported);
    const inList = sql.select({ id: tasks.id }).from(tasks).where(eq(tasks.listId, taskLists.id));
    await sql.delete(taskLists).where(and(isAmong(taskLists.id, last.newGroups), notExists(inList)));
    const tagged = sql.select({ id: taskTags.taskId }).from(taskTags).where(eq(taskTags.tagId, tags.id));
    await sql.delete(tags).where(and(isAmong(tags.id, last.newGroups), notExists(tagged)));
    await lastImport.clear(sql);
  });
}
