import { eq } from "drizzle-orm";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { memoryScheduler } from "../../test/memoryScheduler";
import { openNodeCore } from "../../test/nodeCore";
import { insertMany } from "../database/bulk";
import { notes, tasks } from "../database/schema";
import { dayOf, shiftDay, timeOf } from "../dates";
import { undoChange } from "../tasks/changes";
import { completeTask } from "../tasks/completion";
import { startFocus } from "../tasks/focusTimer";
import { buildTaskRow } from "../tasks/taskRows";
import { answerReminder } from "./answer";
import { createReminderSync } from "./sync";

const PLAIN = { reminderTime: "09:00", quietHours: null, morningSummaryTime: null };

let core, scheduler, sync, position;

async function start(now = "2027-01-06T10:00") {
  core = await openNodeCore({ now });
  scheduler = memoryScheduler();
  sync = createReminderSync(core, scheduler);
  position = 0;
}

beforeEach(() => start());
afterEach(() => vi.unstubAllEnvs());

async function add(...all) {
  const rows = all.map((fields) =>
    buildTaskRow(core, { title: "Task", position: position++, reminder: true, ...fields })
  );
  await core.db.write((sql) => insertMany(sql, tasks, rows));
  return rows[0].id;
}

const edit = (id, changes) => core.db.write((sql) => sql.update(tasks).set(changes).where(eq(tasks.id, id)));

async function pending(settings = {}, afresh = false) {
  await sync({ ...PLAIN, ...settings }, afresh);
  return [...scheduler.pending.values()].sort((a, b) => a.at - b.at);
}

const ringing = async (...args) => (await pending(...args)).map(({ at }) => `${dayOf(at)} ${timeOf(at)}`);

test("editing replaces a reminder under the same id, and deleting cancels it", async () => {
  const id = await add({ dueDate: "2027-01-07", dueTime: "17:00" });
  const [first] = await pending();
  await edit(id, { dueTime: "18:30", title: "Later" });
  expect(await pending()).toMatchObject([{ id: first.id, title: "Later", at: new Date("2027-01-07T18:30") }]);
  await edit(id, { deletedAt: 1 });
  expect(await pending()).toEqual([]);
});

test("several reminders ring before the deadline, at the chosen hour when it has no time, and never in the past", async () => {
  await add({ dueDate: "2027-01-08", reminderLeads: [0, 30, 1440, 10_080] });
  expect(await ringing({ reminderTime: "08:00" })).toEqual([
    "2027-01-07 08:00",
    "2027-01-08 07:30",
    "2027-01-08 08:00"
  ]);
});

test("with notifications denied nothing is scheduled, until they are allowed", async () => {
  scheduler.state.permission = "denied";
  await add({ dueDate: "2027-01-07" });
  expect(await pending()).toEqual([]);
  scheduler.state.permission = "granted";
  expect(await ringing()).toEqual(["2027-01-07 09:00"]);
});

test("of 100, the soonest 60 are scheduled, then one that asks to open the app, and the rest follow later", async () => {
  await add(...Array.from({ length: 100 }, (_, index) => ({ dueDate: shiftDay("2027-01-07", 99 - index) })));
  const first = await pending();
  expect(first).toHaveLength(61);
  expect(dayOf(first[59].at)).toBe(shiftDay("2027-01-07", 59));
  expect(first[60].body).toMatch(/Open the app/);

  core.setNow(`${shiftDay("2027-01-07", 50)}T08:00`);
  const later = await pending();
  expect(later).toHaveLength(50);
  expect(later.every(({ target }) => target.kind === "task")).toBe(true);
});

test("after a restart, reminders left from other data are cancelled", async () => {
  await add({ dueDate: "2027-01-07" });
  await pending();
  await core.db.write((sql) => sql.delete(tasks));
  await add({ dueDate: "2027-01-09" }, { dueDate: "2027-01-10" }, { dueDate: "2027-01-05" });
  sync = createReminderSync(core, scheduler);
  expect(await ringing({}, true)).toEqual(["2027-01-09 09:00", "2027-01-10 09:00"]);
});

test("a repeating task keeps ringing while the app stays closed, even when it is overdue", async () => {
  await add({ dueDate: "2026-12-01", dueTime: "20:00", repeatRule: "FREQ=DAILY" });
  const times = await ringing();
  expect(times).toHaveLength(61);
  expect(times.slice(0, 3)).toEqual(["2027-01-06 20:00", "2027-01-07 20:00", "2027-01-08 20:00"]);
});

