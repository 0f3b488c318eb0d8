import ICAL from "ical.js";

import { daysBetween, shiftDay } from "../../dates";
import { repeatAfterSkip } from "../../repeat/schedule";
import { setForeignRule } from "../foreignRules";
import { damaged, incomingTask, keep, NotTasksError, type IncomingTask, type TextFile } from "../incoming";
import { minutesUntil, readDuration, remindAfter } from "../reminders";
import { dueOf, dueText, instantOf, type Stamp } from "../stamps";
import { allOf, componentsIn, OWN, stampReader, textIn, valuesOf, type Component } from "./calendarParts";

type ReadStamp = ReturnType<typeof stampReader>;

/** Days on which a repeating task is not to fall due again, by where each would have started. */
type Series = { task?: IncomingTask; daysAfterStart: number; taken: Set<string> };

const KEPT = { location: "Location", url: "Link", comment: "Comment", rdate: "Also on" };

export function readCalendar(file: TextFile) {
  if (!/^\s*(?:.*\n){0,5}BEGIN:(?:VCALENDAR|VTODO)/i.test(file.text.slice(0, 2000))) return null;
  if (!/^BEGIN:VTODO/im.test(file.text)) throw new NotTasksError(`“${file.name}” is a calendar with no tasks in it.`);
  if (/^BEGIN:VCALENDAR/im.test(file.text) && !/^END:VCALENDAR/im.test(file.text)) throw damaged(file, "it has no end");
  return tasksOf(file);
}

function* tasksOf(file: TextFile) {
  const read = stampReader(file);
  const nameLine = /^X-WR-CALNAME[;:].*(?:\n[ \t].*)*/im.exec(file.text)?.[0].replace(/\n[ \t]/g, "");
  const list = nameLine?.includes(":") ? unescapeText(valuesOf(ICAL.parse.property(nameLine) as never)[0] ?? "") : null;
  const series = new Map<string, Series>();
  const parents = new Map<string, string>();
  const tasks: IncomingTask[] = [];
  for (const todo of componentsIn(file, "VTODO")) {
    const task = taskOf(todo, list, read);
    const uid = textIn(todo, "uid");
    for (const link of allOf(todo, "related-to")) {
      const [relation, [other = ""]] = [link[1].reltype?.toUpperCase() ?? "PARENT", valuesOf(link)];
      if (relation === "PARENT") task.parentRef ??= other || null;
      if (relation === "CHILD") parents.set(other, uid);
    }
    const replaced = allOf(todo, "recurrence-id");
    if (replaced.length > 0) Object.assign(task, { ref: null, repeatRule: null });
    if (task.repeatRule || replaced.length > 0) {
      const entry = series.get(uid) ?? { daysAfterStart: 0, taken: new Set<string>() };
      if (uid) series.set(uid, entry);
      for (const property of [...replaced, ...allOf(todo, "exdate")]) {
        for (const stamp of valuesOf(property).map((value) => read(property, value))) {
          if (stamp) entry.taken.add(dueOf(stamp).dueDate);
        }
      }
      const start = read(allOf(todo, "dtstart")[0]);
      if (task.repeatRule) entry.task = task;
      if (task.repeatRule && task.dueDate && start)
        entry.daysAfterStart = daysBetween(dueOf(start).dueDate, task.dueDate);
    }
    tasks.push(task);
    yield task;
  }
  for (const task of tasks) task.parentRef ??= parents.get(task.ref ?? "") ?? null;
  series.forEach(passTakenDays);
}

