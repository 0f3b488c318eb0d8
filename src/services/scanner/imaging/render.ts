import type { Pixels } from "../../../types/geometry";
import type { FinishedPage, PageRecipe } from "../engine";
import { encodeGroup4 } from "../pdf/faxCoding";
import { encodeBilevelPng } from "./bilevelPng";
import type { Breathe, ImagingDevice, JpegTarget, Size } from "./device";
import { toneMapFor } from "./filters";
import type { Lighting } from "./lighting";
import type { Outline } from "./perspective";
import type { Photo } from "./photo";

import { matchShadowEdges } from "./shadowEdges";
import { areaOf } from "./sizes";
import { disposing, encodeJpeg, imageOf } from "./skia";
import { blankSheet, toneRow } from "./toning";

/** `lighting` is null for the original filter. */
export type Page = { photo: Photo; outline: Outline; recipe: PageRecipe; lighting: Lighting | null };

/** Without `oneBit`, black and white keeps grey edges, as the saved page has when a screen shrinks it. */
export type Output = { size: Size; jpeg: JpegTarget; oneBit: boolean };

const SMALL_PAGE_PIXELS = 1_500_000;

export async function renderPage(
  device: ImagingDevice,
  { photo, outline, recipe, lighting }: Page,
  { size, jpeg, oneBit }: Output,
  breathe: Breathe
): Promise<FinishedPage> {
  const flat = await photo.flatten(outline, size, breathe);
  if (!lighting) return jpegOf(device, flat, jpeg);

  await matchShadowEdges(flat, lighting, breathe);
  const map = await toneMapFor(lighting, recipe, breathe);
  // Shrinking has already averaged the grain away, and small print has little contrast to spare.
  map.grainy &&= areaOf(size) > SMALL_PAGE_PIXELS;
  const sheet = blankSheet(size, oneBit ? "bits" : recipe.filter === "color" ? "color" : "gray");
  for (let y = 0; y < size.height; y++) {
    toneRow(sheet, flat, y, map);
    if ((y & 3) === 0) await breathe();
  }
  if (!oneBit) return jpegOf(device, { ...size, data: new Uint8Array(sheet.data.buffer) }, jpeg);

  const bytes = await encodeBilevelPng(sheet, breathe);
  const inPdf = (await encodeGroup4(sheet, bytes.length, breathe)) ?? bytes;
  return { ...size, extension: "png", bytes, bytesInPdf: inPdf.length };
}

async function jpegOf(device: ImagingDevice, pixels: Pixels, target: JpegTarget): Promise<FinishedPage> {
  const bytes = await (device.encode?.(pixels, target) ??
    disposing((own) => encodeJpeg(device, own(imageOf(device, pixels)), target)));
  return { width: pixels.width, height: pixels.height, extension: "jpg", bytes, bytesInPdf: bytes.length };
}
