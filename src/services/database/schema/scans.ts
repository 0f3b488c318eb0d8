import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Quad } from "../../../types/geometry";
import { storedFiles } from "./files";

/** The pages of a saved scan. */
export const scanPages = sqliteTable(
  "scan_pages",
  {
    id: text().primaryKey(),
    fileId: text()
      .notNull()
      .references(() => storedFiles.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    /** The untouched photo. A backup may leave it out; the finished image then stands in for it. */
    sourceUri: text(),
    corners: text({ mode: "json" }).$type<Quad>(),
    quarterTurns: integer().notNull(),
    filter: text({ enum: ["original", "color", "gray", "bw"] }).notNull(),
    /** The finished page, a JPEG or a 1-bit PNG. An edit writes a new file, so the path changes with the picture. */
    imageUri: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull()
  },
  (table) => [index("scan_pages_by_file").on(table.fileId, table.position)]
);

export type ScanPage = typeof scanPages.$inferSelect;
export type DocType = NonNullable<typeof storedFiles.$inferSelect.docType>;
