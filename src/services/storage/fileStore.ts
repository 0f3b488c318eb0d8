/** Bytes that can be read a part at a time. */
export type ByteSource = { size: number; read(offset: number, length: number): Promise<Uint8Array> };

export type ByteSink = { write(bytes: Uint8Array): Promise<void>; close(): Promise<void> };

/** A file chosen from outside the app. `release` removes any copy that the picker left in the cache. */
export type PickedFile = ByteSource & { name: string; mime: string; uri: string; release(): Promise<void> };

/** Paths are relative to the document directory, and all lie in its `files` folder. */
export type FileStore = {
  create(path: string): Promise<ByteSink>;
  /** Null when the file is missing. */
  open(path: string): Promise<ByteSource | null>;
  /** Does nothing when the file is missing. */
  remove(path: string): Promise<void>;
  list(): Promise<string[]>;
  /** Null when the device does not say. */
  freeBytes(): Promise<number | null>;
};

export const FILES_FOLDER = "files";
