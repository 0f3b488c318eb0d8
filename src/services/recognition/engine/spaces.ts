// The recogniser was trained mostly on Chinese, and drops most spaces. The paper between two characters tells more.
import { weightedMedian, type Plane } from "./planes";

/** A character at `x` pixels along its line, with the network's chance that a space comes before it. */
export type Sign = { character: string; chance: number; x: number; spaceChance: number };

type Clues = ReturnType<typeof cluesOf>[number];

const INK = 150;
const NARROW = /[Il1i|!]/;
const STOP = /[.,:;')]/;

/** A logistic regression, fitted to the words of public receipts and of printed pages. */
const WEIGHTS: Record<keyof Clues, number> = {
  base: -0.08,
  network: 1.43,
  paper: 4.57,
  paperOverUsual: 3.45,
  distance: 1.87,
  narrow: -0.64,
  afterStop: 1.29,
  beforeStop: 0.96,
  inNumber: -6.32,
  atDash: 0.89,
  atCapital: 0.79
};

/** `thickness` is the line's own thickness, measured in pixels along `line`. */
export function withSpaces(signs: Sign[], line: Plane, thickness: number) {
  const clues = cluesOf(signs, line, thickness);
  const isSpace = (gap: Clues) =>
    Object.entries(gap).reduce((sum, [name, clue]) => sum + WEIGHTS[name as keyof Clues] * clue, 0) > 0;
  return signs.map(({ character }, index) => (index > 0 && isSpace(clues[index - 1]!) ? " " : "") + character).join("");
}

function cluesOf(signs: Sign[], line: Plane, thickness: number) {
  const runs = paperRuns(line);
  const gaps = signs.slice(1).map((next, index) => {
    const sign = signs[index]!;
    const between = runs.filter(({ middle }) => middle >= sign.x && middle < next.x);
    return { sign, next, paper: Math.max(0, ...between.map(({ width }) => width)), distance: next.x - sign.x };
  });
  const usual = (key: "paper" | "distance") =>
    weightedMedian(
      gaps,
      (gap) => gap[key],
      () => 1
    );
  const usualPaper = gaps.length > 2 ? usual("paper") : 0.08 * thickness;
  const usualDistance = gaps.length > 2 ? usual("distance") : 0.4 * thickness;
  return gaps.map(({ sign, next, paper, distance }, index) => {
    const pair = sign.character + next.character;
    return {
      base: 1,
      network: Math.log(next.spaceChance + 0.001),
      paper: Math.min(0.8, paper / thickness),
      paperOverUsual: Math.min(1.5, (paper - usualPaper) / usualDistance),
      distance: Math.min(2.5, distance / usualDistance),
      narrow: Number(NARROW.test(sign.character)) + Number(NARROW.test(next.character)),
      afterStop: Number(STOP.test(sign.character)),
      beforeStop: Number(STOP.test(next.character)),
      inNumber: Number(/\d[.,:]\d|.\d[.,]/.test((signs[index - 1]?.character ?? " ") + pair)),
      atDash: Number(/[-/]/.test(pair)),
      atCapital: Number(/[a-z][A-Z\d]/.test(pair))
    };
  });
}

/** The stretches of columns without ink. The top and bottom are left out: they may hold bits of the next lines. */
function paperRuns({ data, width, height }: Plane) {
  const runs: { middle: number; width: number }[] = [];
  let start = 0;
  for (let x = 0; x <= width; x++) {
    let inked = x === width;
    for (let y = Math.round(0.2 * height); y < 0.85 * height && !inked; y++) inked = data[y * width + x]! < INK;
    if (!inked) continue;
    if (x > start) runs.push({ middle: (start + x) / 2, width: x - start });
    start = x + 1;
  }
  return runs;
}
