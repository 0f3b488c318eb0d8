import { beforeAll, expect, test } from "vitest";

import { pagePhoto } from "../../../test/pagePhoto";
import { colorIn, openScanRig, pixelsOf } from "../../../test/scanRig";

let rig;
beforeAll(async () => void (rig = await openScanRig()));

/** Gives the mean colour of a box on the finished page, in millimetres. */
async function scan(options, look = {}, [across, down] = [210, 297]) {
  const photo = await pagePhoto({ lines: ["Dear tenant, the rent is due on Friday."], ...options });
  const pixels = await pixelsOf((await rig.finish({ ...photo, ...look }, look)).bytes);
  return (x, y, width = 4, height = 4) =>
    colorIn(pixels, x / across, y / down, (x + width) / across, (y + height) / down);
}

const luma = ([red, green, blue]) => (red + 2 * green + blue) / 4;

test.each(["color", "gray", "bw"])(
  "%s turns yellowed paper white, in light and in shadow, to its edges",
  async (filter) => {
    const at = await scan({ paper: "#e8d8b0", shadow: 0.4, lines: [] }, { filter });
    for (let y = 0; y < 290; y += 29) {
      for (let x = 0; x < 210; x += 21) expect(Math.min(...at(x, y, 20.9, 29))).toBeGreaterThanOrEqual(253);
    }
  }
);

test("original leaves the paper and the shadow as they were", async () => {
  const at = await scan({ paper: "#e8d8b0", shadow: 0.4 }, { filter: "original" });
  const corners = [at(5, 5), at(200, 5), at(5, 285), at(200, 285)];
  expect(Math.min(...corners.map(luma))).toBeLessThan(Math.max(...corners.map(luma)) * 0.5);
  for (const [red, , blue] of corners) expect(red / blue).toBeCloseTo(0xe8 / 0xb0, 1);
});

function illustrate(fill) {
  for (let step = 0; step < 70; step++) fill(`rgb(${190 - step * 2},${190 - step},200)`, 30, 60 + step, 90, 1.2);
  fill("#c83838", 140, 60, 40, 1.5);
  fill("#e8e060", 140, 80, 40, 5);
  fill("#b8b4ac", 30, 160, 150, 14);
  fill("#505050", 0, 250, 210, 47);
  for (let letter = 0; letter < 12; letter++) fill("#e6e1d6", 40 + letter * 10, 268, 4, 10);
}

test("colour keeps a photo, a stamp, a highlight, a tinted row and white lettering on a banner", async () => {
  const at = await scan({ decorate: illustrate });
  const photoShades = [70, 95, 120].map((y) => luma(at(70, y)));
  expect(photoShades[0]).toBeLessThan(225);
  expect(photoShades[0] - photoShades[1]).toBeGreaterThan(15);
  expect(photoShades[1] - photoShades[2]).toBeGreaterThan(15);
  expect(at(70, 120)[2] - at(70, 120)[0]).toBeGreaterThan(100);
  expect(at(150, 60.4, 20, 0.7)[0] - at(150, 60.4, 20, 0.7)[1]).toBeGreaterThan(120);
  expect(at(150, 81, 20, 3)[0] - at(150, 81, 20, 3)[2]).toBeGreaterThan(120);
  for (const x of [35, 100, 170]) expect(Math.abs(luma(at(x, 165)) - 208)).toBeLessThan(15);
  expect(luma(at(10, 280))).toBeLessThan(110);
  expect(luma(at(41, 271, 2))).toBeGreaterThan(220);
  expect(luma(at(190, 200))).toBe(255);
});

test("black and white clears a tinted row and keeps white lettering on a banner", async () => {
  const at = await scan({ decorate: illustrate }, { filter: "bw" });
  expect(luma(at(40, 163, 130, 8))).toBeGreaterThan(252);
  expect(luma(at(10, 280))).toBe(0);
  expect(luma(at(41, 271, 2))).toBe(255);
});

test("grayscale has no colour", async () => {
  const [red, green, blue] = (await scan({ decorate: illustrate }, { filter: "gray" }))(70, 120);
  expect([green, blue]).toEqual([red, red]);
});

