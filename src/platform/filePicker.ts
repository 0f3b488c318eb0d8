import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedFile } from "../services/storage/fileStore";
import { deleteIfPresent, sourceFrom } from "./fileStore";
import { inSystemSheet } from "./systemSheet";

/** Empty when the user cancels. Release each file when done with it. */
export async function pickFiles(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await inSystemSheet(() => getDocumentAsync(options));
  return (assets ?? []).map(({ uri, name, mimeType }) => pickedFromUri(uri, name, mimeType));
}

/** Wraps a file that a picker, the camera or a recorder left in the cache. */
export function pickedFromUri(uri: string, name: string, mime = "application/octet-stream"): PickedFile {
  const file = new File(uri);
  return { ...sourceFrom(file), name, mime, uri, release: async () => deleteIfPresent(file) };
}
