import { and, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import type { Task } from "../database/schema";
import type { Settings } from "../settings/settings";
import { containsWords } from "../text";
import { DONE_TASKS, OPEN_TASKS, ORDERS, pick, readPicked, type ListedTask } from "./listedTasks";

export const SECTIONS = ["overdue", "today", "upcoming", "noDate", "done"] as const;

export type SectionKey = (typeof SECTIONS)[number];

export type TaskFilter = { search?: string; listId?: string; tagId?: string; priority?: Task["priority"] };

export type TaskView = TaskFilter & {
  today: string;
  time: string;
  sort: Settings["taskSort"];
  collapsed: SectionKey[];
};

/** `count` is null while searching: counting would read every task's text at each keystroke. */
export type TaskSection = { key: SectionKey; count: number | null; collapsed: boolean; tasks: ListedTask[] };

export function isFiltered({ search, listId, tagId, priority }: TaskFilter) {
  return Boolean(listId ?? tagId ?? priority ?? search?.trim());
}

/** The sections that hold anything, as far down as `limit` rows reach, with the view they were read for. */
export function readSections(core: Core, view: TaskView, limit: number) {
  const searching = Boolean(view.search?.trim());
  const shown = unfolded(view);
  return core.db.read(async (sql) => {
    const counting = SECTIONS.map((key) => fragment`(select count(*) from ${sourceOf(key, view)})`);
    const [counts] = searching ? [] : await sql.values<number[]>(fragment`select ${fragment.join(counting, COMMA)}`);
    const picks = shown.map((key) => pick(key, sourceOf(key, view), orderOf(key, view), limit));
    const rows = await readPicked(sql, picks, limit);
    const cutAt = rows.length < limit ? undefined : rows.at(-1)?.part;
    const sections = SECTIONS.slice(0, SECTIONS.findIndex((key) => key === cutAt) + 1 || undefined)
      .map((key, index): TaskSection => ({
        key,
        count: counts?.[index] ?? null,
        collapsed: !shown.includes(key),
        tasks: rows.filter(({ part }) => part === key).map(({ task }) => task)
      }))
      .filter(({ count, tasks }) => (count ?? tasks.length) > 0);
    const [overdue = 0, today = 0, upcoming = 0, noDate = 0] = counts ?? [];
    return { view, sections, counts: counts ? { today, open: overdue + today + upcoming + noDate } : null };
  });
}

/** Every task of these sections, or of all that are unfolded: not only the rows that are loaded. */
export function readSectionIds(core: Core, view: TaskView, keys = unfolded(view)) {
  return core.db.read(async (sql) => {
    const ids: string[] = [];
    for (const key of keys) {
      const rows = await sql.values<[string]>(fragment`select id from ${sourceOf(key, view)}`);
      for (const [id] of rows) ids.push(id);
    }
    return ids;
  });
}

const COMMA = fragment`, `;

/** A search looks in every section. */
function unfolded({ search, collapsed }: TaskView) {
  return SECTIONS.filter((key) => search?.trim() || !collapsed.includes(key));
}

function orderOf(key: SectionKey, { sort }: TaskView) {
  return key === "done" ? ORDERS.latestDone : ORDERS[sort];
}

function sourceOf(key: SectionKey, { today, time, search = "", listId, tagId, priority }: TaskView) {
  const when = {
    overdue: fragment`due_date <= ${today} and (due_date < ${today} or due_time <= ${time})`,
    today: fragment`due_date = ${today} and (due_time is null or due_time > ${time})`,
    upcoming: fragment`due_date > ${today}`,
    noDate: fragment`due_date is null`,
    done: undefined
  }[key];
  const sought = and(
    priority && fragment`priority = ${priority}`,
    tagId ? fragment`id in (select task_id from task_tags where tag_id = ${tagId})` : undefined,
    containsWords(fragment`search_text`, search)
  );
  // A subtask without a date stays inside its parent, unless it is being looked for.
  const shown = sought ?? fragment`(parent_id is null or due_date is not null)`;
  const conditions = and(when, listId ? fragment`list_id = ${listId}` : undefined, shown);
  const status = key === "done" ? "done" : "open";
  // With a tag it is quicker to start from its links. The + keeps SQLite off the sections' own indexes.
  if (tagId) return fragment`tasks where +status = ${status} and +deleted_at is null and ${conditions}`;
  return fragment`${status === "done" ? DONE_TASKS : OPEN_TASKS} and ${conditions}`;
}
