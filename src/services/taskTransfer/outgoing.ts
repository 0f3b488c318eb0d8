import { eq, isNull } from "drizzle-orm";

import type { Core } from "../core";
import { tags, taskLists, tasks, taskTags, type Task } from "../database/schema";

export type OutgoingTask = Task & { list: string | null; tags: string[] };

/** Every task that is not deleted, in dragged order. */
export function readOutgoing(core: Core): Promise<OutgoingTask[]> {
  return core.db.read(async (sql) => {
    const rows = await sql.select().from(tasks).where(isNull(tasks.deletedAt)).orderBy(tasks.position);
    const lists = new Map((await sql.select().from(taskLists)).map(({ id, name }) => [id, name]));
    const links = await sql
      .select({ taskId: taskTags.taskId, name: tags.name })
      .from(taskTags)
      .innerJoin(tags, eq(tags.id, taskTags.tagId))
      .orderBy(tags.name);
    const tagsOf = new Map<string, string[]>();
    for (const { taskId, name } of links) tagsOf.set(taskId, [...(tagsOf.get(taskId) ?? []), name]);
    return rows.map((row) => ({ ...row, list: lists.get(row.listId ?? "") ?? null, tags: tagsOf.get(row.id) ?? [] }));
  });
}
