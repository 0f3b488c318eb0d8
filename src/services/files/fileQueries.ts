import { count, desc, eq, isNull, or, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { storedFiles } from "../database/schema";
import { scanTextHolds } from "../recognition/search";
import { containsWords } from "../text";

export async function getFile(core: Core, id: string) {
  return (await core.db.read((sql) => sql.select().from(storedFiles).where(eq(storedFiles.id, id)).get())) ?? null;
}

/** Newest first. A null folder is the top of the tree. */
export function filesIn(core: Core, folderId: string | null, limit: number) {
  const inFolder = folderId ? eq(storedFiles.folderId, folderId) : isNull(storedFiles.folderId);
  return core.db.read((sql) =>
    sql.select().from(storedFiles).where(inFolder).orderBy(desc(storedFiles.createdAt)).limit(limit)
  );
}

/** By name or by a scan's text, newest first, from every folder. An empty query finds them all. */
export function findFiles(core: Core, query: string, limit: number) {
  const named = containsWords(storedFiles.searchText, query);
  return core.db.read((sql) =>
    sql
      .select()
      .from(storedFiles)
      .where(named && or(named, scanTextHolds(sql, query)))
      .orderBy(desc(storedFiles.createdAt))
      .limit(limit)
  );
}

export async function storageUsed(core: Core) {
  const bytes = fragment<number>`total(${storedFiles.sizeBytes} + ${storedFiles.extraBytes})`;
  const [used] = await core.db.read((sql) => sql.select({ files: count(), bytes }).from(storedFiles));
  return used ?? { files: 0, bytes: 0 };
}
