import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import type { PickedFile } from "../services/storage/fileStore";
import { pickedFromUri } from "./filePicker";
import { inSystemSheet } from "./systemSheet";

/** In the order picked, and empty when the user cancels. The system's picker needs no permission. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  const { assets } = await inSystemSheet(() =>
    launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      shouldDownloadFromNetwork: true
    })
  );
  return (assets ?? []).map(pickedFromAsset);
}

/** What was picked after Android closed the app behind the gallery. */
export async function recoverPickedPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []).map(pickedFromAsset) : [];
}

function pickedFromAsset({ uri, fileName, mimeType }: ImagePickerAsset, index: number) {
  return pickedFromUri(uri, fileName ?? `Photo ${index + 1}`, mimeType);
}
