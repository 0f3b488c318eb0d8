// A picture with a pale or blurred edge runs into the paper around it. These are the signs that give it away.
import { closeDips, PACKING, regionsOf, spread, type Grid } from "./grid";

/** Tints are natural logarithms of channel ratios. */
export type Tone = { luma: number; warmth: number; greenness: number };

/** `brim` is from `spillLevels`. `smooth` is 0 on sharp outlines. */
export type Relief = { ground: Int32Array; brim: Uint8Array; smooth: Uint8Array };

/** A shadow is lit by the sky or a wall, so its tint may differ this much from the lit paper's. */
export const SHADOW = { darkest: 0.2, warmth: 0.42, greenness: 0.12 };

const { LUMA_SHIFT } = PACKING;
const DEEPEST_CREASE = 0.76;
const PALEST_BOX = 0.9;
const BOX_REACH = 13;
const SMALLEST_BOX_CELLS = 40;

/** 1 in pictures and tinted boxes that `paper` wrongly takes in, and on their outlines. */
export async function findPictures(grid: Grid, relief: Relief, paper: Int32Array, lit: Tone) {
  const unlike = await unlikePaper(grid, relief, paper, lit);
  const pictures = unlike.includes(1) ? await spread(grid, await closeDips(grid, unlike, 10), "highest", 2) : unlike;
  for (const cells of await outlinedHollows(grid, relief))
    for (let index = 0; index < cells.length; index++) pictures[cells[index]!] = 1;
  return pictures.includes(1) ? spread(grid, pictures, "highest", 1) : pictures;
}

/**
 * With brightness as height: the level to which water would rise over each cell before it ran off the page. Print
 * holds water. A shadow does not, because it comes in from an edge.
 */
export async function spillLevels({ width, height, breathe }: Grid, ground: Int32Array) {
  const levels = new Uint8Array(ground.length).fill(255);
  for (const direction of [1, -1, 1]) {
    for (let row = 0; row < height; row++) {
      let cell = direction > 0 ? row * width : (height - row) * width - 1;
      let behind = 0;
      for (let column = 0; column < width; column++, cell += direction) {
        const above = row === 0 ? 0 : levels[cell - direction * width]!;
        const own = levels[cell]!;
        const outlet = above < behind ? above : behind;
        const floor = ground[cell]! >> LUMA_SHIFT;
        behind = levels[cell] = outlet >= own ? own : outlet > floor ? outlet : floor;
      }
      if ((row & 31) === 0) await breathe();
    }
  }
  return levels;
}

async function unlikePaper(grid: Grid, { ground, brim }: Relief, paper: Int32Array, lit: Tone) {
  const [coldest, warmest] = [Math.exp(lit.warmth - SHADOW.warmth), Math.exp(lit.warmth + SHADOW.warmth)];
  const pinkest = Math.exp(2 * (lit.greenness - SHADOW.greenness));
  const greenest = Math.exp(2 * (lit.greenness + SHADOW.greenness));
  const unlike = new Int32Array(ground.length);
  for (let cell = 0; cell < ground.length; cell++) {
    if ((cell & 8191) === 0) await grid.breathe();
    if (!paper[cell]) continue;
    const color = ground[cell]!;
    const luma = color >> LUMA_SHIFT;
    const red = ((color >> 14) & 127) + 1;
    const green = ((color >> 7) & 127) + 1;
    const blue = (color & 127) + 1;
    const greenness = (green * green) / (red * blue);
    const coloured = red < blue * coldest || red > blue * warmest || greenness < pinkest || greenness > greenest;
    if (coloured || luma < brim[cell]! * DEEPEST_CREASE || luma < lit.luma * SHADOW.darkest) unlike[cell] = 1;
  }
  return unlike;
}

/** Patches darker than their surroundings that hold water and are mostly sharp-edged, which a crease is not. */
async function outlinedHollows(grid: Grid, { ground, brim, smooth }: Relief) {
  const surroundings = await closeDips(grid, ground, BOX_REACH);
  const dips = new Uint8Array(ground.length);
  for (let cell = 0; cell < dips.length; cell++)
    if (ground[cell]! >> LUMA_SHIFT < (surroundings[cell]! >> LUMA_SHIFT) * PALEST_BOX) dips[cell] = 1;

  const hollows: Int32Array[] = [];
  for (const { cells, borderCells } of await regionsOf(grid, dips.slice())) {
    if (borderCells > 0 || cells.length < SMALLEST_BOX_CELLS) continue;
    let [flooded, outline, sharp] = [0, 0, 0];
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index]!;
      if (ground[cell]! >> LUMA_SHIFT < brim[cell]! * 0.95) flooded++;
      if (dips[cell - 1] && dips[cell + 1] && dips[cell - grid.width] && dips[cell + grid.width]) continue;
      outline++;
      if (!smooth[cell]) sharp++;
    }
    if (flooded > cells.length * 0.1 && sharp > outline * 0.7) hollows.push(cells);
    await grid.breathe();
  }
  return hollows;
}
