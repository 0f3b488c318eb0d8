import { mondayFirst } from "../repeat/fields";
import { cleanRule, eachOf, formatRule, makeRule, WORKING_DAYS, type RepeatUnit, type Rule } from "../repeat/rule";
import { readDay } from "./days";
import { form, matchAt, readForms, skipSpaces, wordsAt, type Calendar, type Form, type Reading } from "./forms";
import {
  AMOUNT,
  DAY_OF_MONTH,
  DAY_PART,
  itemsOf,
  listOf,
  LONG_WEEKDAY,
  MONTH,
  NUMBER,
  ORDINAL,
  PLACE,
  readLength,
  readMonth,
  readNumber,
  readWeekday,
  UNIT,
  WEEKDAY,
  WORKING_DAY
} from "./vocabulary";

export type NamedRepeat = { rule: Rule; fromCompletion: boolean; dayPart?: string };
export type RepeatEnd = { until: string } | { count: number } | { length: { unit: RepeatUnit; interval: number } };

const EVERY = "(?:every!?|each)";
const ONE_WEEKDAY = `(?:${LONG_WEEKDAY}s?|${WEEKDAY})`;
const WEEKDAY_RANGE = `${WEEKDAY}(?: ?[-–] ?| (?:to|through|thru) )${WEEKDAY}`;
const WEEKDAYS = `(?:${WEEKDAY_RANGE}|${ONE_WEEKDAY}(?:(?: ?[,/&+] ?(?:and )?| (?:and )?)${ONE_WEEKDAY})*|${WORKING_DAY}|weekends?)`;
const PLACES = listOf(`(?:the )?${PLACE}`);
/** "1st and 15th", "last working day", "2nd Tuesday": two groups. */
const DAYS_IN_MONTH = `(${PLACES})(?: (day|${WORKING_DAY}|${WEEKDAY}))?`;
const OF_MONTH = `(?:of|in) (?:the|each|every|a) month`;
const ADVERBS: Record<string, [string, string]> = {
  daily: ["1", "day"],
  nightly: ["1", "day"],
  everyday: ["1", "day"],
  weekly: ["1", "week"],
  biweekly: ["2", "week"],
  fortnightly: ["2", "week"],
  monthly: ["1", "month"],
  quarterly: ["3", "month"],
  yearly: ["1", "year"],
  annually: ["1", "year"]
};

const FORMS: Form<Rule>[] = [
  form(
    "sure",
    `${EVERY} (?:single |(other|${NUMBER}|(?!1st)${ORDINAL}|second|third|fourth) )?(${UNIT})`,
    ([amount = "", unit = ""]) => everyLength(amount, unit)
  ),
  form("sure", `${EVERY}(?: (other))?(?= ${DAY_PART})`, ([amount = ""]) => everyLength(amount, "day")),
  form("weak", `(${Object.keys(ADVERBS).join("|")})`, ([word = ""]) => everyLength(...(ADVERBS[word] ?? ["", ""]))),
  form("weak", `once (?:a|per|every) (${UNIT})`, ([unit = ""]) => everyLength("", unit)),
  form("sure", `${EVERY} (?:(other|\\d\\d?) )?(${WEEKDAYS})`, ([amount = "", days = ""]) =>
    // No rule can say "every 3 working days".
    amount && isWorkingDay(days) ? null : makeRule("week", { interval: readNumber(amount), ...weekdaysOf(days) })
  ),
  form("weak", `(?:on )?(${listOf(`${LONG_WEEKDAY}s`)}|weekdays)|on (weekends)`, (days) =>
    makeRule("week", weekdaysOf(days.join("")))
  ),
  form("weak", `${EVERY} (${PLACES})`, ([places = ""]) => (/\d/.test(places) ? monthly(places, "") : null)),
  form("sure", `${EVERY} (${PLACES}) (day|${WORKING_DAY}|${WEEKDAY})`, ([places = "", day = ""]) =>
    monthly(places, day)
  ),
  form("sure", `${EVERY} ${DAYS_IN_MONTH} ${OF_MONTH}`, ([places = "", day = ""]) => monthly(places, day)),
  form("sure", `(?:on )?${DAYS_IN_MONTH} of ${EVERY} month`, ([places = "", day = ""]) => monthly(places, day)),
  form("sure", `${EVERY} end of (?:the )?month|${EVERY} month[- ]end|(?:at )?(?:the )?end of ${EVERY} month`, () =>
    monthly("last", "")
  ),
  form("sure", `${EVERY} ${DAYS_IN_MONTH} (?:of|in) (${MONTH})`, ([places = "", day = "", month = ""]) =>
    makeRule("year", { ...daysInMonth(places, day), months: [readMonth(month)] })
  ),
  form("sure", `${EVERY} (${MONTH}) (?:the )?(${DAY_OF_MONTH})`, ([month = "", day = ""]) => yearly(month, day)),
  form("sure", `${EVERY} (${DAY_OF_MONTH}) (${MONTH})`, ([day = "", month = ""]) => yearly(month, day))
];

