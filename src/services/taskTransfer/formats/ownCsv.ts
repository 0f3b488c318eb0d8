// The CSV that this app exports. A table made by hand with some of the same columns reads too.
import Papa from "papaparse";

import { setForeignRule } from "../foreignRules";
import { incomingTask, keep, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { readStamp } from "../stamps";
import { isYes, keyOf, readTable, setPriority, type Layout, type Row } from "../table";
import { dateReader, type DateReader } from "../writtenDates";
import type { OutgoingTask } from "../outgoing";

const PRIORITY_NAMES = { high: "High", med: "Medium", low: "Low" };
const isoOf = (instant: number | null) => (instant === null ? "" : new Date(instant).toISOString());

const COLUMNS: Record<string, (task: OutgoingTask) => string | null> = {
  Title: (task) => task.title,
  Notes: (task) => task.notes,
  List: (task) => task.list,
  Tags: (task) => (task.tags.length > 0 ? Papa.unparse([task.tags]) : ""),
  "Due date": (task) => task.dueDate,
  "Due time": (task) => task.dueTime,
  Priority: (task) => PRIORITY_NAMES[task.priority],
  Done: (task) => (task.status === "done" ? "Yes" : "No"),
  Repeat: (task) => task.repeatRule,
  "Repeat from": (task) => task.repeatRule && task.repeatFrom,
  "Repeat start": (task) => task.repeatRule && task.repeatStart,
  "Reminder minutes": (task) => (task.reminder ? task.reminderLeads.join(" ") : ""),
  Completed: (task) => isoOf(task.completedAt),
  Created: (task) => isoOf(task.createdAt),
  Id: (task) => task.id,
  "Parent id": (task) => task.parentId
};
const LAYOUT: Layout = {
  columns: Object.keys(COLUMNS).map(keyOf),
  isHeader: (has) => has("title") && (has("duedate") || has("done") || has("priority"))
};
const PRIORITIES = { high: "high", medium: "med", med: "med", low: "low", none: "low" } as const;

// Where a formula could begin: at a cell's start, or where a spreadsheet that expects semicolons or tabs would split
// it. An apostrophe goes there, and also before an apostrophe, so that reading can tell them apart.
const AT_START = String.raw`(?=[\s"]*[=+\-@'])`;
const WITHIN = String.raw`(?=[ "]*(?:[=+@']|-\S))`;
const TO_GUARD = new RegExp(`^${AT_START}|[;\\t\\n]${WITHIN}`, "g");
const GUARDED = new RegExp(`^'${AT_START}|([;\\t\\n])'${WITHIN}`, "g");

/** With a byte order mark, without which Excel misreads accents. */
export const CSV_HEAD = `\ufeff${Object.keys(COLUMNS).join()}\r\n`;

export function csvRow(task: OutgoingTask) {
  const cells = Object.values(COLUMNS).map((cellOf) =>
    (cellOf(task) ?? "").replace(/\r\n?/g, "\n").replace(TO_GUARD, "$&'")
  );
  return `${Papa.unparse([cells])}\r\n`;
}

export function readOwnCsv(file: TextFile, reader: Reader) {
  const rows = readTable(file, LAYOUT);
  return rows && tasksOf(rows, reader);
}

function* tasksOf(rows: Row[], reader: Reader) {
  const dates = dateReader(
    rows.flatMap((row) => [row("duedate"), row("repeatstart")]),
    reader
  );
  for (const guarded of rows) {
    const row = (column: string) => guarded(column).replace(GUARDED, "$1");
    const task = incomingTask({
      title: row("title"),
      paragraphs: [row("notes")],
      list: row("list"),
      tags: row("tags") ? Papa.parse<string[]>(row("tags"), { delimiter: "," }).data.flat() : [],
      leftovers: guarded.others(),
      done: isYes(row("done")) || (row("done") === "" && isYes(row("completed"))),
      completedAt: dates.instant(row("completed")),
      createdAt: dates.instant(row("created")),
      ref: row("id") || null,
      parentRef: row("parentid") || null,
      mark: row("id") || row("duedate")
    });
    setPriority(task, row("priority"), PRIORITIES);
    setSchedule(task, row, dates);
    yield task;
  }
}

function setSchedule(task: IncomingTask, row: (column: string) => string, dates: DateReader) {
  dates.setDue(task, "Due date", row("duedate"));
  const time = readStamp(`2000-01-01 ${row("duetime")}`)?.time ?? dates.read(row("duetime"))?.dueTime;
  if (time && task.dueDate) task.dueTime = time;
  else keep(task, "Due time", row("duetime"));
  const inWords = dates.read(row("repeat"))?.repeatRule;
  if (row("repeat")) {
    setForeignRule(task, inWords ?? row("repeat"));
    task.repeatFrom = /^c/i.test(row("repeatfrom")) ? "completion" : "due";
    task.repeatStart = dates.read(row("repeatstart"))?.dueDate ?? null;
  }
  if (/^[\d\s,]*$/.test(row("reminderminutes")))
    task.reminderLeads = row("reminderminutes").match(/\d+/g)?.map(Number) ?? [];
  else keep(task, "Reminder", row("reminderminutes"));
}
