import { eq, max } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { invoices, type Invoice } from "../database/schema";
import { stateSlot } from "../database/state";
import { parseInput, UserError } from "../errors";
import { optionalText, requiredText } from "../inputRules";
import { parseInvoice, type InvoiceInput } from "./invoiceInput";
import { senderSlot, type Sender } from "./invoiceQueries";

/** Outlives a deleted invoice, so that its number is never given again. */
const lastSequence = stateSlot<number>("lastInvoiceSequence");

const senderRule = z.object({ name: requiredText("name", 200), details: optionalText("details", 1000) });

export function addInvoice(core: Core, input: InvoiceInput, currency: string) {
  return core.db.write(async (sql) => {
    const values = parseInvoice(input, currency);
    const id = core.newId();
    await sql.insert(invoices).values({ ...values, ...(await takeNumber(sql)), id, currency, status: "draft" });
    return id;
  });
}

/** An invoice keeps its number, status and currency. */
export function changeInvoice(core: Core, id: string, input: InvoiceInput) {
  return core.db.write(async (sql) => {
    const { currency } = await requireInvoice(sql, id);
    await sql.update(invoices).set(parseInvoice(input, currency)).where(eq(invoices.id, id));
  });
}

export async function markInvoice(core: Core, id: string, status: Invoice["status"]) {
  await core.db.write((sql) => sql.update(invoices).set({ status }).where(eq(invoices.id, id)));
}

/** Its PDF stays in Files. */
export async function deleteInvoice(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(invoices).where(eq(invoices.id, id)));
}

export function saveSender(core: Core, input: Sender) {
  return core.db.write((sql) => senderSlot.set(sql, parseInput(senderRule, input)));
}

export async function requireInvoice(sql: Sql, id: string) {
  const invoice = await sql.select().from(invoices).where(eq(invoices.id, id)).get();
  if (!invoice) throw new UserError("This invoice has been deleted.");
  return invoice;
}

export function invoiceNumber(sequence: number) {
  return `INV-${String(sequence).padStart(4, "0")}`;
}

async function takeNumber(sql: Sql) {
  const stored = await sql
    .select({ highest: max(invoices.sequence) })
    .from(invoices)
    .get();
  const sequence = Math.max(stored?.highest ?? 0, (await lastSequence.get(sql)) ?? 0) + 1;
  await lastSequence.set(sql, sequence);
  return { sequence, number: invoiceNumber(sequence) };
}
