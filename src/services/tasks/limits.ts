export const MAX_TITLE = 200;
export const MAX_NOTES = 20_000;
export const MAX_GROUP_NAME = 60;
export const MAX_REMINDERS = 10;
export const MAX_LEAD_MINUTES = 52 * 7 * 24 * 60;
export const MAX_PASTED_TASKS = 500;

/** Levels of subtasks under a top-level task. */
export const MAX_DEPTH = 5;

export const DAYS_KEPT_AFTER_DELETE = 30;
