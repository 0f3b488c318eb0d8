import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";

import type { Connection, SqlValue } from "../services/database/database";

const KEPT_STATEMENTS = 100;

export async function openConnection(): Promise<Connection> {
  const database = await openDatabaseAsync("organizer.db");
  // One tab has the browser's database to itself, which spares each query a look at the file.
  if (Platform.OS === "web") await database.execAsync("pragma locking_mode = exclusive");
  // Preparing and finalizing are each a trip to another thread, so recent statements are kept.
  const prepared = new Map<string, SQLiteStatement>();

  async function forget(text: string) {
    const statement = prepared.get(text);
    prepared.delete(text);
    // Finalizing repeats the statement's last error, which its caller already has.
    await statement?.finalizeAsync().catch(() => {});
  }

  return {
    async query(text, values) {
      const statement = prepared.get(text) ?? (await database.prepareAsync(text));
      prepared.delete(text);
      prepared.set(text, statement);
      const [oldest] = prepared.keys();
      if (oldest && prepared.size > KEPT_STATEMENTS) await forget(oldest);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
        return await result.getAllAsync();
      } catch (error) {
        await forget(text);
        throw error;
      }
    },
    execute: (script) => database.execAsync(script),
    async close() {
      for (const text of [...prepared.keys()]) await forget(text);
      await database.closeAsync();
    }
  };
}
