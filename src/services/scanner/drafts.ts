// Reading drafts, and what follows from one.
import { and, count, desc, eq, gte } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { draftPages, folders, scanDrafts, storedFiles, type DraftPage } from "../database/schema";
import { dateLabel } from "../dateLabels";
import { dayOf, momentOf } from "../dates";
import { UserError } from "../errors";
import { containsWords } from "../text";
import type { DocType, PageRecipe, ScanQuality } from "./engine";

export type Draft = NonNullable<Awaited<ReturnType<typeof draftIn>>>;

type Look = Pick<DraftPage, "sourceUri" | "corners" | "quarterTurns" | "filter">;

export const MAX_PAGES = 30;

export const DOC_TYPE_NAMES: Record<DocType, string> = {
  document: "Document",
  receipt: "Receipt",
  idCard: "ID card",
  note: "Note"
};

/** Null once the draft has been saved or discarded. */
export function readDraft(core: Core, id: string) {
  return core.db.read((sql) => draftIn(core, sql, id));
}

export async function draftIn(core: Core, sql: Sql, id: string) {
  const [found] = await sql
    .select({ draft: scanDrafts, folderName: folders.name, savedName: storedFiles.name })
    .from(scanDrafts)
    .leftJoin(folders, eq(folders.id, scanDrafts.folderId))
    .leftJoin(storedFiles, eq(storedFiles.id, scanDrafts.fileId))
    .where(eq(scanDrafts.id, id));
  if (!found) return null;
  const { draft, folderName, savedName } = found;
  const pages = await sql
    .select()
    .from(draftPages)
    .where(and(eq(draftPages.draftId, id), eq(draftPages.removed, false)))
    .orderBy(draftPages.position);
  return { ...draft, folderName, pages, defaultName: savedName ?? (await freeName(core, sql, draft.docType)) };
}

export async function requireDraft(core: Core, sql: Sql, id: string) {
  const draft = await draftIn(core, sql, id);
  if (!draft) throw new UserError("This scan has already been saved or discarded.");
  return draft;
}

/** The latest draft worth offering again: of any scan, or only of the saved scan `fileId`. */
export async function unfinishedDraft(core: Core, fileId: string | null) {
  const [latest] = await core.db.read((sql) =>
    sql
      .select({ id: scanDrafts.id, savedName: storedFiles.name, pageCount: count() })
      .from(scanDrafts)
      .innerJoin(draftPages, and(eq(draftPages.draftId, scanDrafts.id), eq(draftPages.removed, false)))
      .leftJoin(storedFiles, eq(storedFiles.id, scanDrafts.fileId))
      .where(and(eq(scanDrafts.edited, true), fileId ? eq(scanDrafts.fileId, fileId) : undefined))
      .groupBy(scanDrafts.id)
      .orderBy(desc(scanDrafts.updatedAt))
      .limit(1)
  );
  return latest ?? null;
}

export function nameOf(draft: Draft) {
  return draft.name.trim() || draft.defaultName;
}

/** Null while the page's photo is still waiting to be read. */
export function recipeOf(page: DraftPage, docType: DocType): PageRecipe | null {
  const { photoUri, sourceUri, corners, quarterTurns, filter } = page;
  return photoUri || !sourceUri ? null : { sourceUri, corners, quarterTurns, filter, docType };
}

/** The keys that a page's pictures carry when they are up to date. */
export function keysOf(page: Look, { docType, quality }: { docType: DocType; quality: ScanQuality }) {
  // The source's path is left out: a new source clears both keys.
  const previewKey = JSON.stringify([page.corners, page.quarterTurns, page.filter, docType]);
  return { previewKey, imageKey: `${previewKey} ${quality}` };
}

export function hasPreview(draft: Draft, page: DraftPage) {
  return !page.photoUri && page.previewKey === keysOf(page, draft).previewKey;
}

export function isFinished(draft: Draft, page: DraftPage): page is DraftPage & { imageUri: string } {
  return !page.photoUri && page.imageUri !== null && page.imageKey === keysOf(page, draft).imageKey;
}

/** Judged from the pages finished so far, and null before the first. */
export function expectedBytes(draft: Draft) {
  const finished = draft.pages.filter((page) => isFinished(draft, page));
  if (finished.length === 0) return null;
  const sizes = finished.map((page) => (draft.format === "pdf" && page.bytesInPdf) || page.sizeBytes);
  return Math.round((sizes.reduce((sum, size) => sum + size) / sizes.length) * draft.pages.length);
}

/** "Receipt Jan 6, 2027", numbered from the day's second one. */
async function freeName(core: Core, sql: Sql, docType: DocType) {
  const today = dayOf(core.now());
  const plain = `${DOC_TYPE_NAMES[docType]} ${dateLabel(today)}`;
  const since = momentOf(today, "00:00").getTime();
  const namesakes = await sql
    .select({ name: storedFiles.name })
    .from(storedFiles)
    .where(and(gte(storedFiles.createdAt, since), containsWords(storedFiles.searchText, plain)));
  const taken = new Set(namesakes.map(({ name }) => name));
  let name = plain;
  for (let number = 2; taken.has(name); number++) name = `${plain} (${number})`;
  return name;
}
