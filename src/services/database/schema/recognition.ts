import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ReadLine } from "../../recognition/rows";
import { scanPages } from "./scans";

const pageId = () =>
  text()
    .primaryKey()
    .references(() => scanPages.id, { onDelete: "cascade" });

/** What was read on a page, in reading order. A page without a row has not been read. */
export const pageReadings = sqliteTable("page_readings", {
  pageId: pageId(),
  lines: text({ mode: "json" }).$type<ReadLine[]>().notNull()
});

/** A read page's distinct words, folded. They have a table of their own so that a search passes over few bytes. */
export const pageWords = sqliteTable("page_words", {
  pageId: pageId(),
  searchText: text().notNull()
});

/** Work on a page that was asked for or begun, and is not finished. */
export const readingJobs = sqliteTable("reading_jobs", {
  pageId: pageId(),
  /** The page is read first; its words then go into the scan's PDF. */
  step: text({ enum: ["read", "pdf"] }).notNull(),
  /** Raised before each try, so that a try which kills the app is counted. */
  attempts: integer().notNull(),
  failed: integer({ mode: "boolean" }).notNull()
});
