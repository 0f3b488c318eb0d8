// Tells paper, lit or in shadow, from what is printed on it: pictures, banners and tinted boxes.
import { channelsOf, closeDips, PACKING, regionsOf, type Grid, type Region } from "./grid";
import { findPictures, SHADOW, type Relief, type Tone } from "./pictures";

type Area = Region & Tone;

const { LUMA_SHIFT } = PACKING;
/** Shares of the page. */
const LEAST_PAPER = 0.12;
const SMALLEST_LIT_AREA = 0.05;
const SMALLEST_SHADOW = 0.002;
const MAX_AREAS = 8;
/** Anything bluer is sky. */
const COLDEST_PAPER = -0.5;

/** 1 where a cell of `ground`, the page without its text, is paper. Null when the page shows little or none. */
export async function findPaper(grid: Grid, relief: Relief) {
  const { ground, smooth } = relief;
  const areas = (await regionsOf(grid, smooth.slice()))
    .filter(({ cells }) => cells.length >= ground.length * SMALLEST_SHADOW)
    .map((region) => ({ ...region, ...meanTone(ground, region.cells) }))
    .sort((a, b) => b.cells.length * b.luma ** 2 - a.cells.length * a.luma ** 2);

  const found = new Int32Array(ground.length);
  let lit: Area | undefined;
  for (const area of areas.filter((each, rank) => rank < 2 || each.borderCells > 0).slice(0, MAX_AREAS)) {
    const plausible = lit
      ? (area.borderCells > 0 || holdsNoWater(area, relief)) && couldBeShaded(area, lit)
      : area.cells.length >= ground.length * SMALLEST_LIT_AREA && area.warmth > COLDEST_PAPER;
    if (!plausible || (await surroundsLighterPrint(grid, ground, area))) continue;
    lit ??= area;
    for (let index = 0; index < area.cells.length; index++) found[area.cells[index]!] = 1;
  }
  if (!lit) return null;

  const pictures = await findPictures(grid, relief, found, lit);
  // Bridges the edge of a hard shadow, which belongs to neither side.
  const paper = await closeDips(grid, found, 3);
  let count = 0;
  for (let cell = 0; cell < paper.length; cell++) count += paper[cell]! &= 1 - pictures[cell]!;
  return count < paper.length * LEAST_PAPER ? null : paper;
}

/** 0 on sharp outlines. Print has them, and all but the hardest shadows fade instead. */
export async function smoothCells({ width, height, breathe }: Grid, ground: Int32Array) {
  const smooth = new Uint8Array(ground.length).fill(1);
  for (let y = 0; y < height; y++) {
    for (let x = 0, cell = y * width; x < width; x++, cell++)
      if (isAbrupt(ground, cell, 1, x, width) || isAbrupt(ground, cell, width, y, height)) smooth[cell] = 0;
    if ((y & 7) === 0) await breathe();
  }
  return smooth;
}

/** Whether, along one axis, most of a channel's change over nine cells happens within three. */
function isAbrupt(ground: Int32Array, cell: number, stride: number, position: number, length: number) {
  if (position === 0 || position === length - 1) return false;
  const before = ground[cell - stride]!;
  const after = ground[cell + stride]!;
  for (let shift = 0; shift <= 14 && before !== after; shift += 7) {
    const level = (before >> shift) & 127;
    const step = Math.abs(level - ((after >> shift) & 127));
    if (step <= level * 0.05 + 1) continue;
    const farBefore = (ground[cell - stride * Math.min(4, position)]! >> shift) & 127;
    const farAfter = (ground[cell + stride * Math.min(4, length - 1 - position)]! >> shift) & 127;
    if (step > Math.abs(farBefore - farAfter) * 0.55) return true;
  }
  return false;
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

/** True of a shadow on a page that was not cropped: it runs off onto the desk. */
function holdsNoWater({ cells, luma }: Area, { ground, brim }: Relief) {
  return cells.length > ground.length * SMALLEST_LIT_AREA && brim[cells[cells.length >> 1]!]! < luma * 1.1;
}

function couldBeShaded(area: Area, lit: Area) {
  const darker = Math.min(area.luma / lit.luma, lit.luma / area.luma);
  // Without a change of brightness, a change of tint is ink.
  const leeway = Math.min(1, 0.25 + 2 * (1 - darker));
  return (
    darker > SHADOW.darkest &&
    Math.abs(area.warmth - lit.warmth) < SHADOW.warmth * leeway &&
    Math.abs(area.greenness - lit.greenness) < SHADOW.greenness * leeway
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
