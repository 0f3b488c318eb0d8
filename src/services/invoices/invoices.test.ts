import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { storedFiles } from "../database/schema";
import { readStored } from "../storage/bytes";
import { addInvoice, changeInvoice, deleteInvoice, invoiceNumber, markInvoice, saveSender } from "./invoiceChanges";
import { exportInvoice } from "./invoiceExport";
import { blankInvoice, blankItem, editableInvoice, parseInvoice, pricesSoFar } from "./invoiceInput";
import { getInvoice, listInvoices, statusOn } from "./invoiceQueries";
import { invoiceTotals } from "./totals";

const item = (qty, unit, desc = "Work") => ({ desc, qty, unit });
const input = (changes = {}) => ({
  ...blankInvoice("2027-01-06"),
  clientName: "Acme",
  items: [item("2", "100")],
  ...changes
});
const totalsOf = (changes, currency = "USD") => invoiceTotals(parseInvoice(input(changes), currency));

test.each([
  [{ discount: "20", taxPct: "10%" }, 19800n],
  [{ items: [item("1", "1.05")], taxPct: "10" }, 116n],
  [{ items: [item("0.145", "1")] }, 15n],
  [{ items: [item("0.5", "0.01"), item("0.5", "0.01")] }, 1n],
  [{ items: [item("0.4", "0.01")], taxPct: "25" }, 1n],
  [{ items: [item("1", "100")], taxPct: "8.8750" }, 10888n],
  [{ discount: "200", taxPct: "100" }, 0n],
  [{ items: [item("1", "0"), blankItem(), item("1,5", "3")] }, 450n]
])("the total of %j is rounded half-up, once", (changes, total) => {
  expect(totalsOf(changes).total).toBe(total);
});

test("the total is within half a unit of the exact one, ties go up, and the rows shown add up", () => {
  const lines = fc.array(fc.tuple(fc.oneof(fc.constant(500), fc.integer({ min: 1, max: 1e9 })), fc.nat(999_999_999)), {
    minLength: 1
  });
  const rates = fc.oneof(fc.constantFrom(0, 10_000, 50_000), fc.nat(100_000));
  fc.assert(
    fc.property(lines, rates, fc.nat(100), (all, rate, share) => {
      const exactSubtotal = all.reduce((sum, [qty, unit]) => sum + BigInt(qty) * BigInt(unit), 0n);
      const discountMinor = Math.min(1e11, Number((exactSubtotal * BigInt(share)) / 100_000n));
      const items = all.map(([qty, unitMinor]) => ({ qty: qty / 1000, unitMinor }));
      const { subtotal, discount, tax, total } = invoiceTotals({ items, discountMinor, taxPct: rate / 1000 });

      const net = exactSubtotal - BigInt(discountMinor) * 1000n;
      const excess = total * 100_000_000n - (net * 100_000n + net * BigInt(rate));
      expect(excess > -50_000_000n && excess <= 50_000_000n).toBe(true);
      expect(subtotal - discount + tax).toBe(total);
      expect(rate === 0 ? tax === 0n : tax >= 0n).toBe(true);
    }),
    { numRuns: 2000 }
  );
});

test.each([
  [{ clientName: " " }, "clientName"],
  [{ items: [blankItem()] }, "items"],
  [{ items: [blankItem(), item("1", "5", "")] }, "items.1.desc"],
  [{ items: [item("0", "5")] }, "items.0.qty"],
  [{ items: [item("0.0005", "5")] }, "items.0.qty"],
  [{ items: [item("1", "")] }, "items.0.unit"],
  [{ items: [item("2", "999999999")] }, "items"],
  [{ items: Array(201).fill(item("1", "1")) }, "items"],
  [{ taxPct: "100.01" }, "taxPct"],
  [{ taxPct: "-1" }, "taxPct"],
  [{ discount: "200.01" }, "discount"],
  [{ discount: "10%" }, "discount"],
  [{ dueDate: "2027-01-05" }, "dueDate"]
])("bad input %# is refused at its own field", async (changes, path) => {
  const error = await addInvoice(await openNodeCore(), input(changes), "USD").catch((thrown) => thrown);
  expect(Object.keys(error.fields)).toEqual([path]);
});

