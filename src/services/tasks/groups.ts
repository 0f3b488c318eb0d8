import { sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { tags, taskLists } from "../database/schema";
import { OPEN_TASKS } from "./listedTasks";

export type Groups = Awaited<ReturnType<typeof readGroups>>;

/** Every list and tag, by name. */
export function readGroups(core: Core) {
  const byName = fragment`name collate nocase`;
  return core.db.read(async (sql) => ({
    lists: await sql.select().from(taskLists).orderBy(byName),
    tags: await sql.select().from(tags).orderBy(byName)
  }));
}

/** Open tasks by the id of each list and tag that has any. */
export function countByGroup(core: Core) {
  return core.db.read(async (sql) =>
    Object.fromEntries(
      await sql.values<[string, number]>(fragment`
        select list_id, count(*) from ${OPEN_TASKS} and list_id is not null
          and (parent_id is null or due_date is not null) group by list_id
        union all
        select tag_id, count(*) from task_tags cross join tasks on id = task_id
          where status = 'open' and deleted_at is null group by tag_id`)
    )
  );
}
