import { and, eq } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { pageReadings, storedFiles, type ScanPage } from "../database/schema";
import { withNewFiles, type AddFile } from "../storage/newFiles";
import type { PdfPlan, ScanEngine } from "./engine";
import { formatOf, readScan } from "./savedScans";

type Layout = Omit<PdfPlan, "pages"> & { pages: Pick<ScanPage, "id" | "imageUri">[] };

/** Writes the PDF of these pages, with whatever text has been read from them as an invisible layer. */
export async function writeScanPdf(core: Core, engine: ScanEngine, layout: Layout, addFile: AddFile) {
  const { docType, paper, signal } = layout;
  const readings = await core.db.read((sql) => readingsOf(sql, layout.pages));
  const pages = layout.pages.map(({ id, imageUri }) => ({
    imageUri,
    lines: readings.find(({ pageId }) => pageId === id)?.lines
  }));
  const { bytes, sheets } = await engine.buildPdf(core.files, { pages, docType, paper, signal });
  return { uri: await addFile(bytes, "pdf"), sizeBytes: bytes.length, sheets, pagesRead: readings.length };
}

/** Brings a saved scan's PDF up to date with its readings. It gives way to an edit that is saved meanwhile. */
export async function rebuildScanPdf(core: Core, engine: ScanEngine, fileId: string) {
  const scan = await readScan(core, fileId);
  if (!scan || formatOf(scan.file) !== "pdf" || scan.pages.length === 0) return;
  await withNewFiles(core, async (addFile) => {
    const { uri, sizeBytes } = await writeScanPdf(core, engine, scan, addFile);
    const untouched = and(eq(storedFiles.id, fileId), eq(storedFiles.uri, scan.file.uri));
    await core.db.write((sql) => sql.update(storedFiles).set({ uri, sizeBytes }).where(untouched));
  }).catch(async (error: unknown) => {
    // An edit or a deletion takes the page images away from under the build.
    if ((await readScan(core, fileId))?.file.uri === scan.file.uri) throw error;
  });
}

export function readingsOf(sql: Sql, pages: { id: string }[]) {
  const ids = pages.map(({ id }) => id);
  return sql
    .select({ pageId: pageReadings.pageId, lines: pageReadings.lines })
    .from(pageReadings)
    .where(isAmong(pageReadings.pageId, ids));
}
