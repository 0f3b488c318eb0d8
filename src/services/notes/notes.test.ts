import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { pickedFile } from "../../test/pickedFile";
import { deleteFile } from "../files/fileChanges";
import { linksTo } from "../files/fileLinks";
import { filesIn } from "../files/fileQueries";
import { createFolder, deleteFolder } from "../folders/folderChanges";
import { createCategory, deleteCategory, renameCategory } from "./categoryChanges";
import { attachRecording, deleteNote, saveNote } from "./noteChanges";
import { blankNote, inputOf } from "./noteInput";
import { headlineOf } from "./noteLabels";
import { getNote, latestNotes, listCategories, listNotes } from "./noteQueries";

async function write(core, note, id = core.newId()) {
  core.setNow(new Date(core.now().getTime() + 1000));
  await saveNote(core, id, blankNote(note));
  return id;
}

const list = (core, filter = {}) => listNotes(core, { query: "", ...filter }, 40);
const titles = async (core, filter) => (await list(core, filter)).notes.map(({ title }) => title);
const take = () => ({ file: pickedFile("recording.m4a", "sound", "audio/mp4"), durationMs: 4200 });

test("every field comes back as it was saved, and saving again makes no second note", async () => {
  const core = await openNodeCore();
  const input = blankNote({
    type: "location",
    title: "Null Island",
    body: "  indented\n\n<b>'x'</b>\n",
    color: "#7BA8C9",
    folderId: await createFolder(core, { scope: "notes", name: "Trips" }),
    categoryId: await createCategory(core, "Ideas"),
    pinned: true,
    reminderAt: "2027-03-01T09:30",
    placeLabel: "Buoy",
    position: { lat: 0, lng: 0, accuracyM: 12.5 }
  });
  await Promise.all([saveNote(core, "a", input), saveNote(core, "a", input)]);
  expect(inputOf(await getNote(core, "a"))).toEqual(input);
  expect(await titles(core)).toEqual(["Null Island"]);
});

test("a note needs words, a recording or a position, and keeps to its limits", async () => {
  const core = await openNodeCore();
  await expect(write(core, { body: " \n" })).rejects.toThrow("Write a title or a note first.");
  await expect(write(core, { type: "location" })).rejects.toThrow("Name the place");
  await expect(write(core, { title: "x".repeat(201) })).rejects.toThrow("200 characters");
  await write(core, { type: "location", placeLabel: "Car park" });
  await write(core, { type: "location", position: { lat: 1, lng: 2, accuracyM: null } });
  await write(core, { body: "\nShopping\nmilk\neggs" });
  expect((await latestNotes(core, 5)).map(headlineOf)).toEqual([
    { heading: "Shopping", preview: "milk\neggs" },
    { heading: "Location note", preview: "" },
    { heading: "Car park", preview: "" }
  ]);
});

test("pinned notes lead the list, while the latest are simply the last changed", async () => {
  const core = await openNodeCore();
  await write(core, { title: "Pinned", pinned: true });
  const edited = await write(core, { title: "First" });
  await write(core, { title: "Second" });
  await write(core, { title: "Edited" }, edited);
  expect(await titles(core)).toEqual(["Pinned", "Edited", "Second"]);
  expect((await latestNotes(core, 2)).map(({ title }) => title)).toEqual(["Edited", "Second"]);
});

test("deleting a folder or category unfiles its notes, even one that is open in the editor", async () => {
  const core = await openNodeCore();
  const folderId = await createFolder(core, { scope: "notes", name: "Work" });
  const categoryId = await createCategory(core, "Ideas");
  const id = await write(core, { title: "Both", folderId, categoryId });
  await write(core, { title: "Folder only", folderId });
  expect(await titles(core, { folderId, categoryId })).toEqual(["Both"]);
  await deleteCategory(core, categoryId);
  expect(await titles(core, { folderId, categoryId: null })).toEqual(["Folder only", "Both"]);
  expect(await titles(core, { folderId: null })).toEqual([]);
  await deleteFolder(core, folderId);
  await write(core, { title: "Still typing", folderId, categoryId }, id);
  expect(await titles(core, { folderId: null })).toEqual(["Still typing", "Folder only"]);
});

