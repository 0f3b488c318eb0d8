import { join } from "node:path";
import { beforeAll, expect, test, vi } from "vitest";

import { openNodeCore, scratchFolder } from "../../test/nodeCore";
import { pickedFromBytes } from "../../test/nodeScanEngine";
import { draftOf, nodeScanTools, wordPhoto } from "../../test/scans";
import { readStored } from "../storage/bytes";
import { sweepLeftovers } from "../storage/leftovers";
import {
  addPhotos,
  addRecoveredPhotos,
  changePage,
  filterAllPages,
  movePage,
  noteGalleryTarget,
  restorePage,
  turnPage
} from "./draftEdits";
import { discardDraft, leaveDraft, startDraft } from "./draftLifecycle";
import { readDraft, unfinishedDraft } from "./drafts";
import { nextStep, RefusedPhoto, runStep } from "./draftSteps";

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const unread = (count) => Array.from({ length: count }, () => Uint8Array.of(1, 2, 3));
const pagesOf = async (core, id) => (await readDraft(core, id)).pages;
const namesOf = async (core, id) => (await pagesOf(core, id)).map((page) => page.photoName.match(/\d+/)[0]).join(" ");

let photo;
beforeAll(async () => void (photo = await wordPhoto("ALPHA", { width: 300, height: 400 })));

/** Gives the kinds of the steps it took. */
async function work(core, id) {
  const kinds = [];
  for (let step; (step = nextStep(await readDraft(core, id))); kinds.push(step.kind)) {
    await runStep(core, nodeScanTools(core), step);
  }
  return kinds;
}

test("photos that were never read outlast a kill, and the work carries on", async () => {
  const folder = scratchFolder();
  const place = { folder, database: join(folder, "data.db") };
  const before = await openNodeCore(place);
  const id = await draftOf(before, [photo, photo]);
  await before.db.close();

  const core = await openNodeCore(place);
  await sweepLeftovers(core);
  expect(await unfinishedDraft(core, null)).toMatchObject({ id, pageCount: 2 });
  expect(await work(core, id)).toEqual(["takeIn", "takeIn", "finish", "finish"]);
  // A source, a preview, a thumbnail and a finished image each; the photos as they came are gone.
  expect(await core.files.list()).toHaveLength(8);
  await discardDraft(core, id);
  expect(await core.files.list()).toEqual([]);
});

test("edits redo the pictures and never touch the source", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, [photo]);
  await work(core, id);
  const [before] = await pagesOf(core, id);
  const source = await readStored(core.files, before.sourceUri);
  await Promise.all([turnPage(core, before), turnPage(core, before), turnPage(core, before)]);
  expect(await work(core, id)).toEqual(["preview", "finish"]);
  const [after] = await pagesOf(core, id);
  expect(after).toMatchObject({ quarterTurns: 3, sourceUri: before.sourceUri });
  expect([before.width < before.height, after.width < after.height]).toEqual([true, false]);
  expect(await readStored(core.files, after.sourceUri)).toEqual(source);
  expect(await core.files.list()).toHaveLength(4);
});

test("a picture that was overtaken by an edit is not taken for the page", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, [photo]);
  await runStep(core, nodeScanTools(core), nextStep(await readDraft(core, id)));
  await filterAllPages(core, id, "gray");
  const engine = await nodeScanTools(core).loadEngine();
  const preview = async (...args) => filterAllPages(core, id, "bw").then(() => engine.preview(...args));
  await runStep(core, { loadEngine: async () => ({ ...engine, preview }) }, nextStep(await readDraft(core, id)));
  expect(await work(core, id)).toEqual(["preview", "finish"]);
  expect((await pagesOf(core, id))[0].imageUri).toMatch(/png$/);
});

test("a photo's first preview gives way to a filter chosen while it was read", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, [photo]);
  const tools = nodeScanTools(core);
  const openPhoto = (...args) => filterAllPages(core, id, "bw").then(() => tools.openPhoto(...args));
  await runStep(core, { ...tools, openPhoto }, nextStep(await readDraft(core, id)));
  expect(await work(core, id)).toEqual(["preview", "finish"]);
});

