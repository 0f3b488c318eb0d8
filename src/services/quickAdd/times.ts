import { dayOf, momentOf } from "../dates";
import { form, readForms, type Calendar } from "./forms";
import { AMOUNT, DAY_PART, HOUR_WORD, readNumber } from "./vocabulary";

export type NamedTime = {
  hour: number;
  minute: number;
  /** Said without "am" or "pm", so the rest of the line decides which. */
  eitherHalf?: boolean;
  /** Set by "in 45 minutes", which may cross midnight. */
  day?: string;
};

const HOUR = `(\\d\\d?|${HOUR_WORD})`;
const HALF_OF_DAY = `(?: ?([ap])(?:m|\\.m\\.?)| (?:in the|at) (${DAY_PART}))`;
const OCLOCK = " ?o['’]? ?clock";
const PAST: Record<string, number> = { half: 30, quarter: 15 };
const LATEST_AFTERNOON_HOUR = 6;

const FORMS = [
  form<NamedTime>("plain", `${HOUR}(?:[:.]?(\\d\\d))?(?:${OCLOCK})?${HALF_OF_DAY}`, ([hour = "", minute, half, part]) =>
    onTwelveHours(readNumber(hour), Number(minute), half ? half === "p" : part !== "morning")
  ),
  form("weak", "(\\d\\d?):(\\d\\d)(?::00)?", ([hour = "", minute]) => onClock(hour, Number(minute))),
  form("led", "(\\d\\d?)[.h](00|15|30|45)", ([hour = "", minute]) => onClock(hour, Number(minute))),
  form("led", `(1[0-2]|[1-9]|${HOUR_WORD})`, ([hour = ""]) => onClock(hour, 0)),
  form("plain", `${HOUR}${OCLOCK}`, ([hour = ""]) => onClock(hour, 0)),
  form("plain", `(?:a )?(half|quarter) past ${HOUR}`, ([past = "", hour = ""]) => onClock(hour, PAST[past] ?? 0)),
  form("plain", "(?:12 ?)?(?:noon|midday)", () => ({ hour: 12, minute: 0 })),
  form("plain", "(?:12 ?)?midnight", () => ({ hour: 24, minute: 0 })),
  form("plain", "in half an hour", (_, calendar) => minutesAhead(30, calendar)),
  form("plain", `in (${AMOUNT}) ?(?:minutes?|mins?)`, ([minutes = ""], at) => minutesAhead(readNumber(minutes), at)),
  form(
    "plain",
    `in (\\d\\d?\\.\\d\\d?|${AMOUNT}) ?(?:hours?|hrs?|h)(?:( and a half)| (?:and )?(\\d\\d?) ?(?:minutes?|mins?|m))?`,
    ([hours = "", half, minutes], at) =>
      minutesAhead((parseFloat(hours) || readNumber(hours)) * 60 + (half ? 30 : Number(minutes)), at)
  )
];

export function readTime(text: string, at: number, calendar: Calendar) {
  return readForms(FORMS, text, at, calendar);
}

/** "HH:MM". Midnight on a named day is the end of that day, as in "due Friday at midnight". */
export function settleTime({ hour, minute, eitherHalf }: NamedTime, line: string, onNamedDay: boolean) {
  if (hour === 24) return onNamedDay ? "23:59" : "00:00";
  const isLate =
    /\b(?:tonight|tonite|night|evening|afternoon|dinner|supper)\b/i.test(line) ||
    (hour <= LATEST_AFTERNOON_HOUR && !/\b(?:morning|breakfast|wake)\b/i.test(line));
  return [eitherHalf && isLate ? hour + 12 : hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

function onTwelveHours(hour: number, minute: number, isAfternoon: boolean) {
  const isRedundant = isAfternoon ? hour > 12 && hour < 24 : hour === 0;
  if (minute > 59 || !(isRedundant || (hour >= 1 && hour <= 12))) return null;
  return { hour: (hour % 12) + (isAfternoon ? 12 : 0), minute };
}

function onClock(written: string, minute: number): NamedTime | null {
  const hour = readNumber(written);
  return hour < 24 && minute < 60 ? { hour, minute, eitherHalf: hour < 12 && !written.startsWith("0") } : null;
}

function minutesAhead(minutes: number, { today, clock }: Calendar): NamedTime {
  const moment = new Date(momentOf(today, clock).getTime() + Math.round(minutes) * 60_000);
  return { hour: moment.getHours(), minute: moment.getMinutes(), day: dayOf(moment) };
}
