import type { Core } from "../core";
import { stateSlot } from "../database/state";
import type { Settings } from "../settings/settings";

const SUGGEST_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

export const lastBackupAt = stateSlot<number>("backup.lastAt");
export const newDataSince = stateSlot<number>("backup.newDataSince");

/** Settings live outside the database. Restored ones wait here, so that they arrive with the records or not at all. */
export const restoredSettings = stateSlot<Partial<Settings>>("backup.restoredSettings");

export function backupStatus(core: Core) {
  return core.db.read(async (sql) => {
    const since = await newDataSince.get(sql);
    return {
      lastAt: await lastBackupAt.get(sql),
      suggested: since !== null && core.now().getTime() - since >= SUGGEST_AFTER_MS
    };
  });
}

/** Starts the month's count at the first change after a backup. */
export async function noteNewData(core: Core) {
  if ((await core.db.read(newDataSince.get)) === null) await postponeSuggestion(core);
}

export function postponeSuggestion(core: Core) {
  return core.db.write((sql) => newDataSince.set(sql, core.now().getTime()));
}

export function noteBackupMade(core: Core) {
  return core.db.write(async (sql) => {
    await lastBackupAt.set(sql, core.now().getTime());
    await newDataSince.clear(sql);
  });
}

export async function applyRestoredSettings(core: Core, apply: (settings: Partial<Settings>) => Promise<void>) {
  const settings = await core.db.read(restoredSettings.get);
  if (!settings) return;
  await apply(settings);
  await core.db.write(restoredSettings.clear);
}
