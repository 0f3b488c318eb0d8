import type { MoneyCategory, MoneyEntry } from "../database/schema";
import { dayRule } from "../inputRules";
import { editableAmount } from "./amounts";
import { withLocalMark } from "./decimals";

export type EntryInput = Pick<MoneyEntry, "kind" | "categoryId" | "date" | "note" | "receiptFileId"> & {
  amount: string;
};

/** What was read from a receipt. `amount` is written like "12.34". */
export type Suggestions = Partial<Record<"amount" | "date" | "note" | "receiptFileId", string | null>>;

export function blankEntry(today: string, categories: MoneyCategory[]): EntryInput {
  const categoryId = categories.find(({ id }) => id === "other")?.id ?? null;
  return { kind: "expense", amount: "", categoryId, date: today, note: "", receiptFileId: null };
}

export function editableEntry({
  kind,
  amountMinor,
  currency,
  categoryId,
  date,
  note,
  receiptFileId
}: MoneyEntry): EntryInput {
  return { kind, amount: editableAmount(amountMinor, currency), categoryId, date, note, receiptFileId };
}

export function withSuggestions(input: EntryInput, { amount, date, note, receiptFileId }: Suggestions): EntryInput {
  return {
    ...input,
    ...(amount && { amount: withLocalMark(amount) }),
    ...(date && dayRule.safeParse(date).success && { date }),
    ...(note && { note }),
    ...(receiptFileId && { receiptFileId })
  };
}
