import { UserError } from "../errors";
import { inTransaction, sqlOver, type Connection } from "./database";
import { addFirstRecords } from "./firstRecords";
import released from "./migrations.json";

export const schemaVersion = released.length;

/** Brings a database to the latest version in one transaction. One from a newer app is left untouched. */
export async function migrate(connection: Connection, migrations: string[][] = released) {
  const version = Number((await connection.query("pragma user_version", []))[0]?.[0]);
  if (version > migrations.length) {
    throw new UserError("Your data was saved by a newer version of this app. Update the app to open it.");
  }
  // A rollback journal, not WAL: a write-ahead log would keep deleted text.
  await connection.execute(
    "pragma page_size = 16384; pragma secure_delete = on; pragma journal_mode = truncate; pragma synchronous = full;" +
      "pragma temp_store = memory; pragma cache_size = -32000; pragma foreign_keys = on"
  );
  if (version < migrations.length) {
    // Rebuilding a table with foreign keys on would delete the rows that point at it.
    await connection.execute("pragma foreign_keys = off");
    await inTransaction(connection, async () => {
      await connection.execute(migrations.slice(version).flat().join("\n"));
      if (version === 0) await addFirstRecords(sqlOver(connection));
      await connection.execute(`pragma user_version = ${migrations.length}`);
    });
    await connection.execute("pragma foreign_keys = on");
  }
}
