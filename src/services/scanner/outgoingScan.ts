import { concatBytes } from "@noble/hashes/utils";

import type { Core } from "../core";
import type { ScanPage, StoredFile } from "../database/schema";
import { readStored } from "../storage/bytes";
import { extensionOf } from "../storage/fileNames";
import type { OutgoingFile } from "../storage/outgoing";
import { writeZip } from "../storage/writeZip";
import { formatOf, imageMime, readScan } from "./savedScans";

export async function outgoingScan(core: Core, file: StoredFile): Promise<OutgoingFile> {
  const pages = (await readScan(core, file.id))?.pages ?? [];
  if (formatOf(file) === "pdf" || pages.length < 2) return { name: file.name, mime: file.mime, path: file.uri };

  const images = pages.map(({ position, imageUri }) => ({
    name: `Page ${String(position + 1).padStart(2, "0")}.${extensionOf(imageUri)}`,
    load: () => readStored(core.files, imageUri)
  }));
  const chunks: Uint8Array[] = [];
  await writeZip(images, async (chunk) => void chunks.push(chunk));
  return { name: file.name, mime: "application/zip", bytes: concatBytes(...chunks), extension: "zip" };
}

export function outgoingPage(file: StoredFile, page: ScanPage): OutgoingFile {
  return { name: `${file.name}, page ${page.position + 1}`, mime: imageMime(page.imageUri), path: page.imageUri };
}
