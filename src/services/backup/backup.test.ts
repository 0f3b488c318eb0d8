import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { beforeAll, describe, expect, test } from "vitest";

import { backupJob, backupOf, contentsOf, restore } from "../../test/backups";
import { openNodeCore } from "../../test/nodeCore";
import { fillWithEverything } from "../../test/sampleData";
import { schemaVersion } from "../database/migrate";
import { storedFiles } from "../database/schema";
import { sourceOf } from "../storage/bytes";
import { createTask } from "../tasks/editing";
import { applyRestoredSettings, backupStatus, noteBackupMade, noteNewData, postponeSuggestion } from "./backupState";
import { LIMITS } from "./format";
import { checkBackup } from "./restoreBackup";
import { describeContents } from "./summary";

let original, zip, contents;

beforeAll(async () => {
  original = await openNodeCore();
  await fillWithEverything(original);
  zip = await backupOf(original);
  contents = await contentsOf(original);
});

const json = (bytes) => JSON.parse(strFromU8(bytes));

/** The backup with some of its files changed, and unless told otherwise its checksums made to match. */
async function tampered(change, { resum = true } = {}) {
  const files = unzipSync(zip);
  const manifest = json(files["manifest.json"]);
  const editJson = (name, edit) => {
    const value = json(files[name]);
    edit(value);
    files[name] = strToU8(JSON.stringify(value));
  };
  change({ files, manifest, editJson });
  if (resum) {
    for (const name of Object.keys(manifest.checksums))
      if (files[name]) manifest.checksums[name] = await backupJob.sha256(files[name]);
  }
  return zipSync({ ...files, "manifest.json": strToU8(JSON.stringify(manifest)) });
}

describe("a backup", () => {
  test("holds every table of the database, and the sample data fills each", async () => {
    const names = await original.connection.query("select name from sqlite_schema where type = 'table'", []);
    const { tables } = json(unzipSync(zip)["manifest.json"]);
    expect(Object.keys(tables).sort()).toEqual(names.flat().sort());
    expect(Object.keys(tables).filter((name) => tables[name] === 0)).toEqual([]);
  });

  test("replaces what was there with equal records and files, and brings its settings but not the lock", async () => {
    const core = await openNodeCore();
    await fillWithEverything(core);
    await restore(core, zip);
    expect(await contentsOf(core)).toEqual(contents);
    expect((await core.files.list()).length).toBe((await original.files.list()).length);

    const applied = [];
    for (let start = 0; start < 2; start++)
      await applyRestoredSettings(core, async (settings) => void applied.push(settings));
    expect(applied).toEqual([expect.objectContaining({ currency: "USD", weekStart: "mon" })]);
    expect(applied[0]).not.toHaveProperty("appLock");
  });

  test("says what it holds before anything changes", async () => {
    const core = await openNodeCore();
    const before = await contentsOf(core);
    const { archive } = await checkBackup(core, sourceOf(zip), backupJob);
    expect(describeContents(archive.manifest)).toMatch(
      /tasks, .* notes, .* files, .* money entr.*, .* ledger entr.*, 1 invoice, 1 mood, 1 diary entry/
    );
    expect(await contentsOf(core)).toEqual(before);
  });

  test("still imports after being unzipped and zipped again in a folder, on a Mac", async () => {
    const files = Object.entries(unzipSync(zip)).map(([name, bytes]) => [`My backup/${name}`, bytes]);
    const litter = { "__MACOSX/My backup/._manifest.json": strToU8("x"), "My backup/.DS_Store": strToU8("x") };
    const core = await openNodeCore();
    await restore(core, zipSync({ ...litter, ...Object.fromEntries(files.reverse()) }));
    expect(await contentsOf(core)).toEqual(contents);
  });

  test("is smaller without source photos, and keeps the finished pages", async () => {
    const small = await backupOf(original, { withSourcePhotos: false });
    const core = await openNodeCore();
    await restore(core, small);
    expect(small.length).toBeLessThan(zip.length);
    expect((await contentsOf(core)).scan_pages).toEqual(
      contents.scan_pages.map((page) => ({ ...page, sourceUri: null }))
    );
  });

  test("is whole even if files are deleted while it is written, or were missing before", async () => {
    const core = await openNodeCore();
    await fillWithEverything(core);
    const [lost] = await core.db.read((sql) => sql.select().from(storedFiles));
    await core.files.remove(lost.uri);
    const onDisk = (await core.files.list()).length;
    let deleting;
    const sha256 = async (bytes) => (
      await (deleting ??= core.db.write((sql) => sql.delete(storedFiles))),
      backupJob.sha256(bytes)
    );
    const target = await openNodeCore();
    await restore(target, await backupOf(core, { sha256 }));
    expect(await target.files.list()).toHaveLength(onDisk);
    expect((await core.files.list()).length).toBeLessThan(onDisk);
  });

  test("can be cancelled, and is not written when it would pass the limit or the free space", async () => {
    await expect(backupOf(original, { signal: AbortSignal.abort() })).rejects.toThrow("Cancelled");
    const withFiles = (changes) => ({ ...original, files: { ...original.files, ...changes } });
    await expect(backupOf(withFiles({ open: async () => ({ size: LIMITS.totalBytes / 2 }) }))).rejects.toThrow(
      /the limit is 4 GB/
    );
    await expect(backupOf(withFiles({ freeBytes: async () => 10 }))).rejects.toThrow(/has 10 bytes free/);
  });
});

