import fc from "fast-check";
import { expect, test } from "vitest";

import { areaOf, lengthOf, quadOf, sidesOf, turn } from "./lines";
import { quadOfMask } from "./maskQuad";

const SIZE = 32;

function maskOf(logitAt) {
  return Float32Array.from({ length: SIZE * SIZE }, (_, at) =>
    logitAt([(at % SIZE) + 0.5, Math.floor(at / SIZE) + 0.5])
  );
}

const depthIn = (quad, point) => Math.min(...sidesOf(quad).map((side) => turn(...side, point) / lengthOf(side)));

test("recovers a turned rectangle to a fraction of a cell, whatever specks lie beside it", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 89 }), fc.integer({ min: 50, max: 90 }), (degrees, spread) => {
      const quad = [0, spread, 180, 180 + spread]
        .map((angle) => ((angle + degrees) * Math.PI) / 180)
        .map((angle) => [16 + 13 * Math.cos(angle), 16 + 13 * Math.sin(angle)]);
      const found = quadOfMask(
        maskOf((point) => (point[0] + point[1] < 3 ? 1 : depthIn(quad, point))),
        SIZE
      );
      for (const corner of quad) expect(Math.min(...found.map((other) => lengthOf([corner, other])))).toBeLessThan(0.5);
    })
  );
});

test("an empty mask has no shape", () => {
  expect(
    quadOfMask(
      maskOf(() => -1),
      SIZE
    )
  ).toBeNull();
});

test("any mask gives a convex, clockwise shape or none", () => {
  const logits = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 64, maxLength: 64 });
  fc.assert(
    fc.property(logits, (values) => {
      const found = quadOfMask(Float32Array.from(values), 8);
      expect(found === null || (areaOf(found) > 0 && quadOf(sidesOf(found)) !== null)).toBe(true);
    })
  );
});
