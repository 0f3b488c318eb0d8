import type { Core } from "../core";
import { dayOf } from "../dates";
import { UserError } from "../errors";
import { createPacer } from "../pacing";
import { CALENDAR_HEAD, CALENDAR_TAIL, calendarEntry } from "./formats/calendarExport";
import { CSV_HEAD, csvRow } from "./formats/ownCsv";
import { readOutgoing } from "./outgoing";

export type ExportFormat = "ics" | "csv";

export async function exportTasks(core: Core, extension: ExportFormat, reminderTime: string) {
  const tasks = await readOutgoing(core);
  if (tasks.length === 0) throw new UserError("There are no tasks to export yet.");
  const isCsv = extension === "csv";
  const now = core.now();
  const parts = [isCsv ? CSV_HEAD : CALENDAR_HEAD];
  const breathe = createPacer();
  for (const task of tasks) {
    parts.push(isCsv ? csvRow(task) : calendarEntry(task, now, reminderTime));
    await breathe();
  }
  if (!isCsv) parts.push(CALENDAR_TAIL);
  const bytes = new TextEncoder().encode(parts.join(""));
  return { name: `Tasks ${dayOf(now)}`, mime: isCsv ? "text/csv" : "text/calendar", extension, bytes };
}
