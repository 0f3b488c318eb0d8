// A repeat is stored as RRULE text with date-only values, such as "FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20270301".
import { isRealDay } from "./dayNumbers";

export type RepeatUnit = "day" | "week" | "month" | "year";

/** `weekday` is 0 for Sunday. `nth` is 2 for the second, -1 for the last and 0 for each. */
export type RuleWeekday = { weekday: number; nth: number };

export type Rule = {
  unit: RepeatUnit;
  interval: number;
  months: number[];
  weekNumbers: number[];
  yearDays: number[];
  monthDays: number[];
  weekdays: RuleWeekday[];
  positions: number[];
  weekStart: number | null;
  /** How many times are left, counting the one that is due now. */
  count: number | null;
  until: string | null;
};

export const MAX_INTERVAL = 999;
export const MAX_COUNT = 9999;
export const WORKING_DAYS = [1, 2, 3, 4, 5];

const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const FREQUENCIES = { day: "DAILY", week: "WEEKLY", month: "MONTHLY", year: "YEARLY" };
const UNITS = Object.keys(FREQUENCIES) as RepeatUnit[];

export function makeRule(unit: RepeatUnit, parts: Partial<Rule> = {}): Rule {
  const lists = { months: [], weekNumbers: [], yearDays: [], monthDays: [], weekdays: [], positions: [] };
  return { unit, interval: 1, ...lists, weekStart: null, count: null, until: null, ...parts };
}

export const eachOf = (weekdays: number[]) => weekdays.map((weekday) => ({ weekday, nth: 0 }));

/** Another app's RRULE as this app stores it, or null when it is malformed or repeats within a day. */
export function cleanRule(text: string) {
  const rule = parseRule(text);
  return rule && formatRule(rule);
}

export function formatRule(rule: Rule) {
  const parts = {
    FREQ: FREQUENCIES[rule.unit],
    INTERVAL: rule.interval > 1 && rule.interval,
    BYMONTH: rule.months.join(),
    BYWEEKNO: rule.weekNumbers.join(),
    BYYEARDAY: rule.yearDays.join(),
    BYMONTHDAY: rule.monthDays.join(),
    BYDAY: rule.weekdays.map(({ weekday, nth }) => `${nth || ""}${DAY_CODES[weekday]}`).join(),
    BYSETPOS: rule.positions.join(),
    WKST: rule.weekStart !== null && DAY_CODES[rule.weekStart],
    COUNT: rule.count,
    UNTIL: rule.until?.replaceAll("-", "")
  };
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? [`${name}=${value}`] : []))
    .join(";");
}

/** Stricter than rrule's reader, which lets through values that later make it throw or loop. */
export function parseRule(text: string): Rule | null {
  const parts = text
    .toUpperCase()
    .replace(/\s+|^\s*RRULE:/g, "")
    .split(";")
    .filter(Boolean)
    .map((part) => part.split("="));
  const unit = UNITS.find((each) => parts.some(([name, value]) => name === "FREQ" && value === FREQUENCIES[each]));
  if (!unit) return null;
  const rule = makeRule(unit);
  for (const [name = "", value = ""] of parts) {
    const part = readPart(name, value);
    if (!part || Object.values(part).some((field) => field === undefined)) return null;
    Object.assign(rule, part);
  }
  return isCoherent(rule) ? rule : null;
}

/** Whether the rule chooses its own days, rather than taking them from the day it starts. */
export function namesDays({ weekdays, monthDays, yearDays, weekNumbers }: Rule) {
  return weekdays.length + monthDays.length + yearDays.length + weekNumbers.length > 0;
}

/** A bad value gives a field that is undefined. */
function readPart(name: string, value: string): Partial<Rule> | null {
  switch (name) {
    case "FREQ":
      return {};
    case "INTERVAL":
      return { interval: wholeNumber(value, 1, MAX_INTERVAL) };
    case "COUNT":
      return { count: wholeNumber(value, 1, MAX_COUNT) };
    case "UNTIL":
      return { until: readDay(value) };
    case "WKST":
      return { weekStart: readWeekday(value)?.weekday };
    case "BYDAY":
      return { weekdays: listOf(value, readWeekday) };
    case "BYMONTH":
      return { months: listOf(value, (item) => wholeNumber(item, 1, 12)) };
    case "BYMONTHDAY":
      return { monthDays: listOf(value, (item) => wholeNumber(item, -31, 31)) };
    case "BYYEARDAY":
      return { yearDays: listOf(value, (item) => wholeNumber(item, -366, 366)) };
    case "BYWEEKNO":
      return { weekNumbers: listOf(value, (item) => wholeNumber(item, -53, 53)) };
    case "BYSETPOS":
      return { positions: listOf(value, (item) => wholeNumber(item, -366, 366)) };
    case "BYHOUR":
    case "BYMINUTE":
    case "BYSECOND":
      // One value only restates the task's own time.
      return /^\d\d?$/.test(value) ? {} : null;
    default:
      return null;
  }
}

function isCoherent({ unit, weekdays, yearDays, weekNumbers }: Rule) {
  if (unit !== "year" && yearDays.length + weekNumbers.length > 0) return false;
  const numbered = weekdays.filter(({ nth }) => nth !== 0).length;
  return numbered === 0 || (numbered === weekdays.length && (unit === "month" || unit === "year"));
}

function wholeNumber(text: string, least: number, most: number) {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : 0;
  return value !== 0 && value >= least && value <= most ? value : undefined;
}

function listOf<T>(text: string, read: (item: string) => T | undefined) {
  const items = [...new Set(text.split(","))].map(read);
  return items.every((item) => item !== undefined) ? items : undefined;
}

function readWeekday(text: string): RuleWeekday | undefined {
  const weekday = DAY_CODES.indexOf(text.slice(-2));
  const nth = text.length > 2 ? wholeNumber(text.slice(0, -2), -53, 53) : 0;
  return weekday >= 0 && nth !== undefined ? { weekday, nth } : undefined;
}

function readDay(text: string) {
  const day = text.replace(/^(\d{4})-?(\d\d)-?(\d\d)(T[\d:]+Z?)?$/, "$1-$2-$3");
  return isRealDay(day) ? day : undefined;
}
