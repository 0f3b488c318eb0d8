import { and, desc, eq, exists, ne } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { scanPages, scans, storedFiles, type StoredFile } from "../database/schema";
import { containsWords } from "../text";

export type SavedScan = NonNullable<Awaited<ReturnType<typeof scanIn>>>;

export const PDF_MIME = "application/pdf";

/** Null when the scan has been deleted. */
export function readScan(core: Core, id: string) {
  return core.db.read((sql) => scanIn(sql, id));
}

export async function scanIn(sql: Sql, id: string) {
  const [found] = await sql
    .select()
    .from(storedFiles)
    .leftJoin(scans, eq(scans.fileId, storedFiles.id))
    .where(and(eq(storedFiles.id, id), eq(storedFiles.kind, "scan")));
  if (!found) return null;
  return {
    file: found.stored_files,
    docType: found.stored_files.docType ?? "document",
    quality: found.scans?.quality ?? "standard",
    paper: found.scans?.paper ?? "a4",
    pages: await sql.select().from(scanPages).where(eq(scanPages.fileId, id)).orderBy(scanPages.position)
  };
}

/** The scans that `id` could be merged with, newest first. */
export function otherScans(core: Core, { id, query }: { id: string; query: string }, limit: number) {
  return core.db.read((sql) =>
    sql
      .select()
      .from(storedFiles)
      .where(
        and(
          ne(storedFiles.id, id),
          containsWords(storedFiles.searchText, query),
          exists(sql.select({ id: scanPages.id }).from(scanPages).where(eq(scanPages.fileId, storedFiles.id)))
        )
      )
      .orderBy(desc(storedFiles.createdAt))
      .limit(limit)
  );
}

export function formatOf(file: StoredFile) {
  return file.mime === PDF_MIME ? "pdf" : "images";
}

export function imageMime(path: string) {
  return path.endsWith(".png") ? "image/png" : "image/jpeg";
}
