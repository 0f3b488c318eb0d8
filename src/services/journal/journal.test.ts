import { beforeEach, expect, test } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { listDiary, openDiaryEntry } from "./diaryEntries";
import { deleteDiaryEntry, saveDiaryEntry } from "./diaryWriting";
import { moodOn, moodPatterns, scoresInMonth } from "./moodHistory";
import { deleteMood, saveMood } from "./moodLog";

let core;
beforeEach(async () => {
  core = await openNodeCore();
});

const log = (date, score, tags = []) => saveMood(core, { date, score, tags, note: "" });
const write = (date, more = {}) => saveDiaryEntry(core, null, { date, title: date, body: "", linkMood: true, ...more });

test("a date keeps one mood, and a diary entry stays linked when it changes", async () => {
  await log("2027-01-06", 3);
  await write("2027-01-06");
  await log("2027-01-06", 5);
  expect(await scoresInMonth(core, "2027-01")).toEqual({ "2027-01-06": 5 });
  expect(await listDiary(core, null, 10)).toMatchObject([{ score: 5 }]);
});

test("a future date or a missing face is refused beside its field", async () => {
  await expect(log("2027-01-07", 3)).rejects.toMatchObject({ fields: { date: expect.stringMatching(/hasn't come/) } });
  for (const score of [null, 0, 6, 2.5]) {
    await expect(log("2027-01-06", score)).rejects.toMatchObject({ fields: { score: "Choose the face that fits." } });
  }
  expect((await moodOn(core, "2027-01-06")).entry).toBeNull();
});

test("patterns need two entries, leave gaps, and count a tag once whatever its case", async () => {
  await log("2027-01-06", 5, ["Work", "work ", "sleep"]);
  expect(await moodPatterns(core, "2027-01-06")).toBeNull();
  await log("2026-12-30", 2, ["WORK"]);
  await log("2026-12-07", 1);

  const { trend, weekdays, tags } = await moodPatterns(core, "2027-01-06");
  expect(trend).toHaveLength(30);
  expect(trend[0]).toEqual({ date: "2026-12-08", score: null });
  expect(trend.filter(({ score }) => score).map(({ date }) => date)).toEqual(["2026-12-30", "2027-01-06"]);
  expect(weekdays).toMatchObject([
    { weekday: 1, average: 1 },
    { weekday: 3, average: 3.5 }
  ]);
  expect(tags).toEqual([
    { tag: "work", days: 2 },
    { tag: "sleep", days: 1 }
  ]);
});

test("the diary lists the latest date first, and outlives a deleted mood", async () => {
  await log("2027-01-02", 4);
  await write("2027-01-02");
  const later = await write("2027-01-05", { linkMood: false });
  await deleteMood(core, "2027-01-02");
  expect(await listDiary(core, null, 10)).toMatchObject([{ date: "2027-01-05" }, { date: "2027-01-02", score: null }]);
  await deleteDiaryEntry(core, later);
  expect(await openDiaryEntry(core, later)).toBeNull();
});

test("an empty diary entry is refused", async () => {
  await expect(write("2027-01-06", { title: " " })).rejects.toMatchObject({ fields: { body: expect.any(String) } });
});
