import { eq } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { folders, type Folder } from "../database/schema";
import { byName } from "./names";

export type FolderScope = Folder["scope"];

/** `trail` runs from the top of the tree down to the folder itself. */
export type TreeFolder = Folder & { trail: { id: string; name: string }[] };

/** Every folder of a scope, each followed by those inside it. */
export function listFolders(core: Core, scope: FolderScope) {
  return core.db.read((sql) => readFolderTree(sql, scope));
}

export async function readFolderTree(sql: Sql, scope: FolderScope) {
  const children = new Map<string | null, Folder[]>();
  for (const folder of (await sql.select().from(folders).where(eq(folders.scope, scope))).sort(byName)) {
    children.set(folder.parentId, [...(children.get(folder.parentId) ?? []), folder]);
  }
  function below(parentId: string | null, above: TreeFolder["trail"]): TreeFolder[] {
    return (children.get(parentId) ?? []).flatMap((folder) => {
      const trail = [...above, { id: folder.id, name: folder.name }];
      return [{ ...folder, trail }, ...below(folder.id, trail)];
    });
  }
  return below(null, []);
}

export function pathLabel(trail: TreeFolder["trail"]) {
  return trail.map(({ name }) => name).join(" / ");
}

/** True for the folder itself too. */
export function liesWithin(folder: TreeFolder, ancestorId: string) {
  return folder.trail.some(({ id }) => id === ancestorId);
}
