import fc from "fast-check";
import { expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { UserError } from "../errors";
import { createFolder, deleteFolder, moveFolder, renameFolder } from "./folderChanges";
import { listFolders, pathLabel } from "./folderTree";

const add = (core, name, parentId = null, scope = "files") => createFolder(core, { scope, name, parentId });
const paths = async (core, scope = "files") => (await listFolders(core, scope)).map(({ trail }) => pathLabel(trail));

test("folders are listed as a tree, in natural order, and each scope has its own", async () => {
  const core = await openNodeCore();
  const school = await add(core, " school ");
  await add(core, "Week 10", school);
  await add(core, "Week 2", school);
  await add(core, "Tax");
  await add(core, "Tax", null, "notes");
  expect(await paths(core)).toEqual(["school", "school / Week 2", "school / Week 10", "Tax"]);
  expect(await paths(core, "notes")).toEqual(["Tax"]);
});

test("a name has 1 to 40 characters and differs from its neighbours", async () => {
  const core = await openNodeCore();
  const work = await add(core, "Work");
  const long = await add(core, "x".repeat(40));
  await expect(add(core, "  ")).rejects.toThrow("Enter a name.");
  await expect(add(core, "x".repeat(41))).rejects.toThrow("40 characters");
  await expect(add(core, "WORK")).rejects.toThrow("already a folder");
  await expect(renameFolder(core, long, "work")).rejects.toThrow("already a folder");
  await renameFolder(core, work, "WORK");
  await expect(moveFolder(core, await add(core, "Work", long), null)).rejects.toThrow("already a folder");
});

test("a folder cannot move into itself or anything inside it", async () => {
  const core = await openNodeCore();
  const top = await add(core, "Top");
  const deep = await add(core, "Deep", await add(core, "Middle", top));
  await expect(moveFolder(core, top, top)).rejects.toThrow("into itself");
  await expect(moveFolder(core, top, deep)).rejects.toThrow("into itself");
  await moveFolder(core, deep, null);
  await moveFolder(core, top, deep);
  expect(await paths(core)).toEqual(["Deep", "Deep / Top", "Deep / Top / Middle"]);
});

test("deleting a folder moves its folders up, numbering one whose name is taken", async () => {
  const core = await openNodeCore();
  const old = await add(core, "Old");
  await add(core, "Tax");
  await add(core, "Tax", old);
  await add(core, "Old", old);
  await deleteFolder(core, old);
  expect(await paths(core)).toEqual(["Old", "Tax", "Tax 2"]);
});

test("no series of moves and deletions cuts a folder off from the top or makes twins", async () => {
  const step = fc.tuple(fc.boolean(), fc.nat(5), fc.nat(6));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 15 }), async (steps) => {
      const core = await openNodeCore();
      const ids = [];
      for (const name of "ABAABA") ids.push(await add(core, name, ids.at(-1)));
      const deleted = new Set();
      for (const [moves, which, where] of steps) {
        if (!moves) deleted.add(which);
        const change = moves ? moveFolder(core, ids[which], ids[where] ?? null) : deleteFolder(core, ids[which]);
        await change.catch((error) => expect(error).toBeInstanceOf(UserError));
      }
      expect(new Set(await paths(core)).size).toBe(ids.length - deleted.size);
    }),
    { numRuns: 25 }
  );
});
