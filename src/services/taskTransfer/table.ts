import Papa from "papaparse";

import { foldText } from "../text";
import { damaged, keep, type IncomingTask, type TextFile } from "./incoming";

export type Row = {
  /** A cell, trimmed, by its column's name in lower case without spaces or punctuation. A missing one is "". */
  (column: string): string;
  /** "Heading: value" for each filled cell under a column that the format does not know. */
  others(): string[];
};

export type Layout = { columns: string[]; isHeader(has: (column: string) => boolean): boolean };

const DELIMITERS = [",", ";", "\t", "|"];
const HEAD = { characters: 20_000, rows: 40 };

/** The rows below a CSV file's header, wherever that is, or null when no row is a header of this layout. */
export function readTable(file: TextFile, { columns, isHeader }: Layout): Row[] | null {
  const findHeader = (rows: string[][]) =>
    rows.findIndex((row) => {
      const keys = row.map(keyOf);
      return isHeader((column) => keys.includes(column));
    });
  // Papa's own guess at the delimiter goes by the first rows, which may be a title or a preamble.
  const delimiter = DELIMITERS.find(
    (each) => findHeader(parse(file.text.slice(0, HEAD.characters), each, HEAD.rows).data) >= 0
  );
  if (!delimiter) return null;

  const { data, errors } = parse(file.text, delimiter);
  const broken = errors.find(({ code }) => code === "MissingQuotes");
  if (broken) throw damaged(file, `a quotation mark in row ${(broken.row ?? 0) + 1} is never closed`);
  const start = findHeader(data);
  const header = data[start] ?? [];
  const places = new Map(header.map((name, index) => [keyOf(name), index] as const).reverse());
  const isFiller = (cells: string[]) =>
    cells.every((cell) => !cell.trim()) || cells.every((cell, index) => cell === header[index]);
  const known = new Set(columns.map((column) => places.get(column)));
  const rowOf = (cells: string[]) =>
    Object.assign((column: string) => cells[places.get(column) ?? -1]?.trim() ?? "", {
      others: () =>
        cells.flatMap((cell, index) =>
          !known.has(index) && cell.trim() ? `${header[index]?.trim() || "Other"}: ${cell.trim()}` : []
        )
    });
  return data
    .slice(start + 1)
    .filter((cells) => !isFiller(cells))
    .map(rowOf);
}

/** A spreadsheet writes "true" back in its own language. */
export function isYes(cell: string) {
  return /^(?:y|yes|true|1|x|done|completed?|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i.test(cell);
}

/** A priority by the format's name or number for it. Any other text is kept in the notes. */
export function setPriority(task: IncomingTask, cell: string, levels: Record<string, IncomingTask["priority"]>) {
  const level = Object.entries(levels).find(([name]) => name === keyOf(cell.replace(/[.,]0+$/, "")).replace(/^p/, ""));
  if (level) task.priority = level[1];
  else keep(task, "Priority", cell);
}

function parse(text: string, delimiter: string, preview = 0) {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });
}

/** A heading or keyword without its case, spaces and punctuation. */
export function keyOf(word: string) {
  return foldText(word).replace(/[\s_.:*"'-]/g, "");
}
