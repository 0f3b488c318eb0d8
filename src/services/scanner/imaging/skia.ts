import type { ImageInfo, SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";

import type { Pixels } from "../../../types/geometry";
import type { Graphics, JpegTarget, Picture, Size } from "./device";
import { encodeWithin } from "./quality";
import { areaOf, scaled } from "./sizes";

// Skia's enums, by value: importing them would load its React bindings.
export const CLAMP = 0;
export const REPLACE = 1;
export const LINEAR = 1;
export const NO_MIPMAPS = 0;
const NEAREST_MIPMAP = 1;
const JPEG = 3;
const RGBA_8888 = 4;
const PREMULTIPLIED = 2;

/** More than any page needs. */
const MAX_KEPT_PIXELS = 17_000_000;

type Disposable = { dispose(): void };

/** Skia's memory is not collected in a browser. Whatever is passed to `own` is freed when `job` ends. */
export async function disposing<T>(job: (own: <D extends Disposable>(resource: D | null) => D) => Promise<T>) {
  const owned: Disposable[] = [];
  try {
    return await job((resource) => {
      owned.push(made(resource));
      return made(resource);
    });
  } finally {
    owned.reverse().forEach((resource) => resource.dispose());
  }
}

export function imageOf({ skia }: Graphics, pixels: Pixels) {
  const data = skia.Data.fromBytes(tight(pixels.data));
  const image = skia.Image.MakeImage(layoutOf(pixels), data, pixels.width * 4);
  data.dispose();
  return made(image);
}

export function readCanvas(canvas: SkCanvas, { width, height }: Size): Pixels {
  return { data: made(canvas.readPixels(0, 0, layoutOf({ width, height }))) as Uint8Array, width, height };
}

export function encodeJpeg({ aside }: Graphics, image: SkImage, target: JpegTarget) {
  return encodeWithin(target, async (quality) => made(await aside(encodeImage, image, JPEG, quality)));
}

/** Skia applies the EXIF orientation as it decodes. */
export function decodeWithSkia(graphics: Graphics, bytes: Uint8Array): Promise<Picture | null> {
  return disposing(async (own) => {
    const encoded = graphics.skia.Image.MakeImageFromEncoded(own(graphics.skia.Data.fromBytes(tight(bytes))));
    if (!encoded) return null;
    // A phone decodes on first use, and again on each use of a large image, so keep the pixels instead.
    const size = sizeOf(own(encoded));
    const kept = scaled(size, Math.sqrt(Math.min(1, MAX_KEPT_PIXELS / areaOf(size))));
    const surface = await surfaceWith(graphics, encoded, kept);
    const whole = surface.makeImageSnapshot();
    return {
      ...sizeOf(whole),
      imageAt: (size) => resized(graphics, whole, size),
      pixelsAt: async (size) =>
        areaOf(size) === areaOf(sizeOf(whole))
          ? readCanvas(surface.getCanvas(), size)
          : drawn(graphics, whole, size, (smaller) => readCanvas(smaller.getCanvas(), size)),
      jpegAt: (size, target) =>
        disposing(async (own) => encodeJpeg(graphics, own(await resized(graphics, whole, size)), target)),
      close: () => [whole, surface].forEach((resource) => resource.dispose())
    };
  });
}

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

function resized(graphics: Graphics, image: SkImage, size: Size) {
  return drawn(graphics, image, size, (surface) => surface.makeImageSnapshot());
}

function drawn<T>(graphics: Graphics, image: SkImage, size: Size, take: (surface: SkSurface) => T) {
  return disposing(async (own) => take(own(await surfaceWith(graphics, image, size))));
}

async function surfaceWith({ skia, aside }: Graphics, image: SkImage, size: Size) {
  const surface = made(skia.Surface.Make(size.width, size.height));
  const canvas = surface.getCanvas();
  canvas.scale(size.width / image.width(), size.height / image.height());
  try {
    await aside(drawOnWhite, canvas, image, LINEAR, NEAREST_MIPMAP);
    return surface;
  } catch (error) {
    surface.dispose();
    throw error;
  }
}

function drawOnWhite(canvas: SkCanvas, image: SkImage, filter: number, mipmap: number) {
  "worklet";
  canvas.clear(Float32Array.of(1, 1, 1, 1));
  // Drawing into a rectangle instead would silently skip the mipmaps.
  canvas.drawImageOptions(image, 0, 0, filter, mipmap);
}

function encodeImage(image: SkImage, format: number, quality: number) {
  "worklet";
  return image.encodeToBytes(format, quality);
}

function layoutOf({ width, height }: Size): ImageInfo {
  return { width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED };
}

/** On a phone, Skia reads the whole buffer behind a view. */
function tight(bytes: Uint8Array) {
  return bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
}

function made<T>(result: T | null): T {
  if (!result) throw new Error("Skia ran out of memory.");
  return result;
}
