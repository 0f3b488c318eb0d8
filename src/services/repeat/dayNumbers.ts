// Days counted from 1 January 1970, so that no time zone or clock change can reach the arithmetic.
const DAY_MS = 86_400_000;

export const numberOfDay = (day: string) => Date.parse(`${day}T00:00:00Z`) / DAY_MS;
export const utcDateOf = (dayNumber: number) => new Date(dayNumber * DAY_MS);
export const dayOfNumber = (dayNumber: number) => utcDateOf(dayNumber).toISOString().slice(0, 10);

/** 0 for Sunday. */
export const weekdayOfNumber = (dayNumber: number) => (((dayNumber + 4) % 7) + 7) % 7;

/** Months are counted as year × 12 + month, with January as 0. */
export function monthOfNumber(dayNumber: number) {
  const date = utcDateOf(dayNumber);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export const firstOfMonth = (month: number) => Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;

export function isRealDay(day: string) {
  const dayNumber = /^[1-9]\d{3}-\d\d-\d\d$/.test(day) ? numberOfDay(day) : NaN;
  return !Number.isNaN(dayNumber) && dayOfNumber(dayNumber) === day;
}
