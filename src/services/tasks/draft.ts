// A task that is being written: typed words, which quick add reads, and fields picked by hand. The later one wins.
import { dayOf } from "../dates";
import { parseQuickAdd, partLabel, pastedLines, type QuickAdd, type QuickAddOptions } from "../quickAdd/quickAdd";
import { withRepeat } from "./deadlines";
import { MAX_PASTED_TASKS } from "./limits";
import { BLANK_TASK, type TaskValues } from "./taskValues";

type Values = Partial<TaskValues>;
type PartKind = QuickAdd["parts"][number]["kind"];

export type Draft = { text: string; picked: Values; dismissed: string[]; oneALine: boolean };

/** `presets` fill what is neither typed nor picked. */
export type DraftOptions = Omit<QuickAddOptions, "dismissed"> & { presets?: Values };

export const EMPTY_DRAFT: Draft = { text: "", picked: {}, dismissed: [], oneALine: true };

const FIELD_OF_PART = {
  date: "dueDate",
  time: "dueTime",
  repeat: "repeatRule",
  repeatEnd: "repeatRule",
  priority: "priority",
  list: "list",
  tag: "tags"
} satisfies Record<PartKind, keyof TaskValues>;

/** The tasks that saving would add, what the fields show, and a chip for each typed part that is in force. */
export function readDraft({ text, picked, dismissed, oneALine }: Draft, options: DraftOptions) {
  const base = { ...BLANK_TASK, ...options.presets };
  const shared = { ...base, ...picked };
  // An empty field is on screen long before the parser is needed.
  if (text === "") return { tasks: [shared], fields: shared, chips: [], lineCount: 0 };
  const lines = pastedLines(text);
  const today = dayOf(options.now);
  if (lines.length > 1 && oneALine) {
    // One past the limit is enough for saving to refuse.
    const tasks = lines
      .slice(0, MAX_PASTED_TASKS + 1)
      .map((line) => combine(shared, parseQuickAdd(line, options), {}, today));
    return { tasks, fields: shared, chips: [], lineCount: lines.length };
  }
  const { first, rest } = splitFirstLine(text);
  const parsed = parseQuickAdd(first, { ...options, dismissed });
  const fields = combine(base, parsed, picked, today);
  const typed = typedValues(parsed);
  const chips = parsed.parts
    .filter(
      ({ kind }) =>
        kind === "tag" || typed[FIELD_OF_PART[kind]] === fields[FIELD_OF_PART[kind]] || !(FIELD_OF_PART[kind] in picked)
    )
    .map((part) => ({
      key: part.key,
      label: partLabel(part, { ...parsed, date: fields.dueDate, time: fields.dueTime }, first, today)
    }))
    .filter((chip, index, all) => all.findIndex(({ key }) => key === chip.key) === index);
  const notes = [rest, fields.notes].filter(Boolean).join("\n\n");
  return { tasks: [{ ...fields, notes }], fields, chips, lineCount: lines.length };
}

/** Typing a new date, priority or the like replaces the one picked before. */
export function withText(draft: Draft, text: string, options: DraftOptions): Draft {
  const typedIn = (words: string) =>
    typedValues(parseQuickAdd(splitFirstLine(words).first, { ...options, dismissed: draft.dismissed }));
  const [{ tags: oldTags = [], ...before }, { tags: newTags = [], ...after }] = [typedIn(draft.text), typedIn(text)];
  const picked = { ...draft.picked };
  for (const key of Object.keys(after) as (keyof typeof after)[]) if (after[key] !== before[key]) delete picked[key];
  picked.tags &&= [
    ...picked.tags.filter((tag) => newTags.includes(tag) || !oldTags.includes(tag)),
    ...newTags.filter((tag) => !oldTags.includes(tag))
  ];
  return { ...draft, text, picked };
}

export function withPicked(draft: Draft, changes: Values, options: DraftOptions): Draft {
  const current = readDraft(draft, options).fields;
  const picked = { ...draft.picked, ...changes };
  const today = dayOf(options.now);
  if (changes.dueDate === null) Object.assign(picked, { dueTime: null, reminder: false, repeatRule: null });
  if (changes.dueTime && !current.dueDate) picked.dueDate = today;
  if (changes.repeatRule)
    picked.dueDate = withRepeat({ ...current, repeatStart: null }, { ...current, ...changes }, today).dueDate;
  return { ...draft, picked };
}

function combine(base: TaskValues, parsed: QuickAdd, picked: Values, today: string): TaskValues {
  const typed = typedValues(parsed);
  const tags = picked.tags ?? [...base.tags, ...parsed.tags];
  const values = { ...base, ...typed, ...picked, tags, title: parsed.title };
  if (typed.dueDate || picked.dueDate === null || picked.repeatRule) return values;
  // A bare time or repeat starts on the day already chosen, if there is one.
  const start = { ...base, ...picked, repeatRule: null, repeatStart: null };
  return { ...values, dueDate: start.dueDate ? withRepeat(start, values, today).dueDate : parsed.date };
}

function typedValues({ date, time, priority, repeat, repeatFrom, list, tags, parts }: QuickAdd): Values {
  return {
    ...(parts.some(({ kind }) => kind === "date") && { dueDate: date }),
    ...(time && { dueTime: time }),
    ...(priority && { priority }),
    ...(repeat && { repeatRule: repeat, repeatFrom }),
    ...(list && { list }),
    tags
  };
}

function splitFirstLine(text: string) {
  const [first = "", ...others] = text.trim().split(/\r\n|[\r\n\u2028\u2029]/);
  return { first, rest: others.join("\n").trim() };
}
