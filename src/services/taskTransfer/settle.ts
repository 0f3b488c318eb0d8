// Fits what a file says to what a task can hold. Whatever does not fit goes into the notes.
import { cleanRule } from "../repeat/rule";
import { firstOccurrence, upcomingDates } from "../repeat/schedule";
import { MAX_DEPTH, MAX_GROUP_NAME, MAX_LEAD_MINUTES, MAX_REMINDERS, MAX_TITLE } from "../tasks/limits";
import { keep, type IncomingTask } from "./incoming";
import type { ReadFile } from "./readFiles";

/** `key` is the same whenever the same file is read, and differs between two equal rows in it. */
export type SettledTask = IncomingTask & { key: string; parent: SettledTask | null; depth: number };

/** Each parent comes before its subtasks. Rows without any text are left out. */
export function* settleFile({ format, tasks }: ReadFile, today: string): Generator<SettledTask> {
  const seen = new Map<string, number>();
  const settled = new Map<IncomingTask, SettledTask>();
  for (const [task, written] of parentsFirst(tasks.filter(hasText))) {
    const above = written && settled.get(written);
    const parent = above?.depth === MAX_DEPTH ? above.parent : (above ?? null);
    if (above !== parent) keep(task, "Subtask of", above?.title);
    settleWords(task);
    settleSchedule(task, today);
    const identity = JSON.stringify([format, task.list, above?.title, task.title, task.mark]);
    const nth = (seen.get(identity) ?? 0) + 1;
    seen.set(identity, nth);
    const result = Object.assign(task, { key: `${identity}${nth}`, parent, depth: parent ? parent.depth + 1 : 0 });
    settled.set(task, result);
    yield result;
  }
}

export function notesOf({ paragraphs, leftovers }: IncomingTask) {
  return [...paragraphs, leftovers.join("\n")]
    .map((paragraph) => paragraph.replaceAll("\0", "").trim())
    .filter(Boolean)
    .join("\n\n");
}

function hasText({ title, paragraphs }: IncomingTask) {
  return title.trim() || paragraphs.join("").trim();
}

/** In the file's order otherwise. A missing parent, or the link that closes a loop, counts as none. */
function* parentsFirst(tasks: IncomingTask[]): Generator<[IncomingTask, IncomingTask | undefined]> {
  const byRef = new Map<string | null, IncomingTask>();
  for (const task of tasks) if (task.ref && !byRef.has(task.ref)) byRef.set(task.ref, task);
  const reached = new Set<IncomingTask>();
  for (const task of tasks) {
    const line: IncomingTask[] = [];
    for (let each: IncomingTask | undefined = task; each && !reached.has(each); each = byRef.get(each.parentRef)) {
      reached.add(each);
      line.push(each);
    }
    for (const each of line.reverse()) yield [each, byRef.get(each.parentRef)];
  }
}

function settleWords(task: IncomingTask) {
  const title = oneLine(task.title) || oneLine(task.paragraphs.join("\n").trim().split("\n", 1).join(""));
  task.title = shortened(title, MAX_TITLE);
  if (task.title !== title) keep(task, "Full title", title);
  const nameOf = (label: string, written: string) => {
    const name = shortened(oneLine(written), MAX_GROUP_NAME);
    if (name !== oneLine(written)) keep(task, label, written);
    return name;
  };
  task.list = nameOf("List", task.list ?? "") || null;
  task.tags = task.tags.map((tag) => nameOf("Tag", tag)).filter(Boolean);
}

function settleSchedule(task: IncomingTask, today: string) {
  if (task.repeatRule) {
    const rule = cleanRule(task.repeatRule);
    if (rule && !task.done && !task.dueDate) {
      const first = task.repeatStart ?? firstOccurrence(rule, today);
      task.dueDate = upcomingDates({ ...task, dueDate: first }, 1, today)[0] ?? null;
    }
    if (!rule || !task.dueDate) keep(task, "Repeat", task.repeatRule);
    task.repeatRule = task.dueDate && rule;
  }
  task.repeatStart = task.repeatRule && (task.repeatStart ?? task.dueDate);
  const leads = [...new Set(task.reminderLeads.map(Math.round))].sort((a, b) => a - b);
  task.reminderLeads = leads.filter((lead) => task.dueDate && lead <= MAX_LEAD_MINUTES).slice(0, MAX_REMINDERS);
  for (const lead of leads.slice(task.reminderLeads.length)) keep(task, "Reminder", `${lead} minutes before`);
}

function oneLine(text: string) {
  return text.replace(/[\s\0]+/g, " ").trim();
}

function shortened(text: string, limit: number) {
  return text.length <= limit ? text : `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}
