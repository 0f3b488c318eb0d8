import { between, count, eq, sql as fragment } from "drizzle-orm";

import type { Core } from "../core";
import { moodEntries } from "../database/schema";
import { lastDayOf, shiftDay } from "../dates";

export const MOOD_NAMES = ["Very low", "Low", "Okay", "Good", "Great"];
export const TREND_DAYS = 30;

const ENTRIES_FOR_PATTERNS = 2;
const COMMON_TAGS = 6;

export function moodName(score: number) {
  return MOOD_NAMES[score - 1] ?? "";
}

export async function moodOn(core: Core, date: string) {
  const entry = await core.db.read((sql) => sql.select().from(moodEntries).where(eq(moodEntries.date, date)).get());
  return { date, entry: entry ?? null };
}

export function scoresInMonth(core: Core, month: string) {
  return scoresBetween(core, `${month}-01`, lastDayOf(month));
}

/** Null until there are enough entries to show a pattern. */
export async function moodPatterns(core: Core, today: string) {
  const weekday = fragment<number>`cast(strftime('%w', ${moodEntries.date}) as integer)`;
  const weekdays = await core.db.read((sql) =>
    sql
      .select({ weekday, average: fragment<number>`avg(${moodEntries.score})`, entries: count() })
      .from(moodEntries)
      .groupBy(weekday)
  );
  if (weekdays.reduce((sum, { entries }) => sum + entries, 0) < ENTRIES_FOR_PATTERNS) return null;

  const tags = await core.db.read((sql) =>
    sql.values<[tag: string, days: number]>(
      fragment`select value, count(*) from ${moodEntries} join json_each(${moodEntries.tags})
        group by value order by count(*) desc, value limit ${fragment.raw(String(COMMON_TAGS))}`
    )
  );
  const first = shiftDay(today, 1 - TREND_DAYS);
  const scores = await scoresBetween(core, first, today);
  return {
    trend: Array.from({ length: TREND_DAYS }, (_, offset) => shiftDay(first, offset)).map((date) => ({
      date,
      score: scores[date] ?? null
    })),
    weekdays,
    tags: tags.map(([tag, days]) => ({ tag, days }))
  };
}

async function scoresBetween(core: Core, first: string, last: string) {
  const rows = await core.db.read((sql) =>
    sql
      .select({ date: moodEntries.date, score: moodEntries.score })
      .from(moodEntries)
      .where(between(moodEntries.date, first, last))
  );
  return Object.fromEntries(rows.map(({ date, score }) => [date, score]));
}
