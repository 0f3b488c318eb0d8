import { createDatabase, type Connection, type Database } from "./database/database";
import { migrate } from "./database/migrate";
import type { FileStore } from "./storage/fileStore";
import { watchReleasedFiles, type PathHolds } from "./storage/leftovers";

type Device = { files: FileStore; now(): Date; newId(): string };

/** What every service is given as its first argument. */
export type Core = Device & {
  db: Database;
  holds: PathHolds;
};

/** Usable at once: jobs wait for the database to open, and all fail if it cannot. */
export function startCore(connecting: Promise<Connection>, device: Device): Core {
  const holds: PathHolds = new Set();
  const opening = connecting.then(async (connection) => {
    try {
      await migrate(connection);
      return { connection, ...watchReleasedFiles(connection, device.files, holds) };
    } catch (error) {
      await connection.close().catch(() => {});
      throw error;
    }
  });
  return { ...device, db: createDatabase(opening), holds };
}

export async function openCore(connection: Connection, device: Device) {
  const core = startCore(Promise.resolve(connection), device);
  await core.db.read(async () => {});
  return core;
}
