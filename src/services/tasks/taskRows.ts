import { max } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { tasks, type Task } from "../database/schema";
import { foldText } from "../text";

type Fields = Pick<Task, "title" | "position"> & Partial<Omit<Task, "searchText">>;

/** A whole row from the fields that differ from a plain new task. It checks nothing, and suits `insertMany`. */
export function buildTaskRow(core: Core, fields: Fields): Task {
  const now = core.now().getTime();
  const row = {
    notes: "",
    dueDate: null,
    dueTime: null,
    priority: "low" as const,
    reminder: false,
    reminderLeads: [0],
    snoozedUntil: null,
    repeatRule: null,
    repeatFrom: "due" as const,
    repeatStart: (fields.repeatRule && fields.dueDate) || null,
    movedFrom: null,
    status: "open" as const,
    parentId: null,
    listId: null,
    importKey: null,
    completedAt: fields.status === "done" ? now : null,
    deletedAt: null,
    createdAt: now,
    ...fields
  };
  return { ...row, id: fields.id ?? core.newId(), searchText: searchTextOf(row) };
}

/** The position after every stored task. Count up from it when adding several. */
export async function nextPosition(sql: Sql) {
  const [row] = await sql.select({ last: max(tasks.position) }).from(tasks);
  return Math.floor(row?.last ?? 0) + 1;
}

export function searchTextOf({ title, notes }: Pick<Task, "title" | "notes">) {
  return foldText(`${title}\n${notes}`);
}
