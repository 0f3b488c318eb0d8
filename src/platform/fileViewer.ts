import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import type { OutgoingFile } from "../services/storage/outgoing";
import { namedCopy, shareFile } from "./sharing";

const GRANT_READ_URI_PERMISSION = 1;

/** Hands a file to an app that can show it. On iOS, and where no app takes it, that is the share sheet. */
export async function openInAnotherApp(file: OutgoingFile) {
  if (Platform.OS !== "android") return shareFile(file);
  const { contentUri } = await namedCopy(file);
  const intent = { data: contentUri, type: file.mime, flags: GRANT_READ_URI_PERMISSION };
  await startActivityAsync("android.intent.action.VIEW", intent).catch(() => shareFile(file));
}
