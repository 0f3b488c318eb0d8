import { sqliteTable, text } from "drizzle-orm/sqlite-core";

export const moneyCategories = sqliteTable("money_categories", {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull()
});
