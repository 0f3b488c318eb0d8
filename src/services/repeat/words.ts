import { dateLabel } from "../dateLabels";
import { isWorkingWeek, mondayFirst } from "./fields";
import { parseRule, type Rule } from "./rule";

export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
export const MONTH_NAMES = [
  ...["January", "February", "March", "April", "May", "June"],
  ...["July", "August", "September", "October", "November", "December"]
];
export const PLACE_NAMES = ["first", "second", "third", "fourth", "fifth"];

/** "Every 2 weeks on Mon and Fri", "Every month on the last working day, 3 times", "Every 3 days after completion". */
export function describeRepeat(ruleText: string, repeatFrom: "due" | "completion" = "due") {
  const rule = parseRule(ruleText);
  if (!rule) return "Repeats";
  return [
    describePattern(rule),
    repeatFrom === "completion" ? " after completion" : "",
    rule.until ? ` until ${dateLabel(rule.until)}` : "",
    rule.count ? (rule.count === 1 ? ", last time" : `, ${rule.count} times`) : ""
  ].join("");
}

/** "first" to "fifth", "last", "second to last", and then "6th". */
export function placeName(place: number): string {
  if (place < 0) return place === -1 ? "last" : `${placeName(-place)} to last`;
  return PLACE_NAMES[place - 1] ?? ordinal(place);
}

function describePattern(rule: Rule) {
  const { unit, interval, months, monthDays, weekdays, positions, weekNumbers, yearDays } = rule;
  const every = interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  const monthNames = listed(months.map((month) => MONTH_NAMES[month - 1]));
  const [onlyDay = 0] = monthDays;
  const isOneDate = months.length === 1 && monthDays.length === 1 && onlyDay > 0 && weekdays.length === 0;
  if (isOneDate) return `${every} on ${onlyDay} ${monthNames}`;

  const inMonths = monthNames && ` in ${monthNames}`;
  const isWeekly = interval === 1 && (unit === "week" || unit === "day");
  if (isWeekly && weekdays.length > 0 && monthDays.length + positions.length === 0) {
    return `Every ${weekdayNames(rule)}${inMonths}`;
  }
  const days = [
    weekdays.length > 0 && weekdayNames(rule),
    monthDays.length > 0 && `the ${listed(monthDays.map((day) => (day > 0 ? ordinal(day) : `${placeName(day)} day`)))}`,
    yearDays.length > 0 && `the ${listed(yearDays.map(placeName))} day`
  ]
    .filter(Boolean)
    .join(" ");
  const inWeeks = weekNumbers.length > 0 ? ` in the ${listed(weekNumbers.map(placeName))} week` : "";
  return `${every}${days && ` on ${positioned(rule, days)}`}${inWeeks}${inMonths}`;
}

function positioned(rule: Rule, days: string) {
  const places = listed(rule.positions.map(placeName));
  if (!places) return days === "weekday" ? "weekdays" : days;
  if (days === "weekday") return `the ${places} working day`;
  return `the ${places} ${rule.monthDays.length > 0 || days.includes(" ") ? "of " : ""}${days}`;
}

function weekdayNames(rule: Rule) {
  if (rule.weekdays.some(({ nth }) => nth !== 0)) {
    return `the ${listed(rule.weekdays.map(({ weekday, nth }) => `${placeName(nth)} ${WEEKDAY_NAMES[weekday]}`))}`;
  }
  if (isWorkingWeek(rule)) return "weekday";
  const names = mondayFirst(rule.weekdays.map(({ weekday }) => weekday)).map((weekday) => WEEKDAY_NAMES[weekday]);
  if (names.length === 7) return "day";
  return listed(names.length > 1 ? names.map((name) => name?.slice(0, 3)) : names);
}

function ordinal(value: number) {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ["th", "st", "nd", "rd"][value % 10]) || "th"}`;
}

function listed(items: (string | undefined)[]) {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join();
}
