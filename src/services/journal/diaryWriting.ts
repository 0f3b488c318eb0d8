import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { diaryEntries, moodEntries } from "../database/schema";
import { parseInput } from "../errors";
import { dayRule, optionalText } from "../inputRules";
import { diaryDraft, type DiaryInput } from "./diaryEntries";

const rules = z
  .object({
    date: dayRule,
    title: optionalText("title", 200),
    body: optionalText("entry", 200_000),
    linkMood: z.boolean()
  })
  .refine(({ title, body }) => title || body, { path: ["body"], error: "Write a title or a few words first." });

/** `linkMood` ties the entry to the mood of its date, when there is one. */
export async function saveDiaryEntry(core: Core, id: string | null, input: DiaryInput) {
  const { linkMood, ...written } = parseInput(rules, input);
  return core.db.write(async (sql) => {
    const mood = await sql.select().from(moodEntries).where(eq(moodEntries.date, written.date)).get();
    const entry = { ...written, moodEntryId: linkMood && mood ? mood.id : null };
    const entryId = id ?? core.newId();
    await sql
      .insert(diaryEntries)
      .values({ ...entry, id: entryId, createdAt: core.now().getTime() })
      .onConflictDoUpdate({ target: diaryEntries.id, set: entry });
    await diaryDraft(id).clear(sql);
    return entryId;
  });
}

export async function deleteDiaryEntry(core: Core, id: string) {
  await core.db.write(async (sql) => {
    await sql.delete(diaryEntries).where(eq(diaryEntries.id, id));
    await diaryDraft(id).clear(sql);
  });
}

/** Null forgets the draft. */
export function keepDiaryDraft(core: Core, id: string | null, draft: DiaryInput | null) {
  return core.db.write((sql) => (draft ? diaryDraft(id).set(sql, draft) : diaryDraft(id).clear(sql)));
}
