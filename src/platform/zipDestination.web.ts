import type { Destination } from "../services/storage/outgoing";
import { clearSharedCopies, download, SHARED_COPY } from "./sharing.web";
import type { Way } from "./zipDestination";

export const ways: Way[] = ["download"];

/** The zip is staged in the browser's own storage, so it is never held in memory. */
export async function openZipDestination(_: Way, name: string): Promise<Destination | null> {
  const handle = await (await navigator.storage.getDirectory()).getFileHandle(SHARED_COPY, { create: true });
  const stream = await handle.createWritable();
  return {
    write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
    close: () => stream.close(),
    deliver: async () => download(await handle.getFile(), name),
    discard: clearSharedCopies
  };
}
