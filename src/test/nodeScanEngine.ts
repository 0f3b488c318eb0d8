import { basename } from "node:path";

import { createScanEngine } from "../services/scanner/imaging/createScanEngine";
import type { Graphics } from "../services/scanner/imaging/device";
import { decodeWithSkia } from "../services/scanner/imaging/skia";
import type { PickedFile } from "../services/storage/fileStore";
import { nodeSource } from "./nodeCore";
import { nodeSkia } from "./nodeSkia";
import { pickedFile } from "./pickedFile";

/** The phones' engine, decoder included, on Skia's WebAssembly build. */
export async function nodeScanEngine() {
  const graphics = await nodeGraphics();
  return createScanEngine({ ...graphics, decode: (bytes) => decodeWithSkia(graphics, bytes) });
}

export async function nodeGraphics(): Promise<Graphics> {
  return { skia: await nodeSkia(), aside: async (work, ...args) => work(...args) };
}

export function pickedFromBytes(bytes: Uint8Array, name = "photo.jpg"): PickedFile {
  return pickedFile(name, bytes, "image/jpeg");
}

export async function pickedFromPath(path: string): Promise<PickedFile> {
  return { ...pickedFromBytes(new Uint8Array(), basename(path)), ...(await nodeSource(path)) };
}
