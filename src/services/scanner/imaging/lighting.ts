import type { Breathe, Size } from "./device";
import { findFringe } from "./fringe";
import { closeDips, fillGaps, PACKING, packColor, percentile, spread, type Grid } from "./grid";
import { findPaper, smoothCells } from "./paper";
import type { Outline } from "./perspective";
import type { Photo } from "./photo";
import { spillLevels } from "./pictures";
import { findShadowEdges, type ShadowEdge } from "./shadowEdges";
import { areaOf, scaled } from "./sizes";

/** What is known of each cell of a page. Previews and the saved page are toned from the same one. */
export type Lighting = Size & {
  /** The colour that bare paper has, or would have, here. */
  light: Int32Array;
  /** The colour behind the text: paper, or a tinted box. */
  ground: Int32Array;
  /** 1 on paper, 0 in pictures. */
  paper: Int32Array;
  /** The darkest print nearby, in hundredths of the ground's brightness. */
  ink: Int32Array;
  /** The same, for most of the page's print. */
  usualInk: number;
  /** How far the grain of the paper and the camera's noise dip below the ground, in hundredths. */
  grain: number;
  /** The luma of the paper around any print, however large. */
  brim: Uint8Array;
  /** 1 on slivers of the desk. */
  fringe: Uint8Array;
  shadowEdges: ShadowEdge[];
};

const { LUMA_SHIFT } = PACKING;
const CELLS = 64_000;
const MIN_SIDE = 16;
/** Strokes up to twice this many cells wide count as text. */
const STROKE_REACH = 3;
const PALEST_INK = 88;

export async function measureLighting(photo: Photo, outline: Outline, breathe: Breathe): Promise<Lighting> {
  const size = scaled(outline.size, Math.sqrt(CELLS / areaOf(outline.size)));
  const grid = { width: Math.max(MIN_SIDE, size.width), height: Math.max(MIN_SIDE, size.height), breathe };
  const { colors, darkest } = await sampleCells(photo, outline, grid);
  const bare = await closeDips(grid, colors, STROKE_REACH);
  const relief = { ground: bare, brim: await spillLevels(grid, bare), smooth: await smoothCells(grid, bare) };
  const found = await findPaper(grid, relief);
  const paper = found && !isScenery(found, bare, darkest) ? found : null;
  const ground = await erringDark(grid, bare, relief.smooth);
  const light = paper ? await fillGaps(grid, ground, paper) : evenLight(bare);
  return {
    width: grid.width,
    height: grid.height,
    light,
    ground,
    brim: relief.brim,
    paper: paper ?? new Int32Array(bare.length),
    ...(await measureInk(grid, darkest, ground)),
    shadowEdges: paper ? await findShadowEdges(grid, bare, ground, paper) : [],
    fringe: outline.cropped && paper ? findFringe(grid, darkest, light) : new Uint8Array(bare.length)
  };
}

/** Four samples a cell: their mean colour, and the green of the darkest. */
async function sampleCells(photo: Photo, outline: Outline, grid: Grid) {
  const colors = new Int32Array(areaOf(grid));
  const darkest = new Int32Array(colors.length);
  const { data, width } = await photo.flatten(outline, scaled(grid, 2), grid.breathe, 2);
  for (let y = 0, cell = 0; y < grid.height; y++) {
    for (let x = 0, a = y * width * 8; x < grid.width; x++, cell++, a += 8) {
      const b = a + width * 4;
      colors[cell] = packColor(
        (data[a]! + data[a + 4]! + data[b]! + data[b + 4]!) >> 2,
        (data[a + 1]! + data[a + 5]! + data[b + 1]! + data[b + 5]!) >> 2,
        (data[a + 2]! + data[a + 6]! + data[b + 2]! + data[b + 6]!) >> 2
      );
      darkest[cell] = Math.min(data[a + 1]!, data[a + 5]!, data[b + 1]!, data[b + 5]!);
    }
    if ((y & 15) === 0) await grid.breathe();
  }
  return { colors, darkest };
}

/** A sky or a wall passes for paper, but it fills only part of the picture and has next to nothing written on it. */
function isScenery(paper: Int32Array, bare: Int32Array, darkest: Int32Array) {
  let [paperCells, printedCells] = [0, 0];
  for (let cell = 0; cell < paper.length; cell++) {
    if (!paper[cell]) continue;
    paperCells++;
    if (darkest[cell]! < (bare[cell]! >> LUMA_SHIFT) * 0.7) printedCells++;
  }
  return paperCells < paper.length * 0.5 && printedCells < paperCells * 0.06;
}

/** Cells are too coarse to follow a hard shadow's edge. Moving it a cell into the light keeps it from showing. */
async function erringDark(grid: Grid, ground: Int32Array, smooth: Uint8Array) {
  const lowest = await spread(grid, ground, "lowest", 1);
  for (let cell = 0; cell < lowest.length; cell++) if (smooth[cell]) lowest[cell] = ground[cell]!;
  return lowest;
}

/** With no paper to go by, as on a dark business card, only the exposure is corrected. */
function evenLight(ground: Int32Array) {
  const counts = new Int32Array(256);
  for (let cell = 0; cell < ground.length; cell += 3) counts[ground[cell]! >> LUMA_SHIFT]!++;
  const level = Math.max(170, percentile(counts, 0.995));
  return new Int32Array(ground.length).fill(packColor(level, level, level));
}

async function measureInk(grid: Grid, darkest: Int32Array, ground: Int32Array) {
  const depths = new Int32Array(darkest.length);
  for (let cell = 0; cell < depths.length; cell++)
    depths[cell] = (100 * darkest[cell]!) / ((ground[cell]! >> LUMA_SHIFT) + 1);
  await grid.breathe();
  const ink = await spread(grid, depths, "lowest", 3);
  const blank = new Int32Array(101);
  for (let cell = 0; cell < ink.length; cell++) if (ink[cell]! > 75) blank[Math.min(100, depths[cell]!)]!++;
  const grain = Math.min(10, 100 - (percentile(blank, 0.25) || 96));
  await grid.breathe();
  const palest = PALEST_INK - 2 * grain;
  const printed = new Int32Array(100);
  for (let cell = 0; cell < ink.length; cell++) if (depths[cell]! < palest) printed[ink[cell]!]!++;
  return { ink, usualInk: percentile(printed, 0.5), grain };
}
