import type { PageRecipe } from "../engine";
import type { Breathe, Size } from "./device";
import { cardCorners } from "./fringe";
import { PACKING } from "./grid";
import type { Lighting } from "./lighting";

/** Four numbers a cell: a gain for red, green and blue, and a level to take off. A filter is little more. */
export type ToneMap = Size & { values: Float32Array; grainy: boolean };

const { LUMA_SHIFT } = PACKING;
/** Shares of the paper's brightness that become pure black and pure white. */
const PICTURE = { black: 0.04, white: 0.98 };
const CARD_TONES = { black: 0.12, white: 1.02 };
/** How far from ink towards paper the line between black and white is drawn. */
const THRESHOLD = 0.56;
/** A box darker than this share of the paper stays black, so that white lettering on it survives. */
const DARKEST_GROUND = 0.62;
const NOTICEABLE_GRAIN = 3;
const WIPED = -4000;

export async function toneMapFor(lighting: Lighting, recipe: PageRecipe, breathe: Breathe): Promise<ToneMap> {
  const { width, height } = lighting;
  const values = new Float32Array(width * height * 4);
  const isCard = recipe.docType === "idCard";
  const setCell = (recipe.filter === "bw" ? thresholds : isCard ? cardLevels : levels)(lighting, values);
  const fringe = isCard && recipe.corners ? cardCorners(lighting) : lighting.fringe;
  for (let cell = 0; cell < fringe.length; cell++) {
    setCell(cell);
    if (fringe[cell]) values[cell * 4 + 3] = WIPED;
    if ((cell & 4095) === 0) await breathe();
  }
  return { width, height, values, grainy: lighting.grain >= NOTICEABLE_GRAIN };
}

/** Divides by the light, then stretches from the page's own ink to its paper. Pictures keep their tones. */
function levels({ light, paper, usualInk, grain }: Lighting, values: Float32Array) {
  // Beside strong print, faint marks are stains or the other side showing through. On a faded receipt they are the print.
  const white = Math.min(0.87 + usualInk / 1000, 0.95 - grain / 100);
  const onPaper = { black: Math.min(white - 0.24, 0.1 + usualInk / 125), white };
  return (cell: number) => {
    const color = light[cell]!;
    const { black, white } = paper[cell] ? onPaper : PICTURE;
    const stretch = 255 / (white - black);
    values[cell * 4] = stretch / (((color >> 13) & 254) + 1);
    values[cell * 4 + 1] = stretch / (((color >> 6) & 254) + 1);
    values[cell * 4 + 2] = stretch / (((color << 1) & 254) + 1);
    values[cell * 4 + 3] = stretch * black;
  };
}

/** A card's tint, portrait and fine background pattern are all part of the document, so only shadows go. */
function cardLevels({ light, brim }: Lighting, values: Float32Array) {
  const stretch = 255 / (CARD_TONES.white - CARD_TONES.black);
  return (cell: number) => {
    const luma = Math.max(light[cell]! >> LUMA_SHIFT, brim[cell]!, 1);
    values[cell * 4] = values[cell * 4 + 1] = values[cell * 4 + 2] = stretch / luma;
    values[cell * 4 + 3] = stretch * CARD_TONES.black;
  };
}

/** Puts middle grey on a threshold between the nearby ink and what it is printed on. */
function thresholds({ light, ground, ink, usualInk, grain }: Lighting, values: Float32Array) {
  const highest = Math.min(0.7 + usualInk / 350, 0.92 - grain / 70);
  return (cell: number) => {
    const behind = Math.max(ground[cell]! >> LUMA_SHIFT, (light[cell]! >> LUMA_SHIFT) * DARKEST_GROUND, 1);
    const threshold = Math.min(highest, THRESHOLD + (ink[cell]! / 100) * (1 - THRESHOLD));
    const stretch = 190 / (1 - threshold);
    values[cell * 4] = values[cell * 4 + 1] = values[cell * 4 + 2] = stretch / behind;
    values[cell * 4 + 3] = stretch * threshold - 128;
  };
}
