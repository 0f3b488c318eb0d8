import type { Pixels, Point, Quad } from "../../../types/geometry";

/** A grey picture, one byte a pixel. */
export type Plane = { data: Uint8Array; width: number; height: number };

/** A rectangle around its centre, in pixels. Text in it runs along `angle`, in radians clockwise from rightward. */
export type Strip = { x: number; y: number; length: number; thickness: number; angle: number };

export function greyOf({ data, width, height }: Pixels): Plane {
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = (77 * data[4 * at]! + 150 * data[4 * at + 1]! + 29 * data[4 * at + 2]!) >> 8;
  }
  return { data: grey, width, height };
}

/** The point `along` the strip's length and `across` it, both from -0.5 to 0.5. */
export function pointOf({ x, y, length, thickness, angle }: Strip, along: number, across: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + along * length * cos - across * thickness * sin, y + along * length * sin + across * thickness * cos];
}

export function cornersOf(strip: Strip): Quad {
  return [pointOf(strip, -0.5, -0.5), pointOf(strip, 0.5, -0.5), pointOf(strip, 0.5, 0.5), pointOf(strip, -0.5, 0.5)];
}

/** A strip of the page, laid level at the given size. Each new pixel averages the area that it covers. */
export function cutOut(page: Plane, strip: Strip, width: number, height: number): Plane {
  const tapsX = Math.max(1, Math.round(strip.length / width));
  const tapsY = Math.max(1, Math.round(strip.thickness / height));
  const [columns, rows] = [width * tapsX, height * tapsY];
  const stepX = (Math.cos(strip.angle) * strip.length) / columns;
  const stepY = (Math.sin(strip.angle) * strip.length) / columns;
  const sums = new Float32Array(width * height);
  const { data, width: stride } = page;
  const [lastX, lastY] = [page.width - 1.001, page.height - 1.001].map((last) => Math.max(0, last)) as Point;
  for (let row = 0; row < rows; row++) {
    const [startX, startY] = pointOf(strip, 0.5 / columns - 0.5, (row + 0.5) / rows - 0.5);
    const target = Math.floor(row / tapsY) * width;
    for (let column = 0; column < columns; column++) {
      const x = Math.min(lastX, Math.max(0, startX + column * stepX - 0.5));
      const y = Math.min(lastY, Math.max(0, startY + column * stepY - 0.5));
      const at = (y | 0) * stride + (x | 0);
      const right = x - (x | 0);
      const upper = data[at]! + (data[at + 1]! - data[at]!) * right;
      const lower = data[at + stride]! + (data[at + stride + 1]! - data[at + stride]!) * right;
      sums[target + ((column / tapsX) | 0)]! += upper + (lower - upper) * (y - (y | 0));
    }
  }
  const averages = new Uint8Array(sums.length);
  for (let at = 0; at < sums.length; at++) averages[at] = sums[at]! / (tapsX * tapsY) + 0.5;
  return { data: averages, width, height };
}

/** The value that half of the total weight lies below. */
export function weightedMedian<T>(items: T[], valueOf: (item: T) => number, weightOf: (item: T) => number) {
  let left = items.reduce((sum, item) => sum + weightOf(item), 0) / 2;
  const middle = [...items].sort((a, b) => valueOf(a) - valueOf(b)).find((item) => (left -= weightOf(item)) <= 0);
  return middle === undefined ? 0 : valueOf(middle);
}
