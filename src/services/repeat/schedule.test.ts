import fc from "fast-check";
import { RRule } from "rrule";
import { afterEach, describe, expect, it, vi } from "vitest";

import { dayOfNumber } from "./dayNumbers";
import { cleanRule, eachOf, formatRule, makeRule } from "./rule";
import { firstOccurrence, repeatAfterSkip, repeatAfterTick, upcomingDates } from "./schedule";

const task = (repeatRule, dueDate, repeatFrom = "due") => ({ repeatRule, dueDate, repeatFrom, repeatStart: dueDate });
const tick = (...[rule, due, today, from]) => repeatAfterTick(task(rule, due, from), today)?.dueDate ?? null;

function ticks(rule, start, count) {
  const dates = [];
  let current = task(rule, start);
  for (let next; dates.length < count && (next = repeatAfterTick(current, current.dueDate)); dates.push(next.dueDate)) {
    current = { ...current, ...next };
  }
  return dates;
}

afterEach(() => vi.unstubAllEnvs());

describe("ticking on each due date", () => {
  it.each([
    ["FREQ=MONTHLY", "2027-01-30", "2027-02-28 2027-03-30 2027-04-30"],
    ["FREQ=MONTHLY", "2027-01-31", "2027-02-28 2027-03-31 2027-04-30"],
    ["FREQ=MONTHLY", "2027-02-28", "2027-03-28 2027-04-28 2027-05-28"],
    ["FREQ=MONTHLY;BYMONTHDAY=31", "2027-02-28", "2027-03-31 2027-04-30 2027-05-31"],
    ["FREQ=MONTHLY;BYMONTHDAY=15,30,31", "2027-02-15", "2027-02-28 2027-03-15 2027-03-30"],
    ["FREQ=YEARLY", "2028-02-29", "2029-02-28 2030-02-28 2031-02-28 2032-02-29"],
    ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29", "2030-02-28", "2031-02-28 2032-02-29"],
    ["FREQ=YEARLY;INTERVAL=4", "2096-02-29", "2100-02-28 2104-02-29"],
    ["FREQ=MONTHLY;BYDAY=5FR", "2027-01-29", "2027-04-30 2027-07-30"],
    ["FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13", "2027-08-13", "2028-10-13 2029-04-13"],
    ["FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", "2027-01-29", "2027-02-26 2027-03-31"],
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU", "2027-01-05", "2027-01-17 2027-01-19"],
    ["FREQ=YEARLY;BYDAY=20MO", "2027-05-17", "2028-05-15"],
    ["FREQ=YEARLY;BYYEARDAY=100", "2027-04-10", "2028-04-09"],
    ["FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO", "2027-05-17", "2028-05-15"]
  ])("%s from %s", (rule, start, expected) => {
    expect(ticks(rule, start, expected.split(" ").length).join(" ")).toBe(expected);
  });

  it("ends on its date or after its count", () => {
    expect(ticks("FREQ=DAILY;COUNT=3", "2027-01-06", 9)).toEqual(["2027-01-07", "2027-01-08"]);
    expect(ticks("FREQ=WEEKLY;UNTIL=20270120", "2027-01-06", 9)).toEqual(["2027-01-13", "2027-01-20"]);
  });

  it.each([
    ["Pacific/Auckland", "2027-09-25", "2027-09-26 2027-09-27"],
    ["America/New_York", "2027-03-13", "2027-03-14 2027-03-15"]
  ])("takes no notice of a clock change in %s", (zone, start, expected) => {
    vi.stubEnv("TZ", zone);
    expect(ticks("FREQ=DAILY", start, 2).join(" ")).toBe(expected);
  });
});

describe("ticking on another day", () => {
  it("counts from completion when asked", () => {
    expect(tick("FREQ=MONTHLY;INTERVAL=3", "2026-11-01", "2026-11-29", "completion")).toBe("2027-02-28");
    expect(tick("FREQ=MONTHLY", "2027-08-29", "2027-09-10", "completion")).toBe("2027-10-10");
    expect(tick("FREQ=WEEKLY;BYDAY=MO", "2027-01-11", "2027-01-10", "completion")).toBe("2027-01-18");
  });

  it("moves on when done early", () => {
    expect(tick("FREQ=MONTHLY;BYMONTHDAY=-1", "2027-07-31", "2027-07-30")).toBe("2027-08-31");
  });

  it("does not pile up missed days, nor count them", () => {
    expect(tick("FREQ=DAILY", "2027-01-03", "2027-01-06")).toBe("2027-01-07");
    expect(tick("FREQ=DAILY;INTERVAL=3", "1927-01-01", "2027-01-06")).toBe("2027-01-07");
    expect(repeatAfterTick(task("FREQ=DAILY;COUNT=3", "2026-01-03"), "2027-01-06").repeatRule).toBe(
      "FREQ=DAILY;COUNT=2"
    );
  });

  it("skips to the next day that is not past", () => {
    expect(repeatAfterSkip(task("FREQ=DAILY", "2027-01-03"), "2027-01-06").dueDate).toBe("2027-01-06");
    expect(repeatAfterSkip(task("FREQ=WEEKLY", "2027-01-08", "completion"), "2027-01-06").dueDate).toBe("2027-01-15");
    expect(repeatAfterSkip(task("FREQ=DAILY;COUNT=1", "2027-01-06"), "2027-01-06")).toBeNull();
  });
});

