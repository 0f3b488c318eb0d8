import { printedRows, type ReadLine } from "../rows";
import { dateOf } from "./date";
import { merchantOf } from "./merchant";
import { totalOf } from "./total";

/** `total` is written like "12.34". A field that is in doubt is null. */
export type ReceiptDetails = { total: string | null; date: string | null; merchant: string | null };

/** `today` is the day of the scan. */
export function receiptDetails(lines: ReadLine[], dayFirst: boolean, today: string): ReceiptDetails {
  const rows = printedRows(lines);
  return { total: totalOf(rows), date: dateOf(rows, dayFirst, today), merchant: merchantOf(rows) };
}

/** Null unless the name would tell this receipt from others. */
export function receiptFileName({ merchant, date, total }: ReceiptDetails) {
  const parts = [merchant, date, total].filter(Boolean);
  return parts.length < 2 ? null : [merchant ?? "Receipt", date, total].filter(Boolean).join(" ");
}
