import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { moneyCategories } from "../database/schema";
import { InputError, parseInput } from "../errors";
import { requiredText } from "../inputRules";
import { foldText } from "../text";
import { categoriesInOrder } from "./moneyQueries";

const categoryRule = z.object({
  name: requiredText("name", 30),
  color: z.string().regex(/^#[\da-f]{6}$/i, "Choose a colour.")
});

export function saveMoneyCategory(core: Core, input: { id?: string; name: string; color: string }) {
  return core.db.write(async (sql) => {
    const values = parseInput(categoryRule, input);
    const id = input.id ?? core.newId();
    const namesake = (await categoriesInOrder(sql)).find(
      (other) => other.id !== id && foldText(other.name) === foldText(values.name)
    );
    if (namesake) throw new InputError({ name: `There is already a category called ${namesake.name}.` });
    await sql
      .insert(moneyCategories)
      .values({ id, ...values })
      .onConflictDoUpdate({ target: moneyCategories.id, set: values });
    return id;
  });
}

/** Its entries stay, with no category. Its limits go. */
export async function deleteMoneyCategory(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(moneyCategories).where(eq(moneyCategories.id, id)));
}
