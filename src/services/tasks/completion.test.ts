import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { openTaskShelf } from "../../test/taskShelf";
import { momentOf, shiftDay } from "../dates";
import { undoChange } from "./changes";
import { completeTask, completeTasks, reopenTask, skipOccurrence } from "./completion";
import { updateTask } from "./editing";
import { deleteTasks, rescheduleTasks, snoozeTask } from "./handling";
import { readLaterRepeats } from "./laterRepeats";

const DAILY = "FREQ=DAILY";
const WEEKLY = "FREQ=WEEKLY";
const MONTHLY = "FREQ=MONTHLY";

afterEach(() => vi.unstubAllEnvs());

async function ticksOnTime(values, times) {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Task", values);
  const dates = [];
  while (dates.length < times) {
    core.setNow(`${(await get(id)).dueDate}T08:00`);
    dates.push((await completeTask(core, id)).nextDate);
  }
  return dates;
}

describe("a repeating task", () => {
  test.each([
    ["2027-01-30", ["2027-02-28", "2027-03-30", "2027-04-30"]],
    ["2027-01-31", ["2027-02-28", "2027-03-31", "2027-04-30"]],
    ["2027-02-28", ["2027-03-28"]]
  ])("monthly from %s does not drift", async (dueDate, dates) => {
    expect(await ticksOnTime({ dueDate, repeatRule: MONTHLY }, dates.length)).toEqual(dates);
  });

  test.each([
    ["three months after completion", `${MONTHLY};INTERVAL=3`, "completion", "2026-11-29", "2026-11-29", "2027-02-28"],
    ["a month after completion", MONTHLY, "completion", "2027-08-29", "2027-09-10", "2027-10-10"],
    ["the last day, done early", `${MONTHLY};BYMONTHDAY=-1`, "due", "2027-07-31", "2027-07-30", "2027-08-31"],
    ["daily, with missed days", DAILY, "due", "2027-01-03", "2027-01-06", "2027-01-07"]
  ])("%s", async (_, repeatRule, repeatFrom, dueDate, doneOn, next) => {
    const { core, add, get } = await openTaskShelf(`${doneOn}T10:00`);
    const id = await add("Task", { dueDate, repeatRule, repeatFrom });
    await completeTask(core, id);
    expect(await get(id)).toMatchObject({ status: "open", dueDate: next });
  });

  test("without a date is due on its first occurrence from today", async () => {
    const { core, add, get } = await openTaskShelf();
    const repeatRule = `${WEEKLY};BYDAY=FR`;
    const [created, edited] = [await add("New", { repeatRule }), await add("Old")];
    await updateTask(core, edited, { repeatRule });
    expect([(await get(created)).dueDate, (await get(edited)).dueDate]).toEqual(["2027-01-08", "2027-01-08"]);
  });

  test("ticked and undone is as it was, with nothing in Done", async () => {
    const { core, add, rows, shown } = await openTaskShelf();
    const id = await add("Water", {
      dueDate: "2027-01-06",
      repeatRule: `${DAILY};INTERVAL=2;COUNT=5`,
      reminder: true,
      tags: ["home"]
    });
    await snoozeTask(core, id, 10);
    const before = await rows();
    const { change } = await completeTask(core, id);
    expect(await shown()).toEqual({ upcoming: ["Water"], done: ["Water"] });
    await undoChange(core, change);
    expect(await rows()).toEqual(before);
  });

  test("keeps each completion in Done, and closes after its last time", async () => {
    const { core, add, rows, shown } = await openTaskShelf();
    const id = await add("Pill", { dueDate: "2027-01-06", repeatRule: `${DAILY};COUNT=3`, tags: ["health"] });
    for (let tick = 0; tick < 4; tick++) await completeTask(core, id);
    expect(await shown({ search: "pill" })).toEqual({ done: ["Pill", "Pill", "Pill"] });
    expect((await rows()).map(({ dueDate }) => dueDate).sort()).toEqual(["2027-01-06", "2027-01-07", "2027-01-08"]);
  });

  test("opens its subtasks again, and moves their dates with its own", async () => {
    const { core, add, get } = await openTaskShelf();
    const id = await add("Review", { dueDate: "2027-01-06", repeatRule: WEEKLY });
    await completeTask(core, await add("A", {}, id));
    await add("B", { dueDate: "2027-01-05" }, id);
    await completeTask(core, id);
    expect(await get(id)).toMatchObject({
      dueDate: "2027-01-13",
      subtasks: [
        { title: "A", status: "open", dueDate: null },
        { title: "B", status: "open", dueDate: "2027-01-12" }
      ]
    });
  });

  test.each([true, false])("and its daily subtask land on the same day (subtask ticked first: %s)", async (first) => {
    const { core, add, get } = await openTaskShelf();
    const daily = { dueDate: "2027-01-06", repeatRule: DAILY };
    const id = await add("Parent", daily);
    const subtask = await add("Child", daily, id);
    if (first) await completeTask(core, subtask);
    await completeTask(core, id);
    expect(await get(id)).toMatchObject({ dueDate: "2027-01-07", subtasks: [{ dueDate: "2027-01-07" }] });
  });

  test("keeps 09:00 over New York's clock change", async () => {
    vi.stubEnv("TZ", "America/New_York");
    const { core, add, get } = await openTaskShelf("2027-03-13T09:00");
    const id = await add("Walk", { dueDate: "2027-03-13", dueTime: "09:00", repeatRule: DAILY });
    await completeTask(core, id);
    const { dueDate, dueTime } = await get(id);
    expect([dueDate, dueTime]).toEqual(["2027-03-14", "09:00"]);
    expect(momentOf(dueDate, dueTime) - core.now()).toBe(23 * 3_600_000);
  });

  test("loses no day over Auckland's clock change", async () => {
    vi.stubEnv("TZ", "Pacific/Auckland");
    expect(await ticksOnTime({ dueDate: "2027-09-25", repeatRule: DAILY }, 2)).toEqual(["2027-09-26", "2027-09-27"]);
  });

  test("can skip an occurrence, but not its last", async () => {
    const { core, add, shown } = await openTaskShelf();
    const id = await add("Gym", { dueDate: "2027-01-06", repeatRule: `${WEEKLY};COUNT=2` });
    expect((await skipOccurrence(core, id)).nextDate).toBe("2027-01-13");
    await expect(skipOccurrence(core, id)).rejects.toThrow("last time");
    expect(await shown()).toEqual({ upcoming: ["Gym"] });
  });

  test.each(["2027-01-06", "2027-02-13", "2027-02-20"])(
    "keeps its day and time when one is moved to %s",
    async (day) => {
      const { core, add, get } = await openTaskShelf();
      const id = await add("Rent", { dueDate: "2027-01-15", dueTime: "08:00", repeatRule: MONTHLY });
      await completeTask(core, id);
      await rescheduleTasks(core, [id], day);
      await completeTask(core, id);
      expect(await get(id)).toMatchObject({ dueDate: "2027-03-15", dueTime: "08:00" });
    }
  );

  test("follows an edited date, but not an edited ending", async () => {
    const { core, add } = await openTaskShelf();
    const id = await add("Rent", { dueDate: "2027-01-31", repeatRule: MONTHLY });
    await completeTask(core, id);
    await updateTask(core, id, { repeatRule: `${MONTHLY};COUNT=9` });
    expect((await completeTask(core, id)).nextDate).toBe("2027-03-31");
    await updateTask(core, id, { dueDate: "2027-04-02" });
    expect((await completeTask(core, id)).nextDate).toBe("2027-05-02");
  });

  test("falls due on just the days that the calendar foretold", async () => {
    const rules = fc.constantFrom(DAILY, WEEKLY, `${WEEKLY};BYDAY=MO,TH,SA`, MONTHLY, `${MONTHLY};BYDAY=-1FR`);
    const cases = fc.tuple(rules, fc.integer({ min: 1, max: 3 }), fc.integer({ min: 0, max: 40 }));
    const property = fc.asyncProperty(cases, async ([rule, interval, ahead]) => {
      const { core, add } = await openTaskShelf();
      const id = await add("Task", {
        dueDate: shiftDay("2027-01-06", ahead),
        repeatRule: `${rule};INTERVAL=${interval}`
      });
      const foretold = Object.keys(await readLaterRepeats(core, "2027-03", "2027-01-06"));
      const reached = [];
      do reached.push((await completeTask(core, id)).nextDate);
      while (reached.at(-1) < "2027-04");
      expect(foretold).toEqual(reached.filter((day) => day.startsWith("2027-03")));
    });
    await fc.assert(property, { numRuns: 25 });
  });
});

