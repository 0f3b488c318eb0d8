import { execFileSync } from "node:child_process";

import { pagePhoto } from "../src/test/pagePhoto";
import { sheetsOf, wordPhoto, wordsOnPages } from "../src/test/scans";
import {
  heading,
  holdEngine,
  openDetails,
  pageShown,
  save,
  scanFromGallery,
  sharedPdf,
  test,
  upload,
  wordUploads
} from "./scanner.support";
import { button, chooseFiles, expect, field, openApp, text } from "./support/test";

test("acceptance 9: three pages from the camera become one PDF in Receipts", async ({ page }) => {
  await openApp(page, "/more");
  await button(page, /^Scanner/).click();
  for (let shot = 0; shot < 3; shot++) await button(page, "Take photo").click();
  await button(page, "Review 3 pages").click();
  const sheet = await openDetails(page);
  await field(sheet, "Name").fill("Hardware shop");
  await button(sheet, /^Folder/).click();
  await button(page, "New folder").click();
  const dialog = page.getByRole("dialog", { name: "New folder" });
  await dialog.getByRole("textbox").fill("Receipts");
  await page.keyboard.press("Enter");
  await expect(button(sheet, "Folder: Receipts")).toBeVisible();
  await save(page, sheet);

  await openApp(page, "/files");
  await button(page, /^Receipts/).click();
  await expect(text(page, /^PDF · /)).toHaveText([/^PDF · 3 pages/]);
  await text(page, "Hardware shop").click();
  const pdf = await sharedPdf(page);
  expect(execFileSync("qpdf", ["--show-npages", pdf], { encoding: "utf8" }).trim()).toBe("3");
  expect(wordsOnPages(pdf)).toEqual(["CAMERA", "CAMERA", "CAMERA"]);
});

test("point, shoot, save: two taps, and Back does not return to the camera", async ({ page }) => {
  await openApp(page, "/more");
  await button(page, /^Scanner/).click();
  await button(page, "Take photo").click();
  await save(page);
  await expect(heading(page, /^Document \w+ \d+, \d{4}$/)).toBeVisible();
  expect(sheetsOf(await sharedPdf(page))).toEqual([[216, 279]]);
  await button(page, "Back").click();
  await expect(heading(page, "More")).toBeVisible();
});

test("the shutter does not wait for pages to be prepared", async ({ page }) => {
  const releaseEngine = await holdEngine(page);
  await openApp(page, "/scanner");
  await button(page, "Take photo").click({ clickCount: 4 });
  await expect(button(page, /^Page \d, preparing$/)).toHaveCount(4);
  releaseEngine();
  await expect(button(page, /^Page \d$/)).toHaveCount(4, { timeout: 90_000 });
});

test("the torch lights, and the camera is let go on leaving", async ({ page }) => {
  await page.addInitScript(() => {
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = async function ({ advanced }) {
      Object.assign(window, { track: this, torch: advanced[0].torch });
    };
  });
  await openApp(page, "/scanner");
  await page.getByRole("switch", { name: "Torch" }).click();
  await expect.poll(() => page.evaluate("torch")).toBe(true);
  await button(page, "Back").click();
  await expect.poll(() => page.evaluate("track.readyState")).toBe("ended");
});

test("gallery photos keep their order, and a retake replaces only the last", async ({ page }) => {
  await scanFromGallery(page, await wordUploads("DELTA", "ALPHA", "BRAVO"));
  await button(page, "Add page").click();
  await button(page, "Retake").click();
  await expect(heading(page, "Retake page 3")).toBeVisible();
  await button(page, "Take photo").click();
  await save(page);
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["DELTA", "ALPHA", "CAMERA"]);
});

test("with the camera denied the gallery still scans, and allowing it later is noticed", async ({ page, context }) => {
  await context.clearPermissions();
  await openApp(page, "/scanner");
  await expect(button(page, "Open settings")).toBeVisible();
  await expect(button(page, "Take photo")).toBeDisabled();
  await chooseFiles(page, () => button(page, "Choose from gallery").click(), await wordUploads("ALPHA"));
  await pageShown(page);
  await button(page, "Add page").click();
  await expect(text(page, "The camera is off")).toBeVisible();
  await context.grantPermissions(["camera"]);
  await expect(button(page, "Take photo")).toBeEnabled();
});

test("a blurred page gets a hint, and a sharp one does not", async ({ page }) => {
  const { bytes } = await pagePhoto();
  const blurred = await page.evaluate(
    async (values) => {
      const context = new OffscreenCanvas(1200, 1600).getContext("2d");
      context.filter = "blur(4px)";
      context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(values)])), -12, -12, 1224, 1624);
      return [...new Uint8Array(await (await context.canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer())];
    },
    [...bytes]
  );
  await scanFromGallery(page, [upload(bytes), upload(Uint8Array.from(blurred))]);
  await pageShown(page);
  await expect(text(page, /blurred/)).toHaveCount(0);
  await button(page, "Next page").click();
  await expect(text(page, "Page 2 looks a little blurred.")).toBeVisible({ timeout: 60_000 });
  await button(page, "Take again").click();
  await button(page, "Take photo").click();
  await pageShown(page, 2);
  await expect(text(page, /blurred/)).toHaveCount(0);
});

test("unreadable and oversized images are named, and the other pages stay", async ({ page }) => {
  const huge = Buffer.from(await wordPhoto("HUGE"));
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(11_000, frame + 5);
  huge.writeUInt16BE(11_000, frame + 7);
  const notes = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("not a picture") };
  const [alpha, bravo] = await wordUploads("ALPHA", "BRAVO");
  await scanFromGallery(page, [alpha, notes, upload(huge, "poster.jpg"), bravo]);
  await expect(page.getByRole("alert")).toContainText(/notes\.txt.*poster\.jpg.*120 megapixels/s, { timeout: 60_000 });
  await save(page);
  expect(wordsOnPages(await sharedPdf(page))).toEqual(["ALPHA", "BRAVO"]);
});

test("a 31st page is refused", async ({ page }) => {
  await scanFromGallery(page, Array(31).fill(upload(await wordPhoto("ALPHA", { width: 150, height: 200 }))));
  await expect(page.getByRole("alert")).toContainText("A scan holds up to 30 pages. 1 photo was left out.");
  await expect(text(page, "1 of 30")).toBeVisible();
  await button(page, "Add page").click();
  await button(page, "Take photo").click();
  await expect(page.getByRole("alert")).toContainText("Save this one, then start another.");
  await expect(button(page, "Review 30 pages")).toBeVisible();
});

test("a form gets its scan and keeps what was typed", async ({ page }) => {
  await openApp(page, "/money/entry");
  await field(page, /^Amount/).fill("12.50");
  await button(page, /^Attach/).click();
  await button(page, "Scan").click();
  await button(page, "Back").click();
  await button(page, "Scan").click();
  await button(page, "Take photo").click();
  await button(page, "Save").click();
  await expect(text(page, /^Receipt \w+ \d+, \d{4}$/)).toBeVisible({ timeout: 90_000 });
  await expect(field(page, /^Amount/)).toHaveValue("12.50");
});
