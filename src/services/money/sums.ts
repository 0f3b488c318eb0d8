import { sql as fragment, type SQLWrapper } from "drizzle-orm";

/** SQLite adds integers exactly. The sum comes back as text, because a JavaScript number could round it. */
export function exactSum(minor: SQLWrapper) {
  return fragment`cast(coalesce(sum(${minor}), 0) as text)`.mapWith(BigInt);
}