test("a tick or a new deadline ends a snooze", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Bins", { dueDate: "2027-01-06", repeatRule: WEEKLY, reminder: true });
  for (const change of [
    () => completeTask(core, id),
    () => rescheduleTasks(core, [id], "2027-01-20"),
    () => updateTask(core, id, { dueTime: "18:00" }),
    () => updateTask(core, id, { reminder: false })
  ]) {
    await snoozeTask(core, id, 10);
    expect((await get(id)).snoozedUntil).toBe(core.now().getTime() + 600_000);
    await change();
    expect((await get(id)).snoozedUntil).toBeNull();
  }
});

test("a parent takes its subtasks along, and gives back only those", async () => {
  const { core, add, get } = await openTaskShelf();
  const id = await add("Trip");
  const [early, late] = [await add("Tickets", {}, id), await add("Pack", {}, id)];
  await add("Socks", {}, late);
  const statuses = async () => (await get(id)).subtasks.map(({ status }) => status);
  await completeTask(core, early);
  core.setNow("2027-01-06T11:00");
  await completeTasks(core, [late, id]);
  expect(await statuses()).toEqual(["done", "done", "done"]);
  await reopenTask(core, id);
  expect(await statuses()).toEqual(["done", "open", "open"]);
});

test("an open subtask never hides under a done parent", async () => {
  const { core, add, shown } = await openTaskShelf();
  const id = await add("Trip");
  const subtask = await add("Pack", {}, id);
  for (const change of [() => reopenTask(core, subtask), () => add("Tickets", {}, subtask)]) {
    await completeTask(core, id);
    await change();
    expect(await shown()).toEqual({ noDate: ["Trip"] });
  }
});

test("Done on an old notification leaves a deleted or missing task alone", async () => {
  const { core, add, rows } = await openTaskShelf();
  const id = await add("Gone", { dueDate: "2027-01-06", repeatRule: DAILY });
  await deleteTasks(core, [id]);
  const before = await rows();
  await completeTasks(core, [id, "missing"]);
  expect(await rows()).toEqual(before);
});
