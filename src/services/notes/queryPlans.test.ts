import { expect, test, vi } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { latestNotes, listNotes } from "./noteQueries";

test("no list sorts the whole table, and a search reads no note that does not match", async () => {
  const core = await openNodeCore();
  const query = vi.spyOn(core.connection, "query");
  await latestNotes(core, 5);
  for (const filter of [{ folderId: "a" }, { folderId: null }, { categoryId: "a" }, { query: "pasport" }]) {
    await listNotes(core, { query: "", ...filter }, 40);
  }
  const plans = [];
  for (const [statement, values] of [...query.mock.calls]) {
    plans.push((await core.connection.query(`explain query plan ${statement}`, values)).map((step) => step[3]).join());
  }
  expect(plans.filter((plan) => plan.includes("TEMP B-TREE"))).toEqual([]);
  expect(plans.slice(-2)).toEqual([
    expect.stringContaining("notes_by_recency"),
    expect.stringContaining("notes_by_recency")
  ]);
});
