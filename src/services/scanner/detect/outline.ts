import type { Pixels, Point, Quad } from "../../../types/geometry";
import { featuresOf } from "./features";
import { areaOf, rectangleRound } from "./lines";
import { quadOfMask } from "./maskQuad";
import layers from "./models/outline.json";
import { type Breathe, predict } from "./network";
import { patchOf } from "./patch";

export type Outline = {
  quad: Quad;
  /** Round everything that might belong to the page, such as a part beyond a cable. */
  extent(): Quad;
  /** How likely this is a photo of a page, rather than a flat scan or a picture of something else. */
  confidence: number;
  /** The area that the network could not decide on, as a share of the page's. */
  haze: number;
};

const INPUT_SIZE = 128;
const MASK_SIZE = INPUT_SIZE / 2;
const CLOSE_UP_MARGIN = 0.12;
/** Added to the logits to take in what has about a one in eight chance of being page. */
const LENIENCE = 2;
const CERTAIN_LOGIT = 7;

/** Roughly where the page is, from a small copy of the photo, with corners in the pixels of `photo`. */
export async function findOutline(small: Pixels, photo: Pixels, breathe: Breathe) {
  const { width, height } = photo;
  const view: Quad = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height]
  ];
  return outlineIn(await squareThumbnail(small, breathe), view, breathe);
}

/** A second look at a doubtful page, squared up and with most of the clutter cropped away. */
export async function findOutlineNear(photo: Pixels, guess: Quad, breathe: Breathe) {
  const view = rectangleRound(guess, CLOSE_UP_MARGIN);
  return outlineIn(await patchOf(photo, view, INPUT_SIZE, INPUT_SIZE, breathe), view, breathe);
}

async function outlineIn(thumbnail: Pixels, [origin, right, , down]: Quad, breathe: Breathe): Promise<Outline | null> {
  await breathe();
  const { logits, overall } = await predict(layers, featuresOf(thumbnail), breathe);
  const quad = quadOfMask(logits, MASK_SIZE);
  await breathe();
  if (!quad) return null;
  const inView = ([x, y]: Point, axis: 0 | 1) =>
    origin[axis] + ((right[axis] - origin[axis]) * x + (down[axis] - origin[axis]) * y) / MASK_SIZE;
  const placed = (shape: Quad) => shape.map((corner) => [inView(corner, 0), inView(corner, 1)]) as Quad;
  const undecided = logits.reduce(
    (sum, logit) => (Math.abs(logit) > CERTAIN_LOGIT ? sum : sum + chanceOf(-Math.abs(logit))),
    0
  );
  return {
    quad: placed(quad),
    extent: () =>
      placed(
        quadOfMask(
          logits.map((logit) => logit + LENIENCE),
          MASK_SIZE
        ) ?? quad
      ),
    confidence: chanceOf(overall),
    haze: undecided / areaOf(quad)
  };
}

function chanceOf(logit: number) {
  return 1 / (1 + Math.exp(-logit));
}

/** Stretches the photo to a square, by bilinear interpolation in sixteenths of a pixel. */
async function squareThumbnail({ data: source, width, height }: Pixels, breathe: Breathe): Promise<Pixels> {
  const data = new Uint8Array(INPUT_SIZE * INPUT_SIZE * 4);
  const columns = tapsAlong(width, 4);
  let at = 0;
  for (const { first: upper, second: lower, share: down } of tapsAlong(height, width * 4)) {
    for (let x = 0; x < INPUT_SIZE; x++, at += 4) {
      const { first, second, share } = columns[x]!;
      for (let channel = 0; channel < 3; channel++) {
        const above = source[upper + first + channel]! * (16 - share) + source[upper + second + channel]! * share;
        const below = source[lower + first + channel]! * (16 - share) + source[lower + second + channel]! * share;
        data[at + channel] = (above * (16 - down) + below * down + 128) >> 8;
      }
    }
    await breathe();
  }
  return { data, width: INPUT_SIZE, height: INPUT_SIZE };
}

function tapsAlong(length: number, step: number) {
  return Array.from({ length: INPUT_SIZE }, (_, index) => {
    const place = Math.round(Math.max(0, ((index + 0.5) * length) / INPUT_SIZE - 0.5) * 16);
    const first = Math.min(place >> 4, length - 1);
    return { first: first * step, second: Math.min(first + 1, length - 1) * step, share: place & 15 };
  });
}
