import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const moodEntries = sqliteTable("mood_entries", {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  score: integer().notNull(),
  tags: text({ mode: "json" }).$type<string[]>().notNull(),
  note: text().notNull(),
  createdAt: integer().notNull()
});

export const diaryEntries = sqliteTable(
  "diary_entries",
  {
    id: text().primaryKey(),
    date: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    moodEntryId: text().references(() => moodEntries.id, { onDelete: "set null" }),
    createdAt: integer().notNull()
  },
  (table) => [
    index("diary_entries_by_date").on(table.date, table.createdAt),
    index("diary_entries_by_mood").on(table.moodEntryId)
  ]
);

export type MoodEntry = typeof moodEntries.$inferSelect;
