// rrule walks from a rule's first day, and on to the year 9999 when nothing matches. So it is asked for one month or
// year at a time, and the stepping from period to period, which can jump ahead and give up, is done here.
import { RRule } from "rrule";

import { dayOfNumber, firstOfMonth, monthOfNumber, numberOfDay, utcDateOf, weekdayOfNumber } from "./dayNumbers";
import { eachOf, formatRule, makeRule, namesDays, type Rule } from "./rule";

const LAST_DAY = numberOfDay("9998-12-31");
/** Longer than any real gap: 29 February falls on a given weekday every 28 years. */
const MOST_EMPTY_PERIODS = { day: 3000, week: 1500, month: 400, year: 60 };
const NEVER_AGAIN = 200_000;
const MONDAY = 1;

/** A month has one of 28 shapes, so this stays small. */
const offsetsByShape = new Map<string, number[]>();

/** The rule's days from `from` on, up to its end date. `start` sets the rhythm. The caller applies `count`. */
export function* occurrences(given: Rule, start: string, from: string): Generator<string> {
  const origin = numberOfDay(start);
  const rule = withDaysOfStart(given, origin);
  const earliest = Math.max(origin, numberOfDay(from));
  const latest = Math.min(LAST_DAY, rule.until ? numberOfDay(rule.until) : Infinity);
  const { periodOf, firstDayOf } = periodsOf(rule);
  let period = periodOf(origin) + Math.ceil((periodOf(earliest) - periodOf(origin)) / rule.interval) * rule.interval;
  for (let empty = 0; empty < MOST_EMPTY_PERIODS[rule.unit] && firstDayOf(period) <= latest; period += rule.interval) {
    const days = atPositions(rule, matchingDays(rule, firstDayOf(period), firstDayOf(period + 1) - 1));
    empty = days.length > 0 ? 0 : empty + 1;
    for (const day of days) if (day >= earliest && day <= latest) yield dayOfNumber(day);
  }
}

function withDaysOfStart(rule: Rule, origin: number): Rule {
  if (rule.unit === "day" || namesDays(rule)) return rule;
  if (rule.unit === "week") return { ...rule, weekdays: eachOf([weekdayOfNumber(origin)]) };
  const date = utcDateOf(origin);
  const months = rule.unit === "year" && rule.months.length === 0 ? [date.getUTCMonth() + 1] : rule.months;
  return { ...rule, months, monthDays: [date.getUTCDate()] };
}

function periodsOf({ unit, weekStart }: Rule) {
  if (unit === "month" || unit === "year") {
    const months = unit === "year" ? 12 : 1;
    return {
      periodOf: (day: number) => Math.floor(monthOfNumber(day) / months),
      firstDayOf: (period: number) => firstOfMonth(period * months)
    };
  }
  const days = unit === "week" ? 7 : 1;
  const zero = (weekStart ?? MONDAY) - weekdayOfNumber(0);
  return {
    periodOf: (day: number) => Math.floor((day - zero) / days),
    firstDayOf: (period: number) => period * days + zero
  };
}

function atPositions({ positions }: Rule, days: number[]) {
  if (positions.length === 0) return days;
  return days.filter((_, index) => positions.includes(index + 1) || positions.includes(index - days.length));
}

function matchingDays(rule: Rule, first: number, last: number) {
  if (countsWithinYear(rule)) return expand(rule, first).map((offset) => first + offset);
  const days: number[] = [];
  for (let month = monthOfNumber(first); firstOfMonth(month) <= last; month++) {
    if (rule.months.length > 0 && !rule.months.includes((month % 12) + 1)) continue;
    if (!namesDays(rule)) return [first];
    const monthStart = firstOfMonth(month);
    for (const offset of offsetsInMonth(rule, monthStart, firstOfMonth(month + 1) - monthStart)) {
      if (monthStart + offset >= first && monthStart + offset <= last) days.push(monthStart + offset);
    }
  }
  return days;
}

function countsWithinYear({ unit, months, weekdays, weekNumbers, yearDays }: Rule) {
  const numbersWeekdays = months.length === 0 && weekdays.some(({ nth }) => nth !== 0);
  return unit === "year" && (numbersWeekdays || weekNumbers.length + yearDays.length > 0);
}

function offsetsInMonth({ weekdays, monthDays }: Rule, monthStart: number, length: number) {
  // The 31st of a shorter month is its last day, but "Friday the 31st" has to wait for a real one.
  const clamped = weekdays.length > 0 ? monthDays : monthDays.map((day) => Math.min(day, length));
  const shape = JSON.stringify([weekdays, clamped, weekdayOfNumber(monthStart), length]);
  let offsets = offsetsByShape.get(shape);
  if (!offsets) {
    offsets = expand(makeRule("month", { weekdays, monthDays: clamped }), monthStart);
    offsetsByShape.set(shape, offsets);
  }
  return offsets;
}

/** The matching days of the one month or year that begins on `first`, counted from it. */
function expand(rule: Rule, first: number) {
  const options = RRule.parseString(formatRule({ ...rule, positions: [], count: null, until: null }));
  return new RRule({ ...options, dtstart: utcDateOf(first), interval: NEVER_AGAIN }, true)
    .all()
    .map((date) => numberOfDay(date.toISOString().slice(0, 10)) - first);
}
