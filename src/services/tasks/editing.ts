import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { insertMany, isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { tasks, taskTags, type Task } from "../database/schema";
import { dayOf } from "../dates";
import { InputError, parseInput, UserError } from "../errors";
import { dayRule, optionalText, requiredText, timeRule } from "../inputRules";
import { parseRule } from "../repeat/rule";
import { changeTasks } from "./changes";
import { REOPENED } from "./completion";
import { NO_DEADLINE, withRepeat } from "./deadlines";
import { groupNameRule } from "./groupEdits";
import { findOrCreateLists, findOrCreateTags } from "./groupsByName";
import { MAX_DEPTH, MAX_LEAD_MINUTES, MAX_NOTES, MAX_PASTED_TASKS, MAX_REMINDERS, MAX_TITLE } from "./limits";
import { buildTaskRow, nextPosition, searchTextOf } from "./taskRows";
import { BLANK_TASK, type TaskValues } from "./taskValues";
import { ancestorsOf, descendantsOf, liveTasks } from "./tree";

type NewTask = Partial<TaskValues>;

const taskRule = z.object({
  title: z
    .string()
    .overwrite((title) => title.replace(/\s+/g, " "))
    .pipe(requiredText("title", MAX_TITLE)),
  notes: optionalText("notes", MAX_NOTES),
  dueDate: dayRule.nullable(),
  dueTime: timeRule.nullable(),
  priority: z.enum(tasks.priority.enumValues),
  reminder: z.boolean(),
  reminderLeads: z
    .array(z.int().min(0).max(MAX_LEAD_MINUTES, "A reminder can be up to 52 weeks ahead."))
    .overwrite((leads) => [...new Set(leads)].sort((a, b) => a - b))
    .min(1, "Choose when to be reminded.")
    .max(MAX_REMINDERS, `A task can have up to ${MAX_REMINDERS} reminders.`),
  repeatRule: z
    .string()
    .refine((rule) => parseRule(rule) !== null, "This repeat can't be read.")
    .nullable(),
  repeatFrom: z.enum(tasks.repeatFrom.enumValues),
  list: groupNameRule.nullable(),
  tags: z.array(groupNameRule)
});

const changesRule = taskRule.partial();

export async function createTask(core: Core, values: NewTask, parentId?: string) {
  const { change } = await createTasks(core, [values], parentId);
  return change.added[0] as string;
}

/** Adds all of them or none. Under a parent they take its list, and reopen it if it was done. */
export async function createTasks(core: Core, inputs: NewTask[], parentId?: string) {
  if (inputs.length > MAX_PASTED_TASKS) {
    throw new InputError({ title: `Add up to ${MAX_PASTED_TASKS} tasks at a time, or import a file.` });
  }
  const checked = inputs.map((input, index) => checkNew(core, input, inputs.length > 1 ? `Task ${index + 1}: ` : ""));
  return changeTasks(core, async (sql, edit) => {
    const line = parentId ? await lineOf(sql, parentId) : [];
    for (const above of line) if (above.status === "done") edit.set(above, REOPENED);
    const listNames = checked.flatMap(({ list }) => list ?? []);
    const listIds = await findOrCreateLists(core, sql, listNames);
    const tagIdsOf = await tagFinder(
      core,
      sql,
      checked.flatMap(({ tags }) => tags)
    );
    let position = await nextPosition(sql);
    for (const { list, tags, ...fields } of checked) {
      const listId = (list ? listIds.get(list) : line[0]?.listId) ?? null;
      const row = buildTaskRow(core, { ...fields, parentId: parentId ?? null, listId, position: position++ });
      edit.add(row);
      for (const tagId of tagIdsOf(tags)) edit.tag(row.id, tagId);
    }
  });
}

/** Stores the fields given. A title is taken as it is: only the task sheet reads dates out of one. */
export async function updateTask(core: Core, id: string, input: Partial<TaskValues>) {
  const { list, tags, ...fields } = parseInput(changesRule, input);
  await core.db.write(async (sql) => {
    const task = await liveTask(sql, id);
    const changes = { ...fields, ...scheduleChanges(task, fields, dayOf(core.now())) };
    await sql
      .update(tasks)
      .set({ ...changes, searchText: searchTextOf({ ...task, ...fields }) })
      .where(eq(tasks.id, id));
    if (list !== undefined) {
      const listId = list && (await findOrCreateLists(core, sql, [list])).get(list);
      const family = [id, ...(await descendantsOf(sql, [id])).map((below) => below.id)];
      await sql.update(tasks).set({ listId }).where(isAmong(tasks.id, family));
    }
    if (tags) {
      await sql.delete(taskTags).where(eq(taskTags.taskId, id));
      const tagIdsOf = await tagFinder(core, sql, tags);
      await insertMany(
        sql,
        taskTags,
        tagIdsOf(tags).map((tagId) => ({ taskId: id, tagId }))
      );
    }
  });
}

function checkNew(core: Core, input: NewTask, place: string) {
  try {
    const values = parseInput(taskRule, { ...BLANK_TASK, ...input });
    const today = dayOf(core.now());
    if (values.dueDate) return values;
    if (values.repeatRule)
      return { ...values, ...possible(withRepeat({ ...values, repeatStart: null }, values, today)) };
    if (values.reminder && !values.dueTime) throw new InputError({ dueDate: "Choose a date for the reminder." });
    return { ...values, dueDate: values.dueTime && today };
  } catch (error) {
    // A fault in a pasted line, or in a part that has no field of its own, is shown under the words that caused it.
    const isTyped = error instanceof InputError && (place || !Object.keys(error.fields).every(hasOwnField));
    throw isTyped ? new InputError({ title: `${place}${error.message}` }) : error;
  }
}

const hasOwnField = (path: string) => ["title", "notes", "dueDate"].includes(path);

function scheduleChanges(task: Task, fields: Partial<Task>, today: string): Partial<Task> {
  const edited = { ...task, ...fields };
  const unsnoozed = { snoozedUntil: null };
  if (fields.dueDate === null) return { ...NO_DEADLINE, ...unsnoozed, movedFrom: null };
  if (fields.repeatRule !== undefined) {
    const dated = fields.dueDate ? { ...edited, repeatRule: null } : task;
    return { ...possible(withRepeat(dated, edited, today)), ...unsnoozed, movedFrom: null };
  }
  if (fields.dueDate && fields.dueDate !== task.dueDate) {
    return { repeatStart: task.repeatRule && fields.dueDate, ...unsnoozed, movedFrom: null };
  }
  if (fields.dueTime !== undefined) {
    const movedFrom = task.movedFrom && { ...task.movedFrom, dueTime: fields.dueTime };
    return { dueDate: task.dueDate ?? (fields.dueTime && today), ...unsnoozed, movedFrom };
  }
  if (fields.reminder && !edited.dueDate) throw new InputError({ dueDate: "Choose a date for the reminder." });
  return fields.reminder === false ? unsnoozed : {};
}

function possible(schedule: ReturnType<typeof withRepeat>) {
  if (schedule.repeatRule && !schedule.dueDate) throw new InputError({ repeatRule: "This repeat has no days left." });
  return schedule;
}

async function liveTask(sql: Sql, id: string) {
  const [task] = await liveTasks(sql, [id]);
  if (!task) throw new UserError("This task has been deleted.");
  return task;
}

/** A would-be parent, then the tasks above it. */
async function lineOf(sql: Sql, parentId: string) {
  const line = [await liveTask(sql, parentId), ...(await ancestorsOf(sql, [parentId]))];
  if (line.length > MAX_DEPTH) throw new UserError(`Subtasks can go ${MAX_DEPTH} levels deep.`);
  return line;
}

/** Creates the missing tags, and gives a function from some of their names to their distinct ids. */
async function tagFinder(core: Core, sql: Sql, allNames: string[]) {
  const ids = await findOrCreateTags(core, sql, allNames);
  return (names: string[]) => [...new Set(names.flatMap((name) => ids.get(name) ?? []))];
}
