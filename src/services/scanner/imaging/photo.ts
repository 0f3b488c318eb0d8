import type { SkImage } from "@shopify/react-native-skia";

import type { Pixels, Quad } from "../../../types/geometry";
import type { Breathe, Graphics, Picture, Size } from "./device";
import { inverse, squareToQuad, type Outline } from "./perspective";
import { areaOf, scaled, withinLongSide } from "./sizes";
import { CLAMP, disposing, LINEAR, NO_MIPMAPS, readCanvas, REPLACE, sizeOf } from "./skia";

export type Photo = ReturnType<typeof photoOf>;

const BAND_PIXELS = 40_000;

/** A picture with the reduced copies that have been asked of it. It is also the page finder's `PhotoSampler`. */
export function photoOf(graphics: Graphics, picture: Picture) {
  const halvings = new Map<number, SkImage>();
  const samples = new Map<number, Pixels>();

  /** The smallest halving with at least `scale` of the detail, so that sampling it skips no pixel. */
  async function imageFor(scale: number) {
    const count = Math.max(0, Math.floor(-Math.log2(scale)));
    if (!halvings.has(count)) halvings.set(count, await picture.imageAt(scaled(picture, 2 ** -count)));
    return halvings.get(count)!;
  }

  return {
    width: picture.width,
    height: picture.height,
    jpegAt: picture.jpegAt,

    async pixelsAt(longSide: number) {
      if (!samples.has(longSide)) samples.set(longSide, await picture.pixelsAt(withinLongSide(picture, longSide)));
      return samples.get(longSide)!;
    },

    /** Flattens the page to `size`. An `oversampling` above 1 keeps thin strokes at their full depth. */
    flatten(outline: Outline, size: Size, breathe: Breathe, oversampling = 1): Promise<Pixels> {
      return disposing(async (own) => {
        const { skia } = graphics;
        const image = await imageFor(oversampling * Math.sqrt(areaOf(size) / areaOf(outline.size)));

        const toPage = own(skia.Matrix(imageToPage(outline.quad, picture, sizeOf(image), size)));
        const paint = own(skia.Paint());
        // Skia's fastest path on a CPU: any other tile mode is five times slower.
        paint.setShader(own(image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAPS)));
        paint.setBlendMode(REPLACE);

        const { width, height } = size;
        const data = new Uint8Array(width * height * 4);
        const bandRows = Math.ceil(BAND_PIXELS / width);
        const canvas = own(skia.Surface.Make(width, bandRows)).getCanvas();
        for (let top = 0; top < height; top += bandRows) {
          // White shows where a corner of the page was out of frame.
          canvas.clear(Float32Array.of(1, 1, 1, 1));
          canvas.save();
          canvas.translate(0, -top);
          canvas.concat(toPage);
          canvas.drawRect({ x: 0, y: 0, ...sizeOf(image) }, paint);
          canvas.restore();
          data.set(readCanvas(canvas, { width, height: Math.min(bandRows, height - top) }).data, top * width * 4);
          await breathe();
        }
        return { data, width, height };
      });
    },

    close() {
      halvings.forEach((image) => image.dispose());
      picture.close();
    }
  };
}

function imageToPage(quad: Quad, photo: Size, image: Size, page: Size) {
  const inImage = quad.map(([x, y]) => [(x * image.width) / photo.width, (y * image.height) / photo.height]);
  const rowScales = [page.width, page.height, 1];
  return inverse(squareToQuad(inImage as Quad)).map((value, index) => value * rowScales[Math.floor(index / 3)]!);
}
