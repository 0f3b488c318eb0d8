import { afterEach, expect, test, vi } from "vitest";

import { openTaskShelf } from "../../test/taskShelf";
import { completeTask } from "./completion";
import { countByDay, readDay, readToday } from "./days";
import { deleteList, deleteTag, saveList, saveTag } from "./groupEdits";
import { countByGroup, readGroups } from "./groups";
import { deleteTasks, reorderTasks } from "./handling";
import { readSectionIds, readSections } from "./sections";

afterEach(() => vi.unstubAllEnvs());

test("tasks move between sections with the date and the time", async () => {
  const { core, add, shown } = await openTaskShelf();
  await add("Yesterday", { dueDate: "2027-01-05" });
  await add("At nine", { dueDate: "2027-01-06", dueTime: "09:00" });
  await add("All day", { dueDate: "2027-01-06" });
  await add("At five", { dueDate: "2027-01-06", dueTime: "17:00" });
  await add("Tomorrow", { dueDate: "2027-01-07" });
  await add("Some day");
  await completeTask(core, await add("Finished", { dueDate: "2027-01-01" }));
  await deleteTasks(core, [await add("Deleted")]);
  expect(await shown()).toEqual({
    overdue: ["Yesterday", "At nine"],
    today: ["At five", "All day"],
    upcoming: ["Tomorrow"],
    noDate: ["Some day"],
    done: ["Finished"]
  });
  core.setNow("2027-01-06T23:59");
  expect((await shown()).today).toEqual(["All day"]);
  core.setNow("2027-01-07T00:00");
  expect(await shown()).toMatchObject({ overdue: ["Yesterday", "At nine", "At five", "All day"], today: ["Tomorrow"] });
});

test("in Los Angeles an evening comes before the next day", async () => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  const { add, shown } = await openTaskShelf();
  await add("A", { dueDate: "2027-01-11" });
  await add("B", { dueDate: "2027-01-10", dueTime: "20:00" });
  expect(await shown()).toEqual({ upcoming: ["B", "A"] });
});

test("17:00 set in New York is 17:00 in Berlin", async () => {
  vi.stubEnv("TZ", "America/New_York");
  const { core, add, get, shown } = await openTaskShelf();
  const id = await add("Call", { dueDate: "2027-01-06", dueTime: "17:00" });
  vi.stubEnv("TZ", "Europe/Berlin");
  core.setNow("2027-01-06T15:59Z");
  expect(await shown()).toEqual({ today: ["Call"] });
  core.setNow("2027-01-06T16:00Z");
  expect(await shown()).toEqual({ overdue: ["Call"] });
  expect((await get(id)).dueTime).toBe("17:00");
});

test("a subtask is listed, with its parent's name, only when it has a date or is looked for", async () => {
  const { core, add, view, shown } = await openTaskShelf();
  const id = await add("Trip");
  await add("Tickets", { dueDate: "2027-01-06" }, id);
  await add("Pack", {}, id);
  await completeTask(core, await add("Visa", {}, id));
  expect((await readSections(core, view(), 9)).sections).toMatchObject([
    { tasks: [{ title: "Tickets", parentTitle: "Trip" }] },
    { tasks: [{ title: "Trip", subtasks: 3, subtasksDone: 1 }] }
  ]);
  expect(await shown({ search: "pack" })).toEqual({ noDate: ["Pack"] });
});

test("search reads titles and notes in every section, and takes signs as text", async () => {
  const { core, add, shown } = await openTaskShelf();
  await add("Café visit", { notes: "Ask about the 100% rye" });
  await completeTask(core, await add("CAFE receipt"));
  await add("It's other");
  expect(await shown({ search: "cafe", collapsed: ["done"] })).toEqual({
    noDate: ["Café visit"],
    done: ["CAFE receipt"]
  });
  expect(await shown({ search: " rye  CAFÉ " })).toEqual({ noDate: ["Café visit"] });
  expect(await shown({ search: "%" })).toEqual({ noDate: ["Café visit"] });
  expect(await shown({ search: "'" })).toEqual({ noDate: ["It's other"] });
});

test("filters combine, and each sort has its order", async () => {
  const { core, add, shown } = await openTaskShelf();
  const a = await add("A", { dueDate: "2027-01-09", list: "Home", tags: ["bills"], priority: "med" });
  const b = await add("B", { dueDate: "2027-01-08", list: "home" });
  const c = await add("C", { dueDate: "2027-01-10", tags: ["Bills", "bills"], priority: "high" });
  const { lists, tags } = await readGroups(core);
  const upcoming = async (view) => (await shown(view)).upcoming.join("");
  expect(await upcoming({ listId: lists[0].id })).toBe("BA");
  expect(await upcoming({ tagId: tags[0].id })).toBe("AC");
  expect(await upcoming({ tagId: tags[0].id, listId: lists[0].id })).toBe("A");
  expect(await upcoming({ priority: "high" })).toBe("C");
  expect(await upcoming({ sort: "priority" })).toBe("CAB");
  await reorderTasks(core, [b, c, a]);
  expect(await upcoming({ sort: "manual" })).toBe("BCA");
  expect(await countByGroup(core)).toEqual({ [lists[0].id]: 2, [tags[0].id]: 2 });
});

test("a page of rows fills the sections in turn, while counts and ids cover them all", async () => {
  const { core, add, view, shown } = await openTaskShelf();
  for (const title of "abc") await add(title, { dueDate: "2027-01-01" });
  for (const title of "def") await add(title, { dueDate: "2027-02-01" });
  await add("g");
  expect(await shown({}, 4)).toEqual({ overdue: ["a", "b", "c"], upcoming: ["d"] });
  expect(await shown({ collapsed: ["overdue"] }, 5)).toEqual({ overdue: [], upcoming: ["d", "e", "f"], noDate: ["g"] });
  expect(await readSections(core, view(), 1)).toMatchObject({ sections: [{ count: 3 }], counts: { open: 7 } });
  expect(await readSectionIds(core, view({ collapsed: ["upcoming"] }))).toHaveLength(4);
});

test("the calendar and Home count open tasks by day", async () => {
  const { core, add } = await openTaskShelf();
  await completeTask(core, await add("Done", { dueDate: "2027-01-06" }));
  await add("Late", { dueDate: "2026-12-31" });
  await add("All day", { dueDate: "2027-01-06" });
  await add("Early", { dueDate: "2027-01-06", dueTime: "07:00" });
  await add("Last", { dueDate: "2027-01-31" });
  expect(await countByDay(core, "2027-01")).toEqual({ "2027-01-06": 2, "2027-01-31": 1 });
  expect((await readDay(core, "2027-01-06", 9)).map(({ title }) => title)).toEqual(["Early", "All day", "Done"]);
  expect(await readToday(core, "2027-01-06", 1)).toMatchObject({ tasks: [{ title: "Early" }], count: 2, earlier: 1 });
});

test("lists and tags are renamed and deleted without losing tasks", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Rent", { list: "Home", tags: ["bills"] });
  const { lists, tags } = await readGroups(core);
  await saveList(core, { name: " #Flat ", color: "#8FB57F" }, lists[0].id);
  await saveTag(core, "@money", tags[0].id);
  expect(await get(id)).toMatchObject({ list: "Flat", tags: ["money"] });
  await expect(saveList(core, { name: "flat", color: "#8FB57F" })).rejects.toThrow("already one called “Flat”");
  await expect(saveTag(core, " ")).rejects.toThrow("Enter a name.");
  await deleteList(core, lists[0].id);
  await deleteTag(core, tags[0].id);
  expect(await get(id)).toMatchObject({ title: "Rent", list: null, tags: [] });
});
