import type { Pixels, Quad } from "../../../types/geometry";
import { createPacer } from "../../pacing";
import { findEdge } from "./edges";
import { areaOf, type Line, quadOf, sidesOf } from "./lines";
import type { Breathe } from "./network";
import { findOutline, findOutlineNear, type Outline } from "./outline";
import type { PhotoSampler } from "./photoSampler";

export type { PhotoSampler };

const MIN_PHOTO_SIDE = 32;
/** Up to this long side, sampling the photo as it is costs less than shrinking it. */
const USABLE_AS_IS = 1600;
const MIN_CONFIDENCE = 0.15;
/** An outline hazier than this gets a second look. */
const CLEAR_HAZE = 0.07;
const MAX_HAZE = 0.3;
/** How far each pass looks to either side of an edge, as a share of the page's size. */
const REACHES = [0.18, 0.06];
/** The support at which a side counts as seen. */
const SEEN = 0.4;
const UNSEEN = 0.2;
/** Shares of the photo. A larger page leaves nothing worth cropping. */
const MIN_AREA = 0.02;
const MAX_AREA = 0.975;
const MAX_OVERHANG = 0.15;

/**
 * The page's corners in fractions of the photo's width and height, or null to keep the photo whole. A corner that is out
 * of frame lies outside 0 to 1, by at most 0.15. See docs/page-detection.md.
 */
export async function findPage(photo: PhotoSampler): Promise<Quad | null> {
  const small = await photo.pixelsAt(256);
  const large = await photo.pixelsAt(Math.max(photo.width, photo.height) <= USABLE_AS_IS ? USABLE_AS_IS : 1024);
  if (Math.min(large.width, large.height) < MIN_PHOTO_SIDE) return null;
  const breathe = createPacer();

  const first = await findOutline(small, large, breathe);
  if (!first || first.confidence < MIN_CONFIDENCE) return null;
  let outline = first;
  if (outline.haze > CLEAR_HAZE) outline = clearer(outline, await findOutlineNear(large, outline.extent(), breathe));
  if (outline.haze > MAX_HAZE / 2) outline = clearer(outline, await findOutlineNear(large, outline.quad, breathe));
  if (outline.haze > MAX_HAZE) return null;

  const { quad, supports } = await fitToEdges(large, outline.quad, breathe);
  if (supports.filter((support) => support >= SEEN).length < sidesNeeded(first)) return null;
  const inFractions = (corners: Quad) => corners.map(([x, y]) => [x / large.width, y / large.height]) as Quad;
  const cutsBlindly = sidesOf(inFractions(quad)).some((side, index) => supports[index]! < UNSEEN && !isNearFrame(side));
  if (cutsBlindly && first.confidence < 0.99) return null;
  return withinBounds(inFractions(fromTopLeft(quad)));
}

function clearer(outline: Outline, other: Outline | null) {
  return other && other.haze < outline.haze ? other : outline;
}

function isNearFrame([start, end]: Line) {
  return start.some((value, axis) => Math.abs((value + end[axis]!) / 2 - 0.5) > 0.45);
}

async function fitToEdges(photo: Pixels, guess: Quad, breathe: Breathe) {
  let quad = guess;
  const supports = [0, 0, 0, 0];
  for (const reach of REACHES) {
    const lines = [];
    for (const [index, side] of sidesOf(quad).entries()) {
      const { line, support } = await findEdge(photo, side, reach * Math.sqrt(areaOf(quad)), breathe);
      lines.push(line);
      supports[index]! += support / REACHES.length;
    }
    quad = quadOf(lines) ?? quad;
  }
  return { quad, supports };
}

/** The less the whole photo looks like a page on something, the more of the paper's edges must be seen. */
function sidesNeeded({ confidence, haze }: Outline) {
  if (confidence < (haze > CLEAR_HAZE ? 0.98 : 0.6) || haze > MAX_HAZE) return 4;
  return confidence > 0.95 && haze <= CLEAR_HAZE ? 2 : 3;
}

/** Starts at the corner that turns the page the least when it is flattened. */
function fromTopLeft(quad: Quad) {
  const turns = quad.map((_, first) => [...quad.slice(first), ...quad.slice(0, first)] as Quad);
  const rightward = ([a, b, c, d]: Quad) => Math.cos(Math.atan2(b[1] - a[1] + c[1] - d[1], b[0] - a[0] + c[0] - d[0]));
  return turns.reduce((best, turned) => (rightward(turned) > rightward(best) ? turned : best));
}

function withinBounds(quad: Quad) {
  if (quad.flat().some((value) => value < -MAX_OVERHANG || value > 1 + MAX_OVERHANG)) return null;
  const inFrame = areaOf(quad.map((corner) => corner.map((value) => Math.min(1, Math.max(0, value)))) as Quad);
  return inFrame >= MIN_AREA && inFrame <= MAX_AREA ? quad : null;
}
