import { eq, ne } from "drizzle-orm";
import { z } from "zod";

import { swatches } from "../../theme/swatches";
import type { Core } from "../core";
import { noteCategories, type NoteCategory } from "../database/schema";
import { InputError, parseInput } from "../errors";
import { isNameTaken } from "../folders/names";
import { requiredText } from "../inputRules";

const nameRule = z.object({ name: requiredText("name", 30) });

/** It gets a colour that no other category has, while there is one. */
export async function createCategory(core: Core, typed: string) {
  const { name } = parseInput(nameRule, { name: typed });
  const id = core.newId();
  await core.db.write(async (sql) => {
    const others = await sql.select().from(noteCategories);
    refuseTwin(name, others);
    const unused = Object.values(swatches).findLast((swatch) => others.every(({ color }) => color !== swatch));
    await sql.insert(noteCategories).values({ id, name, color: unused ?? swatches.Stone });
  });
  return id;
}

export async function renameCategory(core: Core, id: string, typed: string) {
  const { name } = parseInput(nameRule, { name: typed });
  await core.db.write(async (sql) => {
    refuseTwin(name, await sql.select().from(noteCategories).where(ne(noteCategories.id, id)));
    await sql.update(noteCategories).set({ name }).where(eq(noteCategories.id, id));
  });
}

export async function recolorCategory(core: Core, id: string, color: string) {
  await core.db.write((sql) => sql.update(noteCategories).set({ color }).where(eq(noteCategories.id, id)));
}

/** Its notes are kept, in their folders. */
export async function deleteCategory(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(noteCategories).where(eq(noteCategories.id, id)));
}

function refuseTwin(name: string, others: NoteCategory[]) {
  if (isNameTaken(name, others)) throw new InputError({ name: `There is already a category called “${name}”.` });
}
