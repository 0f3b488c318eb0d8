import { createFolder } from "../src/services/folders/folderChanges";
import { createCategory } from "../src/services/notes/categoryChanges";
import { attachRecording, saveNote } from "../src/services/notes/noteChanges";
import { blankNote } from "../src/services/notes/noteInput";
import { pickedFile } from "../src/test/pickedFile";
import { swatches } from "../src/theme/swatches";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, expect, openApp, test } from "./support/test";

async function fill(core) {
  const work = await createFolder(core, { scope: "notes", name: "Work" });
  const home = await createFolder(core, { scope: "notes", name: "Home" });
  const ideas = await createCategory(core, "Ideas");
  await attachRecording(core, "Rose", { file: pickedFile("a.m4a", "sound", "audio/mp4"), durationMs: 187_000 });
  const byColour = {
    Stone: { body: "Milk\nEggs\nCoffee beans" },
    Violet: { title: "فكرة لرواية قصيرة", body: "رجل يجمع الساعات المتوقفة" },
    Orange: { title: "A very long title that keeps going well past the end of the first line and the second" },
    Teal: { title: "東京で行きたい場所", body: "浅草、上野公園、築地" },
    Gold: { title: "Lemon cake", body: "3 eggs, 200 g sugar, 2 lemons. Bake for 40 minutes.", folderId: home },
    Green: {
      type: "location",
      title: "Parked here",
      placeLabel: "Station Road, level 2",
      position: { lat: 51.50332, lng: -0.11954, accuracyM: 8 }
    },
    Rose: { type: "voice", title: "Chorus for the new song", categoryId: ideas },
    Blue: {
      title: "Quarterly plan",
      body: "Ship the spring catalogue by March.\nAsk Priya about the printer's quote before Friday.",
      folderId: work,
      categoryId: ideas,
      pinned: true,
      reminderAt: "2099-03-01T09:00"
    }
  };
  for (const [colour, note] of Object.entries(byColour)) {
    core.setNow(new Date(core.now().getTime() + 1));
    await saveNote(core, colour, blankNote({ ...note, color: swatches[colour] }));
  }
}

test("Notes, empty, and a voice note", async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, "/notes");
  await inspect(page, "notes-empty");
  await button(page, "New note").click();
  await button(page, "Voice note").click();
  await button(page, "Record").click();
  await expect(button(page, "Open settings")).toBeVisible();
  await inspect(page, "note-microphone-denied");
  await context.grantPermissions(["microphone"]);
  await button(page, "Record").click();
  await expect(button(page, "Stop")).toBeVisible();
  await inspect(page, "note-recording");
  await button(page, "Stop").click();
  await expect(button(page, "Play")).toBeVisible();
  await inspect(page, "note-voice");
});

test("Notes, filled", async ({ page }) => {
  await openSeeded(page, "/notes", fill);
  await inspect(page, "notes");
  await button(page, "Show as grid").click();
  await inspect(page, "notes-grid");
  await button(page, "Folders and categories").click();
  await inspect(page, "notes-filing");
});

test("The note editor", async ({ page }) => {
  await openSeeded(page, "/notes/edit?id=Blue", fill);
  await inspect(page, "note");
  await openApp(page, "/notes/edit?id=Green");
  await inspect(page, "note-location");
});
