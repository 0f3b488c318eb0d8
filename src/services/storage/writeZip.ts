import type JSZip from "jszip";

import { createPacer } from "../pacing";
import type { ByteSink } from "./fileStore";

/** `load` is called when the file's turn comes, so only one is in memory at a time. */
export type FileToZip = { name: string; load(): Promise<Uint8Array> };

type Stream = JSZip.JSZipStreamHelper<Uint8Array>;

const FLUSH_BYTES = 1 << 20;

/** Streams a zip of the files, in order and uncompressed. It must stay under 4 GB and 65,535 files. */
export async function writeZip(files: FileToZip[], write: ByteSink["write"]) {
  const { default: Zip } = await import("jszip");
  const zip = new Zip();
  const turns = new Map<string, () => void>();
  return new Promise<void>((finish, fail) => {
    for (const { name, load } of files) {
      const content = new Promise<Uint8Array>((resolve) => turns.set(name, () => void load().then(resolve, fail)));
      zip.file(name, content, { binary: true, createFolders: false });
    }
    const stream = zip.generateInternalStream({ type: "uint8array", streamFiles: true, compression: "STORE" });
    // The zip object would otherwise hold on to every file that has passed through.
    for (const { name } of files) zip.remove(name);
    stream.on("data", (_, { currentFile }) => {
      turns.get(currentFile ?? "")?.();
      turns.delete(currentFile ?? "");
    });
    drain(stream, write).then(finish, fail);
  });
}

/** jszip gives 16 KB at a time; a write for each would be slow. */
function drain(stream: Stream, write: ByteSink["write"]) {
  const breathe = createPacer();
  let buffer = new Uint8Array(2 * FLUSH_BYTES);
  let filled = 0;
  let writing = Promise.resolve();

  function flush() {
    const bytes = buffer.subarray(0, filled);
    buffer = new Uint8Array(buffer.length);
    filled = 0;
    return (writing = writing.then(() => write(bytes)).then(breathe));
  }

  return new Promise<void>((resolve, reject) => {
    stream
      .on("data", (chunk) => {
        buffer.set(chunk, filled);
        filled += chunk.length;
        if (filled < FLUSH_BYTES) return;
        stream.pause();
        flush().then(() => stream.resume(), reject);
      })
      .on("error", reject)
      .on("end", () => flush().then(resolve, reject))
      .resume();
  });
}
