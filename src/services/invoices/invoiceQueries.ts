import { and, desc, eq, gte, lt } from "drizzle-orm";

import type { Core } from "../core";
import { invoices, type Invoice } from "../database/schema";
import { stateSlot } from "../database/state";

export type InvoiceStatus = Invoice["status"] | "overdue";

export type InvoiceFilter = { status: InvoiceStatus | null; today: string };

/** Who the invoices are from. `details` is free text: address, contact, tax number, bank. */
export type Sender = { name: string; details: string };

export const STATUS_LABELS = { draft: "Draft", sent: "Sent", overdue: "Overdue", paid: "Paid" } as const;

export const senderSlot = stateSlot<Sender>("invoiceSender");

export function statusOn(today: string, { status, dueDate }: Pick<Invoice, "status" | "dueDate">): InvoiceStatus {
  return status === "sent" && today > dueDate ? "overdue" : status;
}

export function listInvoices(core: Core, filter: InvoiceFilter, limit: number) {
  return core.db.read((sql) =>
    sql.select().from(invoices).where(hasStatus(filter)).orderBy(desc(invoices.sequence)).limit(limit)
  );
}

/** Null for a new invoice and for one that was deleted. */
export async function getInvoice(core: Core, id: string | null) {
  if (!id) return null;
  return (await core.db.read((sql) => sql.select().from(invoices).where(eq(invoices.id, id)).get())) ?? null;
}

export function getSender(core: Core) {
  return core.db.read(senderSlot.get);
}

function hasStatus({ status, today }: InvoiceFilter) {
  if (status === null) return undefined;
  if (status === "draft" || status === "paid") return eq(invoices.status, status);
  return and(eq(invoices.status, "sent"), (status === "overdue" ? lt : gte)(invoices.dueDate, today));
}
