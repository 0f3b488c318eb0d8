import type { Core } from "../core";
import type { Sql } from "../database/database";
import { storedFiles } from "../database/schema";
import { foldText } from "../text";

type NewFileRecord = Omit<typeof storedFiles.$inferInsert, "id" | "searchText" | "createdAt">;

/** Lists a file in Files. Call it inside `withNewFiles`, in the write that links the file to its owner. */
export async function insertFileRecord(core: Core, sql: Sql, file: NewFileRecord) {
  const id = core.newId();
  await sql
    .insert(storedFiles)
    .values({ ...file, id, searchText: foldText(file.name), createdAt: core.now().getTime() });
  return id;
}
