import { createFolder } from "../src/services/folders/folderChanges";
import { createCategory } from "../src/services/notes/categoryChanges";
import { saveNote } from "../src/services/notes/noteChanges";
import { blankNote } from "../src/services/notes/noteInput";
import { openSeeded, runSql } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const cards = (page) => page.getByRole("button", { name: /(Today|Yesterday)$/ });

async function startNote(page) {
  await openApp(page, "/notes");
  await button(page, "New note").click();
  await button(page, "Text note").click();
}

test("acceptance 2: a blue note in the folder Work appears under the Work chip with a blue tint", async ({ page }) => {
  await openApp(page, "/notes");
  await expect(text(page, "No notes yet")).toBeVisible();
  await button(page, "Create a note").click();
  await field(page, "Title").fill("Quarterly plan");
  await radio(page, "Blue").click();
  await button(page, "Folder: Unfiled").click();
  await button(page, "New folder").click();
  await field(page, "Folder name").fill("Work");
  await button(page, "Create").click();
  await expect(button(page, "Folder: Work")).toBeVisible();
  await button(page, "Save").dblclick();

  await radio(page, "Unfiled").click();
  await expect(text(page, "No notes here yet")).toBeVisible();
  await radio(page, "Work").click();
  await expect(cards(page)).toHaveText([/Quarterly plan/]);
  const tint = await cards(page).evaluate((card) => getComputedStyle(card).backgroundColor);
  const [red, green, blue] = tint.match(/\d+/g).map(Number);
  expect(red < green && green < blue, tint).toBe(true);
});

test("typed text survives going back at once, and the app being closed", async ({ page }) => {
  await startNote(page);
  await field(page, "Note").fill("First thought");
  await button(page, "Back").click();
  await expect(cards(page)).toHaveText([/First thought/]);

  await startNote(page);
  await field(page, "Note").fill("Second thought");
  await expect(page).toHaveURL(/[?&]id=/);
  await page.reload();
  await expect(field(page, "Note")).toHaveValue("Second thought");
  await field(page, "Note").fill("Second thought, revised");
  await page.goBack();
  await openApp(page, "/notes");
  await expect(cards(page)).toHaveText([/Second thought/, /First thought/]);
});

test("an empty note is not kept, and an over-long title stays in its field", async ({ page }) => {
  await startNote(page);
  await button(page, "Save").click();
  await expect(text(page, "Write a title or a note first.")).toBeVisible();
  await field(page, "Title").fill("Oops");
  await expect(button(page, "Delete note")).toBeVisible();
  await field(page, "Title").fill("x".repeat(201));
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(text(page, "Keep the title to 200 characters.")).toBeVisible();
  await expect(field(page, "Title")).toHaveValue("x".repeat(201));
  await field(page, "Title").fill("");
  await button(page, "Back").click();
  await expect(text(page, "No notes yet")).toBeVisible();
});

test("a failed save is reported and keeps the text", async ({ page }) => {
  await openSeeded(page, "/notes/edit", async () => {});
  await runSql(page, "create temp trigger full before insert on notes begin select raise(abort, 'disk is full'); end");
  await field(page, "Note").fill("Keep me");
  await button(page, "Save").click();
  await expect(text(page, "out of storage")).toBeVisible();
  await runSql(page, "drop trigger full");
  await button(page, "Save").click();
  await page.getByRole("tab", { name: "Notes" }).click();
  await expect(cards(page)).toHaveText([/Keep me/]);
});

test("notes are pinned, given a reminder, searched, filtered and deleted", async ({ page }) => {
  await openSeeded(page, "/notes", async (core) => {
    const categoryId = await createCategory(core, "Travel");
    await saveNote(core, "a", blankNote({ title: "Passport renewal", categoryId }));
    await saveNote(core, "b", blankNote({ title: "Lecture", body: `${"words ".repeat(5000)}zeppelin` }));
  });
  await button(page, /^Passport/).click();
  await page.getByRole("switch", { name: "Pin to the top" }).click();
  await page.getByRole("switch", { name: "Remind me" }).click();
  await button(page, /^Reminder date/).click();
  await button(page, "Tomorrow").click();
  await button(page, "Save").click();
  await expect(button(page, /^Passport renewal Pinned Tomorrow/)).toBeVisible();

  const search = page.getByRole("searchbox");
  await search.fill("zeppelin");
  await expect(cards(page)).toHaveText([/Lecture.*zeppelin/]);
  await search.fill("pasport");
  await expect(text(page, "Similar titles")).toBeVisible();
  await search.fill("");
  await button(page, "Category: All categories").click();
  await radio(page, "Travel").click();
  await expect(cards(page)).toHaveText([/Passport/]);

  await cards(page).click();
  await field(page, "Note").fill("A last edit must not bring it back");
  await button(page, "Delete note").click();
  await button(page, "Delete").click();
  await expect(text(page, "No notes here yet")).toBeVisible();
  await openApp(page, "/notes/edit?id=a");
  await expect(text(page, "This note has been deleted")).toBeVisible();
});

test("deleting the folder on show moves its notes to Unfiled", async ({ page }) => {
  await openSeeded(page, "/notes", async (core) => {
    const folderId = await createFolder(core, { scope: "notes", name: "Work" });
    await saveNote(core, "a", blankNote({ title: "Plan", folderId }));
  });
  await radio(page, "Work").click();
  await button(page, "Folders and categories").click();
  await button(page, "New category").click();
  await field(page, "Category name").fill("x".repeat(31));
  await button(page, "Create").click();
  await expect(text(page, "Keep the name to 30 characters.")).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Options for Work").click();
  await button(page, "Delete").click();
  await expect(text(page, "move to Unfiled")).toBeVisible();
  await button(page, "Delete").click();
  await button(page, "Back").click();
  await expect(radio(page, "All")).toBeChecked();
  await radio(page, "Unfiled").click();
  await expect(cards(page)).toHaveText([/Plan/]);
});

test("a long list scrolls to its end, keeps its place around the editor, and starts a search from the top", async ({
  page
}) => {
  await openSeeded(page, "/notes", async (core) => {
    for (let number = 1; number <= 100; number++) {
      core.setNow(new Date(core.now().getTime() + 1));
      await saveNote(core, core.newId(), blankNote({ title: `Idea ${number}.` }));
    }
  });
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, "Idea 1.")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await button(page, /^Idea 3\./).click();
  await button(page, "Back").click();
  await expect(text(page, "Idea 3.")).toBeInViewport();
  await page.getByRole("searchbox").fill("idea");
  await expect(text(page, "Idea 100.")).toBeInViewport();
});
