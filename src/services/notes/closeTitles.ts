import { and, desc, or, type SQL } from "drizzle-orm";
import Fuse from "fuse.js";

import type { Sql } from "../database/database";
import { notes } from "../database/schema";
import { containsWords, searchWords } from "../text";

// A shorter word is one slip away from too many others.
const MIN_FORGIVEN_LENGTH = 4;
const MAX_CANDIDATES = 300;
// Two swapped letters in a word of five count as two errors.
const MAX_ERROR_SHARE = 0.4;

/** The ids of the notes whose titles hold every word typed, give or take a slip, closest first. */
export async function closeTitles(sql: Sql, query: string, among: SQL | undefined) {
  const words = searchWords(query);
  const forgiven = words.filter((word) => word.length >= MIN_FORGIVEN_LENGTH);
  if (forgiven.length === 0) return [];
  const candidates = await sql
    .select({ id: notes.id, title: notes.foldedTitle })
    .from(notes)
    .where(and(among, ...words.map(holdsHalfOf)))
    .orderBy(desc(notes.pinned), desc(notes.updatedAt))
    .limit(MAX_CANDIDATES);
  return new Fuse(candidates, { keys: ["title"], threshold: MAX_ERROR_SHARE, ignoreLocation: true })
    .search({ $and: forgiven.map((title) => ({ title })) })
    .map(({ item }) => item.id);
}

/** One slip, even two swapped letters, leaves whole the part before the middle letter or the part after it. */
function holdsHalfOf(word: string) {
  const letters = Array.from(word);
  const middle = Math.floor(letters.length / 2);
  const parts = word.length < MIN_FORGIVEN_LENGTH ? [letters] : [letters.slice(0, middle), letters.slice(middle + 1)];
  return or(...parts.map((part) => containsWords(notes.foldedTitle, part.join(""))));
}
