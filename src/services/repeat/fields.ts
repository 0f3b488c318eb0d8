import { weekdayOf } from "../dates";
import { eachOf, formatRule, makeRule, parseRule, WORKING_DAYS, type RepeatUnit, type Rule } from "./rule";

/** What the repeat editor shows. Weekdays are 0 for Sunday. */
export type RepeatFields = {
  unit: RepeatUnit;
  interval: number;
  /** For weeks. None means the due date's weekday. */
  weekdays: number[];
  /** For months. "date" is the due date's day of the month; "weekday" uses `nth` and `weekday`. */
  monthlyOn: "date" | "weekday" | "lastDay" | "lastWorkingDay";
  /** 1 to 5, or -1 for the last. */
  nth: number;
  weekday: number;
  ends: "never" | "until" | "count";
  until: string | null;
  count: number;
};

const SUGGESTED_COUNT = 10;

/**
 * The nearest fields to a rule, with the choices it leaves open taken from `day`, the due date or today.
 * An imported rule can say more than the fields do, so keep its text until the user changes one.
 */
export function fieldsOfRule(ruleText: string | null, day: string): RepeatFields {
  const rule = (ruleText && parseRule(ruleText)) || makeRule("week");
  const week = Math.ceil(Number(day.slice(8)) / 7);
  const [named] = rule.weekdays;
  const nth = rule.weekdays.length === 1 && (named?.nth || rule.positions[0]);
  const onWeekdays = rule.unit === "day" && rule.interval === 1 && named;
  return {
    unit: onWeekdays ? "week" : rule.unit,
    interval: rule.interval,
    weekdays: rule.unit === "week" || onWeekdays ? rule.weekdays.map(({ weekday }) => weekday) : [],
    monthlyOn: nth ? "weekday" : monthEndOf(rule),
    nth: nth || (week === 5 ? -1 : week),
    weekday: nth && named ? named.weekday : weekdayOf(day),
    ends: rule.count ? "count" : rule.until ? "until" : "never",
    until: rule.until,
    count: rule.count ?? SUGGESTED_COUNT
  };
}

export function ruleOfFields(fields: RepeatFields) {
  return formatRule(
    makeRule(fields.unit, {
      ...chosenDays(fields),
      interval: fields.interval,
      count: fields.ends === "count" ? fields.count : null,
      until: fields.ends === "until" ? fields.until : null
    })
  );
}

export const mondayFirst = (weekdays: number[]) => [...new Set(weekdays)].sort((a, b) => (a || 7) - (b || 7));

export function isWorkingWeek({ weekdays }: Rule) {
  return mondayFirst(weekdays.map(({ weekday, nth }) => (nth ? -1 : weekday))).join() === WORKING_DAYS.join();
}

function monthEndOf(rule: Rule) {
  if (rule.monthDays.join() === "-1") return "lastDay";
  return isWorkingWeek(rule) && rule.positions.join() === "-1" ? "lastWorkingDay" : "date";
}

function chosenDays({ unit, weekdays, monthlyOn, nth, weekday }: RepeatFields): Partial<Rule> {
  if (unit === "week") return { weekdays: eachOf(mondayFirst(weekdays)) };
  if (unit !== "month" || monthlyOn === "date") return {};
  if (monthlyOn === "weekday") return { weekdays: [{ weekday, nth }] };
  return monthlyOn === "lastDay" ? { monthDays: [-1] } : { weekdays: eachOf(WORKING_DAYS), positions: [-1] };
}
