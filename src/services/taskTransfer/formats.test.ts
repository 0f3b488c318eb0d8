import { afterEach, describe, expect, it, vi } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { calendarOf, chosenFile, GOOGLE_TASKS, TICKTICK, TODOIST } from "../../test/taskFiles";
import { planImport, runImport } from "./importTasks";
import { readOutgoing } from "./outgoing";

async function imported(content, { name = "Home.csv", zone = "UTC", dayFirst = false } = {}) {
  vi.stubEnv("TZ", zone);
  const core = await openNodeCore();
  await runImport(core, await planImport(core, [chosenFile(name, content)], dayFirst));
  const tasks = await readOutgoing(core);
  return tasks.map((task) => ({
    ...task,
    due: [task.dueDate, task.dueTime].filter(Boolean).join(" "),
    leads: task.reminder ? task.reminderLeads : [],
    parent: tasks.find(({ id }) => id === task.parentId)?.title ?? null
  }));
}

const todoistDates = (...rows) => `TYPE,CONTENT,DATE,DATE_LANG\n${rows.map((row) => `task,Task,${row}`).join("\n")}`;

afterEach(() => vi.unstubAllEnvs());

describe("Todoist", () => {
  it("brings every field across", async () => {
    expect(await imported(TODOIST, { name: "Home [6X7r] (1).csv" })).toMatchObject([
      {
        ...{ title: "Pay the rent", notes: "Café account, not the other\n\nAsk about\nthe deposit", priority: "high" },
        ...{
          due: "2027-02-01 09:00",
          repeatRule: "FREQ=MONTHLY;BYMONTHDAY=1",
          leads: [30],
          list: "Home",
          tags: ["bills"]
        }
      },
      { title: "Find the lease", parent: "Pay the rent", due: "2026-12-20", priority: "low", list: "Home" },
      { title: "Scan it", parent: "Find the lease", due: "2027-02-10", priority: "med" },
      { due: "2027-01-06", repeatRule: "FREQ=DAILY;INTERVAL=3", repeatFrom: "completion", tags: ["Garden"] },
      { title: "Email jo@example.com", due: "", notes: "Date: after the thaw" }
    ]);
  });

  it.each([
    ["26-Nov,en", "2026-11-26"],
    ["26-Nov-27,en", "2027-11-26"],
    ["Nov 20 2027 at 09:30,en", "2027-11-20 09:30"],
    ["3/15/2027 9:00:00 PM,en", "2027-03-15 21:00"],
    ["15.03.27,de", "2027-03-15"],
    ["46461.375,en", "2027-03-15 09:00"],
    ["yesterday,en", "2027-01-05"],
    ["3 days ago,en", "2027-01-03"],
    ["2027-03-15T22:00:00Z,en", "2027-03-15 22:00"],
    ["15. März 2027 um 14:00,de", "2027-03-15 14:00"],
    ["1 févr.,fr", "2027-02-01"],
    ["jeden Montag,de", "2027-01-11 FREQ=WEEKLY;BYDAY=MO"],
    ["tous les 3 jours,fr", "2027-01-06 FREQ=DAILY;INTERVAL=3"],
    ["ev workday 18:00,en", "2027-01-06 18:00 FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"],
    ['"every 2, 15",en', "2027-01-15 FREQ=MONTHLY;BYMONTHDAY=2,15"],
    ["every 2 weeks starting 2026-05-04,en", "2027-01-11 FREQ=WEEKLY;INTERVAL=2"],
    ["every 3 hours,en", "Date: every 3 hours"],
    ["毎週火曜,ja", "Date: 毎週火曜"]
  ])("reads the date %s", async (row, expected) => {
    const [{ due, repeatRule, notes }] = await imported(todoistDates(row));
    expect([due, repeatRule, notes].filter(Boolean).join(" ")).toBe(expected);
  });

  it("keeps a row, column or priority that it does not know", async () => {
    expect(await imported("TYPE,CONTENT,PRIORITY,Remarks\nTask.,A,urgent,checked,stray\nchore,B,1.0,")).toMatchObject([
      { title: "A", notes: "Remarks: checked\nOther: stray\nPriority: urgent" },
      { title: "B", notes: "Type: chore", priority: "high" }
    ]);
  });

  it("takes the order of day and month from the file, and says so when it cannot", async () => {
    const [settled] = await imported(todoistDates("01/02/2027", "25/02/2027"));
    expect(settled).toMatchObject({ due: "2027-02-01", notes: "" });
    const [doubtful] = await imported(todoistDates("01/02/2027"), { dayFirst: true });
    expect(doubtful).toMatchObject({ due: "2027-02-01", notes: "Date, read day first: 01/02/2027" });
  });
});

