import { eq } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { scanPages, storedFiles, type StoredFile } from "../database/schema";

export const PDF_MIME = "application/pdf";

/** Null when the scan has been deleted. */
export function readScan(core: Core, id: string) {
  return core.db.read((sql) => scanIn(sql, id));
}

export async function scanIn(sql: Sql, id: string) {
  const file = await sql.select().from(storedFiles).where(eq(storedFiles.id, id)).get();
  if (file?.kind !== "scan") return null;
  return {
    file,
    pages: await sql.select().from(scanPages).where(eq(scanPages.fileId, id)).orderBy(scanPages.position)
  };
}

export function formatOf(file: StoredFile) {
  return file.mime === PDF_MIME ? "pdf" : "images";
}

export function imageMime(path: string) {
  return path.endsWith(".png") ? "image/png" : "image/jpeg";
}
