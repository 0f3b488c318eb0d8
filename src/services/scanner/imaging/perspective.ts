import type { Point, Quad } from "../../../types/geometry";
import type { PageRecipe } from "../engine";
import { CARD, SHEETS } from "../pdf/sheets";
import type { Size } from "./device";
import { elongationOf, longSideOf } from "./sizes";

/** A 3 x 3 projective transform, row by row. */
export type Homography = [number, number, number, number, number, number, number, number, number];

/** Where a page lies in a photo's pixels, starting at the page's top left, and its size there once flattened. */
export type Outline = { quad: Quad; size: Size; cropped: boolean };

const WHOLE: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1]
];
/** A phone's main camera, 27 mm equivalent, as a share of the photo's long side. */
const USUAL_FOCAL_LENGTH = 0.78;
/** What a tilt of 50 degrees takes. */
const MAX_STRETCH = 1.55;
const DOUBTFUL_COST = 14;
const SHEET_TOLERANCE = 0.035;
const CARD_TOLERANCE = 0.1;
/** A share of the short side. The outermost pixels of a page are part desk, and would frame it with a dark line. */
const TRIM = 0.0025;

export function outlineOf(photo: Size, recipe: Pick<PageRecipe, "corners" | "quarterTurns" | "docType">): Outline {
  const corners = recipe.corners ?? WHOLE;
  const quad = corners.map((_, index) => {
    const [x, y] = corners[(((index - recipe.quarterTurns) % 4) + 4) % 4]!;
    return [x * photo.width, y * photo.height];
  }) as Quad;
  const side = (from: number, to: number) => Math.hypot(quad[to]![0] - quad[from]![0], quad[to]![1] - quad[from]![1]);
  const seen = { width: (side(0, 1) + side(3, 2)) / 2, height: (side(0, 3) + side(1, 2)) / 2 };
  if (!recipe.corners) return { quad, size: seen, cropped: false };
  const seenAspect = seen.width / seen.height;
  const { aspect: measured, cost } = trueAspect(quad, photo);
  // The less the corners look like a rectangle's, as when one is misplaced, the less their perspective is believed.
  const trust = 1 / (1 + (cost / DOUBTFUL_COST) ** 4);
  const stretch = Math.min(MAX_STRETCH, Math.max(1 / MAX_STRETCH, measured / seenAspect)) ** trust;
  const aspect = snapped(seenAspect * stretch, recipe.docType === "idCard");
  // Foreshortening only ever squeezes, so the less squeezed direction sets the size.
  const height = Math.max(seen.height, seen.width / aspect);
  return { quad: trimmed(quad, aspect), size: { width: height * aspect, height }, cropped: true };
}

/** Maps the unit square onto `quad`. */
export function squareToQuad([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quad): Homography {
  const [sumX, sumY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (sumX * (y3 - y2) - sumY * (x3 - x2)) / determinant;
  const h = (sumY * (x1 - x2) - sumX * (y1 - y2)) / determinant;
  return [x1 - x0 + g * x1, x3 - x0 + h * x3, x0, y1 - y0 + g * y1, y3 - y0 + h * y3, y0, g, h, 1];
}

export function inverse([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const top = [e * i - f * h, c * h - b * i, b * f - c * e] as const;
  const middle = [f * g - d * i, a * i - c * g, c * d - a * f] as const;
  const bottom = [d * h - e * g, b * g - a * h, a * e - b * d] as const;
  const determinant = a * top[0] + b * middle[0] + c * bottom[0];
  return [...top, ...middle, ...bottom].map((value) => value / determinant) as Homography;
}

/**
 * Width over height of the rectangle that was photographed. Its sides meet at a right angle for just one focal length;
 * where the view says little about that (two sides parallel), the usual one wins.
 */
function trueAspect(quad: Quad, photo: Size) {
  const unit = longSideOf(photo);
  const centred = quad.map(([x, y]): Point => [(x - photo.width / 2) / unit, (y - photo.height / 2) / unit]);
  const [a, b, , d, e, , g, h] = squareToQuad(centred as Quad);
  let best = { cost: Infinity, aspect: 1 };
  for (let step = -30; step <= 60; step++) {
    const focal = USUAL_FOCAL_LENGTH * Math.exp(step / 50);
    const [across, down] = [Math.hypot(a, d, g * focal), Math.hypot(b, e, h * focal)];
    const cosine = (a * b + d * e + g * h * focal ** 2) / (across * down);
    const cost = (cosine / 0.02) ** 2 + (step / 50 / 0.25) ** 2;
    if (cost < best.cost) best = { cost, aspect: across / down };
  }
  return best;
}

function trimmed(quad: Quad, aspect: number) {
  const [a, b, c, d, e, f, g, h] = squareToQuad(quad);
  const [across, down] = [TRIM / Math.max(1, aspect), TRIM * Math.min(1, aspect)];
  return WHOLE.map(([right, bottom]): Point => {
    const [u, v] = [right ? 1 - across : across, bottom ? 1 - down : down];
    const depth = g * u + h * v + 1;
    return [(a * u + b * v + c) / depth, (d * u + e * v + f) / depth];
  }) as Quad;
}

function snapped(aspect: number, isCard: boolean) {
  const elongation = Math.max(aspect, 1 / aspect);
  const match = (isCard ? [CARD] : Object.values(SHEETS))
    .map(elongationOf)
    .find((known) => Math.abs(elongation / known - 1) < (isCard ? CARD_TOLERANCE : SHEET_TOLERANCE));
  return match ? match ** Math.sign(aspect - 1) : aspect;
}
