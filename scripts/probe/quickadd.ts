import { createInterface } from "node:readline";

import { parseQuickAdd } from "../../src/services/quickAdd/quickAdd";
import { readNow } from "./now";

export async function* run(args: string[]) {
  const { now } = readNow(args);
  for await (const line of createInterface({ input: process.stdin })) {
    const { title, date, time, priority, repeat, list, tags } = parseQuickAdd(line, { now, dayFirst: false });
    yield { title, date, time, priority, repeat, list, tags };
  }
}
