import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import type { PageRecipe, PdfPlan, ScanQuality } from "../services/scanner/engine";
import { decodeWithSkia } from "../services/scanner/imaging/skia";
import type { AddFile } from "../services/storage/newFiles";
import type { Pixels, Quad } from "../types/geometry";
import { nodeFileStore, scratchFolder } from "./nodeCore";
import { nodeGraphics, nodeScanEngine } from "./nodeScanEngine";

type Photo = { bytes: Uint8Array; corners?: Quad | null };

/** The scan engine over a folder of its own, without a database. */
export async function openScanRig() {
  const folder = scratchFolder();
  const files = nodeFileStore(folder);
  const engine = await nodeScanEngine();
  let count = 0;
  const addFile: AddFile = async (bytes, extension) => {
    const path = `files/${count++}.${extension}`;
    writeFileSync(join(folder, path), bytes as Uint8Array);
    return path;
  };

  async function recipeFor({ bytes, corners = null }: Photo, look: Partial<PageRecipe> = {}): Promise<PageRecipe> {
    const sourceUri = await addFile(bytes, "jpg");
    return { sourceUri, corners, quarterTurns: 0, filter: "color", docType: "document", ...look };
  }

  return {
    engine,
    files,
    addFile,
    recipeFor,
    pathOf: (path: string) => join(folder, path),
    async finish(photo: Photo, look: Partial<PageRecipe> = {}, quality: ScanQuality = "standard") {
      const page = await engine.finish(files, await recipeFor(photo, look), quality);
      return { ...page, imageUri: await addFile(page.bytes, page.extension) };
    },
    /** Fails unless qpdf finds the file sound. */
    async pdfOf(pages: PdfPlan["pages"], plan: Partial<PdfPlan> = {}) {
      const { bytes, sheets } = await engine.buildPdf(files, { pages, docType: "document", paper: "a4", ...plan });
      const path = join(folder, await addFile(bytes, "pdf"));
      execFileSync("qpdf", ["--check", path]);
      return { path, size: bytes.length, sheets };
    }
  };
}

export async function pixelsOf(image: Uint8Array) {
  const graphics = await nodeGraphics();
  const picture = (await decodeWithSkia(graphics, image))!;
  return picture.pixelsAt(picture).finally(picture.close);
}

/** The mean red, green and blue of a box given in fractions of the image. */
export function colorIn({ data, width, height }: Pixels, left: number, top: number, right: number, bottom: number) {
  const sums = [0, 0, 0];
  let count = 0;
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++, count++) {
      for (const channel of [0, 1, 2]) sums[channel]! += data[(y * width + x) * 4 + channel]!;
    }
  }
  return sums.map((sum) => Math.round(sum / count));
}

/** The share of `words` that tesseract finds in a PDF's first page. */
export function shareRead(pdfPath: string, words: string[]) {
  const page = execFileSync("pdftoppm", ["-r", "200", "-gray", "-l", "1", pdfPath], { maxBuffer: 1e8 });
  const env = { ...process.env, OMP_THREAD_LIMIT: "1" };
  const read = execFileSync("tesseract", ["-", "-", "--psm", "6"], { input: page, env, stdio: "pipe" });
  const unclaimed = read.toString().split(/\s+/);
  return (
    words.filter((word) => unclaimed.includes(word) && unclaimed.splice(unclaimed.indexOf(word), 1)).length /
    words.length
  );
}
