import { create } from "zustand";

import { monthOf } from "../../services/dates";
import type { MonthFilter } from "../../services/money/moneyQueries";
import { useToday } from "../useClock";
import { useSettings } from "../useSettings";

export type MoneySection = "expenses" | "budget" | "ledger";

/** What the Money tab shows. A null month follows today's. */
export const useMoneyView = create<{ section: MoneySection; month: string | null }>(() => ({
  section: "expenses",
  month: null
}));

export function useCurrency() {
  return useSettings((settings) => settings.currency);
}

export function useShownMonth(): MonthFilter {
  const thisMonth = monthOf(useToday());
  return { month: useMoneyView((view) => view.month) ?? thisMonth, currency: useCurrency() };
}

export function showMonth(month: string, today: string) {
  useMoneyView.setState({ month: month === monthOf(today) ? null : month });
}
