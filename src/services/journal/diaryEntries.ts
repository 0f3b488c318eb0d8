import { desc, eq, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { stateSlot } from "../database/state";
import { diaryEntries, moodEntries } from "../database/schema";
import { dayOf } from "../dates";

export type DiaryInput = { date: string; title: string; body: string; linkMood: boolean };

/** What was typed and not yet saved, for one entry or for a new one. */
export function diaryDraft(id: string | null) {
  return stateSlot<DiaryInput>(`diary.draft.${id ?? "new"}`);
}

export function listDiary(core: Core, _: null, limit: number) {
  const { id, date, title, body, moodEntryId, createdAt } = diaryEntries;
  return core.db.read((sql) =>
    sql
      .select({ id, date, title, opening: fragment<string>`substr(${body}, 1, 160)`, score: moodEntries.score })
      .from(diaryEntries)
      .leftJoin(moodEntries, eq(moodEntries.id, moodEntryId))
      .orderBy(desc(date), desc(createdAt))
      .limit(limit)
  );
}

/** The entry as saved and any unsaved draft of it. Null when it has been deleted. */
export function openDiaryEntry(core: Core, id: string | null) {
  return core.db.read(async (sql) => {
    const entry = id ? await sql.select().from(diaryEntries).where(eq(diaryEntries.id, id)).get() : null;
    if (entry === undefined) return null;
    const saved: DiaryInput = entry
      ? { date: entry.date, title: entry.title, body: entry.body, linkMood: entry.moodEntryId !== null }
      : { date: dayOf(core.now()), title: "", body: "", linkMood: true };
    return { saved, draft: await diaryDraft(id).get(sql) };
  });
}
