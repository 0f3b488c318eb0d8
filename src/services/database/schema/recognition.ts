import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { TextLine } from "../../../types/geometry";
import { scanPages } from "./scans";

export const pageReadings = sqliteTable("page_readings", {
  pageId: text()
    .primaryKey()
    .references(() => scanPages.id, { onDelete: "cascade" }),
  lines: text({ mode: "json" }).$type<TextLine[]>().notNull(),
  searchText: text().notNull()
});
