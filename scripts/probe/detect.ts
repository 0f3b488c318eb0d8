import { UserError } from "../../src/services/errors";
import { findPage } from "../../src/services/scanner/detect/findPage";
import { decodePicked } from "../../src/services/scanner/imaging/intake";
import { photoOf } from "../../src/services/scanner/imaging/photo";
import { decodeWithSkia } from "../../src/services/scanner/imaging/skia";
import { nodeGraphics, pickedFromPath } from "../../src/test/nodeScanEngine";

export async function* run(files: string[]) {
  if (files.length === 0) throw new UserError("Usage: probe detect IMAGE...");
  const graphics = await nodeGraphics();
  const device = { ...graphics, decode: (bytes: Uint8Array) => decodeWithSkia(graphics, bytes) };
  for (const file of files) {
    const photo = photoOf(device, await decodePicked(device, await pickedFromPath(file)));
    const start = performance.now();
    const quad = await findPage(photo);
    const ms = Math.round(performance.now() - start);
    photo.close();
    const corners = quad?.map(([x, y]) => [x * photo.width, y * photo.height].map((value) => Number(value.toFixed(1))));
    yield { file, corners: corners ?? null, ms };
  }
}
