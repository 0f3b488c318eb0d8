import { FILES_FOLDER, type ByteSource, type FileStore } from "../services/storage/fileStore";

export const fileStore: FileStore = {
  async create(path) {
    const handle = await (await folder()).getFileHandle(nameOf(path), { create: true });
    const stream = await handle.createWritable();
    return { write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },
  async open(path) {
    const blob = await storedBlob(path);
    return blob && sourceFrom(blob);
  },
  async remove(path) {
    await (await folder()).removeEntry(nameOf(path)).catch(nullIfMissing);
  },
  async list() {
    const paths = [];
    for await (const name of (await folder()).keys()) paths.push(`${FILES_FOLDER}/${name}`);
    return paths;
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  }
};

export async function openFileUrl(path: string) {
  const blob = await storedBlob(path);
  if (!blob) return null;
  const url = URL.createObjectURL(blob);
  return { url, release: () => URL.revokeObjectURL(url) };
}

export async function storedBlob(path: string) {
  const handle = await (await folder()).getFileHandle(nameOf(path)).catch(nullIfMissing);
  return handle && handle.getFile();
}

export function sourceFrom(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
  };
}

async function folder() {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FILES_FOLDER, { create: true });
}

function nameOf(path: string) {
  return path.slice(FILES_FOLDER.length + 1);
}

function nullIfMissing(error: Error) {
  if (error.name !== "NotFoundError") throw error;
  return null;
}
