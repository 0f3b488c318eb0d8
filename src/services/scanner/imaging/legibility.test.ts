import { execFileSync } from "node:child_process";
import { beforeAll, describe, expect, test } from "vitest";

import { pickedFromBytes } from "../../../test/nodeScanEngine";
import { pagePhoto } from "../../../test/pagePhoto";
import { openScanRig, shareRead } from "../../../test/scanRig";

const SLOW = 240_000;
let rig;
beforeAll(async () => void (rig = await openScanRig()));

async function save(recipe, docType = "document") {
  const page = await rig.engine.finish(rig.files, { ...recipe, quarterTurns: 0, docType }, "standard");
  const pdf = await rig.pdfOf([{ imageUri: await rig.addFile(page.bytes, page.extension) }], { docType });
  const columns = execFileSync("pdfimages", ["-list", pdf.path], { encoding: "utf8" })
    .split("\n")[2]
    .trim()
    .split(/ +/);
  return { ...pdf, page, bitsPerChannel: Number(columns[7]), dpi: Number(columns[12]) };
}

describe("a full A4 page of 10-point text, photographed askew under a hard shadow", () => {
  let photo;
  let taken;
  beforeAll(async () => {
    photo = await pagePhoto({ seed: 11, width: 3000, height: 4000, shadow: 0.4 });
    taken = { ...(await rig.engine.takeIn(pickedFromBytes(photo.bytes), rig.addFile)), corners: photo.corners };
  }, SLOW);

  test("has its source kept at about a megabyte", async () => {
    expect(taken.width).toBeLessThan(3000);
    expect((await rig.files.open(taken.sourceUri)).size).toBeLessThan(1_300_000);
  });

  test.each([
    ["bw", 100_000, 1],
    ["gray", 400_000, 8],
    ["color", 400_000, 8]
  ])("in %s is read by tesseract, at 200 dpi within %i bytes", { timeout: SLOW }, async (filter, maxBytes, bits) => {
    const pdf = await save({ ...taken, filter });
    expect(shareRead(pdf.path, photo.words)).toBeGreaterThanOrEqual(0.98);
    expect(pdf.dpi).toBeGreaterThanOrEqual(200);
    expect(pdf.bitsPerChannel).toBe(bits);
    expect(pdf.size).toBeLessThanOrEqual(maxBytes);
    expect(Math.abs(pdf.size - pdf.page.bytesInPdf)).toBeLessThan(1500);
  });
});

test.each([
  ["a faded till receipt under a hard shadow", { kind: "receipt", ink: "#a8a6a4", shadow: 0.5 }, "receipt"],
  ["6-point small print", { kind: "receipt", points: 6, shadow: 0.6 }, "receipt"]
])("%s stays readable within 200 KB", { timeout: SLOW }, async (_, options, docType) => {
  const photo = await pagePhoto({ seed: 12, width: 1950, height: 2600, ...options });
  for (const filter of ["bw", "color"]) {
    const pdf = await save(await rig.recipeFor(photo, { filter }), docType);
    expect(shareRead(pdf.path, photo.words)).toBeGreaterThanOrEqual(0.97);
    expect(pdf.size).toBeLessThanOrEqual(200_000);
  }
});

test("each quality level is sharper and larger than the one below", { timeout: SLOW }, async () => {
  const photo = await pagePhoto({ kind: "card", askew: false, width: 2400, height: 1514 });
  const pages = [];
  for (const quality of ["small", "standard", "high"])
    pages.push(await rig.finish(photo, { docType: "idCard" }, quality));
  for (const index of [1, 2]) {
    expect(pages[index].width).toBeGreaterThan(pages[index - 1].width);
    expect(pages[index].bytes.length).toBeGreaterThan(pages[index - 1].bytes.length);
  }
});
