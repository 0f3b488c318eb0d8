import { saveLedgerEntry, saveParty } from "../src/services/ledger/ledgerChanges";
import { saveBudget } from "../src/services/money/budgetChanges";
import { addEntry } from "../src/services/money/entryChanges";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, openApp, test } from "./support/test";

const section = (page, name) => page.getByRole("radio", { name }).click();

const ENTRIES = [
  ["2027-03-15", "expense", "42.80", "food", "Weekly shop"],
  ["2027-03-15", "expense", "2.90", "transport", ""],
  ["2027-03-14", "expense", "640", "bills", "Rent, water and a share of the stairwell cleaning for the spring"],
  ["2027-03-12", "expense", "164.30", "shopping", "誕生日プレゼント"],
  ["2027-03-01", "income", "2400", "other", "Salary"]
];

test.beforeEach(({ page }) => page.clock.install({ time: new Date("2027-03-15T12:00") }));

test("Money, empty", async ({ page }) => {
  await openApp(page, "/money");
  await inspect(page, "money-empty");
  await section(page, "Budget");
  await inspect(page, "money-budget-empty");
  await section(page, "Ledger");
  await inspect(page, "money-ledger-empty");
  await openApp(page, "/settings/currency");
  await inspect(page, "money-currency");
});

test("Expenses and budget", async ({ page }) => {
  await openSeeded(page, "/money", async (core) => {
    const limits = { food: "200", bills: "700", shopping: "100" };
    await saveBudget(core, { month: "2027-03", currency: "USD" }, { total: "1000", limits });
    for (const [date, kind, amount, categoryId, note] of ENTRIES) {
      await addEntry(core, { date, kind, amount, categoryId, note, receiptFileId: null }, "USD");
    }
  });
  await inspect(page, "money-expenses");
  await button(page, /^Weekly shop/).click();
  await inspect(page, "money-entry");
  await button(page, "Back").click();
  await section(page, "Budget");
  await inspect(page, "money-budget");
  await button(page, "Edit budget").click();
  await inspect(page, "money-budget-sheet");
  await openApp(page, "/money/categories");
  await button(page, "Food").click();
  await inspect(page, "money-category-sheet");
});

test("Ledger", async ({ page }) => {
  await openSeeded(page, "/money", async (core) => {
    for (const [name, phoneLabel, gave, got] of [
      ["Shop A", "555 0100", "200", "50"],
      ["The Harbour Wholesale and Cold Storage Cooperative", "", "1", "999999999.99"],
      ["مخبز النور", "", "20", "20"]
    ]) {
      const id = await saveParty(core, { name, phoneLabel }, "USD");
      await saveLedgerEntry(core, id, { direction: "gave", amount: gave, date: "2027-03-02", note: "Flour and sugar" });
      await saveLedgerEntry(core, id, { direction: "got", amount: got, date: "2027-03-15", note: "" });
    }
  });
  await section(page, "Ledger");
  await inspect(page, "money-ledger");
  await button(page, /^Shop A/).click();
  await inspect(page, "money-party");
  await button(page, "You gave").click();
  await button(page, "Save").click();
  await inspect(page, "money-ledger-sheet");
});
