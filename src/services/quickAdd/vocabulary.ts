// Pieces of patterns, each with the function that reads what it matched. None of them captures.
import type { RepeatUnit } from "../repeat/rule";
import { MONTH_NAMES, PLACE_NAMES, WEEKDAY_NAMES } from "../repeat/words";

const SMALL_NUMBERS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const OTHER_NUMBERS: Record<string, number> = { fourteen: 14, fifteen: 15, twenty: 20, thirty: 30, other: 2 };

export const LONG_WEEKDAY = `(?:${WEEKDAY_NAMES.join("|")})`;
export const SHORT_WEEKDAY = "(?:mon|tues?|weds?|thu|thurs?|fri|sat|sun)";
export const WEEKDAY = `(?:${LONG_WEEKDAY}|${SHORT_WEEKDAY}\\.?)`;
export const MONTH = `(?:${MONTH_NAMES.join("|")}|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\.?)`;
export const HOUR_WORD = `(?:${SMALL_NUMBERS.join("|")})`;
export const NUMBER = `(?:\\d{1,3}|${HOUR_WORD}|fourteen|fifteen|twenty|thirty)`;
export const AMOUNT = `(?:${NUMBER}|an?|a couple(?: of)?)`;
export const ORDINAL = "\\d\\d?(?:st|nd|rd|th)";
export const PLACE = `(?:${ORDINAL}|${PLACE_NAMES.join("|")}|last)`;
export const DAY_OF_MONTH = `(?:${PLACE}|\\d\\d?)`;
export const UNIT = "(?:day|week|wk|fortnight|month|quarter|year|yr)s?";
export const WORKING_DAY = "(?:week ?day|work ?day|working day|business day)s?";
export const DAY_PART = "(?:morning|afternoon|evening|night)";

export const DAY_PART_TIMES: Record<string, string> = {
  morning: "09:00",
  afternoon: "14:00",
  evening: "18:00",
  night: "20:00"
};

export const listOf = (item: string) => `${item}(?:(?: ?[,/&+] ?(?:and )?| and )${item})*`;
export const itemsOf = (list: string, item: string) => list.match(new RegExp(item, "gi")) ?? [];

export const readWeekday = (word: string) => indexByStart(WEEKDAY_NAMES, word);
export const readMonth = (word: string) => indexByStart(MONTH_NAMES, word) + 1;

/** Numbers, places ("2nd", "third") and "last", which is -1. An absent one, or "a", is 1. */
export function readNumber(word: string) {
  if (/^\d/.test(word)) return parseInt(word, 10);
  if (word === "last") return -1;
  if (word.includes("couple")) return 2;
  return OTHER_NUMBERS[word] ?? Math.max(0, SMALL_NUMBERS.indexOf(word), PLACE_NAMES.indexOf(word)) + 1;
}

export function readLength(amount: string, unitWord: string): { unit: RepeatUnit; interval: number } {
  const count = readNumber(amount);
  if (unitWord.startsWith("f")) return { unit: "week", interval: count * 2 };
  if (unitWord.startsWith("q")) return { unit: "month", interval: count * 3 };
  const unit = (["day", "week", "month"] as const).find((name) => name[0] === unitWord[0]) ?? "year";
  return { unit, interval: count };
}

function indexByStart(names: string[], word: string) {
  return names.findIndex((name) => name.toLowerCase().startsWith(word.slice(0, 3).toLowerCase()));
}
