import type { Invoice, InvoiceItem } from "../database/schema";
import { formatAmount } from "../money/amounts";

export type Priced = Pick<Invoice, "taxPct" | "discountMinor"> & { items: Omit<InvoiceItem, "desc">[] };

const MILLI = 1000n;
const HUNDRED_PERCENT = 100n * MILLI;

/** In minor units. The total is exact and rounded half-up once; the tax shown is what makes the rows add up to it. */
export function invoiceTotals({ items, taxPct, discountMinor }: Priced) {
  const exactSubtotal = items.reduce((sum, item) => sum + exactLine(item), 0n);
  const discount = BigInt(discountMinor);
  const subtotal = halfUp(exactSubtotal, MILLI);
  const total = halfUp(
    (exactSubtotal - discount * MILLI) * (HUNDRED_PERCENT + thousandths(taxPct)),
    MILLI * HUNDRED_PERCENT
  );
  return { subtotal, discount, tax: total - (subtotal - discount), total, largestDiscount: exactSubtotal / MILLI };
}

export function lineAmount(item: Omit<InvoiceItem, "desc">) {
  return halfUp(exactLine(item), MILLI);
}

/** The rows under an invoice's items, on screen and on paper. */
export function totalRows(invoice: Priced, currency: string) {
  const { subtotal, discount, tax, total } = invoiceTotals(invoice);
  const money = (minor: bigint) => formatAmount(minor, currency);
  return {
    steps: [
      { label: "Subtotal", amount: money(subtotal) },
      ...(discount > 0n ? [{ label: "Discount", amount: `−${money(discount)}` }] : []),
      ...(invoice.taxPct > 0 ? [{ label: `Tax ${formatQuantity(invoice.taxPct)}%`, amount: money(tax) }] : [])
    ],
    total: money(total)
  };
}

export const formatQuantity = (quantity: number) => quantity.toLocaleString();

/** In thousandths of a minor unit. */
function exactLine({ qty, unitMinor }: Omit<InvoiceItem, "desc">) {
  return thousandths(qty) * BigInt(unitMinor);
}

/** Recovers the typed digits: quantities and rates have at most three decimals. */
function thousandths(value: number) {
  return BigInt(Math.round(value * 1000));
}

function halfUp(dividend: bigint, divisor: bigint) {
  return (2n * dividend + divisor) / (2n * divisor);
}
