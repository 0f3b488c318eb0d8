import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { invoices, storedFiles } from "../database/schema";
import { UserError } from "../errors";
import { insertFileRecord } from "../files/fileRecords";
import { paperFor } from "../scanner/engine";
import { withNewFiles } from "../storage/newFiles";
import { requireInvoice } from "./invoiceChanges";
import { invoiceHtml } from "./invoiceHtml";
import { getSender } from "./invoiceQueries";
import type { PrintedPdf, Printer } from "./printer";

const MIME = "application/pdf";
const PAPERS = {
  a4: { width: 595, height: 842, margin: 48 },
  letter: { width: 612, height: 792, margin: 48 }
};

/** Prints the invoice as it is now. A PDF that comes back is kept in Files, in place of the invoice's earlier one. */
export async function exportInvoice(core: Core, id: string, print: Printer, region: string | null) {
  const invoice = await core.db.read((sql) => requireInvoice(sql, id));
  const sender = await getSender(core);
  if (!sender) throw new UserError("Add your details first, so that the client knows who the invoice is from.");
  const paper = PAPERS[paperFor(region)];
  const pdf = await print(invoiceHtml(invoice, sender, paper), paper);
  return pdf && keepPdf(core, id, pdf);
}

function keepPdf(core: Core, id: string, { bytes, pageCount }: PrintedPdf) {
  return withNewFiles(core, async (addFile) => {
    const content = { uri: await addFile(bytes, "pdf"), sizeBytes: bytes.length, pageCount };
    return core.db.write(async (sql) => {
      const { number, pdfFileId } = await requireInvoice(sql, id);
      const name = `${number}.pdf`;
      const fileId =
        pdfFileId ?? (await insertFileRecord(core, sql, { name, kind: "invoicePdf", mime: MIME, ...content }));
      if (pdfFileId) await sql.update(storedFiles).set(content).where(eq(storedFiles.id, fileId));
      else await sql.update(invoices).set({ pdfFileId: fileId }).where(eq(invoices.id, id));
      return { fileId, name, mime: MIME, path: content.uri };
    });
  });
}
