import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { folders, storedFiles } from "./files";

export const noteCategories = sqliteTable("note_categories", {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull()
});

export const notes = sqliteTable(
  "notes",
  {
    id: text().primaryKey(),
    type: text({ enum: ["text", "voice", "location"] }).notNull(),
    title: text().notNull(),
    color: text().notNull(),
    folderId: text().references(() => folders.id, { onDelete: "set null" }),
    categoryId: text().references(() => noteCategories.id, { onDelete: "set null" }),
    pinned: integer({ mode: "boolean" }).notNull(),
    /** Wall-clock time, "YYYY-MM-DDTHH:MM". */
    reminderAt: text(),
    audioFileId: text().references(() => storedFiles.id, { onDelete: "set null" }),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    placeLabel: text(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    foldedTitle: text().notNull().default(""),
    /** Each distinct word of the title, place and body, folded. */
    searchText: text().notNull(),
    // Last, so that reading any other column never walks the pages of a long body.
    body: text().notNull()
  },
  (table) => [
    // A search reads this index alone, in the order of the list, and stops once a page is full.
    index("notes_by_recency").on(table.pinned, table.updatedAt, table.foldedTitle, table.searchText),
    index("notes_by_folder").on(table.folderId, table.pinned, table.updatedAt),
    index("notes_by_category").on(table.categoryId, table.pinned, table.updatedAt),
    index("notes_by_change").on(table.updatedAt),
    index("notes_by_reminder").on(table.reminderAt),
    index("notes_by_recording").on(table.audioFileId)
  ]
);

export type Note = typeof notes.$inferSelect;
export type NoteCategory = typeof noteCategories.$inferSelect;