test("a category has a name of 1 to 30 characters, and a colour of its own", async () => {
  const core = await openNodeCore();
  await createCategory(core, "Ideas");
  const long = await createCategory(core, "x".repeat(30));
  await expect(createCategory(core, "")).rejects.toThrow("Enter a name.");
  await expect(createCategory(core, "x".repeat(31))).rejects.toThrow("30 characters");
  await expect(renameCategory(core, long, "ideas")).rejects.toThrow("already a category");
  expect(new Set((await listCategories(core)).map(({ color }) => color)).size).toBe(2);
});

test("search finds every word in any order, case or accent, and shows where", async () => {
  const core = await openNodeCore();
  await write(core, { title: "Long", body: `${"lorem ipsum ".repeat(20_000)}ask about the Zeppelin` });
  await write(core, { title: "Crème brûlée", body: "100% 東京タワー", placeLabel: "Straße" });
  const [long] = (await list(core, { query: "zeppel" })).notes;
  expect(long.excerpt).toMatch(/^….*ask about the Zeppelin$/);
  for (const query of ["BRULEE creme", "%", "タワー", "strasse"]) {
    expect(await titles(core, { query })).toEqual(["Crème brûlée"]);
  }
  expect(await titles(core, { query: "zeppelin creme" })).toEqual([]);
});

test("any one slip in a title word is forgiven, within the folder, when nothing matches exactly", async () => {
  const core = await openNodeCore();
  const folderId = await createFolder(core, { scope: "notes", name: "Work" });
  await write(core, { title: "Lunch with Priyanka", folderId });
  await write(core, { title: "Passport renewal" });
  const slips = [
    (word, at) => word.slice(0, at) + word.slice(at + 1),
    (word, at) => `${word.slice(0, at)}x${word.slice(at)}`,
    (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
    (word, at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2)
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("lunch", "priyanka"),
      fc.constantFrom(...slips),
      fc.nat(),
      async (word, slip, at) => {
        expect(await titles(core, { query: `with ${slip(word, at % word.length)}` })).toEqual(["Lunch with Priyanka"]);
      }
    )
  );
  expect((await list(core, { query: "pasport" })).approximate).toBe(true);
  expect((await list(core, { query: "passport" })).approximate).toBe(false);
  expect(await titles(core, { query: "pasport", folderId })).toEqual([]);
  expect(await titles(core, { query: "pasport lunch" })).toEqual([]);
});

test("a recording makes its note, appears in Files, and is unlinked when deleted there", async () => {
  const core = await openNodeCore();
  await attachRecording(core, "a", take());
  await write(core, { type: "voice", pinned: true }, "a");
  const [file] = await filesIn(core, null, 10);
  expect(file).toMatchObject({ kind: "audio", name: expect.stringMatching(/^Voice note, /), durationMs: 4200 });
  expect(await getNote(core, "a")).toMatchObject({ pinned: true, recording: { id: file.id } });
  expect(await linksTo(core, file.id)).toEqual(["the recording of a voice note"]);
  await deleteFile(core, file.id);
  expect(await getNote(core, "a")).toMatchObject({ audioFileId: null, recording: null });
});

test("recording again, or deleting the note, leaves recordings in Files", async () => {
  const core = await openNodeCore();
  const id = await write(core, { type: "voice", title: "Lecture" });
  await attachRecording(core, id, take());
  await attachRecording(core, id, take());
  await deleteNote(core, id);
  expect((await filesIn(core, null, 10)).map(({ name }) => name)).toEqual(["Lecture", "Lecture"]);
  expect(await core.files.list()).toHaveLength(2);
});
