import { unzipSync } from "fflate";
import { readFileSync } from "node:fs";

import { savedScanOf, wordPhoto, wordsOnPages } from "../src/test/scans";
import {
  heading,
  holdEngine,
  openDetails,
  pageShown,
  picture,
  radio,
  save,
  scanFromGallery,
  sharedPdf,
  storedFileNames,
  test,
  wordUploads
} from "./scanner.support";
import { openSeeded } from "./support/seed";
import { button, downloadOf, expect, field, openApp, text } from "./support/test";

async function openScan(page, scans: Record<string, string[]>) {
  await openSeeded(page, "/files", async (core) => {
    for (const [name, words] of Object.entries(scans)) {
      await savedScanOf(core, await Promise.all(words.map((word) => wordPhoto(word))), { name });
    }
  });
  await text(page, Object.keys(scans)[0]).click();
  await expect(picture(page, 1)).toBeVisible();
}

const storedPdfs = async (page) => (await storedFileNames(page)).filter((name) => name.endsWith(".pdf"));

test("a scan in progress survives a kill and is offered again", async ({ page }) => {
  const releaseEngine = await holdEngine(page);
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO"));
  await field(await openDetails(page), "Name").fill("Lease");
  await expect(page.locator('[aria-label^="Scan details: Lease"]')).toBeAttached();

  await openApp(page, "/scanner");
  releaseEngine();
  await expect(text(page, "You have an unsaved scan of 2 pages.")).toBeVisible();
  await button(page, "Continue").click();
  await expect(heading(page, "Review")).toBeVisible();
  await save(page);
  await expect(heading(page, "Lease")).toBeVisible();
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["ALPHA", "BRAVO"]);
});

test("leaving keeps the pages, and discarding removes their files", async ({ page }) => {
  await openApp(page, "/more");
  await button(page, /^Scanner/).click();
  await button(page, "Take photo").click();
  await button(page, "Back").click();
  await expect(text(page, "Your unsaved scan is kept for later.")).toBeVisible();
  await button(page, "Dismiss").click();
  await button(page, /^Scanner/).click();
  await button(page, "Discard").click();
  await button(page.getByRole("dialog"), "Discard").click();
  await expect(button(page, "Continue")).toHaveCount(0);
  await expect.poll(() => storedFileNames(page), { timeout: 60_000 }).toEqual([]);
});

test("a cancelled or failed save keeps the draft and leaves no file", async ({ page }) => {
  const releaseEngine = await holdEngine(page);
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO"));
  await button(page, "Save").click();
  await expect(page.getByRole("progressbar", { name: "Saving" })).toBeVisible();
  await expect(text(page, "Page 1 of 2")).toBeVisible();
  await button(page, "Cancel").click();
  releaseEngine();
  await pageShown(page);

  await page.evaluate(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = function (bytes) {
      if (bytes[0] !== "%".charCodeAt(0)) return write.call(this, bytes);
      FileSystemWritableFileStream.prototype.write = write;
      return Promise.reject(new DOMException("Full", "QuotaExceededError"));
    };
  });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("out of storage", { timeout: 60_000 });
  expect(await storedPdfs(page)).toEqual([]);

  await button(page, "Save").dblclick();
  await expect(button(page, "Share")).toBeVisible({ timeout: 60_000 });
  expect(await storedPdfs(page)).toHaveLength(1);
});

test("low storage is mentioned before saving", async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 100e6, usage: 70e6 })));
  await scanFromGallery(page, await wordUploads("ALPHA"));
  await button(page, "Save").click();
  await expect(page.getByRole("dialog", { name: "Storage is low" })).toContainText("Only 30 MB is free");
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await button(page, "Save anyway").click();
  await expect(button(page, "Share")).toBeVisible({ timeout: 60_000 });
});

test("a scan saved as images is shared a page at a time, or as one zip", async ({ page }) => {
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO"));
  const sheet = await openDetails(page);
  await field(sheet, "Name").fill("Rent: May");
  await radio(sheet, "Images").click();
  await save(page, sheet);
  await button(page, "Next page").click();
  await button(page, "Share").click();
  const single = await downloadOf(page, () => button(page, "Page 2 only").click());
  await button(page, "Share").click();
  const zip = await downloadOf(page, () => button(page, "All pages as one zip").click());
  expect([single.name, zip.name]).toEqual(["Rent_ May, page 2.jpg", "Rent_ May.zip"]);
  const entries = unzipSync(readFileSync(zip.path));
  expect(Object.keys(entries)).toEqual(["Page 01.jpg", "Page 02.jpg"]);
  expect(readFileSync(single.path).equals(entries["Page 02.jpg"])).toBe(true);
});

test("a saved scan zooms by button and double tap, and pans by dragging", async ({ page }) => {
  await openScan(page, { Lease: ["ALPHA"] });
  await button(page, "Zoom in on the page").click();
  const zoomed = page.getByRole("dialog", { name: "Zoom" }).getByRole("img", { name: "Page 1" });
  const fitted = await zoomed.boundingBox();
  const zoom = async () => (await zoomed.boundingBox()).width / fitted.width;
  await button(page, "Zoom in").click();
  await expect.poll(zoom).toBeCloseTo(1.6);
  await page.mouse.move(150, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await zoomed.boundingBox()).x).toBeCloseTo(0, 0);
  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBeCloseTo(1);
});

test("a saved scan is reopened, changed and added to; until saved it stays as it was", async ({ page }) => {
  await openScan(page, { Lease: ["ALPHA", "BRAVO"] });
  await button(page, "Edit").click();
  await button(page, "Delete").click();
  await button(page, "Back").click();
  await expect(text(page, "You have unsaved changes.")).toBeVisible();
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["ALPHA", "BRAVO"]);

  await button(page, "Continue").click();
  await radio(page, "Grayscale").click();
  await button(page, "Add page").click();
  await button(page, "Take photo").click();
  await button(page, "Review 2 pages").click();
  await expect(text(page, "2 of 2")).toBeVisible();
  await save(page);
  await expect(heading(page, "Lease")).toBeVisible();
  await expect(text(page, "You have unsaved changes.")).toHaveCount(0);
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["BRAVO", "CAMERA"]);
  await button(page, "Back").click();
  await expect(text(page, /^PDF · /)).toHaveCount(1);
});

test("scans merge in the order picked", async ({ page }) => {
  await openScan(page, { Lease: ["ALPHA"], Bill: ["BRAVO"], Deed: ["DELTA"] });
  await button(page, "Scan options").click();
  await button(page, "Merge with other scans").click();
  await page.getByRole("checkbox", { name: /Deed/ }).click();
  await page.getByRole("checkbox", { name: /Bill/ }).click();
  await button(page, "Merge 3 scans").click();
  await save(page);
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["ALPHA", "DELTA", "BRAVO"]);
});

test("deleting a scan removes its sources too, and its address says so", async ({ page }) => {
  await openScan(page, { Lease: ["ALPHA", "BRAVO"] });
  const address = page.url();
  await button(page, "Scan options").click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog", { name: /^Delete/ }), "Delete").click();
  await expect(heading(page, "Files")).toBeVisible();
  expect(await storedFileNames(page)).toEqual([]);
  await openApp(page, address);
  await expect(text(page, "This scan has been deleted")).toBeVisible();
});