describe("TickTick", () => {
  it.each([
    ["America/Los_Angeles", "2027-01-11 00:30", "MO"],
    ["Pacific/Honolulu", "2027-01-10 22:30", "SU"],
    ["Pacific/Auckland", "2027-01-11 21:30", "MO"]
  ])("keeps days and converts times in %s", async (zone, due, weekday) => {
    expect(await imported(TICKTICK, { zone })).toMatchObject([
      { title: "Pack", notes: "Hand luggage only", due: "2027-02-10", leads: [1440], tags: ["soon", "travel"] },
      { title: "Print the tickets", parent: "Pack", status: "done", completedAt: Date.UTC(2026, 11, 3, 9) },
      { title: "Passport", parent: "Pack", status: "open", list: "Trip" },
      { title: "Charger", parent: "Pack", status: "done" },
      { title: "Stand-up", due, repeatRule: `FREQ=WEEKLY;BYDAY=${weekday}`, leads: [0, 10], priority: "med" }
    ]);
  });

  it("keeps a floating time as it was set, and a rule of TickTick's own in the notes", async () => {
    const file = `Folder Name,List Name,Title,Due Date,Timezone,Is Floating,Repeat,Status
,A,Pills,2027-07-01T06:00:00+0000,Europe/Berlin,true,RRULE:FREQ=DAILY;TT_SKIP=HOLIDAY,0
,A,Words,2027-07-01T06:00:00+0000,Europe/Berlin,false,ERULE:NAME=FORGETTINGCURVE,-1`;
    expect(await imported(file, { zone: "Asia/Tokyo" })).toMatchObject([
      { due: "2027-07-01 08:00", repeatRule: "FREQ=DAILY", notes: "Repeat: RRULE:FREQ=DAILY;TT_SKIP=HOLIDAY" },
      { due: "2027-07-01 15:00", status: "done", notes: "Status: won't do\nRepeat: ERULE:NAME=FORGETTINGCURVE" }
    ]);
  });
});

describe("Google Tasks", () => {
  it.each(["America/Los_Angeles", "UTC", "Pacific/Auckland"])("keeps its days in %s", async (zone) => {
    expect(await imported(GOOGLE_TASKS, { zone })).toMatchObject([
      { title: "Paint the shed", due: "2026-03-20", priority: "high", list: "My Tasks" },
      { title: "Buy brushes", parent: "Paint the shed" },
      { title: "Bins", status: "done", due: "2027-01-04", repeatRule: null },
      { title: "Bins", status: "open", due: "2027-01-18", repeatRule: "FREQ=WEEKLY;INTERVAL=2" }
    ]);
  });

  it("reads a local midnight as its day, and any other scheduled moment as a time", async () => {
    const items = [
      { id: "a", title: "East", due: "2027-03-19T18:30:00Z" },
      { id: "b", title: "West", due: "2027-03-20T07:00:00Z" },
      { id: "c", title: "Timed", scheduled_time: [{ start: "2027-03-20T14:00:00Z" }] }
    ];
    const tasks = await imported(JSON.stringify({ items }), { zone: "America/New_York" });
    expect(tasks.map(({ due }) => due)).toEqual(["2027-03-20", "2027-03-20", "2027-03-20 10:00"]);
  });
});

describe("iCalendar", () => {
  const OUTLOOK_ZONE = `BEGIN:VTIMEZONE\nTZID:India Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000
TZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE`;

  it.each([
    ["DUE;VALUE=DATE:20270301", "2027-03-01"],
    ["DUE:20270301", "2027-03-01"],
    ["DUE:20270301T170000", "2027-03-01 17:00"],
    ["DUE:20270301T030000Z", "2027-02-28 19:00"],
    ["DUE;TZID=Europe/Berlin:20270328T120000", "2027-03-28 03:00"],
    ["DUE;TZID=/mozilla.org/20050126_1/America/New_York:20270301T120000", "2027-03-01 09:00"],
    ['DUE;TZID="India Standard Time":20270301T233000', "2027-03-01 10:00"],
    ["DUE;TZID=Nowhere:20270301T120000", "2027-03-01 12:00 Time zone: Nowhere"],
    ["DTSTART;VALUE=DATE:20270301", "Starts: 2027-03-01"],
    ["DTSTART:20270301T100000\nDURATION:PT2H", "2027-03-01 12:00 Starts: 2027-03-01 10:00"],
    ["DUE;VALUE=DATE:20270230", "Due: 20270230"],
    ["RRULE:FREQ=SOMETIMES", "Repeat: FREQ=SOMETIMES"],
    ["DTSTART;VALUE=DATE:20260320\nRRULE:FREQ=MONTHLY", "2027-01-20 Starts: 2026-03-20"],
    ["RRULE:FREQ=WEEKLY;BYDAY=FR", "2027-01-08"],
    ["DESCRIPTION:One\\, two\\nthr\n ee\nand four", "One, two\nthree\nand four"]
  ])("reads %j in Los Angeles", async (lines, expected) => {
    const [{ due, notes }] = await imported(calendarOf(`SUMMARY:A\n${lines}`, OUTLOOK_ZONE), {
      zone: "America/Los_Angeles"
    });
    expect([due, notes].filter(Boolean).join(" ")).toBe(expected);
  });

  it("reads state, priority, tags, parents and alarms", async () => {
    const alarms = [
      "TRIGGER;RELATED=END:-PT15M",
      "TRIGGER:PT0S",
      "TRIGGER;VALUE=DATE-TIME:20270228T120000Z",
      "TRIGGER;RELATED=END:PT1H"
    ]
      .map((trigger) => `BEGIN:VALARM\n${trigger}\nDESCRIPTION:Ring\nEND:VALARM`)
      .join("\n");
    const file = calendarOf(
      "UID:b\nSUMMARY:Child\nRELATED-TO:a\nCOMPLETED:20270101T100000Z\nPRIORITY:5",
      `UID:a\nSUMMARY:Parent\nPRIORITY:4\nCATEGORIES:x,y\\,z\nDTSTART:20270301T100000Z\nDUE:20270301T120000Z\n${alarms}`,
      "UID:c\nSUMMARY:Sibling\nRELATED-TO;RELTYPE=SIBLING:a\nSTATUS:COMPLETED\nPRIORITY:6"
    ).replace("VERSION", "X-WR-CALNAME:House\\, garden\r\nVERSION");
    expect(await imported(file)).toMatchObject([
      {
        ...{ title: "Parent", priority: "high", tags: ["x", "y,z"], list: "House, garden", leads: [15, 120, 1440] },
        notes: "Starts: 2027-03-01 10:00\nReminder: PT1H"
      },
      { title: "Child", parent: "Parent", status: "done", priority: "med" },
      { title: "Sibling", parent: null, status: "done", priority: "low" }
    ]);
  });

  it("moves a repeat past its finished and excluded occurrences", async () => {
    const file = calendarOf(
      "UID:a\nSUMMARY:Pills\nRECURRENCE-ID:20270104T080000\nDUE:20270104T080000\nSTATUS:COMPLETED",
      "UID:a\nSUMMARY:Pills\nDUE:20270104T080000\nRRULE:FREQ=DAILY;COUNT=9\nEXDATE:20270105T080000,20270109T080000"
    );
    expect(await imported(file)).toMatchObject([
      { status: "done", due: "2027-01-04 08:00", repeatRule: null },
      { status: "open", due: "2027-01-06 08:00", repeatRule: "FREQ=DAILY;COUNT=7", notes: "Not due on: 2027-01-09" }
    ]);
  });
});

