import type { Task } from "../database/schema";

/** What the task sheet and the task's own screen edit. The list and tags go by name, and are created when new. */
export type TaskValues = Pick<
  Task,
  "title" | "notes" | "dueDate" | "dueTime" | "priority" | "reminder" | "reminderLeads" | "repeatRule" | "repeatFrom"
> & { list: string | null; tags: string[] };

export const BLANK_TASK: TaskValues = {
  title: "",
  notes: "",
  dueDate: null,
  dueTime: null,
  priority: "low",
  reminder: false,
  reminderLeads: [0],
  repeatRule: null,
  repeatFrom: "due",
  list: null,
  tags: []
};