function taskOf(todo: Component, list: string | null, read: ReadStamp) {
  const status = textIn(todo, "status").trim().toUpperCase();
  const level = Number(textIn(todo, "priority"));
  const completed = read(allOf(todo, "completed")[0]);
  const task = incomingTask({
    title: textIn(todo, "summary").trim() || "Untitled task",
    paragraphs: [textIn(todo, "description")],
    priority: level >= 1 && level <= 4 ? "high" : level === 5 ? "med" : "low",
    done:
      ["COMPLETED", "CANCELLED"].includes(status) ||
      textIn(todo, "completed") !== "" ||
      (status === "" && textIn(todo, "percent-complete") === "100"),
    completedAt: instantOf(completed),
    createdAt: instantOf(read(allOf(todo, "created")[0])),
    list: textIn(todo, OWN.list) || list,
    tags: allOf(todo, "categories").flatMap(valuesOf),
    ref: textIn(todo, "uid") || null,
    mark: (textIn(todo, "uid") || textIn(todo, "due")) + textIn(todo, "recurrence-id")
  });
  if (status === "CANCELLED") keep(task, "Status", "cancelled");
  setSchedule(task, todo, read);
  for (const [name, label] of Object.entries(KEPT))
    for (const each of allOf(todo, name)) keep(task, label, valuesOf(each).join(", "));
  for (const each of allOf(todo, "attach")) {
    const [address = ""] = valuesOf(each);
    const isLink = each[2] !== "binary" && !/^data:/.test(address);
    keep(task, "Attachment", isLink ? address : (each[1].filename ?? each[1]["x-filename"] ?? "not imported"));
  }
  return task;
}

function setSchedule(task: IncomingTask, todo: Component, read: ReadStamp) {
  const due = read(allOf(todo, "due")[0]);
  const start = read(allOf(todo, "dtstart")[0]);
  const length = readDuration(textIn(todo, "duration"));
  if (due) Object.assign(task, dueOf(due));
  else if (start && length !== null) Object.assign(task, dueOf(later(start, length)));
  else keep(task, "Due", textIn(todo, "due").replace(/[-:]|T::$/g, ""));
  keep(task, "Time zone", due?.unknownZone);
  const fromStart = start && minutesUntil(task, dueOf(start));
  if (start && fromStart !== 0) keep(task, "Starts", dueText(dueOf(start)));

  const [rule = "", ...otherRules] = allOf(todo, "x-rrule").flatMap(valuesOf);
  if (rule) {
    setForeignRule(task, rule, due?.zone ? due.day : undefined);
    task.repeatFrom = textIn(todo, OWN.repeatFrom) === "COMPLETION" ? "completion" : "due";
    const ownStart = read(allOf(todo, OWN.repeatStart)[0]);
    task.repeatStart = ownStart?.day ?? (start && !task.dueDate ? dueOf(start).dueDate : null);
  }
  otherRules.forEach((other) => keep(task, "Repeat", other));

  for (const alarm of todo[2].filter(([name]) => name === "valarm")) {
    const [trigger] = allOf(alarm, "trigger");
    const [written = ""] = valuesOf(trigger);
    const [offset, moment] = [readDuration(written), read(trigger)];
    const isFromStart = trigger?.[1].related?.toUpperCase() !== "END";
    // Apple gives a place's reminder, and one that is switched off, a made-up time.
    if (textIn(alarm, "x-apple-proximity")) keep(task, "Reminder", "at a place");
    else if (textIn(alarm, "action").toUpperCase() === "NONE") continue;
    else if (/^\d+$/.test(textIn(alarm, OWN.lead))) task.reminderLeads.push(Number(textIn(alarm, OWN.lead)));
    else if (moment) remindAfter(task, minutesUntil(task, dueOf(moment)), dueText(dueOf(moment)));
    else remindAfter(task, offset === null ? null : offset + ((isFromStart && fromStart) || 0), written);
  }
}

function later({ day, time, instant }: Stamp, minutes: number): Stamp {
  if (time === null) return { day: shiftDay(day, Math.floor(minutes / (24 * 60))), time, instant };
  return { day, time, instant: (instantOf({ day, time, instant }) ?? 0) + minutes * 60_000 };
}

/** A finished or moved occurrence is an entry of its own, while the repeating one still gives its first date. */
function passTakenDays({ task, daysAfterStart, taken }: Series) {
  if (!task?.dueDate || task.done) return;
  const days = new Set([...taken].map((day) => shiftDay(day, daysAfterStart)));
  let dueDate = task.dueDate;
  while (days.has(dueDate)) {
    const next = repeatAfterSkip(task, dueDate);
    Object.assign(task, next ?? { done: true });
    if (!next) return;
    dueDate = next.dueDate;
  }
  keep(
    task,
    "Not due on",
    [...days]
      .filter((day) => day > dueDate)
      .sort()
      .join(", ")
  );
}

function unescapeText(text: string) {
  return text.replace(/\\([,;\\])/g, "$1");
}
