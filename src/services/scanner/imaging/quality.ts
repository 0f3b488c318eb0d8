import type { PageRecipe, ScanQuality } from "../engine";
import type { JpegTarget, Size } from "./device";
import { areaOf, elongationOf, longSideOf, scaled } from "./sizes";

/** `dpi` and `maxBytes` are for an A4 page. */
const LEVELS = {
  small: { dpi: 150, bilevelDpi: 170, quality: 55, maxBytes: 190_000 },
  standard: { dpi: 200, bilevelDpi: 200, quality: 72, maxBytes: 390_000 },
  high: { dpi: 300, bilevelDpi: 300, quality: 85, maxBytes: 1_500_000 }
};
const A4_SQUARE_INCHES = 96.8;
/** Smaller things are held closer, so they get more dots an inch from fewer pixels and bytes. */
const RECEIPT_SHARE = 0.5;
const CARD_SHARE = 0.4;
const RECEIPT_ELONGATION = 1.7;
const LONGEST_SIDE = 12_000;
const LOWEST_QUALITY = 20;

/** How large to make a page that is `seen` pixels in its photo. */
export function targetFor(seen: Size, { filter, docType }: PageRecipe, quality: ScanQuality) {
  const level = LEVELS[quality];
  const isReceipt = docType === "receipt" || elongationOf(seen) > RECEIPT_ELONGATION;
  const share = docType === "idCard" ? CARD_SHARE : isReceipt ? RECEIPT_SHARE : 1;
  // A till roll's print is as small however long it runs.
  const length = isReceipt ? Math.max(1, elongationOf(seen) / 4) : 1;
  const pixels = (filter === "bw" ? level.bilevelDpi : level.dpi) ** 2 * A4_SQUARE_INCHES * share * length;
  // One bit a pixel needs more pixels than the photo has to keep the shape of small letters.
  const enlargement = filter === "bw" ? 2 : 1;
  const scale = Math.min(enlargement, Math.sqrt(pixels / areaOf(seen)), LONGEST_SIDE / longSideOf(seen));
  return { size: scaled(seen, scale), jpeg: { quality: level.quality, maxBytes: level.maxBytes * share } };
}

/** Lowers the quality until the JPEG fits, but never to where print falls apart. */
export async function encodeWithin(target: JpegTarget, encode: (quality: number) => Promise<Uint8Array>) {
  for (let { quality } = target; ;) {
    const bytes = await encode(quality);
    if (bytes.length <= target.maxBytes || quality <= LOWEST_QUALITY) return bytes;
    // The size goes roughly with the square root of the quantisation step.
    const step = (quality < 50 ? 50 / quality : 2 - quality / 50) * (bytes.length / target.maxBytes) ** 2.2 * 1.08;
    quality = Math.max(LOWEST_QUALITY, Math.floor(step > 1 ? 50 / step : 100 - 50 * step));
  }
}
