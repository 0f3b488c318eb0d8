import { sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { sqlOver, type Connection, type Sql } from "../database/database";
import { pathColumns } from "../database/tables";
import type { FileStore } from "./fileStore";

/** Files that running jobs need, whether or not a record points to them. */
export type PathHolds = Set<Set<string>>;

/** Keeps each path that `job` adds to `held` on disk until it ends, then removes those that no record points to. */
export async function holdingPaths<T>(core: Core, job: (held: Set<string>) => Promise<T>) {
  const held = new Set<string>();
  core.holds.add(held);
  try {
    return await job(held);
  } finally {
    core.holds.delete(held);
    // If this fails too, the sweep at the next start removes them.
    await removeIfUnused(core, [...held]).catch(() => {});
  }
}

/** Removes the files that an interrupted save left behind. */
export async function sweepLeftovers(core: Core) {
  await removeIfUnused(core, await core.files.list());
}

/**
 * Makes deleting or replacing a path in any record delete its file, once no other record holds it.
 * Gives the steps to run around each write.
 */
export function watchReleasedFiles(connection: Connection, files: FileStore, holds: PathHolds) {
  const triggers = pathColumns.flatMap(({ table, column }) =>
    ["delete", `update of ${column}`].map(
      (event, index) =>
        `create temp trigger if not exists release_${table}_${column}_${index} after ${event} on ${table} ` +
        `when old.${column} is not null begin insert into released_paths values (old.${column}); end;`
    )
  );
  let watching = false;
  const sql = sqlOver(connection);

  // Left until the first write, which start-up does not wait for.
  async function beforeWrite() {
    if (!watching)
      await connection.execute(`create temp table if not exists released_paths (path text); ${triggers.join(" ")}`);
    watching = true;
  }

  async function afterCommit(changedTables: Set<string>) {
    if (!pathColumns.some(({ table }) => changedTables.has(table))) return;
    try {
      const released = await connection.query("delete from released_paths returning path", []);
      for (const path of await unusedAmong(sql, released.flat().map(String), holds)) await files.remove(path);
    } catch {
      // The records are saved. The sweep at the next start removes what is left.
    }
  }

  return { beforeWrite, afterCommit };
}

async function removeIfUnused(core: Core, paths: string[]) {
  for (const path of await core.db.read((sql) => unusedAmong(sql, paths, core.holds))) await core.files.remove(path);
}

/** Runs in the database's queue, so no record can gain a path between the two checks. */
async function unusedAmong(sql: Sql, paths: string[], holds: PathHolds) {
  const free = paths.filter((path) => ![...holds].some((held) => held.has(path)));
  if (free.length === 0) return [];
  const stored = fragment.raw(
    pathColumns.map(({ table, column }) => `except select ${column} from ${table}`).join(" ")
  );
  const rows = await sql.values<[string]>(fragment`select value from json_each(${JSON.stringify(free)}) ${stored}`);
  return rows.flat();
}
