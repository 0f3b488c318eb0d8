import { and, desc, eq, isNull, sql as fragment, type Column } from "drizzle-orm";

import type { Core } from "../core";
import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { noteCategories, notes, storedFiles } from "../database/schema";
import { byName } from "../folders/names";
import { containsWords, searchWords } from "../text";
import { closeTitles } from "./closeTitles";

/** For a folder or category, undefined means any, and null means Unfiled. */
export type NoteFilter = { folderId?: string | null; categoryId?: string | null; query: string };

export type NoteSummary = Awaited<ReturnType<typeof latestNotes>>[number];

const EXCERPT_LENGTH = 160;
const EXCERPT_LEAD = 24;

/** Pinned first, then the most recently changed. `approximate` means that only near spellings were found. */
export function listNotes(core: Core, { folderId, categoryId, query }: NoteFilter, limit: number) {
  const filed = and(filedUnder(notes.folderId, folderId), filedUnder(notes.categoryId, categoryId));
  const [firstWord] = searchWords(query);
  return core.db.read(async (sql) => {
    const exact = await summaries(sql, firstWord)
      .where(and(filed, containsWords(notes.searchText, query)))
      .orderBy(desc(notes.pinned), desc(notes.updatedAt))
      .limit(limit);
    const closeIds = exact.length === 0 && firstWord ? (await closeTitles(sql, query, filed)).slice(0, limit) : [];
    if (closeIds.length === 0) return { notes: exact, approximate: false };
    const close = await summaries(sql).where(isAmong(notes.id, closeIds));
    return { notes: close.sort((a, b) => closeIds.indexOf(a.id) - closeIds.indexOf(b.id)), approximate: true };
  });
}

export function latestNotes(core: Core, count: number) {
  return core.db.read((sql) => summaries(sql).orderBy(desc(notes.updatedAt)).limit(count));
}

export async function getNote(core: Core, id: string) {
  const found = await core.db.read((sql) =>
    sql
      .select({ note: notes, recording: storedFiles })
      .from(notes)
      .leftJoin(storedFiles, eq(storedFiles.id, notes.audioFileId))
      .where(eq(notes.id, id))
      .get()
  );
  return found ? { ...found.note, recording: found.recording } : null;
}

export async function listCategories(core: Core) {
  return (await core.db.read((sql) => sql.select().from(noteCategories))).sort(byName);
}

function filedUnder(column: Column, id: string | null | undefined) {
  if (id === undefined) return undefined;
  return id === null ? isNull(column) : eq(column, id);
}

/** What a card shows. Only an excerpt of the body leaves the database: its start, or the part around `word`. */
function summaries(sql: Sql, word?: string) {
  const start = word ? fragment`max(1, instr(lower(${notes.body}), ${word}) - ${EXCERPT_LEAD})` : fragment`1`;
  const { id, type, title, color, folderId, categoryId, pinned, reminderAt, placeLabel, updatedAt } = notes;
  return sql
    .select({
      ...{ id, type, title, color, folderId, categoryId, pinned, reminderAt, placeLabel, updatedAt },
      excerpt: fragment<string>`iif(${start} > 1, '…', '') || substr(${notes.body}, ${start}, ${EXCERPT_LENGTH})`,
      durationMs: storedFiles.durationMs
    })
    .from(notes)
    .leftJoin(storedFiles, eq(storedFiles.id, notes.audioFileId));
}
