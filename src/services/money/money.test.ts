import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { insertMany } from "../database/bulk";
import { moneyEntries, storedFiles } from "../database/schema";
import { insertFileRecord } from "../files/fileRecords";
import { editableAmount } from "./amounts";
import { deleteBudget, reuseEarlierBudget, saveBudget } from "./budgetChanges";
import { deleteMoneyCategory, saveMoneyCategory } from "./categoryChanges";
import { addEntry, changeEntry, deleteEntry } from "./entryChanges";
import { blankEntry, withSuggestions } from "./entryInput";
import { entryAndCategories, listMoneyCategories, monthOfBudgets, monthOfEntries, monthTotals } from "./moneyQueries";
import { budgetProgress } from "./progress";

const january = { month: "2027-01", currency: "USD" };
const input = (changes = {}) => ({ ...blankEntry("2027-01-06", []), amount: "10", categoryId: "food", ...changes });
const stored = async (core, id) => (await entryAndCategories(core, id)).entry;

test("a month's spend is the exact sum of its expenses, for each currency apart", async () => {
  const entry = fc.record({
    kind: fc.constantFrom("expense", "income"),
    minor: fc.integer({ min: 1, max: 999_999_999 }),
    currency: fc.constantFrom("USD", "JPY"),
    categoryId: fc.constantFrom("food", "bills", null),
    date: fc.constantFrom("2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01")
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 25 }), async (entries) => {
      const core = await openNodeCore();
      for (const { minor, currency, ...rest } of entries) {
        await addEntry(core, input({ ...rest, amount: editableAmount(minor, currency) }), currency);
      }
      const totals = await monthTotals(core, january);
      for (const currency of ["USD", "JPY"]) {
        const sum = (matches) =>
          entries
            .filter((one) => one.currency === currency && one.date.startsWith("2027-01") && matches(one))
            .reduce((all, one) => all + BigInt(one.minor), 0n);
        const share = totals.find((one) => one.currency === currency);
        expect(share?.spent ?? 0n).toBe(sum(({ kind }) => kind === "expense"));
        expect(share?.income ?? 0n).toBe(sum(({ kind }) => kind === "income"));
        expect(share?.spentByCategory.get("food") ?? 0n).toBe(
          sum((one) => one.kind === "expense" && one.categoryId === "food")
        );
      }
    }),
    { numRuns: 25 }
  );
});

test("a sum beyond a float's exact range is still exact", async () => {
  const core = await openNodeCore();
  const row = {
    kind: "expense",
    amountMinor: 999_999_999_989,
    currency: "KWD",
    date: "2027-01-02",
    note: "",
    createdAt: 0
  };
  const rows = Array.from({ length: 9999 }, (_, index) => ({ ...row, id: String(index) }));
  await core.db.write((sql) => insertMany(sql, moneyEntries, rows));
  expect((await monthTotals(core, january))[0].spent).toBe(999_999_999_989n * 9999n);
});

test("entries list newest first, and an edit keeps the entry's currency", async () => {
  const core = await openNodeCore();
  const first = await addEntry(core, input({ date: "2027-01-02" }), "JPY");
  const second = await addEntry(core, input(), "USD");
  core.setNow("2027-01-06T11:00");
  const third = await addEntry(core, input(), "USD");
  const listed = async () => (await monthOfEntries(core, january, 10)).entries.map(({ id }) => id);
  expect(await listed()).toEqual([third, second, first]);

  await expect(changeEntry(core, first, input({ amount: "1.50" }))).rejects.toThrow("Use a whole number.");
  await changeEntry(core, first, input({ amount: "150", date: "2027-01-09", note: " Tea " }));
  expect(await stored(core, first)).toMatchObject({ amountMinor: 150, currency: "JPY", note: "Tea" });
  await deleteEntry(core, second);
  expect(await listed()).toEqual([first, third]);
});

test("an entry outlives its category and its receipt, even when they go while its form is open", async () => {
  const core = await openNodeCore();
  const file = { name: "Till", kind: "import", mime: "image/png", uri: "files/a.png", sizeBytes: 1 };
  const receiptFileId = await core.db.write((sql) => insertFileRecord(core, sql, file));
  const before = await addEntry(core, input({ receiptFileId }), "USD");
  expect(await stored(core, before)).toMatchObject({ categoryId: "food", receiptFileId });

  await deleteMoneyCategory(core, "food");
  await core.db.write((sql) => sql.delete(storedFiles));
  const after = await addEntry(core, input({ receiptFileId }), "USD");
  for (const id of [before, after])
    expect(await stored(core, id)).toMatchObject({ categoryId: null, receiptFileId: null });
});

test("categories keep their order when renamed, and a name is used once", async () => {
  const core = await openNodeCore();
  await saveMoneyCategory(core, { name: "Café", color: "#7BA8C9" });
  await saveMoneyCategory(core, { id: "food", name: "Groceries", color: "#7BA8C9" });
  await expect(saveMoneyCategory(core, { name: " cafe", color: "#7BA8C9" })).rejects.toThrow(
    "already a category called Café"
  );
  const names = (await listMoneyCategories(core)).map(({ name }) => name);
  expect(names).toEqual(["Groceries", "Transport", "Bills", "Shopping", "Other", "Café"]);
});

test("a receipt's suggestions fill the form, except a date that is none", () => {
  expect(withSuggestions(input(), { date: "2026-12-24", note: "Corner shop" })).toMatchObject({
    amount: "10",
    date: "2026-12-24",
    note: "Corner shop"
  });
  expect(withSuggestions(input(), { date: "2026-02-30" }).date).toBe("2027-01-06");
});

test("a later month is offered the latest budget in its currency, with its limits", async () => {
  const core = await openNodeCore();
  const march = { ...january, month: "2027-03" };
  await saveBudget(core, january, { total: "1000", limits: { food: "300", bills: " ", other: "50" } });
  await saveBudget(core, { month: "2027-02", currency: "EUR" }, { total: "5", limits: {} });
  await deleteMoneyCategory(core, "other");
  expect((await monthOfBudgets(core, march)).earlier).toMatchObject({ month: "2027-01", totalMinor: 100000 });

  await reuseEarlierBudget(core, march);
  await deleteBudget(core, january);
  expect(await monthOfBudgets(core, march)).toMatchObject({
    earlier: undefined,
    totals: [{ budgetMinor: 100000 }],
    limits: [{ categoryId: "food", limitMinor: 30000 }]
  });
  await expect(saveBudget(core, march, { total: "", limits: { food: "x" } })).rejects.toMatchObject({
    fields: { total: "Enter an amount.", "limits.food": expect.any(String) }
  });
  expect((await monthTotals(core, march))[0].budgetMinor).toBe(100000);
});

test.each([
  [0n, "within", 0],
  [79999n, "within", 79],
  [80000n, "near", 80],
  [85000n, "near", 85],
  [100000n, "near", 100],
  [100001n, "over", 101],
  [250000n, "over", 250]
])("spending %s of 100000 is %s", (spent, level, percent) => {
  expect(budgetProgress(spent, 100000, "USD")).toMatchObject({ level, percent });
});
