// Stops each kind of save at every step at which it writes, and checks what a restart finds.
import { cpSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

import { backupOf, contentsOf, restore } from "../test/backups";
import { nodeConnection, nodeFileStore, openNodeCore, scratchFolder } from "../test/nodeCore";
import { pickedFile } from "../test/pickedFile";
import { fillWithEverything } from "../test/sampleData";
import { nodeScanTools } from "../test/scans";
import { pathFields, tablesInOrder } from "./backup/records";
import { openCore } from "./core";
import { scanDrafts, storedFiles } from "./database/schema";
import { deleteFile } from "./files/fileChanges";
import { importFiles } from "./files/importFiles";
import { attachRecording } from "./notes/noteChanges";
import { saveDraft } from "./scanner/saveDraft";
import { readStored } from "./storage/bytes";
import { sweepLeftovers } from "./storage/leftovers";
import { withNewFiles } from "./storage/newFiles";
import { createTask } from "./tasks/editing";
import { planImport, runImport } from "./taskTransfer/importTasks";

const start = scratchFolder();
let otherBackup;

beforeAll(async () => {
  const core = await openNodeCore({ folder: start, database: join(start, "app.db") });
  await fillWithEverything(core);
  await core.db.close();
  const other = await openNodeCore();
  await createTask(other, { title: "From the backup" });
  await attachRecording(other, "note", { file: pickedFile("old.m4a"), durationMs: 1 });
  otherBackup = await backupOf(other);
});

const first = async (core, table) => (await core.db.read((sql) => sql.select().from(table)))[0];

const SAVES = {
  "a scan": async (core) => saveDraft(core, nodeScanTools(core), (await first(core, scanDrafts)).id),
  "a recording": (core) => attachRecording(core, "note", { file: pickedFile("take.m4a"), durationMs: 1000 }),
  "a file import": (core) =>
    importFiles(core, [pickedFile("big.bin", new Uint8Array(1_500_000))], { folderId: null, shrink: null }),
  "a task import": async (core) =>
    runImport(
      core,
      await planImport(core, [pickedFile("todo.txt", "(A) Call +Home @phone\nx 2027-01-02 Post")], false)
    ),
  "a restore": (core) => restore(core, otherBackup),
  "a deletion": async (core) => {
    const scan = (await core.db.read((sql) => sql.select().from(storedFiles))).find(({ kind }) => kind === "scan");
    await deleteFile(core, scan.id);
  }
};

function copyOf(folder) {
  const copy = scratchFolder();
  cpSync(folder, copy, { recursive: true });
  return copy;
}

/** Runs `save` on a copy of the starting data, calling `beforeStep` ahead of everything that touches the disk. */
async function runWatched(save, beforeStep) {
  const folder = copyOf(start);
  const [connection, files] = [nodeConnection(join(folder, "app.db")), nodeFileStore(folder)];
  let watching = false;
  let ids = 0;
  const step =
    (action, isWrite = () => true) =>
    async (...args) => {
      if (watching && isWrite(...args)) beforeStep(folder);
      return action(...args);
    };
  const create = async (path) => {
    const sink = await files.create(path);
    return { write: step(sink.write), close: () => sink.close().then(step(() => {})) };
  };
  const core = await openCore(
    {
      ...connection,
      query: step(connection.query, (text) => /^(insert|update|delete)/i.test(text)),
      execute: step(connection.execute, (text) => text === "commit")
    },
    {
      files: { ...files, create: step(create), remove: step(files.remove) },
      now: () => new Date(2027, 0, 6),
      newId: () => `new-${ids++}`
    }
  );
  // With almost no cache, an open transaction reaches the file, and only the journal can undo it.
  await connection.execute("pragma cache_size = 1; pragma cache_spill = 1; pragma synchronous = off");
  watching = true;
  await save(core).catch(() => {});
  await core.db.close();
  return folder;
}

/** What a restart finds. A draft's pages gain pictures as a save goes on, so only their number is compared. */
async function afterRestart(folder) {
  const core = await openNodeCore({ folder, database: join(folder, "app.db") });
  await sweepLeftovers(core);
  const contents = await contentsOf(core);
  const referenced = new Set();
  for (const table of tablesInOrder) {
    for (const row of await core.db.read((sql) => sql.select().from(table))) {
      for (const field of pathFields(table)) if (row[field]) referenced.add(row[field]);
    }
  }
  expect(new Set(await core.files.list())).toEqual(referenced);
  expect(await core.connection.query("pragma integrity_check", [])).toEqual([["ok"]]);
  await core.db.close();
  return { ...contents, draft_pages: contents.draft_pages.length };
}

describe.each(Object.entries(SAVES))("%s", (_, save) => {
  const killed = [];
  let old, saved;

  beforeAll(async () => {
    old = await afterRestart(copyOf(start));
    saved = await afterRestart(await runWatched(save, (folder) => killed.push(copyOf(folder))));
  });

  test("killed at any step leaves the old data or the new, whole", async () => {
    expect(saved).not.toEqual(old);
    expect(killed.length).toBeGreaterThan(2);
    for (const folder of killed) expect([old, saved]).toContainEqual(await afterRestart(folder));
  }, 300_000);

  test("with the disk full from any step on leaves the old data or the new, whole", async () => {
    for (let room = 0; room < killed.length; room++) {
      let steps = 0;
      const folder = await runWatched(save, () => {
        if (steps++ >= room) throw new Error("ENOSPC: no space left on device");
      });
      expect([old, saved]).toContainEqual(await afterRestart(folder));
    }
  }, 300_000);
});

test("the sweep leaves a file that is still being saved", async () => {
  const core = await openNodeCore();
  await withNewFiles(core, async (addFile) => {
    const path = await addFile(Uint8Array.of(1), "bin");
    await sweepLeftovers(core);
    expect([...(await readStored(core.files, path))]).toEqual([1]);
  });
  expect(await core.files.list()).toEqual([]);
});
