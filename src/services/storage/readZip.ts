import type { ZipEntry } from "unzipit";

import { createPacer } from "../pacing";
import type { ByteSource } from "./fileStore";

/** `size` is what the zip claims. `read` throws rather than give anything else, so it is safe to check limits on it. */
export type ZippedFile = { name: string; size: number; read(): Promise<Uint8Array> };

const DEFLATED = 8;
const STORED = 0;
const SLICE_BYTES = 16_384;

/** Lists a zip's files without loading it whole, leaving out what macOS adds. Throws if it is not a readable zip. */
export async function readZip(source: ByteSource): Promise<ZippedFile[]> {
  const { unzipRaw } = await import("unzipit");
  const { entries } = await unzipRaw({ getLength: async () => source.size, read: source.read });
  return entries
    .map((entry) => ({ name: entry.name.replaceAll("\\", "/"), size: entry.size, read: () => contentOf(entry) }))
    .filter(({ name }) => !/\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(name));
}

async function contentOf(entry: ZipEntry) {
  const isDeflated = (entry as ZipEntry & { compressionMethod: number }).compressionMethod === DEFLATED;
  // unzipit's own inflater can loop for ever on damaged data, so it is asked for the packed bytes instead.
  if (isDeflated)
    (entry as ZipEntry & { _rawEntry: { compressionMethod: number } })._rawEntry.compressionMethod = STORED;
  const packed = new Uint8Array(await entry.arrayBuffer());
  const content = isDeflated ? await inflate(packed, entry.size) : packed;
  if (content.length !== entry.size) throw new Error(`${entry.name} is not the size it claims.`);
  return content;
}

async function inflate(packed: Uint8Array, size: number) {
  const { Inflate } = await import("fflate");
  const content = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    // Throws as soon as the data outgrows its claimed size.
    content.set(chunk, filled);
    filled += chunk.length;
  });
  const breathe = createPacer();
  for (let start = 0; start < packed.length; start += SLICE_BYTES) {
    inflater.push(packed.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= packed.length);
    await breathe();
  }
  return content.subarray(0, filled);
}
