import { z } from "zod";

import type { Invoice } from "../database/schema";
import { shiftDay } from "../dates";
import { InputError, parseInput } from "../errors";
import { dayRule, optionalText, requiredText } from "../inputRules";
import { readingRule } from "../money/amountRules";
import { amountRange, editableAmount, formatAmount, parseAmount } from "../money/amounts";
import { readDecimal, withLocalMark, type Reading } from "../money/decimals";
import { formatQuantity, invoiceTotals, type Priced } from "./totals";

export type ItemInput = { desc: string; qty: string; unit: string };

export type InvoiceInput = Pick<Invoice, "clientName" | "issueDate" | "dueDate" | "notes"> & {
  items: ItemInput[];
  taxPct: string;
  discount: string;
};

export const MAX_ITEMS = 200;
const MAX_QUANTITY = 1_000_000;
const DAYS_TO_PAY = 14;

export const blankItem = (): ItemInput => ({ desc: "", qty: "1", unit: "" });

export function blankInvoice(today: string): InvoiceInput {
  const dates = { issueDate: today, dueDate: shiftDay(today, DAYS_TO_PAY) };
  return { clientName: "", items: [blankItem()], taxPct: "", discount: "", ...dates, notes: "" };
}

export function editableInvoice(invoice: Invoice): InvoiceInput {
  const { clientName, issueDate, dueDate, notes, currency } = invoice;
  return {
    ...{ clientName, issueDate, dueDate, notes },
    items: invoice.items.map(({ desc, qty, unitMinor }) => ({
      desc,
      qty: withLocalMark(String(qty)),
      unit: editableAmount(unitMinor, currency)
    })),
    taxPct: invoice.taxPct ? withLocalMark(String(invoice.taxPct)) : "",
    discount: invoice.discountMinor ? editableAmount(invoice.discountMinor, currency) : ""
  };
}

/** The values to store. An untouched line is left out. */
export function parseInvoice(input: InvoiceInput, currency: string) {
  const { items, discount, ...rest } = parseInput(
    z.object({
      clientName: requiredText("client name", 200),
      items: z
        .array(
          z
            .object({
              desc: requiredText("description", 500),
              qty: readingRule(readQuantity),
              unit: readingRule((typed) => readPrice(typed, currency))
            })
            .nullable()
        )
        .max(MAX_ITEMS, `An invoice holds up to ${MAX_ITEMS} items.`)
        .refine((lines) => lines.some(Boolean), "Add at least one item."),
      discount: readingRule((typed) => readDiscount(typed, currency)),
      taxPct: readingRule(readTax),
      issueDate: dayRule,
      dueDate: dayRule.refine((day) => day >= input.issueDate, "The due date can't be before the issue date."),
      notes: optionalText("notes", 2000)
    }),
    // Null keeps an untouched line's place, so that each message names the line on screen.
    { ...input, items: input.items.map((item) => (isUntouched(item) ? null : item)) }
  );
  const lines = items.flatMap((item) => (item ? { desc: item.desc, qty: item.qty, unitMinor: item.unit } : []));
  const invoice = { ...rest, items: lines, discountMinor: discount };
  const problems = totalProblems(invoice, currency);
  if (problems) throw new InputError(problems);
  return invoice;
}

/** The figures of a form that is still being filled in, or null while one of them is not valid. */
export function pricesSoFar(input: InvoiceInput, currency: string): Priced | null {
  const items = [];
  for (const item of input.items.filter(({ unit }) => unit.trim())) {
    const [qty, unitMinor] = [readQuantity(item.qty).value, readPrice(item.unit, currency).value];
    if (qty === undefined || unitMinor === undefined) return null;
    items.push({ qty, unitMinor });
  }
  const [taxPct, discountMinor] = [readTax(input.taxPct).value, readDiscount(input.discount, currency).value];
  if (taxPct === undefined || discountMinor === undefined) return null;
  const priced = { items, taxPct, discountMinor };
  return totalProblems(priced, currency) ? null : priced;
}

export function isUntouched({ desc, unit }: ItemInput) {
  return desc.trim() === "" && unit.trim() === "";
}

function totalProblems(invoice: Priced, currency: string): Record<string, string> | null {
  const { subtotal, discount, largestDiscount, total } = invoiceTotals(invoice);
  const { max } = amountRange(currency);
  if (discount > largestDiscount) {
    return { discount: `The discount can't be more than the subtotal, ${formatAmount(largestDiscount, currency)}.` };
  }
  return total > max || subtotal > max
    ? { items: `An invoice can come to at most ${formatAmount(max, currency)}.` }
    : null;
}

function readPrice(typed: string, currency: string) {
  return parseAmount(typed, currency, { allowZero: true });
}

function readDiscount(typed: string, currency: string): Reading {
  if (typed.includes("%")) return { problem: "Enter the discount as an amount, not a percentage." };
  return typed.trim() ? readPrice(typed, currency) : { value: 0 };
}

function readQuantity(typed: string): Reading {
  const { value, problem } = typed.trim() ? readDecimal(typed, 3) : { value: 0, problem: "" };
  if (value === undefined) return { problem };
  if (value === 0) return { problem: "Enter a quantity above 0." };
  return value > MAX_QUANTITY * 1000
    ? { problem: `Enter at most ${formatQuantity(MAX_QUANTITY)}.` }
    : { value: value / 1000 };
}

function readTax(typed: string): Reading {
  const { value, problem } = readDecimal(typed.replace("%", "").trim() || "0", 3);
  if (value === undefined) return { problem };
  return value > 100_000 ? { problem: "Enter a tax rate from 0 to 100." } : { value: value / 1000 };
}
