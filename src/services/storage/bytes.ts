import { UserError } from "../errors";
import { createPacer } from "../pacing";
import type { ByteSink, ByteSource, FileStore } from "./fileStore";

const CHUNK_BYTES = 1 << 20;

export function sourceOf(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function readAll(source: ByteSource) {
  return source.read(0, source.size);
}

export async function openStored(files: FileStore, path: string) {
  const source = await files.open(path);
  if (!source) throw new UserError("This file is missing from the device.");
  return source;
}

export async function readStored(files: FileStore, path: string) {
  return readAll(await openStored(files, path));
}

export async function copyBytes(source: ByteSource, write: ByteSink["write"]) {
  const breathe = createPacer();
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    await write(await source.read(offset, Math.min(CHUNK_BYTES, source.size - offset)));
    await breathe();
  }
}
