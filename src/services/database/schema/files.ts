import { index, integer, sqliteTable, text, type AnySQLiteColumn } from "drizzle-orm/sqlite-core";

export const folders = sqliteTable(
  "folders",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    scope: text({ enum: ["notes", "files"] }).notNull(),
    parentId: text().references((): AnySQLiteColumn => folders.id, { onDelete: "set null" }),
    createdAt: integer().notNull()
  },
  (table) => [index("folders_by_parent").on(table.parentId)]
);

export const storedFiles = sqliteTable(
  "stored_files",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: ["scan", "audio", "import", "invoicePdf"] }).notNull(),
    mime: text().notNull(),
    uri: text().notNull(),
    thumbnailUri: text(),
    sizeBytes: integer().notNull(),
    /** What is kept on disk besides the file itself: a thumbnail, a scan's pages and photos. */
    extraBytes: integer().notNull().default(0),
    pageCount: integer(),
    /** A recording's length, which a browser's recorder leaves out of the file. */
    durationMs: integer(),
    docType: text({ enum: ["receipt", "document", "idCard", "note"] }),
    folderId: text().references(() => folders.id, { onDelete: "set null" }),
    searchText: text().notNull(),
    createdAt: integer().notNull()
  },
  (table) => [
    index("stored_files_by_folder").on(table.folderId, table.createdAt),
    index("stored_files_by_recency").on(table.createdAt, table.searchText),
    index("stored_files_by_size").on(table.sizeBytes, table.extraBytes)
  ]
);

export type Folder = typeof folders.$inferSelect;
export type StoredFile = typeof storedFiles.$inferSelect;
