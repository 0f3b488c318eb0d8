import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import { samplePdf, samplePicture, sampleText } from "./filesSamples";
import { button, chooseFiles, downloadOf, expect, field, openApp, test, text } from "./support/test";

async function importInto(page, files) {
  await button(page, "Add to Files").click();
  await chooseFiles(page, () => button(page.getByRole("dialog"), "Import files").click(), files);
}

async function choose(page, name, action) {
  await button(page, `Options for ${name}`).click();
  await button(page, action).click();
}

async function addFolder(page, name) {
  await button(page, "Add to Files").click();
  await button(page, "New folder").click();
  await field(page, "Folder name").fill(name);
  await button(page, "Create").click();
}

test("a file is imported, renamed, moved, found, shared and deleted", async ({ page }) => {
  const lease = await samplePdf();
  await openApp(page, "/files");
  await expect(text(page, "No files yet")).toBeVisible();
  await importInto(page, [lease]);
  await expect(text(page, /^1 file · .* used$/)).toBeVisible();
  await choose(page, "Lease.pdf", "Rename");
  await field(page, "Name").fill("../Flat 3/4: <b>lease</b>");
  await button(page, "Save").click();
  await addFolder(page, "Home");
  await choose(page, "../Flat 3/4: <b>lease</b>", "Move");
  await page.getByRole("radio", { name: "Home" }).click();
  await expect(button(page, "Home 1 item")).toBeVisible();

  await page.reload();
  await page.getByRole("searchbox").fill("LEASE flat");
  const shared = await downloadOf(page, () => choose(page, "../Flat 3/4: <b>lease</b>", "Share"));
  expect(shared.name).toBe("_Flat 3_4_ _b_lease__b_.pdf");
  expect(readFileSync(shared.path)).toEqual(lease.buffer);
  await choose(page, "../Flat 3/4: <b>lease</b>", "Delete");
  await button(page, "Delete").click();
  await expect(text(page, "0 files · 0 bytes used")).toBeVisible();
});

test("a folder is not offered as a place for itself, and deleting it keeps its files", async ({ page }) => {
  await openApp(page, "/files");
  await addFolder(page, "Home");
  await addFolder(page, "Work");
  await button(page, "Home Empty").click();
  await addFolder(page, "Bills");
  await importInto(page, [sampleText("gas.txt")]);
  await expect(button(page, /^gas.txt/)).toBeVisible();
  await button(page, "Back").click();
  await choose(page, "Home", "Move");
  await expect(page.getByRole("radio")).toHaveText([/Files/, /Work/]);
  await button(page, "Close").click();
  await choose(page, "Home", "Delete");
  await button(page, "Delete").click();
  await expect(button(page, /^gas.txt/)).toBeVisible();
  await expect(button(page, "Bills Empty")).toBeVisible();
});

test("pictures and PDFs open in the app, and a web page is only handed over", async ({ page }) => {
  await openApp(page, "/files");
  await importInto(page, [
    await samplePicture(page),
    await samplePdf(),
    sampleText("page.html", "<h1>Hi", "text/html")
  ]);
  await button(page, "Show as grid").click();
  const widthOf = (picture) =>
    picture.locator("img").evaluate((image) => image.decode().then(() => image.naturalWidth));
  expect(await widthOf(button(page, "Harbour.png"))).toBe(360);
  await button(page, "Harbour.png").click();
  await expect(page.getByAltText("Harbour.png")).toHaveJSProperty("naturalWidth", 1200);
  await button(page, "Back").click();
  await button(page, "Lease.pdf").click();
  await expect(page.getByTitle("Lease.pdf").or(button(page, "Open"))).toBeVisible();
  await button(page, "Back").click();
  await button(page, "page.html").click();
  expect((await downloadOf(page, () => button(page, "Open").click())).name).toBe("page.html");
});

test("a file over 200 MB is refused by name, and the others come in", async ({ page }) => {
  const [film, list] = [test.info().outputPath("film.mp4"), test.info().outputPath("list.txt")];
  [film, list].forEach((path) => writeFileSync(path, "x"));
  truncateSync(film, 200e6 + 1);
  await openApp(page, "/files");
  await importInto(page, [film, list]);
  await expect(text(page, "film.mp4: It is over 200 MB")).toBeVisible();
  await button(page, "OK").click();
  await expect(text(page, /^1 file · /)).toBeVisible();
});

test("a broken or missing file shows a message", async ({ page }) => {
  await openApp(page, "/files");
  await importInto(page, [sampleText("song.mp3", "not sound", "audio/mpeg")]);
  await button(page, /^song.mp3/).click();
  await expect(text(page, "can't play this file")).toBeVisible();
  await page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry("files", { recursive: true }));
  await page.reload();
  await expect(text(page, "This file is missing from the device")).toBeVisible();
  await button(page, "File options").click();
  await button(page, "Share").click();
  await expect(page.getByRole("alert")).toContainText("missing");
  await openApp(page, "/files/view?id=gone");
  await expect(text(page, "This file has been deleted")).toBeVisible();
  await openApp(page, "/files?folderId=gone");
  await expect(text(page, "This folder has been deleted")).toBeVisible();
});
