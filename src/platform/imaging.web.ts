import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import startCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { createScanEngine } from "../services/scanner/imaging/createScanEngine";
import type { Graphics, JpegTarget, Picture, Size } from "../services/scanner/imaging/device";
import { readImageHeader } from "../services/scanner/imaging/imageHeader";
import { encodeWithin } from "../services/scanner/imaging/quality";
import { imageOf } from "../services/scanner/imaging/skia";
import type { Pixels } from "../types/geometry";
import { startCodecThread, type CodecThread } from "./codecThread.web";

let lastId = 0;

export async function startScanEngine() {
  const ask = startCodecThread();
  const [canvasKit] = await Promise.all([
    startCanvasKit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    // Fails here, where loading is tried again, if the thread did not start.
    ask("free", [lastId])
  ]);
  // The package declares its types once for each of its builds.
  const skia = JsiSkApi(canvasKit) as unknown as Graphics["skia"];
  const graphics: Graphics = { skia, aside: async (work, ...args) => work(...args) };
  return createScanEngine({
    ...graphics,
    speedsUpWithUse: true,
    decode: (bytes) => decode(graphics, ask, bytes),
    encode: (pixels, target) =>
      jpegFrom(ask, (id) => ask("put", [id, pixels], [pixels.data.buffer as ArrayBuffer]), target)
  });
}

/** The browser's codecs are several times faster than Skia's in WebAssembly, whose memory also never shrinks. */
async function decode(graphics: Graphics, ask: CodecThread, bytes: Uint8Array): Promise<Picture | null> {
  const bitmapId = ++lastId;
  const whole = await ask("decode", [bitmapId, bytes, readImageHeader(bytes)?.format === "jpeg"]);
  if (!whole) return null;

  const drawing =
    ({ width, height }: Size) =>
    (id: number) =>
      ask("draw", [id, bitmapId, { width, height }]);
  async function pixelsAt({ width, height }: Size): Promise<Pixels> {
    const id = ++lastId;
    const [, buffer] = await Promise.all([drawing({ width, height })(id), ask("read", [id]), ask("free", [id])]);
    return { width, height, data: new Uint8Array(buffer) };
  }

  return {
    ...whole,
    pixelsAt,
    imageAt: async (size) => imageOf(graphics, await pixelsAt(size)),
    jpegAt: (size, target) => jpegFrom(ask, drawing(size), target),
    close: () => void ask("free", [bitmapId])
  };
}

/** The calls go out together, so that the thread need not wait for this one between them. */
async function jpegFrom(ask: CodecThread, fill: (id: number) => Promise<void>, target: JpegTarget) {
  const id = ++lastId;
  const encode = async (quality: number) => new Uint8Array(await ask("encode", [id, quality]));
  const [, bytes] = await Promise.all([fill(id), encodeWithin(target, encode)]).finally(() => void ask("free", [id]));
  return bytes;
}
