import type { EncodedImage, PageRecipe } from "../engine";
import { encodeBilevelPng } from "./bilevelPng";
import type { Breathe, Graphics, Size } from "./device";
import { toneMapFor } from "./filters";
import type { Lighting } from "./lighting";
import type { Outline } from "./perspective";
import type { Photo } from "./photo";
import { encodeWithin, type JpegTarget } from "./quality";
import { disposing, encodeJpeg, imageOf } from "./skia";
import { blankSheet, copyBand, toneRow } from "./toning";

/** `lighting` is null for the original filter. */
export type Page = { photo: Photo; outline: Outline; recipe: PageRecipe; lighting: Lighting | null };

/** Without `oneBit`, black and white keeps grey edges, as the saved page has when a screen shrinks it. */
export type Output = { size: Size; jpeg: JpegTarget; oneBit: boolean };

export async function renderPage(
  graphics: Graphics,
  { photo, outline, recipe, lighting }: Page,
  { size, jpeg, oneBit }: Output,
  breathe: Breathe
): Promise<EncodedImage> {
  const map = lighting && (await toneMapFor(lighting, recipe, breathe));
  const sheet = blankSheet(size, oneBit ? "bits" : recipe.filter === "color" ? "color" : "gray");
  await photo.flatten(outline, size, async (band) => {
    if (!map) copyBand(sheet, band);
    for (let row = 0; map && row < band.rows; row++) {
      toneRow(sheet, band, row, map);
      if (row % 8 === 7) await breathe();
    }
    await breathe();
  });
  if (oneBit) return { ...size, extension: "png", bytes: await encodeBilevelPng(sheet, breathe) };
  return disposing(async (own) => {
    const image = own(imageOf(graphics, { ...size, data: new Uint8Array(sheet.data.buffer) }));
    const bytes = await encodeWithin(jpeg, (quality) => encodeJpeg(graphics, image, quality));
    return { ...size, extension: "jpg", bytes };
  });
}
