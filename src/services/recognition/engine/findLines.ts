import type { Networks } from "./networks";
import { cutOut, pointOf, weightedMedian, type Plane, type Strip } from "./planes";

/** The pixels of one connected mark in the detector's map, as x, y pairs in the frame's own page pixels. */
type Mark = { points: number[]; angle: number; elongation: number };

const FIRST_LOOK_PIXELS = 180_000;
const MOST_PIXELS = 2_000_000;
/** How thick a line should be in the detector's picture: below the first, small print runs together. */
const LEAST_THICKNESS = 10;
const GOOD_THICKNESS = 14;
const IN_LINE = 0.3;
const SURE_OF_LINE = 0.5;
/** The detector marks only the core of a line, which is grown by this times its area over its perimeter. */
const GROWTH = 1.6;
/** A mark this many times longer than thick shows its own direction; a shorter one follows the page. */
const CLEARLY_LONG = 12;

/** Every line of print, in no order. All of them run the same way, which may be backwards. */
export async function findLines(networks: Networks, page: Plane): Promise<Strip[]> {
  const area = page.width * page.height;
  const firstScale = Math.sqrt(FIRST_LOOK_PIXELS / area);
  const first = await look(networks, page, firstScale, false);
  const thickness = weightedMedian(
    first.strips,
    (strip) => strip.thickness,
    () => 1
  );
  const largeEnough = thickness * firstScale >= LEAST_THICKNESS;
  if (largeEnough && !first.sideways) return first.strips;
  const closer = Math.min(GOOD_THICKNESS / thickness, Math.sqrt(MOST_PIXELS / area), 1.5);
  return (await look(networks, page, largeEnough ? firstScale : Math.max(firstScale, closer), first.sideways)).strips;
}

async function look(networks: Networks, page: Plane, scale: number, turned: boolean) {
  const [length, thickness] = turned ? [page.height, page.width] : [page.width, page.height];
  const frame = { x: page.width / 2, y: page.height / 2, length, thickness, angle: turned ? Math.PI / 2 : 0 };
  const [width = 0, height = 0] = [length, thickness].map((side) => 32 * Math.max(1, Math.round((side * scale) / 32)));
  const chances = await networks.detect(cutOut(page, frame, width, height));
  const pixel = thickness / height;
  const marks = marksIn(chances, width, length / width, pixel);

  const long = marks.filter(({ elongation }) => elongation > 3);
  const size = ({ points }: Mark) => points.length;
  const sideways = weightedMedian(long, ({ angle }) => Math.abs(angle), size) > Math.PI / 4;
  const direction = (mark: Mark) => (sideways && mark.angle < 0 ? mark.angle + Math.PI : mark.angle);
  const slant = weightedMedian(long, direction, size);
  const strips = marks.map((mark) => {
    const ownWay = mark.elongation > 3 && (mark.elongation > CLEARLY_LONG || Math.abs(direction(mark) - slant) > 0.3);
    const strip = stripAround(mark.points, ownWay ? direction(mark) : slant, pixel);
    const [x, y] = pointOf(frame, strip.x / length - 0.5, strip.y / thickness - 0.5);
    return { ...strip, x, y, angle: strip.angle + frame.angle };
  });
  return { strips, sideways };
}

/** Flood-fills the map, which it wipes as it goes. */
function marksIn(chances: Float32Array, width: number, scaleX: number, scaleY: number) {
  const marks: Mark[] = [];
  for (let start = 0; start < chances.length; start++) {
    if (chances[start]! < IN_LINE) continue;
    const points: number[] = [];
    const waiting = [start];
    let sum = 0;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if (!(chances[at]! >= IN_LINE)) continue;
      sum += chances[at]!;
      chances[at] = 0;
      const x = at % width;
      points.push((x + 0.5) * scaleX, (Math.floor(at / width) + 0.5) * scaleY);
      waiting.push(at - width, at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    const count = points.length / 2;
    if (count >= 6 && sum / count >= SURE_OF_LINE) marks.push({ points, ...axisOf(points) });
  }
  return marks;
}

function axisOf(points: number[]) {
  const count = points.length / 2;
  let [x, y, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (let at = 0; at < points.length; at += 2) {
    x += points[at]! / count;
    y += points[at + 1]! / count;
    xx += points[at]! ** 2 / count;
    yy += points[at + 1]! ** 2 / count;
    xy += (points[at]! * points[at + 1]!) / count;
  }
  const [spreadX, spreadY, lean] = [xx - x * x, yy - y * y, 2 * (xy - x * y)];
  const difference = Math.hypot(spreadX - spreadY, lean);
  return {
    angle: Math.atan2(lean, spreadX - spreadY) / 2,
    elongation: Math.sqrt((spreadX + spreadY + difference) / Math.max(0.1, spreadX + spreadY - difference))
  };
}

function stripAround(points: number[], angle: number, pixel: number): Strip {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [start, end, middle] = [Infinity, -Infinity, 0];
  const offsets = new Float32Array(points.length / 2);
  for (let at = 0; at < points.length; at += 2) {
    const along = points[at]! * cos + points[at + 1]! * sin;
    start = Math.min(start, along);
    end = Math.max(end, along);
    offsets[at / 2] = points[at + 1]! * cos - points[at]! * sin;
    middle += offsets[at / 2]! / offsets.length;
  }
  // From the spread, not the extremes, so that a ragged edge does not thicken the line.
  const spread = offsets.reduce((sum, offset) => sum + (offset - middle) ** 2, 0) / offsets.length;
  const thickness = Math.sqrt(12 * spread + pixel ** 2);
  const length = end - start + pixel;
  const growth = (GROWTH * length * thickness) / (length + thickness);
  const centre = (start + end) / 2;
  return {
    x: centre * cos - middle * sin,
    y: centre * sin + middle * cos,
    length: length + growth,
    thickness: thickness + growth,
    angle
  };
}
