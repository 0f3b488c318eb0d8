import type { Task } from "../database/schema";
import { UserError } from "../errors";

export type Due = Pick<Task, "dueDate" | "dueTime">;

/** A task as a file gives it. Limits and missing pieces are settled later, in one place for every format. */
export type IncomingTask = Due &
  Pick<Task, "title" | "priority" | "repeatRule" | "repeatFrom" | "repeatStart" | "reminderLeads" | "completedAt"> & {
    paragraphs: string[];
    /** What has no place of its own here, as "Label: value". It goes into the notes. */
    leftovers: string[];
    done: boolean;
    createdAt: number | null;
    list: string | null;
    tags: string[];
    /** Its name within the file, by which subtasks point to it. */
    ref: string | null;
    parentRef: string | null;
    /** With its list and title, tells it from other tasks. Must not depend on the day or zone of the import. */
    mark: string;
  };

export type TextFile = { name: string; text: string };
export type Reader = { now: Date; dayFirst: boolean };

/** A file of another kind. It is passed over inside a zip, and refused when chosen by itself. */
export class NotTasksError extends UserError {}

export function incomingTask(fields: Partial<IncomingTask> & { title: string }): IncomingTask {
  return {
    paragraphs: [],
    leftovers: [],
    dueDate: null,
    dueTime: null,
    priority: "low",
    repeatRule: null,
    repeatFrom: "due",
    repeatStart: null,
    reminderLeads: [],
    done: false,
    completedAt: null,
    createdAt: null,
    list: null,
    tags: [],
    ref: null,
    parentRef: null,
    mark: "",
    ...fields
  };
}

export function keep(task: IncomingTask, label: string, value: string | null | undefined) {
  if (value?.trim()) task.leftovers.push(`${label}: ${value.trim()}`);
}

export function damaged({ name }: TextFile, cause: string) {
  return new UserError(`“${name}” is damaged or cut short: ${cause}. Export it again.`);
}
