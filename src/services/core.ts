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

export async function openCore(connection: Connection, device: Device): Promise<Core> {
  try {
    await migrate(connection);
    const holds: PathHolds = new Set();
    const db = createDatabase(connection, await watchReleasedFiles(connection, device.files, holds));
    return { ...device, db, holds };
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }
}
