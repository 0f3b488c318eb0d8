/**
 * How likely the words are to mean a date, time or repeat rather than be part of the title.
 * "sure": almost anywhere ("tomorrow"). "plain": unless they describe the next word ("Monday meeting").
 * "weak": only where the sentence breaks off ("sat", "2/9"). "led": the same, after "on" or "at" ("the 20th", "5").
 */
export type Certainty = "sure" | "plain" | "weak" | "led";

export type Calendar = {
  today: string;
  /** "HH:MM". */
  clock: string;
  dayFirst: boolean;
  /** Exported tasks may be overdue, so a date without a year is the nearest one and not the next. */
  nearestYear?: boolean;
};

export type Reading<T> = { value: T; end: number; certainty: Certainty };

/** One way of writing something. `read` gets the pattern's groups in lower case, and "" for an absent one. */
export type Form<T> = {
  pattern: RegExp;
  certainty: Certainty;
  read(groups: string[], calendar: Calendar): T | null;
};

/** So "tomorrow's", "today.txt" and "Monday-ish" are other words. */
const WORD_END = String.raw`(?=$|[\s;)]|[,.:!?]+(?:$|[\s)])|,\D)`;

/** Matches whole words at one position, in any case. A space in `source` stands for any run of spaces. */
export function wordsAt(source: string) {
  return new RegExp(`(?:${source.replaceAll(" ?", "\\s*").replaceAll(" ", "\\s+")})${WORD_END}`, "iy");
}

export function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at;
  const match = pattern.exec(text);
  return match && { groups: match.slice(1).map((group) => group?.toLowerCase() ?? ""), end: at + match[0].length };
}

export function form<T>(certainty: Certainty, source: string, read: Form<T>["read"]): Form<T> {
  return { pattern: wordsAt(source), certainty, read };
}

/** The longest reading at a position. When the longest form is impossible ("June 31, 2028"), there is none. */
export function readForms<T>(forms: Form<T>[], text: string, at: number, calendar: Calendar): Reading<T> | null {
  let longest: { form: Form<T>; groups: string[]; end: number } | undefined;
  for (const each of forms) {
    const match = matchAt(each.pattern, text, at);
    if (match && match.end > (longest?.end ?? at)) longest = { form: each, ...match };
  }
  const value = longest?.form.read(longest.groups, calendar);
  return longest && value ? { value, end: longest.end, certainty: longest.form.certainty } : null;
}

export function skipSpaces(text: string, at: number) {
  while (/\s/.test(text.charAt(at))) at++;
  return at;
}
