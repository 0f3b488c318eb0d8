import type { Point, Quad } from "../../../types/geometry";
import { crossing, fitOffsets, lengthOf, movedInward, type Offset, quadOf, sidesOf, turn } from "./lines";

type Boundary = { point: Point; onFrame: boolean }[];

/** Where the mask stops at the photo's frame, the page may well go on. */
const FRAME_WEIGHT = 0.05;
/** In cells: how far from a side a point still has half its say, round by round. */
const TOLERANCES = [3, 1.5, 0.8];

/** The four-sided shape, clockwise and in cells, of the largest patch of positive logits in a square map. */
export function quadOfMask(logits: Float32Array, size: number): Quad | null {
  const boundary = boundaryOf(largestPatch(logits, size), logits, size);
  let quad = enclosingQuad(hullOf(boundary.map(({ point }) => point)));
  for (const tolerance of TOLERANCES) quad &&= fitSides(quad, boundary, tolerance);
  return quad;
}

const STEPS: Point[] = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1]
];

function largestPatch(logits: Float32Array, size: number) {
  const seen = new Uint8Array(logits.length);
  let largest: number[] = [];
  for (let start = 0; start < logits.length; start++) {
    if (seen[start] || logits[start]! <= 0) continue;
    const patch: number[] = [];
    const visit = (cell: number) => {
      if (seen[cell] !== 0 || logits[cell]! <= 0) return;
      seen[cell] = 1;
      patch.push(cell);
    };
    visit(start);
    for (const cell of patch) {
      if (cell % size > 0) visit(cell - 1);
      if (cell % size < size - 1) visit(cell + 1);
      visit(cell - size);
      visit(cell + size);
    }
    if (patch.length > largest.length) largest = patch;
  }
  return largest;
}

/** The places between cells where the logit passes through zero. */
function boundaryOf(patch: number[], logits: Float32Array, size: number) {
  const boundary: Boundary = [];
  for (const [dx, dy] of STEPS) {
    for (const cell of patch) {
      const x = cell % size;
      const y = (cell - x) / size;
      const onFrame = x + dx < 0 || x + dx >= size || y + dy < 0 || y + dy >= size;
      const beyond = onFrame ? -logits[cell]! : logits[cell + dy * size + dx]!;
      if (beyond > 0) continue;
      const share = logits[cell]! / (logits[cell]! - beyond);
      boundary.push({ point: [x + 0.5 + dx * share, y + 0.5 + dy * share], onFrame });
    }
  }
  return boundary;
}

function hullOf(points: Point[]) {
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [sorted, [...sorted].reverse()].flatMap((run) => {
    const chain: Point[] = [];
    for (const point of run) {
      while (chain.length > 1 && turn(chain.at(-2)!, chain.at(-1)!, point) <= 1e-6) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  });
}

/** Drops one side at a time, by extending its neighbours, always the one that adds the least area. */
function enclosingQuad(hull: Point[]) {
  let corners = hull;
  while (corners.length > 4) {
    let best: { index: number; apex: Point; added: number } | undefined;
    for (let index = 0; index < corners.length; index++) {
      const [start, end] = [corners.at(index - 2)!, corners.at(index - 1)!];
      const apex = crossing([corners.at(index - 3)!, start], [end, corners[index]!]);
      const added = turn(start, apex, end);
      if (added >= 0 && added < (best?.added ?? Infinity)) best = { index, apex, added };
    }
    if (!best) return null;
    corners = [best.apex, ...[...corners.slice(best.index), ...corners.slice(0, best.index)].slice(0, -2)];
  }
  return corners.length === 4 ? (corners as Quad) : null;
}

/** Moves each side onto the points nearest it, giving little say to bumps and dents. */
function fitSides(quad: Quad, boundary: Boundary, tolerance: number) {
  const sides = sidesOf(quad).map((line) => ({ line, length: lengthOf(line), samples: [] as Offset[] }));
  for (const { point, onFrame } of boundary) {
    const offsets = sides.map(({ line, length }) => turn(line[0], line[1], point) / length);
    const offset = Math.min(...offsets);
    const { line, length, samples } = sides[offsets.indexOf(offset)]!;
    const [a, b] = line;
    const along = ((point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1])) / length ** 2;
    samples.push({ along, offset, weight: (onFrame ? FRAME_WEIGHT : 1) / (1 + (offset / tolerance) ** 2) });
  }
  return quadOf(sides.map(({ line, samples }) => movedInward(line, ...fitOffsets(samples))));
}
