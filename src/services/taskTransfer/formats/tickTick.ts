import { setForeignRule } from "../foreignRules";
import { incomingTask, keep, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { readDuration, remindAfter } from "../reminders";
import { clockIn, dayOfMidnight, dueOf, dueText, readStamp, zoneNamed } from "../stamps";
import { isYes, keyOf, readTable, setPriority, type Layout, type Row } from "../table";
import { dateReader, type DateReader } from "../writtenDates";

const LAYOUT: Layout = {
  columns: `foldername listname title kind tags content ischecklist startdate duedate reminder repeat priority status
    createdtime completedtime order timezone isallday isfloating columnname columnorder viewmode taskid parentid
    projectkind`.split(/\s+/),
  isHeader: (has) => has("listname") && has("title")
};
const PRIORITIES = { 0: "low", 1: "low", 3: "med", 5: "high" } as const;
const CHECKLIST_ITEM = /([▫▪])\ufe0f?([^▫▪\n]*)\n?/g;

export function readTickTick(file: TextFile, reader: Reader) {
  const rows = readTable(file, LAYOUT);
  return rows && tasksOf(rows, reader);
}

function* tasksOf(rows: Row[], reader: Reader) {
  const dates = dateReader(
    rows.flatMap((row) => [row("duedate"), row("createdtime"), row("completedtime")]),
    reader
  );
  const listOf = listNamer(rows);
  const ordered = rows.map((row) => ({ row, order: Number(row("order")) || 0 })).sort((a, b) => a.order - b.order);
  for (const [index, { row }] of ordered.entries()) {
    const content = row("content");
    const isChecklist = isYes(row("ischecklist")) || /^checklist$/i.test(row("kind")) || /^[▫▪]/.test(content);
    const status = Number(row("status")) || Number(isYes(row("status")));
    const task = incomingTask({
      title: row("title"),
      paragraphs: [isChecklist ? content.replace(CHECKLIST_ITEM, "") : content],
      leftovers: row.others(),
      done: status !== 0,
      completedAt: dates.instant(row("completedtime")),
      createdAt: dates.instant(row("createdtime")),
      list: listOf(row),
      tags: [...row("tags").split(","), row("columnname").replace(/^not sectioned$/i, "")],
      ref: row("taskid") || `row ${index}`,
      parentRef: row("parentid") || null,
      mark: `${row("createdtime")} ${row("duedate")}`
    });
    if (status < 0) keep(task, "Status", "won't do");
    setPriority(task, row("priority"), PRIORITIES);
    setSchedule(task, row, dates);
    yield task;
    for (const [, box, title = ""] of isChecklist ? content.matchAll(CHECKLIST_ITEM) : []) {
      const { list, ref: parentRef, mark, completedAt, createdAt } = task;
      yield incomingTask({ title, done: box === "▪", list, parentRef, mark, completedAt, createdAt });
    }
  }
}

function setSchedule(task: IncomingTask, row: Row, dates: DateReader) {
  const stamp = readStamp(row("duedate"));
  const zone = zoneNamed(row("timezone"));
  const there = zone && stamp?.instant ? clockIn(zone, stamp.instant) : null;
  const isAllDay = isYes(row("isallday")) || (row("isallday") === "" && there?.dueTime === "00:00");
  if (!stamp) dates.setDue(task, "Due date", row("duedate"));
  else if (isAllDay) task.dueDate = dayOfMidnight(stamp, zone);
  else Object.assign(task, isYes(row("isfloating")) && there ? there : dueOf(stamp));
  if (isAllDay) task.dueTime = null;

  const start = readStamp(row("startdate"));
  if (row("startdate") !== row("duedate")) {
    const due =
      start && isAllDay ? { dueDate: dayOfMidnight(start, zone), dueTime: null } : dates.read(row("startdate"));
    keep(task, "Starts", due ? dueText(due) : row("startdate"));
  }
  if (row("repeat")) setForeignRule(task, row("repeat"), isAllDay ? undefined : there?.dueDate);
  // Reminders count from the start of a task that has one.
  const head = start?.instant && stamp?.instant ? Math.round((start.instant - stamp.instant) / 60_000) : 0;
  for (const written of row("reminder")
    .split(/[\s,;]+/)
    .filter(Boolean)) {
    const minutes = readDuration(written.replace(/^'?(?:TRIGGER:)?/i, ""));
    remindAfter(task, minutes === null ? null : minutes + head, written);
  }
}

/** Two folders may each hold a list of the same name. */
function listNamer(rows: Row[]) {
  const folders = new Map<string, Set<string>>();
  for (const row of rows) {
    folders.set(row("listname"), (folders.get(row("listname")) ?? new Set<string>()).add(keyOf(row("foldername"))));
  }
  return (row: Row) => {
    const isShared = row("foldername") && (folders.get(row("listname"))?.size ?? 0) > 1;
    return isShared ? `${row("foldername")} / ${row("listname")}` : row("listname");
  };
}
