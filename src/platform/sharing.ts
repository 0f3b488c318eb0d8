import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { openStored } from "../services/storage/bytes";
import { extensionOf, safeFileName } from "../services/storage/fileNames";
import type { OutgoingFile } from "../services/storage/outgoing";
import { deleteIfPresent, fileStore, storedFile } from "./fileStore";
import { inSystemSheet } from "./systemSheet";

export async function shareFile(file: OutgoingFile) {
  await showShareSheet(await namedCopy(file), file);
}

export function showShareSheet({ uri }: File, { name, mime }: { name: string; mime: string }) {
  return inSystemSheet(() => shareAsync(uri, { mimeType: mime, dialogTitle: name }));
}

/** Other apps should see the user's name for a file, not its id. They may read the copy after the sheet has closed. */
export async function namedCopy(file: OutgoingFile) {
  clearSharedCopies();
  sharedFolder().create({ intermediates: true });
  const name = safeFileName(file.name, "path" in file ? extensionOf(file.path) : file.extension);
  // Joining leaves these characters as they are, and Android refuses an address that holds one.
  const copy = new File(Paths.join(sharedFolder(), name).replace(/[[\]^]/g, (mark) => encodeURIComponent(mark)));
  if ("path" in file) {
    await openStored(fileStore, file.path);
    await storedFile(file.path).copy(copy);
  } else {
    copy.write(file.bytes);
  }
  return copy;
}

export function clearSharedCopies() {
  deleteIfPresent(sharedFolder());
}

export function sharedFolder() {
  return new Directory(Paths.cache, "shared");
}