test("a form in progress totals its priced lines, and shows no total for figures it would refuse", () => {
  expect(invoiceTotals(pricesSoFar(input({ items: [item("2", "100", ""), item("1", "")] }), "USD")).total).toBe(20000n);
  expect(pricesSoFar(input({ discount: "201" }), "USD")).toBeNull();
  expect(pricesSoFar(input({ taxPct: "x" }), "USD")).toBeNull();
});

test("opening an invoice and saving it again changes nothing", async () => {
  const core = await openNodeCore();
  const id = await addInvoice(
    core,
    input({ items: [item("0.125", "1.2340")], taxPct: "9.9750", discount: "0.01" }),
    "KWD"
  );
  await changeInvoice(core, id, { ...editableInvoice(await getInvoice(core, id)), items: [item("1.1250", "1.2340")] });
  const before = await getInvoice(core, id);
  await changeInvoice(core, id, editableInvoice(before));
  expect(await getInvoice(core, id)).toEqual(before);
  expect(before).toMatchObject({ items: [{ qty: 1.125, unitMinor: 1234 }], taxPct: 9.975, discountMinor: 10 });
});

test("numbers count from INV-0001 and are never reused", async () => {
  const core = await openNodeCore();
  const [, second] = await Promise.all([addInvoice(core, input(), "USD"), addInvoice(core, input(), "USD")]);
  await deleteInvoice(core, second);
  await expect(addInvoice(core, input({ clientName: "" }), "USD")).rejects.toThrow();
  await addInvoice(core, input(), "USD");
  const listed = await listInvoices(core, { status: null, today: "2027-01-06" }, 10);
  expect(listed.map(({ number }) => number)).toEqual(["INV-0003", "INV-0001"]);
  expect(invoiceNumber(10_000)).toBe("INV-10000");
});

test.each([
  ["draft", "2027-02-01", "draft"],
  ["sent", "2027-01-20", "sent"],
  ["sent", "2027-01-21", "overdue"],
  ["paid", "2027-02-01", "paid"]
])("a %s invoice due on 20 January is, on %s, %s", async (marked, today, expected) => {
  const core = await openNodeCore();
  const id = await addInvoice(core, input(), "USD");
  await markInvoice(core, id, marked);
  expect(statusOn(today, await getInvoice(core, id))).toBe(expected);
  for (const status of ["draft", "sent", "overdue", "paid"]) {
    expect(await listInvoices(core, { status, today }, 10)).toHaveLength(status === expected ? 1 : 0);
  }
});

test("an export is one file in Files: replaced by the next, kept when printing fails or the invoice is deleted", async () => {
  const core = await openNodeCore();
  const id = await addInvoice(core, input(), "USD");
  const printing =
    (...bytes) =>
    async () => ({ bytes: Uint8Array.from(bytes), pageCount: 1 });
  await expect(exportInvoice(core, id, printing(1), "GB")).rejects.toThrow("Add your details first");
  await saveSender(core, { name: "Studio", details: "" });

  await exportInvoice(core, id, printing(1), "GB");
  const { path, fileId } = await exportInvoice(core, id, printing(2, 3), "GB");
  await expect(exportInvoice(core, id, () => Promise.reject(new Error("jam")), "GB")).rejects.toThrow("jam");
  expect((await getInvoice(core, id)).pdfFileId).toBe(fileId);
  await deleteInvoice(core, id);

  expect(await core.db.read((sql) => sql.select().from(storedFiles))).toMatchObject([
    { name: "INV-0001.pdf", kind: "invoicePdf", sizeBytes: 2 }
  ]);
  expect(await core.files.list()).toEqual([path]);
  expect([...(await readStored(core.files, path))]).toEqual([2, 3]);
});
