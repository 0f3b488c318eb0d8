import type { Point, Quad } from "../../../types/geometry";

/** The endless line through two points. */
export type Line = [Point, Point];

/** Positive when `a`, `b`, `c` turn clockwise on the screen. Its size is twice their triangle's area. */
export function turn(a: Point, b: Point, c: Point) {
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
}

export function areaOf([a, b, c, d]: Quad) {
  return (turn(a, b, c) + turn(a, c, d)) / 2;
}

export function lengthOf([a, b]: Line) {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

export function sidesOf(quad: Quad) {
  return quad.map((corner, index): Line => [corner, quad[(index + 1) % 4]!]);
}

export function crossing([a, b]: Line, [c, d]: Line): Point {
  const share = turn(c, d, a) / (turn(c, d, a) - turn(c, d, b));
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

/** The corners where four sides meet, or null unless they go clockwise round a convex shape. */
export function quadOf(sides: Line[]): Quad | null {
  const quad = sides.map((side, index) => crossing(sides.at(index - 1)!, side)) as Quad;
  return quad.every((corner, index) => turn(quad.at(index - 2)!, quad.at(index - 1)!, corner) > 0) ? quad : null;
}

/** The same side, with its start and end moved that far towards the inside of a clockwise shape. */
export function movedInward(side: Line, atStart: number, atEnd: number): Line {
  const [a, b] = side;
  const length = lengthOf(side);
  const [x, y] = [(a[1] - b[1]) / length, (b[0] - a[0]) / length];
  return [
    [a[0] + x * atStart, a[1] + y * atStart],
    [b[0] + x * atEnd, b[1] + y * atEnd]
  ];
}

/** The smallest rectangle that holds a shape and lies along one of its sides, widened by `margin` of its size. */
export function rectangleRound(quad: Quad, margin: number): Quad {
  const rectangles = sidesOf(quad).map((side) => {
    const [x, y] = [(side[1][0] - side[0][0]) / lengthOf(side), (side[1][1] - side[0][1]) / lengthOf(side)];
    const pad = margin * Math.sqrt(areaOf(quad));
    const span = (places: number[]) => [Math.min(...places) - pad, Math.max(...places) + pad] as const;
    const [left, right] = span(quad.map((corner) => corner[0] * x + corner[1] * y));
    const [top, bottom] = span(quad.map((corner) => corner[1] * x - corner[0] * y));
    const at = (along: number, across: number): Point => [along * x - across * y, along * y + across * x];
    return [at(left, top), at(right, top), at(right, bottom), at(left, bottom)] as Quad;
  });
  return rectangles.reduce((best, rectangle) => (areaOf(rectangle) < areaOf(best) ? rectangle : best));
}

/** `along` runs from 0 at a side's start to 1 at its end. */
export type Offset = { along: number; offset: number; weight: number };

/** The straight line that best fits the offsets, as its offset at each end. It leans to zero where they say little. */
export function fitOffsets(samples: Offset[]): [atStart: number, atEnd: number] {
  let [total, alongs, squares, offsets, products] = [1e-6, 0, 0, 0, 0];
  for (const { along, offset, weight } of samples) {
    total += weight;
    alongs += weight * along;
    squares += weight * along * along;
    offsets += weight * offset;
    products += weight * along * offset;
  }
  const slope = (products - (alongs * offsets) / total) / (squares - (alongs * alongs) / total + total * 0.001);
  const atStart = (offsets - slope * alongs) / total;
  return [atStart, atStart + slope];
}
