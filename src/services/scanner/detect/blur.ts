import type { Pixels, Point, Quad } from "../../../types/geometry";
import { createPacer } from "../../pacing";
import type { PhotoSampler } from "./photoSampler";

/** How far the brightness ranges along a short run of pixels, and the most it changes from one to the next. */
type Run = { range: number; steepest: number };

const WHOLE: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1]
];
/** A shaken camera smears one direction and leaves the one across it sharp. */
const DIRECTIONS: Point[] = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1]
];
const GRID = 36;
const RUN_LENGTH = 14;
const MIN_RANGE = 16;
const MIN_RUNS = 8;
const MIN_SHARPNESS = 0.32;

/** Whether the print on the page is too soft to read well. `page` is what `findPage` gave. A blank page is not blurred. */
export async function looksBlurred(photo: PhotoSampler, page: Quad | null): Promise<boolean> {
  const pixels = await photo.pixelsAt(1024);
  const breathe = createPacer();
  const starts = gridWithin(page ?? WHOLE, pixels);
  for (const [dx, dy] of DIRECTIONS) {
    await breathe();
    const runs = starts.map((start) => measureRun(pixels.data, start, (dy * pixels.width + dx) * 4));
    // A diagonal step is longer, so it holds more of an edge.
    if (sharpnessOf(runs) < MIN_SHARPNESS * Math.sqrt(Math.hypot(dx, dy))) return true;
  }
  return false;
}

/** Byte offsets of green samples, spread over the page but clear of its edges and the photo's. */
function gridWithin([a, b, c, d]: Quad, { width, height }: Pixels) {
  const starts = [];
  for (let index = 0; index < GRID * GRID; index++) {
    const across = 0.06 + (0.86 * (index % GRID)) / GRID;
    // Each row slopes, so that the grid cannot fall between the lines of print.
    const down = 0.06 + (0.86 * index) / (GRID * GRID);
    const place = (axis: 0 | 1) =>
      (a[axis] * (1 - across) + b[axis] * across) * (1 - down) + (d[axis] * (1 - across) + c[axis] * across) * down;
    const x = Math.floor(place(0) * width);
    const y = Math.floor(place(1) * height);
    if (x >= RUN_LENGTH && x < width - RUN_LENGTH && y >= 0 && y < height - RUN_LENGTH)
      starts.push((y * width + x) * 4 + 1);
  }
  return starts;
}

function measureRun(data: Uint8Array, start: number, step: number): Run {
  let previous = data[start]!;
  let darkest = previous;
  let lightest = previous;
  let steepest = 0;
  for (let index = 1; index < RUN_LENGTH; index++) {
    const level = data[start + index * step]!;
    if (level < darkest) darkest = level;
    if (level > lightest) lightest = level;
    steepest = Math.max(steepest, level - previous, previous - level);
    previous = level;
  }
  return { range: lightest - darkest, steepest };
}

/** The share of an edge's contrast that comes in one pixel, over the boldest print, where noise matters least. */
function sharpnessOf(runs: Run[]) {
  const printed = runs.filter(({ range }) => range >= MIN_RANGE).sort((a, b) => b.range - a.range);
  if (printed.length < MIN_RUNS) return 1;
  const boldest = printed.slice(0, Math.max(MIN_RUNS, printed.length / 2));
  return boldest.reduce((sum, { range, steepest }) => sum + steepest / range, 0) / boldest.length;
}
