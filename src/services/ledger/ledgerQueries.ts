import { desc, eq, getTableColumns, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { ledgerEntries, ledgerParties } from "../database/schema";
import { exactSum } from "../money/sums";

export const DIRECTION_LABELS = { gave: "You gave", got: "You got" } as const;

export function listParties(core: Core, _filter: null, limit: number) {
  return core.db.read((sql) => partiesWithBalance(sql).orderBy(ledgerParties.sortName).limit(limit));
}

/** Null when the party has been deleted. */
export function partyAccount(core: Core, partyId: string, limit: number) {
  return core.db.read(async (sql) => {
    const party = await partiesWithBalance(sql).where(eq(ledgerParties.id, partyId)).get();
    if (!party) return null;
    const entries = await sql
      .select()
      .from(ledgerEntries)
      .where(eq(ledgerEntries.partyId, partyId))
      .orderBy(desc(ledgerEntries.date), desc(ledgerEntries.createdAt))
      .limit(limit);
    return { party, entries };
  });
}

/** A balance is what you got less what you gave, so a positive one is yours to pay. */
export function standingOf(balance: bigint) {
  if (balance === 0n) return { words: "Settled", amount: null } as const;
  return balance > 0n
    ? ({ words: "You owe", amount: balance } as const)
    : ({ words: "Owes you", amount: -balance } as const);
}

function partiesWithBalance(sql: Sql) {
  const { direction, amountMinor, partyId } = ledgerEntries;
  const balance = sql
    .select({ sum: exactSum(fragment`case ${direction} when 'got' then ${amountMinor} else -${amountMinor} end`) })
    .from(ledgerEntries)
    .where(eq(partyId, ledgerParties.id));
  return sql
    .select({ ...getTableColumns(ledgerParties), balance: fragment`${balance}`.mapWith(BigInt) })
    .from(ledgerParties);
}
