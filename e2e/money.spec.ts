import { insertFileRecord } from "../src/services/files/fileRecords";
import { saveBudget } from "../src/services/money/budgetChanges";
import { addEntry } from "../src/services/money/entryChanges";
import { blankEntry } from "../src/services/money/entryInput";
import { withNewFiles } from "../src/services/storage/newFiles";
import { AMERICAN_RECEIPT, receiptPhoto } from "../src/test/receipts";
import { savedScanOf } from "../src/test/scans";
import { openSeeded } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";

const AMBER = "rgb(184, 122, 0)";
const RED = "rgb(179, 64, 63)";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name });
const barFill = (page, name) => page.getByRole("progressbar", { name }).locator("div");

async function enter(page, amount, { note = "", choose = [], currency = "USD" } = {}) {
  await button(page, "Add entry").click();
  await field(page, `Amount (${currency})`).fill(amount);
  await field(page, "Note").fill(note);
  for (const name of choose) await radio(page, name).click();
  await button(page, "Save").click();
  await expect(button(page, "Add entry")).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date("2027-03-15T12:00") }));

test("acceptance 4: spending 850.00 of a 1,000.00 budget shows 85% in amber", async ({ page }) => {
  await openApp(page, "/money");
  await radio(page, "Budget").click();
  await button(page, "Set a budget").click();
  await field(page, "Monthly total (USD)").fill("1,000.00");
  await field(page, "Food (USD)").fill("500");
  await button(page, "Save").click();
  await radio(page, "Expenses").click();
  await enter(page, "600.00", { choose: ["Food"] });
  await enter(page, "250.00");
  await enter(page, "2000", { choose: ["Income"] });

  await expect(text(page, "85% of $1,000.00")).toBeVisible();
  await expect(text(page, "Close to the limit, $150.00 left")).toBeVisible();
  await expect(barFill(page, "Budget used")).toHaveCSS("background-color", AMBER);

  await radio(page, "Budget").click();
  await expect(text(page, "Over by $100.00")).toBeVisible();
  await expect(barFill(page, "Food limit used")).toHaveCSS("background-color", RED);

  await tab(page, "Home").click();
  await button(page, /^Spending this month.*\$850\.00.*85% of \$1,000\.00/).click();
  await expect(radio(page, "Expenses")).toBeChecked();
});

test("acceptance 5: giving 200 and getting 50 shows Owes you 150", async ({ page }) => {
  await openApp(page, "/money");
  await radio(page, "Ledger").click();
  await button(page, "Add party").click();
  await field(page, "Name").fill("Shop A");
  await button(page, "Save").click();
  await expect(text(page, "No entries yet")).toBeVisible();
  for (const [direction, amount] of [
    ["You gave", "200"],
    ["You got", "50"]
  ]) {
    await button(page, direction).click();
    await field(page, "Amount (USD)").fill(amount);
    await button(page, "Save").click();
  }
  await expect(text(page, "Owes you 150")).toBeVisible();

  await button(page, /^You got.*\$50\.00/).click();
  await field(page, "Amount (USD)").fill("260");
  await button(page, "Save").click();
  await expect(text(page, "You owe 60.00")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Shop A You owe \$60\.00/)).toBeVisible();
});

test("acceptance 10: offline, a note, a task and an expense all save, and the ad slot is hidden", async ({
  page,
  context
}) => {
  await openApp(page);
  await context.setOffline(true);

  await tab(page, "Notes").click();
  await button(page, "Create a note").click();
  await field(page, "Title").fill("Packing list");
  await button(page, "Save").click();
  await tab(page, "Tasks").click();
  await button(page, "New task").click();
  await field(page, "Title").fill("Water the plants today");
  await field(page, "Title").press("Enter");
  await expect(page.getByRole("checkbox", { name: "Water the plants" })).toBeAttached();
  await page.keyboard.press("Escape");
  await tab(page, "Money").click();
  await enter(page, "7.25");

  await tab(page, "Home").click();
  const expectAllOnHome = async () => {
    for (const words of ["Packing list", "Water the plants", "$7.25"])
      await expect(page.getByRole("button", { name: words }).first()).toBeVisible();
    await expect(page.getByLabel("Advertisement")).toHaveCount(0);
  };
  await expectAllOnHome();
  // A browser needs its connection to load the app again; a phone does not.
  await context.setOffline(false);
  await page.reload();
  await expectAllOnHome();
});

