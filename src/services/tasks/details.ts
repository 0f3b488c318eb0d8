import { and, eq, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { storedFiles, tags, taskAttachments, taskLists, tasks, taskTags } from "../database/schema";
import { ancestorsOf, descendantsOf, outlineOf } from "./tree";

export type TaskDetails = NonNullable<Awaited<ReturnType<typeof readTask>>>;

/** One task with all that hangs on it, or null when there is none. `level` is 0 for a task without a parent. */
export function readTask(core: Core, id: string) {
  return core.db.read(async (sql) => {
    const found = await sql
      .select({ task: tasks, list: taskLists.name })
      .from(tasks)
      .leftJoin(taskLists, eq(taskLists.id, tasks.listId))
      .where(eq(tasks.id, id))
      .get();
    if (!found) return null;
    const [ancestors, descendants, tagged, attached] = await Promise.all([
      found.task.parentId ? ancestorsOf(sql, [id]) : [],
      descendantsOf(sql, [id]),
      sql
        .select({ name: tags.name })
        .from(taskTags)
        .innerJoin(tags, eq(tags.id, taskTags.tagId))
        .where(eq(taskTags.taskId, id))
        .orderBy(fragment`${tags.name} collate nocase`),
      sql
        .select({ file: storedFiles })
        .from(taskAttachments)
        .innerJoin(storedFiles, eq(storedFiles.id, taskAttachments.fileId))
        .where(eq(taskAttachments.taskId, id))
        .orderBy(storedFiles.createdAt)
    ]);
    return {
      ...found.task,
      list: found.list,
      tags: tagged.map(({ name }) => name),
      level: ancestors.length,
      parentTitle: ancestors.find((above) => above.id === found.task.parentId)?.title ?? null,
      subtasks: outlineOf(descendants.filter(({ deletedAt }) => deletedAt === null))(id),
      attachments: attached.map(({ file }) => file)
    };
  });
}

export async function attachFile(core: Core, taskId: string, fileId: string) {
  await core.db.write((sql) => sql.insert(taskAttachments).values({ taskId, fileId }).onConflictDoNothing());
}

/** The file stays in Files. */
export async function detachFile(core: Core, taskId: string, fileId: string) {
  await core.db.write((sql) =>
    sql.delete(taskAttachments).where(and(eq(taskAttachments.taskId, taskId), eq(taskAttachments.fileId, fileId)))
  );
}
