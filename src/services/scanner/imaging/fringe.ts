import type { Size } from "./device";
import { LUMA_SHIFT, type Grid } from "./grid";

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
  for (const { start, along, inward, length } of edges) {
    const depths = Array.from({ length }, (_, position) => {
      const cell = start + position * along;
      const paper = ((light[cell + deepest * inward] ?? 0) >> LUMA_SHIFT) * PAPER_LEVEL;
      // A white desk shows only as the line of the paper's edge, a cell or two in.
      let depth = [0, 1, 2].findIndex((skipped) => darkest[cell + skipped * inward]! < paper);
      if (depth < 0) return 0;
      while (depth <= deepest && darkest[cell + depth * inward]! < paper) depth++;
      return depth > deepest ? 0 : depth;
    });
    // A shadow crossing the edge breaks a sliver for a cell or two.
    for (let position = 1; position < length - 2; position++)
      if (depths[position - 1] && !depths[position] && depths[position - 1]! <= 3)
        depths[position] = Math.min(depths[position - 1]!, Math.max(...depths.slice(position + 1, position + 4)));
    for (let from = 0, to = 0; from < length; from = ++to) {
      while (depths[to]) to++;
      const isSliver = to - from >= length * SHORTEST_SLIVER || from <= deepest || to >= length - deepest;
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
