import { sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { DONE_TASKS, OPEN_TASKS, ORDERS, pick, readPicked } from "./listedTasks";

/** The tasks due on a day: the open ones, then the done. */
export function readDay(core: Core, day: string, limit: number) {
  const picks = [OPEN_TASKS, DONE_TASKS].map((source) =>
    pick(day, fragment`${source} and due_date = ${day}`, ORDERS.deadline, limit)
  );
  return core.db.read(async (sql) => (await readPicked(sql, picks, limit)).map(({ task }) => task));
}

/** How many open tasks are due on each day of a month that has any. */
export function countByDay(core: Core, month: string) {
  return core.db.read(async (sql) =>
    Object.fromEntries(
      await sql.values<[string, number]>(fragment`
        select due_date, count(*) from ${OPEN_TASKS} and due_date between ${`${month}-01`} and ${`${month}-31`}
        group by due_date`)
    )
  );
}

/** The first few open tasks due today, how many there are in all, and how many remain from earlier days. */
export function readToday(core: Core, today: string, limit: number) {
  const dueToday = fragment`${OPEN_TASKS} and due_date = ${today}`;
  return core.db.read(async (sql) => {
    const rows = await readPicked(sql, [pick(today, dueToday, ORDERS.deadline, limit)], limit);
    const [[count, earlier] = [0, 0]] = await sql.values<[number, number]>(fragment`
      select (select count(*) from ${dueToday}), (select count(*) from ${OPEN_TASKS} and due_date < ${today})`);
    return { tasks: rows.map(({ task }) => task), count, earlier };
  });
}
