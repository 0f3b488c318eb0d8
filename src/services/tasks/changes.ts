import { getTableColumns, sql as fragment, type Column } from "drizzle-orm";

import type { Core } from "../core";
import { insertMany, isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { taskAttachments, tasks, taskTags, type Task } from "../database/schema";
import { sqlName } from "../database/tables";

type Patch = Partial<Task>;

/** All that is needed to take a change back: the rows it added, and the old values of the fields it set. */
export type TaskChange = { added: string[]; before: [id: string, fields: Patch][] };

export type Editor = {
  set(task: Task, fields: Patch): void;
  /** `copyOf` names the task whose tags and attachments the new row shares. */
  add(row: Task, copyOf?: string): void;
  tag(taskId: string, tagId: string): void;
};

/** Runs `plan`, then stores all that it asked for in the same transaction, with a few statements however many rows. */
export function changeTasks<T extends object | void>(core: Core, plan: (sql: Sql, edit: Editor) => Promise<T>) {
  return core.db.write(async (sql) => {
    const before = new Map<string, Patch>();
    const after = new Map<string, Patch>();
    const added: Task[] = [];
    const copies: [copy: string, original: string][] = [];
    const tagged: (typeof taskTags.$inferInsert)[] = [];
    const result = await plan(sql, {
      set(task, fields) {
        const old = Object.fromEntries(Object.keys(fields).map((key) => [key, task[key as keyof Task]]));
        before.set(task.id, { ...old, ...before.get(task.id) });
        after.set(task.id, { ...after.get(task.id), ...fields });
      },
      add(row, copyOf) {
        added.push(row);
        if (copyOf) copies.push([row.id, copyOf]);
      },
      tag: (taskId, tagId) => tagged.push({ taskId, tagId })
    });
    await insertMany(sql, tasks, added);
    await insertMany(sql, taskTags, tagged);
    await copyLinks(sql, copies);
    await applyPatches(sql, [...after]);
    const change: TaskChange = { added: added.map(({ id }) => id), before: [...before] };
    return { ...result, change } as (T extends object ? T : unknown) & { change: TaskChange };
  });
}

/** Puts back only the fields that the change set, so other edits made since are kept. */
export function undoChange(core: Core, { added, before }: TaskChange) {
  return core.db.write(async (sql) => {
    if (added.length > 0) await sql.delete(tasks).where(isAmong(tasks.id, added));
    await applyPatches(sql, before);
  });
}

async function applyPatches(sql: Sql, patches: [string, Patch][]) {
  const columns: Record<string, Column> = getTableColumns(tasks);
  const byFields = new Map<string, unknown[][]>();
  for (const [id, patch] of patches) {
    const fields = Object.keys(patch).join();
    const rows = byFields.get(fields) ?? [];
    byFields.set(fields, rows);
    const values = Object.entries(patch).map(([key, value]) =>
      value === null ? null : columns[key]?.mapToDriverValue(value)
    );
    rows.push([id, ...values]);
  }
  for (const [fields, rows] of byFields) {
    const assignments = fields.split(",").map((key, index) => `${sqlName(key)} = patch.value ->> ${index + 1}`);
    await sql.run(fragment`update ${tasks} set ${fragment.raw(assignments.join())}
      from json_each(${JSON.stringify(rows)}) patch where ${tasks.id} = patch.value ->> 0`);
  }
}

async function copyLinks(sql: Sql, copies: [string, string][]) {
  if (copies.length === 0) return;
  for (const [table, linked] of [
    [taskTags, taskTags.tagId],
    [taskAttachments, taskAttachments.fileId]
  ] as const) {
    await sql.run(fragment`insert into ${table} select value ->> 0, ${linked}
      from json_each(${JSON.stringify(copies)}) cross join ${table} on task_id = value ->> 1`);
  }
}
