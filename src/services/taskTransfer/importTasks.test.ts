import fc from "fast-check";
import { zipSync } from "fflate";
import Papa from "papaparse";
import { afterEach, describe, expect, it, vi } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { calendarOf, chosenFile, GOOGLE_TASKS, TICKTICK, TODOIST } from "../../test/taskFiles";
import { insertMany } from "../database/bulk";
import { tags, taskLists, tasks, taskTags } from "../database/schema";
import { dayOfNumber } from "../repeat/dayNumbers";
import { findOrCreateLists, findOrCreateTags } from "../tasks/groupsByName";
import { buildTaskRow } from "../tasks/taskRows";
import { exportTasks } from "./exportTasks";
import { planImport, runImport } from "./importTasks";
import { readLastImport, undoImport } from "./lastImport";
import { readOutgoing } from "./outgoing";

const bytesOf = (text) => new TextEncoder().encode(text);
const plan = (core, content, name = "Home.csv") => planImport(core, [chosenFile(name, content)], false);
const bringIn = async (core, ...file) => runImport(core, await plan(core, ...file));
const namesIn = async (core, table) => (await core.db.read((sql) => sql.select().from(table))).map(({ name }) => name);

/** What a user can see of the stored tasks. */
async function contentsOf(core) {
  const all = await readOutgoing(core);
  return all.map(({ id, parentId, listId, importKey, position, ...seen }) => ({
    ...seen,
    parent: all.findIndex((other) => other.id === parentId)
  }));
}

async function contentsFrom(...file) {
  const core = await openNodeCore();
  await bringIn(core, ...file);
  return contentsOf(core);
}

afterEach(() => vi.unstubAllEnvs());

describe("an import", () => {
  it("is previewed without changing anything", async () => {
    const core = await openNodeCore();
    const zip = zipSync({
      "Takeout/Tasks/Tasks.json": bytesOf(GOOGLE_TASKS),
      "Home.csv": bytesOf(TODOIST),
      "Takeout/archive_browser.html": bytesOf("<html>"),
      "Read me.txt": bytesOf("Thanks for downloading.")
    });
    expect(await plan(core, zip, "takeout.zip")).toMatchObject({
      fresh: { length: 9 },
      formats: ["Google Tasks", "Todoist"],
      passedOver: ["Read me.txt"],
      counts: { done: 1, subtasks: 3, repeating: 3, reminding: 1, withLeftovers: 1, lists: 2, tags: 2 }
    });
    expect(await contentsOf(core)).toEqual([]);
  });

  it("adds nothing the second time, even on another day in another zone", async () => {
    const core = await openNodeCore();
    for (const file of [TODOIST, TICKTICK, GOOGLE_TASKS]) await bringIn(core, file);
    vi.stubEnv("TZ", "Pacific/Kiritimati");
    core.setNow("2027-09-09T09:00");
    for (const file of [TODOIST, TICKTICK, GOOGLE_TASKS]) expect(await bringIn(core, file)).toBe(0);
  });

  it("keeps two equal rows as two tasks, and adds only what a later file adds", async () => {
    const core = await openNodeCore();
    const rows = "TYPE,CONTENT,INDENT\ntask,Milk,1\ntask,Milk,1\n";
    const first = await plan(core, rows);
    expect(await Promise.all([runImport(core, first), runImport(core, first)])).toEqual([2, 0]);
    expect(await bringIn(core, `${rows}task,Oat,2\ntask,Milk,1`)).toBe(2);
    expect((await contentsOf(core)).map(({ title, parent }) => `${title} ${parent}`)).toEqual([
      "Milk -1",
      "Milk -1",
      "Oat 1",
      "Milk -1"
    ]);
  });

  it("reports progress, and leaves nothing behind when it fails part of the way", async () => {
    const core = await openNodeCore();
    const big = await plan(core, Array.from({ length: 1200 }, (_, index) => `Task ${index} +List @tag`).join("\n"));
    await core.connection.execute(
      "create trigger full before insert on task_tags begin select raise(abort, 'full'); end"
    );
    const progress = [];
    await expect(runImport(core, big, (fraction) => progress.push(fraction))).rejects.toThrow();
    expect(progress).toEqual([500 / 2400, 1000 / 2400, 0.5]);
    expect([await contentsOf(core), await namesIn(core, taskLists), await readLastImport(core)]).toEqual([
      [],
      [],
      null
    ]);
  });

  it("is undone without touching what came before or after it", async () => {
    const core = await openNodeCore();
    await bringIn(core, "(A) Earlier @bills");
    await bringIn(core, TODOIST);
    const [, rent] = await readOutgoing(core);
    await core.db.write((sql) =>
      sql.insert(tasks).values(buildTaskRow(core, { title: "Mine", position: 99, parentId: rent.id }))
    );
    await undoImport(core);
    expect(await contentsOf(core)).toMatchObject([{ title: "Earlier" }, { title: "Mine", parent: -1 }]);
    expect([await namesIn(core, taskLists), await namesIn(core, tags)]).toEqual([[], ["bills"]]);
    expect(await bringIn(core, TODOIST)).toBe(5);
    core.setNow("2027-01-13T10:00");
    expect(await readLastImport(core)).toBeNull();
  });
});

