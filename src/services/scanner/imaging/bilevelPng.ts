import { Unzlib, Zlib } from "fflate";

import type { BitRows } from "../pdf/faxCoding";
import type { Breathe, Size } from "./device";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const SLICE_BYTES = 8192;
const DEFLATED_SLICE_BYTES = 1024;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME = 12;
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  return value;
});

/** Skia writes only 8-bit PNGs. */
export async function encodeBilevelPng({ data, width, height }: BitRows, breathe: Breathe) {
  const parts: Uint8Array[] = [];
  const zlib = new Zlib({ level: 4 }, (part) => parts.push(part));
  for (let start = 0; start < data.length; start += SLICE_BYTES) {
    const isLast = start + SLICE_BYTES >= data.length;
    zlib.push(data.subarray(start, start + SLICE_BYTES) as Uint8Array, isLast);
    // Left alone, fflate saves up the first 96 KB and compresses them in one go.
    if (!isLast) zlib.flush();
    await breathe();
  }
  const header = new Uint8Array(13);
  new DataView(header.buffer).setUint32(0, width);
  new DataView(header.buffer).setUint32(4, height);
  header[8] = 1;
  const chunks = [chunkOf("IHDR", header), chunkOf("IDAT", joined(parts)), chunkOf("IEND", new Uint8Array())];
  return joined([Uint8Array.from(SIGNATURE), ...chunks]);
}

/** The deflated rows of a 1-bit grey PNG, which a PDF can hold as they are. Null for any other PNG. */
export function deflatedRowsOf(png: Uint8Array) {
  const [bitDepth, colorType, , , interlaced] = png.subarray(24, 29);
  if (bitDepth !== 1 || colorType !== 0 || interlaced) return null;
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const parts: Uint8Array[] = [];
  for (let at = SIGNATURE.length; at + CHUNK_FRAME <= png.length; at += CHUNK_FRAME + view.getUint32(at)) {
    if (String.fromCharCode(...png.subarray(at + 4, at + 8)) === "IDAT")
      parts.push(png.subarray(at + 8, at + 8 + view.getUint32(at)));
  }
  return joined(parts);
}

/** Null when the rows are filtered, which ours never are. */
export async function inflateRows(deflated: Uint8Array, { width, height }: Size, breathe: Breathe) {
  const parts: Uint8Array[] = [];
  const unzlib = new Unzlib((part) => parts.push(part));
  for (let start = 0; start < deflated.length; start += DEFLATED_SLICE_BYTES) {
    unzlib.push(
      deflated.subarray(start, start + DEFLATED_SLICE_BYTES),
      start + DEFLATED_SLICE_BYTES >= deflated.length
    );
    await breathe();
  }
  const rows: BitRows = { data: joined(parts), width, height, rowBytes: 1 + Math.ceil(width / 8) };
  for (let y = 0; y < height; y++) if (rows.data[y * rows.rowBytes] !== 0) return null;
  return rows;
}

function chunkOf(type: string, content: Uint8Array) {
  const chunk = joined([new Uint8Array(4), new TextEncoder().encode(type), content, new Uint8Array(4)]);
  let crc = -1;
  for (let at = 4; at < chunk.length - 4; at++) crc = CRC_TABLE[(crc ^ chunk[at]!) & 255]! ^ (crc >>> 8);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, content.length);
  view.setInt32(chunk.length - 4, ~crc);
  return chunk;
}

function joined(parts: Uint8Array[]) {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
