import type { SkCanvas, SkColor } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";

import type { Size } from "../services/scanner/imaging/device";
import { squareToQuad } from "../services/scanner/imaging/perspective";
import { disposing, encodeJpeg, imageOf, readCanvas } from "../services/scanner/imaging/skia";
import type { Pixels, Point, Quad } from "../types/geometry";
import { nodeGraphics } from "./nodeScanEngine";

/** Lengths on the page are in millimetres. */
export type PagePhotoOptions = Partial<Size> & {
  seed?: number;
  kind?: keyof typeof PAGES;
  /** In place of sentences drawn from the seed. */
  lines?: string[];
  points?: number;
  ink?: string;
  paper?: string;
  /** The share of the light that is left in a hard shadow across the page. */
  shadow?: number;
  /** False gives the page alone, as a flatbed would. */
  askew?: boolean;
  /** Draws on the page, after the text. */
  decorate?(fill: (color: string, x: number, y: number, width: number, height: number) => void): void;
};

const PAGES = {
  document: { width: 210, height: 297, margin: 22 },
  receipt: { width: 80, height: 220, margin: 6 },
  card: { width: 85.6, height: 54, margin: 6 }
};
const FONT = "node_modules/@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf";
const WORDS = `the of and to in for with from that this will be are was have not each other more than after before
  invoice payment account garden window letter morning yellow bridge market number office period report service
  tenant landlord agreement delivery kitchen journey quarter balance receipt address monthly written between
  should people because without through against during within notice amount 2026 148 37 905 London Friday`.split(/\s+/);

/** A JPEG of a printed page on a dark desk, through a phone's lens, with the truth about it. The same for a seed. */
export async function pagePhoto(options: PagePhotoOptions = {}) {
  const { seed = 1, kind = "document", askew = true, width = 1200, height = 1600 } = options;
  const random = randomFrom(seed);
  const page = PAGES[kind];
  const corners = askew ? viewOf(page, { width, height }, random) : null;
  const quad = corners ?? rectangle(width, height);
  const graphics = await nodeGraphics();

  return disposing(async (own) => {
    const { skia } = graphics;
    const canvas = own(skia.Surface.Make(width, height)).getCanvas();
    canvas.clear(skia.Color("#4a3526"));
    canvas.concat(skia.Matrix(squareToQuad(quad)));
    canvas.scale(1 / page.width, 1 / page.height);
    const paint = own(skia.Paint());
    const fill = (color: string, x: number, y: number, across: number, down: number) => {
      paint.setColor(skia.Color(color) as SkColor);
      canvas.drawRect({ x, y, width: across, height: down }, paint);
    };
    fill(options.paper ?? "#e6e1d6", 0, 0, page.width, page.height);

    const size = ((options.points ?? 10) * 25.4) / 72;
    const font = own(
      skia.Font(own(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFileSync(FONT)))), 64)
    );
    font.setSubpixel(true);
    const fits = (line: string) =>
      font.getGlyphWidths(font.getGlyphIDs(line)).reduce((sum, each) => sum + each, 0) * (size / 64) <
      page.width - 2 * page.margin;
    const lineCount = Math.floor((page.height - 2 * page.margin) / (size * 1.45));
    const lines = options.lines ?? Array.from({ length: lineCount }, () => sentence(random, fits));
    paint.setColor(skia.Color(options.ink ?? "#26262a"));
    lines.forEach((line, index) =>
      atScale(canvas, size / 64, () =>
        canvas.drawText(
          line,
          (page.margin * 64) / size,
          (page.margin * 64) / size + 64 * (1 + 1.45 * index),
          paint,
          font
        )
      )
    );
    options.decorate?.(fill);

    const pixels = readCanvas(canvas, { width, height });
    if (askew) expose(pixels, options.shadow ?? 1, random);
    return {
      bytes: await encodeJpeg(graphics, own(imageOf(graphics, pixels)), { quality: 90, maxBytes: Infinity }),
      width,
      height,
      corners: corners && (corners.map(([x, y]) => [x / width, y / height]) as Quad),
      lines,
      words: lines.flatMap((line) => line.split(" "))
    };
  });
}

function atScale(canvas: SkCanvas, scale: number, draw: () => void) {
  canvas.save();
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

function sentence(random: () => number, fits: (line: string) => boolean) {
  const word = () => WORDS[Math.floor(random() * WORDS.length)]!;
  let line = word();
  for (let longer = line; fits(longer); longer = `${line} ${word()}`) line = longer;
  return line;
}

function rectangle(width: number, height: number): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height]
  ];
}

/** The page's corners as a tilted pinhole camera sees them, drawn back until they are all in view. */
function viewOf(page: Size, photo: Size, random: () => number): Quad {
  const [roll, pitch, yaw] = [0.2, 0.6, 0.4].map((range) => (random() - 0.5) * range) as [number, number, number];
  const focal = Math.max(photo.width, photo.height) * (0.7 + random() * 0.2);
  const turn = ([a, b]: Point, angle: number): Point => [
    a * Math.cos(angle) - b * Math.sin(angle),
    a * Math.sin(angle) + b * Math.cos(angle)
  ];
  for (let distance = page.width / 2; ; distance *= 1.02) {
    const quad = rectangle(page.width, page.height).map(([u, v]): Point => {
      const [x0, y0] = turn([u - page.width / 2, v - page.height / 2], roll);
      const [y, z0] = turn([y0, 0], pitch);
      const [x, z] = turn([x0, z0], yaw);
      return [photo.width / 2 + (focal * x) / (z + distance), photo.height / 2 + (focal * y) / (z + distance)];
    });
    if (quad.every(([x, y]) => Math.abs(x / photo.width - 0.5) < 0.46 && Math.abs(y / photo.height - 0.5) < 0.46))
      return quad as Quad;
  }
}

/** Softens as a lens does, then adds falling light, a slanting shadow and sensor noise. */
function expose({ data, width, height }: Pixels, shadow: number, random: () => number) {
  const sharp = data.slice();
  const clamped = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const angle = random() * 2 * Math.PI;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const penumbra = height / 400;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const across = (x - width / 2) * cos + (y - height / 2) * sin;
      const shaded = Math.min(1, Math.max(0, across / penumbra));
      const light = (1 - (0.2 * y) / height) * (1 - shaded * (1 - shadow));
      const noise = (random() + random() - 1) * 6;
      for (let at = (y * width + x) * 4, end = at + 3; at < end; at++) {
        const around = sharp[at - 4]! + sharp[at + 4]! + sharp[at - width * 4]! + sharp[at + width * 4]!;
        clamped[at] = ((2 * sharp[at]! + around) / 6) * light + noise;
      }
    }
  }
}

function randomFrom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
