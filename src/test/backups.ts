import { createHash } from "node:crypto";

import { checkBackup, exportBackup, restoreBackup } from "../services/backup";
import { pathFields } from "../services/backup/records";
import type { Core } from "../services/core";
import { allTables } from "../services/database/tables";
import { defaultSettings } from "../services/settings/settings";
import { readStored, sourceOf } from "../services/storage/bytes";
import { getTableName } from "drizzle-orm";

export const backupJob = { sha256: async (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex") };

export const backupOptions = {
  ...backupJob,
  settings: defaultSettings({ tag: "en-US", region: "US", currency: "USD", weekStart: "mon" }),
  withSourcePhotos: true
};

export async function backupOf(core: Core, options: Partial<Parameters<typeof exportBackup>[2]> = {}) {
  const chunks: Uint8Array[] = [];
  await exportBackup(core, async (bytes) => void chunks.push(bytes), { ...backupOptions, ...options });
  return new Uint8Array(Buffer.concat(chunks));
}

export async function restore(core: Core, zip: Uint8Array) {
  await restoreBackup(core, await checkBackup(core, sourceOf(zip), backupJob), backupJob);
}

/**
 * Every record, with each file's checksum in place of its path, and without the backup's own notes.
 * Throws if a record points to a missing file.
 */
export async function contentsOf(core: Core) {
  const contents: Record<string, Record<string, unknown>[]> = {};
  for (const table of allTables) {
    const rows: Record<string, unknown>[] = await core.db.read((sql) => sql.select().from(table));
    for (const field of pathFields(table)) {
      for (const row of rows) row[field] &&= await backupJob.sha256(await readStored(core.files, String(row[field])));
    }
    contents[getTableName(table)] = rows.filter(({ key }) => !String(key).startsWith("backup."));
  }
  return contents;
}
