import { sql } from "drizzle-orm";
import { index, integer, primaryKey, real, sqliteTable, text, type AnySQLiteColumn } from "drizzle-orm/sqlite-core";

import { storedFiles } from "./files";

export const taskLists = sqliteTable("task_lists", {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull(),
  createdAt: integer().notNull()
});

export const tags = sqliteTable("tags", {
  id: text().primaryKey(),
  name: text().notNull()
});

export const tasks = sqliteTable(
  "tasks",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    notes: text().notNull(),
    dueDate: text(),
    dueTime: text(),
    priority: text({ enum: ["low", "med", "high"] }).notNull(),
    reminder: integer({ mode: "boolean" }).notNull(),
    /** Minutes before the deadline, one for each reminder. */
    reminderLeads: text({ mode: "json" }).$type<number[]>().notNull(),
    snoozedUntil: integer(),
    /** RRULE text, counted from `repeatStart` so that a clamped month end never drifts. */
    repeatRule: text(),
    repeatFrom: text({ enum: ["due", "completion"] }).notNull(),
    repeatStart: text(),
    /** When this occurrence of a repeat was due before it was moved. The series carries on from there. */
    movedFrom: text({ mode: "json" }).$type<{ dueDate: string; dueTime: string | null }>(),
    status: text({ enum: ["open", "done"] }).notNull(),
    parentId: text().references((): AnySQLiteColumn => tasks.id, { onDelete: "cascade" }),
    listId: text().references(() => taskLists.id, { onDelete: "set null" }),
    /** The dragged order. No two tasks share one. */
    position: real().notNull(),
    /** Identifies the row of an imported file, so that importing it again adds nothing. */
    importKey: text(),
    searchText: text().notNull(),
    completedAt: integer(),
    deletedAt: integer(),
    createdAt: integer().notNull()
  },
  (table) => [
    index("tasks_by_parent").on(table.parentId),
    index("tasks_by_list").on(table.listId),
    index("tasks_by_position").on(table.position),
    // These two hold all that the sections filter and sort by, so only the rows shown are read from the table.
    index("tasks_open")
      .on(table.dueDate, table.dueTime, table.priority, table.position, table.parentId, table.listId)
      .where(sql`status = 'open' and deleted_at is null`),
    index("tasks_done")
      .on(table.completedAt, table.dueDate, table.priority, table.parentId, table.listId)
      .where(sql`status = 'done' and deleted_at is null`),
    index("tasks_repeating")
      .on(table.dueDate)
      .where(sql`repeat_rule is not null and status = 'open' and deleted_at is null`),
    index("tasks_deleted")
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index("tasks_with_reminders")
      .on(table.dueDate)
      .where(sql`reminder = 1 and status = 'open' and deleted_at is null`)
  ]
);

const ownerTask = () =>
  text()
    .notNull()
    .references(() => tasks.id, { onDelete: "cascade" });

export const taskTags = sqliteTable(
  "task_tags",
  {
    taskId: ownerTask(),
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: "cascade" })
  },
  (table) => [primaryKey({ columns: [table.taskId, table.tagId] }), index("task_tags_by_tag").on(table.tagId)]
);

export const taskAttachments = sqliteTable(
  "task_attachments",
  {
    taskId: ownerTask(),
    fileId: text()
      .notNull()
      .references(() => storedFiles.id, { onDelete: "cascade" })
  },
  (table) => [primaryKey({ columns: [table.taskId, table.fileId] }), index("task_attachments_by_file").on(table.fileId)]
);

export type Task = typeof tasks.$inferSelect;
export type TaskList = typeof taskLists.$inferSelect;
export type Tag = typeof tags.$inferSelect;
