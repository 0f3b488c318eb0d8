import type { Pixels, Quad } from "../../../types/geometry";
import type { Breathe } from "./network";

/** Where each of a cell's eight samples falls down the cell. They are evenly spread across it. */
const STAGGER = [0, 4, 2, 6, 1, 5, 3, 7].map((eighth) => (eighth + 0.5) / 8);
const FRACTION_BITS = 12;

/** A parallelogram of the photo, straightened. Past the photo's edge, the edge's pixels repeat. */
export async function patchOf(
  { data: source, width, height }: Pixels,
  [[left, top], [right, topRight], , [bottomLeft, bottom]]: Quad,
  columns: number,
  rows: number,
  breathe: Breathe
): Promise<Pixels> {
  const [rowX, rowY] = [(bottomLeft - left) / rows, (bottom - top) / rows];
  const [stepX, stepY] = [fixed(rowX), fixed(rowY)];
  const taps = columns * STAGGER.length;
  const sums = new Int32Array(rows * columns * 4);
  const [end, stride] = [sums.length, columns * 4];

  function addTap(tap: number) {
    const across = (tap + 0.5) / taps;
    const down = STAGGER[tap % STAGGER.length]!;
    let x = fixed(left + (right - left) * across + rowX * down);
    let y = fixed(top + (topRight - top) * across + rowY * down);
    for (let at = (tap >> 3) * 4; at < end; at += stride, x += stepX, y += stepY) {
      const column = x >> FRACTION_BITS;
      const row = y >> FRACTION_BITS;
      const nearestColumn = column < 0 ? 0 : column < width ? column : width - 1;
      const from = ((row < 0 ? 0 : row < height ? row : height - 1) * width + nearestColumn) * 4;
      sums[at]! += source[from]!;
      sums[at + 1]! += source[from + 1]!;
      sums[at + 2]! += source[from + 2]!;
    }
  }

  for (let tap = 0; tap < taps; tap++) {
    addTap(tap);
    if (tap % 64 === 0) await breathe();
  }
  const data = new Uint8Array(end);
  for (let at = 0; at < end; at++) data[at] = (sums[at]! + 4) >> 3;
  return { data, width: columns, height: rows };
}

function fixed(value: number) {
  return Math.round(value * (1 << FRACTION_BITS)) | 0;
}