test("a step that is run twice, or late, is done once", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, [photo]);
  const tools = nodeScanTools(core);
  const opened = vi.spyOn(tools, "openPhoto");
  const step = nextStep(await readDraft(core, id));
  await Promise.all([runStep(core, tools, step), runStep(core, tools, step)]);
  await runStep(core, tools, step);
  expect(opened).toHaveBeenCalledOnce();
  expect(await pagesOf(core, id)).toHaveLength(1);
});

test("an unreadable photo is named and dropped; as a replacement it leaves the old page", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, [...unread(1), photo]);
  await expect(work(core, draftId)).rejects.toThrow(/photo 1\.jpg/);
  await work(core, draftId);
  const pages = await pagesOf(core, draftId);
  expect(pages).toHaveLength(1);

  await addPhotos(core, { draftId, replacing: pages[0].id }, [pickedFromBytes(Uint8Array.of(0))]);
  await expect(work(core, draftId)).rejects.toThrow(RefusedPhoto);
  expect(await pagesOf(core, draftId)).toEqual(pages);
});

test("a photo is kept when the fault is not its own", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, [photo]);
  const full = { ...core, files: { ...core.files, create: () => Promise.reject(new Error("ENOSPC")) } };
  await expect(work(full, id)).rejects.toThrow("ENOSPC");
  expect(await work(core, id)).toEqual(["takeIn", "finish"]);
});

test("a 31st page is refused, by adding or by undo, and every photo is released", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, unread(29));
  const extra = unread(3).map((bytes) => ({ ...pickedFromBytes(bytes), release: vi.fn(async () => {}) }));
  await expect(addPhotos(core, { draftId }, extra)).rejects.toThrow("up to 30 pages. 2 photos were left out.");
  extra.forEach(({ release }) => expect(release).toHaveBeenCalledOnce());
  expect(await core.files.list()).toHaveLength(30);

  const [first] = await pagesOf(core, draftId);
  await changePage(core, first, { removed: true });
  await addPhotos(core, { draftId }, extra.slice(0, 1));
  await expect(restorePage(core, first)).rejects.toThrow("up to 30 pages");
});

test("pages move, and a deleted one comes back to its place", async () => {
  const core = await openNodeCore();
  const id = await draftOf(core, unread(4));
  const [first, second, , fourth] = await pagesOf(core, id);
  await changePage(core, second, { removed: true });
  await movePage(core, fourth, 0);
  await movePage(core, first, 99);
  expect(await namesOf(core, id)).toBe("4 3 1");
  await restorePage(core, second);
  expect(await namesOf(core, id)).toBe("4 2 3 1");
});

test("a filter applied to all reaches pages added later", async () => {
  const core = await openNodeCore();
  const draftId = await draftOf(core, unread(2));
  await filterAllPages(core, draftId, "gray");
  await noteGalleryTarget(core, { draftId });
  await addRecoveredPhotos(core, [pickedFromBytes(photo)]);
  expect((await pagesOf(core, draftId)).map((page) => page.filter)).toEqual(["gray", "gray", "gray"]);
});

test("only a draft with pages is kept, however old", async () => {
  const core = await openNodeCore();
  const made = { quality: "standard", paper: "a4" };
  const [left, killed] = [await startDraft(core, made), await startDraft(core, made)];
  const full = await draftOf(core, unread(1));
  expect([await leaveDraft(core, left), await leaveDraft(core, full)]).toEqual([false, true]);

  core.setNow("2028-01-01T10:00");
  const linked = await startDraft(core, { ...made, docType: "constructor", folderId: "gone" });
  expect(await readDraft(core, linked)).toMatchObject({ docType: "document", folderId: null });
  expect(await readDraft(core, killed)).toBeNull();
  expect((await unfinishedDraft(core, null)).id).toBe(full);
});
