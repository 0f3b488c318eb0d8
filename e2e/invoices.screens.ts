import { addInvoice, markInvoice } from "../src/services/invoices/invoiceChanges";
import { blankInvoice } from "../src/services/invoices/invoiceInput";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, openApp, test } from "./support/test";

const items = [
  { desc: "Shop sign, hand painted on both sides", qty: "1", unit: "480" },
  { desc: "Fitting, by the hour", qty: "2.5", unit: "45" }
];

test("Invoices, empty", async ({ page }) => {
  await openApp(page, "/invoices");
  await inspect(page, "invoices-empty");
  await button(page, "Your details").click();
  await inspect(page, "invoices-sender");
});

test("Invoices", async ({ page }) => {
  await page.clock.install({ time: new Date("2027-03-15T12:00") });
  await openSeeded(page, "/invoices", async (core) => {
    for (const [clientName, issued, status] of [
      ["東京デザイン", "2027-01-10", "paid"],
      ["The Harbour Wholesale and Cold Storage Cooperative", "2027-02-01", "sent"],
      ["Shop A", "2027-03-10", "sent"],
      ["Corner Bakery", "2027-03-15", "draft"]
    ]) {
      const input = { ...blankInvoice(issued), clientName, items, discount: "20", taxPct: "10", notes: "Thank you." };
      await markInvoice(core, await addInvoice(core, input, "USD"), status);
    }
  });
  await inspect(page, "invoices");
  await button(page, /^Corner Bakery/).click();
  await inspect(page, "invoices-view");
  await button(page, "Edit invoice").click();
  await inspect(page, "invoices-editor");
});