test.each(["color", "bw"])("%s keeps white print on a dark page", async (filter) => {
  const decorate = (fill) => [0, 1, 2, 3, 4, 5].forEach((line) => fill("#f0f0f0", 30, 80 + line * 20, 150, 4));
  const at = await scan({ paper: "#404858", lines: [], decorate }, { filter });
  expect(luma(at(60, 81, 50, 2))).toBeGreaterThan(220);
  expect(luma(at(60, 90, 50, 4))).toBeLessThan(100);
});

test("a photograph with a plain sky is not bleached", async () => {
  const decorate = (fill) => fill("#305028", 0, 120, 210, 177);
  const at = await scan({ askew: false, paper: "#a8c0e0", lines: [], decorate });
  expect(at(100, 50)[2] - at(100, 50)[0]).toBeGreaterThan(30);
});

test("an ID card keeps its tint and a pale portrait", async () => {
  const decorate = (fill) => fill("#c8a898", 8, 16, 22, 28);
  const at = await scan({ kind: "card", paper: "#e0c8d0", decorate }, { docType: "idCard" }, [85.6, 54]);
  expect(at(60, 30)[0] - at(60, 30)[1]).toBeGreaterThan(12);
  expect(luma(at(60, 30)) - luma(at(17, 28))).toBeGreaterThan(30);
});

test("a sliver of desk in a loose crop is wiped, and text that a tight crop runs through is not", async () => {
  const { corners } = await pagePhoto({ lines: [] });
  const loose = corners.map(([x, y]) => [0.5 + (x - 0.5) * 1.02, 0.5 + (y - 0.5) * 1.02]);
  const at = await scan({}, { corners: loose });
  for (const edge of [at(0, 0, 210, 3), at(0, 0, 3, 297), at(207, 0, 3, 297), at(0, 294, 210, 3)])
    expect(luma(edge)).toBeGreaterThan(250);

  const tight = corners.map(([x, y]) => [0.5 + (x - 0.5) * 0.6, 0.5 + (y - 0.5) * 0.6]);
  const cut = await scan({ lines: undefined }, { corners: tight });
  expect(Math.abs(luma(cut(1.5, 20, 4, 250)) - luma(cut(100, 20, 4, 250)))).toBeLessThan(20);
});

test("what lay beyond the photo's frame is white", async () => {
  const photo = await pagePhoto({ askew: false, paper: "#808080", lines: [], width: 300, height: 400 });
  const corners = [
    [-0.15, -0.15],
    [1, 0],
    [1, 1],
    [0, 1]
  ];
  const pixels = await pixelsOf((await rig.finish({ ...photo, corners }, { filter: "original" })).bytes);
  expect(luma(colorIn(pixels, 0, 0, 0.03, 0.03))).toBe(255);
  expect(luma(colorIn(pixels, 0.5, 0.5, 0.9, 0.9))).toBeCloseTo(128, -1);
});

test.each(["original", "color", "gray", "bw"])("the %s preview shows what is saved", async (filter) => {
  const recipe = await rig.recipeFor(await pagePhoto({ shadow: 0.6, points: 14, decorate: illustrate }), { filter });
  const preview = await pixelsOf((await rig.engine.preview(rig.files, recipe, 1000)).bytes);
  const saved = await pixelsOf((await rig.engine.finish(rig.files, recipe, "standard")).bytes);
  expect(preview.height).toBe(1000);
  expect(preview.width / preview.height).toBeCloseTo(saved.width / saved.height, 2);
  const differences = Array.from({ length: 100 }, (_, index) => {
    const [x, y] = [(index % 10) / 10, Math.floor(index / 10) / 10];
    const [shown, kept] = [preview, saved].map((pixels) => colorIn(pixels, x, y, x + 0.099, y + 0.099));
    return Math.max(...shown.map((value, channel) => Math.abs(value - kept[channel])));
  });
  expect(differences.reduce((sum, each) => sum + each) / 100).toBeLessThan(filter === "bw" ? 12 : 5);
});

test.each([
  [1, 1],
  [3, 2000],
  [2000, 3]
])("an image of %i by %i pixels gives a page in every filter", async (width, height) => {
  const photo = await pagePhoto({ askew: false, width, height, lines: [] });
  for (const filter of ["original", "color", "bw"]) {
    const page = await rig.finish(photo, { filter });
    expect(await pixelsOf(page.bytes)).toMatchObject({ width: page.width, height: page.height });
    expect((await rig.pdfOf([page])).sheets).toBe(1);
  }
});
