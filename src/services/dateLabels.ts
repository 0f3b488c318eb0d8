import { daysBetween } from "./dates";

const NEARBY_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

const shortDay = wallClockFormat({ weekday: "short", day: "numeric", month: "short" });
const datedDay = wallClockFormat({ day: "numeric", month: "short", year: "numeric" });
const longDay = wallClockFormat({ weekday: "long", day: "numeric", month: "long" });
const fullDay = wallClockFormat({ weekday: "long", day: "numeric", month: "long", year: "numeric" });
const monthAndYear = wallClockFormat({ month: "long", year: "numeric" });
const clock = wallClockFormat({ hour: "numeric", minute: "2-digit" });
const weekdays = {
  narrow: wallClockFormat({ weekday: "narrow" }),
  short: wallClockFormat({ weekday: "short" }),
  long: wallClockFormat({ weekday: "long" })
};

/** "Today", "Tomorrow", "Fri, Jan 8", or with the year when it is another one. */
export function dayLabel(day: string, today: string) {
  return NEARBY_DAYS[daysBetween(today, day)] ?? (day.slice(0, 4) === today.slice(0, 4) ? shortDay : datedDay)(day);
}

export const dateLabel = (day: string) => datedDay(day);
export const longDayLabel = (day: string) => longDay(day);
export const fullDayLabel = (day: string) => fullDay(day);
export const monthLabel = (month: string) => monthAndYear(`${month}-01`);
export const timeLabel = (time: string) => clock("2023-01-01", time);

/** `weekday` is 0 for Sunday, as 1 January 2023 was. */
export function weekdayLabel(weekday: number, width: keyof typeof weekdays = "short") {
  return weekdays[width](`2023-01-0${weekday + 1}`);
}

export function usesTwelveHours() {
  return !/13/.test(timeLabel("13:00"));
}

/** Formats through UTC, so a formatter made before a change of time zone stays right. */
function wallClockFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (day: string, time = "12:00") => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
    return format.format(new Date(`${day}T${time}Z`));
  };
}
