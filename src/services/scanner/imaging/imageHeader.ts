import type { Size } from "./device";

export type ImageHeader = Size & { format: "jpeg" | "png" | "other"; gray?: boolean; cutShort?: boolean };

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const HEIF_HEADER_BYTES = 1 << 16;

/** An image's stored size, read without decoding it. Null for other formats than JPEG, PNG, WebP and HEIF. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tagAt = (offset: number) => String.fromCharCode(...bytes.subarray(offset, offset + 4));
  if (bytes.length < 32) return null;
  if (view.getUint16(0) === 0xffd8) return jpegHeader(bytes, view);
  if (tagAt(0) === "\x89PNG")
    return { format: "png", width: view.getUint32(16), height: view.getUint32(20), gray: bytes[25] === 0 };
  const size = tagAt(8) === "WEBP" ? webpSize(view, tagAt(12)) : tagAt(4) === "ftyp" ? heifSize(view) : null;
  return size && { ...size, format: "other" };
}

function jpegHeader(bytes: Uint8Array, view: DataView): ImageHeader | null {
  let size: (Size & { gray: boolean }) | undefined;
  let at = 2;
  while (at + 9 < bytes.length && bytes[at] === 0xff && bytes[at + 1] !== START_OF_SCAN) {
    const marker = bytes[at + 1]!;
    if (marker >= 0xc0 && marker <= 0xc3)
      size = { height: view.getUint16(at + 5), width: view.getUint16(at + 7), gray: bytes[at + 9] === 1 };
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  // Decoders fill the missing part of a half-copied JPEG with grey and report success.
  let end = bytes.lastIndexOf(END_OF_IMAGE);
  while (end > at && bytes[end - 1] !== 0xff) end = bytes.lastIndexOf(END_OF_IMAGE, end - 1);
  return size ? { ...size, format: "jpeg", cutShort: end <= at } : null;
}

function webpSize(view: DataView, chunk: string): Size {
  const bits = (offset: number, shift: number, count: number) => (view.getUint32(offset, true) >>> shift) % 2 ** count;
  if (chunk === "VP8X") return { width: bits(24, 0, 24) + 1, height: bits(27, 0, 24) + 1 };
  if (chunk === "VP8L") return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
  return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
}

/** The largest of the "ispe" boxes, which also describe tiles and thumbnails. */
function heifSize(view: DataView): Size | null {
  let largest: Size | null = null;
  for (let at = 0; at + 20 <= Math.min(view.byteLength, HEIF_HEADER_BYTES); at++) {
    if (view.getUint32(at) !== 20 || view.getUint32(at + 4) !== 0x69737065) continue;
    const size = { width: view.getUint32(at + 12), height: view.getUint32(at + 16) };
    if (!largest || size.width > largest.width) largest = size;
  }
  return largest;
}