test("an entry is refused with a reason, saved once, edited and deleted", async ({ page }) => {
  await openApp(page, "/money");
  await button(page, "Add entry").click();
  await field(page, "Amount (USD)").fill("1.234");
  await field(page, "Note").fill("Lunch");
  await button(page, "Save").click();
  await expect(text(page, "could be read two ways")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await field(page, "Amount (USD)").fill("$ 12,5");
  await button(page, "Save").evaluate((save) => [save.click(), save.click()]);
  await expect(button(page, /^Lunch.*\$12\.50/)).toHaveCount(1);

  await page.reload();
  await button(page, /^Lunch/).click();
  const address = page.url();
  await button(page, /^Date/).click();
  await button(page.getByRole("dialog"), "Previous month").click();
  await radio(page, /February 10/).click();
  await button(page, "Save").click();
  await expect(text(page, "February 2027")).toBeVisible();

  await button(page, /^Lunch/).click();
  await field(page, "Note").fill("Half an edit");
  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect(text(page, "No entries this month")).toBeVisible();
  await openApp(page, address);
  await expect(text(page, "This entry has been deleted")).toBeVisible();
});

test("a new month offers last month's budget, and a deleted category stays deleted", async ({ page }) => {
  await openSeeded(page, "/money", async (core) => {
    await saveBudget(core, { month: "2027-02", currency: "USD" }, { total: "400", limits: { bills: "100" } });
    await addEntry(core, { ...blankEntry("2027-03-01", []), amount: "40", categoryId: "food" }, "USD");
  });
  await button(page, "Use last month’s budget, $400.00").click();
  await expect(text(page, "10% of $400.00")).toBeVisible();

  await button(page, "Categories").click();
  await button(page, "Food").click();
  await button(page, "Delete category").click();
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.reload();
  await expect(button(page, "Bills")).toBeVisible();
  await expect(button(page, "Food")).toHaveCount(0);
  await button(page, "Back").click();
  await tab(page, "Money").click();
  await expect(button(page, "No category $40.00")).toBeVisible();
});

test("changing the currency relabels nothing and adds no two currencies together", async ({ page }) => {
  await openApp(page, "/money");
  await enter(page, "12.50", { note: "Home" });
  await openApp(page, "/settings");
  await button(page, /^Currency: USD/).click();
  await page.getByRole("searchbox").fill("yen");
  await radio(page, /^JPY/).click();
  await radio(page, "Personalised").click();
  await page.reload();
  await expect(radio(page, "Personalised")).toBeChecked();

  await openApp(page, "/money");
  await enter(page, "1,500", { note: "Away", currency: "JPY" });
  for (const amount of ["¥1,500", "$12.50"]) await expect(text(page, amount)).toHaveCount(2);
  await button(page, /^Home.*\$12/).click();
  await expect(field(page, "Amount (USD)")).toHaveValue("12.50");
});

test("a scanned receipt attached to an empty form offers its details once it is read", async ({ page }) => {
  test.slow();
  await openSeeded(page, "/money/entry", async (core) =>
    savedScanOf(core, [await receiptPhoto(AMERICAN_RECEIPT)], { name: "Till slip", docType: "receipt" })
  );
  await field(page, "Note").fill("Picnic");
  await button(page, "Attach a receipt").click();
  await button(page, /^Till slip/).click();
  await button(page, "Use these details").click({ timeout: 150_000 });
  await expect(field(page, "Amount (USD)")).toHaveValue("22.23");
  await expect(field(page, "Note")).toHaveValue("Picnic");
  await expect(button(page, "Date: Mar 4, 2026")).toBeVisible();
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("a receipt's suggestions open in the form, in the locale's way of writing", async ({ page }) => {
    let fileId;
    await openSeeded(page, "/money", (core) =>
      withNewFiles(core, async (addFile) => {
        const file = { name: "Till slip", kind: "import", mime: "text/plain", sizeBytes: 1 };
        const uri = await addFile(new Uint8Array(1), "txt");
        fileId = await core.db.write((sql) => insertFileRecord(core, sql, { ...file, uri }));
      })
    );
    await openApp(page, `/money/entry?amount=1234.50&date=2027-03-02&note=B%C3%A4cker&receiptFileId=${fileId}`);
    await expect(field(page, /^Amount/)).toHaveValue("1234,50");
    await button(page, "Remove receipt").click();
    await button(page, "Attach a receipt").click();
    await button(page, /^Till slip/).click();
    await button(page, "Save").click();
    await tab(page, "Money").click();
    await expect(button(page, /^Bäcker Other · Receipt 1\.234,50/)).toBeVisible();
  });
});
