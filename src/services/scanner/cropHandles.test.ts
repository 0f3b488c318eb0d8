import fc from "fast-check";
import { expect, test } from "vitest";

import { cropOf, HANDLES, moveHandle, placeOf, WHOLE_IMAGE } from "./cropHandles";

const handle = (name) => HANDLES.find((candidate) => candidate.name === name);
const rounded = (quad) => quad.map((point) => point.map((value) => Number(value.toFixed(3))));

test("no run of drags crosses, mirrors or flattens the shape, or leaves the photo", () => {
  const shift = fc.double({ min: -2, max: 2, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...HANDLES), shift, shift), { maxLength: 12 }), (drags) => {
      const quad = drags.reduce((shape, [dragged, x, y]) => moveHandle(shape, dragged, [x, y]), WHOLE_IMAGE);
      quad.forEach(([x, y], index) => {
        const [nextX, nextY] = quad[(index + 1) % 4];
        const [thenX, thenY] = quad[(index + 2) % 4];
        expect((nextX - x) * (thenY - nextY) - (nextY - y) * (thenX - nextX)).toBeGreaterThan(0.0005);
        expect(Math.min(x, y, 1 - x, 1 - y)).toBeGreaterThanOrEqual(0);
      });
    })
  );
});

test("a corner follows the finger, and an edge moves straight across", () => {
  expect(rounded(moveHandle(WHOLE_IMAGE, handle("Top left corner"), [0.2, 0.1]))[0]).toEqual([0.2, 0.1]);
  const lowered = moveHandle(WHOLE_IMAGE, handle("Top edge"), [0.4, 0.25]);
  expect(rounded(lowered).slice(0, 2).flat()).toEqual([0, 0.25, 1, 0.25]);
  expect(placeOf(lowered, handle("Top edge"))).toEqual([0.5, 0.25]);
});

test("a corner found out of frame stays there while its edge is moved", () => {
  const found = [
    [-0.1, 0.1],
    [0.9, 0.1],
    [0.9, 0.9],
    [0.1, 0.9]
  ];
  expect(rounded(moveHandle(found, handle("Top edge"), [0, 0.05]))[0]).toEqual([-0.1, 0.15]);
});

test("the whole image is no crop", () => {
  expect(cropOf(moveHandle(WHOLE_IMAGE, handle("Top edge"), [0, -1]))).toBeNull();
  expect(cropOf(moveHandle(WHOLE_IMAGE, handle("Top edge"), [0, 0.1]))).not.toBeNull();
});
