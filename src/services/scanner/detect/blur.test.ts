import { expect, test } from "vitest";

import { desks, lyingOn, photoOfPaint, prints, shaded } from "../../../test/deskPhoto";
import { looksBlurred } from "./blur";

const PAGE = [
  [0.2, 0.15],
  [0.82, 0.18],
  [0.86, 0.85],
  [0.14, 0.82]
];
const SHARP = await photoOfPaint(lyingOn(desks.cloth, prints.text, PAGE)).pixelsAt(640);

/** Averages each pixel with the next eight in a direction. */
function smeared({ data, width, height }, dx, dy) {
  const step = (dy * width + dx) * 4;
  const smear = (_, at) => {
    let total = 0;
    for (let index = 0; index < 9; index++) total += data[(at + index * step) % data.length];
    return total / 9;
  };
  return { data: data.map(smear), width, height };
}

const check = (pixels) => looksBlurred({ ...pixels, pixelsAt: async () => pixels }, PAGE);

test("sharp print is not blurred", async () => {
  expect(await check(SHARP)).toBe(false);
});

test("print out of focus is blurred", async () => {
  expect(await check(smeared(smeared(SHARP, 1, 0), 0, 1))).toBe(true);
});

test("print smeared one way by a shaken camera is blurred", async () => {
  expect(await check(smeared(SHARP, 0, 1))).toBe(true);
});

test("pale print in dim light is not taken for blur", async () => {
  const dim = (x, y) => shaded(prints.text(x, y), 0.15).map((level) => level + 60);
  expect(await looksBlurred(photoOfPaint(dim), null)).toBe(false);
});

test("a blank page is not blurred, even on a blurred desk", async () => {
  const blank = await photoOfPaint(lyingOn(desks.cloth, prints.blank, PAGE)).pixelsAt(640);
  expect(await check(smeared(blank, 1, 0))).toBe(false);
});

test("an image too small to judge is not blurred", async () => {
  expect(await looksBlurred(photoOfPaint(prints.text, 4, 4), null)).toBe(false);
});
