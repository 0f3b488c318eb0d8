import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { isRealDay } from "../repeat/dayNumbers";
import { cleanRule } from "../repeat/rule";
import { parseQuickAdd, partLabel, pastedLines } from "./quickAdd";

const now = new Date("2027-01-06T10:00");
const parse = (text, options = {}) => parseQuickAdd(text, { now, dayFirst: false, ...options });

const WORDS =
  `buy Milk the a for with on at by due in every every! other until from starting times 0 1 2 15 31 99 1st 2nd 31st last
  day days weeks month year weekday of and May march Feb fri Monday SAT today tomorrow tonight next this morning noon 9am 5:30 13pm
  1/2 2/30 2027-02-01 2028 !high p2 #Home #1 @bills @ café 买菜 🙂 ( ) , - . " hours daily`.split(/\s+/);
const lines = fc.oneof(
  { weight: 9, arbitrary: fc.array(fc.constantFrom(...WORDS), { maxLength: 10 }).map((words) => words.join(" ")) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) }
);
const wordsOf = (text) => text.match(/[^\s,;:.()–—!?-]+/g) ?? [];

describe("quick add", () => {
  it("gives each part its span and label", () => {
    const text = "Pay rent tomorrow at 9am !high every month #Home @bills";
    const parsed = parse(text);
    expect(
      parsed.parts.map((part) => [text.slice(part.start, part.end), partLabel(part, parsed, text, "2027-01-06")])
    ).toEqual([
      ["tomorrow", "Tomorrow"],
      ["at 9am", expect.stringMatching(/^0?9.00/)],
      ["!high", "High priority"],
      ["every month", "Every month"],
      ["#Home", "#Home"],
      ["@bills", "@bills"]
    ]);
  });

  it("puts a dismissed part back in the title, and keeps it there while typing goes on", () => {
    const text = "delete mails up to january 30th";
    const dismissed = parse(text).parts.map(({ key }) => key);
    expect(parse(text, { dismissed })).toMatchObject({ title: text, date: null, parts: [] });
    expect(parse(`please ${text} !high`, { dismissed })).toMatchObject({ title: `please ${text}`, priority: "high" });
  });

  it("drops a repeat's end along with the repeat", () => {
    const text = "Drops every day until Friday";
    expect(parse(text, { dismissed: [parse(text).parts[0].key] })).toMatchObject({ title: text, date: null });
  });

  it("follows the locale's order of day and month", () => {
    expect(parse("Dentist on 2/9").date).toBe("2027-02-09");
    expect(parse("Dentist on 2/9", { dayFirst: true }).date).toBe("2027-09-02");
    expect(parse("Dentist 2.9.2027", { dayFirst: true }).date).toBe("2027-09-02");
  });

  it("knows existing names with spaces, in their own spelling", () => {
    const known = { lists: ["Home", "Home Office", "2027"], tags: ["Slow Jobs"] };
    expect(parse("Desk #home office @slow jobs", known)).toMatchObject({
      title: "Desk",
      list: "Home Office",
      tags: ["Slow Jobs"]
    });
    expect(parse("Desk #home officer", known)).toMatchObject({ title: "Desk officer", list: "Home" });
    expect(parse("Goals #2027", known).list).toBe("2027");
  });

  it("splits a pasted list", () => {
    expect(pastedLines("- milk\r\n\r\n2. eggs\n* [ ] 3 limes\n• -5 °C coat\n")).toEqual([
      "milk",
      "eggs",
      "3 limes",
      "-5 °C coat"
    ]);
  });

  it("never loses a typed word: each is in a part or in the title, in order", () => {
    fc.assert(
      fc.property(lines, (text) => {
        const { title, parts } = parse(text);
        const gaps = [...parts, { start: text.length }].map(({ start }, index) =>
          text.slice(parts[index - 1]?.end, start)
        );
        expect(wordsOf(title)).toEqual(gaps.flatMap(wordsOf));
        parts.slice(1).forEach((part, index) => expect(part.start).toBeGreaterThanOrEqual(parts[index].end));
      }),
      { numRuns: 1500 }
    );
  });

  it("gives only values that a task can hold", () => {
    fc.assert(
      fc.property(lines, (text) => {
        const { title, date, time, repeat } = parse(text);
        expect(title === "").toBe(text.trim() === "");
        if (date || time || repeat) expect(isRealDay(date)).toBe(true);
        if (time) expect(time).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        if (repeat) expect(cleanRule(repeat)).toBe(repeat);
      }),
      { numRuns: 1500 }
    );
  });
});
