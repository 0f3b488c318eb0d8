import { expect, test } from "vitest";

import { dayLabel } from "./dateLabels";
import { shiftDay, shiftMonth, weeksOf } from "./dates";
import { writesDayFirst } from "./settings/settings";

test("a month's grid starts on the chosen day", () => {
  expect(weeksOf("2027-01", "mon")[0].indexOf("2027-01-01")).toBe(4);
  expect(weeksOf("2027-01", "sun")[0].indexOf("2027-01-01")).toBe(5);
  expect(weeksOf("2027-01", "sun").at(-1)[0]).toBe("2027-01-31");
  expect(weeksOf("2027-02", "mon")).toHaveLength(4);
});

test("days and months step across year ends and leap days", () => {
  expect([shiftDay("2028-02-28", 1), shiftDay("2027-01-01", -1), shiftMonth("2027-01", -13)]).toEqual([
    "2028-02-29",
    "2026-12-31",
    "2025-12"
  ]);
});

test("nearby days are named, and another year is shown", () => {
  expect(["2027-01-05", "2027-01-06", "2027-01-07"].map((day) => dayLabel(day, "2027-01-06"))).toEqual([
    "Yesterday",
    "Today",
    "Tomorrow"
  ]);
  expect(dayLabel("2028-03-01", "2027-01-06")).toContain("2028");
});

test("the order of day and month follows the locale", () => {
  expect(["en-US", "en-GB", "de-DE", "ja-JP", "ar-EG"].map(writesDayFirst)).toEqual([false, true, true, false, true]);
});
