import { and, between, desc, eq, lt, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { budgetLimits, budgets, moneyCategories, moneyEntries } from "../database/schema";
import { exactSum } from "./sums";

export type MonthFilter = { month: string; currency: string };

/** One currency's share of a month. */
export type MonthTotals = {
  currency: string;
  spent: bigint;
  income: bigint;
  spentByCategory: Map<string | null, bigint>;
  budgetMinor: number | null;
};

export type ListedEntry = Awaited<ReturnType<typeof entriesIn>>[number];

export function listMoneyCategories(core: Core) {
  return core.db.read(categoriesInOrder);
}

/** What the entry form needs. `entry` is undefined for a new entry and for one that was deleted. */
export function entryAndCategories(core: Core, id: string | null) {
  return core.db.read(async (sql) => ({
    entry: id ? await sql.select().from(moneyEntries).where(eq(moneyEntries.id, id)).get() : undefined,
    categories: await categoriesInOrder(sql)
  }));
}

export function monthTotals(core: Core, filter: MonthFilter) {
  return core.db.read((sql) => totalsOf(sql, filter));
}

export function monthOfEntries(core: Core, filter: MonthFilter, limit: number) {
  return core.db.read(async (sql) => {
    return {
      ...(await overviewOf(sql, filter)),
      entries: await entriesIn(sql, filter.month, limit)
    };
  });
}

export function monthOfBudgets(core: Core, filter: MonthFilter) {
  return core.db.read(async (sql) => {
    return {
      ...(await overviewOf(sql, filter)),
      categories: await categoriesInOrder(sql),
      limits: await sql
        .select({
          currency: budgets.currency,
          categoryId: budgetLimits.categoryId,
          limitMinor: budgetLimits.limitMinor
        })
        .from(budgets)
        .innerJoin(budgetLimits, eq(budgetLimits.budgetId, budgets.id))
        .where(eq(budgets.month, filter.month))
    };
  });
}

/** The most recent budget before this month, in the same currency. */
export function earlierBudget(sql: Sql, { month, currency }: MonthFilter) {
  return sql
    .select()
    .from(budgets)
    .where(and(lt(budgets.month, month), eq(budgets.currency, currency)))
    .orderBy(desc(budgets.month))
    .limit(1)
    .get();
}

export function categoriesInOrder(sql: Sql) {
  return sql
    .select()
    .from(moneyCategories)
    .orderBy(fragment`rowid`);
}

/** One for each currency that the month uses, with the chosen one first. An unused month has the chosen one alone. */
async function overviewOf(sql: Sql, filter: MonthFilter) {
  const totals = await totalsOf(sql, filter);
  return { month: filter.month, totals, earlier: await budgetToOffer(sql, filter, totals) };
}

async function totalsOf(sql: Sql, { month, currency: chosen }: MonthFilter) {
  const { currency, kind, categoryId, amountMinor } = moneyEntries;
  const sums = await sql
    .select({ currency, kind, categoryId, sum: exactSum(amountMinor) })
    .from(moneyEntries)
    .where(isIn(month))
    .groupBy(currency, kind, categoryId);
  const planned = await sql.select().from(budgets).where(eq(budgets.month, month));
  const used = [...new Set([...sums, ...planned].map((row) => row.currency))];
  used.sort((a, b) => Number(b === chosen) - Number(a === chosen));

  return (used.length > 0 ? used : [chosen]).map((code): MonthTotals => {
    const ofKind = (wanted: string) => sums.filter((row) => row.currency === code && row.kind === wanted);
    const total = (wanted: string) => ofKind(wanted).reduce((all, row) => all + row.sum, 0n);
    return {
      currency: code,
      spent: total("expense"),
      income: total("income"),
      spentByCategory: new Map(ofKind("expense").map((row) => [row.categoryId, row.sum])),
      budgetMinor: planned.find((budget) => budget.currency === code)?.totalMinor ?? null
    };
  });
}

async function budgetToOffer(sql: Sql, filter: MonthFilter, totals: MonthTotals[]) {
  const isSet = totals.some(({ currency, budgetMinor }) => currency === filter.currency && budgetMinor !== null);
  return isSet ? undefined : earlierBudget(sql, filter);
}

function entriesIn(sql: Sql, month: string, limit: number) {
  const { id, kind, amountMinor, currency, date, note, receiptFileId, createdAt } = moneyEntries;
  const { name: category, color } = moneyCategories;
  return sql
    .select({ id, kind, amountMinor, currency, date, note, receiptFileId, category, color })
    .from(moneyEntries)
    .leftJoin(moneyCategories, eq(moneyCategories.id, moneyEntries.categoryId))
    .where(isIn(month))
    .orderBy(desc(date), desc(createdAt))
    .limit(limit);
}

function isIn(month: string) {
  return between(moneyEntries.date, `${month}-01`, `${month}-31`);
}
