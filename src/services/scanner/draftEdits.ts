// What the user changes in a draft. Each edit is only a record: draftSteps.ts brings the pictures up to date.
import { and, eq, max } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { draftPages, scanDrafts, type DraftPage } from "../database/schema";
import { stateSlot } from "../database/state";
import { UserError } from "../errors";
import { readableName } from "../files/fileLabels";
import { extensionOf } from "../storage/fileNames";
import type { PickedFile } from "../storage/fileStore";
import { withNewFiles } from "../storage/newFiles";
import { countOf } from "../text";
import { MAX_PAGES, requireDraft, type Draft } from "./drafts";
import type { PageFilter } from "./engine";

export type DraftDetails = Partial<Pick<Draft, "name" | "folderId" | "docType" | "format" | "quality">>;

/** Where photos go: to the end of a draft, or in place of one of its pages. */
export type PhotoTarget = { draftId: string; replacing?: string };

type PageChange = Partial<Pick<DraftPage, "corners" | "quarterTurns" | "filter" | "blurred" | "removed">>;

export const SCAN_IS_FULL = `A scan holds up to ${MAX_PAGES} pages.`;

const MAX_PHOTO_MEGABYTES = 200;

const galleryTarget = stateSlot<PhotoTarget>("scanner.galleryTarget");

/** Copies the photos in unread, which is quick and makes them safe from a kill. Releases them all. */
export async function addPhotos(core: Core, target: PhotoTarget, photos: PickedFile[]) {
  const refusals = [];
  try {
    for (const [index, photo] of photos.entries()) {
      if (photo.size > MAX_PHOTO_MEGABYTES * 1e6) {
        refusals.push(`“${readableName(photo.name)}” is over ${MAX_PHOTO_MEGABYTES} MB, so it was left out.`);
      } else if (!(await addPhoto(core, target, photo))) {
        const left = photos.length - index;
        refusals.push(`${SCAN_IS_FULL} ${countOf(left, "photo")} ${left === 1 ? "was" : "were"} left out.`);
        break;
      }
    }
  } finally {
    await Promise.allSettled(photos.map((photo) => photo.release()));
  }
  if (refusals.length > 0) throw new UserError(refusals.join(" "));
}

/** Android may close the app behind the gallery, and hand over the photos at the next start. */
export function noteGalleryTarget(core: Core, target: PhotoTarget) {
  return core.db.write((sql) => galleryTarget.set(sql, target));
}

export async function addRecoveredPhotos(core: Core, photos: PickedFile[]) {
  const target = photos.length > 0 && (await core.db.read((sql) => galleryTarget.get(sql)));
  if (target) await addPhotos(core, target, photos);
}

export function changeDetails(core: Core, draftId: string, details: DraftDetails) {
  return edit(core, draftId, (sql) => sql.update(scanDrafts).set(details).where(eq(scanDrafts.id, draftId)));
}

export function changePage(core: Core, { draftId, id }: DraftPage, change: PageChange) {
  return edit(core, draftId, (sql) => updatePage(sql, id, change));
}

export function turnPage(core: Core, { draftId, id }: DraftPage) {
  return edit(core, draftId, async (sql, { pages }) => {
    const page = pages.find((candidate) => candidate.id === id);
    if (page) await updatePage(sql, id, { quarterTurns: (page.quarterTurns + 1) % 4 });
  });
}

/** Pages added later take the filter too. */
export function filterAllPages(core: Core, draftId: string, filter: PageFilter) {
  return edit(core, draftId, async (sql) => {
    await sql.update(draftPages).set({ filter }).where(eq(draftPages.draftId, draftId));
    await sql.update(scanDrafts).set({ filter }).where(eq(scanDrafts.id, draftId));
  });
}

export function restorePage(core: Core, { draftId, id }: DraftPage) {
  return edit(core, draftId, async (sql, { pages }) => {
    if (pages.length >= MAX_PAGES) throw new UserError(SCAN_IS_FULL);
    await updatePage(sql, id, { removed: false });
  });
}

export function movePage(core: Core, { draftId, id }: DraftPage, to: number) {
  return edit(core, draftId, async (sql, { pages }) => {
    // The pages trade positions among themselves, so a deleted one keeps its place for undo.
    for (const [index, page] of withMoved(pages, id, to).entries()) {
      const position = pages[index]?.position;
      if (position !== page.position) await sql.update(draftPages).set({ position }).where(eq(draftPages.id, page.id));
    }
  });
}

export function withMoved<Item extends { id: string }>(items: Item[], id: string, to: number) {
  const others = items.filter((item) => item.id !== id);
  others.splice(Math.max(0, to), 0, ...items.filter((item) => item.id === id));
  return others;
}

/** False when the draft is full. A replaced page keeps its old source until the new photo has proved readable. */
function addPhoto(core: Core, { draftId, replacing }: PhotoTarget, photo: PickedFile) {
  return withNewFiles(core, async (addFile) => {
    const waiting = { photoUri: await addFile(photo, extensionOf(photo.name) || "jpg"), photoName: photo.name };
    return edit(core, draftId, async (sql, draft) => {
      const inDraft = eq(draftPages.draftId, draftId);
      if (replacing && draft.pages.some((page) => page.id === replacing)) {
        await sql
          .update(draftPages)
          .set(waiting)
          .where(and(inDraft, eq(draftPages.id, replacing)));
        return true;
      }
      if (draft.pages.length >= MAX_PAGES) return false;
      const [last] = await sql
        .select({ position: max(draftPages.position) })
        .from(draftPages)
        .where(inDraft);
      const position = (last?.position ?? -1) + 1;
      await sql.insert(draftPages).values({ ...waiting, id: core.newId(), draftId, position, filter: draft.filter });
      return true;
    });
  });
}

function updatePage(sql: Sql, id: string, change: PageChange) {
  return sql.update(draftPages).set(change).where(eq(draftPages.id, id));
}

function edit<T>(core: Core, draftId: string, job: (sql: Sql, draft: Draft) => PromiseLike<T>) {
  return core.db.write(async (sql) => {
    const result = await job(sql, await requireDraft(core, sql, draftId));
    await sql
      .update(scanDrafts)
      .set({ edited: true, updatedAt: core.now().getTime() })
      .where(eq(scanDrafts.id, draftId));
    return result;
  });
}
