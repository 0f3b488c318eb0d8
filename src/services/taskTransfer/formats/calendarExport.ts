import ICAL from "ical.js";

import type { OutgoingTask } from "../outgoing";
import { OWN, type Component, type Property } from "./calendarParts";

const PRIORITIES = { high: 1, med: 5, low: 0 };

export const CALENDAR_HEAD = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Notes Tasks Expense//Tasks//EN\r\n";
export const CALENDAR_TAIL = "END:VCALENDAR\r\n";

/** Times name no zone, so 17:00 stays 17:00. `reminderTime` is when a task without a time rings. */
export function calendarEntry(task: OutgoingTask, now: Date, reminderTime: string) {
  const { dueDate, dueTime, repeatRule, repeatStart } = task;
  const deadline = (name: string): Property =>
    dueTime ? [name, {}, "date-time", `${dueDate}T${dueTime}:00`] : [name, {}, "date", dueDate];
  const properties = [
    text("uid", task.id),
    moment("dtstamp", now.getTime()),
    moment("created", task.createdAt),
    text("summary", task.title),
    text("description", task.notes),
    text("status", task.status === "done" ? "COMPLETED" : "NEEDS-ACTION"),
    moment("completed", task.completedAt),
    task.priority !== "low" && ["priority", {}, "integer", PRIORITIES[task.priority]],
    dueDate && deadline("due"),
    ...(dueDate && repeatRule
      ? [
          // A rule needs a start, and an end of the same kind as it.
          deadline("dtstart"),
          ["rrule", {}, "unknown", repeatRule.replace(/UNTIL=\d{8}/, dueTime ? "$&T235959" : "$&")],
          task.repeatFrom === "completion" && [OWN.repeatFrom, {}, "unknown", "COMPLETION"],
          repeatStart && [OWN.repeatStart, {}, "date", repeatStart]
        ]
      : []),
    text("related-to", task.parentId),
    text(OWN.list, task.list),
    ...task.tags.map((tag) => text("categories", tag))
  ].filter(Boolean) as Property[];
  const ringsAt = dueTime ? 0 : Number(reminderTime.slice(0, 2)) * 60 + Number(reminderTime.slice(3));
  const alarms = task.reminder && dueDate ? task.reminderLeads.map((lead) => alarm(task.title, lead, ringsAt)) : [];
  return ICAL.stringify(["vtodo", properties, alarms]);
}

function alarm(title: string, lead: number, ringsAt: number): Component {
  const trigger = `${lead > ringsAt ? "-" : ""}PT${Math.abs(ringsAt - lead)}M`;
  const properties = [
    text("action", "DISPLAY"),
    text("description", title),
    ["trigger", { related: "END" }, "duration", trigger],
    [OWN.lead, {}, "unknown", String(lead)]
  ];
  return ["valarm", properties as Property[], []];
}

function text(name: string, value: string | null) {
  return value && [name, {}, "text", value.replace(/\r\n?/g, "\n")];
}

function moment(name: string, instant: number | null) {
  return instant !== null && [name, {}, "date-time", new Date(instant).toISOString().replace(/\.\d+/, "")];
}
