// Days are "YYYY-MM-DD", months "YYYY-MM" and times "HH:MM", all on the wall clock.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";

export type WeekStart = "mon" | "sun";

export const dayOf = (moment: Date) => lightFormat(moment, "yyyy-MM-dd");
export const timeOf = (moment: Date) => lightFormat(moment, "HH:mm");
export const monthOf = (day: string) => day.slice(0, 7);

/** The instant at which the device's clock shows this day and time. */
export function momentOf(day: string, time = "12:00") {
  return new Date(`${day}T${time}`);
}

export const shiftDay = (day: string, days: number) => dayOf(addDays(momentOf(day), days));
export const shiftMonth = (month: string, months: number) => monthOf(dayOf(addMonths(momentOf(`${month}-01`), months)));
export const daysBetween = (from: string, to: string) => differenceInCalendarDays(momentOf(to), momentOf(from));
export const lastDayOf = (month: string) => `${month}-${getDaysInMonth(momentOf(`${month}-01`))}`;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day: string) => momentOf(day).getDay();

export function weekdaysFrom(weekStart: WeekStart) {
  return weekStart === "mon" ? [1, 2, 3, 4, 5, 6, 0] : [0, 1, 2, 3, 4, 5, 6];
}

/** A month as calendar rows, with null in the cells that belong to its neighbours. */
export function weeksOf(month: string, weekStart: WeekStart) {
  const first = `${month}-01`;
  const lead = weekdaysFrom(weekStart).indexOf(weekdayOf(first));
  const length = getDaysInMonth(momentOf(first));
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => {
      const date = week * 7 + column - lead + 1;
      return date >= 1 && date <= length ? `${month}-${String(date).padStart(2, "0")}` : null;
    })
  );
}
