import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

import { pagePhoto } from "../src/test/pagePhoto";
import { sheetsOf, wordPhoto, wordsOnPages } from "../src/test/scans";
import {
  centreOf,
  dragTo,
  heading,
  openDetails,
  pageShown,
  picture,
  radio,
  save,
  scanFromGallery,
  sharedPdf,
  test,
  textUpload,
  upload,
  wordUploads
} from "./scanner.support";
import { button, chooseFiles, downloadOf, expect, text } from "./support/test";

const CORNERS = ["Top left", "Top right", "Bottom right", "Bottom left"].map((name) => `${name} corner`);
const cornersOn = (page) => Promise.all(CORNERS.map((name) => centreOf(radio(page, name))));

const imagesIn = (pdf) =>
  execFileSync("pdfimages", ["-list", pdf], { encoding: "utf8" })
    .trim()
    .split("\n")
    .slice(2)
    .map((line) => line.trim().split(/\s+/))
    .map((cells) => ({
      width: Number(cells[3]),
      height: Number(cells[4]),
      bits: Number(cells[7]),
      ppi: Number(cells[12])
    }));

test("the page is found; corners and edges drag under a magnifier and never cross", async ({ page }) => {
  const { bytes, corners } = await pagePhoto();
  await scanFromGallery(page, [upload(bytes)]);
  await button(page, "Crop").click();
  const found = await cornersOn(page);

  await button(page, "Whole image").click();
  const [[left, top], , [right, bottom]] = await cornersOn(page);
  found.forEach(([x, y], index) => {
    expect((x - left) / (right - left)).toBeCloseTo(corners[index][0], 1);
    expect((y - top) / (bottom - top)).toBeCloseTo(corners[index][1], 1);
  });

  await dragTo(radio(page, "Top left corner"), [right + 10, bottom + 10]);
  await expect(page.getByRole("img", { name: "Magnifier" })).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole("img", { name: "Magnifier" })).toHaveCount(0);
  const [[x, y]] = await cornersOn(page);
  const alongDiagonal = (x - left) / (right - left) + (y - top) / (bottom - top);
  expect(alongDiagonal).toBeGreaterThan(0.8);
  expect(alongDiagonal).toBeLessThan(1);

  await button(page, "Detect again").click();
  await expect.poll(async () => Math.abs((await cornersOn(page))[0][1] - found[0][1])).toBeLessThan(5);

  await button(page, "Whole image").click();
  await dragTo(radio(page, "Bottom edge"), [left, (top + bottom) / 2]);
  await page.mouse.up();
  const [, before] = await centreOf(radio(page, "Bottom edge"));
  await button(page, "Move up").click();
  expect((await centreOf(radio(page, "Bottom edge")))[1]).toBeLessThan(before);
  await button(page, "Done").click();
  await save(page);
  const [{ width, height }] = imagesIn(await sharedPdf(page));
  expect(width / height).toBeCloseTo(1.5, 0);
});

test("a flat scan is kept whole, and a sideways photo comes out upright without its metadata", async ({ page }) => {
  const flat = await wordPhoto("ALPHA", { askew: false, width: 630, height: 891 });
  const sideways = await page.evaluate(
    async (values) => {
      const context = new OffscreenCanvas(800, 600).getContext("2d");
      context.setTransform(0, -1, 1, 0, 0, 600);
      context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(values)])), 0, 0);
      return [...new Uint8Array(await (await context.canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer())];
    },
    [...(await wordPhoto("BRAVO"))]
  );
  // Orientation 6, then a stretch of text where a camera would put its name and place.
  const tiff = Buffer.from("4d4d002a00000008000101120003000000010006000000000000", "hex");
  const exif = Buffer.concat([Buffer.from("Exif\0\0"), tiff, Buffer.from("SecretPlace")]);
  const tagged = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif, ...sideways.slice(2)]);
  await scanFromGallery(page, [upload(flat), upload(tagged)]);
  await save(page);
  const pdf = await sharedPdf(page);
  expect(wordsOnPages(pdf)).toEqual(["ALPHA", "BRAVO"]);
  expect(imagesIn(pdf)[0]).toMatchObject({ width: 630, height: 891 });
  expect(readFileSync(pdf, "latin1")).not.toMatch(/Exif|SecretPlace/);
});

