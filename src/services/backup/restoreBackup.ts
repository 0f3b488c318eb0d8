import { getTableName, sql as fragment } from "drizzle-orm";
import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Core } from "../core";
import { insertMany } from "../database/bulk";
import type { Sql } from "../database/database";
import { sqlName } from "../database/tables";
import { createPacer } from "../pacing";
import { extensionOf } from "../storage/fileNames";
import type { ByteSource } from "../storage/fileStore";
import { withNewFiles } from "../storage/newFiles";
import { lastBackupAt, newDataSince, restoredSettings } from "./backupState";
import { FILE_ENTRY, SETTINGS, settingsRule, TABLE_ENTRY, type BackupJob } from "./format";
import { damaged, openArchive, parseJson, type Archive } from "./openArchive";
import { faultFinder, pathFields, tablesInOrder, type Row } from "./records";

export type CheckedBackup = Awaited<ReturnType<typeof checkBackup>>;

type Read = (name: string) => Promise<Uint8Array>;

class Rehearsed extends Error {}

/** Checks the version, every checksum and every record, and changes nothing. */
export async function checkBackup(core: Core, source: ByteSource, job: BackupJob) {
  const archive = await openArchive(core, source);
  const read = readerWithProgress(archive, job);
  const settings = settingsRule.safeParse(parseJson(await read(SETTINGS), SETTINGS)).data;
  if (!settings) throw damaged("its settings aren't valid");
  const paths = new Map<string, string>();
  for (const name of storedFilesIn(archive)) {
    await read(name);
    paths.set(name, name);
  }
  // SQLite itself checks keys and links, in a transaction that is then rolled back.
  await core.db
    .write(async (sql) => {
      await replaceRecords(sql, archive, read, paths);
      throw new Rehearsed();
    })
    .catch((error: unknown) => {
      if (!(error instanceof Rehearsed)) throw error;
    });
  return { archive, settings };
}

/** Files arrive under new names beside the old ones; then one transaction swaps the records, or nothing does. */
export function restoreBackup(core: Core, { archive, settings }: CheckedBackup, job: BackupJob) {
  const read = readerWithProgress(archive, job);
  return withNewFiles(core, async (addFile) => {
    const paths = new Map<string, string>();
    for (const name of storedFilesIn(archive)) paths.set(name, await addFile(await read(name), extensionOf(name)));
    await core.db.write(async (sql) => {
      await replaceRecords(sql, archive, read, paths);
      await restoredSettings.set(sql, settings);
      await lastBackupAt.set(sql, archive.manifest.createdAt);
      await newDataSince.clear(sql);
    });
  });
}

function storedFilesIn(archive: Archive) {
  return archive.names.filter((name) => FILE_ENTRY.test(name));
}

function readerWithProgress(archive: Archive, job: BackupJob): Read {
  const breathe = createPacer();
  let done = 0;
  return async (name) => {
    const bytes = await archive.read(name, job);
    done += bytes.length;
    job.onProgress?.(done / archive.totalBytes);
    await breathe();
    return bytes;
  };
}

async function replaceRecords(sql: Sql, archive: Archive, read: Read, paths: Map<string, string>) {
  await sql.run(fragment`pragma defer_foreign_keys = on`);
  for (const table of [...tablesInOrder].reverse()) await sql.delete(table);
  const missing = new Set(archive.manifest.missingFiles);

  for (const table of tablesInOrder) {
    const tableName = getTableName(table);
    const findFault = faultFinder(table);
    const fields = pathFields(table);
    let count = 0;
    for (const name of archive.names.filter((entry) => TABLE_ENTRY.exec(entry)?.[1] === tableName)) {
      const rows = parseJson(await read(name), name);
      if (!Array.isArray(rows)) throw damaged(`${name} isn't a list of records`);
      for (const row of rows as (Row | null)[]) {
        count++;
        const fault = findFault(row ?? {});
        if (!row || fault) throw damaged(`record ${count} of ${tableName} has a bad ${fault}`);
        for (const field of fields) {
          const path = row[field] as string | null;
          if (path && !paths.has(path) && !missing.has(path)) throw damaged(`${path} is missing`);
          row[field] = path && (paths.get(path) ?? path);
        }
      }
      await insertMany(sql, table, rows).catch((error: Error) => {
        throw /constraint/i.test(String(error.cause)) ? damaged(`${tableName} holds the same record twice`) : error;
      });
    }
    if (count !== archive.manifest.tables[tableName]) throw damaged(`some of its ${tableName} are missing`);
    if (await nestsInItself(sql, table, count)) throw damaged(`its ${tableName} are not nested properly`);
  }

  const [broken] = await sql.values<[table: string]>(fragment`pragma foreign_key_check`);
  if (broken) throw damaged(`its ${broken[0]} refer to records that aren't there`);
}

/** In a tree, every record can be reached from one that has no parent. */
async function nestsInItself(sql: Sql, table: SQLiteTable, count: number) {
  const references = getTableConfig(table).foreignKeys.map((key) => key.reference());
  const [link] = references.find(({ foreignTable }) => foreignTable === table)?.columns ?? [];
  if (!link) return false;
  const parent = fragment.identifier(sqlName(link.name));
  const [reached] = await sql.values<[number]>(
    fragment`with recursive tree(id) as (select id from ${table} where ${parent} is null
      union all select child.id from ${table} child join tree on child.${parent} = tree.id) select count(*) from tree`
  );
  return reached?.[0] !== count;
}
