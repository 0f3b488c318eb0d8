import { setForeignRule } from "../foreignRules";
import { incomingTask, keep, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { readDuration, remindAfter } from "../reminders";
import { clockIn, dayOfMidnight, dueOf, readStamp, zoneNamed } from "../stamps";
import { isYes, readTable, type Row } from "../table";
import { dateReader, type DateReader } from "../writtenDates";

const PRIORITIES: Record<string, IncomingTask["priority"]> = { 5: "high", 3: "med" };
const CHECKLIST_ITEM = /([▫▪])\ufe0f?([^▫▪\n]*)\n?/g;

export function readTickTick(file: TextFile, reader: Reader) {
  const table = readTable(file, (has) => has("listname") && has("title"));
  return table && tasksOf(table.rows, reader);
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
    const status = Number(row("status")) || 0;
    const task = incomingTask({
      title: row("title"),
      paragraphs: [isChecklist ? content.replace(CHECKLIST_ITEM, "") : content],
      priority: PRIORITIES[Number(row("priority"))] ?? "low",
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
  const hasOwnStart = row("startdate") !== row("duedate");
  if (hasOwnStart) {
    const due = start && (isAllDay ? [dayOfMidnight(start, zone)] : Object.values(dueOf(start)));
    keep(task, "Starts", due?.join(" ") ?? row("startdate"));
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
  for (const row of rows)
    folders.set(row("listname"), (folders.get(row("listname")) ?? new Set<string>()).add(row("foldername")));
  return (row: Row) => {
    const isShared = row("foldername") && (folders.get(row("listname"))?.size ?? 0) > 1;
    return isShared ? `${row("foldername")} / ${row("listname")}` : row("listname");
  };
}
