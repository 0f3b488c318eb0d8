import { and, isNull, sql as fragment } from "drizzle-orm";

import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { tasks, type Task } from "../database/schema";

/** The tasks with these ids that are not deleted, in their dragged order. */
export function liveTasks(sql: Sql, ids: readonly string[]) {
  return sql
    .select()
    .from(tasks)
    .where(and(isAmong(tasks.id, ids), isNull(tasks.deletedAt)))
    .orderBy(tasks.position);
}

/** Everything below these tasks, deleted or not, in dragged order. */
export function descendantsOf(sql: Sql, ids: readonly string[]) {
  const below = fragment`with recursive below(id) as (
    select id from tasks where ${isAmong(tasks.parentId, ids)}
    union select child.id from tasks child join below on child.parent_id = below.id) select id from below`;
  return sql
    .select()
    .from(tasks)
    .where(fragment`${tasks.id} in (${below})`)
    .orderBy(tasks.position);
}

/** Everything above these tasks, in no order. */
export function ancestorsOf(sql: Sql, ids: readonly string[]) {
  const above = fragment`with recursive above(id) as (
    select parent_id from tasks where ${isAmong(tasks.id, ids)}
    union select parent.parent_id from tasks parent join above on parent.id = above.id) select id from above`;
  return sql
    .select()
    .from(tasks)
    .where(fragment`${tasks.id} in (${above})`);
}

/** Gives a function that lists what lies below a task, each parent before its children. */
export function outlineOf(descendants: Task[]) {
  const children = new Map<string | null, Task[]>();
  for (const task of descendants) {
    const siblings = children.get(task.parentId) ?? [];
    children.set(task.parentId, siblings);
    siblings.push(task);
  }
  return function below(id: string, depth = 0): (Task & { depth: number })[] {
    return (children.get(id) ?? []).flatMap((child) => [{ ...child, depth }, ...below(child.id, depth + 1)]);
  };
}

/** The live tasks among `ids` that are not below another of them, each with its live subtasks of every level. */
export async function familiesOf(sql: Sql, ids: readonly string[]) {
  const descendants = (await descendantsOf(sql, ids)).filter(({ deletedAt }) => deletedAt === null);
  const below = outlineOf(descendants);
  const nested = new Set(descendants.map(({ id }) => id));
  return (await liveTasks(sql, ids))
    .filter(({ id }) => !nested.has(id))
    .map((task) => ({ task, subtasks: below(task.id) }));
}
