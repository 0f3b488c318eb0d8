import { and, eq, not } from "drizzle-orm";

import type { Core } from "../core";
import { insertMany, isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { scanDrafts, scanPages, scans, storedFiles, type ScanPage } from "../database/schema";
import { UserError } from "../errors";
import { MAX_FILE_NAME_LENGTH, readableName } from "../files/fileLabels";
import { insertFileRecord } from "../files/fileRecords";
import { withNewFiles } from "../storage/newFiles";
import { isFinished, nameOf, requireDraft, type Draft } from "./drafts";
import { runStep, stepsFor, type ScanTools } from "./draftSteps";
import { imageMime, PDF_MIME, readScan } from "./savedScans";
import { readingsOf, writeScanPdf } from "./scanPdf";
import { together } from "./together";

export type SaveProgress = { finished: number; total: number };

type Options = { signal?: AbortSignal; onProgress?(progress: SaveProgress): void };
type Page = Omit<ScanPage, "fileId">;
type FileValues = Pick<
  typeof storedFiles.$inferSelect,
  "uri" | "mime" | "sizeBytes" | "extraBytes" | "pageCount" | "thumbnailUri" | "docType"
>;

const LOW_STORAGE_BYTES = 50_000_000;

/** The free bytes when they are few enough to warn about, or else null. */
export async function scarceStorage(core: Core) {
  const free = await core.files.freeBytes();
  return free !== null && free < LOW_STORAGE_BYTES ? free : null;
}

/**
 * Turns a draft into a saved scan in one transaction, and gives the file's id, or null when cancelled.
 * A save that fails or is cancelled leaves the draft as it was, and no file behind.
 */
export async function saveDraft(core: Core, tools: ScanTools, draftId: string, { signal, onProgress }: Options = {}) {
  try {
    while (!signal?.aborted) {
      const draft = await core.db.read((sql) => requireDraft(core, sql, draftId));
      if (draft.pages.length === 0) throw new UserError("Add a page before saving.");
      onProgress?.({
        finished: draft.pages.filter((page) => isFinished(draft, page)).length,
        total: draft.pages.length
      });
      // Page by page, so that the progress is even and each photo is decoded once.
      const steps = draft.pages.map((page) => stepsFor(draft, page)).find(({ length }) => length > 0);
      if (steps) await together(...steps.map((step) => runStep(core, tools, step, signal)));
      const fileId = !steps && (await store(core, tools, draft, signal));
      if (fileId) return fileId;
    }
  } catch (error) {
    if (!signal?.aborted) throw error;
  }
  return null;
}

/** Null when the draft or its readings changed meanwhile, and it has to be done again. */
async function store(core: Core, tools: ScanTools, draft: Draft, signal?: AbortSignal) {
  const pages = await pagesOf(core, draft);
  const [first] = pages as [Page];
  const images = pages.map((page) => page.imageUri);
  const imageBytes = await bytesOnDisk(core, images);
  const keptBytes = await bytesOnDisk(core, [
    ...images,
    ...pages.flatMap((page) => [page.sourceUri, page.thumbnailUri])
  ]);

  return withNewFiles(core, async (addFile) => {
    const layout = { pages, docType: draft.docType, paper: draft.paper, signal };
    const pdf = draft.format === "pdf" && (await writeScanPdf(core, await tools.loadEngine(), layout, addFile));
    const content = pdf
      ? { uri: pdf.uri, mime: PDF_MIME, sizeBytes: pdf.sizeBytes, extraBytes: keptBytes, pageCount: pdf.sheets }
      : {
          uri: first.imageUri,
          mime: imageMime(first.imageUri),
          sizeBytes: imageBytes,
          extraBytes: keptBytes - imageBytes,
          pageCount: pages.length
        };
    return core.db.write(async (sql) => {
      if (signal?.aborted || JSON.stringify(await requireDraft(core, sql, draft.id)) !== JSON.stringify(draft))
        return null;
      if (pdf && (await readingsOf(sql, pages)).length !== pdf.pagesRead) return null;
      const fileId = await storeFile(core, sql, draft, {
        ...content,
        thumbnailUri: first.thumbnailUri,
        docType: draft.docType
      });
      await storePages(sql, fileId, pages);
      await sql.delete(scanDrafts).where(eq(scanDrafts.id, draft.id));
      return fileId;
    });
  });
}

/** A page whose picture is unchanged stays the record it was, and so keeps the text that was read from it. */
async function pagesOf(core: Core, draft: Draft) {
  const unclaimed = (draft.fileId && (await readScan(core, draft.fileId))?.pages) || [];
  return draft.pages
    .filter((page) => isFinished(draft, page))
    .map((page, position): Page => {
      const { sourceUri, corners, quarterTurns, filter, imageUri, thumbnailUri, width, height, bytesInPdf } = page;
      const index = unclaimed.findIndex((saved) => saved.imageUri === imageUri);
      const [saved] = index < 0 ? [] : unclaimed.splice(index, 1);
      const record = saved ?? { id: core.newId(), sourceUri, corners, quarterTurns, filter, imageUri, width, height };
      return { ...record, thumbnailUri, bytesInPdf, position };
    });
}

async function storeFile(core: Core, sql: Sql, draft: Draft, values: FileValues) {
  const name = readableName(nameOf(draft)).slice(0, MAX_FILE_NAME_LENGTH) || draft.defaultName;
  if (draft.fileId) await sql.update(storedFiles).set(values).where(eq(storedFiles.id, draft.fileId));
  const fileId =
    draft.fileId ?? (await insertFileRecord(core, sql, { ...values, kind: "scan", name, folderId: draft.folderId }));
  const made = { quality: draft.quality, paper: draft.paper };
  await sql
    .insert(scans)
    .values({ fileId, ...made })
    .onConflictDoUpdate({ target: scans.fileId, set: made });
  return fileId;
}

async function storePages(sql: Sql, fileId: string, pages: Page[]) {
  const inScan = eq(scanPages.fileId, fileId);
  const ids = pages.map(({ id }) => id);
  await sql.delete(scanPages).where(and(inScan, not(isAmong(scanPages.id, ids))));
  const kept = new Set((await sql.select({ id: scanPages.id }).from(scanPages).where(inScan)).map(({ id }) => id));
  for (const { id, position, thumbnailUri } of pages.filter((page) => kept.has(page.id))) {
    await sql.update(scanPages).set({ position, thumbnailUri }).where(eq(scanPages.id, id));
  }
  const added = pages.filter((page) => !kept.has(page.id)).map((page) => ({ ...page, fileId }));
  await insertMany(sql, scanPages, added);
}

async function bytesOnDisk(core: Core, paths: (string | null)[]) {
  const files = await Promise.all([...new Set(paths)].map((path) => (path ? core.files.open(path) : null)));
  return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
}
