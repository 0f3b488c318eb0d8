import { dayLabel, timeLabel } from "../dateLabels";
import { dayOf, timeOf } from "../dates";
import { describeRepeat } from "../repeat/words";
import { foldText } from "../text";
import { believable } from "./context";
import type { Calendar } from "./forms";
import { findPhrases, type KnownNames, type PartKind, type Phrase, type Priority } from "./phrases";
import { lastOfKind, scheduleOf, type Schedule } from "./schedule";

export type QuickAddOptions = KnownNames & {
  now: Date;
  dayFirst: boolean;
  /** Keys of the parts whose chips were dismissed. Their words stay in the title. */
  dismissed?: string[];
};

/** `key` stays the same while other words are typed around it. */
export type QuickAddPart = { kind: PartKind; key: string; start: number; end: number };

/** Only what the line says: the rest is null. */
export type QuickAdd = Schedule & {
  title: string;
  priority: Priority | null;
  list: string | null;
  tags: string[];
  /** In the order typed. Everything outside them is the title. */
  parts: QuickAddPart[];
};

const PRIORITY_LABELS = { high: "High priority", med: "Medium priority", low: "Low priority" };
const SINGLE_KINDS = ["date", "time", "repeat", "repeatEnd", "priority", "list"] as const;

export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAdd {
  const calendar = { today: dayOf(options.now), clock: timeOf(options.now), dayFirst: options.dayFirst };
  const offered = believable(text, findPhrases(text, calendar, options)).filter(
    (phrase) => !options.dismissed?.includes(keyOf(text, phrase))
  );
  const chosen = choose(text, offered, calendar);
  // A task needs a title, so "Tomorrow" alone is one.
  const phrases = titleWithout(text, chosen) ? chosen : [];
  const tags = phrases.flatMap((phrase) => (phrase.kind === "tag" ? [phrase.value] : []));
  return {
    title: titleWithout(text, phrases),
    ...scheduleOf(text, phrases, calendar),
    priority: lastOfKind(phrases, "priority")?.value ?? null,
    list: lastOfKind(phrases, "list")?.value ?? null,
    tags: tags.filter((tag, index) => tags.findIndex((other) => foldText(other) === foldText(tag)) === index),
    parts: phrases.map((phrase) => ({
      kind: phrase.kind,
      key: keyOf(text, phrase),
      start: phrase.start,
      end: phrase.end
    }))
  };
}

/** What a part's chip says: "Tomorrow", "9:00 AM", "Every month", "High priority", "#Home", "@bills". */
export function partLabel({ kind, start, end }: QuickAddPart, parsed: QuickAdd, text: string, today: string) {
  const { date, time, repeat, repeatFrom, priority, list, parts } = parsed;
  const has = (other: PartKind) => parts.some((part) => part.kind === other);
  // The chip that brought a date or a time with it shows that too.
  const clock = time && timeLabel(time);
  const day = date && dayLabel(date, today);
  if (kind === "date") return [day, !has("time") && clock].filter(Boolean).join(", ");
  if (kind === "time") return [!has("date") && day, clock].filter(Boolean).join(", ");
  if (kind === "repeat" && repeat) {
    const pattern = describeRepeat(repeat.replace(/;(?:COUNT|UNTIL)=\d+/, ""), repeatFrom);
    return clock && !has("time") && !has("date") ? `${pattern}, ${clock}` : pattern;
  }
  if (kind === "priority" && priority) return PRIORITY_LABELS[priority];
  return kind === "list" ? `#${list}` : text.slice(start, end);
}

/** The lines of a pasted list, without their bullets, numbers and tick boxes. */
export function pastedLines(text: string) {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.replace(/^\s*(?:[-*+–]\s|[•◦▪▫☐]|\d{1,3}[.)]\s)?\s*(?:\[ ?\])?/, "").trim())
    .filter(Boolean);
}

/** One of each kind but tags, in the order typed. A repeat or an end that leaves no due date stays in the title. */
function choose(text: string, offered: Phrase[], calendar: Calendar) {
  let chosen: Phrase[] = [
    ...SINGLE_KINDS.flatMap((kind) => lastOfKind(offered, kind) ?? []),
    ...offered.filter(({ kind }) => kind === "tag")
  ] as Phrase[];
  for (const doubtful of ["repeatEnd", "repeat"]) {
    const { repeat, date } = scheduleOf(text, chosen, calendar);
    if (repeat && date) break;
    chosen = chosen.filter(({ kind }) => kind !== doubtful);
  }
  return chosen.sort((a, b) => a.start - b.start);
}

function keyOf(text: string, { kind, bodyStart, end }: Phrase) {
  return `${kind}:${text.slice(bodyStart, end).toLowerCase()}`;
}

/** Also drops the commas, dashes and brackets that only set a removed part off. */
function titleWithout(text: string, phrases: Phrase[]) {
  let title = text.slice(0, phrases[0]?.start);
  phrases.forEach(({ end }, index) => {
    let [left, right] = [title.trimEnd(), text.slice(end, phrases[index + 1]?.start).trimStart()];
    if (left.endsWith("(") && right.startsWith(")")) [left, right] = [left.slice(0, -1).trimEnd(), right.slice(1)];
    if (left === "" || /[,;:(]$/.test(left)) right = right.replace(/^(?:[,;:.]|[-–—](?=\s|$))/, "");
    title = /^[,;:.!?)](?:\s|$)/.test(right) || left.endsWith("(") ? left + right : `${left} ${right}`;
  });
  const endedOnPart = phrases.length > 0 && /^[\s,;:.)]*$/.test(text.slice(phrases.at(-1)?.end));
  const tidy = title.replace(/\s+/g, " ").trim();
  return endedOnPart ? tidy.replace(/(?:[ ,;:.]| [-–—])+$/, "") : tidy;
}
