import { tasks } from "../services/database/schema";
import { dayOf, timeOf } from "../services/dates";
import { readTask } from "../services/tasks/details";
import { createTask } from "../services/tasks/editing";
import { readSections, type TaskView } from "../services/tasks/sections";
import type { TaskValues } from "../services/tasks/taskValues";
import { openNodeCore } from "./nodeCore";

/** A real database with shorthands for adding tasks and reading them as the Tasks tab does. */
export async function openTaskShelf(now?: string) {
  const core = await openNodeCore({ now });
  const view = (changes: Partial<TaskView> = {}): TaskView => ({
    today: dayOf(core.now()),
    time: timeOf(core.now()),
    sort: "deadline",
    collapsed: [],
    ...changes
  });
  return {
    core,
    view,
    add: (title: string, values?: Partial<TaskValues>, parentId?: string) =>
      createTask(core, { title, ...values }, parentId),
    get: (id: string) => readTask(core, id),
    rows: () => core.db.read((sql) => sql.select().from(tasks).orderBy(tasks.id)),
    /** Titles by section. */
    async shown(changes?: Partial<TaskView>, limit = 100) {
      const { sections } = await readSections(core, view(changes), limit);
      return Object.fromEntries(sections.map(({ key, tasks }) => [key, tasks.map(({ title }) => title)]));
    }
  };
}
