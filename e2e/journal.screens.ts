import { dayOf, shiftDay } from "../src/services/dates";
import { saveDiaryEntry } from "../src/services/journal/diaryWriting";
import { saveMood } from "../src/services/journal/moodLog";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, openApp, test } from "./support/test";

async function fill(core) {
  const day = (back) => shiftDay(dayOf(core.now()), -back);
  for (const [back, score] of [4, 5, 3, 4, 0, 2, 3, 4, 4, 0, 0, 1, 2, 4, 5, 0, 3, 4, 3, 5].entries()) {
    const tags = [["work"], ["family", "散歩"], ["sleep", "work"]][back % 3];
    if (score) await saveMood(core, { date: day(back), score, tags, note: back ? "" : "A slow, bright morning." });
  }
  const entries = [
    ["First snow", "The streets were quiet, and the bakery was already warm."],
    ["A very long title about the day that everything happened at once and then some more", "Где-то далеко. 遠くで。"],
    ["", "Only a line today."]
  ];
  for (const [index, [title, body]] of entries.entries()) {
    await saveDiaryEntry(core, null, { date: day(index * 2), title, body, linkMood: true });
  }
}

test("Mood and Diary, empty", async ({ page }) => {
  await openApp(page, "/mood");
  await inspect(page, "mood-empty");
  await openApp(page, "/diary");
  await inspect(page, "diary-empty");
});

test("Mood and Diary, full", async ({ page }) => {
  await openSeeded(page, "/mood", fill);
  await inspect(page, "mood");
  await page.getByRole("heading", { name: "Most common tags" }).scrollIntoViewIfNeeded();
  await inspect(page, "mood-patterns");
  await button(page, "Tags and note").click();
  await inspect(page, "mood-sheet");
  await openApp(page, "/diary");
  await inspect(page, "diary");
  await button(page, /First snow/).click();
  await inspect(page, "diary-entry");
});
