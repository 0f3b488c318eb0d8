import type { Pixels } from "../../../types/geometry";
import { featuresOf } from "./features";
import { fitOffsets, type Line, movedInward } from "./lines";
import layers from "./models/edge.json";
import { type Breathe, predict } from "./network";
import { patchOf } from "./patch";

export type Edge = {
  line: Line;
  /** From 0 to 1: how much of the line's length the paper's edge was seen along. */
  support: number;
};

/** A line across a strip, as its row at each end. */
type Rows = [atStart: number, atEnd: number];

const ROWS = 48;
const COLUMNS = 16;
/** Keeps a stretch hidden by a thumb or a pen from ruling a line out. */
const HIDDEN_CHANCE = 0.02;
/** Cutting off print is the worst result, so a line deep inside the guess needs more evidence. */
const INWARD_COST = 0.03;
/** A crumpled edge is cropped this many times its waviness further in, which leaves less desk showing. */
const WAVY_INSET = 1.5;
/** In rows: the spread that even a straight edge has. */
const CRISP_SPREAD = 0.8;
const BAND_ROWS = 3;
const MIN_SUPPORT = 0.12;

/** Finds the paper's edge within `reach` pixels of a side. Where none shows, the side stays as it is. */
export async function findEdge(photo: Pixels, side: Line, reach: number, breathe: Breathe): Promise<Edge> {
  const [inner, outer] = [movedInward(side, reach, reach), movedInward(side, -reach, -reach)];
  const strip = await patchOf(photo, [...outer, inner[1], inner[0]], COLUMNS, ROWS, breathe);
  const { logits } = await predict(layers, featuresOf(strip), breathe);
  const chances = chancesByColumn(logits);
  const { rows, support, spread } = centred(chances, centred(chances, likeliestLine(chances)).rows);
  if (support < MIN_SUPPORT) return { line: side, support };
  const inset = WAVY_INSET * Math.max(0, spread - CRISP_SPREAD);
  const inward = (row: number) => (((row + inset) * 2) / ROWS - 1) * reach;
  return { line: movedInward(side, inward(rows[0]), inward(rows[1])), support };
}

/** For each column, the chance that the edge is in each row. What is missing from 1 is the chance that it is in none. */
function chancesByColumn(logits: Float32Array) {
  return Array.from({ length: COLUMNS }, (_, column) => {
    const odds = new Float64Array(ROWS).map((_, row) => Math.exp(logits[row * COLUMNS + column]!));
    const total = odds.reduce((sum, value) => sum + value, 1);
    return odds.map((value) => value / total);
  });
}

function likeliestLine(chances: Float64Array[]): Rows {
  const scores = chances.map((column) =>
    column.map((chance, row) =>
      Math.log(HIDDEN_CHANCE + chance + 0.7 * ((column[row - 1] ?? 0) + (column[row + 1] ?? 0)))
    )
  );
  let best: Rows = [ROWS / 2, ROWS / 2];
  let bestScore = -Infinity;
  for (let start = 1; start < ROWS; start += 2) {
    for (let end = Math.max(1, start - 30); end < Math.min(ROWS, start + 31); end += 2) {
      let score = -INWARD_COST * (Math.max(0, start - ROWS / 2) ** 2 + Math.max(0, end - ROWS / 2) ** 2);
      for (let column = 0; column < COLUMNS; column++) {
        score += scores[column]![(start + (end - start) * alongAt(column)) | 0]!;
      }
      if (score > bestScore) [best, bestScore] = [[start, end], score];
    }
  }
  return best;
}

/** Fits the line to the middle of the chances near it, to a fraction of a row. */
function centred(chances: Float64Array[], [start, end]: Rows) {
  let squares = 0;
  const samples = chances.map((column, index) => {
    const along = alongAt(index);
    const expected = start + (end - start) * along;
    let [weight, moment] = [0, 0];
    for (let row = Math.round(expected) - BAND_ROWS; row < Math.round(expected) + BAND_ROWS; row++) {
      const chance = column[row] ?? 0;
      weight += chance;
      moment += chance * (row + 0.5 - expected);
      squares += chance * (row + 0.5 - expected) ** 2;
    }
    return { along, weight, offset: moment / (weight + 1e-9) };
  });
  const [atStart, atEnd] = fitOffsets(samples);
  const rows: Rows = [start + atStart, end + atEnd];
  const total = samples.reduce((sum, { weight }) => sum + weight, 1e-9);
  return { rows, support: total / COLUMNS, spread: Math.sqrt(squares / total) };
}

function alongAt(column: number) {
  return (column + 0.5) / COLUMNS;
}
