// expo-sqlite's async API over real SQLite. A database lasts as long as its test file, as a phone's outlasts the app.
import Sqlite from "better-sqlite3";

const databases = new Map();

export async function openDatabaseAsync(name) {
  const database = new Sqlite(databases.get(name)?.serialize() ?? ":memory:");
  databases.set(name, database);
  return {
    execAsync: async (script) => void database.exec(script),
    closeAsync: async () => {},
    async prepareAsync(text) {
      const statement = database.prepare(text);
      return {
        async executeForRawResultAsync(values) {
          const rows = statement.reader ? statement.raw().all(values) : (statement.run(values), []);
          return { getAllAsync: async () => Array.from(rows, (row) => [...row]) };
        },
        finalizeAsync: async () => {}
      };
    }
  };
}