test("filters show previews and apply to all, and the saved page is the one that was shown", async ({ page }) => {
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO"));
  const chips = page.getByRole("radiogroup", { name: "Filter" }).locator("img");
  await expect(chips).toHaveCount(4, { timeout: 60_000 });
  expect(new Set(await chips.evaluateAll((images) => images.map((image) => image.src))).size).toBe(4);

  await radio(page, "Black & white").click();
  await button(page, "Apply to all").click();
  await button(page, "Next page").click();
  await expect(radio(page, "Black & white")).toBeChecked();
  await expect(button(page, "Apply to all")).toHaveCount(0);
  const shown = () =>
    picture(page, 2)
      .locator("img")
      .last()
      .evaluate(async (image) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())])
      .then(Buffer.from, () => Buffer.alloc(0));
  await expect.poll(async () => (await shown()).toString("latin1", 1, 4), { timeout: 60_000 }).toBe("PNG");
  const previewed = await shown();
  await save(page);
  expect(imagesIn(await sharedPdf(page)).map(({ bits }) => bits)).toEqual([1, 1]);
  await button(page, "Next page").click();
  await button(page, "Scan options").click();
  const { path } = await downloadOf(page, () => button(page, "Share this page as an image").click());
  expect(readFileSync(path).equals(previewed)).toBe(true);
});

test("pages are dragged, moved by buttons, replaced, rotated, deleted and brought back", async ({ page }) => {
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO", "DELTA", "ECHO"));
  await button(page, "Reorder pages").click();
  await expect(radio(page, "Page 4")).toBeVisible({ timeout: 60_000 });
  await dragTo(radio(page, "Page 4"), await centreOf(radio(page, "Page 1")));
  await page.mouse.up();
  await expect(radio(page, "Page 1")).toBeChecked();
  await button(page, "Later").click();
  await expect(radio(page, "Page 2")).toBeChecked();
  await button(page, "Done").click();

  await expect(text(page, "2 of 4")).toBeVisible();
  await button(page, "Delete").click();
  await expect(text(page, "2 of 3")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, "2 of 4")).toBeVisible();
  await button(page, "Next page").click();
  await button(page, "Replace").click();
  await chooseFiles(page, () => button(page, "Choose from gallery").click(), await wordUploads("HOTEL"));
  await button(page, "Next page").click();
  await expect(text(page, "4 of 4")).toBeVisible();
  await button(page, "Rotate").click();
  await save(page);
  const pdf = await sharedPdf(page);
  expect(wordsOnPages(pdf).slice(0, 3)).toEqual(["ALPHA", "ECHO", "HOTEL"]);
  expect(sheetsOf(pdf)[3]).toEqual([279, 216]);
});

test("a swipe turns the page, which is still in view after cropping or a reload", async ({ page }) => {
  await scanFromGallery(page, await wordUploads("ALPHA", "BRAVO"));
  await pageShown(page);
  await button(page, "Zoom in on the page").hover();
  await page.mouse.wheel(390, 0);
  await expect(text(page, "2 of 2")).toBeVisible();
  await button(page, "Crop").click();
  await button(page, "Done").click();
  await expect(picture(page, 2)).toBeInViewport({ ratio: 0.9 });
  await page.reload();
  await expect(picture(page, 2)).toBeInViewport({ ratio: 0.9 });
});

test("an ID card has both sides on one sheet at true size", async ({ page }) => {
  const sides = await Promise.all([1, 2].map((seed) => textUpload({ kind: "card", seed, width: 800, height: 600 })));
  await scanFromGallery(page, sides);
  const sheet = await openDetails(page);
  await radio(sheet, "ID card").click();
  await save(page, sheet);
  await expect(heading(page, /^ID card /)).toBeVisible();
  const pdf = await sharedPdf(page);
  expect(sheetsOf(pdf)).toHaveLength(1);
  const millimetres = imagesIn(pdf).map(({ width, height, ppi }) => [width, height].map((side) => (side / ppi) * 25.4));
  expect(millimetres).toEqual(Array(2).fill([expect.closeTo(85.6, 0), expect.closeTo(54, 0)]));
});

test("a receipt's page is as long as the receipt", async ({ page }) => {
  await scanFromGallery(page, [await textUpload({ kind: "receipt" })], "/scanner?docType=receipt");
  await save(page);
  const [[width, height]] = sheetsOf(await sharedPdf(page));
  expect(width).toBe(80);
  expect(Math.abs(height - 220)).toBeLessThan(15);
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });

  test("documents are A4, and the size shown for a quality is the size saved", async ({ page }) => {
    await scanFromGallery(page, [await textUpload({ width: 1800, height: 2400 })]);
    const sheet = await openDetails(page);
    const size = text(sheet, /^About \d+ KB$/);
    const kilobytes = async () => Number((await size.textContent({ timeout: 60_000 })).match(/\d+/)[0]);
    const standard = await kilobytes();
    await radio(sheet, "Small").click();
    await expect.poll(kilobytes, { timeout: 60_000 }).toBeLessThan(standard);
    const small = await kilobytes();
    await save(page, sheet);
    const pdf = await sharedPdf(page);
    expect(sheetsOf(pdf)).toEqual([[210, 297]]);
    expect(Math.abs(statSync(pdf).size / 1000 - small)).toBeLessThan(3);
  });
});
