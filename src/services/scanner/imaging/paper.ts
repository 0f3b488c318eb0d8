// Tells paper, lit or in shadow, from what is printed on it: pictures, banners and tinted boxes.
import { channelsOf, closeDips, LUMA_SHIFT, regionsOf, spread, type Grid, type Region } from "./grid";

type Area = Region & { luma: number; warmth: number; greenness: number };

/** Shares of the page. */
const SMALLEST_PAPER = 0.05;
const SMALLEST_SHADOW = 0.002;
const MAX_AREAS = 8;
/** Shares of the lit paper's brightness. */
const DEEPEST_SHADOW = 0.2;
const DEEPEST_HOLLOW = 0.8;
/** Natural logarithms of channel ratios. A shadow is lit by the sky or a wall, so its tint may differ this much. */
const SHADOW_WARMTH = 0.42;
const SHADOW_GREENNESS = 0.12;
const BLUEST_PAPER = -0.45;

/** 1 where a cell of `ground`, the page without its text, is paper. Null when the page shows none. */
export async function findPaper(grid: Grid, ground: Int32Array) {
  const areas = (await regionsOf(grid, await smoothCells(grid, ground)))
    .filter(({ cells }) => cells.length >= ground.length * SMALLEST_SHADOW)
    .map((region) => ({ ...region, ...meanTone(ground, region.cells) }))
    .sort((a, b) => b.cells.length * b.luma ** 2 - a.cells.length * a.luma ** 2);

  const paper = new Int32Array(ground.length);
  let lit: Area | undefined;
  for (const area of areas.filter((each, rank) => rank < 2 || each.borderCells > 0).slice(0, MAX_AREAS)) {
    const plausible = lit
      ? area.borderCells > 0 && couldBeShaded(area, lit)
      : area.cells.length >= ground.length * SMALLEST_PAPER && area.warmth > BLUEST_PAPER;
    if (!plausible || (await surroundsLighterPrint(grid, ground, area))) continue;
    lit ??= area;
    for (let index = 0; index < area.cells.length; index++) paper[area.cells[index]!] = 1;
  }
  if (!lit) return null;

  await dropPictures(grid, ground, paper, lit);
  // Bridges the edge of a hard shadow, which belongs to neither side.
  return closeDips(grid, paper, 3);
}

/** Print has sharp outlines, where most of the change over nine cells happens within three. Shadows fade. */
async function smoothCells({ width, height, breathe }: Grid, ground: Int32Array) {
  const smooth = new Uint8Array(ground.length).fill(1);
  function markOutline(cell: number, stride: number, before: number, after: number) {
    const a = ground[cell - stride]!;
    const b = ground[cell + stride]!;
    const farA = ground[cell - stride * Math.min(4, before)]!;
    const farB = ground[cell + stride * Math.min(4, after)]!;
    for (let shift = 0; shift <= 14; shift += 7) {
      const level = (a >> shift) & 127;
      const step = Math.abs(level - ((b >> shift) & 127));
      const farStep = Math.abs(((farA >> shift) & 127) - ((farB >> shift) & 127));
      if (step > level * 0.06 + 1.5 && step > farStep * 0.55) smooth[cell] = 0;
    }
  }
  for (let y = 0; y < height; y++) {
    for (let x = 0, cell = y * width; x < width; x++, cell++) {
      if (x > 0 && x < width - 1 && ground[cell - 1] !== ground[cell + 1]) markOutline(cell, 1, x, width - 1 - x);
      if (y > 0 && y < height - 1 && ground[cell - width] !== ground[cell + width])
        markOutline(cell, width, y, height - 1 - y);
    }
    if ((y & 7) === 0) await breathe();
  }
  return smooth;
}

