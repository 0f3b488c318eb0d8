import { describe, expect, test, vi } from "vitest";

import { desks, lyingOn, photoOfPaint, prints, shaded } from "../../../test/deskPhoto";
import { findPage } from "./findPage";

const quad = (...values) => [0, 2, 4, 6].map((at) => values.slice(at, at + 2));

const ASKEW = quad(0.22, 0.16, 0.8, 0.2, 0.88, 0.84, 0.12, 0.8);
const CARD = quad(0.16, 0.34, 0.84, 0.31, 0.87, 0.64, 0.17, 0.67);

async function expectCorners(paint, corners, tolerance = 0.008) {
  const found = await findPage(photoOfPaint(paint));
  expect(found).not.toBeNull();
  const misses = found.map(([x, y], index) => Math.hypot(x - corners[index][0], y - corners[index][1]));
  expect(Math.max(...misses)).toBeLessThan(tolerance);
}

describe("finds the corners, from the top left and clockwise", () => {
  test.each(Object.keys(desks))("of a page on a %s desk", (desk) =>
    expectCorners(lyingOn(desks[desk], prints.text, ASKEW), ASKEW)
  );

  test("of the paper and not the table printed on it", () =>
    expectCorners(lyingOn(desks.white, prints.table, ASKEW), ASKEW));

  test("of a blank page", () => expectCorners(lyingOn(desks.wood, prints.blank, ASKEW), ASKEW));

  test.each([
    ["a long receipt", quad(0.4, 0.05, 0.66, 0.06, 0.62, 0.95, 0.33, 0.94)],
    ["a page turned by a third of a right angle", quad(0.42, 0.16, 0.92, 0.37, 0.55, 0.85, 0.06, 0.63)],
    ["a page that nearly fills the photo", quad(0.04, 0.03, 0.97, 0.02, 0.96, 0.97, 0.03, 0.98)],
    ["a small, far page", quad(0.5, 0.2, 0.8, 0.21, 0.83, 0.5, 0.49, 0.49)]
  ])("of %s", (_, corners) => expectCorners(lyingOn(desks.wood, prints.text, corners), corners));

  test("of a page with a corner out of frame", () => {
    const corners = quad(0.15, 0.14, 0.86, 0.1, 1.07, 0.8, 0.2, 0.9);
    return expectCorners(lyingOn(desks.wood, prints.text, corners), corners, 0.015);
  });

  test("under a hard shadow", () => {
    const scene = lyingOn(desks.wood, prints.text, ASKEW);
    return expectCorners((x, y) => shaded(scene(x, y), x + 0.5 * y > 0.85 ? 0.55 : 1), ASKEW);
  });

  test("under a cable", () => {
    const scene = lyingOn(desks.white, prints.text, ASKEW);
    return expectCorners(
      (x, y) => (Math.abs(y - 0.6 - 0.1 * Math.sin(x * 5)) < 0.008 ? [20, 20, 20] : scene(x, y)),
      ASKEW
    );
  });

  test("of a card with a black stripe, on a dark desk, under a thumb", () => {
    const scene = lyingOn((x, y) => shaded(desks.wood(x, y), 0.3), prints.stripedCard, CARD);
    const isThumb = (x, y) => Math.hypot((x - 0.3) / 0.07, (y - 0.78) / 0.17) < 1;
    return expectCorners((x, y) => (isThumb(x, y) ? [205, 150, 125] : scene(x, y)), CARD);
  });
});

describe("keeps the whole image", () => {
  test.each(Object.keys(prints))("of a flat scan: %s", async (print) => {
    const size = print === "stripedCard" ? [640, 404] : [452, 640];
    expect(await findPage(photoOfPaint(prints[print], ...size))).toBeNull();
  });

  test.each(Object.keys(desks))("of an empty %s desk", async (desk) => {
    expect(await findPage(photoOfPaint(desks[desk]))).toBeNull();
  });

  test.each([
    [1, 1],
    [3, 900],
    [900, 2]
  ])("of %i by %i pixels", async (width, height) => {
    expect(await findPage(photoOfPaint(prints.text, width, height))).toBeNull();
  });
});

test("lets timers run while it works on a slow phone", async () => {
  let now = 0;
  const clock = vi.spyOn(performance, "now").mockImplementation(() => (now += 2));
  const timers = vi.spyOn(globalThis, "setTimeout");
  await findPage(photoOfPaint(lyingOn(desks.wood, prints.text, ASKEW), 240, 320));
  const pauses = timers.mock.calls.length;
  [clock, timers].forEach((spy) => spy.mockRestore());
  expect(pauses).toBeGreaterThan(50);
});
