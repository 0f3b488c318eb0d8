import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "../services/storage/fileStore";
import { pickedFromBlob } from "./filePicker.web";

/** In a browser expo-image-picker rejects the whole choice when one file is no image, so this asks for files. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: "image/*", multiple: limit > 1, base64: false });
  return (assets ?? []).flatMap(({ file, name, uri }) => (file ? [pickedFromBlob(file, name, uri)] : []));
}

export async function recoverPickedPhotos(): Promise<PickedFile[]> {
  return [];
}
