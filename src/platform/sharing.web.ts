import { openStored } from "../services/storage/bytes";
import { extensionOf, safeFileName } from "../services/storage/fileNames";
import type { OutgoingFile } from "../services/storage/outgoing";
import { fileStore, storedBlob } from "./fileStore.web";

export const SHARED_COPY = "shared-copy";

const DOWNLOAD_START_MS = 60_000;

/** Desktop browsers have no share sheet, so the file is downloaded. */
export async function shareFile(file: OutgoingFile) {
  if ("path" in file) await openStored(fileStore, file.path);
  const content = "path" in file ? await storedBlob(file.path) : (file.bytes as Uint8Array<ArrayBuffer>);
  const name = safeFileName(file.name, "path" in file ? extensionOf(file.path) : file.extension);
  if (content) download(new Blob([content], { type: file.mime }), name);
}

export function download(blob: Blob, name: string) {
  const link = Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function clearSharedCopies() {
  // Fails when there is none, which is as good.
  await (await navigator.storage.getDirectory()).removeEntry(SHARED_COPY).catch(() => {});
}
