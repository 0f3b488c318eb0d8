import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, expect, test, vi } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { draftOf, nodeScanTools, savedScanOf, sheetsOf, wordPhoto, wordsOnPages } from "../../test/scans";
import { pageReadings, scanPages, storedFiles } from "../database/schema";
import { deleteFile, renameFile } from "../files/fileChanges";
import { storageUsed } from "../files/fileQueries";
import { changeDetails, changePage, movePage, turnPage } from "./draftEdits";
import { leaveDraft, mergeScans, reopenScan } from "./draftLifecycle";
import { readDraft, unfinishedDraft } from "./drafts";
import { saveDraft, scarceStorage } from "./saveDraft";
import { readScan } from "./savedScans";
import { rebuildScanPdf } from "./scanPdf";

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const pathOf = async (core, id) => join(core.folder, (await readScan(core, id)).file.uri);
const textOf = async (core, id) => execFileSync("pdftotext", [await pathOf(core, id), "-"], { encoding: "utf8" });
const save = (core, id, options) => saveDraft(core, nodeScanTools(core), id, options);
const pdfsIn = async (core) => (await core.files.list()).filter((path) => path.endsWith(".pdf"));

function storeReading(core, page, text) {
  const lines = [
    {
      text,
      box: [
        [0.1, 0.1],
        [0.6, 0.1],
        [0.6, 0.15],
        [0.1, 0.15]
      ]
    }
  ];
  return core.db.write((sql) => sql.insert(pageReadings).values({ pageId: page.id, lines }));
}

/** Tools whose engine does `meanwhile` once, just after it has built a PDF. */
async function interrupted(core, meanwhile) {
  const engine = await nodeScanTools(core).loadEngine();
  const once = vi.fn().mockImplementationOnce(meanwhile);
  const buildPdf = (...args) => engine.buildPdf(...args).finally(once);
  return { ...nodeScanTools(core), loadEngine: async () => ({ ...engine, buildPdf }) };
}

let alpha, bravo;
beforeAll(async () => {
  alpha = await wordPhoto("ALPHA", { width: 450, height: 600 });
  bravo = await wordPhoto("BRAVO", { width: 450, height: 600 });
});

test("a saved scan is one PDF, counts all its bytes, and takes them along when deleted", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, [alpha, bravo]);
  const progress = new Set();
  const id = await save(core, draftId, { onProgress: ({ finished, total }) => progress.add(`${finished}/${total}`) });
  expect([...progress]).toEqual(["0/2", "1/2", "2/2"]);
  expect(wordsOnPages(await pathOf(core, id))).toEqual(["ALPHA", "BRAVO"]);
  expect(await readDraft(core, draftId)).toBeNull();
  const onDisk = (await core.files.list()).reduce((sum, path) => sum + statSync(join(core.folder, path)).size, 0);
  expect(await storageUsed(core)).toEqual({ files: 1, bytes: onDisk });

  await reopenScan(core, id);
  await deleteFile(core, id);
  expect(await core.files.list()).toEqual([]);
});

test("default names tell the day's scans apart", async () => {
  const core = await openNodeCore();
  const names = [];
  for (const name of ["", "  ", " Lease\n2027 "]) {
    names.push((await readScan(core, await savedScanOf(core, [alpha], { name, docType: "receipt" }))).file.name);
  }
  expect(names).toEqual([expect.stringMatching(/^Receipt .*2027$/), `${names[0]} (2)`, "Lease 2027"]);
});

test("two saves at once make one scan", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, [alpha]);
  const results = await Promise.allSettled([save(core, draftId), save(core, draftId)]);
  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  expect(await core.db.read((sql) => sql.select().from(storedFiles))).toHaveLength(1);
  expect(await pdfsIn(core)).toHaveLength(1);
});

test("a save that is cancelled or fails at the last moment keeps the draft and leaves no file", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, [alpha]);
  const cancel = new AbortController();
  expect(await saveDraft(core, await interrupted(core, () => cancel.abort()), draftId, cancel)).toBeNull();

  await core.connection.execute(
    "create temp trigger full before insert on scan_pages begin select raise(abort, 'full'); end"
  );
  await expect(save(core, draftId)).rejects.toThrow();
  expect(await pdfsIn(core)).toEqual([]);
  expect(await storageUsed(core)).toMatchObject({ files: 0 });

  await core.connection.execute("drop trigger full");
  expect(wordsOnPages(await pathOf(core, await save(core, draftId)))).toEqual(["ALPHA"]);
});

