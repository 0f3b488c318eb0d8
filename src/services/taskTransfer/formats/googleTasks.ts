import { dayOf, shiftDay, weekdayOf } from "../../dates";
import { eachOf, formatRule, makeRule, type Rule } from "../../repeat/rule";
import { upcomingDates } from "../../repeat/schedule";
import { WEEKDAY_NAMES } from "../../repeat/words";
import { damaged, incomingTask, keep, NotTasksError, type IncomingTask, type Reader, type TextFile } from "../incoming";
import { clockIn, dayOfMidnight, dueOf, instantOf, readStamp, zoneNamed, type Zone } from "../stamps";

type Json = Record<string, unknown>;

const UNITS = { daily: "day", weekly: "week", monthly: "month", yearly: "year" } as const;

const objectOf = (value: unknown) => (value && typeof value === "object" ? (value as Json) : {});
const objectsOf = (value: unknown) => (Array.isArray(value) ? value.map(objectOf) : []);
const textOf = (value: unknown) => (typeof value === "string" || typeof value === "number" ? String(value) : "");
const isTrue = (value: unknown) => value === true || /^true$/i.test(textOf(value));
const recordsOf = (list: Json) => objectsOf(list.items ?? list.tasks);

export function readGoogleTasks(file: TextFile, reader: Reader) {
  if (!/^\s*(?:\{\s*["}]|\[\s*[{\]"])/.test(file.text)) return null;
  const root = parseJson(file);
  const entries = Array.isArray(root) ? objectsOf(root) : recordsOf(objectOf(root));
  const holdsLists = entries.some(
    (entry) => entry.kind === "tasks#taskList" || Array.isArray(entry.items ?? entry.tasks)
  );
  const lists = holdsLists ? entries : [{ ...objectOf(root), items: entries }];
  const isGoogles =
    textOf(objectOf(root).kind).startsWith("tasks#") ||
    lists.some((list) => recordsOf(list).some((record) => "title" in record && ("id" in record || "status" in record)));
  if (!isGoogles) throw new NotTasksError(`“${file.name}” is a JSON file, but not one from Google Tasks.`);
  // Only repeats name a zone, but it is the writer's for every task.
  return tasksOf(lists, zoneNamed(/"time_zone"\s*:\s*"([^"]+)"/.exec(file.text)?.[1] ?? ""), reader);
}

function parseJson(file: TextFile): unknown {
  try {
    return JSON.parse(file.text);
  } catch {
    throw damaged(file, "it is not valid JSON");
  }
}

function* tasksOf(lists: Json[], zone: Zone | null, reader: Reader) {
  for (const list of lists) {
    const title = textOf(list.title) || null;
    const running = objectsOf(list.recurrences).filter((series) => series.schedule && !isTrue(series.stopped));
    const occurrences = new Map(running.map((series) => [series.id, [] as IncomingTask[]]));
    const records = recordsOf(list)
      .filter((record) => !isTrue(record.deleted) && textOf(record.title).trim())
      .sort(
        (a, b) => Number(textOf(a.position) > textOf(b.position)) - Number(textOf(a.position) < textOf(b.position))
      );
    for (const record of records) {
      const task = taskOf(record, title, zone);
      const series = record.task_recurrence_id ? occurrences.get(record.task_recurrence_id) : undefined;
      series?.push(task);
      if (!series || task.done) yield task;
    }
    for (const series of running) yield* openTasksOf(series, occurrences.get(series.id) ?? [], title, zone, reader);
  }
}

function taskOf(record: Json, list: string | null, zone: Zone | null) {
  const task = incomingTask({
    title: textOf(record.title),
    paragraphs: [
      textOf(record.notes ?? record.description),
      ...objectsOf(record.links).map((link) => `${textOf(link.description)} ${textOf(link.link)}`)
    ],
    priority: isTrue(record.starred) ? "high" : "low",
    done: record.status ? record.status === "completed" : Boolean(record.completed),
    completedAt: instantOf(readStamp(textOf(record.completed))),
    createdAt: instantOf(readStamp(textOf(record.created))),
    list,
    ref: textOf(record.id) || null,
    parentRef: textOf(record.parent) || null,
    mark: textOf(record.id)
  });
  const slots = objectsOf(record.scheduled_time);
  const start = textOf((slots.find((slot) => isTrue(slot.current)) ?? slots.at(-1))?.start);
  const [due, scheduled] = [readStamp(textOf(record.due)), readStamp(start)];
  if (due) task.dueDate = dayOfMidnight(due);
  if (scheduled && scheduled.instant !== due?.instant) {
    const here = dueOf(scheduled);
    const there = zone && scheduled.instant !== null ? clockIn(zone, scheduled.instant) : null;
    const midnight = [there, here, { dueDate: scheduled.day, dueTime: scheduled.time }].find(
      (at) => at?.dueTime === "00:00"
    );
    Object.assign(task, midnight ? { dueDate: midnight.dueDate } : here);
  }
  if (!task.dueDate) keep(task, "Due", textOf(record.due) || start || textOf(record.scheduled_time));
  return task;
}

/** Google stores each occurrence of a repeat, months ahead. Here the open ones are one repeating task. */
function openTasksOf(
  series: Json,
  occurrences: IncomingTask[],
  list: string | null,
  zone: Zone | null,
  { now }: Reader
) {
  const schedule = objectOf(series.schedule);
  const dayIn = (value: unknown) => {
    const stamp = readStamp(textOf(value));
    return stamp && dayOfMidnight(stamp, zone);
  };
  const dated = occurrences
    .filter(({ dueDate }) => dueDate)
    .sort((a, b) => `${a.dueDate}`.localeCompare(`${b.dueDate}`));
  const open = occurrences.filter(({ done }) => !done);
  const first = dayIn(schedule.first_instance_date) ?? dated[0]?.dueDate;
  const rule = first && ruleOf(objectOf(schedule.interval), first);
  if (!rule) {
    if (open[0]) keep(open[0], "Repeat", JSON.stringify(schedule));
    return open;
  }
  const { date_boundary: boundary, ...otherEnd } = objectOf(schedule.end_condition);
  const repeat = { repeatRule: formatRule({ ...rule, until: dayIn(boundary) }), repeatStart: first };
  const lastDone = dated.filter(({ done }) => done).at(-1);
  const from = lastDone?.dueDate ? shiftDay(lastDone.dueDate, 1) : "";
  const current =
    dated.find(({ done, dueDate }) => !done && `${dueDate}` >= from) ?? open.find(({ dueDate }) => !dueDate);
  const [next] = upcomingDates({ ...repeat, repeatFrom: "due", dueDate: first }, 1, [from, dayOf(now)].sort()[1]);
  if (!current && !next) return [];
  const task = current ?? { ...taskOf(series, list, zone), dueDate: next ?? null, dueTime: lastDone?.dueTime ?? null };
  if (Object.keys(otherEnd).length > 0) keep(task, "Repeat ends", JSON.stringify(otherEnd));
  // An occurrence with notes of its own would lose them.
  const distinct = open.filter(
    (other) => other !== task && other.paragraphs.join("") && other.paragraphs.join() !== task.paragraphs.join()
  );
  return [{ ...task, ...repeat, mark: textOf(series.id) }, ...distinct];
}

/** The schedule's details are undocumented, so weekdays go by their names and a month's day by the first occurrence. */
function ruleOf(interval: Json, first: string): Rule | null {
  const [key, unit] = Object.entries(UNITS).find(([name]) => name in interval) ?? [];
  if (!key || !unit) return null;
  const details = JSON.stringify(interval[key]).toLowerCase();
  const rule = makeRule(unit, { interval: Number(interval.interval_multiplier) || 1 });
  const named = WEEKDAY_NAMES.flatMap((name, weekday) =>
    details.includes(`"${name.toLowerCase()}"`) ? [weekday] : []
  );
  const isLast = /last|-1\b/.test(details);
  if (unit === "week") return { ...rule, weekdays: eachOf(named) };
  if (unit !== "month") return rule;
  if (named.length === 0) return { ...rule, monthDays: isLast ? [-1] : [] };
  return {
    ...rule,
    weekdays: [{ weekday: weekdayOf(first), nth: isLast ? -1 : Math.ceil(Number(first.slice(8)) / 7) }]
  };
}
