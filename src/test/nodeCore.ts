import Sqlite from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { open, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openCore } from "../services/core";
import type { Connection, SqlValue } from "../services/database/database";
import { FILES_FOLDER, type ByteSource, type FileStore } from "../services/storage/fileStore";

export type NodeCore = Awaited<ReturnType<typeof openNodeCore>>;

let scratchRoot: string | undefined;

/** A new folder that is removed when the process ends. */
export function scratchFolder() {
  if (!scratchRoot) {
    const root = (scratchRoot = mkdtempSync(join(tmpdir(), "organizer-")));
    process.once("exit", () => rmSync(root, { recursive: true, force: true }));
  }
  return mkdtempSync(join(scratchRoot, "scratch-"));
}

/** The app's services over real SQLite and real files, with a clock that stands still until `setNow`. */
export async function openNodeCore({ now = "2027-01-06T10:00", folder = scratchFolder(), database = ":memory:" } = {}) {
  let moment = new Date(now);
  const connection = nodeConnection(database);
  const core = await openCore(connection, {
    files: nodeFileStore(folder),
    now: () => new Date(moment),
    newId: randomUUID
  });
  return { ...core, connection, folder, setNow: (next: string | Date) => void (moment = new Date(next)) };
}

export function nodeConnection(path: string): Connection {
  const database = new Sqlite(path);
  return {
    async query(text, values) {
      const statement = database.prepare(text);
      if (statement.reader) return statement.raw().all(values) as SqlValue[][];
      statement.run(values);
      return [];
    },
    execute: async (script) => void database.exec(script),
    close: async () => void database.close()
  };
}

export function nodeFileStore(folder: string): FileStore {
  mkdirSync(join(folder, FILES_FOLDER), { recursive: true });
  return {
    async create(path) {
      const handle = await open(join(folder, path), "wx");
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    open: (path) => nodeSource(join(folder, path)).catch(() => null),
    remove: (path) => rm(join(folder, path), { force: true }),
    list: async () => (await readdir(join(folder, FILES_FOLDER))).map((name) => `${FILES_FOLDER}/${name}`),
    freeBytes: async () => null
  };
}

export async function nodeSource(path: string): Promise<ByteSource> {
  return {
    size: (await stat(path)).size,
    async read(offset, length) {
      const handle = await open(path);
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    }
  };
}
