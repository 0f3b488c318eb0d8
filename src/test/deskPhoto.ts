import { lengthOf, sidesOf } from "../services/scanner/detect/lines";
import type { PhotoSampler } from "../services/scanner/detect/photoSampler";
import type { Quad } from "../types/geometry";

type Colour = [red: number, green: number, blue: number];

/** The colour at a place given in fractions of the width and height. */
export type Paint = (x: number, y: number) => Colour;

const INK: Colour = [45, 45, 55];
const PAPER: Colour = [236, 236, 240];

function random(a: number, b: number) {
  const value = Math.sin(Math.floor(a) * 12.9898 + Math.floor(b) * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

export function shaded(colour: Colour, light: number) {
  return [colour[0] * light, colour[1] * light, colour[2] * light] as Colour;
}

const isWithin = (x: number, y: number, margin: number) => Math.min(x, 1 - x, y, 1 - y) > margin;
const isLetter = (x: number, y: number, lines: number) =>
  (y * lines) % 1 < 0.45 && random(x * lines, y * lines) > 0.2 && random(x * lines * 6, y * lines * 7) > 0.5;

export const prints = {
  text: (x, y) => (isWithin(x, y, 0.09) && isLetter(x, y, 36) ? INK : PAPER),
  table: (x, y) => {
    if (!isWithin(x, y, 0.1)) return PAPER;
    const isRule = !isWithin(x, y, 0.108) || (x * 4) % 1 < 0.02 || (y * 12) % 1 < 0.05;
    return isRule || (isLetter(x, y, 24) && (x * 4) % 1 < 0.6) ? INK : y < 0.17 ? [170, 175, 185] : PAPER;
  },
  stripedCard: (x, y) => {
    if (y > 0.09 && y < 0.3) return [25, 25, 28];
    return y > 0.4 && isWithin(x, y, 0.08) && isLetter(x * 1.6, y, 9) ? INK : [215, 228, 220];
  },
  blank: () => PAPER
} satisfies Record<string, Paint>;

export const desks = {
  wood: (x, y) => shaded([150, 100, 60], 0.85 + 0.2 * random(x * 90 + 3 * Math.sin(y * 4), 0)),
  cloth: (x, y) => shaded([70, 95, 150], 0.7 + 0.3 * ((Math.floor(x * 14) % 2) + (Math.floor(y * 18) % 2))),
  white: (x, y) => shaded([228, 225, 220], 1 - 0.06 * x * y)
} satisfies Record<string, Paint>;

/** A page lying on a desk, with a thin shadow round it. */
export function lyingOn(desk: Paint, print: Paint, corners: Quad): Paint {
  const [toTop, toRight, toBottom, toLeft] = sidesOf(corners).map((side) => {
    const [[fromX, fromY], [toX, toY]] = side;
    const length = lengthOf(side);
    return (x: number, y: number) => ((toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX)) / length;
  });
  return (x, y) => {
    const top = toTop!(x, y);
    const right = toRight!(x, y);
    const bottom = toBottom!(x, y);
    const left = toLeft!(x, y);
    const depth = Math.min(top, right, bottom, left);
    if (depth < 0) return shaded(desk(x, y), depth > -0.003 ? 0.85 : 1);
    return print(left / (left + right), top / (top + bottom));
  };
}

/** A photo that averages several samples for each pixel when it is asked for a small copy. */
export function photoOfPaint(paint: Paint, width = 480, height = 640): PhotoSampler {
  return {
    width,
    height,
    async pixelsAt(longSide) {
      const scale = Math.min(1, longSide / Math.max(width, height));
      const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
      const taps = scale < 1 ? 2 : 1;
      const sums = new Float32Array(size.width * size.height * 4);
      for (let pixel = 0; pixel < size.width * size.height; pixel++) {
        for (let tap = 0; tap < taps * taps; tap++) {
          const x = (pixel % size.width) + ((tap % taps) + 0.5) / taps;
          const y = Math.floor(pixel / size.width) + (Math.floor(tap / taps) + 0.5) / taps;
          const colour = paint(x / size.width, y / size.height);
          for (let channel = 0; channel < 3; channel++) sums[pixel * 4 + channel]! += colour[channel]! / (taps * taps);
        }
        sums[pixel * 4 + 3] = 255;
      }
      return { data: new Uint8Array(sums), ...size };
    }
  };
}
