import { describe, expect, it } from "vitest";

import { dateLabel } from "../dateLabels";
import { fieldsOfRule, ruleOfFields } from "./fields";
import { cleanRule } from "./rule";
import { describeRepeat } from "./words";

const EDITABLE = [
  ["FREQ=DAILY", "Every day"],
  ["FREQ=DAILY;INTERVAL=3;COUNT=5", "Every 3 days, 5 times"],
  ["FREQ=WEEKLY;BYDAY=MO", "Every Monday"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,SU", "Every 2 weeks on Fri and Sun"],
  ["FREQ=MONTHLY;UNTIL=20270601", `Every month until ${dateLabel("2027-06-01")}`],
  ["FREQ=MONTHLY;BYDAY=2TU", "Every month on the second Tuesday"],
  ["FREQ=MONTHLY;BYDAY=-1FR", "Every month on the last Friday"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "Every month on the last day"],
  ["FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", "Every month on the last working day"],
  ["FREQ=YEARLY;COUNT=1", "Every year, last time"]
];

describe("a rule", () => {
  it.each([
    ...EDITABLE,
    ["FREQ=MONTHLY;BYMONTHDAY=1,12,22", "Every month on the 1st, 12th and 22nd"],
    ["FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=12", "Every year on 12 June"],
    ["FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "Every year on the fourth Thursday in November"]
  ])("%s reads as %s", (rule, words) => {
    expect(describeRepeat(rule)).toBe(words);
  });

  it("says when it counts from completion", () => {
    expect(describeRepeat("FREQ=WEEKLY;INTERVAL=2", "completion")).toBe("Every 2 weeks after completion");
  });

  it.each(EDITABLE)("%s passes through the editor's fields unchanged", (rule) => {
    expect(ruleOfFields(fieldsOfRule(rule, "2027-01-06"))).toBe(rule);
  });

  it("offers the due date's weekday and week when the rule names none", () => {
    expect(fieldsOfRule("FREQ=MONTHLY", "2027-01-12")).toMatchObject({ monthlyOn: "date", nth: 2, weekday: 2 });
    expect(fieldsOfRule(null, "2027-01-29")).toMatchObject({ nth: -1, weekday: 5 });
  });

  it("is tidied when it comes from another app", () => {
    expect(cleanRule("RRULE:byday=+2tu;FREQ=MONTHLY;INTERVAL=1;BYHOUR=9;UNTIL=20270301T235959Z;")).toBe(
      "FREQ=MONTHLY;BYDAY=2TU;UNTIL=20270301"
    );
  });

  it.each([
    ...["", "weekly", "FREQ=HOURLY", "FREQ=DAILY;INTERVAL=0", "FREQ=DAILY;INTERVAL=-1", "FREQ=DAILY;COUNT=x"],
    ...["FREQ=DAILY;BYHOUR=9,17", "FREQ=WEEKLY;BYDAY=XX", "FREQ=MONTHLY;BYMONTHDAY=32", "FREQ=DAILY;UNTIL=20270230"],
    "FREQ=YEARLY;RSCALE=HEBREW"
  ])("refuses “%s”", (text) => {
    expect(cleanRule(text)).toBeNull();
  });
});
