import { addMonths } from "date-fns/addMonths";

import { dayOf, daysBetween, lastDayOf, momentOf, monthOf, shiftDay, shiftMonth, weekdayOf } from "../dates";
import { isRealDay } from "../repeat/dayNumbers";
import type { RepeatUnit } from "../repeat/rule";
import { form, matchAt, readForms, wordsAt, type Calendar, type Reading } from "./forms";
import {
  AMOUNT,
  DAY_OF_MONTH,
  DAY_PART,
  LONG_WEEKDAY,
  MONTH,
  ORDINAL,
  readLength,
  readMonth,
  readNumber,
  readWeekday,
  SHORT_WEEKDAY,
  UNIT,
  WEEKDAY
} from "./vocabulary";

/** `dayPart` is "morning", "afternoon", "evening" or "night". */
export type NamedDay = { day: string; dayPart?: string };

const TOMORROW = "tomm?orr?ow|tmrw?|tmw|2moro";
const YEAR = "(?:,? (20\\d\\d))?";
const ON_WEEKDAY = `(?:${WEEKDAY},? )?`;
/** In "chapter 3 Jan 20" the month goes with the number after it. */
const NO_SECOND_DAY = "(?! \\d\\d?(?:st|nd|rd|th)?(?:$|,|\\s(?![ap]m\\b)))";
const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
const TRAILING_DAY_PART = wordsAt(` (?:in the |at )?(${DAY_PART})`);

const FORMS = [
  form("sure", `today|tonight|tonite|later today`, (_, { today }) => today),
  form("plain", `this(?= ${DAY_PART})|eod|(?:the )?end of (?:the )?day`, (_, { today }) => today),
  form("sure", TOMORROW, (_, { today }) => shiftDay(today, 1)),
  form("sure", `(?:the )?day after (?:${TOMORROW})`, (_, { today }) => shiftDay(today, 2)),
  form("led", "yesterday", (_, { today }) => shiftDay(today, -1)),

  form("plain", `(?:(?:this )?coming )?(${LONG_WEEKDAY})`, ([name = ""], { today }) => weekdayAfter(today, name)),
  form("weak", `(${SHORT_WEEKDAY})\\.?`, ([name = ""], { today }) => weekdayAfter(today, name)),
  form("plain", `this (${WEEKDAY})|(${WEEKDAY}) this week`, (names, { today }) =>
    weekdayAfter(shiftDay(today, -1), names.join(""))
  ),
  form("plain", `next (?:week (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week`, (names, { today }) =>
    weekdayFrom(nextMonday(today), readWeekday(names.join("")))
  ),
  form("plain", "next week", (_, { today }) => nextMonday(today)),
  form("plain", "next (month|year)", ([unit = ""], { today }) => addLength(today, readLength("", unit))),
  form("plain", "this weekend|(?:on|at|over) the weekend", (_, { today }) =>
    weekdayOf(today) === 0 ? today : weekdayFrom(today, SATURDAY)
  ),
  form("plain", "next weekend", (_, { today }) => weekdayFrom(nextMonday(today), SATURDAY)),
  form("plain", "(?:the )?end of (?:the |this |(next) )?(week|month|year)", ([next, unit = ""], { today }) =>
    endOf(unit, next ? addLength(today, readLength("", unit)) : today)
  ),
  form("plain", `(?:the )?end of (${MONTH})`, ([month = ""], calendar) => onDate(calendar, readMonth(month), -1)),

  form("plain", `(?:in|within) (${AMOUNT}) (${UNIT})(?:['’]? time)?`, ([amount = "", unit = ""], { today }) =>
    addLength(today, readLength(amount, unit))
  ),
  form(
    "sure",
    `(?:in )?(${AMOUNT}) (${UNIT}) from (?:now|today|(${TOMORROW})|(${WEEKDAY}))`,
    ([amount = "", unit = "", tomorrow, weekday], { today }) =>
      addLength(weekday ? weekdayAfter(today, weekday) : shiftDay(today, tomorrow ? 1 : 0), readLength(amount, unit))
  ),

  form(
    "plain",
    `${ON_WEEKDAY}(${MONTH}) ?(?:the )?(${ORDINAL}|\\d\\d?|first)(?! [ap]m\\b)${YEAR}`,
    ([month = "", day = "", year], at) => onDate(at, readMonth(month), readNumber(day), year)
  ),
  form(
    "plain",
    `${ON_WEEKDAY}(?:the )?(?:(${DAY_OF_MONTH})(?: day)? of |(${ORDINAL}|\\d\\d?)(?:-| ?))(${MONTH})${NO_SECOND_DAY}(?:(?:-|,? )(20\\d\\d))?`,
    ([place, day = "", month = "", year], at) => onDate(at, readMonth(month), readNumber(place || day), year)
  ),
  form("led", `the (${ORDINAL}|first)|(${ORDINAL})`, (days, { today }) =>
    dayOfMonthFrom(today, readNumber(days.join("")))
  ),
  form("plain", `(?:the )?(${DAY_OF_MONTH})(?: day)? of (?:the|this|(next)) month`, ([day = "", next], { today }) =>
    dayOfMonthFrom(next ? `${shiftMonth(monthOf(today), 1)}-01` : today, readNumber(day))
  ),
  // "Friday the 13th" is a film, unless the coming 13th is a Friday.
  form("plain", `(${WEEKDAY}),? (?:the )?(${ORDINAL})`, ([weekday = "", date = ""], { today }) => {
    const day = dayOfMonthFrom(today, readNumber(date));
    return day && weekdayOf(day) === readWeekday(weekday) ? day : null;
  }),

  form("plain", "(20\\d\\d)([-/.])(\\d\\d?)\\2(\\d\\d?)", ([year, , month, day], at) =>
    onDate(at, Number(month), Number(day), year)
  ),
  form("plain", `${ON_WEEKDAY}(\\d\\d?)([-/.])(\\d\\d?)\\2(20\\d\\d)`, ([a, , b, year], at) =>
    numericDate(at, a, b, year)
  ),
  form("plain", `${ON_WEEKDAY}(\\d\\d?)/(\\d\\d?)/(\\d\\d)`, ([a, b, year], at) => numericDate(at, a, b, `20${year}`)),
  form("plain", `${WEEKDAY},? (\\d\\d?)/(\\d\\d?)`, ([a, b], at) => numericDate(at, a, b)),
  form("weak", "(\\d\\d?)/(\\d\\d?)", ([a, b], at) => numericDate(at, a, b))
];

