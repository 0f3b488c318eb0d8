import { Skia } from "@shopify/react-native-skia";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import { createScanEngine } from "../services/scanner/imaging/createScanEngine";
import type { Graphics } from "../services/scanner/imaging/device";
import { decodeWithSkia } from "../services/scanner/imaging/skia";
import { readAll } from "../services/storage/bytes";
import type { PickedFile } from "../services/storage/fileStore";
import { pickedFromUri } from "./filePicker";

export async function startScanEngine() {
  const runtime = createWorkletRuntime({ name: "imaging" });
  const graphics: Graphics = { skia: Skia, aside: (work, ...args) => runOnRuntimeAsync(runtime, work, ...args) };
  return createScanEngine({ ...graphics, decode: (bytes) => decodeWithSkia(graphics, bytes), convert });
}

/** Skia has no HEIC or AVIF decoder, and the system does. */
async function convert(photo: PickedFile) {
  const context = ImageManipulator.manipulate(photo.uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }).finally(() => image.release());
  const copy = pickedFromUri(uri, photo.name);
  return readAll(copy).finally(copy.release);
}
