import type { PageRecipe } from "../engine";
import type { Breathe, Size } from "./device";
import { LUMA_SHIFT } from "./grid";
import type { Lighting } from "./lighting";

/** Four numbers a cell: a gain for red, green and blue, and a level to take off. A filter is nothing more. */
export type ToneMap = Size & { values: Float32Array };

/** Shares of the paper's brightness that become pure white. */
const PAPER_WHITE = 0.9;
const PICTURE_WHITE = 0.98;
const CARD_WHITE = 1.03;
const PICTURE_BLACK = 0.04;
const MAX_BLACK = 0.6;
/** How far from ink towards paper the line between black and white is drawn. */
const THRESHOLD = 0.6;
const MAX_THRESHOLD = 0.86;
/** A box darker than this share of the paper stays black, so that white lettering on it survives. */
const DARKEST_GROUND = 0.62;
const WIPED = -4000;

export async function toneMapFor(lighting: Lighting, recipe: PageRecipe, breathe: Breathe): Promise<ToneMap> {
  const { width, height, fringe } = lighting;
  const values = new Float32Array(width * height * 4);
  const setCell = recipe.filter === "bw" ? thresholds(lighting, values) : levels(lighting, values, recipe);
  for (let cell = 0; cell < fringe.length; cell++) {
    setCell(cell);
    if (fringe[cell] && recipe.docType !== "idCard") values[cell * 4 + 3] = WIPED;
    if ((cell & 4095) === 0) await breathe();
  }
  return { width, height, values };
}

/** Divides by the light, then stretches from the page's own ink to its paper. Pictures keep their tones. */
function levels({ light, paper, usualInk }: Lighting, values: Float32Array, { docType }: PageRecipe) {
  // A card's tint and fine background pattern are part of the document.
  const isCard = docType === "idCard";
  const inkBlack = Math.min(MAX_BLACK, 0.1 + (usualInk / 100) * 0.75);
  return (cell: number) => {
    const color = light[cell]!;
    const onPaper = paper[cell] && !isCard;
    const black = onPaper ? inkBlack : PICTURE_BLACK;
    const stretch = 255 / ((onPaper ? PAPER_WHITE : isCard ? CARD_WHITE : PICTURE_WHITE) - black);
    const luma = (color >> LUMA_SHIFT) + 1;
    values[cell * 4] = stretch / (isCard ? luma : ((color >> 13) & 254) + 1);
    values[cell * 4 + 1] = stretch / (isCard ? luma : ((color >> 6) & 254) + 1);
    values[cell * 4 + 2] = stretch / (isCard ? luma : ((color << 1) & 254) + 1);
    values[cell * 4 + 3] = stretch * black;
  };
}

/** Puts middle grey on a threshold between the nearby ink and what it is printed on. */
function thresholds({ light, ground, ink, usualInk }: Lighting, values: Float32Array) {
  // On a page of strong print, anything much paler is the other side showing through.
  const highest = Math.min(MAX_THRESHOLD, 0.72 + usualInk / 400);
  return (cell: number) => {
    const behind = Math.max(ground[cell]! >> LUMA_SHIFT, (light[cell]! >> LUMA_SHIFT) * DARKEST_GROUND, 1);
    const threshold = Math.min(highest, THRESHOLD + (ink[cell]! / 100) * (1 - THRESHOLD));
    const stretch = 255 / (1 - threshold);
    values[cell * 4] = values[cell * 4 + 1] = values[cell * 4 + 2] = stretch / behind;
    values[cell * 4 + 3] = stretch * threshold - 128;
  };
}