test("a tick that is undone leaves the reminders as they were", async () => {
  const id = await add({ dueDate: "2027-01-06", dueTime: "18:00", repeatRule: "FREQ=DAILY;INTERVAL=2;COUNT=3" });
  const before = await pending();
  const { change } = await completeTask(core, id);
  expect(await ringing()).toEqual(["2027-01-08 18:00", "2027-01-10 18:00"]);
  await undoChange(core, change);
  expect(await pending()).toEqual(before);
});

test("a snooze rings once, and is gone when the task is ticked", async () => {
  const id = await add({ dueDate: "2027-01-06", dueTime: "10:00", repeatRule: "FREQ=WEEKLY;COUNT=2" });
  const target = { kind: "task", id, dueDate: "2027-01-06" };
  await answerReminder(core, "snooze", target);
  expect(await ringing()).toEqual(["2027-01-06 10:10", "2027-01-13 10:00"]);
  await answerReminder(core, "done", target);
  expect(await ringing()).toEqual(["2027-01-13 10:00"]);
});

test("a notification from a finished occurrence is dismissed, and its Done does not tick the next", async () => {
  const id = await add({ dueDate: "2027-01-06", dueTime: "11:00", repeatRule: "FREQ=WEEKLY;COUNT=2" });
  const [rung] = await pending();
  scheduler.delivered.set(rung.id, rung);
  await pending();
  expect(scheduler.delivered.size).toBe(1);
  await completeTask(core, id);
  await answerReminder(core, "done", rung.target);
  expect(await ringing()).toEqual(["2027-01-13 11:00"]);
  expect(scheduler.delivered.size).toBe(0);
});

test("quiet hours delay reminders, merge those of one task, and let a focus timer through", async () => {
  const quietHours = { from: "22:00", to: "07:00" };
  core.setNow("2027-01-07T01:00");
  const id = await add(
    { dueDate: "2027-01-06", dueTime: "23:00", reminderLeads: [0, 30] },
    { dueDate: "2027-01-07", dueTime: "22:00" }
  );
  await startFocus(core, id, 25);
  expect(await ringing({ quietHours })).toEqual(["2027-01-07 01:25", "2027-01-07 07:00", "2027-01-08 07:00"]);
});

test("each morning's summary counts that day's tasks and those from earlier", async () => {
  const silent = (dueDate, more) => ({ dueDate, reminder: false, ...more });
  await add(silent("2027-01-08"), silent("2027-01-08"), silent("2027-01-09"), silent("2027-01-08", { status: "done" }));
  const [first, second] = await pending({ morningSummaryTime: "07:30" });
  expect(first).toMatchObject({ at: new Date("2027-01-08T07:30"), title: "2 tasks due today", body: "" });
  expect(second).toMatchObject({ title: "1 task due today", body: expect.stringMatching(/^2 tasks from earlier/) });
});

test("notes ring through the same plan", async () => {
  const note = {
    id: "n",
    type: "text",
    title: "Ferry",
    body: "Gate 4",
    color: "#000000",
    pinned: false,
    searchText: ""
  };
  await core.db.write((sql) =>
    sql.insert(notes).values({ ...note, reminderAt: "2027-01-06T12:15", createdAt: 0, updatedAt: 0 })
  );
  expect(await pending()).toMatchObject([
    { title: "Ferry", at: new Date("2027-01-06T12:15"), target: { kind: "note", id: "n" } }
  ]);
});

describe("clock changes and travel", () => {
  test("09:00 stays 09:00 when New York's clocks go forward", async () => {
    vi.stubEnv("TZ", "America/New_York");
    await start("2027-03-12T10:00");
    await add({ dueDate: "2027-03-13", dueTime: "09:00", repeatRule: "FREQ=DAILY;COUNT=2" });
    const [first, second] = await pending();
    expect((second.at - first.at) / 3_600_000).toBe(23);
    expect(timeOf(second.at)).toBe("09:00");
  });

  test("17:00 set in New York rings at 17:00 in Berlin", async () => {
    vi.stubEnv("TZ", "America/New_York");
    await add({ dueDate: "2027-01-08", dueTime: "17:00" });
    expect((await pending())[0].at.toISOString()).toBe("2027-01-08T22:00:00.000Z");
    vi.stubEnv("TZ", "Europe/Berlin");
    expect((await pending({}, true))[0].at.toISOString()).toBe("2027-01-08T16:00:00.000Z");
  });
});
