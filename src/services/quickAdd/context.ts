// Tells "call Sam Friday" from "Friday Night Lights" by the words on either side.
import type { Phrase } from "./phrases";

type Surroundings = {
  phrase: Phrase;
  body: string;
  /** The words on each side as typed; "" where the line, or a clause of it, begins or ends. */
  before: string;
  after: string;
  /** Whether `before` is the first word of the line, where a capital means nothing. */
  beforeIsFirst: boolean;
  /** Whether a date and a time, or the like, stand side by side. */
  isPaired: boolean;
  usesCase: boolean;
};

const words = (list: string) => new Set(list.trim().split(/\s+/));

const DETERMINERS = words(`the a an my your our their this that these those some any no last next every each one`);
const POINTING_ELSEWHERE = words(`of from since to than about re after between like called named vs`);
const NAMED_DAY_STARTS = words(`
  black good cyber easter palm ash shrove maundy holy taco super bowl fat ruby giving casual freaky mothering
  manic blue bloody pancake meatless throwback usa psychology india
`);
const NUMBER_LABELS = words(`
  part page pages chapter episode step size score scored rated rate grade level season day week lesson section verse
  version v ratio room instalment installment payment round psalm psalms
`);
/** Words that start a new thought, so what stands before them describes nothing after. */
const LINKS = words(`
  about re regarding with without to for at in on from and or but so if when because before after then via by over
  around until while please asap sharp latest i we ish near
`);
const VERBS = words(`
  add apply arrange ask attend bake book bring buy call cancel change charge check clean clear collect complete
  confirm contact cook create deliver do draft drive drop email empty feed fetch file fill find finish fix fly follow
  get give go grab hand help invite join leave look mail make meet message move mow order organise organize pack pay
  phone pick plan post practice practise prep prepare print put read register remember remind renew reply return
  review ring run schedule see sell send set ship sign sort start study submit take talk tell text tidy try update
  upload vacuum visit walk wash watch water work write
`);
const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|24\/7)$/;

/** The phrases that mean what they look like, the most certain last. */
export function believable(text: string, phrases: Phrase[]) {
  const usesCase = /(?:^|\s)[a-z]/.test(text);
  const kept: Phrase[] = [];
  // From the right: a phrase ends its clause only if what follows it leaves the title too.
  for (let index = phrases.length - 1; index >= 0; index--) {
    const phrase = phrases[index] as Phrase;
    const next = neighbour(text, phrase, kept[0]) ? kept[0] : undefined;
    const previous = neighbour(text, phrases[index - 1], phrase) ? phrases[index - 1] : undefined;
    const before = previous && isMarker(previous) ? "" : wordBefore(text, phrase.start);
    const surroundings = {
      phrase,
      body: text.slice(phrase.bodyStart, phrase.end),
      before,
      after: next ? "" : wordAfter(text, phrase.end),
      beforeIsFirst: text.slice(0, phrase.start).trim() === before,
      isPaired: [previous, next].some((other) => other && !isMarker(other) && other.kind !== phrase.kind),
      usesCase
    };
    if (isBelievable(surroundings)) kept.unshift(phrase);
  }
  return kept.sort((a, b) => Number(isFirmlyLed(a)) - Number(isFirmlyLed(b)));
}

function isBelievable(place: Surroundings) {
  const { phrase, after } = place;
  if (phrase.kind === "priority") return place.body.startsWith("!") || !isPageOrLevel(place);
  if (isMarker(phrase)) return true;
  if (belongsToWordBefore(place) || isPartOfName(place) || isOtherNumber(place)) return false;

  const endsClause = after === "" || LINKS.has(after.toLowerCase());
  const opensLine = place.before === "" && !phrase.lead;
  switch (phrase.certainty) {
    case "sure":
      return after.toLowerCase() !== "of";
    case "plain":
      if (/^in\s/i.test(place.body) && /^(?:before|after)$/i.test(after)) return false;
      if (endsClause || place.isPaired || isVerb(after)) return true;
      if (opensLine) return !/^[a-z]+day(?:\s+[a-z]+)?$/i.test(place.body) || /^next/i.test(place.body);
      return isFirmlyLed(phrase) && (phrase.kind === "time" || place.before === "" || !isCompound(after));
    case "weak":
      if (place.isPaired && (phrase.kind !== "repeat" || endsClause)) return true;
      if (isFirmlyLed(phrase)) return endsClause || phrase.kind === "time" || (place.before === "" && isVerb(after));
      return opensLine
        ? after === "" || isVerb(after)
        : after === "" && !/^(?:in|we|i|he|she|they)$/i.test(place.before);
    case "led":
      if (place.body.toLowerCase() === "yesterday") return phrase.lead === "due";
      return isFirmlyLed(phrase) && !isAmount(place) && (endsClause || (place.before === "" && isVerb(after)));
  }
}

