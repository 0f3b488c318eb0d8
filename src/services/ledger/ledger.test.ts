import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { ledgerEntries } from "../database/schema";
import { editableAmount } from "../money/amounts";
import { deleteLedgerEntry, deleteParty, saveLedgerEntry, saveParty } from "./ledgerChanges";
import { listParties, partyAccount, standingOf } from "./ledgerQueries";

const addParty = (core, name, currency = "USD") => saveParty(core, { name, phoneLabel: "" }, currency);
const entry = (direction, amount, id?) => ({ id, direction, amount, date: "2027-01-06", note: "" });

test("each party's balance is exactly what was got less what was given", async () => {
  const entries = fc.array(
    fc.tuple(fc.nat(2), fc.constantFrom("gave", "got"), fc.integer({ min: 1, max: 99_999_999_999 }))
  );
  await fc.assert(
    fc.asyncProperty(entries, async (all) => {
      const core = await openNodeCore();
      const ids = [await addParty(core, "a"), await addParty(core, "b"), await addParty(core, "c")];
      const expected = [0n, 0n, 0n];
      for (const [party, direction, minor] of all) {
        await saveLedgerEntry(core, ids[party], entry(direction, editableAmount(minor, "USD")));
        expected[party] += BigInt(direction === "got" ? minor : -minor);
      }
      expect((await listParties(core, null, 10)).map(({ balance }) => balance)).toEqual(expected);
    }),
    { numRuns: 25 }
  );
});

test("the balance's words follow its sign through edits and deletes", async () => {
  const core = await openNodeCore();
  const id = await addParty(core, "Shop A");
  const standing = async () => standingOf((await partyAccount(core, id, 1)).party.balance);
  const gave = await saveLedgerEntry(core, id, entry("gave", "200"));
  await saveLedgerEntry(core, id, entry("got", "50"));
  expect(await standing()).toEqual({ words: "Owes you", amount: 15000n });
  await saveLedgerEntry(core, id, entry("gave", "50", gave));
  expect(await standing()).toEqual({ words: "Settled", amount: null });
  await deleteLedgerEntry(core, gave);
  expect(await standing()).toEqual({ words: "You owe", amount: 5000n });
});

test("a party keeps its currency, sorts without regard to case or accents, and takes its entries when deleted", async () => {
  const core = await openNodeCore();
  const id = await addParty(core, "Zed", "JPY");
  await addParty(core, "Fay");
  await saveParty(core, { id, name: "émile", phoneLabel: "555" }, "USD");
  expect(await listParties(core, null, 10)).toMatchObject([
    { name: "émile", currency: "JPY", phoneLabel: "555" },
    { name: "Fay" }
  ]);
  await expect(saveLedgerEntry(core, id, entry("got", "1.50"))).rejects.toThrow("Use a whole number.");

  await saveLedgerEntry(core, id, entry("got", "150"));
  await deleteParty(core, id);
  expect(await partyAccount(core, id, 1)).toBeNull();
  expect(await core.db.read((sql) => sql.$count(ledgerEntries))).toBe(0);
});
