import type { Core } from "../core";
import { schemaVersion } from "../database/migrate";
import { UserError } from "../errors";
import type { ByteSource } from "../storage/fileStore";
import { readZip, type ZippedFile } from "../storage/readZip";
import { formatBytes } from "../text";
import { LIMITS, MANIFEST, manifestRule, stopIfCancelled, versionRule, type BackupJob } from "./format";

export type Archive = Awaited<ReturnType<typeof openArchive>>;

const NOT_A_BACKUP = "This file isn't a backup made by this app.";
const MAX_MANIFEST_BYTES = 20_000_000;

export function damaged(detail: string) {
  return new UserError(`This backup is damaged: ${detail}.`);
}

/** The quick checks, made from the zip's index and the manifest alone. */
export async function openArchive(core: Core, source: ByteSource) {
  if (source.size > LIMITS.totalBytes) throw tooLarge();
  const listed = await readZip(source).catch(async () => {
    const startsAsZip = String.fromCharCode(...(await source.read(0, Math.min(2, source.size)))) === "PK";
    throw startsAsZip
      ? damaged("it is cut short or unreadable. Copy it to this device again")
      : new UserError(NOT_A_BACKUP);
  });
  const climber = listed.find(({ name }) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name));
  if (climber) throw new UserError(`This zip has a file that points outside its folder: ${climber.name}.`);

  // Someone may have unzipped the backup and zipped its folder.
  const found =
    listed.find(({ name }) => name === MANIFEST) ?? listed.find(({ name }) => name.endsWith(`/${MANIFEST}`));
  if (!found || found.size > MAX_MANIFEST_BYTES) throw new UserError(NOT_A_BACKUP);
  const manifest = await readManifest(found);
  const root = found.name.slice(0, -MANIFEST.length);
  const byName = new Map(listed.map((file) => [file.name, file]));
  const files = new Map<string, ZippedFile>();
  for (const name of Object.keys(manifest.checksums)) {
    const file = byName.get(root + name);
    if (!file) throw damaged(`${name} is missing`);
    files.set(name, file);
  }
  const totalBytes = await checkSize(core, [...files.values()]);

  return {
    manifest,
    totalBytes,
    names: [...files.keys()],
    /** Checks the checksum on every read. */
    async read(name: string, job: BackupJob) {
      stopIfCancelled(job);
      const bytes = await files
        .get(name)
        ?.read()
        .catch(() => undefined);
      if (!bytes || (await job.sha256(bytes)) !== manifest.checksums[name])
        throw damaged(`${name} doesn't match its checksum`);
      return bytes;
    }
  };
}

export function parseJson(bytes: Uint8Array, name: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw damaged(`${name} can't be read`);
  }
}

async function readManifest(file: ZippedFile) {
  const json = parseJson(await file.read().catch(() => new Uint8Array()), MANIFEST);
  const version = versionRule.safeParse(json).data?.schemaVersion;
  if (!version) throw new UserError(NOT_A_BACKUP);
  if (version > schemaVersion)
    throw new UserError("This backup was made by a newer version of the app. Update the app to open it.");
  const manifest = manifestRule.safeParse(json).data;
  if (!manifest) throw damaged(`${MANIFEST} is incomplete`);
  return manifest;
}

async function checkSize(core: Core, files: ZippedFile[]) {
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  if (
    totalBytes > LIMITS.totalBytes ||
    files.length > LIMITS.entries ||
    files.some(({ size }) => size > LIMITS.entryBytes)
  ) {
    throw tooLarge();
  }
  const free = await core.files.freeBytes();
  if (free !== null && totalBytes > free) {
    throw new UserError(
      `This backup needs ${formatBytes(totalBytes)} of free space, and this device has ${formatBytes(free)}.`
    );
  }
  return totalBytes;
}

function tooLarge() {
  const { totalBytes, entries, entryBytes } = LIMITS;
  return new UserError(
    `This is too large for a backup. The limit is ${formatBytes(totalBytes)} in ${entries.toLocaleString()} files, none over ${formatBytes(entryBytes)}.`
  );
}
