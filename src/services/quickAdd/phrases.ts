// Finds everything in a line that could be a part. Whether it is one is for context.ts to say.
import { MAX_GROUP_NAME } from "../tasks/limits";
import { foldText } from "../text";
import { takesBy } from "./commonWords";
import { wordBefore } from "./context";
import { readDay, type NamedDay } from "./days";
import { matchAt, skipSpaces, wordsAt, type Calendar, type Certainty } from "./forms";
import { readRepeat, readRepeatEnd, type NamedRepeat, type RepeatEnd } from "./repeats";
import { readTime, type NamedTime } from "./times";

export type Priority = "low" | "med" | "high";

type Values = {
  date: NamedDay;
  time: NamedTime;
  repeat: NamedRepeat;
  repeatEnd: RepeatEnd;
  priority: Priority;
  list: string;
  tag: string;
};

export type PartKind = keyof Values;

/** From `start` to `end`, with its lead-in word ("on", "at") first. The words after that begin at `bodyStart`. */
export type Phrase<Kind extends PartKind = PartKind> = {
  [Each in Kind]: {
    kind: Each;
    value: Values[Each];
    certainty: Certainty;
    lead: string;
    start: number;
    bodyStart: number;
    end: number;
  };
}[Kind];

export type KnownNames = { lists?: string[]; tags?: string[] };

const DAY_LEAD = wordsAt(
  "due:?(?: (?:on|by|at|before))?|on|by|at|for|before|until|up to|(?:starting|beginning)(?: (?:on|from))?"
);
const REPEAT_START_LEAD = wordsAt("from|starts?(?: on)?");
const TIME_LEAD = wordsAt("due(?: (?:by|at|before))?|at(?: (?:about|around))?|by|before|around|for|@");
const PRIORITY = wordsAt("!(high|hi|medium|med|low|[123])|p([123])");
const PRIORITIES: Record<string, Priority> = { h: "high", 1: "high", m: "med", 2: "med", l: "low", 3: "low" };
const NAME = /[^\s,;#@()!?"“”]*[^\s,;#@()!?"“”.:]/y;
/** "#1207", "#2B" and "#ff0000" are numbers and colours. */
const NOT_A_NAME = /^(?:[\d$£€'’*=+_.-]|(?=.*\d)[\da-f]{3,8}$|([a-f])\1{2,5}$)/i;
const NEXT_WORD = /"[^"]*"|“[^”]*”|\(|\S+?,(?=\D)|\S+/y;

export function findPhrases(text: string, calendar: Calendar, known: KnownNames = {}) {
  const phrases: Phrase[] = [];
  let repeats = false;
  for (let at = skipSpaces(text, 0); at < text.length; at = skipSpaces(text, at)) {
    const phrase: Phrase | null = readMarker(text, at, known) ?? readWhen(text, at, calendar, repeats);
    if (phrase) phrases.push(phrase);
    repeats ||= phrase?.kind === "repeat";
    at = phrase?.end ?? matchAt(NEXT_WORD, text, at)?.end ?? text.length;
  }
  return phrases;
}

function readWhen(text: string, start: number, calendar: Calendar, afterRepeat: boolean): Phrase | null {
  const bare = { lead: "", start, bodyStart: start };
  const repeat = readRepeat(text, start, calendar);
  if (repeat) return { kind: "repeat", ...bare, ...repeat };
  const end = afterRepeat && readRepeatEnd(text, start, calendar);
  if (end) return { kind: "repeatEnd", ...bare, ...end };

  const ledBy = (pattern: RegExp) => {
    const leadEnd = matchAt(pattern, text, start)?.end;
    return leadEnd
      ? [{ lead: text.slice(start, leadEnd).toLowerCase(), start, bodyStart: skipSpaces(text, leadEnd) }]
      : [];
  };
  for (const place of [...ledBy(DAY_LEAD), ...(afterRepeat ? ledBy(REPEAT_START_LEAD) : []), bare]) {
    const led = place.lead ? readRepeat(text, place.bodyStart, calendar) : null;
    if (led && place.lead !== "for") return { kind: "repeat", ...place, ...led };
    const day = readDay(text, place.bodyStart, calendar);
    if (day && !isLoose(text, place)) return { kind: "date", ...place, ...day };
  }
  const afterSign = text[start] === "@" ? [{ lead: "at", start, bodyStart: start + 1 }] : [];
  for (const place of [...ledBy(TIME_LEAD), ...afterSign, bare]) {
    const time = readTime(text, place.bodyStart, calendar);
    if (time) return { kind: "time", ...place, ...time };
  }
  return null;
}

/** The "on" of "turn it on tomorrow" and the "by" of "drop by Friday" belong to the verb. */
function isLoose(text: string, { lead, start, bodyStart }: Pick<Phrase, "lead" | "start" | "bodyStart">) {
  if (lead === "by") return takesBy(wordBefore(text, start));
  return lead === "on" && /^(?:to[dmn]|tm|in\s)/i.test(text.slice(bodyStart, bodyStart + 3));
}

function readMarker(text: string, start: number, known: KnownNames): Phrase | null {
  const place = { lead: "", start, bodyStart: start, certainty: "sure" } as const;
  const priority = matchAt(PRIORITY, text, start);
  const level = priority && PRIORITIES[priority.groups.join("").charAt(0)];
  if (level) return { kind: "priority", value: level, ...place, end: priority.end };
  if (text[start] !== "#" && text[start] !== "@") return null;
  const kind = text[start] === "#" ? "list" : "tag";
  const name = readName(text, start + 1, (kind === "list" ? known.lists : known.tags) ?? []);
  return name && { kind, ...place, ...name };
}

/** An existing name may hold spaces, and keeps its own spelling. */
function readName(text: string, at: number, known: string[]) {
  const [existing] = known
    .filter((name) => foldText(text.slice(at, at + name.length)) === foldText(name))
    .filter((name) => /^(?:$|[\s,;)]|[.:!?](?:\s|$))/.test(text.slice(at + name.length)))
    .sort((a, b) => b.length - a.length);
  if (existing) return { value: existing, end: at + existing.length };
  const end = matchAt(NAME, text, at)?.end ?? at;
  const value = text.slice(at, end);
  const isName = value && value.length <= MAX_GROUP_NAME && !NOT_A_NAME.test(value) && !/[@#]/.test(text.charAt(end));
  return isName ? { value, end } : null;
}