function meanTone(ground: Int32Array, cells: Int32Array) {
  let [red, green, blue, count] = [0, 0, 0, 0];
  for (let index = 0; index < cells.length; index += 1 + (cells.length >> 9), count++) {
    const [r, g, b] = channelsOf(ground[cells[index]!]!);
    [red, green, blue] = [red + r, green + g, blue + b];
  }
  return {
    luma: (red + 2 * green + blue) / 4 / count,
    warmth: Math.log(red / blue),
    greenness: Math.log(green / Math.sqrt(red * blue))
  };
}

function couldBeShaded(area: Area, lit: Area) {
  const darker = Math.min(area.luma / lit.luma, lit.luma / area.luma);
  // Without a change of brightness, a change of tint is ink.
  const leeway = Math.min(1, 0.25 + 2 * (1 - darker));
  return (
    darker > DEEPEST_SHADOW &&
    Math.abs(area.warmth - lit.warmth) < SHADOW_WARMTH * leeway &&
    Math.abs(area.greenness - lit.greenness) < SHADOW_GREENNESS * leeway
  );
}

/** True of a banner with white lettering, or a desk around a page. Whitening those would lose what they surround. */
async function surroundsLighterPrint(grid: Grid, ground: Int32Array, area: Area) {
  if (area.luma > 200) return false;
  const outside = new Uint8Array(ground.length).fill(1);
  for (let index = 0; index < area.cells.length; index++) outside[area.cells[index]!] = 0;
  let lighterCells = 0;
  for (const { cells, borderCells } of await regionsOf(grid, outside)) {
    if (borderCells > 0) continue;
    // A region's first cell is its topmost, so the area's own brightness is just above it.
    const lighter = (ground[cells[0]! - grid.width]! >> LUMA_SHIFT) * 1.3;
    for (let index = 0; index < cells.length; index++)
      if (ground[cells[index]!]! >> LUMA_SHIFT > lighter) lighterCells++;
  }
  return lighterCells > area.cells.length * 0.015;
}

/**
 * A picture with a pale or blurred edge runs into the paper around it. It gives itself away by its colour, or by being
 * a dark hollow with lighter paper all round: a shadow always comes in from an edge of the page.
 */
async function dropPictures(grid: Grid, ground: Int32Array, paper: Int32Array, lit: Area) {
  const brim = await spillLevels(grid, ground);
  const [coldest, warmest] = [-1, 1].map((sign) => Math.exp(lit.warmth + sign * SHADOW_WARMTH)) as [number, number];
  const [pinkest, greenest] = [-2, 2].map((sign) => Math.exp(2 * lit.greenness + sign * 1.5 * SHADOW_GREENNESS));
  const pictures = new Int32Array(ground.length);
  for (let cell = 0; cell < ground.length; cell++) {
    if ((cell & 8191) === 0) await grid.breathe();
    if (!paper[cell]) continue;
    const color = ground[cell]!;
    const luma = color >> LUMA_SHIFT;
    const red = ((color >> 14) & 127) + 1;
    const blue = (color & 127) + 1;
    const greenness = (((color >> 7) & 127) + 1) ** 2 / (red * blue);
    const coloured = red < blue * coldest || red > blue * warmest || greenness < pinkest! || greenness > greenest!;
    if (coloured || luma < brim[cell]! * DEEPEST_HOLLOW || luma < lit.luma * DEEPEST_SHADOW) pictures[cell] = 1;
  }
  if (!pictures.includes(1)) return;
  const withOutlines = await spread(grid, await closeDips(grid, pictures, 10), "highest", 3);
  for (let cell = 0; cell < paper.length; cell++) if (withOutlines[cell]) paper[cell] = 0;
}

/** With brightness as height: the level to which water would rise over each cell before it ran off the page. */
async function spillLevels({ width, height, breathe }: Grid, ground: Int32Array) {
  const levels = new Uint8Array(ground.length).fill(255);
  for (const direction of [1, -1, 1]) {
    for (let row = 0; row < height; row++) {
      const y = direction > 0 ? row : height - 1 - row;
      let cell = direction > 0 ? y * width : y * width + width - 1;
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
