import fc from "fast-check";
import { expect, test } from "vitest";

import { openTaskShelf } from "../../test/taskShelf";
import { shiftDay } from "../dates";
import { insertFileRecord } from "../files/fileRecords";
import { undoChange } from "./changes";
import { completeTask, completeTasks, reopenTask } from "./completion";
import { eraseDeleted, purgeExpired, readDeleted, restoreTask } from "./deleted";
import { attachFile } from "./details";
import { createTask, createTasks, updateTask } from "./editing";
import { readFocusTimer, setFocusPaused, startFocus, timeLeft } from "./focusTimer";
import { saveList } from "./groupEdits";
import {
  deleteTasks,
  detachSubtask,
  duplicateTask,
  moveTasks,
  reorderTasks,
  reprioritiseTasks,
  rescheduleTasks
} from "./handling";
import { readSectionIds } from "./sections";

const deletedTitles = async (core) => (await readDeleted(core, null, 9)).map(({ title }) => title);

test("every change can be undone exactly, and none leaves a task out of reach", async () => {
  const shape = fc.record({
    parent: fc.option(fc.nat(), { freq: 2 }),
    days: fc.option(fc.integer({ min: -5, max: 5 })),
    repeatRule: fc.constantFrom(null, null, "FREQ=DAILY", "FREQ=WEEKLY;COUNT=2")
  });
  const step = fc.record({ action: fc.nat(9), picks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }) });
  const shapes = fc.array(shape, { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(shapes, fc.array(step, { minLength: 4, maxLength: 10 }), async (tasks, steps) => {
    const { core, add, rows } = await openTaskShelf();
    const list = await saveList(core, { name: "Home", color: "#8FB57F" });
    const ids = [];
    for (const { parent, days, repeatRule } of tasks) {
      const values = { dueDate: days === null ? null : shiftDay("2027-01-06", days), repeatRule, tags: ["x"] };
      ids.push(await add("Task", values, parent === null ? undefined : ids[parent % ids.length]));
    }
    for (const { action, picks } of steps) {
      core.setNow(new Date(core.now().getTime() + 1000));
      const chosen = picks.map((pick) => ids[pick % ids.length]);
      const run = [
        () => completeTasks(core, chosen),
        () => reopenTask(core, chosen[0]),
        () => deleteTasks(core, chosen),
        () => restoreTask(core, chosen[0]),
        () => duplicateTask(core, chosen[0]),
        () => detachSubtask(core, chosen[0]),
        () => rescheduleTasks(core, chosen, picks[0] % 2 ? "2027-01-09" : null),
        () => reprioritiseTasks(core, chosen, "high"),
        () => moveTasks(core, chosen, list.id),
        () => reorderTasks(core, chosen)
      ][action];
      const before = await rows();
      await undoChange(core, (await run()).change);
      expect(await rows()).toEqual(before);
      await run();
      const after = await rows();
      expect(new Set(after.map(({ position }) => position)).size).toBe(after.length);
      for (const task of after.filter(({ parentId, deletedAt }) => parentId && !deletedAt)) {
        const parent = after.find(({ id }) => id === task.parentId);
        expect(parent.deletedAt).toBeNull();
        if (task.status === "open") expect(parent.status).toBe("open");
      }
    }
  });
  await fc.assert(property, { numRuns: 40 });
});

test("undo keeps an edit made in the meantime", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Old");
  const { change } = await reprioritiseTasks(core, [id], "high");
  await updateTask(core, id, { title: "New" });
  await undoChange(core, change);
  expect(await get(id)).toMatchObject({ title: "New", priority: "low" });
});

test("moving the overdue to today leaves none overdue, and keeps times that are still ahead", async () => {
  const { core, add, get, view, shown } = await openTaskShelf();
  const evening = await add("Evening", { dueDate: "2027-01-02", dueTime: "18:00" });
  await add("Morning", { dueDate: "2027-01-06", dueTime: "08:00" });
  await rescheduleTasks(core, await readSectionIds(core, view(), ["overdue"]), "2027-01-06");
  expect(await shown()).toEqual({ today: ["Evening", "Morning"] });
  expect((await get(evening)).dueTime).toBe("18:00");
});

test("a duplicate has open subtasks, tags and attachments of its own", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Trip", { tags: ["away"], list: "Home" });
  const subtask = await add("Pack", {}, id);
  await completeTask(core, await add("Socks", {}, subtask));
  const file = { name: "Ticket", kind: "import", mime: "application/pdf", uri: "files/ticket.pdf", sizeBytes: 1 };
  await attachFile(core, id, await core.db.write((sql) => insertFileRecord(core, sql, file)));
  const { change } = await duplicateTask(core, id);
  await deleteTasks(core, [id]);
  await eraseDeleted(core);
  expect(await get(change.added[0])).toMatchObject({
    list: "Home",
    tags: ["away"],
    attachments: [{ name: "Ticket" }],
    subtasks: [{ title: "Pack" }, { title: "Socks", status: "open", depth: 1 }]
  });
});

