import { createDatabase, type Connection, type Database } from "./database/database";
import { migrate } from "./database/migrate";
import type { FileStore } from "./storage/fileStore";
import { watchReleasedFiles } from "./storage/leftovers";

type Device = { files: FileStore; now(): Date; newId(): string };

/** What every service is given as its first argument. */
export type Core = Device & {
  db: Database;
  /** Files that are being written and have no record yet. The sweep leaves them alone. */
  pathsInProgress: Set<string>;
};

export async function openCore(connection: Connection, device: Device): Promise<Core> {
  try {
    await migrate(connection);
    const db = createDatabase(connection, await watchReleasedFiles(connection, device.files));
    return { ...device, db, pathsInProgress: new Set() };
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }
}
