import { dayLabel, timeLabel } from "../dateLabels";
import { dayOf } from "../dates";
import type { NoteType, Position } from "./noteInput";
import type { NoteSummary } from "./noteQueries";

export const TYPE_NAMES: Record<NoteType, string> = { text: "Note", voice: "Voice note", location: "Location note" };

/** A card's two texts. A note without a title goes by its place, or else its first line. */
export function headlineOf({ type, title, placeLabel, excerpt }: NoteSummary) {
  const lines = excerpt
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  const heading = title || placeLabel || lines.shift() || TYPE_NAMES[type];
  // Around a search match, line breaks could push the word out of sight.
  return { heading, preview: lines.join(excerpt.startsWith("…") ? " " : "\n") };
}

export function changedLabel({ updatedAt }: NoteSummary, today: string) {
  return dayLabel(dayOf(new Date(updatedAt)), today);
}

export function reminderLabel(reminderAt: string, today: string) {
  return `${dayLabel(reminderAt.slice(0, 10), today)}, ${timeLabel(reminderAt.slice(11))}`;
}

/** Five decimals are about a metre. Written with points in every language, as map apps expect them. */
export function positionLabels({ lat, lng, accuracyM }: Position) {
  return {
    Latitude: lat.toFixed(5),
    Longitude: lng.toFixed(5),
    Accuracy: accuracyM === null ? "Not known" : `Within ${Math.ceil(accuracyM).toLocaleString()} m`
  };
}
