import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { getFile } from "../services/files/fileQueries";
import { addInvoice, saveSender } from "../services/invoices/invoiceChanges";
import { exportInvoice } from "../services/invoices/invoiceExport";
import { blankInvoice } from "../services/invoices/invoiceInput";
import { readStored } from "../services/storage/bytes";
import { openDeviceCore } from "./openDeviceCore";
import { printHtml } from "./print";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

test("an invoice is printed on the region's paper, kept in Files, and leaves nothing in the cache", async () => {
  const cached = new File(Paths.cache, "printed.pdf");
  printToFileAsync.mockImplementation(async () => {
    cached.write(Uint8Array.from([37, 80, 68, 70]));
    return { uri: cached.uri, numberOfPages: 2 };
  });
  const core = openDeviceCore();
  await saveSender(core, { name: "Studio", details: "" });
  const items = [{ desc: "Work", qty: "1", unit: "5" }];
  const id = await addInvoice(core, { ...blankInvoice("2027-01-06"), clientName: "Acme", items }, "GBP");

  const { fileId, path } = await exportInvoice(core, id, printHtml, "GB");

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining("INV-0001"),
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100
  });
  expect([...(await readStored(core.files, path))]).toEqual([37, 80, 68, 70]);
  expect(await getFile(core, fileId)).toMatchObject({
    name: "INV-0001.pdf",
    pageCount: Platform.OS === "ios" ? 2 : null
  });
  expect(cached.exists).toBe(false);
});
