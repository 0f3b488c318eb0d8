import { and, eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { insertMany } from "../database/bulk";
import type { Sql } from "../database/database";
import { budgetLimits, budgets } from "../database/schema";
import { parseInput, UserError } from "../errors";
import { amountRule, readingRule } from "./amountRules";
import { parseAmount } from "./amounts";
import { earlierBudget, type MonthFilter } from "./moneyQueries";

/** `limits` is keyed by category. A blank one means no limit. */
export type BudgetInput = { total: string; limits: Record<string, string> };

type Limit = { categoryId: string; limitMinor: number };

export async function saveBudget(core: Core, filter: MonthFilter, input: BudgetInput) {
  const limitRule = readingRule((typed) => (typed.trim() ? parseAmount(typed, filter.currency) : { value: 0 }));
  const { total, limits } = parseInput(
    z.object({ total: amountRule(filter.currency), limits: z.record(z.string(), limitRule) }),
    input
  );
  const set = Object.entries(limits).flatMap(([categoryId, limitMinor]) =>
    limitMinor ? { categoryId, limitMinor } : []
  );
  await core.db.write((sql) => replaceBudget(core, sql, filter, total, set));
}

export function reuseEarlierBudget(core: Core, filter: MonthFilter) {
  return core.db.write(async (sql) => {
    const earlier = await earlierBudget(sql, filter);
    if (!earlier) throw new UserError("There is no earlier budget to use.");
    const limits = await sql.select().from(budgetLimits).where(eq(budgetLimits.budgetId, earlier.id));
    await replaceBudget(core, sql, filter, earlier.totalMinor, limits);
  });
}

export async function deleteBudget(core: Core, filter: MonthFilter) {
  await core.db.write((sql) => removeBudget(sql, filter));
}

async function replaceBudget(core: Core, sql: Sql, filter: MonthFilter, totalMinor: number, limits: Limit[]) {
  const budgetId = core.newId();
  await removeBudget(sql, filter);
  await sql.insert(budgets).values({ id: budgetId, ...filter, totalMinor });
  await insertMany(
    sql,
    budgetLimits,
    limits.map((limit) => ({ ...limit, budgetId }))
  );
}

function removeBudget(sql: Sql, { month, currency }: MonthFilter) {
  return sql.delete(budgets).where(and(eq(budgets.month, month), eq(budgets.currency, currency)));
}
