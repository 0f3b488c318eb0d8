import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { ledgerEntries, ledgerParties, type LedgerEntry } from "../database/schema";
import { parseInput, UserError } from "../errors";
import { dayRule, optionalText, requiredText } from "../inputRules";
import { amountRule } from "../money/amountRules";
import { MAX_NOTE_LENGTH } from "../money/entryChanges";
import { foldText } from "../text";

export type PartyInput = { id?: string; name: string; phoneLabel: string };

export type LedgerEntryInput = Pick<LedgerEntry, "direction" | "date" | "note"> & { id?: string; amount: string };

const partyRule = z.object({ name: requiredText("name", 100), phoneLabel: optionalText("phone number", 40) });

/** `currency` is for a new party. One that exists keeps its own. */
export async function saveParty(core: Core, input: PartyInput, currency: string) {
  const { name, phoneLabel } = parseInput(partyRule, input);
  const id = input.id ?? core.newId();
  const values = { name, sortName: foldText(name), phoneLabel: phoneLabel || null };
  await core.db.write((sql) =>
    sql
      .insert(ledgerParties)
      .values({ id, ...values, currency, createdAt: core.now().getTime() })
      .onConflictDoUpdate({ target: ledgerParties.id, set: values })
  );
  return id;
}

/** Its entries go with it. */
export async function deleteParty(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(ledgerParties).where(eq(ledgerParties.id, id)));
}

export function saveLedgerEntry(core: Core, partyId: string, input: LedgerEntryInput) {
  return core.db.write(async (sql) => {
    const party = await sql.select().from(ledgerParties).where(eq(ledgerParties.id, partyId)).get();
    if (!party) throw new UserError("This party has been deleted.");
    const { amount, ...rest } = parseInput(
      z.object({
        direction: z.enum(ledgerEntries.direction.enumValues),
        amount: amountRule(party.currency),
        date: dayRule,
        note: optionalText("note", MAX_NOTE_LENGTH)
      }),
      input
    );
    const id = input.id ?? core.newId();
    const values = { ...rest, amountMinor: amount };
    await sql
      .insert(ledgerEntries)
      .values({ id, partyId, ...values, createdAt: core.now().getTime() })
      .onConflictDoUpdate({ target: ledgerEntries.id, set: values });
    return id;
  });
}

export async function deleteLedgerEntry(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(ledgerEntries).where(eq(ledgerEntries.id, id)));
}
