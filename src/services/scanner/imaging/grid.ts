// Operations on a page seen as a grid of cells, each about a millimetre wide on A4.
import type { Breathe, Size } from "./device";

export type Grid = Size & { breathe: Breathe };

export type Region = { cells: Int32Array; borderCells: number };

/** Take it apart at the top of a file: Metro turns each use of an import into a call, too slow for these loops. */
export const PACKING = { LUMA_SHIFT: 21 };
/** A crop often takes in a sliver of the desk, so this many cells count as the border. */
const RIM = 5;

/** A colour as one small integer that sorts by brightness: 8 bits of luma, then 7 each of red, green and blue. */
export function packColor(red: number, green: number, blue: number) {
  return (((red + 2 * green + blue) >> 2) << 21) | ((red >> 1) << 14) | ((green >> 1) << 7) | (blue >> 1);
}

export function channelsOf(color: number): [number, number, number] {
  return [((color >> 13) & 254) + 0.5, ((color >> 6) & 254) + 0.5, ((color << 1) & 254) + 0.5];
}

/** Each cell takes the highest, or lowest, value within `reach` cells of it. */
export async function spread(grid: Grid, values: Int32Array, toward: "highest" | "lowest", reach: number) {
  const { width, height } = grid;
  let result = values;
  for (let covered = 0; covered < reach;) {
    const step = Math.min(2 * covered + 1, reach - covered);
    result = sweep(result, toward === "highest", step, { lines: height, lineStride: width, length: width, stride: 1 });
    await grid.breathe();
    result = sweep(result, toward === "highest", step, { lines: width, lineStride: 1, length: height, stride: width });
    await grid.breathe();
    covered += step;
  }
  return result;
}

/** Fills dips up to twice `reach` wide, and leaves the outline of wider ones exactly where it was. */
export async function closeDips(grid: Grid, values: Int32Array, reach: number) {
  return spread(grid, await spread(grid, values, "highest", reach), "lowest", reach);
}

/** The connected regions of cells that are not zero in `open`, which is used up. */
export async function regionsOf({ width, height, breathe }: Grid, open: Uint8Array) {
  const regions: Region[] = [];
  const queue = new Int32Array(open.length);
  let end = 0;
  const visit = (cell: number) => {
    open[cell] = 0;
    queue[end++] = cell;
  };
  for (let seed = open.indexOf(1); seed >= 0; seed = open.indexOf(1, seed)) {
    const start = end;
    let borderCells = 0;
    visit(seed);
    for (let next = start; next < end; next++) {
      const cell = queue[next]!;
      const x = cell % width;
      if (x > 0 && open[cell - 1]) visit(cell - 1);
      if (x < width - 1 && open[cell + 1]) visit(cell + 1);
      if (cell >= width && open[cell - width]) visit(cell - width);
      if (cell < open.length - width && open[cell + width]) visit(cell + width);
      if (x < RIM || x >= width - RIM || cell < RIM * width || cell >= (height - RIM) * width) borderCells++;
      if ((next & 8191) === 0) await breathe();
    }
    regions.push({ cells: queue.subarray(start, end), borderCells });
  }
  return regions;
}

/** Replaces the colours where `known` is zero with a smooth continuation of those around them. */
export async function fillGaps(grid: Grid, colors: Int32Array, known: Int32Array): Promise<Int32Array> {
  const { width, height, breathe } = grid;
  if (!known.includes(0) || colors.length === 1) return colors;
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2), breathe };
  const coarse = new Int32Array(half.width * half.height);
  const coarseKnown = new Int32Array(coarse.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0, cell = y * width; x < width; x++, cell++) {
      if (!known[cell]) continue;
      const parent = (y >> 1) * half.width + (x >> 1);
      // Neighbours differ little, so any one of the four stands for them.
      coarse[parent] = colors[cell]!;
      coarseKnown[parent] = 1;
    }
    if ((y & 31) === 0) await breathe();
  }
  const around = await fillGaps(half, coarse, coarseKnown);
  const filled = colors.slice();
  for (let y = 0; y < height; y++) {
    const upper = Math.max(0, (y - 1) >> 1) * half.width;
    const lower = Math.min(half.height - 1, (y + 1) >> 1) * half.width;
    for (let x = 0, cell = y * width; x < width; x++, cell++) {
      if (known[cell]) continue;
      const left = Math.max(0, (x - 1) >> 1);
      const right = Math.min(half.width - 1, (x + 1) >> 1);
      const [a, b, c, d] = [
        around[upper + left]!,
        around[upper + right]!,
        around[lower + left]!,
        around[lower + right]!
      ];
      filled[cell] = packColor(meanAt(a, b, c, d, 14), meanAt(a, b, c, d, 7), meanAt(a, b, c, d, 0));
    }
    if ((y & 7) === 0) await breathe();
  }
  return filled;
}

/** The value below which `share` of a histogram's count lies. */
export function percentile(counts: Int32Array, share: number) {
  let remaining = counts.reduce((sum, count) => sum + count, 0) * share;
  return counts.findIndex((count) => (remaining -= count) <= 0);
}

function meanAt(a: number, b: number, c: number, d: number, shift: number) {
  return (((a >> shift) & 127) + ((b >> shift) & 127) + ((c >> shift) & 127) + ((d >> shift) & 127) + 1) >> 1;
}

type Direction = { lines: number; lineStride: number; length: number; stride: number };

function sweep(values: Int32Array, highest: boolean, step: number, { lines, lineStride, length, stride }: Direction) {
  const result = new Int32Array(values.length);
  const jump = step * stride;
  for (let line = 0; line < lines; line++) {
    const first = line * lineStride;
    const last = first + (length - 1) * stride;
    for (let cell = first; cell <= last; cell += stride) {
      const before = values[cell - jump < first ? first : cell - jump]!;
      const after = values[cell + jump > last ? last : cell + jump]!;
      const own = values[cell]!;
      const other = before > after === highest ? before : after;
      result[cell] = other > own === highest ? other : own;
    }
  }
  return result;
}
