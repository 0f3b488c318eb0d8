import { Directory, File, Paths } from "expo-file-system";

import { clearUnfinishedRecordings } from "./audioRecorder";
import { clearSharedCopies } from "./sharing";

const LIBRARY_FOLDERS = ["Camera", "ImagePicker", "ImageManipulator", "DocumentPicker", "Print"];

// Android may restart the app to hand over photos that were just picked.
const KEPT_MS = 10 * 60_000;

/** Each feature removes its own copies. This catches those left when the app was killed first. */
export async function clearCacheLeftovers() {
  clearSharedCopies();
  clearUnfinishedRecordings();
  for (const name of LIBRARY_FOLDERS) removeOld(new Directory(Paths.cache, name));
}

function removeOld(entry: Directory | File) {
  if (!entry.exists) return;
  if (entry instanceof Directory) entry.list().forEach(removeOld);
  else if (Date.now() - (entry.modificationTime ?? 0) > KEPT_MS) entry.delete();
}
