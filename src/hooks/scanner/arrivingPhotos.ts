import { pickPhotos } from "../../platform/gallery";
import type { Core } from "../../services/core";
import { UserError } from "../../services/errors";
import { addPhotos, noteGalleryTarget, SCAN_IS_FULL, type PhotoTarget } from "../../services/scanner/draftEdits";
import { MAX_PAGES } from "../../services/scanner/drafts";
import type { PickedFile } from "../../services/storage/fileStore";

let arriving: Promise<unknown> = Promise.resolve();

/** Takes photos into a draft in the order they were asked for, however fast the shutter is tapped. */
export function receivePhotos(core: Core, target: PhotoTarget, take: () => Promise<PickedFile[]>) {
  const received = arriving.then(async () => addPhotos(core, target, await take()));
  arriving = received.catch(() => {});
  return received;
}

/** Wait for this before saving or leaving the camera, or the last photo would be missed. */
export function photosArrived() {
  return arriving;
}

export function roomFor(target: PhotoTarget, pageCount: number) {
  const room = target.replacing ? 1 : MAX_PAGES - pageCount;
  if (room <= 0) throw new UserError(`${SCAN_IS_FULL} Save this one, then start another.`);
  return room;
}

/** Empty when the user cancels. */
export async function chooseFromGallery(core: Core, target: PhotoTarget, pageCount: number) {
  const room = roomFor(target, pageCount);
  await noteGalleryTarget(core, target);
  return pickPhotos(room);
}