test("deleted tasks come back with their subtasks for 30 days", async () => {
  const { core, add, get, rows } = await openTaskShelf();
  const id = await add("Trip");
  const [early] = [await add("Visa", {}, id), await add("Pack", {}, id)];
  await deleteTasks(core, [early]);
  core.setNow("2027-01-07T10:00");
  await deleteTasks(core, [id]);
  core.setNow("2027-02-05T09:59");
  await purgeExpired(core);
  expect(await deletedTitles(core)).toEqual(["Trip", "Visa"]);
  await restoreTask(core, id);
  expect((await get(id)).subtasks).toMatchObject([{ title: "Pack" }]);
  core.setNow("2027-02-05T10:00");
  await purgeExpired(core);
  expect(await rows()).toHaveLength(2);
});

test("erasing a task leaves a subtask that was deleted on its own", async () => {
  const { core, add } = await openTaskShelf();
  const id = await add("Trip");
  await add("Pack", {}, id);
  await deleteTasks(core, [await add("Visa", {}, id)]);
  core.setNow("2027-01-07T10:00");
  await deleteTasks(core, [id]);
  await eraseDeleted(core, id);
  expect(await deletedTitles(core)).toEqual(["Visa"]);
});

test("subtasks go five levels deep", async () => {
  const { add } = await openTaskShelf();
  let id = await add("Top");
  for (let level = 1; level <= 5; level++) id = await add(`Level ${level}`, {}, id);
  await expect(add("Level 6", {}, id)).rejects.toThrow("5 levels");
});

test.each([
  [{ title: "  " }, { title: "Enter a title." }],
  [{ title: "x".repeat(201) }, { title: "Keep the title to 200 characters." }],
  [{ title: "A", dueDate: "2027-02-30" }, { dueDate: "Choose a date." }],
  [{ title: "A", reminder: true }, { dueDate: "Choose a date for the reminder." }],
  [{ title: "A", repeatRule: "FREQ=SECONDLY" }, { title: "This repeat can't be read." }],
  [{ title: "A", repeatRule: "FREQ=DAILY;UNTIL=20270101" }, { title: "This repeat has no days left." }]
])("refuses %j", async (values, fields) => {
  const { core, rows } = await openTaskShelf();
  await expect(createTask(core, values)).rejects.toMatchObject({ fields });
  expect(await rows()).toEqual([]);
});

test("a paste with a bad line or too many says so, and adds none", async () => {
  const { core, rows } = await openTaskShelf();
  await expect(createTasks(core, [{ title: "Milk" }, { title: "x".repeat(201) }])).rejects.toThrow("Task 2: Keep");
  await expect(createTasks(core, Array(501).fill({ title: "Milk" }))).rejects.toThrow("up to 500 tasks");
  expect(await rows()).toEqual([]);
});

test("an edit changes only what it names, and never reads a date out of a title", async () => {
  const { core, add, get, shown } = await openTaskShelf();
  const id = await add("Mail", { notes: "Old ones", priority: "high", tags: ["desk"] });
  await updateTask(core, id, { title: "delete mails up to january 30th" });
  expect(await get(id)).toMatchObject({ dueDate: null, notes: "Old ones", priority: "high", tags: ["desk"] });
  expect(await shown({ search: "january old" })).toEqual({ noDate: ["delete mails up to january 30th"] });
});

test("clearing the date clears what hangs on it", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Bins", { dueDate: "2027-01-07", dueTime: "08:00", reminder: true, repeatRule: "FREQ=WEEKLY" });
  await updateTask(core, id, { dueDate: null });
  expect(await get(id)).toMatchObject({ dueTime: null, reminder: false, repeatRule: null });
});

test("the focus timer counts by the clock, holds while paused, and ends with its task", async () => {
  const { core, add } = await openTaskShelf();
  const id = await add("Write");
  const minutesLeftAt = async (time) => {
    core.setNow(`2027-01-06T${time}`);
    return timeLeft(await readFocusTimer(core), core.now().getTime()) / 60_000;
  };
  await startFocus(core, id, 25);
  expect(await minutesLeftAt("10:10")).toBe(15);
  await setFocusPaused(core, true);
  expect(await minutesLeftAt("12:00")).toBe(15);
  await setFocusPaused(core, false);
  expect([await minutesLeftAt("12:05"), await minutesLeftAt("13:00")]).toEqual([10, 0]);
  await completeTask(core, id);
  expect(await readFocusTimer(core)).toBeNull();
});
