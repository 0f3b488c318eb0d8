import { isNull } from "drizzle-orm";

import type { Core } from "../core";
import { insertMany } from "../database/bulk";
import type { Sql } from "../database/database";
import { tags, taskLists, tasks, taskTags, type Task } from "../database/schema";
import { dayOf } from "../dates";
import { UserError } from "../errors";
import { createPacer } from "../pacing";
import { findOrCreateLists, findOrCreateTags, nameKey } from "../tasks/groupsByName";
import { MAX_DEPTH } from "../tasks/limits";
import { buildTaskRow, nextPosition } from "../tasks/taskRows";
import { lastImport, newBatch, rowKeyOf } from "./lastImport";
import { readFiles, type ChosenFile } from "./readFiles";
import { notesOf, settleFile, type SettledTask } from "./settle";

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;

type Stored = Pick<Task, "id" | "parentId" | "listId">;

/** Reads the files and says what importing them would add. Changes nothing. */
export async function planImport(core: Core, chosen: ChosenFile[], dayFirst: boolean) {
  const { files, passedOver } = await readFiles(chosen, { now: core.now(), dayFirst });
  const today = dayOf(core.now());
  const breathe = createPacer();
  // By key, so a file that was chosen twice, or beside its zip, counts once.
  const found = new Map<string, SettledTask>();
  for (const file of files) {
    for (const task of settleFile(file, today)) {
      if (!found.has(task.key)) found.set(task.key, task);
      if (found.size % 100 === 0) await breathe();
    }
  }
  if (found.size === 0) {
    throw new UserError(`There are no tasks in ${chosen.length === 1 ? `“${chosen[0]?.name}”` : "these files"}.`);
  }
  const all = [...found.values()];
  const { matchOf } = await core.db.read(readStored);
  const fresh = all.filter((task) => !matchOf(task));
  const count = (test: (task: SettledTask) => unknown) => fresh.filter(test).length;
  const distinct = (names: string[]) => new Set([...new Set(names)].map(nameKey)).size;
  return {
    all,
    fresh,
    formats: [...new Set(files.map(({ format }) => format))],
    passedOver,
    counts: {
      done: count((task) => task.done),
      subtasks: count((task) => task.parent),
      repeating: count((task) => task.repeatRule),
      reminding: count((task) => !task.done && task.reminderLeads.length > 0),
      withLeftovers: count((task) => task.leftovers.length > 0),
      lists: distinct(fresh.flatMap((task) => (task.parent ? [] : (task.list ?? [])))),
      tags: distinct(fresh.flatMap((task) => task.tags))
    }
  };
}

/** All or nothing. Looks again at what is stored, so running one plan twice adds its tasks once. Gives their number. */
export function runImport(core: Core, plan: ImportPlan, onProgress?: (fraction: number) => void) {
  return core.db.write(async (sql) => {
    const { matchOf, depthOf } = await readStored(sql);
    const fresh = plan.all.filter((task) => !matchOf(task));
    if (fresh.length === 0) return 0;
    const groupsBefore = await groupIds(sql);
    const listIds = await findOrCreateLists(
      core,
      sql,
      fresh.flatMap((task) => (task.parent ? [] : (task.list ?? [])))
    );
    const tagIds = await findOrCreateTags(
      core,
      sql,
      fresh.flatMap((task) => task.tags)
    );

    const batch = newBatch(core);
    const firstPosition = await nextPosition(sql);
    const added = new Map<string, Stored & { depth: number }>();
    const rows: Task[] = [];
    const links: (typeof taskTags.$inferInsert)[] = [];
    const breathe = createPacer();
    for (const task of fresh) {
      const stored = task.parent && matchOf(task.parent);
      const above = stored ? { ...stored, depth: depthOf(stored) } : added.get(task.parent?.key ?? "");
      // A parent from an earlier import may have been moved deeper since.
      const depth = above && above.depth < MAX_DEPTH ? above.depth + 1 : 0;
      const row = rowOf(core, task, {
        position: firstPosition + rows.length,
        importKey: batch + task.key,
        parentId: above && depth > 0 ? above.id : null,
        listId: above ? above.listId : (listIds.get(task.list ?? "") ?? null)
      });
      rows.push(row);
      added.set(task.key, { id: row.id, parentId: row.parentId, listId: row.listId, depth });
      for (const tagId of new Set(task.tags.flatMap((tag) => tagIds.get(tag) ?? [])))
        links.push({ taskId: row.id, tagId });
      if (rows.length % 100 === 0) await breathe();
    }
    const total = rows.length + links.length;
    await insertMany(sql, tasks, rows, (inserted) => onProgress?.(inserted / total));
    await insertMany(sql, taskTags, links, (inserted) => onProgress?.((rows.length + inserted) / total));
    const newGroups = [...new Set([...listIds.values(), ...tagIds.values()])].filter((id) => !groupsBefore.has(id));
    await lastImport.set(sql, {
      batch,
      at: core.now().getTime(),
      count: rows.length,
      formats: plan.formats,
      newGroups
    });
    return rows.length;
  });
}

function rowOf(core: Core, task: SettledTask, place: Pick<Task, "position" | "importKey" | "parentId" | "listId">) {
  const { title, dueDate, dueTime, priority, repeatRule, repeatFrom, repeatStart, reminderLeads } = task;
  const now = core.now().getTime();
  return buildTaskRow(core, {
    ...{ title, dueDate, dueTime, priority, repeatRule, repeatFrom, repeatStart },
    ...place,
    notes: notesOf(task),
    reminder: reminderLeads.length > 0,
    reminderLeads: reminderLeads.length > 0 ? reminderLeads : [0],
    status: task.done ? "done" : "open",
    completedAt: task.done ? (task.completedAt ?? now) : null,
    createdAt: task.createdAt ?? now
  });
}

/** A row matches the task that an earlier import made of it, or the one that this app exported it from. */
async function readStored(sql: Sql) {
  const { id, parentId, listId, importKey } = tasks;
  const rows = await sql.select({ id, parentId, listId, importKey }).from(tasks).where(isNull(tasks.deletedAt));
  const byId = new Map<string | null, Stored>(rows.map((row) => [row.id, row]));
  const byKey = new Map(rows.map((row) => [row.importKey && rowKeyOf(row.importKey), row]));
  function depthOf({ parentId: above }: Stored): number {
    const parent = byId.get(above);
    return parent ? depthOf(parent) + 1 : 0;
  }
  return { depthOf, matchOf: (task: SettledTask): Stored | undefined => byKey.get(task.key) ?? byId.get(task.ref) };
}

async function groupIds(sql: Sql) {
  const groups = [
    ...(await sql.select({ id: taskLists.id }).from(taskLists)),
    ...(await sql.select({ id: tags.id }).from(tags))
  ];
  return new Set(groups.map(({ id }) => id));
}
