import type { ZodType } from "zod";

/** A refusal whose message is written for the user. */
export class UserError extends Error {}

/** Bad input, with a message for each field. Nested fields are named like "items.0.qty". */
export class InputError extends UserError {
  constructor(readonly fields: Record<string, string>) {
    super(Object.values(fields)[0]);
  }
}

export function parseInput<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join(".")] ??= issue.message;
  throw new InputError(fields);
}

export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isStorageFull(error)) return "This device is out of storage. Free some space, then try again.";
  return "That didn't work, and nothing was changed. Please try again.";
}

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    /QuotaExceeded|ENOSPC|SQLITE_FULL|disk is full|no space left|enough space/i.test(
      `${error.name} ${error.message}`
    ) || isStorageFull(error.cause)
  );
}
