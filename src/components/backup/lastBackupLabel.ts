import { dayLabel, timeLabel } from "../../services/dateLabels";
import { dayOf, timeOf } from "../../services/dates";

export function lastBackupLabel(lastAt: number | null | undefined, today: string) {
  if (lastAt === undefined) return " ";
  if (lastAt === null) return "No backup made yet";
  const moment = new Date(lastAt);
  return `Last backup: ${dayLabel(dayOf(moment), today)}, ${timeLabel(timeOf(moment))}`;
}