describe("a refused backup names the cause and changes nothing", () => {
  const TASKS = "tables/tasks/1.json";
  const aFile = (files) => Object.keys(files).find((name) => name.startsWith("files/"));
  const editTasks = (edit) => () => tampered(({ editJson }) => editJson(TASKS, edit));

  function withClaimedSize(size) {
    const bytes = Buffer.from(zipSync(unzipSync(zip)));
    bytes.writeUInt32LE(size, bytes.lastIndexOf(TASKS) - 46 + 24);
    return new Uint8Array(bytes);
  }

  test.each([
    ["empty", () => new Uint8Array(), /isn't a backup/],
    ["not a zip", () => strToU8("Dear diary, ".repeat(20)), /isn't a backup/],
    ["someone else's zip", () => zipSync({ "manifest.json": strToU8('{"name":"x"}') }), /isn't a backup/],
    ["truncated", () => zip.slice(0, zip.length >> 1), /cut short/],
    ["newer", () => tampered(({ manifest }) => (manifest.schemaVersion = schemaVersion + 1)), /newer version/],
    [
      "a flipped bit",
      () => tampered(({ files }) => (files[aFile(files)][9] ^= 1), { resum: false }),
      /files\/.* doesn't match its checksum/
    ],
    ["a lost file", () => tampered(({ files }) => delete files[aFile(files)]), /files\/.* is missing/],
    [
      "an unlisted file",
      () => tampered(({ files, manifest }) => delete manifest.checksums[aFile(files)]),
      /files\/.* is missing/
    ],
    ["a climbing name", () => tampered(({ files }) => (files["files/../../x"] = strToU8("x"))), /outside its folder/],
    [
      "a climbing path",
      () => tampered(({ editJson }) => editJson("tables/stored_files/1.json", ([file]) => (file.uri = "../x.db"))),
      /bad uri/
    ],
    ["a bad date", editTasks(([task]) => (task.dueDate = "soon")), /record 1 of tasks has a bad dueDate/],
    ["a missing field", editTasks(([task]) => delete task.title), /bad title/],
    ["a malformed list", editTasks(([task]) => (task.reminderLeads = {})), /bad reminderLeads/],
    ["a repeated record", editTasks((rows) => (rows[1] = rows[0])), /same record twice/],
    ["a dropped record", editTasks((rows) => rows.pop()), /some of its tasks are missing/],
    ["a dangling link", editTasks(([task]) => (task.listId = "gone")), /refer to records/],
    ["a loop of parents", editTasks(([task]) => (task.parentId = task.id)), /not nested properly/],
    [
      "bad settings",
      () => tampered(({ editJson }) => editJson("settings.json", (settings) => (settings.accent = "?"))),
      /settings/
    ],
    ["an entry that outgrows its claim", () => withClaimedSize(10), /doesn't match its checksum/],
    ["an entry past the limit", () => withClaimedSize(LIMITS.entryBytes + 1), /too large/],
    ["more than the free space", () => withClaimedSize(200_000_000), /needs 200 MB of free space/]
  ])("%s", async (_, make, message) => {
    const core = await openNodeCore();
    core.files.freeBytes = async () => 100_000_000;
    await createTask(core, { title: "Mine" });
    const before = await contentsOf(core);
    await expect(restore(core, await make())).rejects.toThrow(message);
    expect(await contentsOf(core)).toEqual(before);
    expect(await core.files.list()).toEqual([]);
  });
});

test("a backup is suggested a month after the first new data, and not again for a month once put off", async () => {
  const core = await openNodeCore({ now: "2027-01-01T10:00" });
  const suggestedOn = async (day) => (core.setNow(`${day}T12:00`), (await backupStatus(core)).suggested);
  expect(await suggestedOn("2027-06-01")).toBe(false);
  await noteNewData(core);
  expect(await suggestedOn("2027-06-25")).toBe(false);
  await noteNewData(core);
  expect(await suggestedOn("2027-07-02")).toBe(true);
  await postponeSuggestion(core);
  expect([await suggestedOn("2027-07-20"), await suggestedOn("2027-08-05")]).toEqual([false, true]);
  await noteBackupMade(core);
  expect(await suggestedOn("2028-01-01")).toBe(false);
});
