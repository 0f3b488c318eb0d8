// How a draft begins and, short of saving, ends.
import { and, eq, lt } from "drizzle-orm";

import type { Core } from "../core";
import { insertMany } from "../database/bulk";
import type { Sql } from "../database/database";
import { draftPages, folders, scanDrafts } from "../database/schema";
import { UserError } from "../errors";
import { DOC_TYPE_NAMES, draftIn, keysOf, MAX_PAGES } from "./drafts";
import type { DocType, Paper, ScanQuality } from "./engine";
import { formatOf, scanIn, type SavedScan } from "./savedScans";

type NewScan = { docType?: DocType; folderId?: string; quality: ScanQuality; paper: Paper };
type DraftValues = Omit<typeof scanDrafts.$inferInsert, "id" | "name" | "edited" | "updatedAt">;

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

/** The type and folder may come from a link, so unknown ones are ignored. */
export function startDraft(core: Core, { docType, folderId = "", quality, paper }: NewScan) {
  return core.db.write(async (sql) => {
    const inFiles = and(eq(folders.id, folderId), eq(folders.scope, "files"));
    const folder = await sql.select().from(folders).where(inFiles).get();
    const type = docType && Object.hasOwn(DOC_TYPE_NAMES, docType) ? docType : "document";
    return insertDraft(core, sql, {
      docType: type,
      folderId: folder?.id,
      format: "pdf",
      filter: "color",
      quality,
      paper
    });
  });
}

/** A draft for editing a saved scan: the one with unsaved changes, if there is one. */
export function reopenScan(core: Core, fileId: string) {
  return core.db.write(async (sql) => {
    for (const { id } of await sql.select().from(scanDrafts).where(eq(scanDrafts.fileId, fileId))) {
      if (await keepIfWorthwhile(core, sql, id)) return id;
    }
    return draftFrom(core, sql, [fileId], fileId);
  });
}

/** A draft of a new scan with the pages of all these, in this order. They stay as they are. */
export function mergeScans(core: Core, fileIds: string[]) {
  return core.db.write((sql) => draftFrom(core, sql, fileIds, null));
}

/** For when the user walks away. True if the draft holds work, and so is kept. */
export function leaveDraft(core: Core, id: string) {
  return core.db.write((sql) => keepIfWorthwhile(core, sql, id));
}

export async function discardDraft(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(scanDrafts).where(eq(scanDrafts.id, id)));
}

async function keepIfWorthwhile(core: Core, sql: Sql, id: string) {
  const draft = await draftIn(core, sql, id);
  if (draft?.edited && draft.pages.length > 0) return true;
  await sql.delete(scanDrafts).where(eq(scanDrafts.id, id));
  return false;
}

async function insertDraft(core: Core, sql: Sql, values: DraftValues) {
  const updatedAt = core.now().getTime();
  // A killed app leaves drafts that are never offered again, because they hold no work.
  for (const old of await sql
    .select()
    .from(scanDrafts)
    .where(lt(scanDrafts.updatedAt, updatedAt - ABANDONED_AFTER_MS))) {
    await keepIfWorthwhile(core, sql, old.id);
  }
  const id = core.newId();
  await sql.insert(scanDrafts).values({ ...values, id, name: "", edited: false, updatedAt });
  return id;
}

async function draftFrom(core: Core, sql: Sql, fileIds: string[], fileId: string | null) {
  const parts: SavedScan[] = [];
  for (const id of fileIds) {
    const scan = await scanIn(sql, id);
    if (!scan?.pages.length) throw new UserError("That scan's pages are no longer on this device.");
    parts.push(scan);
  }
  const total = parts.reduce((sum, scan) => sum + scan.pages.length, 0);
  if (total > MAX_PAGES) throw new UserError(`Together they have ${total} pages, and a scan holds up to ${MAX_PAGES}.`);

  const [first] = parts as [SavedScan];
  const pages = [];
  for (const scan of parts) pages.push(...(await editablePages(core, scan)));
  const draftId = await insertDraft(core, sql, {
    fileId,
    folderId: first.file.folderId,
    docType: parts.every((scan) => scan.docType === first.docType) ? first.docType : "document",
    format: formatOf(first.file),
    quality: first.quality,
    paper: first.paper,
    filter: first.pages.at(-1)?.filter ?? "color"
  });
  await insertMany(
    sql,
    draftPages,
    pages.map((page, position) => ({ ...page, id: core.newId(), draftId, position }))
  );
  return draftId;
}

/** They share the saved scan's files, which stay on disk for as long as either holds them. */
function editablePages(core: Core, scan: SavedScan) {
  return Promise.all(
    scan.pages.map(async (page) => {
      const { sourceUri, corners, quarterTurns, filter, imageUri, thumbnailUri, width, height, bytesInPdf } = page;
      const look = sourceUri
        ? { sourceUri, corners, quarterTurns, filter }
        : { sourceUri: imageUri, corners: null, quarterTurns: 0, filter: "original" as const };
      const { previewKey, imageKey } = keysOf(look, scan);
      const image = await core.files.open(imageUri);
      return {
        ...look,
        ...(image && { imageUri, imageKey, width, height, bytesInPdf, sizeBytes: image.size }),
        ...(image && thumbnailUri && { previewUri: imageUri, thumbnailUri, previewKey })
      };
    })
  );
}
