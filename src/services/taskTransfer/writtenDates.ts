// Dates as people and spreadsheets write them in a cell: "26-Nov", "3/15/2027 9:00 AM", "every friday at 4pm".
import { dayOf, shiftDay, timeOf } from "../dates";
import { findPhrases } from "../quickAdd/phrases";
import { scheduleOf } from "../quickAdd/schedule";
import { upcomingDates } from "../repeat/schedule";
import { keep, type IncomingTask, type Reader } from "./incoming";
import { dueOf, instantOf, readStamp } from "./stamps";

export type WrittenDate = Pick<IncomingTask, "dueTime" | "repeatRule" | "repeatFrom" | "repeatStart"> & {
  dueDate: string;
};

export type DateReader = ReturnType<typeof dateReader>;

const NUMERIC = /(?:^|\s)(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d))?\b/;
const ONCE = { repeatRule: null, repeatFrom: "due", repeatStart: null } as const;

/** `samples` are all of the file's dates: one such as 25/03/2027 shows the order of day and month for the rest. */
export function dateReader(samples: string[], reader: Reader) {
  const orders = new Set(samples.map(orderShownBy).filter((order) => order !== null));
  const dayFirst = orders.size === 1 ? orders.has("dayFirst") : reader.dayFirst;
  const calendar = { today: dayOf(reader.now), clock: timeOf(reader.now), dayFirst, nearestYear: true };
  const known = new Map<string, WrittenDate | null>();

  function read(text: string): WrittenDate | null {
    const stamp = text ? readStamp(text) : null;
    if (stamp || !text) return stamp && { ...dueOf(stamp), ...ONCE };
    if (!known.has(text)) known.set(text, readWords(plainWording(text, calendar.today), calendar));
    return known.get(text) ?? null;
  }

  return {
    read,
    instant(text: string) {
      const date = readStamp(text) ? null : read(text);
      return instantOf(date ? { day: date.dueDate, time: date.dueTime, instant: null } : readStamp(text));
    },
    /** Sets a task's deadline. Text that is unreadable, or that could be another day, is kept in its notes. */
    setDue(task: IncomingTask, label: string, text: string, translated = text) {
      const date = read(translated);
      const [, first, , second] = NUMERIC.exec(text) ?? [];
      const isInDoubt = orders.size !== 1 && Number(first) !== Number(second) && first && !orderShownBy(text);
      if (!date) keep(task, label, text);
      else if (isInDoubt) keep(task, `${label}, read ${dayFirst ? "day" : "month"} first`, text);
      Object.assign(task, date);
    }
  };
}

function orderShownBy(text: string) {
  const [, first, separator, second, year] = NUMERIC.exec(text) ?? [];
  if (!first || (separator !== "/" && !year)) return null;
  if (separator === "." || Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : null;
}

/** Spellings that only files use, in the words that quick add knows. */
function plainWording(text: string, today: string) {
  return text
    .replace(/^[3-7]\d{4}(?:[.,]\d+)?$/, fromSerial)
    .replace(/^ev(!?)\s/i, "every$1 ")
    .replace(/^after (?=\d)/i, "every! ")
    .replace(/^every(!?) (\d\d?(?:, ?\d\d?)*)(?=$| at | starting )/i, (_, mark, days: string) => {
      return `every${mark} ${days.replace(/\d+/g, "$&th")}`;
    })
    .replace(/^(\d{1,4}) days? ago/i, (_, days) => shiftDay(today, -days))
    .replace(/\b(\d\d?:\d\d):\d\d\b/, "$1")
    .replace(/^(\d\d?(?:-[a-z]{3,}-|([-.])\d\d?\2))(\d\d)(?=$|\s)/i, (_, start, __, year) => `${start}20${year}`)
    .replace(/\b(\d\d?)\. (?=[a-z])/i, "$1 ");
}

/** Spreadsheets count days from 30 December 1899. */
function fromSerial(serial: string) {
  const moment = new Date(Date.UTC(1899, 11, 30) + Math.round(Number(serial.replace(",", ".")) * 86_400) * 1000);
  return moment.toISOString().slice(0, 16).replace("T", " ").replace(" 00:00", "");
}

function readWords(text: string, calendar: Parameters<typeof scheduleOf>[2]): WrittenDate | null {
  const phrases = text.length <= 200 ? findPhrases(text, calendar) : [];
  const kinds = new Set(phrases.map(({ kind }) => kind));
  const rest = [...phrases, { start: text.length }].map(({ start }, index) =>
    text.slice(phrases[index - 1]?.end, start)
  );
  if (kinds.size < phrases.length || /[^\s,.]/.test(rest.join(""))) return null;
  const { date, time, repeat, repeatFrom } = scheduleOf(text, phrases, calendar);
  if (!date) return null;
  if (!repeat) return { dueDate: date, dueTime: time, ...ONCE };
  // "Every 2 weeks starting 3 May" stays in Todoist's file long after May.
  const series = { dueDate: date, repeatRule: repeat, repeatFrom, repeatStart: date };
  return { ...series, dueDate: upcomingDates(series, 1, calendar.today)[0] ?? date, dueTime: time };
}
