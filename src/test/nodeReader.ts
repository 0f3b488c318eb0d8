import { prepareModels } from "../../scripts/recognition/models";
import { UserError } from "../services/errors";
import { openNetworks } from "../services/recognition/engine/networks";
import { readPage } from "../services/recognition/engine/readPage";
import { decodeWithSkia, disposing, readImage } from "../services/scanner/imaging/skia";
import { nodeGraphics } from "./nodeScanEngine";

let opening: ReturnType<typeof openNetworks> | undefined;

/** The app's reader on this thread, with Skia in place of a browser's image decoder. */
export async function openNodeReader() {
  const networks = await (opening ??= openNetworks(prepareModels()));
  const graphics = await nodeGraphics();
  return {
    async read(image: Uint8Array, onProgress?: (done: number) => void) {
      const picture = await decodeWithSkia(graphics, image);
      if (!picture) throw new UserError("This is not an image that can be read.");
      const pixels = await disposing(async (own) => readImage(graphics, own(await picture.imageAt(picture))));
      picture.close();
      return readPage(networks, pixels, onProgress);
    }
  };
}
