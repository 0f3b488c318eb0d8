import { formatAmount } from "./amounts";

export type BudgetLevel = "within" | "near" | "over";

/** Near from 80%, over above 100%. The percentage is rounded so that it never seems to be on the other side. */
export function budgetProgress(spent: bigint, limitMinor: number, currency: string) {
  const limit = BigInt(limitMinor);
  const level: BudgetLevel = spent > limit ? "over" : spent * 5n >= limit * 4n ? "near" : "within";
  const floored = Number((spent * 100n) / limit);
  const gap = formatAmount(level === "over" ? spent - limit : limit - spent, currency);
  const words = {
    within: `${gap} left`,
    near: spent === limit ? "Limit reached" : `Close to the limit, ${gap} left`,
    over: `Over by ${gap}`
  };
  return { level, percent: level === "over" ? Math.max(101, floored) : floored, words: words[level] };
}
