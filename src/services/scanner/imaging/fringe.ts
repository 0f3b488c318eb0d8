import type { Size } from "./device";
import { PACKING, type Grid } from "./grid";

const { LUMA_SHIFT } = PACKING;
/** Shares of the page's short side, and of the length of an edge. */
const DEEPEST_SLIVER = 0.035;
const SHORTEST_SLIVER = 0.08;
const PAPER_LEVEL = 0.86;
const CARD_CORNER_RADIUS = 3.5 / 54;

/**
 * Marks the slivers of desk that a straight crop takes in beside a curled edge: long, thin and dark, with paper behind
 * them. Text that the crop runs through is broken by gaps, and a picture is too deep, so both stay.
 */
export function findFringe({ width, height }: Grid, darkest: Int32Array, light: Int32Array) {
  const fringe = new Uint8Array(darkest.length);
  const deepest = Math.ceil(Math.min(width, height) * DEEPEST_SLIVER);
  const edges = [
    { start: 0, along: 1, inward: width, length: width },
    { start: (height - 1) * width, along: 1, inward: -width, length: width },
    { start: 0, along: width, inward: 1, length: height },
    { start: width - 1, along: width, inward: -1, length: height }
  ];
  const lightAt = (cell: number) => (light[cell] ?? 0) >> LUMA_SHIFT;
  const isDark = (cell: number) => darkest[cell]! < lightAt(cell) * PAPER_LEVEL;

  for (const { start, along, inward, length } of edges) {
    const depths = Array.from({ length }, (_, position) => {
      const cell = start + position * along;
      // A white desk shows only as the line of the paper's edge, a cell or two in.
      let depth = [0, 1, 2].findIndex((skipped) => isDark(cell + skipped * inward));
      if (depth < 0) return 0;
      while (depth <= deepest && isDark(cell + depth * inward)) depth++;
      return depth > deepest ? 0 : depth;
    });
    for (let from = 0, to = 0; from < length; from = ++to) {
      while (depths[to]) to++;
      const [before, after] = [lightAt(start + (from - 3) * along), lightAt(start + (to + 2) * along)];
      // The tip of a shadow that slants off the page is narrow enough to pass for ink.
      const isShadowTip = Math.min(before, after) < Math.max(before, after) * PAPER_LEVEL;
      const isInCorner = from <= deepest || to >= length - deepest;
      const isSliver = to - from >= length * SHORTEST_SLIVER || isInCorner || isShadowTip;
      for (let position = from; position < to; position++) {
        const depth = isSliver || depths[position] === 1 ? depths[position]! : 0;
        for (let step = 0; step < depth; step++) fringe[start + position * along + step * inward] = 1;
      }
    }
  }
  return fringe;
}

/** Marks the desk that shows beyond a card's rounded corners. */
export function cardCorners({ width, height }: Size) {
  const fringe = new Uint8Array(width * height);
  const radius = Math.min(width, height) * CARD_CORNER_RADIUS;
  for (let y = 0; y < radius; y++) {
    for (let x = 0; Math.hypot(radius - x, radius - y) > radius && x < radius; x++) {
      for (const row of [y, height - 1 - y]) fringe[row * width + x] = fringe[row * width + width - 1 - x] = 1;
    }
  }
  return fringe;
}
