import { readFileSync } from "node:fs";
import { beforeAll, expect, test, vi } from "vitest";

import { nodeGraphics, pickedFromBytes } from "../../../test/nodeScanEngine";
import { pagePhoto } from "../../../test/pagePhoto";
import { colorIn, openScanRig, pixelsOf } from "../../../test/scanRig";
import { UserError } from "../../errors";
import { readImageHeader } from "./imageHeader";
import { imageOf } from "./skia";

const PLACE = "GPS 51.5007 N 0.1246 W, Phone Model X";
let rig;
beforeAll(async () => void (rig = await openScanRig()));

/** A sheet of 300 by 400 with red at its top left and blue at its top right. */
function marked() {
  const decorate = (fill) => [fill("#ff0000", 0, 0, 40, 40), fill("#0000ff", 170, 0, 40, 40)];
  return pagePhoto({ askew: false, width: 300, height: 400, lines: [], decorate });
}

/** The letters of the marks at the corners, clockwise from the top left. */
async function marksOf(image) {
  const pixels = await pixelsOf(image);
  return [
    [0, 0],
    [0.92, 0],
    [0.92, 0.92],
    [0, 0.92]
  ]
    .map(([x, y]) => colorIn(pixels, x, y, x + 0.07, y + 0.07))
    .map(([red, green]) => (green > 100 ? "." : red > 100 ? "R" : "B"))
    .join("");
}

function withExif(jpeg, orientation) {
  const tiff = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
  const body = [...Buffer.from("Exif\0\0"), ...tiff, ...Buffer.from(PLACE)];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, body.length + 2, ...body, ...jpeg.subarray(2)]);
}

async function takeIn(bytes, name?) {
  const taken = await rig.engine.takeIn(pickedFromBytes(bytes, name), rig.addFile);
  return { ...taken, bytes: readFileSync(rig.pathOf(taken.sourceUri)) };
}

test.each([
  [1, "RB.."],
  [2, "BR.."],
  [3, "..RB"],
  [4, "..BR"],
  [5, "R..B"],
  [6, ".RB."],
  [7, ".BR."],
  [8, "B..R"]
])("EXIF orientation %i is applied, and the metadata left behind", async (orientation, marks) => {
  const source = await takeIn(withExif((await marked()).bytes, orientation));
  expect([source.width, source.height]).toEqual(orientation < 5 ? [300, 400] : [400, 300]);
  expect(await marksOf(source.bytes)).toBe(marks);
  expect(source.bytes.includes("Exif") || source.bytes.includes(PLACE)).toBe(false);
});

test.each([
  [1, ".RB."],
  [2, "..RB"],
  [3, "B..R"]
])("%i quarter turns go clockwise", async (quarterTurns, marks) => {
  const page = await rig.finish(await marked(), { quarterTurns, filter: "original" });
  expect(await marksOf(page.bytes)).toBe(marks);
  expect(page.width).toBe(quarterTurns === 2 ? 300 : 400);
});

test("what is transparent becomes white, and PNG and WebP sizes are read from their headers", async () => {
  const clear = imageOf(await nodeGraphics(), { data: new Uint8Array(70 * 50 * 4), width: 70, height: 50 });
  const [PNG, WEBP] = [4, 6];
  for (const bytes of [clear.encodeToBytes(PNG), clear.encodeToBytes(WEBP, 80), clear.encodeToBytes(WEBP, 100)]) {
    expect(readImageHeader(bytes)).toMatchObject({ width: 70, height: 50 });
    expect(colorIn(await pixelsOf((await takeIn(bytes)).bytes), 0, 0, 1, 1)).toEqual([255, 255, 255]);
  }
});

test.each([200, 130, 75, 33])("shrinking to %i pixels averages fine stripes to an even grey", async (longSide) => {
  const data = Uint8Array.from({ length: 800 * 800 * 4 }, (_, at) => (at % 4 === 3 || (at >> 2) % 4 === 0 ? 255 : 0));
  const png = imageOf(await nodeGraphics(), { data, width: 800, height: 800 }).encodeToBytes();
  const thumbnail = await rig.engine.thumbnail(rig.files, await rig.addFile(png, "png"), longSide);
  const { data: shrunk, width } = await pixelsOf(thumbnail.bytes);
  expect(width).toBe(longSide);
  expect(shrunk.filter((value, at) => at % 4 === 0 && Math.abs(value - 64) > 6)).toHaveLength(0);
});

function claimingSize(jpeg, width, height) {
  const bytes = Buffer.from(jpeg);
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

function heicOfSize(width, height) {
  const box = Buffer.concat([Buffer.from("\0\0\0\x14ispe"), Buffer.alloc(12)]);
  box.writeUInt32BE(width, 12);
  box.writeUInt32BE(height, 16);
  return Buffer.concat([Buffer.from("\0\0\0\x10ftypheic\0\0\0\0"), box]);
}

test.each([
  ["text", () => Buffer.from("This is only a letter, whatever its name may say."), "couldn't be read as an image"],
  ["an empty file", () => new Uint8Array(), "couldn't be read as an image"],
  ["half a JPEG", (jpeg) => jpeg.subarray(0, jpeg.length - 200), "part of the file is missing"],
  ["a JPEG of 121 megapixels", (jpeg) => claimingSize(jpeg, 11_000, 11_000), "120 megapixels"],
  ["a HEIC of 200 megapixels", () => heicOfSize(16_320, 12_240), "120 megapixels"]
])("%s is refused by name, and released", async (_, spoil, reason) => {
  const photo = { ...pickedFromBytes(spoil((await marked()).bytes), "Lease.jpg"), release: vi.fn(async () => {}) };
  const addFile = vi.fn();
  const error = await rig.engine.takeIn(photo, addFile).catch((refusal) => refusal);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toMatch(new RegExp(`Lease\\.jpg.*${reason}`));
  expect(photo.release).toHaveBeenCalledOnce();
  expect(addFile).not.toHaveBeenCalled();
});

test("a motion photo, with a film after the image, is taken", async () => {
  const source = await takeIn(Buffer.concat([(await marked()).bytes, Buffer.alloc(5000, 0xd9)]));
  expect(await marksOf(source.bytes)).toBe("RB..");
});

test("a cancelled page rejects, and the next one is unharmed", async () => {
  const recipe = await rig.recipeFor(await pagePhoto());
  const stop = new AbortController();
  const cancelled = rig.engine.finish(rig.files, recipe, "standard", stop.signal);
  const next = rig.engine.finish(rig.files, recipe, "small");
  setTimeout(() => stop.abort(), 0);
  await expect(cancelled).rejects.toThrow("Cancelled");
  expect((await next).bytes.length).toBeGreaterThan(10_000);
});

test("Skia's memory does not grow with the number of pages", async () => {
  const photo = await pagePhoto({ width: 900, height: 1200, lines: ["Rent"] });
  const { CanvasKit } = (await nodeGraphics()).skia.Image;
  async function heapAfter(pages) {
    for (let page = 0; page < pages; page++) {
      const recipe = await rig.recipeFor(photo);
      const preview = await rig.engine.preview(rig.files, recipe, 500);
      await rig.engine.thumbnail(rig.files, await rig.addFile(preview.bytes, "jpg"), 100);
      await rig.engine.finish(rig.files, recipe, "standard");
    }
    return CanvasKit.HEAPU8.length;
  }
  const afterThree = await heapAfter(3);
  expect(await heapAfter(27)).toBe(afterThree);
}, 240_000);
