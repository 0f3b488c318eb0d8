import { swatches } from "../../theme/swatches";
import type { Note } from "../database/schema";

export type NoteType = Note["type"];

export type Position = { lat: number; lng: number; accuracyM: number | null };

/** What the editor holds. A recording is attached separately, the moment it ends. */
export type NoteInput = Pick<
  Note,
  "type" | "title" | "body" | "color" | "folderId" | "categoryId" | "pinned" | "reminderAt"
> & { placeLabel: string; position: Position | null };

export function blankNote(start: Partial<NoteInput> = {}): NoteInput {
  return {
    type: "text",
    title: "",
    body: "",
    color: swatches.Stone,
    folderId: null,
    categoryId: null,
    pinned: false,
    reminderAt: null,
    placeLabel: "",
    position: null,
    ...start
  };
}

export function inputOf(note: Note): NoteInput {
  const { type, title, body, color, folderId, categoryId, pinned, reminderAt, lat, lng, accuracyM } = note;
  const position = lat === null || lng === null ? null : { lat, lng, accuracyM };
  return {
    type,
    title,
    body,
    color,
    folderId,
    categoryId,
    pinned,
    reminderAt,
    placeLabel: note.placeLabel ?? "",
    position
  };
}
