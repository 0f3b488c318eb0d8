import { useMemo } from "react";

import type { Core } from "../../services/core";
import type { Task, TaskList } from "../../services/database/schema";
import { dayLabel } from "../../services/dateLabels";
import { dayOf } from "../../services/dates";
import { undoChange, type TaskChange } from "../../services/tasks/changes";
import { completeTasks, reopenTask, skipOccurrence } from "../../services/tasks/completion";
import { restoreTask } from "../../services/tasks/deleted";
import {
  deleteTasks,
  detachSubtask,
  duplicateTask,
  moveTasks,
  reprioritiseTasks,
  rescheduleTasks
} from "../../services/tasks/handling";
import { PRIORITY_NAMES } from "../../services/tasks/labels";
import { countOf } from "../../services/text";
import { offerUndo } from "../feedback";
import { useCore } from "../useCore";
import { paintTick } from "./ticks";

/** What can be done to tasks from any screen. Each says what happened, and offers to undo it. */
export function useTaskActions() {
  const core = useCore();
  return useMemo(() => actionsFor(core), [core]);
}

function actionsFor(core: Core) {
  const day = (date: string) => dayLabel(date, dayOf(core.now()));
  const subject = (ids: string[]) => (ids.length === 1 ? "Task" : countOf(ids.length, "task"));

  function report(message: string, { change }: { change: TaskChange }) {
    offerUndo(message, () => undoChange(core, change));
  }

  async function complete(ids: string[]) {
    const result = await completeTasks(core, ids);
    const next = ids.length === 1 && result.nextDate;
    report(next ? `Done. Next: ${day(next)}` : `${subject(ids)} done`, result);
  }

  return {
    complete,
    toggle: ({ id, status }: Pick<Task, "id" | "status">) =>
      paintTick(core, id, status === "open", async () =>
        status === "open" ? complete([id]) : report("Task reopened", await reopenTask(core, id))
      ),
    async skip(id: string) {
      const result = await skipOccurrence(core, id);
      report(`Skipped. Next: ${day(result.nextDate)}`, result);
    },
    reschedule: async (ids: string[], date: string | null) =>
      report(`${subject(ids)} moved to ${date ? day(date) : "No date"}`, await rescheduleTasks(core, ids, date)),
    reprioritise: async (ids: string[], priority: Task["priority"]) =>
      report(`Priority set to ${PRIORITY_NAMES[priority]}`, await reprioritiseTasks(core, ids, priority)),
    move: async (ids: string[], list: Pick<TaskList, "id" | "name"> | null) =>
      report(`${subject(ids)} moved to ${list?.name ?? "no list"}`, await moveTasks(core, ids, list?.id ?? null)),
    duplicate: async (id: string) => report("Task duplicated", await duplicateTask(core, id)),
    detach: async (id: string) => report("It is now a task of its own", await detachSubtask(core, id)),
    remove: async (ids: string[]) => report(`${subject(ids)} deleted`, await deleteTasks(core, ids)),
    restore: async (id: string) => report("Task restored", await restoreTask(core, id))
  };
}
