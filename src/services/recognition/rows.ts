import type { TextLine } from "../../types/geometry";

/** `continuesRow` marks a line printed beside the one before it. `unsure` marks one with a doubtful character. */
export type ReadLine = TextLine & { continuesRow?: boolean; unsure?: boolean };

/** The pieces of one printed row, such as a label and its amount, with their text joined by spaces. */
export type PrintedRow = { text: string; pieces: ReadLine[] };

export function printedRows(lines: ReadLine[]): PrintedRow[] {
  const rows: ReadLine[][] = [];
  for (const line of lines) {
    const row = line.continuesRow ? rows.at(-1) : undefined;
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows.map((pieces) => ({ text: pieces.map(({ text }) => text).join(" "), pieces }));
}

export function plainText(lines: ReadLine[]) {
  return printedRows(lines)
    .map(({ text }) => text)
    .join("\n");
}
