// Plain SQL: these run at the tab's first paint, and lean on indexes that only literal conditions can use.
import { sql as fragment, type SQL } from "drizzle-orm";

import type { Sql } from "../database/database";
import type { Task } from "../database/schema";

/** What a row shows of a task. */
export type ListedTask = Pick<
  Task,
  "id" | "title" | "dueDate" | "dueTime" | "priority" | "status" | "completedAt" | "deletedAt"
> & {
  excerpt: string;
  reminder: 0 | 1;
  repeats: 0 | 1;
  parentTitle: string | null;
  list: { name: string; color: string } | null;
  tags: string[];
  subtasks: number;
  subtasksDone: number;
  attachments: number;
};

export const OPEN_TASKS = fragment.raw("tasks indexed by tasks_open where status = 'open' and deleted_at is null");
export const DONE_TASKS = fragment.raw("tasks indexed by tasks_done where status = 'done' and deleted_at is null");

const RANK = "case priority when 'high' then 0 when 'med' then 1 else 2 end";

export const ORDERS = {
  deadline: fragment.raw(`due_date, due_time is null, due_time, ${RANK}, position`),
  priority: fragment.raw(`${RANK}, due_date, due_time is null, due_time, position`),
  manual: fragment.raw("position"),
  latestDone: fragment.raw("completed_at desc")
};

const LISTED_TASK = fragment.raw(`json_object(
  'id', t.id, 'title', t.title, 'dueDate', t.due_date, 'dueTime', t.due_time, 'priority', t.priority,
  'status', t.status, 'completedAt', t.completed_at, 'deletedAt', t.deleted_at,
  'excerpt', substr(t.notes, 1, 100), 'reminder', t.reminder, 'repeats', t.repeat_rule is not null,
  'parentTitle', (select title from tasks where id = t.parent_id),
  'list', json((select json_object('name', name, 'color', color) from task_lists where id = t.list_id)),
  'tags', json((select json_group_array(name) from task_tags join tags on id = tag_id where task_id = t.id)),
  'subtasks', (select count(*) from tasks where parent_id = t.id and +deleted_at is t.deleted_at),
  'subtasksDone',
    (select count(*) from tasks where parent_id = t.id and +deleted_at is t.deleted_at and +status = 'done'),
  'attachments', (select count(*) from task_attachments where task_id = t.id))`);

/** The rowids of the first `limit` of `source`, marked as belonging to `part`. */
export function pick(part: string, source: SQL, order: SQL, limit: number) {
  return fragment`select ${part} as part, row from (select rowid as row from ${source} order by ${order} limit ${limit})`;
}

/** Reads the picks one after another until `limit` rows are found. Only those rows' details are looked up. */
export async function readPicked(sql: Sql, picks: SQL[], limit: number) {
  if (picks.length === 0) return [];
  const rows = await sql.values<[string, string]>(fragment`
    select part, ${LISTED_TASK}
    from (${fragment.join(picks, fragment` union all `)} limit ${limit}) cross join tasks t on t.rowid = row`);
  return rows.map(([part, json]) => ({ part, task: JSON.parse(json) as ListedTask }));
}

/** The same test as the Overdue section's. */
export function isOverdue(task: Pick<Task, "status" | "dueDate" | "dueTime">, today: string, time: string) {
  if (task.status !== "open" || !task.dueDate) return false;
  return task.dueDate < today || (task.dueDate === today && task.dueTime !== null && task.dueTime <= time);
}
