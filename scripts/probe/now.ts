import { parseArgs } from "node:util";

import { UserError } from "../../src/services/errors";

/** The moment given with --now, or the present one, and the other arguments. */
export function readNow(args: string[]) {
  const { values, positionals } = parseArgs({ args, options: { now: { type: "string" } }, allowPositionals: true });
  const now = values.now === undefined ? new Date() : new Date(values.now);
  if (Number.isNaN(now.getTime())) throw new UserError("Write --now like 2027-01-06T10:00.");
  return { now, positionals };
}
