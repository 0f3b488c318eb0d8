import type { StoredFile } from "../database/schema";
import { dayLabel } from "../dateLabels";
import { dayOf } from "../dates";
import { extensionOf } from "../storage/fileNames";
import { countOf, formatBytes, joinCaption } from "../text";

export type Medium = "image" | "pdf" | "audio" | "other";

export const MAX_FILE_NAME_LENGTH = 200;

/** How a file can be shown. The stored extension decides, as it does for the viewers; an SVG could hold a script. */
export function mediumOf({ uri, mime }: Pick<StoredFile, "uri" | "mime">): Medium {
  const extension = extensionOf(uri);
  if (extension === "pdf") return "pdf";
  if (/^(jpe?g|png|gif|webp|bmp|hei[cf]|avif)$/.test(extension)) return "image";
  return mime.startsWith("audio/") || /^(m4a|mp3|wav|aac|ogg|opus|flac)$/.test(extension) ? "audio" : "other";
}

/** With the date too, when `today` is given. */
export function fileCaption(file: StoredFile, today?: string) {
  return joinCaption(
    kindLabel(file),
    file.pageCount !== null && countOf(file.pageCount, "page"),
    file.durationMs !== null && durationLabel(file.durationMs),
    formatBytes(file.sizeBytes),
    today && dayLabel(dayOf(new Date(file.createdAt)), today)
  );
}

/** "3:07". */
export function durationLabel(ms: number) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Without line breaks, or the direction marks that can make "fdp.exe" read as "exe.pdf". */
export function readableName(name: string) {
  return name
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u0000-\u001f]+/g, " ")
    .trim();
}

function kindLabel(file: StoredFile) {
  if (file.kind === "audio") return "Recording";
  if (file.kind === "scan" && mediumOf(file) !== "pdf") return file.pageCount === 1 ? "Image" : "Images";
  const extension = extensionOf(file.uri);
  return extension === "bin" ? "File" : extension.toUpperCase();
}
