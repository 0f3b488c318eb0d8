import { eq, sql as fragment } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { moneyCategories, moneyEntries, storedFiles } from "../database/schema";
import { parseInput, UserError } from "../errors";
import { dayRule, optionalText } from "../inputRules";
import { amountRule } from "./amountRules";
import type { EntryInput } from "./entryInput";

export const MAX_NOTE_LENGTH = 500;

export async function addEntry(core: Core, input: EntryInput, currency: string) {
  const id = core.newId();
  const row = { ...entryValues(input, currency), id, currency, createdAt: core.now().getTime() };
  await core.db.write((sql) => sql.insert(moneyEntries).values(row));
  return id;
}

/** An entry keeps the currency it was made in. */
export function changeEntry(core: Core, id: string, input: EntryInput) {
  return core.db.write(async (sql) => {
    const entry = await sql.select().from(moneyEntries).where(eq(moneyEntries.id, id)).get();
    if (!entry) throw new UserError("This entry has been deleted.");
    await sql.update(moneyEntries).set(entryValues(input, entry.currency)).where(eq(moneyEntries.id, id));
  });
}

export async function deleteEntry(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(moneyEntries).where(eq(moneyEntries.id, id)));
}

function entryValues(input: EntryInput, currency: string) {
  const { amount, ...values } = parseInput(
    z.object({
      kind: z.enum(moneyEntries.kind.enumValues),
      amount: amountRule(currency),
      date: dayRule,
      note: optionalText("note", MAX_NOTE_LENGTH)
    }),
    input
  );
  return {
    ...values,
    amountMinor: amount,
    categoryId: idIfPresent(moneyCategories, input.categoryId),
    receiptFileId: idIfPresent(storedFiles, input.receiptFileId)
  };
}

/** A category or receipt can be deleted while the form is open. The entry is then saved without it. */
function idIfPresent(table: typeof moneyCategories | typeof storedFiles, id: string | null) {
  return fragment`(select id from ${table} where id = ${id})`;
}
