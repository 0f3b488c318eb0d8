import { expect, test } from "vitest";

import { accents, colorsFor, tintOf } from "./colors";
import { swatches } from "./swatches";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const themes = ["light", "dark"].flatMap((scheme) => Object.keys(accents).map((accent) => [scheme, accent]));

test.each(themes)("text meets WCAG AA in the %s theme with the %s accent", (scheme, accent) => {
  const colors = colorsFor(scheme, accent);
  const { page, card, field, text, muted, accentText, gold, rose } = colors;
  const tints = Object.values(swatches).map((swatch) => tintOf(swatch, colors));
  const pairs = [
    [
      [text, muted, accentText, gold, rose],
      [page, card, field]
    ],
    [[text, accentText], [colors.accentTint]],
    [[text, rose], [colors.roseTint]],
    [[text, muted], tints],
    [[colors.onFill], Object.values(swatches)]
  ].flatMap(([inks, grounds]) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground])));
  const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
