import { sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { sqlOver, type Connection, type Sql } from "../database/database";
import { pathColumns } from "../database/tables";
import type { FileStore } from "./fileStore";

/** Removes the files that an interrupted save left behind. */
export async function sweepLeftovers(core: Core) {
  const paths = await core.files.list();
  await removeUnreferenced(
    core,
    paths.filter((path) => !core.pathsInProgress.has(path))
  );
}

export async function removeUnreferenced(core: Core, paths: string[]) {
  for (const path of await core.db.read((sql) => unreferencedAmong(sql, paths))) await core.files.remove(path);
}

/**
 * Makes deleting or replacing a path in any record delete its file, once no other record holds it.
 * Gives the step to run after each commit.
 */
export async function watchReleasedFiles(connection: Connection, files: FileStore) {
  const triggers = pathColumns.flatMap(({ table, column }) =>
    ["delete", `update of ${column}`].map(
      (event, index) =>
        `create temp trigger release_${table}_${column}_${index} after ${event} on ${table} ` +
        `when old.${column} is not null begin insert into released_paths values (old.${column}); end;`
    )
  );
  await connection.execute(`create temp table released_paths (path text); ${triggers.join(" ")}`);
  const sql = sqlOver(connection);

  return async (changedTables: Set<string>) => {
    if (!pathColumns.some(({ table }) => changedTables.has(table))) return;
    try {
      const released = await connection.query("delete from released_paths returning path", []);
      for (const path of await unreferencedAmong(sql, released.flat().map(String))) await files.remove(path);
    } catch {
      // The records are saved. The sweep at the next start removes what is left.
    }
  };
}

async function unreferencedAmong(sql: Sql, paths: string[]) {
  if (paths.length === 0) return [];
  const held = fragment.raw(pathColumns.map(({ table, column }) => `except select ${column} from ${table}`).join(" "));
  const rows = await sql.values<[string]>(fragment`select value from json_each(${JSON.stringify(paths)}) ${held}`);
  return rows.flat();
}