/** What may follow "every 2 weeks", "monthly" or "every year" to say on which days. */
const CHOSEN_DAYS: Record<RepeatUnit, Form<Partial<Rule>>[]> = {
  day: [],
  week: [form("sure", ` on (${WEEKDAYS})`, ([days = ""]) => weekdaysOf(days))],
  month: [
    form("sure", ` on ${DAYS_IN_MONTH}(?: ${OF_MONTH})?`, ([places = "", day = ""]) => daysInMonth(places, day)),
    form("sure", " on day (\\d\\d?)", ([day]) => ({ monthDays: [Number(day)] }))
  ],
  year: [
    form("sure", ` on (${MONTH}) (?:the )?(${DAY_OF_MONTH})`, ([month = "", day = ""]) => dateInYear(month, day)),
    form("sure", ` on (?:the )?(${DAY_OF_MONTH}) (?:of )?(${MONTH})`, ([day = "", month = ""]) =>
      dateInYear(month, day)
    )
  ]
};

const END_FORMS = [
  form<RepeatEnd>("weak", `(?:for )?(${NUMBER}) times`, ([count = ""]) =>
    readNumber(count) ? { count: readNumber(count) } : null
  ),
  form<RepeatEnd>("plain", `for (?:the next )?(${AMOUNT}) (${UNIT})`, ([amount = "", unit = ""]) =>
    readNumber(amount) ? { length: readLength(amount, unit) } : null
  )
];
const UNTIL = wordsAt("until|till?|through|thru|ending(?: on)?|ends(?: on)?");
const TRAILING_DAY_PART = wordsAt(` (?:in the |at )?(${DAY_PART})s?`);
const AFTER_COMPLETION = wordsAt(" (?:after|from) (?:completion|done|completed|finishing)");

export function readRepeat(text: string, at: number, calendar: Calendar): Reading<NamedRepeat> | null {
  const head = readForms(FORMS, text, at, calendar);
  if (!head) return null;
  const days = readForms(CHOSEN_DAYS[head.value.unit], text, head.end, calendar);
  const rule = { ...head.value, ...days?.value };
  if (rule.interval < 1 || !cleanRule(formatRule(rule))) return null;
  const part = matchAt(TRAILING_DAY_PART, text, (days ?? head).end);
  const completion = matchAt(AFTER_COMPLETION, text, (part ?? days ?? head).end);
  const fromCompletion = completion !== null || /^every!/i.test(text.slice(at, head.end));
  return {
    value: { rule, fromCompletion, dayPart: part?.groups[0] },
    end: (completion ?? part ?? days ?? head).end,
    certainty: days ? "sure" : head.certainty
  };
}

export function readRepeatEnd(text: string, at: number, calendar: Calendar): Reading<RepeatEnd> | null {
  const lead = matchAt(UNTIL, text, at);
  const last = lead && readDay(text, skipSpaces(text, lead.end), calendar);
  if (last) return { value: { until: last.value.day }, end: last.end, certainty: "sure" };
  return readForms(END_FORMS, text, at, calendar);
}

function everyLength(amount: string, unitWord: string) {
  const { unit, interval } = readLength(amount, unitWord);
  return makeRule(unit, { interval });
}

const monthly = (places: string, day: string) => makeRule("month", daysInMonth(places, day));
const yearly = (month: string, day: string) => makeRule("year", dateInYear(month, day));
const dateInYear = (month: string, day: string) => ({ months: [readMonth(month)], monthDays: [readNumber(day)] });
const isWorkingDay = (words: string) => /^(?:week\s*day|work|business)/.test(words);

function weekdaysOf(words: string) {
  if (isWorkingDay(words)) return { weekdays: eachOf(WORKING_DAYS) };
  if (words.startsWith("weekend")) return { weekdays: eachOf([6, 0]) };
  const named = itemsOf(words, WEEKDAY).map(readWeekday);
  const [first = 0, last = 0] = named;
  const range = Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  return { weekdays: eachOf(mondayFirst(/[-–]|\s(?:to|through|thru)\s/.test(words) ? range : named)) };
}

function daysInMonth(placeWords: string, day: string): Partial<Rule> {
  const places = itemsOf(placeWords, PLACE).map(readNumber);
  if (!day || day === "day") return { monthDays: places };
  if (isWorkingDay(day)) return { weekdays: eachOf(WORKING_DAYS), positions: places };
  return { weekdays: places.map((nth) => ({ weekday: readWeekday(day), nth })) };
}
