// The corner editor's rules. Points are fractions of the photo's width and height.
import type { Point, Quad } from "../../types/geometry";

/** A corner moves itself, and an edge moves the corners at both its ends. */
export type Handle = { name: string; corners: number[] };

export const WHOLE_IMAGE: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1]
];

export const HANDLES: Handle[] = [
  { name: "Top edge", corners: [0, 1] },
  { name: "Right edge", corners: [1, 2] },
  { name: "Bottom edge", corners: [2, 3] },
  { name: "Left edge", corners: [3, 0] },
  { name: "Top left corner", corners: [0] },
  { name: "Top right corner", corners: [1] },
  { name: "Bottom right corner", corners: [2] },
  { name: "Bottom left corner", corners: [3] }
];

/** How far each corner stays from the diagonal between its neighbours. */
const MIN_CLEARANCE = 0.03;
const STEPS = 200;

export function placeOf(quad: Quad, { corners }: Handle): Point {
  const mean = (axis: 0 | 1) => corners.reduce((sum, index) => sum + cornerOf(quad, index)[axis], 0) / corners.length;
  return [mean(0), mean(1)];
}

/** Moves a handle as far towards `shift` as it can go with the shape still convex and inside the photo. */
export function moveHandle(quad: Quad, handle: Handle, shift: Point): Quad {
  const [dx, dy] = handle.corners.length === 1 ? shift : acrossEdge(quad, handle, shift);
  const needed = Math.min(MIN_CLEARANCE, clearanceOf(quad)) - 1e-9;
  let reached = quad;
  // Step by step, so that a fast drag cannot jump over a crossed shape to a mirrored one.
  for (let step = 1; step <= STEPS; step++) {
    const share = step / STEPS;
    const next = quad.map(([x, y], index) =>
      handle.corners.includes(index) ? [shifted(x, dx * share), shifted(y, dy * share)] : [x, y]
    ) as Quad;
    if (!(clearanceOf(next) >= needed)) break;
    reached = next;
  }
  return reached;
}

/** The whole image is stored as null, which skips flattening. */
export function cropOf(quad: Quad) {
  return JSON.stringify(quad) === JSON.stringify(WHOLE_IMAGE) ? null : quad;
}

/** Negative for a shape that is crossed, dented or mirrored. */
function clearanceOf(quad: Quad) {
  return Math.min(
    ...quad.map(([x, y], index) => {
      const [fromX, fromY] = cornerOf(quad, index + 3);
      const [toX, toY] = cornerOf(quad, index + 1);
      return ((x - fromX) * (toY - fromY) - (y - fromY) * (toX - fromX)) / Math.hypot(toX - fromX, toY - fromY);
    })
  );
}

/** An edge keeps its direction, so only the part of the drag that crosses it counts. */
function acrossEdge(quad: Quad, { corners: [first = 0] }: Handle, [dx, dy]: Point): Point {
  const [fromX, fromY] = cornerOf(quad, first);
  const [toX, toY] = cornerOf(quad, first + 1);
  const [normalX, normalY] = [fromY - toY, toX - fromX];
  const share = (dx * normalX + dy * normalY) / (normalX ** 2 + normalY ** 2);
  return [normalX * share, normalY * share];
}

const cornerOf = (quad: Quad, index: number) => quad[index % 4] as Point;

/** Stays within the photo. A corner that was found out of frame may stay there, but goes no further out. */
function shifted(from: number, by: number) {
  return Math.min(Math.max(1, from), Math.max(Math.min(0, from), from + by));
}
