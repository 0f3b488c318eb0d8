// The thread that runs the browser's image codecs, as the worklet thread runs Skia's on a phone.
import type { Size } from "../services/scanner/imaging/device";
import type { Pixels } from "../types/geometry";

export type Codecs = typeof codecs;
export type CodecCall = { call: number; name: keyof Codecs; args: unknown[] };
export type CodecAnswer = { call: number; result?: unknown; error?: string };

const bitmaps = new Map<number, { bitmap: ImageBitmap; isOpaque: boolean }>();
const canvases = new Map<number, OffscreenCanvasRenderingContext2D>();

/** The caller names each bitmap and canvas with an `id`, and frees it. */
const codecs = {
  async decode(id: number, bytes: Uint8Array, isOpaque: boolean): Promise<Size | null> {
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>])).catch(() => null);
    if (!bitmap) return null;
    bitmaps.set(id, { bitmap, isOpaque });
    return { width: bitmap.width, height: bitmap.height };
  },

  draw(id: number, bitmapId: number, size: Size) {
    const { bitmap, isOpaque } = bitmaps.get(bitmapId)!;
    const context = newCanvas(id, size);
    context.fillStyle = "white";
    if (!isOpaque) context.fillRect(0, 0, size.width, size.height);
    // "medium" averages through mipmaps, which only a reduction to under half needs.
    context.imageSmoothingQuality = size.width * 2 < bitmap.width - 1 ? "medium" : "low";
    context.drawImage(bitmap, 0, 0, size.width, size.height);
  },

  put(id: number, { data, width, height }: Pixels) {
    const colors = new Uint8ClampedArray(data.buffer as ArrayBuffer, data.byteOffset, data.length);
    newCanvas(id, { width, height }).putImageData(new ImageData(colors, width, height), 0, 0);
  },

  read(id: number) {
    const context = canvases.get(id)!;
    return context.getImageData(0, 0, context.canvas.width, context.canvas.height).data.buffer;
  },

  async encode(id: number, quality: number) {
    const blob = await canvases.get(id)!.canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
    return blob.arrayBuffer();
  },

  free(id: number) {
    bitmaps.get(id)?.bitmap.close();
    // Emptying the canvas frees its pixels now, not at some later collection.
    if (canvases.has(id)) canvases.get(id)!.canvas.width = 0;
    bitmaps.delete(id);
    canvases.delete(id);
  }
};

onmessage = async ({ data: { call, name, args } }: MessageEvent<CodecCall>) => {
  try {
    const result = await (codecs[name] as (...args: unknown[]) => unknown)(...args);
    postMessage({ call, result } satisfies CodecAnswer, { transfer: result instanceof ArrayBuffer ? [result] : [] });
  } catch (error) {
    postMessage({ call, error: String(error) } satisfies CodecAnswer);
  }
};

function newCanvas(id: number, { width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true })!;
  canvases.set(id, context);
  return context;
}
