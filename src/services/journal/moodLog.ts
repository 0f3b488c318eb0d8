import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { moodEntries } from "../database/schema";
import { dayOf } from "../dates";
import { parseInput } from "../errors";
import { dayRule, optionalText, requiredText } from "../inputRules";

export type MoodInput = { date: string; score: number | null; tags: string[]; note: string };

const MAX_TAGS = 20;
const CHOOSE_A_FACE = "Choose the face that fits.";

/** Tags are kept in lower case, so that "Work" and "work" count as one. */
export function cleanMoodTag(tag: string) {
  return parseInput(requiredText("tag", 30), tag).toLowerCase().replace(/\s+/g, " ");
}

/** A date has one mood: saving again replaces it. */
export async function saveMood(core: Core, input: MoodInput) {
  const today = dayOf(core.now());
  const rules = z.object({
    date: dayRule.refine((date) => date <= today, "That day hasn't come yet. Choose today or an earlier day."),
    score: z.int(CHOOSE_A_FACE).min(1, CHOOSE_A_FACE).max(5, CHOOSE_A_FACE),
    tags: z.array(z.string()).max(MAX_TAGS, `Choose up to ${MAX_TAGS} tags.`),
    note: optionalText("note", 2000)
  });
  const { date, tags, ...rest } = parseInput(rules, input);
  const mood = { ...rest, tags: [...new Set(tags.map(cleanMoodTag))] };
  await core.db.write((sql) =>
    sql
      .insert(moodEntries)
      .values({ ...mood, date, id: core.newId(), createdAt: core.now().getTime() })
      .onConflictDoUpdate({ target: moodEntries.date, set: mood })
  );
}

export async function deleteMood(core: Core, date: string) {
  await core.db.write((sql) => sql.delete(moodEntries).where(eq(moodEntries.date, date)));
}
