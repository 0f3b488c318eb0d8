import { isExists } from "date-fns/isExists";

import { shiftDay } from "../../dates";
import { foldText } from "../../text";
import type { PrintedRow } from "../rows";
import { clearWinner } from "./votes";

type Parts = [year: string, month: string | number, day: string];

/** One way of writing a date. `readings` gives the days it may mean: day first, then month first. */
type Form = { pattern: RegExp; votes: number; readings(...groups: string[]): Parts[] };

const MONTHS = [
  ...["jan|ene|gen", "feb|fev", "mar|mrz|mac", "apr|avr|abr", "may|mai|mei|mag", "jun|juin|giu"],
  ...["jul|juil|lug", "aug|aou|ago|ogo", "sep|set", "oct|okt|ott|0ct", "nov|n0v", "dec|dez|dic|dis"]
].map((names) => new RegExp(`^(?:${names})`));
const MONTH = `((?:${MONTHS.map(({ source }) => source.slice(1)).join("|")})[a-z]{0,6})`;
const YEAR = String.raw`(20\d\d|\d\d)(?!\d|[.,]\d\d\b)`;

const eitherOrder = (a: string, b: string, year: string): Parts[] => [
  [year, b, a],
  [year, a, b]
];

const FORMS: Form[] = [
  { pattern: /(?:^|\D)(20\d\d) ?[-/.] ?(\d\d?) ?[-/.] ?(\d\d?)(?!\d)/g, votes: 2, readings: (y, m, d) => [[y, m, d]] },
  {
    pattern: new RegExp(String.raw`(?:^|[^\d/-]|\D[/-])(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?${YEAR}(?![-/]\d)`, "g"),
    votes: 2,
    // Only those who put the day first write dates with points.
    readings: (a, mark, b, year) => eitherOrder(a, b, year).slice(0, mark === "." ? 1 : 2)
  },
  {
    pattern: new RegExp(String.raw`(?:^|\D)(\d\d?)(?:st|nd|rd|th)?[-/. ]{0,2}${MONTH}[-/.,' ]{0,3}${YEAR}`, "g"),
    votes: 2.5,
    readings: (day, month, year) => [[year, monthNumber(month), day]]
  },
  {
    pattern: new RegExp(String.raw`(?:^|[^a-z])${MONTH}[-/. ]{0,2}(\d\d?)(?:st|nd|rd|th)?[-/.,' ]{1,3}${YEAR}`, "g"),
    votes: 2.5,
    readings: (month, day, year) => [[year, monthNumber(month), day]]
  },
  // Dates whose separators have faded.
  { pattern: /(?:^|: ?)(\d\d)[-/., ]{0,2}(\d\d)[-/., ]{0,2}(20\d\d)(?: |$)/g, votes: 1, readings: eitherOrder },
  { pattern: /(?:^|: ?)(\d\d)(?=.*[-/])[-/., ](\d\d)[-/., ](\d\d)(?: |$)/g, votes: 1, readings: eitherOrder }
];

const TIME = /(?:[01]?\d|2[0-3]) ?: ?[0-5]\d(?: ?: ?[0-5]\d)?/g;
const LABEL = /date|datum|fecha|tarikh/;
const OTHER_DAY = /\bexp|valid|until|return|refund|\bdue\b|before|\bends?\b|birth|since|warrant|gultig|\bby\b/;
const STATES =
  "A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]";
const AMERICAN_ADDRESS = new RegExp(String.raw`[A-Za-z]{3}(?:, ?| (?!ID|IN|OR))(?:${STATES}) ?\d{5}(?:-\d{4})?$`);
const DAY_FIRST_SIGNS = /£|\b(?:VAT|GBP|EUR)\b/;

/** The day of the purchase, which cannot come after `today`. `dayFirst` decides when the receipt itself does not. */
export function dateOf(rows: PrintedRow[], dayFirst: boolean, today: string) {
  const latest = shiftDay(today, 1);
  const found = rows.flatMap(datesIn);
  const order = orderOf(rows, found) ?? (dayFirst ? 0 : 1);
  const votes = new Map<string, number>();
  for (const { days, weight } of found) {
    const day = days[order] ?? days[1 - order];
    if (day && day <= latest) votes.set(day, (votes.get(day) ?? 0) + weight);
  }
  return clearWinner(votes, 1, 0.5);
}

function datesIn({ text, pieces }: PrintedRow) {
  const row = foldText(text);
  if (!/\d\d/.test(row)) return [];
  const support = Number(LABEL.test(row)) + Number(row.search(TIME) >= 0);
  // A date can be split over two pieces, but a row's other figures can also run into it.
  const inPieces = pieces.flatMap((piece) => datesInText(piece.text, support - (piece.unsure ? 0.75 : 0)));
  const dates = inPieces.length > 0 ? inPieces : datesInText(text, support - 0.75);
  // An expiry or due date gets no vote, but may still show the order of day and month.
  return OTHER_DAY.test(row.slice(0, row.search(/\d[-/.]\d|\d{4}/)))
    ? dates.map((date) => ({ ...date, weight: 0 }))
    : dates;
}

function datesInText(text: string, support: number) {
  const digits = foldText(text)
    .replace(/[\do]{1,2}[-/][\do]{1,2}[-/][\do]{2,4}/g, (date) => date.replaceAll("o", "0"))
    .replace(TIME, " ~ ")
    .trim();
  for (const { pattern, votes, readings } of FORMS) {
    const dates = Array.from(digits.matchAll(pattern), ([, ...groups]) => readings(...groups).map(dayFrom))
      .filter((days) => days.some(Boolean))
      .map((days) => ({ days, weight: votes + support }));
    if (dates.length > 0) return dates;
  }
  return [];
}

/** 0 when the receipt shows that it puts the day first, 1 for the month, and null when it does not show. */
function orderOf(rows: PrintedRow[], found: { days: (string | null)[] }[]) {
  const telling = found.find(({ days }) => days.length === 2 && days.includes(null));
  if (telling) return telling.days[0] ? 0 : 1;
  if (rows.some(({ text }) => AMERICAN_ADDRESS.test(text))) return 1;
  return rows.some(({ text }) => DAY_FIRST_SIGNS.test(text)) ? 0 : null;
}

function dayFrom([year, month, day]: Parts) {
  const fullYear = year.padStart(4, "20");
  if (!isExists(Number(fullYear), Number(month) - 1, Number(day))) return null;
  return `${fullYear}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function monthNumber(name: string) {
  return MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
}
