import { incomingTask, keep, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { minutesUntil, remindAfter } from "../reminders";
import { keyOf, readTable, setPriority, type Layout, type Row } from "../table";
import { dateReader, type DateReader } from "../writtenDates";
import { inEnglish } from "./todoistLanguages";

const LAYOUT: Layout = {
  columns: `type content description icon iscollapsed priority indent author responsible date datelang timezone
    duration durationunit deadline deadlinelang remindertype reminderoffset reminderdate reminderdatelang
    calendarlayout calendarvisibledaycount calendarcolor`.split(/\s+/),
  isHeader: (has) => has("type") && has("content") && (has("indent") || has("priority") || has("date"))
};
const OTHER_TYPES = ["section", "meta", "reminder", "note", "projectnote"];
const PRIORITIES = { 1: "high", 2: "med", 3: "low", 4: "low" } as const;
const LABEL = /(^|\s)@([^\s@]+)/g;
const ATTACHMENT = /\[\[file\s*(\{.*?\})\s*\]\]/g;

export function readTodoist(file: TextFile, reader: Reader) {
  const rows = readTable(file, LAYOUT);
  return rows && tasksOf(rows, projectName(file.name), reader);
}

function* tasksOf(rows: Row[], list: string, reader: Reader) {
  const dates = dateReader(
    rows.flatMap((row) => [row("date"), row("deadline")]),
    reader
  );
  /** The tasks that the next row could be under, outermost first. */
  let above: { indent: number; task: IncomingTask }[] = [];
  let section = "";
  // Lists and sections have no notes, so theirs go to the next task.
  let waiting: string[] = [];
  for (const [index, row] of rows.entries()) {
    const type = keyOf(row("type"));
    const last = above.at(-1)?.task;
    if (!OTHER_TYPES.includes(type)) {
      if (!row("content") && !row("description")) continue;
      const indent = Number(row("indent")) || 1;
      above = above.filter((other) => other.indent < indent);
      const task = taskOf(row, dates);
      Object.assign(task, { list, ref: String(index), parentRef: above.at(-1)?.task.ref ?? null });
      if (type !== "task") keep(task, "Type", row("type"));
      if (section && above.length === 0) task.tags.push(section);
      waiting.forEach((text) => keep(task, "About this list", text));
      waiting = [];
      above.push({ indent, task });
      yield task;
    } else if (type === "section" || type === "meta") {
      if (type === "section") [section, above] = [row("content"), []];
      waiting.push(row("description"));
    } else if (type === "reminder") {
      if (last) addReminder(last, row, dates);
    } else if (last && type === "note") {
      last.paragraphs.push(withAttachments(row("content")));
    } else {
      waiting.push(withAttachments(row("content")));
    }
  }
  const last = above.at(-1)?.task;
  if (last) waiting.forEach((text) => keep(last, "About this list", text));
}

function taskOf(row: Row, dates: DateReader) {
  const task = incomingTask({
    title: row("content").replace(LABEL, "$1").trim() || row("content"),
    tags: Array.from(row("content").matchAll(LABEL), ([, , label = ""]) => label),
    paragraphs: [row("description")],
    leftovers: row.others(),
    mark: row("date")
  });
  setPriority(task, row("priority"), PRIORITIES);
  dates.setDue(task, "Date", row("date"), inEnglish(row("date"), row("datelang")));
  if (task.dueDate) keep(task, "Deadline", row("deadline"));
  else dates.setDue(task, "Deadline", row("deadline"), inEnglish(row("deadline"), row("deadlinelang")));
  keep(task, "Duration", row("duration") && `${row("duration")} ${row("durationunit")}`);
  keep(task, "Assigned to", row("responsible").replace(/\s*\(\d+\)$/, ""));
  if (row("remindertype")) addReminder(task, row, dates);
  return task;
}

function addReminder(task: IncomingTask, row: Row, dates: DateReader) {
  const [offset, date] = [row("reminderoffset"), row("reminderdate")];
  if (date) remindAfter(task, minutesUntil(task, dates.read(inEnglish(date, row("reminderdatelang")))), date);
  else if (/^\d+$/.test(offset)) remindAfter(task, -Number(offset), `${offset} minutes before`);
  else keep(task, "Reminder", row("remindertype"));
}

function withAttachments(comment: string) {
  return comment.replace(ATTACHMENT, (whole, json: string) => {
    try {
      const { file_name: name, file_url: address, url, title } = JSON.parse(json);
      return [name ?? title, address ?? url].filter(Boolean).join(" ") || whole;
    } catch {
      return whole;
    }
  });
}

/** A backup names its files "Home [6X7rM8997g3RQmvh].csv", and a second download is "Home (1).csv". */
function projectName(fileName: string) {
  return fileName.replace(/^.*\/|(?: \[\w+\])?(?: ?\(\d\d?\))?(?:\.(?:csv|tsv|txt))?$/gi, "");
}
