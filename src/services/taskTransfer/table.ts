import Papa from "papaparse";

import { damaged, type TextFile } from "./incoming";

/** A row's cells, trimmed, by their column's name in lower case without spaces or punctuation. Missing ones are "". */
export type Row = (column: string) => string;
export type Table = { rows: Row[]; headings: Map<string, string> };

const DELIMITERS = [",", ";", "\t", "|"];
const HEAD = { characters: 20_000, rows: 40 };

/** Reads a CSV file from its header row, wherever that is, if one has the columns that `isHeader` asks for. */
export function readTable(file: TextFile, isHeader: (has: (column: string) => boolean) => boolean): Table | null {
  const findHeader = (rows: string[][]) => rows.findIndex((row) => isHeader((name) => row.map(keyOf).includes(name)));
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
  return {
    headings: new Map(header.map((name) => [keyOf(name), name.trim()])),
    rows: data
      .slice(start + 1)
      .filter((cells) => !isFiller(cells))
      .map((cells) => (column) => cells[places.get(column) ?? -1]?.trim() ?? "")
  };
}

/** A spreadsheet writes "true" back in its own language. */
export function isYes(cell: string) {
  return /^(?:y|yes|true|1|x|done|completed?|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i.test(cell);
}

function parse(text: string, delimiter: string, preview = 0) {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });
}

function keyOf(heading: string) {
  return heading.toLowerCase().replace(/[\s_.:*"'-]/g, "");
}
