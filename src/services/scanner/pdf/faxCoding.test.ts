import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";

import { openScanRig, pixelsOf } from "../../../test/scanRig";
import { encodeBilevelPng } from "../imaging/bilevelPng";
import { blankSheet } from "../imaging/toning";

/** Puts a pattern through a PNG and a PDF, and reads both back with other people's decoders. */
async function roundTrip(width, height, isBlack) {
  const rig = await openScanRig();
  const sheet = blankSheet({ width, height }, "bits");
  const expected = Buffer.alloc(width * height, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isBlack(x, y)) continue;
      sheet.data[y * sheet.rowBytes + 1 + (x >> 3)] ^= 128 >> (x & 7);
      expected[y * width + x] = 0;
    }
  }
  const png = await encodeBilevelPng(sheet, async () => {});
  const { path } = await rig.pdfOf([{ imageUri: await rig.addFile(png, "png") }]);
  execFileSync("pdfimages", ["-png", path, path]);
  for (const image of [png, readFileSync(`${path}-000.png`)]) {
    const { data } = await pixelsOf(image);
    expect(expected.findIndex((value, index) => data[index * 4] !== value)).toBe(-1);
  }
  return readFileSync(path).includes("CCITTFaxDecode") ? "fax" : "deflate";
}

test("every run length code survives", async () => {
  const runs = [...Array(64).keys(), ...Array.from({ length: 43 }, (_, index) => 64 * (index + 1) + index)];
  // A blank row between them forces each run to be spelled out.
  const isBlack = (x, y) => y % 2 === 1 && x >= runs[y >> 1] && x < runs[y >> 1] + Math.max(1, runs[y >> 1]);
  expect(await roundTrip(5603, runs.length * 2, isBlack)).toBe("fax");
});

test("curves that meet, part and touch the edges survive", async () => {
  const isBlack = (x, y) => Math.sin(x / 9 + 3 * Math.sin(y / 23)) + Math.sin(y / 7 + 2 * Math.sin(x / 31)) > 0.3;
  expect(await roundTrip(501, 400, isBlack)).toBe("fax");
});

test("a halftone, which fax coding would enlarge, stays deflated", async () => {
  expect(await roundTrip(301, 200, (x, y) => (x + y) % 2 === 0)).toBe("deflate");
});