test("an edit keeps the scan's identity, and the id and text of each unchanged page", async () => {
  const core = await openNodeCore();
  const id = await savedScanOf(core, [alpha, bravo]);
  const before = (await readScan(core, id)).pages;
  await storeReading(core, before[0], "stale");
  const draftId = await reopenScan(core, id);
  const [first] = (await readDraft(core, draftId)).pages;
  await turnPage(core, first);
  await movePage(core, first, 1);
  await renameFile(core, id, "Lease");
  expect(await reopenScan(core, id)).toBe(draftId);

  const tools = await interrupted(core, () => storeReading(core, before[1], "late"));
  expect(await saveDraft(core, tools, draftId)).toBe(id);
  const { file, pages } = await readScan(core, id);
  expect(file.name).toBe("Lease");
  expect(pages[0]).toEqual({ ...before[1], position: 0 });
  expect(pages[1].id).not.toBe(before[0].id);
  expect((await textOf(core, id)).trim()).toBe("late");
  expect(sheetsOf(await pathOf(core, id))).toEqual([
    [210, 297],
    [297, 210]
  ]);
  expect(await core.files.list()).toHaveLength(7);
});

test("reopening without changing anything leaves nothing to offer", async () => {
  const core = await openNodeCore();
  const id = await savedScanOf(core, [alpha]);
  const files = await core.files.list();
  const draftId = await reopenScan(core, id);
  expect(await unfinishedDraft(core, id)).toBeNull();
  expect(await leaveDraft(core, draftId)).toBe(false);
  expect(await core.files.list()).toEqual(files);
});

test("without its source, a page is edited from its finished image", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, [alpha]);
  await changePage(core, (await readDraft(core, draftId)).pages[0], { quarterTurns: 2, filter: "bw" });
  const id = await save(core, draftId);
  await core.db.write((sql) => sql.update(scanPages).set({ sourceUri: null }));

  const reopened = await readDraft(core, await reopenScan(core, id));
  expect(reopened.pages[0]).toMatchObject({ corners: null, quarterTurns: 0 });
  await changePage(core, reopened.pages[0], { quarterTurns: 2 });
  await save(core, reopened.id);
  expect(wordsOnPages(await pathOf(core, id))).toEqual(["ALPHA"]);
});

test("a merged scan outlives its originals, and may not pass 30 pages", async () => {
  const core = await openNodeCore();
  const ids = [
    await savedScanOf(core, [bravo]),
    await savedScanOf(core, [alpha], { format: "images", docType: "note" })
  ];
  await expect(mergeScans(core, Array(31).fill(ids[0]))).rejects.toThrow("31 pages");
  const merged = await save(core, await mergeScans(core, ids));
  for (const id of ids) await deleteFile(core, id);

  const draftId = await reopenScan(core, merged);
  await changeDetails(core, draftId, { quality: "small" });
  await save(core, draftId);
  expect(wordsOnPages(await pathOf(core, merged))).toEqual(["BRAVO", "ALPHA"]);
});

test("rebuilding adds the text that was read, and gives way to an edit", async () => {
  const core = await openNodeCore();
  const id = await savedScanOf(core, [alpha, bravo]);
  await storeReading(core, (await readScan(core, id)).pages[1], "found");
  await rebuildScanPdf(core, await nodeScanTools(core).loadEngine(), id);
  expect(await textOf(core, id)).toContain("found");

  const draftId = await reopenScan(core, id);
  await changePage(core, (await readDraft(core, draftId)).pages[0], { removed: true });
  await rebuildScanPdf(core, await (await interrupted(core, () => save(core, draftId))).loadEngine(), id);
  expect(sheetsOf(await pathOf(core, id))).toHaveLength(1);
  expect(await pdfsIn(core)).toHaveLength(1);
});

test.each([
  [49_999_999, 49_999_999],
  [0, 0],
  [50_000_000, null],
  [null, null]
])("%s free bytes warn of %s", async (free, warned) => {
  expect(await scarceStorage({ files: { freeBytes: async () => free } })).toBe(warned);
});
