import type { Core } from "../core";
import type { ScanPage, StoredFile } from "../database/schema";
import { readStored } from "../storage/bytes";
import { extensionOf } from "../storage/fileNames";
import type { OutgoingFile } from "../storage/outgoing";
import { formatOf, imageMime, readScan } from "./savedScans";

export async function outgoingScan(core: Core, file: StoredFile): Promise<OutgoingFile> {
  const pages = (await readScan(core, file.id))?.pages ?? [];
  if (formatOf(file) === "pdf" || pages.length < 2) return { name: file.name, mime: file.mime, path: file.uri };

  const { default: JSZip } = await import("jszip");
  const zip = new JSZip();
  for (const { position, imageUri } of pages) {
    const name = `Page ${String(position + 1).padStart(2, "0")}.${extensionOf(imageUri)}`;
    zip.file(name, await readStored(core.files, imageUri));
  }
  const bytes = await zip.generateAsync({ type: "uint8array" });
  return { name: file.name, mime: "application/zip", bytes, extension: "zip" };
}

export function outgoingPage(file: StoredFile, page: ScanPage): OutgoingFile {
  return { name: `${file.name}, page ${page.position + 1}`, mime: imageMime(page.imageUri), path: page.imageUri };
}
