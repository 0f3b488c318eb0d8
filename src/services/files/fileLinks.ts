import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { invoices, moneyEntries, notes, taskAttachments } from "../database/schema";

const LINKS = [
  { column: moneyEntries.receiptFileId, role: "the receipt of", one: "a money entry", many: "money entries" },
  { column: invoices.pdfFileId, role: "the PDF of", one: "an invoice", many: "invoices" },
  { column: notes.audioFileId, role: "the recording of", one: "a voice note", many: "voice notes" },
  { column: taskAttachments.fileId, role: "attached to", one: "a task", many: "tasks" }
];

/** What else uses a file, in words: "attached to 2 tasks". */
export function linksTo(core: Core, fileId: string) {
  return core.db.read(async (sql) => {
    const uses = [];
    for (const { column, role, one, many } of LINKS) {
      const count = await sql.$count(column.table, eq(column, fileId));
      if (count > 0) uses.push(`${role} ${count === 1 ? one : `${count.toLocaleString()} ${many}`}`);
    }
    return uses;
  });
}
