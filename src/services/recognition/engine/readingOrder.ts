import { weightedMedian, type Strip } from "./planes";

type Line = Strip & { text: string };

/** A line as it lies once the page is turned upright. */
type Placed<T> = { line: T; left: number; right: number; y: number; slope: number };

/** Columns of prose have at least this many lines, of at least this many words. A table's cells are shorter. */
const COLUMN_LINES = 5;
const PROSE_WORDS = 4;

/** Row by row from the text's own top, except that columns of prose are read one after the other. */
export function inReadingOrder<T extends Line>(lines: T[]) {
  const turn = weightedMedian(
    lines,
    (line) => line.angle,
    (line) => line.length
  );
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const placed = lines.map((line) => {
    const x = line.x * cos + line.y * sin;
    const slope = Math.abs(line.angle - turn) < 0.2 ? line.angle - turn : 0;
    return { line, left: x - line.length / 2, right: x + line.length / 2, y: line.y * cos - line.x * sin, slope };
  });
  return blocksOf(placed)
    .flatMap(rowsOf)
    .flatMap((row) => row.map(({ line }, index) => ({ line, continuesRow: index > 0 })));
}

function blocksOf<T extends Line>(lines: Placed<T>[]): Placed<T>[][] {
  const prose = lines.filter(({ line }) => line.text.split(" ").length >= PROSE_WORDS);
  for (const { left, line } of prose) {
    const gutter = left + line.thickness / 2;
    const isLeft = ({ right }: Placed<T>) => right <= gutter;
    const isRight = (other: Placed<T>) => other.left >= gutter - line.thickness;
    const [before, after] = [prose.filter(isLeft), prose.filter(isRight)];
    if (Math.min(before.length, after.length) < COLUMN_LINES) continue;
    // Lines that cross the gutter, such as headings, cut the page into bands.
    const cuts = lines.filter((other) => !isLeft(other) && !isRight(other)).map(({ y }) => y);
    const y = weightedMedian(
      after,
      (other) => other.y,
      () => 1
    );
    const top = Math.max(...cuts.filter((cut) => cut < y));
    const bottom = Math.min(...cuts.filter((cut) => cut >= y));
    const inBand = (other: Placed<T>) => other.y > top && other.y < bottom;
    const band = lines.filter(inBand);
    const [first, second] = [band.filter(isLeft), band.filter((other) => !isLeft(other))];
    const isProse = (column: Placed<T>[]) =>
      column.filter((other) => prose.includes(other)).length >= Math.max(COLUMN_LINES, 0.6 * column.length);
    if (!isProse(first) || !isProse(second)) continue;
    const [above, below] = [lines.filter((other) => other.y <= top), lines.filter((other) => other.y >= bottom)];
    return [above, first, second, below].flatMap(blocksOf);
  }
  return [lines];
}

/** From the left, each line joins the row whose last piece points most nearly at it. */
function rowsOf<T extends Line>(lines: Placed<T>[]) {
  const rows: Placed<T>[][] = [];
  for (const next of [...lines].sort((a, b) => a.left - b.left)) {
    const misses = rows.map((row) => missBetween(row.at(-1)!, next));
    const least = Math.min(...misses);
    if (least < 0.55) rows[misses.indexOf(least)]?.push(next);
    else rows.push([next]);
  }
  const level = (row: Placed<T>[]) => row.reduce((sum, { y }) => sum + y, 0) / row.length;
  return rows.sort((a, b) => level(a) - level(b));
}

/** How far `next` lies above or below the run of `last`, in line thicknesses. */
function missBetween(last: Placed<Line>, next: Placed<Line>) {
  const thickness = Math.min(last.line.thickness, next.line.thickness);
  if (next.left < last.right - thickness) return Infinity;
  const end = last.y + (last.slope * last.line.length) / 2;
  const start = next.y - (next.slope * next.line.length) / 2;
  return Math.abs(end - start) / thickness;
}
