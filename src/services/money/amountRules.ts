import { z } from "zod";

import { parseAmount } from "./amounts";
import type { Reading } from "./decimals";

/** Text that `read` turns into a number, or into the field's message. */
export function readingRule(read: (typed: string) => Reading) {
  return z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (value !== undefined) return value;
    context.addIssue({ code: "custom", message: problem });
    return z.NEVER;
  });
}

export function amountRule(currency: string) {
  return readingRule((typed) => parseAmount(typed, currency));
}
