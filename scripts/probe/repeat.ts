// Lines of {rule, start} on standard input. For each, the due dates that ticking a stored task on time leads to.
import { createInterface } from "node:readline";

import { completeTask } from "../../src/services/tasks/completion";
import { createTask } from "../../src/services/tasks/editing";
import { UserError } from "../../src/services/errors";
import { openNodeCore } from "../../src/test/nodeCore";

const TICKS = 4;

export async function* run() {
  const core = await openNodeCore();
  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    const { rule, start } = JSON.parse(line) ?? {};
    if (!rule || !start) throw new UserError(`Expected {"rule", "start"}, not ${line}`);
    const id = await createTask(core, { title: "Repeating task", repeatRule: rule, dueDate: start });
    const dates: string[] = [];
    while (dates.length < TICKS) {
      core.setNow(`${dates.at(-1) ?? start}T12:00`);
      const { nextDate } = await completeTask(core, id);
      if (!nextDate) break;
      dates.push(nextDate);
    }
    yield dates;
  }
}
