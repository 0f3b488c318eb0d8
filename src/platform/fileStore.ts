import { Directory, File, FileMode, Paths } from "expo-file-system";

import { FILES_FOLDER, type ByteSink, type ByteSource, type FileStore } from "../services/storage/fileStore";

export const fileStore: FileStore = {
  create: async (path) => sinkInto(storedFile(path)),
  async open(path) {
    const file = storedFile(path);
    return file.exists ? sourceFrom(file) : null;
  },
  remove: async (path) => deleteIfPresent(storedFile(path)),
  async list() {
    const folder = new Directory(Paths.document, FILES_FOLDER);
    return folder.exists ? folder.list().map((entry) => `${FILES_FOLDER}/${entry.name}`) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace ?? null
};

/** An address that images and players can load, until it is released. Null when the file is missing. */
export async function openFileUrl(path: string) {
  const file = storedFile(path);
  return file.exists ? { url: file.uri, release() {} } : null;
}

/** Resolved on each use, because iOS moves the app's container when the app is updated. */
export function storedFile(path: string) {
  return new File(Paths.document, path);
}

export function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function sinkInto(file: File): ByteSink {
  // In a folder chosen on Android, a handle lasts only until the next garbage collection closes its descriptor.
  if (file.uri.startsWith("content:"))
    return { write: async (bytes) => file.write(bytes, { append: true }), close: async () => {} };
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export function sourceFrom(file: File): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    }
  };
}