export function readDay(text: string, at: number, calendar: Calendar): Reading<NamedDay> | null {
  const reading = readForms(FORMS, text, at, calendar);
  if (!reading) return null;
  const part = matchAt(TRAILING_DAY_PART, text, reading.end);
  return { ...reading, value: { day: reading.value, dayPart: part?.groups[0] }, end: part?.end ?? reading.end };
}

export function addLength(day: string, { unit, interval }: { unit: RepeatUnit; interval: number }) {
  if (unit === "day" || unit === "week") return shiftDay(day, interval * (unit === "week" ? 7 : 1));
  return dayOf(addMonths(momentOf(day), interval * (unit === "year" ? 12 : 1)));
}

const weekdayFrom = (day: string, weekday: number) => shiftDay(day, (weekday - weekdayOf(day) + 7) % 7);
const weekdayAfter = (day: string, name: string) => weekdayFrom(shiftDay(day, 1), readWeekday(name));
const nextMonday = (today: string) => weekdayFrom(shiftDay(today, 1), MONDAY);
const twoDigits = (value: number) => String(value).padStart(2, "0");

function endOf(unit: string, day: string) {
  if (unit === "week") return weekdayFrom(day, FRIDAY);
  return unit === "month" ? lastDayOf(monthOf(day)) : `${day.slice(0, 4)}-12-31`;
}

function dayInMonth(month: string, date: number) {
  if (!isRealDay(`${month}-01`)) return null;
  const day = date === -1 ? lastDayOf(month) : `${month}-${twoDigits(date)}`;
  return isRealDay(day) ? day : null;
}

function dayOfMonthFrom(from: string, date: number) {
  const days = [0, 1, 2].map((ahead) => dayInMonth(shiftMonth(monthOf(from), ahead), date));
  return days.find((day) => day && day >= from) ?? null;
}

function onDate({ today, nearestYear }: Calendar, month: number, date: number, year?: string) {
  if (year) return dayInMonth(`${year}-${twoDigits(month)}`, date);
  const thisYear = Number(today.slice(0, 4));
  // Far enough to reach the next 29 February.
  const days = [-1, 0, 1, 2, 3, 4].flatMap(
    (ahead) => dayInMonth(`${thisYear + ahead}-${twoDigits(month)}`, date) ?? []
  );
  if (!nearestYear) return days.find((day) => day >= today) ?? null;
  return days.sort((a, b) => Math.abs(daysBetween(today, a)) - Math.abs(daysBetween(today, b)))[0] ?? null;
}

/** In the locale's order. With a year, a date that only works the other way round is not in doubt either. */
function numericDate(calendar: Calendar, first = "", second = "", year?: string) {
  const [month, date] = calendar.dayFirst ? [Number(second), Number(first)] : [Number(first), Number(second)];
  return onDate(calendar, month, date, year) ?? (year ? onDate(calendar, date, month, year) : null);
}
