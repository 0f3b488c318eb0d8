import { Directory, File } from "expo-file-system";

import type { Destination } from "../services/storage/outgoing";
import { deleteIfPresent, sinkInto } from "./fileStore";
import { clearSharedCopies, sharedFolder, showShareSheet } from "./sharing";
import { inSystemSheet } from "./systemSheet";

export type Way = "folder" | "share" | "download";

export const ways: Way[] = ["folder", "share"];

const ZIP = "application/zip";

/** Null when the user chooses no folder. */
export async function openZipDestination(way: Way, name: string): Promise<Destination | null> {
  const file = way === "folder" ? (await chooseFolder())?.createFile(name, ZIP) : fileToShare(name);
  if (!file) return null;
  return {
    ...sinkInto(file),
    deliver: async () => void (way === "share" && (await showShareSheet(file, { name, mime: ZIP }))),
    discard: async () => deleteIfPresent(file)
  };
}

function chooseFolder() {
  return inSystemSheet(() => Directory.pickDirectoryAsync()).catch((error: Error) => {
    if (!/cancel/i.test(error.message)) throw error;
    return null;
  });
}

function fileToShare(name: string) {
  clearSharedCopies();
  return new File(sharedFolder(), name);
}
