// The format is described in docs/backup-format.md.
import { z } from "zod";

import { accents, type Accent } from "../../theme/colors";
import { timeRule } from "../inputRules";
import type { Settings } from "../settings/settings";

export type Manifest = z.infer<typeof manifestRule>;

/** What a long job needs from its caller. */
export type BackupJob = {
  sha256(bytes: Uint8Array): Promise<string>;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
};

export const FORMAT = "notes-tasks-expense-backup";
export const MANIFEST = "manifest.json";
export const SETTINGS = "settings.json";

/** A plain zip ends at 4 GiB and 65,535 files. */
export const LIMITS = { totalBytes: 4_000_000_000, entries: 65_000, entryBytes: 300_000_000 };

export const FILE_ENTRY = /^files\/[\w-]+\.\w+$/;
export const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;

export const versionRule = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().min(1) });

export const manifestRule = versionRule.extend({
  createdAt: z.int(),
  /** The number of records in each table. */
  tables: z.record(z.string(), z.int().min(0)),
  /** The SHA-256 of every other file in the zip. */
  checksums: z.record(z.string(), z.string()),
  /** Files that were already gone from the device when the backup was made. */
  missingFiles: z.array(z.string())
});

const layout = z.enum(["list", "grid"]);

/** All but the app lock, which belongs to one phone and its passcode. */
export const settingsRule = z.object({
  theme: z.enum(["light", "dark", "system"]),
  accent: z.enum(Object.keys(accents) as Accent[]),
  notesLayout: layout,
  filesLayout: layout,
  currency: z.string().regex(/^[A-Z]{3}$/),
  weekStart: z.enum(["mon", "sun"]),
  adConsent: z.enum(["unknown", "personalized", "nonPersonalized"]),
  taskSort: z.enum(["deadline", "priority", "manual"]),
  reminderTime: timeRule,
  quietHours: z.object({ from: timeRule, to: timeRule }).nullable(),
  morningSummaryTime: timeRule.nullable(),
  scanQuality: z.enum(["small", "standard", "high"]),
  readScans: z.boolean()
}) satisfies z.ZodType<Omit<Settings, "appLock">>;

export function stopIfCancelled({ signal }: BackupJob) {
  if (signal?.aborted) throw new Error("Cancelled");
}
