import { eachOf, formatRule, makeRule, WORKING_DAYS } from "../../repeat/rule";
import { incomingTask, keep, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { dateReader, type DateReader } from "../writtenDates";

const PRIORITIES: Record<string, IncomingTask["priority"]> = { A: "high", B: "med" };
const UNITS = { d: "day", w: "week", m: "month", y: "year" } as const;
const DATE = String.raw`(?:(\d{4}-\d\d-\d\d)(?:\s+|$))?`;
const PRIORITY = String.raw`(?:\(([A-Z])\)\s+)?`;
const DONE_LINE = new RegExp(`^x\\s+${PRIORITY}${DATE}${PRIORITY}${DATE}`);
const OPEN_LINE = new RegExp(`^${PRIORITY}${DATE}`);
const OWN_SIGNS = /^(?:x |\([A-Z]\) |\d{4}-\d\d-\d\d (?!\d\d?:))|\s[+@][^\s\d]|\s(?:due|t|rec):\S/;
/** Extensions that are kept in the notes. Any other word with a colon stays in the title: it may be a link or a time. */
const EXTENSIONS = new Map([
  ["t", "Starts"],
  ["h", "Hidden"],
  ["id", "Id"],
  ["p", "Needed for id"],
  ["pm", "Pomodoros"],
  ["ical", "Calendar id"]
]);
const LEAST_SHARE_WITH_SIGNS = 0.25;

/** Any text is a valid todo.txt, so it takes a telling name, or enough lines with its signs. */
export function readTodoTxt({ name, text }: TextFile, reader: Reader) {
  const lines = text.split("\n").filter((line) => line.trim());
  const sample = lines.slice(0, 200);
  const hasSigns = sample.filter((line) => OWN_SIGNS.test(line)).length >= sample.length * LEAST_SHARE_WITH_SIGNS;
  const isTodoTxt = !/^\s*</.test(text) && (hasSigns || /(?:to-?do|done|tasks)[^/]*\.txt$/i.test(name));
  return isTodoTxt ? tasksOf(lines, reader) : null;
}

function* tasksOf(lines: string[], reader: Reader) {
  const dates = dateReader(
    lines.flatMap((line) => /\sdue:(\S+)/.exec(line)?.[1] ?? []),
    reader
  );
  for (const line of lines) yield taskOf(line, dates);
}

function taskOf(line: string, dates: DateReader) {
  const done = DONE_LINE.exec(line);
  const [head = "", letter, first = "", laterLetter, second = ""] = done ?? OPEN_LINE.exec(line) ?? [];
  const task = incomingTask({
    title: "",
    done: done !== null,
    priority: PRIORITIES[letter ?? laterLetter ?? ""] ?? "low",
    completedAt: done && dates.instant(first),
    createdAt: dates.instant(done ? second : first),
    mark: line.trim()
  });
  const words = line.slice(head.length).trim().split(/\s+/);
  task.title = words.filter((word) => !takeWord(task, word, dates)).join(" ") || line;
  return task;
}

/** True when the word is a project, context or extension, and so leaves the title. */
function takeWord(task: IncomingTask, word: string, dates: DateReader) {
  // "+44" and "@5" are numbers.
  if (/^[+@](?![\d.,:+@-]*$)/.test(word)) {
    if (word.startsWith("+") && !task.list) task.list = word.slice(1);
    else task.tags.push(word.slice(1));
    return true;
  }
  const [, key = "", value = ""] = /^([a-z]+):(\S+)$/i.exec(word) ?? [];
  const name = key.toLowerCase();
  if (name === "due" && !task.dueDate) {
    const { repeatRule, repeatFrom } = task;
    dates.setDue(task, "Due", value);
    Object.assign(task, { repeatRule, repeatFrom });
  } else if (name === "rec") setRepeat(task, value);
  else if (name === "pri") task.priority = PRIORITIES[value] ?? "low";
  else if (EXTENSIONS.has(name)) keep(task, EXTENSIONS.get(name) ?? name, value);
  else return false;
  return true;
}

function setRepeat(task: IncomingTask, written: string) {
  const [, strict, amount, letter] = /^(\+?)([1-9]\d{0,2})?([dwmyb])$/.exec(written.toLowerCase()) ?? [];
  const interval = Number(amount ?? 1);
  // "b" counts business days, which a rule can only follow one at a time.
  if (!letter || (letter === "b" && interval > 1)) return keep(task, "Repeat", written);
  task.repeatFrom = strict ? "due" : "completion";
  task.repeatRule = formatRule(
    letter === "b"
      ? makeRule("week", { weekdays: eachOf(WORKING_DAYS) })
      : makeRule(UNITS[letter as keyof typeof UNITS], { interval })
  );
}
