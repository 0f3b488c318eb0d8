// Amounts are whole minor units of the record's own currency.
import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { storedFiles } from "./files";

/** `qty` has at most three decimals. */
export type InvoiceItem = { desc: string; qty: number; unitMinor: number };

export const moneyCategories = sqliteTable("money_categories", {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull()
});

export const moneyEntries = sqliteTable(
  "money_entries",
  {
    id: text().primaryKey(),
    kind: text({ enum: ["expense", "income"] }).notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    categoryId: text().references(() => moneyCategories.id, { onDelete: "set null" }),
    date: text().notNull(),
    note: text().notNull(),
    receiptFileId: text().references(() => storedFiles.id, { onDelete: "set null" }),
    createdAt: integer().notNull()
  },
  ({ date, createdAt, currency, kind, categoryId, amountMinor, receiptFileId }) => [
    // Holds all that a month's totals need, so they never visit the table.
    index("money_entries_by_date").on(date, createdAt, currency, kind, categoryId, amountMinor),
    index("money_entries_by_category").on(categoryId),
    index("money_entries_by_receipt").on(receiptFileId)
  ]
);

export const budgets = sqliteTable(
  "budgets",
  {
    id: text().primaryKey(),
    month: text().notNull(),
    currency: text().notNull(),
    totalMinor: integer().notNull()
  },
  (table) => [uniqueIndex("budgets_by_month").on(table.month, table.currency)]
);

export const budgetLimits = sqliteTable(
  "budget_limits",
  {
    budgetId: text()
      .notNull()
      .references(() => budgets.id, { onDelete: "cascade" }),
    categoryId: text()
      .notNull()
      .references(() => moneyCategories.id, { onDelete: "cascade" }),
    limitMinor: integer().notNull()
  },
  (table) => [uniqueIndex("budget_limits_by_budget").on(table.budgetId, table.categoryId)]
);

export const ledgerParties = sqliteTable(
  "ledger_parties",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** The name folded, for sorting. */
    sortName: text().notNull(),
    phoneLabel: text(),
    currency: text().notNull(),
    createdAt: integer().notNull()
  },
  (table) => [index("ledger_parties_by_name").on(table.sortName)]
);

export const ledgerEntries = sqliteTable(
  "ledger_entries",
  {
    id: text().primaryKey(),
    partyId: text()
      .notNull()
      .references(() => ledgerParties.id, { onDelete: "cascade" }),
    direction: text({ enum: ["gave", "got"] }).notNull(),
    amountMinor: integer().notNull(),
    date: text().notNull(),
    note: text().notNull(),
    createdAt: integer().notNull()
  },
  ({ partyId, date, createdAt, direction, amountMinor }) => [
    index("ledger_entries_by_party").on(partyId, date, createdAt, direction, amountMinor)
  ]
);

export const invoices = sqliteTable(
  "invoices",
  {
    id: text().primaryKey(),
    /** 1 for INV-0001. */
    sequence: integer().notNull(),
    number: text().notNull(),
    clientName: text().notNull(),
    currency: text().notNull(),
    items: text({ mode: "json" }).$type<InvoiceItem[]>().notNull(),
    /** At most three decimals. */
    taxPct: real().notNull(),
    discountMinor: integer().notNull(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    /** Overdue is worked out from `dueDate`. */
    status: text({ enum: ["draft", "sent", "paid"] }).notNull(),
    notes: text().notNull(),
    pdfFileId: text().references(() => storedFiles.id, { onDelete: "set null" })
  },
  (table) => [
    uniqueIndex("invoices_by_sequence").on(table.sequence),
    index("invoices_by_status").on(table.status, table.sequence, table.dueDate),
    index("invoices_by_pdf").on(table.pdfFileId)
  ]
);

export type MoneyCategory = typeof moneyCategories.$inferSelect;
export type MoneyEntry = typeof moneyEntries.$inferSelect;
export type LedgerParty = typeof ledgerParties.$inferSelect;
export type LedgerEntry = typeof ledgerEntries.$inferSelect;
export type Invoice = typeof invoices.$inferSelect;
