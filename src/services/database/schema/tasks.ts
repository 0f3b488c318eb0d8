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
    status: text({ enum: ["open", "done"] }).notNull(),
    parentId: text().references((): AnySQLiteColumn => tasks.id, { onDelete: "cascade" }),
    listId: text().references(() => taskLists.id, { onDelete: "set null" }),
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
    index("tasks_by_deadline").on(table.status, table.deletedAt, table.dueDate),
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
