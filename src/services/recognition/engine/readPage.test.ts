import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { beforeAll, expect, test, vi } from "vitest";

import { openNodeCore } from "../../../test/nodeCore";
import { nodeQueueTools, openNodeReader } from "../../../test/nodeReader";
import { nodeScanEngine } from "../../../test/nodeScanEngine";
import { pagePhoto } from "../../../test/pagePhoto";
import { AMERICAN_RECEIPT, BRITISH_RECEIPT, receiptPhoto } from "../../../test/receipts";
import { savedScanOf } from "../../../test/scans";
import { readScan } from "../../scanner/savedScans";
import { readWaitingPages } from "../queue";
import { receiptDetails } from "../receipt/details";
import { plainText } from "../rows";
import { mended } from "./mend";
import { inReadingOrder } from "./readingOrder";

vi.setConfig({ testTimeout: 240_000 });

const LETTER = ["Dear tenant, the garden gate", "will be painted on Friday.", "Please leave it open until noon."];

let reader;
beforeAll(async () => void (reader = await openNodeReader()));

test.each([
  [AMERICAN_RECEIPT, { total: "22.23", date: "2026-03-04", merchant: "MAPLE STREET MARKET" }, "TOTAL $22.23"],
  [BRITISH_RECEIPT, { total: "9.20", date: "2026-04-03", merchant: "Harbour Grocers Ltd" }, "Marmalade"]
])("a printed receipt gives its details (%#)", async (text, details, row) => {
  const lines = await reader.read(await receiptPhoto(text));
  expect(receiptDetails(lines, true, "2027-01-06")).toEqual(details);
  expect(plainText(lines)).toContain(row);
});

test.each([0, 1, 2, 3])(
  "a page turned by %i quarters is read, with boxes that start at the text's top left",
  async (quarterTurns) => {
    const { bytes } = await pagePhoto({ lines: LETTER, points: 24, askew: false, width: 700, height: 990 });
    const files = { open: async () => ({ size: bytes.length, read: async () => bytes }) };
    const recipe = { sourceUri: "page.jpg", corners: null, quarterTurns, filter: "original", docType: "note" };
    const lines = await reader.read((await (await nodeScanEngine()).preview(files, recipe, 990)).bytes);
    expect(lines.map(({ text }) => text)).toEqual(LETTER);

    // The print starts 22 mm from the left and top of an A4 sheet.
    let [x, y] = [22 / 210, 22 / 297];
    for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [1 - y, x];
    const [foundX, foundY] = lines[0].box[0];
    expect(Math.hypot(foundX - x, foundY - y)).toBeLessThan(0.02);
  }
);

test("small print on a full sheet is read", async () => {
  const { lines } = await pagePhoto({ points: 8, askew: false, width: 20, height: 20 });
  const { bytes, words } = await pagePhoto({
    lines: lines.slice(0, 5),
    points: 8,
    askew: false,
    width: 1654,
    height: 2339
  });
  const found = plainText(await reader.read(bytes)).split(/\s+/);
  expect(found.length).toBeGreaterThan(0.97 * words.length);
  expect(found.filter((word) => words.includes(word)).length).toBeGreaterThan(0.97 * words.length);
});

test.each([
  [600, 800],
  [1, 1],
  [3000, 8]
])("a blank page of %i by %i has no text", async (width, height) => {
  expect(await reader.read((await pagePhoto({ lines: [], askew: false, width, height })).bytes)).toEqual([]);
});

test("pdftotext gives a saved scan's words in reading order, where they are printed", async () => {
  const core = await openNodeCore();
  const id = await savedScanOf(core, [(await pagePhoto({ lines: LETTER, points: 24 })).bytes]);
  const poppler = async (tool, ...options) =>
    execFileSync(tool, [
      ...options,
      join(core.folder, (await readScan(core, id)).file.uri),
      ...(tool === "pdftotext" ? ["-"] : [])
    ]);
  expect(String(await poppler("pdftotext")).trim()).toBe("");

  await readWaitingPages(core, await nodeQueueTools(core));
  expect(
    String(await poppler("pdftotext"))
      .trim()
      .split(/\n+/)
  ).toEqual(LETTER);

  // At 72 dots an inch a pixel is a point, so the first word's box can be held against the ink.
  const [left, top, right, bottom] = /xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">Dear</
    .exec(await poppler("pdftotext", "-bbox"))
    .slice(1)
    .map(Math.round);
  async function inkIn(x, y, width, height) {
    const picture = await poppler("pdftoppm", "-r", "72", "-gray", "-x", x, "-y", y, "-W", width, "-H", height);
    return picture.subarray(-width * height).filter((grey) => grey < 100).length;
  }
  expect(await inkIn(left, top, right - left, bottom - top)).toBeGreaterThan(60);
  expect(await inkIn(left - 15, top - 15, 15, bottom - top + 15)).toBe(0);
  expect(await inkIn(left, top - 15, right - left, 15)).toBe(0);
});

test("columns of prose are read one after the other, and a table row by row", () => {
  const line = (text, left, row, length = 400) => ({
    text,
    x: left + length / 2,
    y: 30 * row,
    length,
    thickness: 20,
    angle: 0
  });
  const rows = [1, 2, 3, 4, 5, 6];
  const order = (lines) => inReadingOrder([...lines].reverse()).map((placed) => placed.line);
  const prose = [
    line("A heading over both columns", 0, 0, 850),
    ...rows.map((row) => line(`left column line ${row}`, 0, row)),
    ...rows.map((row) => line(`right column line ${row}`, 450, row))
  ];
  expect(order(prose)).toEqual(prose);
  const table = rows.flatMap((row) => [line(`one thing we bought ${row}`, 0, row), line("2.50", 700, row, 60)]);
  expect(order(table)).toEqual(table);
});

test("look-alikes are mended inside words and amounts, and codes are left alone", () => {
  expect(mended("Ja1an exchan9es INV0ICE f4.50 O. 00 27. 50")).toBe("Jalan exchanges INVOICE £4.50 0.00 27.50");
  const sound = "Table1 A1B2 1st of4.50 SW1A 0AA No. 12 05. 06. 2026";
  expect(mended(sound)).toBe(sound);
});
