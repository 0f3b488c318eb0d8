import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "../services/storage/fileStore";
import { sourceFrom } from "./fileStore.web";

export async function pickFiles(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).flatMap(({ file, name, uri }) => (file ? [pickedFromBlob(file, name, uri)] : []));
}

export function pickedFromBlob(blob: Blob, name: string, uri = URL.createObjectURL(blob)): PickedFile {
  const mime = blob.type || "application/octet-stream";
  return { ...sourceFrom(blob), name, mime, uri, release: async () => URL.revokeObjectURL(uri) };
}
