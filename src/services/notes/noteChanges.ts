import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Core } from "../core";
import { folders, noteCategories, notes } from "../database/schema";
import { dateLabel, timeLabel } from "../dateLabels";
import { dayOf, timeOf } from "../dates";
import { InputError, parseInput } from "../errors";
import { insertFileRecord } from "../files/fileRecords";
import { optionalText } from "../inputRules";
import { extensionOf } from "../storage/fileNames";
import { withNewFiles } from "../storage/newFiles";
import { foldText, searchWords } from "../text";
import { blankNote, type NoteInput } from "./noteInput";
import type { Take } from "./recording";

/** A note with nothing written, recorded or located. */
export class EmptyNoteError extends InputError {}

const MAX_BODY_LENGTH = 500_000;

const noteRule = z.object({
  type: z.enum(notes.type.enumValues),
  title: optionalText("title", 200),
  // Not trimmed: indents and blank lines are the writer's own.
  body: z.string().max(MAX_BODY_LENGTH, `Keep the note to ${MAX_BODY_LENGTH.toLocaleString()} characters.`),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, "Choose a colour."),
  folderId: z.string().nullable(),
  categoryId: z.string().nullable(),
  pinned: z.boolean(),
  reminderAt: z.iso.datetime({ local: true, precision: -1, error: "Choose a date and time." }).nullable(),
  placeLabel: optionalText("place", 200),
  position: z.object({ lat: z.number(), lng: z.number(), accuracyM: z.number().nullable() }).nullable()
});

const WHEN_EMPTY: Record<NoteInput["type"], Record<string, string>> = {
  text: { body: "Write a title or a note first." },
  voice: { body: "Record or write something first." },
  location: { placeLabel: "Name the place, or use your current location." }
};

/** Creates or updates. The caller chooses the id, so saving twice never makes two notes. */
export async function saveNote(core: Core, id: string, input: NoteInput) {
  const note = parseInput(noteRule, input);
  const now = core.now().getTime();
  const row = noteRow(note);
  await core.db.write(async (sql) => {
    const stored = await sql.select({ recording: notes.audioFileId }).from(notes).where(eq(notes.id, id)).get();
    if (!row.searchText && !note.position && !stored?.recording) throw new EmptyNoteError(WHEN_EMPTY[note.type]);
    // A folder or category deleted since the editor opened must not cost the user their text.
    if (row.folderId && !(await sql.$count(folders, eq(folders.id, row.folderId)))) row.folderId = null;
    if (row.categoryId && !(await sql.$count(noteCategories, eq(noteCategories.id, row.categoryId))))
      row.categoryId = null;
    if (stored)
      await sql
        .update(notes)
        .set({ ...row, updatedAt: now })
        .where(eq(notes.id, id));
    else await sql.insert(notes).values({ ...row, id, createdAt: now, updatedAt: now });
  });
}

/** Lists a recording in Files and links it to the note, which is created if need be. An earlier one stays in Files. */
export function attachRecording(core: Core, id: string, { file, durationMs }: Take) {
  const moment = core.now();
  const now = moment.getTime();
  return withNewFiles(core, async (addFile) => {
    const uri = await addFile(file, extensionOf(file.name));
    await core.db.write(async (sql) => {
      const stored = await sql.select({ title: notes.title }).from(notes).where(eq(notes.id, id)).get();
      const name = stored?.title || `Voice note, ${dateLabel(dayOf(moment))}, ${timeLabel(timeOf(moment))}`;
      const record = { name, kind: "audio" as const, mime: file.mime, uri, sizeBytes: file.size, durationMs };
      const link = { audioFileId: await insertFileRecord(core, sql, record), updatedAt: now };
      await sql
        .insert(notes)
        .values({ ...noteRow(blankNote({ type: "voice" })), ...link, id, createdAt: now })
        .onConflictDoUpdate({ target: notes.id, set: link });
    });
  });
}

/** Its recording stays in Files. */
export async function deleteNote(core: Core, id: string) {
  await core.db.write((sql) => sql.delete(notes).where(eq(notes.id, id)));
}

export function noteRow({ position, placeLabel, ...note }: NoteInput) {
  return {
    ...note,
    ...(position ?? { lat: null, lng: null, accuracyM: null }),
    placeLabel: placeLabel || null,
    foldedTitle: foldText(note.title),
    // A search looks for each word separately, so repeats would only lengthen it.
    searchText: [...new Set(searchWords(`${note.title} ${placeLabel} ${note.body}`))].join(" ")
  };
}
