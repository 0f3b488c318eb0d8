import { basename } from "node:path";

import { UserError } from "../../src/services/errors";
import { planImport, runImport } from "../../src/services/taskTransfer/importTasks";
import { readOutgoing } from "../../src/services/taskTransfer/outgoing";
import { nodeSource, openNodeCore } from "../../src/test/nodeCore";
import { readNow } from "./now";

export async function* run(args: string[]) {
  const { now, positionals } = readNow(args);
  if (positionals.length === 0) throw new UserError("Usage: probe import [--now 2027-01-06T10:00] FILE...");
  const core = await openNodeCore();
  core.setNow(now);
  const files = await Promise.all(
    positionals.map(async (path) => ({ ...(await nodeSource(path)), name: basename(path) }))
  );
  await runImport(core, await planImport(core, files, false));
  const tasks = await readOutgoing(core);
  const titles = new Map<string | null, string>(tasks.map(({ id, title }) => [id, title]));
  for (const { title, notes, dueDate, dueTime, status, priority, repeatRule, list, tags, parentId } of tasks) {
    const parent = titles.get(parentId) ?? null;
    yield {
      title,
      notes,
      date: dueDate,
      time: dueTime,
      done: status === "done",
      priority,
      repeat: repeatRule,
      list,
      tags,
      parent
    };
  }
}
