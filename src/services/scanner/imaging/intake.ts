import type { Quad } from "../../../types/geometry";
import { UserError } from "../../errors";
import { readAll } from "../../storage/bytes";
import type { PickedFile } from "../../storage/fileStore";
import type { ImagingDevice, Size } from "./device";
import { readImageHeader } from "./imageHeader";
import { outlineOf } from "./perspective";
import type { Photo } from "./photo";

import { areaOf, scaled } from "./sizes";

const MAX_MEGAPIXELS = 120;
const MAX_FILE_BYTES = 200_000_000;
/** A source keeps enough of its page for 250 dpi on A4, within these bounds for the whole photo. */
const SOURCE_PAGE_PIXELS = 6_000_000;
const MAX_SOURCE_PIXELS = 12_600_000;
const SOURCE_JPEG = { quality: 76, maxBytes: 1_250_000 };
const SMALL_SOURCE_PIXELS = 3_000_000;
const SMALL_SOURCE_QUALITY = 90;

export async function decodePicked(device: ImagingDevice, photo: PickedFile) {
  if (photo.size > MAX_FILE_BYTES) throw new UserError(`"${photo.name}" is too large to scan. The limit is 200 MB.`);
  const bytes = await readAll(photo);
  const header = readImageHeader(bytes);
  if (header && areaOf(header) > MAX_MEGAPIXELS * 1e6)
    throw new UserError(`"${photo.name}" is too large to scan. The limit is ${MAX_MEGAPIXELS} megapixels.`);
  if (header?.cutShort) throw new UserError(`"${photo.name}" couldn't be read: part of the file is missing.`);
  const picture =
    (await device.decode(bytes)) ?? (await device.convert?.(photo).then(device.decode, () => null)) ?? null;
  if (!picture) throw new UserError(`"${photo.name}" couldn't be read as an image.`);
  return picture;
}

/** Encoding afresh is what leaves the location and camera details behind. */
export async function encodeSource(photo: Photo, corners: Quad | null): Promise<Size & { bytes: Uint8Array }> {
  const page = outlineOf(photo, { corners, quarterTurns: 0, docType: "document" }).size;
  const size = scaled(
    photo,
    Math.sqrt(
      Math.min(1, SOURCE_PAGE_PIXELS / Math.min(areaOf(page), areaOf(photo)), MAX_SOURCE_PIXELS / areaOf(photo))
    )
  );
  const quality = areaOf(size) < SMALL_SOURCE_PIXELS ? SMALL_SOURCE_QUALITY : SOURCE_JPEG.quality;
  return { ...size, bytes: await photo.jpegAt(size, { ...SOURCE_JPEG, quality }) };
}
