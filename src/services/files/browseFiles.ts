import { count } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import { storedFiles, type StoredFile } from "../database/schema";
import { listFolders, type TreeFolder } from "../folders/folderTree";
import { searchScanText } from "../recognition/search";
import { foldText, searchWords } from "../text";
import { filesIn, findFiles } from "./fileQueries";

export type FolderEntry = { type: "folder"; id: string; folder: TreeFolder; itemCount: number };

/** `matchedLine` is set for a scan that a search found by its text. */
export type FileEntry = { type: "file"; id: string; file: StoredFile; matchedLine?: string };

export type FilesFilter = { folderId: string | null; query: string };

/** What is in a folder or, once something is typed, what matches it in any folder. */
export async function browseFiles(core: Core, { folderId, query }: FilesFilter, limit: number) {
  const words = searchWords(query);
  const searching = words.length > 0;
  const tree = await listFolders(core, "files");
  const shown = tree.filter(({ name, parentId }) =>
    searching ? words.every((word) => foldText(name).includes(word)) : parentId === folderId
  );
  const files = searching ? await searchFiles(core, query, limit) : (await filesIn(core, folderId, limit)).map(entryOf);
  return {
    searching,
    /** Null at the top of the tree, and for a folder that has been deleted. */
    folder: tree.find(({ id }) => id === folderId) ?? null,
    entries: [...(await folderEntries(core, shown, tree)), ...files]
  };
}

async function searchFiles(core: Core, query: string, limit: number) {
  const files = await findFiles(core, query, limit);
  const scanIds = files.filter(({ kind }) => kind === "scan").map(({ id }) => id);
  const matches = await core.db.read((sql) => searchScanText(sql, query, scanIds));
  return files.map((file) => ({ ...entryOf(file), matchedLine: matches.get(file.id)?.line }));
}

function entryOf(file: StoredFile): FileEntry {
  return { type: "file", id: file.id, file };
}

async function folderEntries(core: Core, shown: TreeFolder[], tree: TreeFolder[]): Promise<FolderEntry[]> {
  if (shown.length === 0) return [];
  const ids = shown.map(({ id }) => id);
  const rows = await core.db.read((sql) =>
    sql
      .select({ id: storedFiles.folderId, files: count() })
      .from(storedFiles)
      .where(isAmong(storedFiles.folderId, ids))
      .groupBy(storedFiles.folderId)
  );
  const counts = new Map(rows.map(({ id, files }) => [id, files]));
  for (const { parentId } of tree) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
  return shown.map((folder) => ({ type: "folder", id: folder.id, folder, itemCount: counts.get(folder.id) ?? 0 }));
}
