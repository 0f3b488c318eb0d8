import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Single values that belong with the data, such as a counter or an unsaved draft. */
export const appState = sqliteTable("app_state", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull()
});
