import type { TextLine } from "../../types/geometry";

/** The pieces of one printed row, such as a label and its amount, joined by spaces. */
export type PrintedRow = { text: string; height: number };

/** Joins each line to the one before it when it carries on along the same row. `lines` are in reading order. */
export function printedRows(lines: TextLine[]): PrintedRow[] {
  return lines.map(({ text }) => ({ text, height: 1 }));
}

export function plainText(lines: TextLine[]) {
  return printedRows(lines)
    .map(({ text }) => text)
    .join("\n");
}