function belongsToWordBefore({ phrase, before, body }: Surroundings) {
  const word = before.toLowerCase();
  if (phrase.lead || /^(?:in|within|on|at|every!?|each)\s/i.test(body)) return false;
  // "Do this tomorrow" and "the one to go to today" end on a small word that describes nothing.
  if (/^(?:this|that|these|those|one|some)$/.test(word) && !/sun|weekly|daily|monthly|yearly/i.test(body)) return false;
  return (
    DETERMINERS.has(word) ||
    POINTING_ELSEWHERE.has(word) ||
    (/['’]s$/.test(word) && phrase.certainty === "weak" && phrase.kind === "repeat")
  );
}

function isPartOfName({ phrase, body, before, after, beforeIsFirst, isPaired, usesCase }: Surroundings) {
  if (!phrase.lead && NAMED_DAY_STARTS.has(before.toLowerCase()) && /^[a-z]+day$/i.test(body)) return true;
  if (body === "SAT" && usesCase && !isPaired) return true;
  if (
    /^in\s+\S+\s+[A-Z][a-z]/.test(body) ||
    (phrase.lead === "" && /^(?:Noon|Midnight)$/.test(body) && before && !isPaired)
  ) {
    return true;
  }
  if (phrase.kind === "repeat" && /^[A-Z][a-z]+ly$/.test(body)) return isCapitalised(before) && !beforeIsFirst;
  const runsOn = /^[A-Z][a-z]+(?:\s+[A-Z][a-z]+)*$/.test(body) && isCapitalised(after) && !isVerb(after);
  return runsOn && !LINKS.has(after.toLowerCase()) && (before !== "" || phrase.certainty !== "sure");
}

/** Fractions, scores, verses and ratios. */
function isOtherNumber({ phrase, body, before, after, beforeIsFirst, isPaired }: Surroundings) {
  if (phrase.kind === "time" && /^(?:to|until|till|[-–])$/i.test(after) && phrase.lead === "") return true;
  if (phrase.certainty !== "weak" || !/^\d/.test(body) || phrase.kind === "repeatEnd") return false;
  if (!phrase.lead && NUMBER_LABELS.has(before.toLowerCase())) return true;
  if (FRACTION.test(body)) return !/^(?:on|due)/.test(phrase.lead) && !isPaired;
  if (phrase.kind !== "time" || phrase.lead || isPaired) return false;
  const isVerse = isCapitalised(before) && !beforeIsFirst && /^(?:[1-9]|1[0-2]):(?!00|30)/.test(body);
  return isVerse || !/[05]$/.test(body) || /^(?:in|under)$/i.test(before);
}

/** "Cut the dose by 2" and "look at 3 for now" count things. */
function isAmount({ phrase, before, after, isPaired }: Surroundings) {
  if (phrase.kind !== "time" || isPaired) return false;
  return (
    /^(?:look|looking|start|stop|set|cap|price|sell)$/i.test(before) ||
    /^(?:or|and|in)$/i.test(after) ||
    /^(?:by|around|before)$/.test(phrase.lead)
  );
}

function isPageOrLevel({ before, after }: Surroundings) {
  return (
    /^(?:the|a|an|all|at|level|from|to)$/i.test(before) ||
    /^(?:of|to|and|bugs?|incidents?|tickets?|issues?)$/i.test(after)
  );
}

/** "Work on Monday meeting notes": a lower-case word that starts no new thought is described by the date. */
function isCompound(after: string) {
  return /^[a-z]/.test(after) && !DETERMINERS.has(after);
}

/** "for" leads a date only loosely: "tickets for Friday" are bought before it. */
const isFirmlyLed = ({ lead }: Phrase) => lead !== "" && lead !== "for";
const isMarker = ({ kind }: Phrase) => kind === "priority" || kind === "list" || kind === "tag";
const isCapitalised = (word: string) => /^[A-Z][a-z]/.test(word);
const isVerb = (word: string) => VERBS.has(word.toLowerCase());

function neighbour(text: string, left?: Phrase, right?: Phrase) {
  return left && right && /^[\s,]*$/.test(text.slice(left.end, right.start));
}

function wordBefore(text: string, at: number) {
  const word = text.slice(0, at).trimEnd().split(/\s/).at(-1) ?? "";
  return /[,;:(.!?–—-]$/.test(word) ? "" : word;
}

function wordAfter(text: string, at: number) {
  const rest = text.slice(at);
  if (/^\s*[-–]\s*\d/.test(rest)) return "-";
  return /^\s+([^\s,;:.!?()–—-][^\s,;:.!?()]*)/.exec(rest)?.[1] ?? "";
}
