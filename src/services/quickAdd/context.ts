// Tells "call Sam Friday" from "Friday Night Lights" by the words on either side.
import {
  changesAmount,
  isDeterminer,
  isLink,
  isLooseDeterminer,
  isMeasure,
  isVerb,
  labelsNumber,
  namesOccasion,
  pointsElsewhere,
  takesPreposition
} from "./commonWords";
import type { Phrase } from "./phrases";

type Surroundings = {
  phrase: Phrase;
  body: string;
  /** The words on each side as typed; "" where the line, or a clause of it, begins or ends. */
  before: string;
  after: string;
  /** The line's first word, where a capital means nothing. */
  opening: string;
  /** Whether a date and a time, or the like, stand side by side. */
  isPaired: boolean;
  usesCase: boolean;
};

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|24\/7)$/;

/** The phrases that mean what they look like, the most certain last. */
export function believable(text: string, found: Phrase[]) {
  const phrases = found.filter(({ certainty, lead }) => lead || certainty !== "led");
  const line = { usesCase: /(?:^|\s)[a-z]/.test(text), opening: /\S+/.exec(text)?.[0] ?? "" };
  const kept: Phrase[] = [];
  // From the right: a phrase ends its clause only if what follows it leaves the title too.
  for (const [index, phrase] of [...phrases.entries()].reverse()) {
    const next = areNeighbours(text, phrase, kept[0]) ? kept[0] : undefined;
    const previous = areNeighbours(text, phrases[index - 1], phrase) ? phrases[index - 1] : undefined;
    // In "move it to Friday 3pm" and "the 3pm Friday meeting", neither half is the task's own.
    const previousIsTaken = previous && isTaken(text, previous);
    if (previousIsTaken && previous.kind === "date" && phrase.kind === "time") continue;
    const surroundings = {
      ...line,
      phrase,
      body: text.slice(phrase.bodyStart, phrase.end),
      before: previous && isMarker(previous) ? "" : wordBefore(text, phrase.start),
      after: next ? "" : wordAfter(text, phrase.end),
      isPaired: [!previousIsTaken && previous, next].some(
        (other) => other && !isMarker(other) && other.kind !== phrase.kind
      )
    };
    if (isBelievable(surroundings)) kept.unshift(phrase);
  }
  return kept.sort((a, b) => Number(isFirmlyLed(a)) - Number(isFirmlyLed(b)));
}

function isBelievable(place: Surroundings) {
  const { phrase, body } = place;
  if (phrase.kind === "priority") return body.startsWith("!") || !isPageOrLevel(place);
  if (isMarker(phrase)) return true;
  if (belongsToWordBefore(place) || isPartOfName(place) || isOtherNumber(place)) return false;
  return STANDS_ALONE[phrase.certainty](place);
}

const STANDS_ALONE: Record<Phrase["certainty"], (place: Surroundings) => boolean> = {
  sure: ({ after }) => after.toLowerCase() !== "of",

  plain({ phrase, body, before, after, isPaired }) {
    if (/^in\s/i.test(body) && /^(?:before|after|or)$/i.test(after)) return false;
    if (endsClause(after) || isPaired || (before === "" && isVerb(after))) return true;
    if (isFirmlyLed(phrase)) return !takesPreposition(before) || isDeterminer(after);
    // "Jan 20 dentist" is a date, and "Sunday roast" is not.
    return before === "" && !phrase.lead && !/^[a-z]+day\b/i.test(body);
  },

  weak({ phrase, body, before, after, isPaired }) {
    const opensOrder = before === "" && isVerb(after) && !/(?:ly|everyday)$/i.test(body);
    if (isPaired && phrase.kind !== "repeat") return true;
    if (isFirmlyLed(phrase) || isPaired) return endsClause(after) || opensOrder || phrase.kind === "time";
    return opensOrder || (after === "" && !/^(?:in|we|i|he|she|they)$/i.test(before));
  },

  led({ phrase, body, before, after }) {
    if (/^yesterday/i.test(body)) return phrase.lead === "due";
    return isFirmlyLed(phrase) && (endsClause(after) || (before === "" && isVerb(after)));
  }
};

