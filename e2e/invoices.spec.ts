import { execFileSync } from "node:child_process";

import { addInvoice, markInvoice } from "../src/services/invoices/invoiceChanges";
import { blankInvoice } from "../src/services/invoices/invoiceInput";
import { openSeeded } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";

const item = (page, number) => page.getByRole("group", { name: `Item ${number}`, exact: true });

async function fillItem(page, number, ...[description, quantity, price]) {
  await field(item(page, number), "Description").fill(description);
  await field(item(page, number), "Quantity").fill(quantity);
  await field(item(page, number), "Unit price (USD)").fill(price);
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date("2027-03-15T12:00") }));

test("acceptance 6: 2 × 100.00, less 20.00, with 10% tax totals 198.00", async ({ page }) => {
  await openApp(page, "/invoices");
  await button(page, "New invoice").click();
  await field(page, "Client name").fill("Acme");
  await fillItem(page, 1, "Design", "2", "100.00");
  await field(page, "Discount (USD)").fill("200.01");
  await field(page, "Tax %").fill("10");
  await button(page, "Save").click();
  await expect(text(page, "The discount can't be more than the subtotal, $200.00.").first()).toBeVisible();
  await field(page, "Discount (USD)").fill("20.00");
  await expect(text(page, "Total $198.00")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Acme INV-0001.*\$198\.00 Draft/)).toBeVisible();

  await button(page, /^Acme/).click();
  await button(page, "Edit invoice").click();
  await button(page, "Add item").click();
  await fillItem(page, 2, "Hosting", "1.5", "40");
  await button(page, "Remove item 1").click();
  await button(page, "Remove").click();
  await expect(field(item(page, 1), "Description")).toHaveValue("Hosting");
  await button(page, "Save").click();
  await expect(text(page, /^\$44\.00$/)).toHaveCount(2);
});

test("acceptance 7: a sent invoice past its due date reads Overdue, then Paid", async ({ page }) => {
  await openSeeded(page, "/invoices", async (core) => {
    const items = [{ desc: "Design", qty: "1", unit: "50" }];
    await markInvoice(
      core,
      await addInvoice(core, { ...blankInvoice("2027-02-01"), clientName: "Acme", items }, "USD"),
      "sent"
    );
  });
  await button(page, /^Acme.*Overdue$/).click();
  await button(page, "Mark paid").click();
  await expect(text(page, /^Paid$/)).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Acme.*Paid$/)).toBeVisible();
  await page.getByRole("radio", { name: "Overdue" }).click();
  await expect(text(page, "No overdue invoices")).toBeVisible();
});

test("an exported invoice runs over several pages, with the user's text as typed", async ({ page, context }, info) => {
  const clientName = "Łukasz & Søn <b>Ltd</b> · ООО Ромашка";
  await openSeeded(page, "/invoices", (core) => {
    const items = Array.from({ length: 60 }, (_, index) => ({
      desc: index === 3 ? `<img src=x onerror=alert(1)> ${"long".repeat(60)}` : `Line ${index + 1} شركة النور 東京`,
      qty: "1.5",
      unit: "33.33"
    }));
    const notes = "Thank you.\n</p><script>alert(1)</script>";
    return addInvoice(
      core,
      { ...blankInvoice("2027-03-15"), clientName, items, taxPct: "8.875", discount: "20", notes },
      "USD"
    );
  });
  await page.evaluate(() => {
    const catchPrint = ({ target }) => (target.contentWindow.print = () => (window.printed = target.srcdoc));
    document.addEventListener("load", (event) => event.target.srcdoc && catchPrint(event), true);
  });
  await button(page, /INV-0001/).click();
  await button(page, "Export PDF").click();
  await field(page, "Your name or business").fill("Harbour Studio");
  await field(page, "Details").fill("12 Quay Street\nVAT 123 4567 89");
  await button(page, "Save").click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

  const printer = await context.newPage();
  await printer.setContent(html);
  await expect(printer.locator("img, script, b")).toHaveCount(0);
  const path = info.outputPath("invoice.pdf");
  await printer.pdf({ path, preferCSSPageSize: true });
  const pages = execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" }).split("\f").slice(0, -1);
  expect(pages.length).toBeGreaterThan(1);
  for (const words of pages.filter((one) => one.includes("Line "))) expect(words).toContain("UNIT PRICE");
  for (const words of ["Harbour Studio", "VAT 123 4567 89", "INV-0001", clientName]) expect(pages[0]).toContain(words);
  expect(pages.join("")).toMatch(/Line 60[^]*Subtotal +\$2,999\.70[^]*Total +\$3,244\.15[^]*<script>alert\(1\)/);
});
