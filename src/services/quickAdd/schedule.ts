import { shiftDay } from "../dates";
import { formatRule, namesDays, type Rule } from "../repeat/rule";
import { firstOccurrence } from "../repeat/schedule";
import { addLength } from "./days";
import type { Calendar } from "./forms";
import type { PartKind, Phrase } from "./phrases";
import type { RepeatEnd } from "./repeats";
import { settleTime } from "./times";
import { DAY_PART_TIMES } from "./vocabulary";

export type Schedule = {
  date: string | null;
  time: string | null;
  /** RRULE text, which starts on `date`. */
  repeat: string | null;
  repeatFrom: "due" | "completion";
};

export function lastOfKind<Kind extends PartKind>(phrases: Phrase[], kind: Kind) {
  return phrases.filter((phrase) => phrase.kind === kind).at(-1) as Phrase<Kind> | undefined;
}

/** What a line's date, time and repeat come to together. `date` is null for a repeat that never falls due. */
export function scheduleOf(line: string, phrases: Phrase[], { today, clock }: Calendar): Schedule {
  const day = lastOfKind(phrases, "date")?.value;
  const named = lastOfKind(phrases, "time")?.value;
  const repeat = lastOfKind(phrases, "repeat")?.value;
  const time = named
    ? settleTime(named, line, Boolean(day ?? repeat))
    : (DAY_PART_TIMES[day?.dayPart ?? repeat?.dayPart ?? ""] ?? null);
  const given = day?.day ?? named?.day;
  const hasPassed = !given && time !== null && time <= clock;
  const from = given ?? shiftDay(today, hasPassed ? 1 : 0);
  if (!repeat) return { date: given ?? (time && from), time, repeat: null, repeatFrom: "due" };

  const { rule } = repeat;
  const keepsTodaysPlace = hasPassed && rule.unit !== "day" && !namesDays(rule);
  const first = keepsTodaysPlace ? addLength(today, { ...rule, interval: 1 }) : firstOccurrence(formatRule(rule), from);
  const end = lastOfKind(phrases, "repeatEnd")?.value;
  const ended = first && end ? { ...rule, ...endOf(rule, end, first) } : rule;
  return {
    date: first && ended.until && ended.until < first ? null : first,
    time,
    repeat: formatRule(ended),
    repeatFrom: repeat.fromCompletion ? "completion" : "due"
  };
}

function endOf(rule: Rule, end: RepeatEnd, first: string): Partial<Rule> {
  if (!("length" in end)) return end;
  const isOnceEach =
    rule.unit === end.length.unit && rule.interval === 1 && rule.weekdays.length + rule.monthDays.length <= 1;
  return isOnceEach ? { count: end.length.interval } : { until: shiftDay(addLength(first, end.length), -1) };
}