function belongsToWordBefore({ phrase, before, body, after }: Surroundings) {
  if (phrase.lead || /^(?:in|within|on|at)\s/i.test(body)) return false;
  if (/^(?:every|each)\b/i.test(body)) return isDeterminer(before) && !endsClause(after);
  if (isLooseDeterminer(before)) return /^sun$/i.test(body) || !endsClause(after);
  // A capital A is a name: "vitamin A daily".
  return (isDeterminer(before) && before !== "A") || pointsElsewhere(before);
}

function isTaken(text: string, { lead, certainty, start }: Phrase) {
  const before = wordBefore(text, start);
  return !lead && certainty === "plain" && (isDeterminer(before) || pointsElsewhere(before));
}

function isPartOfName({ phrase, body, before, after, opening, isPaired, usesCase }: Surroundings) {
  if (!phrase.lead && namesOccasion(before, body)) return true;
  if (before && /^The(?:\s+[A-Z][a-z]+)+$/.test(body)) return true;
  if (usesCase && !isPaired && (body === "SAT" || /^in\s+\S+\s+[A-Z][a-z]/.test(body))) return true;
  if (/^(?:Noon|Midnight|[A-Z][a-z]+ly)$/.test(body)) {
    return !phrase.lead && !isPaired && isCapitalised(before) && before !== opening;
  }
  const runsOn = /^[A-Z][a-z]+(?:\s+[A-Z][a-z]+)*$/.test(body) && isCapitalised(after);
  const opensLine = before === "" && (phrase.certainty === "sure" || phrase.lead !== "");
  return runsOn && !opensLine && !isVerb(after) && !isLink(after);
}

/** Fractions, scores, verses, ratios, street corners and ranges of time. */
function isOtherNumber({ phrase, body, before, after, opening, isPaired }: Surroundings) {
  const { kind, lead, certainty } = phrase;
  if (!/^\d/.test(body) || kind === "repeatEnd") return false;
  if (!lead && labelsNumber(before) && !/[a-z]/i.test(body)) return true;
  if (kind === "time" && (after === "-" || (/^and$/i.test(before) && !lead && !isPaired))) return true;
  if (certainty === "plain" || certainty === "sure") return false;
  if (isMeasure(after)) return true;
  if (FRACTION.test(body)) return !/^(?:on|due)/.test(lead) && !isPaired;
  if (isPaired) return false;
  if (certainty === "led") {
    return (
      /^(?:or|and)$/i.test(after) || (kind === "date" ? lead === "at" : changesAmount(lead === "by" ? opening : before))
    );
  }
  if (kind !== "time" || lead) return false;
  const isVerse = isCapitalised(before) && before !== opening && /^(?:[1-9]|1[0-2]):(?!00|30)/.test(body);
  return isVerse || !/[05]$/.test(body) || /^(?:in|under)$/i.test(before);
}

function isPageOrLevel({ before, after }: Surroundings) {
  const describesNext = before !== "" && (!endsClause(after) || /^(?:to|and)$/.test(after));
  return describesNext || /^(?:the|a|an|all|at|level|from|to)$/.test(before);
}

/** "for" leads a date only loosely: "tickets for Friday" are bought before it. */
const isFirmlyLed = ({ lead }: Phrase) => lead !== "" && lead !== "for";
const isMarker = ({ kind }: Phrase) => kind === "priority" || kind === "list" || kind === "tag";
const isCapitalised = (word: string) => /^[A-Z][a-z]/.test(word);
const endsClause = (after: string) => after === "" || isLink(after);

function areNeighbours(text: string, left?: Phrase, right?: Phrase) {
  return left && right && /^[\s,]*$/.test(text.slice(left.end, right.start));
}

export function wordBefore(text: string, at: number) {
  const word =
    text
      .slice(Math.max(0, at - 80), at)
      .trimEnd()
      .split(/\s/)
      .at(-1) ?? "";
  return /[,;:(.!?–—-]$/.test(word) ? "" : word;
}

/** "-" stands for a second time, as in "3pm to 4pm" or "8am and 8pm". */
function wordAfter(text: string, at: number) {
  const rest = text.slice(at);
  if (/^\s*(?:[-–]|to|till?|until|and)\s*\d\d?(?::\d\d|\s*[ap]m\b|$)/i.test(rest)) return "-";
  return /^\s+([^\s,;:.!?()–—-][^\s,;:.!?()]*)/.exec(rest)?.[1] ?? "";
}
