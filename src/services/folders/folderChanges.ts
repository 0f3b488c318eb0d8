import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { folders, storedFiles, type Folder } from "../database/schema";
import { InputError, parseInput, UserError } from "../errors";
import { requiredText } from "../inputRules";
import { liesWithin, readFolderTree, type FolderScope } from "./folderTree";
import { isNameTaken, shorten } from "./names";

const MAX_NAME_LENGTH = 40;
const nameRule = z.object({ name: requiredText("name", MAX_NAME_LENGTH) });

export async function createFolder(core: Core, input: { scope: FolderScope; name: string; parentId?: string | null }) {
  const { name } = parseInput(nameRule, input);
  const { scope, parentId = null } = input;
  const id = core.newId();
  await core.db.write(async (sql) => {
    if (parentId) await findFolder(sql, parentId);
    refuseTwin({ id, name, parentId }, await readFolderTree(sql, scope));
    await sql.insert(folders).values({ id, name, scope, parentId, createdAt: core.now().getTime() });
  });
  return id;
}

export async function renameFolder(core: Core, id: string, typed: string) {
  const { name } = parseInput(nameRule, { name: typed });
  await core.db.write(async (sql) => {
    const folder = await findFolder(sql, id);
    refuseTwin({ ...folder, name }, await readFolderTree(sql, folder.scope));
    await sql.update(folders).set({ name }).where(eq(folders.id, id));
  });
}

export function moveFolder(core: Core, id: string, parentId: string | null) {
  return core.db.write(async (sql) => {
    const folder = await findFolder(sql, id);
    const tree = await readFolderTree(sql, folder.scope);
    const parent = tree.find((other) => other.id === parentId);
    if (parentId && !parent) throw goneError();
    if (parent && liesWithin(parent, id)) throw new UserError("A folder can't be moved into itself.");
    refuseTwin({ ...folder, parentId }, tree);
    await sql.update(folders).set({ parentId }).where(eq(folders.id, id));
  });
}

/** Keeps what is inside: notes become unfiled, and files and folders move up one level. */
export function deleteFolder(core: Core, id: string) {
  return core.db.write(async (sql) => {
    const { scope, parentId } = await findFolder(sql, id);
    const tree = await readFolderTree(sql, scope);
    const neighbours = tree.filter((other) => other.parentId === parentId && other.id !== id);
    for (const child of tree.filter((other) => other.parentId === id)) {
      const name = freeName(child.name, neighbours);
      neighbours.push({ ...child, name });
      await sql.update(folders).set({ name, parentId }).where(eq(folders.id, child.id));
    }
    await sql.update(storedFiles).set({ folderId: parentId }).where(eq(storedFiles.folderId, id));
    await sql.delete(folders).where(eq(folders.id, id));
  });
}

export async function findFolder(sql: Sql, id: string) {
  const folder = await sql.select().from(folders).where(eq(folders.id, id)).get();
  if (!folder) throw goneError();
  return folder;
}

function goneError() {
  return new UserError("That folder has been deleted.");
}

function refuseTwin({ id, name, parentId }: Pick<Folder, "id" | "name" | "parentId">, tree: Folder[]) {
  const neighbours = tree.filter((other) => other.parentId === parentId && other.id !== id);
  if (isNameTaken(name, neighbours)) throw new InputError({ name: `There is already a folder called “${name}”.` });
}

function freeName(wanted: string, neighbours: Folder[]) {
  let name = wanted;
  for (let number = 2; isNameTaken(name, neighbours); number++) {
    name = `${shorten(wanted, MAX_NAME_LENGTH - ` ${number}`.length)} ${number}`;
  }
  return name;
}
