import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { pickedFile } from "../../test/pickedFile";
import { createFolder, deleteFolder } from "../folders/folderChanges";
import { readStored, sourceOf } from "../storage/bytes";
import { browseFiles } from "./browseFiles";
import { deleteFile, moveFile, renameFile } from "./fileChanges";
import { mediumOf } from "./fileLabels";
import { getFile, storageUsed } from "./fileQueries";
import { importFiles } from "./importFiles";

const shrink = async () => sourceOf(new Uint8Array(7));
const bring = (core, files, options = {}) => importFiles(core, files, { folderId: null, shrink, ...options });

async function shown(core, filter = {}) {
  const { entries } = await browseFiles(core, { folderId: null, query: "", ...filter }, 40);
  return entries.map((entry) => entry.file?.name ?? `${entry.folder.name} (${entry.itemCount})`);
}

test("an import keeps the bytes, gives back the picker's copy and counts towards storage", async () => {
  const core = await openNodeCore();
  const picked = [pickedFile("Lease.PDF", "12345"), pickedFile("cat.png", "123"), pickedFile("empty.txt", "")];
  const { ids, refused } = await bring(core, picked);
  const lease = await getFile(core, ids[0]);
  expect(refused).toEqual([]);
  expect(Buffer.from(await readStored(core.files, lease.uri)).toString()).toBe("12345");
  expect(mediumOf(lease)).toBe("pdf");
  expect(picked.map(({ released }) => released)).toEqual([true, true, true]);
  expect(await storageUsed(core)).toEqual({ files: 3, bytes: 5 + 3 + 7 });
});

test("a file over 200 MB is refused unread, an unreadable one leaves nothing, and the rest come in", async () => {
  const core = await openNodeCore();
  const unreadable = () => Promise.reject(new Error("ENOSPC"));
  const film = { ...pickedFile("film.mp4"), size: 200e6 + 1, read: unreadable };
  const { refused } = await bring(core, [film, { ...pickedFile("a.txt"), read: unreadable }, pickedFile("b.txt")]);
  expect(refused).toEqual([
    { name: "film.mp4", reason: "It is over 200 MB, the limit for one file." },
    { name: "a.txt", reason: expect.stringContaining("out of storage") }
  ]);
  expect(await shown(core)).toEqual(["b.txt"]);
  expect(await core.files.list()).toHaveLength(1);
});

test("a picture that cannot be drawn is kept without a thumbnail", async () => {
  const core = await openNodeCore();
  const { ids } = await bring(core, [pickedFile("odd.jpg")], { shrink: () => Promise.reject(new Error("Bad")) });
  expect(await getFile(core, ids[0])).toMatchObject({ name: "odd.jpg", thumbnailUri: null });
});

test("no file name reaches a path", async () => {
  const core = await openNodeCore();
  const awkward = fc.constantFrom("../../organizer.db", "..", "", "a/b\\c.\u0000", "x\u202Efdp.exe", "😀".repeat(300));
  await fc.assert(
    fc.asyncProperty(fc.oneof(awkward, fc.string({ unit: "grapheme" })), async (name) => {
      const file = await getFile(core, (await bring(core, [pickedFile(name)])).ids[0]);
      expect(file.uri).toMatch(/^files\/[\w-]{36}\.[a-z0-9]+$/);
      expect(file.name).toMatch(/^[^\u0000-\u001f\u202e]{1,200}$/);
    }),
    { numRuns: 50 }
  );
});

test("what can hold a script is never shown inside the app, whatever type it claims", () => {
  expect(mediumOf({ uri: "files/a.html", mime: "application/pdf" })).toBe("other");
  expect(mediumOf({ uri: "files/a.svg", mime: "image/svg+xml" })).toBe("other");
});

test("files are renamed, moved and found in any folder, and outlive their folder", async () => {
  const core = await openNodeCore();
  const home = await createFolder(core, { scope: "files", name: "Home" });
  const bills = await createFolder(core, { scope: "files", name: "Café bills", parentId: home });
  const [id] = (await bring(core, [pickedFile("scan001.pdf")])).ids;
  await expect(renameFile(core, id, " \n")).rejects.toThrow("Enter a name.");
  await renameFile(core, id, "CAFÉ 100%");
  await moveFile(core, id, bills);
  expect(await shown(core)).toEqual(["Home (1)"]);
  expect(await shown(core, { query: "cafe" })).toEqual(["Café bills (1)", "CAFÉ 100%"]);
  expect(await shown(core, { query: "%" })).toEqual(["CAFÉ 100%"]);
  expect(await shown(core, { query: "scan001" })).toEqual([]);
  await deleteFolder(core, bills);
  expect(await shown(core, { folderId: home })).toEqual(["CAFÉ 100%"]);
  await expect(moveFile(core, id, bills)).rejects.toThrow("has been deleted");
});

test("deleting a file takes it and its thumbnail off the disk", async () => {
  const core = await openNodeCore();
  await deleteFile(core, (await bring(core, [pickedFile("id.jpg")])).ids[0]);
  expect(await core.files.list()).toEqual([]);
  expect(await storageUsed(core)).toEqual({ files: 0, bytes: 0 });
});
