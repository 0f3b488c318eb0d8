export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_TASKS = 50_000;
export const DAYS_TO_UNDO = 7;