describe("todo.txt", () => {
  it.each([
    [
      "(A) 2026-12-01 Call Jo +Family +Calls @phone",
      { title: "Call Jo", priority: "high", due: "", list: "Family", tags: ["Calls", "phone"] }
    ],
    [
      "x 2027-01-02 2026-12-01 Post it pri:B",
      { title: "Post it", status: "done", priority: "med", completedAt: Date.UTC(2027, 0, 2, 12) }
    ],
    ["x (A) 2027-01-02 Post it", { title: "Post it", status: "done", priority: "high" }],
    ["xylophone lesson (A) soon", { title: "xylophone lesson (A) soon", status: "open", priority: "low" }],
    ["X 2027-01-02 Not done", { title: "X 2027-01-02 Not done", status: "open" }],
    ["Ring +44 at 10:30 see https://example.com", { title: "Ring +44 at 10:30 see https://example.com", list: null }],
    ["Mow rec:1w due:2027-01-09", { due: "2027-01-09", repeatRule: "FREQ=WEEKLY", repeatFrom: "completion" }],
    ["Rent due:2027-01-31 rec:+3m", { repeatRule: "FREQ=MONTHLY;INTERVAL=3", repeatFrom: "due" }],
    [
      "Post due:soon t:2027-01-01 rec:3b",
      { title: "Post", due: "", notes: "Due: soon\nStarts: 2027-01-01\nRepeat: 3b" }
    ]
  ])("reads %s", async (line, expected) => {
    expect(await imported(line, { name: "todo.txt" })).toMatchObject([expected]);
  });
});

describe("what a task cannot hold", () => {
  it("keeps a long title whole in the notes", async () => {
    const [{ title, notes }] = await imported(`(A) ${"🙂".repeat(150)}`);
    expect([title, notes]).toEqual([`${"🙂".repeat(99)}…`, `Full title: ${"🙂".repeat(150)}`]);
  });

  it("lifts subtasks that lie too deep, and breaks a loop of parents", async () => {
    const chain = Array.from(
      { length: 8 },
      (_, level) => `UID:${level}\nSUMMARY:${level}\nRELATED-TO:${(level + 7) % 8}`
    );
    const tasks = await imported(calendarOf(...chain));
    expect(tasks.map(({ title, parent }) => `${parent}>${title}`).join(" ")).toBe("null>1 1>2 2>3 3>4 4>5 5>6 5>7 5>0");
    expect(tasks.at(-1).notes).toBe("Subtask of: 7");
  });

  it("keeps the unknown columns of a table made by hand", async () => {
    const file = "Title;Due Date;Due Time;Done;Repeat;Owner\nSweep;9 Jan 2027;5:30 PM;no;every week;Jo";
    expect(await imported(file)).toMatchObject([
      { due: "2027-01-09 17:30", repeatRule: "FREQ=WEEKLY", notes: "Owner: Jo" }
    ]);
  });
});
