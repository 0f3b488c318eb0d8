import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import startCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { createScanEngine } from "../services/scanner/imaging/createScanEngine";
import type { Graphics, Picture, Size } from "../services/scanner/imaging/device";
import { readImageHeader } from "../services/scanner/imaging/imageHeader";
import { encodeWithin } from "../services/scanner/imaging/quality";
import { imageOf } from "../services/scanner/imaging/skia";

export async function startScanEngine() {
  const canvasKit = await startCanvasKit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // The package declares its types once for each of its builds.
  const skia = JsiSkApi(canvasKit) as unknown as Graphics["skia"];
  const graphics: Graphics = { skia, aside: async (work, ...args) => work(...args) };
  return createScanEngine({ ...graphics, decode: (bytes) => decode(graphics, bytes) });
}

/** The browser's codecs are several times faster than Skia's in WebAssembly, whose memory also never shrinks. */
async function decode(graphics: Graphics, bytes: Uint8Array): Promise<Picture | null> {
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>])).catch(() => null);
  if (!bitmap) return null;
  const isOpaque = readImageHeader(bytes)?.format === "jpeg";

  function withDrawn<T>(size: Size, read: (context: OffscreenCanvasRenderingContext2D) => Promise<T>) {
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext("2d", { willReadFrequently: true })!;
    context.fillStyle = "white";
    if (!isOpaque) context.fillRect(0, 0, size.width, size.height);
    // "medium" averages through mipmaps, which only a reduction to under half needs.
    context.imageSmoothingQuality = size.width * 2 < bitmap!.width - 1 ? "medium" : "low";
    context.drawImage(bitmap!, 0, 0, size.width, size.height);
    // Emptying the canvas frees its pixels now, not at some later collection.
    return read(context).finally(() => (canvas.width = 0));
  }

  const pixelsAt = ({ width, height }: Size) =>
    withDrawn({ width, height }, async (context) => {
      return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
    });

  return {
    width: bitmap.width,
    height: bitmap.height,
    pixelsAt,
    imageAt: async (size) => imageOf(graphics, await pixelsAt(size)),
    jpegAt: (size, target) =>
      withDrawn(size, ({ canvas }) =>
        encodeWithin(target, async (quality) => {
          const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
          return new Uint8Array(await blob.arrayBuffer());
        })
      ),
    close: () => bitmap.close()
  };
}
