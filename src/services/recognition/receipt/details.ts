import type { TextLine } from "../../../types/geometry";

/** `total` is written like "12.34". A field that is in doubt is null. */
export type ReceiptDetails = { total: string | null; date: string | null; merchant: string | null };

export function receiptDetails(_pages: TextLine[][], _dayFirst: boolean): ReceiptDetails {
  return { total: null, date: null, merchant: null };
}
