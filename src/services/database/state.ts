import { eq } from "drizzle-orm";

import type { Sql } from "./database";
import { appState } from "./schema";

/** A named JSON value kept in the database, so that it changes in the same transaction as the records. */
export function stateSlot<T>(key: string) {
  return {
    async get(sql: Sql) {
      const row = await sql.select().from(appState).where(eq(appState.key, key)).get();
      return row ? (row.value as T) : null;
    },
    async set(sql: Sql, value: T) {
      await sql.insert(appState).values({ key, value }).onConflictDoUpdate({ target: appState.key, set: { value } });
    },
    async clear(sql: Sql) {
      await sql.delete(appState).where(eq(appState.key, key));
    }
  };
}
