import { and, sql, type SQLWrapper } from "drizzle-orm";

/** Lower case without accents: what `searchText` columns hold, and how names are compared. */
export function foldText(text: string) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replaceAll("ς", "σ");
}

export function searchWords(query: string) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** True for rows whose folded text holds every word typed; undefined, which drizzle ignores, when none was. */
export function containsWords(foldedText: SQLWrapper, query: string) {
  return and(...searchWords(query).map((word) => sql`instr(${foldedText}, ${word}) > 0`));
}

export function countOf(count: number, one: string, many = `${one}s`) {
  return `${count.toLocaleString()} ${count === 1 ? one : many}`;
}

/** A row's dot-separated caption. */
export function joinCaption(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(" · ");
}

export function formatBytes(bytes: number) {
  const units = ["bytes", "KB", "MB", "GB"];
  const step = Math.min(units.length - 1, Math.floor(Math.log10(Math.max(bytes, 1)) / 3));
  const size = bytes / 1000 ** step;
  return `${size.toLocaleString(undefined, { maximumFractionDigits: size < 10 ? 1 : 0 })} ${units[step]}`;
}

export function escapeHtml(text: string) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
