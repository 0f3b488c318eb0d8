import { getTableName, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { schemaVersion } from "../database/migrate";
import { UserError } from "../errors";
import { pause } from "../pacing";
import type { Settings } from "../settings/settings";
import { readStored } from "../storage/bytes";
import type { ByteSink } from "../storage/fileStore";
import { holdingPaths } from "../storage/leftovers";
import { writeZip } from "../storage/writeZip";
import { formatBytes } from "../text";
import {
  FORMAT,
  LIMITS,
  MANIFEST,
  SETTINGS,
  settingsRule,
  stopIfCancelled,
  type BackupJob,
  type Manifest
} from "./format";
import { faultFinder, pathFields, tablesInOrder, type Row } from "./records";

type Options = BackupJob & { settings: Settings; withSourcePhotos: boolean };
type Entry = { name: string; size: number; load(): Promise<Uint8Array> };

const ROWS_PER_PART = 500;
const BYTES_PER_HEADER = 400;

/** Streams a backup into `write`. Gives the number of files that were missing from the device. */
export function exportBackup(core: Core, write: ByteSink["write"], options: Options) {
  return holdingPaths(core, async (paths) => {
    const { tables, parts } = await core.db.read((sql) => dumpTables(sql, paths, options));
    const entries = [jsonEntry(SETTINGS, settingsRule.parse(options.settings)), ...parts];
    const missingFiles: string[] = [];
    for (const name of paths) {
      const source = await core.files.open(name);
      if (source) entries.push({ name, size: source.size, load: () => readStored(core.files, name) });
      else missingFiles.push(name);
    }
    const totalBytes = await checkRoom(core, entries);

    const createdAt = core.now().getTime();
    const manifest: Manifest = { format: FORMAT, schemaVersion, createdAt, tables, checksums: {}, missingFiles };
    const summed = entries.map(({ name, load }) => ({
      name,
      async load() {
        const bytes = await load();
        manifest.checksums[name] = await options.sha256(bytes);
        return bytes;
      }
    }));
    let written = 0;
    await writeZip([...summed, { name: MANIFEST, load: () => jsonEntry(MANIFEST, manifest).load() }], (bytes) => {
      stopIfCancelled(options);
      written += bytes.length;
      options.onProgress?.(written / totalBytes);
      return write(bytes);
    });
    return { missingFiles: missingFiles.length };
  });
}

/** One job in the database's queue, so the dump shows one moment and its files are held from that moment on. */
async function dumpTables(sql: Sql, paths: Set<string>, options: Options) {
  const tables: Manifest["tables"] = {};
  const parts: Entry[] = [];
  for (const table of tablesInOrder) {
    const name = getTableName(table);
    const fields = pathFields(table);
    const findFault = faultFinder(table);
    let count = 0;
    for (let after = 0, part = 1; ; part++) {
      stopIfCancelled(options);
      const page = await sql
        .select({ rowid: fragment<number>`rowid`, row: table })
        .from(table)
        .where(fragment`rowid > ${after}`)
        .orderBy(fragment`rowid`)
        .limit(ROWS_PER_PART);
      const last = page.at(-1);
      if (!last) break;
      const rows = page.map(({ row }) => row as Row);
      for (const row of rows) {
        const fault = findFault(row);
        if (fault) throw new UserError(`A record in ${name} has a bad ${fault}, so the backup could not be restored.`);
        if (name === "scan_pages" && !options.withSourcePhotos) row.sourceUri = null;
        for (const field of fields) if (typeof row[field] === "string") paths.add(row[field]);
      }
      parts.push(jsonEntry(`tables/${name}/${part}.json`, rows));
      count += rows.length;
      after = last.rowid;
      await pause();
    }
    tables[name] = count;
  }
  return { tables, parts };
}

async function checkRoom(core: Core, entries: Entry[]) {
  const totalBytes = entries.reduce((sum, { size }) => sum + size + BYTES_PER_HEADER, 0);
  const advice = "Leave out the scans' source photos, or move some large files elsewhere first.";
  if (totalBytes > LIMITS.totalBytes || entries.some(({ size }) => size > LIMITS.entryBytes)) {
    throw new UserError(
      `This backup would be ${formatBytes(totalBytes)}, and the limit is ${formatBytes(LIMITS.totalBytes)}. ${advice}`
    );
  }
  if (entries.length >= LIMITS.entries) {
    throw new UserError(
      `A backup can hold ${LIMITS.entries.toLocaleString()} files, and this one would have more. ${advice}`
    );
  }
  const free = await core.files.freeBytes();
  if (free !== null && totalBytes > free) {
    throw new UserError(
      `The backup needs ${formatBytes(totalBytes)}, and this device has ${formatBytes(free)} free. ${advice}`
    );
  }
  return totalBytes;
}

function jsonEntry(name: string, value: unknown): Entry {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return { name, size: bytes.length, load: async () => bytes };
}
