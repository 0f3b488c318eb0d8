import type { Task } from "../database/schema";
import { dayLabel, timeLabel } from "../dateLabels";
import { countOf, joinCaption } from "../text";
import type { Deadline } from "./deadlines";
import type { SectionKey } from "./sections";

export const SECTION_TITLES: Record<SectionKey, string> = {
  overdue: "Overdue",
  today: "Today",
  upcoming: "Upcoming",
  noDate: "No date",
  done: "Done"
};

export const PRIORITY_NAMES: Record<Task["priority"], string> = { low: "Low", med: "Medium", high: "High" };

export const LEAD_UNITS = { week: 7 * 24 * 60, day: 24 * 60, hour: 60, minute: 1 };

export function deadlineLabel({ dueDate, dueTime }: Deadline, today: string) {
  if (!dueDate) return "";
  return dueTime ? `${dayLabel(dueDate, today)}, ${timeLabel(dueTime)}` : dayLabel(dueDate, today);
}

/** The line under the tab's title. A space keeps its place while the counts are unknown. */
export function summaryLabel(counts?: { today: number; open: number } | null) {
  if (!counts) return "\u00a0";
  if (counts.open === 0) return "Nothing waiting";
  return joinCaption(
    counts.today > 0 && `${counts.today.toLocaleString()} for today`,
    `${counts.open.toLocaleString()} open`
  );
}

export function leadLabel(minutes: number) {
  if (minutes === 0) return "When due";
  const [unit = "minute", length = 1] = Object.entries(LEAD_UNITS).find(([, size]) => minutes % size === 0) ?? [];
  return `${countOf(minutes / length, unit)} before`;
}

/** "24:59", rounded up so that it reads 0:00 only at the end. */
export function countdownLabel(ms: number) {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
