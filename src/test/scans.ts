import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import type { Core } from "../services/core";
import { addPhotos, changeDetails, type DraftDetails } from "../services/scanner/draftEdits";
import { startDraft } from "../services/scanner/draftLifecycle";
import type { ScanTools } from "../services/scanner/draftSteps";
import type { ScanEngine } from "../services/scanner/engine";
import { saveDraft } from "../services/scanner/saveDraft";
import { readStored } from "../services/storage/bytes";
import { scratchFolder } from "./nodeCore";
import { nodeScanEngine, pickedFromBytes } from "./nodeScanEngine";
import { pagePhoto, type PagePhotoOptions } from "./pagePhoto";

let engine: Promise<ScanEngine> | undefined;

export function nodeScanTools(core: Core): ScanTools {
  return {
    loadEngine: () => (engine ??= nodeScanEngine()),
    openPhoto: async (path, name) => pickedFromBytes(await readStored(core.files, path), name)
  };
}

/** A small photo of a page with one large word on it, by which `wordsOnPages` can tell it from others. */
export async function wordPhoto(word: string, options: PagePhotoOptions = {}) {
  return (await pagePhoto({ lines: [word], points: 72, width: 600, height: 800, ...options })).bytes;
}

export async function draftOf(core: Core, photos: Uint8Array[], details: DraftDetails = {}) {
  const draftId = await startDraft(core, { quality: "standard", paper: "a4" });
  await changeDetails(core, draftId, { name: "", ...details });
  const picked = photos.map((bytes, index) => pickedFromBytes(bytes, `photo ${index + 1}.jpg`));
  await addPhotos(core, { draftId }, picked);
  return draftId;
}

/** Saves a scan as the screens do, and gives its file's id. */
export async function savedScanOf(core: Core, photos: Uint8Array[], details: DraftDetails = {}) {
  return (await saveDraft(core, nodeScanTools(core), await draftOf(core, photos, details)))!;
}

/** What tesseract reads on each page, as poppler draws it. */
export function wordsOnPages(pdfPath: string) {
  const folder = scratchFolder();
  execFileSync("pdftoppm", ["-r", "50", "-gray", pdfPath, join(folder, "page")]);
  const options = { env: { ...process.env, OMP_THREAD_LIMIT: "1" }, stdio: "pipe", encoding: "utf8" } as const;
  return readdirSync(folder)
    .sort()
    .map((name) => execFileSync("tesseract", [join(folder, name), "-", "--psm", "6"], options).match(/[A-Z]{4,}/)?.[0]);
}

/** Each page's width and height in millimetres, by poppler, once qpdf has found the file sound. */
export function sheetsOf(pdfPath: string) {
  execFileSync("qpdf", ["--check", pdfPath]);
  const info = execFileSync("pdfinfo", ["-l", "999", pdfPath], { encoding: "utf8" });
  return Array.from(info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g), (match) =>
    match.slice(1).map((points) => Math.round((Number(points) * 25.4) / 72))
  );
}
