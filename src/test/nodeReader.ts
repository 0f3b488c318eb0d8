import { prepareModels } from "../../scripts/recognition/models";
import type { Core } from "../services/core";
import { UserError } from "../services/errors";
import { openNetworks } from "../services/recognition/engine/networks";
import { readPage } from "../services/recognition/engine/readPage";
import type { QueueTools } from "../services/recognition/queue";
import { decodeWithSkia } from "../services/scanner/imaging/skia";
import { rebuildScanPdf } from "../services/scanner/scanPdf";
import { readStored } from "../services/storage/bytes";
import { nodeGraphics, nodeScanEngine } from "./nodeScanEngine";

let opening: ReturnType<typeof openNetworks> | undefined;

/** The app's reader on this thread, with Skia in place of a browser's image decoder. */
export async function openNodeReader() {
  const networks = await (opening ??= openNetworks(prepareModels()));
  const graphics = await nodeGraphics();
  return {
    async read(image: Uint8Array, onProgress?: (done: number) => void) {
      const picture = await decodeWithSkia(graphics, image);
      if (!picture) throw new UserError("This is not an image that can be read.");
      const pixels = await picture.pixelsAt(picture);
      picture.close();
      return readPage(networks, pixels, onProgress);
    }
  };
}

/** What the app gives its queue, in Node. */
export async function nodeQueueTools(core: Core): Promise<QueueTools> {
  const engine = await nodeScanEngine();
  return {
    openReader: () => ({
      read: async (imageUri, onProgress) =>
        (await openNodeReader()).read(await readStored(core.files, imageUri), onProgress),
      close() {}
    }),
    rebuildPdf: (fileId) => rebuildScanPdf(core, engine, fileId),
    isAutomatic: () => true,
    onProgress() {}
  };
}