describe("looking ahead", () => {
  it("finds the first occurrence from today", () => {
    expect(firstOccurrence("FREQ=WEEKLY", "2027-01-06")).toBe("2027-01-06");
    expect(firstOccurrence("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "2027-01-06")).toBe("2027-01-11");
    expect(firstOccurrence("FREQ=DAILY;UNTIL=20270105", "2027-01-06")).toBeNull();
  });

  it("lists upcoming dates, from a later day too", () => {
    expect(upcomingDates(task("FREQ=WEEKLY;COUNT=2", "2027-01-06"), 5)).toEqual(["2027-01-06", "2027-01-13"]);
    expect(upcomingDates(task("FREQ=WEEKLY", "2020-01-01"), 2, "2027-01-06")).toEqual(["2027-01-06", "2027-01-13"]);
    expect(upcomingDates(task(null, "2027-01-06"), 5)).toEqual(["2027-01-06"]);
  });

  it.each([
    "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
    "FREQ=MONTHLY;INTERVAL=12;BYMONTH=2",
    "FREQ=MONTHLY;BYDAY=6MO",
    "FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2",
    "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;BYDAY=MO",
    "FREQ=YEARLY;BYMONTH=1;BYYEARDAY=200"
  ])("gives up on %s, which never falls due", (rule) => {
    expect(tick(rule, "2027-01-06", "2027-01-06")).toBeNull();
  });
});

describe("any rule", () => {
  const days = fc.integer({ min: 18_000, max: 24_000 }).map(dayOfNumber);
  const weekdays = fc.uniqueArray(fc.nat(6), { minLength: 1 }).map(eachOf);
  const nthWeekday = fc.record({ weekday: fc.nat(6), nth: fc.constantFrom(1, 2, 3, 4, -1, -2) }).map((day) => [day]);
  const monthDays = fc.uniqueArray(fc.constantFrom(1, 2, 15, 28, -1, -3), { minLength: 1 });
  const months = fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 3 });
  const of = (unit, parts) =>
    fc.record({ interval: fc.integer({ min: 1, max: 6 }), ...parts }).map((all) => formatRule(makeRule(unit, all)));
  const rules = fc.oneof(
    of("day", {}),
    of("week", { weekdays, weekStart: fc.nat(6) }),
    of("month", { monthDays }),
    of("month", { weekdays: nthWeekday }),
    of("month", { weekdays, positions: fc.constantFrom([1], [-1], [2, -2]) }),
    of("year", { months, monthDays }),
    of("year", { months, weekdays: nthWeekday })
  );

  it("agrees with rrule walking the whole way, where no day needs clamping", () => {
    fc.assert(
      fc.property(rules, days, (rule, start) => {
        const walked = new RRule({ ...RRule.parseString(rule), dtstart: new Date(start), count: 7 }).all();
        const later = walked.map((date) => date.toISOString().slice(0, 10)).filter((day) => day > start);
        expect(ticks(rule, start, 6)).toEqual(later.slice(0, 6));
        expect(upcomingDates(task(rule, start), 7)).toEqual([start, ...later.slice(0, 6)]);
        expect(cleanRule(rule)).toBe(rule);
      }),
      { numRuns: 400 }
    );
  });

  it("lands after both today and the due date, on a day of its series", () => {
    fc.assert(
      fc.property(rules, days, days, (rule, due, today) => {
        const next = tick(rule, due, today);
        expect(next > due && next > today).toBe(true);
        expect(upcomingDates(task(rule, due), 1, next)).toEqual([next]);
      })
    );
  });

  it("keeps a month's day wherever the month is long enough", () => {
    fc.assert(
      fc.property(days, (start) => {
        for (const day of ticks("FREQ=MONTHLY", start, 26)) {
          const length = new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)), 0).getDate();
          expect(Number(day.slice(8))).toBe(Math.min(length, Number(start.slice(8))));
        }
      })
    );
  });
});
