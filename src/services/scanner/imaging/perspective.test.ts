import fc from "fast-check";
import { expect, test } from "vitest";

import { outlineOf } from "./perspective";

const PHOTO = { width: 3000, height: 4000 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

/** A rectangle one unit high, as a pinhole camera sees it. */
function cornersOf(aspect, pitch, yaw, focal) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1]
  ].map(([u, v]) => {
    const [y, lift] = [(v / 2) * Math.cos(pitch), (v / 2) * Math.sin(pitch)];
    const x = ((u * aspect) / 2) * Math.cos(yaw) - lift * Math.sin(yaw);
    const depth = 1.6 * focal + ((u * aspect) / 2) * Math.sin(yaw) + lift * Math.cos(yaw);
    return [0.5 + (focal * 4000 * x) / depth / 3000, 0.5 + (focal * y) / depth];
  });
}

function aspectOf(corners, docType = "document") {
  const { size } = outlineOf(PHOTO, { corners, quarterTurns: 0, docType });
  return size.width / size.height;
}

test("a tilted page comes out in its true proportions", () => {
  fc.assert(
    fc.property(between(0.2, 0.62), between(-0.6, 0.6), between(-0.4, 0.4), between(0.7, 0.88), (aspect, ...view) => {
      expect(Math.abs(aspectOf(cornersOf(aspect, ...view)) / aspect - 1)).toBeLessThan(0.04);
    })
  );
});

test("a zoomed lens is recognised where the view reveals it", () => {
  expect(aspectOf(cornersOf(0.5, 0.6, 0.5, 1.6))).toBeCloseTo(0.5, 1);
});

test("near misses become A4, Letter or a card exactly, and a whole image is never stretched", () => {
  expect(aspectOf(cornersOf(0.72, 0.3, 0.1, 0.78))).toBeCloseTo(210 / 297, 5);
  expect(aspectOf(cornersOf(0.76, 0.3, 0.1, 0.78))).toBeCloseTo(8.5 / 11, 5);
  expect(aspectOf(cornersOf(1.5, 0.3, 0.1, 0.78), "idCard")).toBeCloseTo(85.6 / 54, 5);
  expect(aspectOf(null)).toBe(0.75);
});

test.each([0, 1, 2, 3])("misplacing corner %i by a fifth of the page leaves a portrait page portrait", (index) => {
  const corners = cornersOf(0.707, 0.2, 0.05, 0.78);
  corners[index][1] += (index < 2 ? 1 : -1) * 0.125;
  expect(aspectOf(corners)).toBeGreaterThan(0.6);
  expect(aspectOf(corners)).toBeLessThan(0.95);
});
