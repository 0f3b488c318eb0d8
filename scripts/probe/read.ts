import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { dayOf } from "../../src/services/dates";
import { UserError } from "../../src/services/errors";
import { receiptDetails } from "../../src/services/recognition/receipt/details";
import { plainText } from "../../src/services/recognition/rows";
import { openNodeReader } from "../../src/test/nodeReader";

export async function* run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    options: { "day-first": { type: "boolean" } },
    allowPositionals: true
  });
  if (positionals.length === 0) throw new UserError("Usage: probe read [--day-first] IMAGE...");
  const reader = await openNodeReader();
  for (const file of positionals) {
    const image = await readFile(file);
    const start = performance.now();
    const lines = await reader.read(image).catch((error: Error) => {
      throw new UserError(`${file}: ${error.message}`);
    });
    const details = receiptDetails(lines, values["day-first"] ?? false, dayOf(new Date()));
    yield { file, text: plainText(lines), ...details, ms: Math.round(performance.now() - start) };
  }
}
