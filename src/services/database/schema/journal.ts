import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const moodEntries = sqliteTable("mood_entries", {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  score: integer().notNull(),
  tags: text({ mode: "json" }).$type<string[]>().notNull(),
  note: text().notNull(),
  createdAt: integer().notNull()
});
