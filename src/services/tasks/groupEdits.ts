import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { tags, taskLists, type TaskList } from "../database/schema";
import { InputError, parseInput } from "../errors";
import { requiredText } from "../inputRules";
import { nameKey } from "./groupsByName";
import { MAX_GROUP_NAME } from "./limits";

export const groupNameRule = requiredText("name", MAX_GROUP_NAME);

/** Creates a list, or with `id` changes one. */
export async function saveList(core: Core, { name, color }: Pick<TaskList, "name" | "color">, id = core.newId()) {
  const list = { name: cleanName(name, "#"), color };
  await core.db.write(async (sql) => {
    await refuseTakenName(sql, taskLists, id, list.name);
    await sql
      .insert(taskLists)
      .values({ ...list, id, createdAt: core.now().getTime() })
      .onConflictDoUpdate({ target: taskLists.id, set: list });
  });
  return { ...list, id };
}

export async function saveTag(core: Core, name: string, id = core.newId()) {
  const tag = { name: cleanName(name, "@") };
  await core.db.write(async (sql) => {
    await refuseTakenName(sql, tags, id, tag.name);
    await sql
      .insert(tags)
      .values({ ...tag, id })
      .onConflictDoUpdate({ target: tags.id, set: tag });
  });
  return { ...tag, id };
}

/** Its tasks stay, in no list. */
export async function deleteList(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(taskLists).where(eq(taskLists.id, id)));
}

export async function deleteTag(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(tags).where(eq(tags.id, id)));
}

/** A name as it is stored, without the sign that people type out of habit from quick add. Refuses an empty one. */
export function cleanName(typed: string, sign: "#" | "@") {
  const name = typed.trim().replace(new RegExp(`^${sign}(?=\\D)`), "");
  return parseInput(z.object({ name: groupNameRule }), { name }).name;
}

async function refuseTakenName(sql: Sql, table: typeof tags | typeof taskLists, id: string, name: string) {
  const others = await sql.select({ id: table.id, name: table.name }).from(table);
  const taken = others.find((other) => other.id !== id && nameKey(other.name) === nameKey(name));
  if (taken) throw new InputError({ name: `There is already one called “${taken.name}”.` });
}
