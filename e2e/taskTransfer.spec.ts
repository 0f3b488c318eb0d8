import { zipSync } from "fflate";
import { readFileSync } from "node:fs";

import { GOOGLE_TASKS, TICKTICK, TODOIST } from "../src/test/taskFiles";
import { button, chooseFiles, downloadOf, expect, openApp, test, text } from "./support/test";

const file = (name, content) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
const choose = (page, ...files) => chooseFiles(page, () => button(page, "Choose files").click(), files);

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 6, 10));
  await openApp(page, "/tasks/transfer");
});

test("a Todoist backup is previewed, imported once, and undone after a restart", async ({ page }) => {
  const backup = file("backup.zip", zipSync({ "Home [6X7r].csv": Buffer.from(TODOIST) }));
  await choose(page, backup);
  await expect(text(page, "From Todoist")).toBeVisible();
  await expect(text(page, /1 task has details with no place/)).toBeVisible();
  await button(page, "Import 5 tasks").dblclick();
  await expect(text(page, "5 tasks came in")).toBeVisible();

  await choose(page, backup);
  await expect(text(page, /5 tasks are already here/)).toBeVisible();
  await button(page, "Done").click();
  await button(page, "See tasks").click();
  await expect(text(page, "Water the ferns")).toHaveCount(1);

  await openApp(page, "/tasks/transfer");
  await button(page, "Undo import").click();
  await button(page, "Remove").click();
  await expect(text(page, "Import undone")).toBeVisible();
  await button(page, "Export as CSV").click();
  await expect(text(page, "There are no tasks to export yet.")).toBeVisible();
});

test("a wrong file is refused by name, and cancelling a preview adds nothing", async ({ page }) => {
  await choose(page, file("tasks.csv", TICKTICK), file("statement.csv", "Date,Amount\n2027-01-02,4.50\n"));
  await expect(text(page, /“statement.csv” is not a task file/)).toBeVisible();
  await choose(page, file("todo.txt", Buffer.from("\ufeff(A) Café rota", "utf16le")));
  await expect(text(page, "Café rota")).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Export as CSV").click();
  await expect(text(page, "There are no tasks to export yet.")).toBeVisible();
});

test("several files come in together, and both exports hold them all", async ({ page }) => {
  await choose(page, file("backup.csv", TICKTICK), file("Tasks.json", GOOGLE_TASKS));
  await button(page, "Import 9 tasks").click();
  for (const [label, name] of [
    ["Export as iCalendar", "Tasks 2027-01-06.ics"],
    ["Export as CSV", "Tasks 2027-01-06.csv"]
  ]) {
    const download = await downloadOf(page, () => button(page, label).click());
    expect(download.name).toBe(name);
    await choose(page, file(name, readFileSync(download.path)));
    await expect(text(page, /9 tasks are already here/)).toBeVisible();
    await button(page, "Done").click();
  }
});
