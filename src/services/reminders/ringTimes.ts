import { dayOf, momentOf, shiftDay, timeOf } from "../dates";
import type { Settings } from "../settings/settings";

const DAY_MINUTES = 24 * 60;

/** Whole days are counted on the calendar, so "a day before" keeps its time across a clock change. */
export function ringTime(day: string, time: string, leadMinutes: number) {
  const days = Math.floor(leadMinutes / DAY_MINUTES);
  return momentOf(days ? shiftDay(day, -days) : day, time).getTime() - (leadMinutes % DAY_MINUTES) * 60_000;
}

/** Quiet hours delay a reminder to their end. They may run past midnight. */
export function afterQuietHours(at: number, quiet: Settings["quietHours"]) {
  if (!quiet) return at;
  const { from, to } = quiet;
  const moment = new Date(at);
  const time = timeOf(moment);
  const isQuiet = from <= to ? time >= from && time < to : time >= from || time < to;
  if (!isQuiet) return at;
  return momentOf(shiftDay(dayOf(moment), time < to ? 0 : 1), to).getTime();
}
