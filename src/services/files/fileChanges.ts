import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { storedFiles } from "../database/schema";
import { parseInput } from "../errors";
import { findFolder } from "../folders/folderChanges";
import { requiredText } from "../inputRules";
import { foldText } from "../text";
import { MAX_FILE_NAME_LENGTH, readableName } from "./fileLabels";

const nameRule = z.object({ name: requiredText("name", MAX_FILE_NAME_LENGTH) });

export async function renameFile(core: Core, id: string, typed: string) {
  const { name } = parseInput(nameRule, { name: readableName(typed) });
  await core.db.write((sql) =>
    sql
      .update(storedFiles)
      .set({ name, searchText: foldText(name) })
      .where(eq(storedFiles.id, id))
  );
}

export function moveFile(core: Core, id: string, folderId: string | null) {
  return core.db.write(async (sql) => {
    if (folderId) await findFolder(sql, folderId);
    await sql.update(storedFiles).set({ folderId }).where(eq(storedFiles.id, id));
  });
}

/** Foreign keys clear whatever links to the file, and its bytes leave the disk with the record. */
export async function deleteFile(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(storedFiles).where(eq(storedFiles.id, id)));
}
