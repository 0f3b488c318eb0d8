import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { savedScanOf, wordPhoto } from "../../test/scans";
import { invoices, moneyEntries, pageReadings, pageWords, scanPages, taskAttachments, tasks } from "../database/schema";
import { addInvoice, saveSender } from "../invoices/invoiceChanges";
import { exportInvoice } from "../invoices/invoiceExport";
import { blankInvoice } from "../invoices/invoiceInput";
import { addEntry } from "../money/entryChanges";
import { openStored } from "../storage/bytes";
import { attachFile } from "../tasks/details";
import { createTask } from "../tasks/editing";
import { browseFiles } from "./browseFiles";
import { deleteFile } from "./fileChanges";
import { linksTo } from "./fileLinks";
import { storageUsed } from "./fileQueries";

const rowsOf = (core, table) => core.db.read((sql) => sql.select().from(table));

test("every use of a file is named, and deleting it clears the links but keeps the records", async () => {
  const core = await openNodeCore();
  await saveSender(core, { name: "Studio", details: "" });
  const items = [{ desc: "Work", qty: "1", unit: "5" }];
  const invoiceId = await addInvoice(core, { ...blankInvoice("2027-01-06"), clientName: "Acme", items }, "USD");
  const { fileId } = await exportInvoice(
    core,
    invoiceId,
    async () => ({ bytes: new Uint8Array(1), pageCount: 1 }),
    "GB"
  );
  const entry = {
    date: "2027-01-06",
    kind: "expense",
    amount: "5",
    categoryId: "food",
    note: "",
    receiptFileId: fileId
  };
  await addEntry(core, entry, "USD");
  await addEntry(core, entry, "USD");
  await createTask(core, { title: "Chase it" });
  await attachFile(core, (await rowsOf(core, tasks))[0].id, fileId);

  expect(await linksTo(core, fileId)).toEqual([
    "the receipt of 2 money entries",
    "the PDF of an invoice",
    "attached to a task"
  ]);
  await deleteFile(core, fileId);
  expect(await rowsOf(core, moneyEntries)).toMatchObject([{ receiptFileId: null }, { receiptFileId: null }]);
  expect(await rowsOf(core, invoices)).toMatchObject([{ pdfFileId: null }]);
  expect(await rowsOf(core, tasks)).toHaveLength(1);
  expect(await rowsOf(core, taskAttachments)).toEqual([]);
});

test("a scan is found by its text, counts all that it keeps on disk, and takes it all when deleted", async () => {
  const core = await openNodeCore();
  await savedScanOf(core, [await wordPhoto("Boiler")], { name: "Letter" });
  const [{ id: pageId, fileId }] = await rowsOf(core, scanPages);
  await core.db.write(async (sql) => {
    await sql.insert(pageReadings).values({ pageId, lines: [{ text: "Dear Sam" }, { text: "Boiler warranty" }] });
    await sql.insert(pageWords).values({ pageId, searchText: "dear sam boiler warranty" });
  });
  const { entries } = await browseFiles(core, { folderId: null, query: "warranty" }, 40);
  expect(entries).toMatchObject([{ id: fileId, matchedLine: "Boiler warranty" }]);

  let bytes = 0;
  for (const path of await core.files.list()) bytes += (await openStored(core.files, path)).size;
  expect(await storageUsed(core)).toEqual({ files: 1, bytes });
  await deleteFile(core, fileId);
  expect(await core.files.list()).toEqual([]);
}, 60_000);