describe.each([
  ["Todoist", TODOIST],
  ["TickTick", TICKTICK]
])("a %s file saved again", (_, original) => {
  const { data } = Papa.parse(original, { delimiter: "," });
  const utf16 = Buffer.from(`\ufeff${original}`, "utf16le");
  it.each([
    ["with semicolons", Papa.unparse(data, { delimiter: ";" })],
    ["with tabs, under a title and blank rows", `My tasks, 2027\n\n\t\t\n${Papa.unparse(data, { delimiter: "\t" })}`],
    ["with old Mac line ends", original.replaceAll("\n", "\r")],
    ["with another header case", original.replace(/^(?:TYPE|"Folder).*/m, (header) => header.toLowerCase())],
    ["as UTF-16", utf16],
    ["as big-endian UTF-16", Buffer.from(utf16).swap16()],
    ...(original === TODOIST ? [["as Windows-1252", Buffer.from(original, "latin1")]] : [])
  ])("%s comes in the same", async (_, content) => {
    expect(await contentsFrom(content)).toEqual(await contentsFrom(original));
  });
});

describe("a wrong file", () => {
  it.each([
    ["empty.csv", " \n", /“empty.csv” is empty/],
    ["photo.jpg", new Uint8Array([255, 216, 255, 0, 16]), /not a text file/],
    ["bank.csv", "Date,Amount\n2027-01-02,4.50", /not a task file/],
    ["letter.txt", "Dear Jo,\nThanks for the plant.", /not a task file/],
    ["settings.json", '{"theme": "dark"}', /not one from Google Tasks/],
    ["Tasks.json", GOOGLE_TASKS.slice(0, 300), /not valid JSON/],
    ["work.ics", calendarOf("BEGIN:VEVENT\nSUMMARY:Lunch\nEND:VEVENT"), /calendar with no tasks/],
    ["cut.ics", calendarOf("SUMMARY:A", "SUMMARY:B").slice(0, -30), /cut short/],
    ["cut.csv", TODOIST.slice(0, TODOIST.indexOf("the deposit")), /row 5 is never closed/],
    ["bare.csv", "TYPE,CONTENT,INDENT\n", /no tasks in “bare.csv”/],
    ["tasks.xlsx", zipSync({ "xl/workbook.xml": bytesOf("<x/>") }), /Save it as CSV/],
    ["cut.zip", zipSync({ "Home.csv": bytesOf(TODOIST) }).slice(0, 200), /damaged or locked zip/],
    ["big.zip", zipSync({ "todo.txt": new Uint8Array(21 * 2 ** 20) }, { level: 1 }), /over 20 MB unpacked/],
    ["todo.txt", "Task\n".repeat(50_001), /over 50.000 tasks/]
  ])("%s is refused with its cause", async (name, content, message) => {
    await expect(plan(await openNodeCore(), content, name)).rejects.toThrow(message);
  });
});

describe("an export", () => {
  const pieces = fc.constantFrom(..."aZ9é买=+-@'\",;:\\ ".split(""), "🙂", "\\n", "END:VTODO", "x".repeat(25));
  const textOf = (piece, maxLength) => fc.array(piece, { minLength: 1, maxLength }).map((parts) => parts.join(""));
  const line = (maxLength) => textOf(pieces, maxLength).map((text) => text.replace(/ +/g, " ").trim() || "A");
  const rules = ["FREQ=MONTHLY", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;COUNT=4", "FREQ=DAILY;UNTIL=20300101"];
  const anyTask = fc.record({
    title: line(7),
    notes: textOf(fc.oneof(pieces, fc.constantFrom("\n", "\t")), 20).map((text) => text.trim()),
    list: fc.option(line(2)),
    tags: fc.array(line(2), { maxLength: 3 }),
    priority: fc.constantFrom("low", "med", "high"),
    status: fc.constantFrom("open", "done"),
    isSubtask: fc.boolean(),
    due: fc.option(
      fc.record({
        dueDate: fc.integer({ min: 20_000, max: 21_000 }).map(dayOfNumber),
        dueTime: fc.constantFrom(null, "00:00", "02:30", "23:59"),
        leads: fc.subarray([0, 30, 1440, 10_080]),
        repeat: fc.option(
          fc.record({
            repeatRule: fc.constantFrom(...rules),
            repeatFrom: fc.constantFrom("due", "completion"),
            repeatStart: fc.constant("2024-01-31")
          })
        )
      })
    )
  });

  function store(core, wanted) {
    return core.db.write(async (sql) => {
      const listIds = await findOrCreateLists(
        core,
        sql,
        wanted.flatMap(({ list }) => list ?? [])
      );
      const tagIds = await findOrCreateTags(
        core,
        sql,
        wanted.flatMap((task) => task.tags)
      );
      let top;
      for (const [position, { list, tags: names, isSubtask, due, ...fields }] of wanted.entries()) {
        const { leads = [], repeat, ...deadline } = due ?? {};
        const place =
          isSubtask && top ? { parentId: top.id, listId: top.listId } : { listId: listIds.get(list) ?? null };
        const reminders = leads.length > 0 && { reminder: true, reminderLeads: leads };
        const row = buildTaskRow(core, { ...fields, ...deadline, ...repeat, ...reminders, ...place, position });
        if (!row.parentId) top = row;
        await insertMany(sql, tasks, [row]);
        await insertMany(
          sql,
          taskTags,
          [...new Set(names.map((name) => tagIds.get(name)))].map((tagId) => ({ taskId: row.id, tagId }))
        );
      }
    });
  }

  it.each([
    ["ics", "America/Los_Angeles"],
    ["csv", "Pacific/Auckland"]
  ])("as %s in %s imports back the same, and adds nothing where it came from", async (format, zone) => {
    vi.stubEnv("TZ", zone);
    await fc.assert(
      fc.asyncProperty(fc.array(anyTask, { minLength: 1, maxLength: 8 }), async (wanted) => {
        const core = await openNodeCore();
        await store(core, wanted);
        const { bytes } = await exportTasks(core, format, "09:00");
        expect(await contentsFrom(bytes)).toEqual(await contentsOf(core));
        expect(await bringIn(core, bytes)).toBe(0);
      }),
      { numRuns: 60 }
    );
  });

  it("holds no cell that a spreadsheet would run, whichever separator it expects", async () => {
    const core = await openNodeCore();
    const formulas = ["=1+1", "+1", "-1+1", "@SUM(A1)", "a;=1+1", "a\t=1+1", "a\n=1+1", " =1+1"];
    await store(
      core,
      formulas.map((text) => ({ title: text, notes: text, list: text, tags: [text, "z"] }))
    );
    const text = new TextDecoder().decode((await exportTasks(core, "csv", "09:00")).bytes);
    expect(text.split(/[,;\t\n]/).filter((cell) => /^[ "]*[=+\-@]/.test(cell))).toEqual([]);
  });

  it("rings at the chosen hour in other apps for a task without a time", async () => {
    const core = await openNodeCore();
    await store(core, [{ title: "A", tags: [], due: { dueDate: "2027-02-01", leads: [0, 1440] } }]);
    const text = new TextDecoder().decode((await exportTasks(core, "ics", "08:30")).bytes);
    expect(text.match(/TRIGGER.*/g)).toEqual(["TRIGGER;RELATED=END:PT510M", "TRIGGER;RELATED=END:-PT930M"]);
  });
});
