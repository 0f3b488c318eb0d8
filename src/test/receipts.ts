import type { ReadLine } from "../services/recognition/rows";
import { pagePhoto, type PagePhotoOptions } from "./pagePhoto";

/** Two or more spaces part the pieces of a row. */
export const AMERICAN_RECEIPT = `MAPLE STREET MARKET
418 Maple Street
Dayton, OH 45402
03/04/2026 5:42 PM
Whole milk   $3.49
Sourdough loaf   $5.25
Ground coffee   $11.99
SUBTOTAL   $20.73
SALES TAX   $1.50
TOTAL   $22.23
CASH   $40.00
CHANGE   $17.77
Return by 04/03/2026`;

export const BRITISH_RECEIPT = `Harbour Grocers Ltd
12 Quay Road, Whitby
VAT No 123 4567 89
Marmalade   £2.75
Cheddar   £4.60
Oat biscuits   £1.85
BALANCE DUE   £9.20
CONTACTLESS   £9.20
CHANGE   £0.00
Total savings   £1.30
03/04/26 17:42`;

/** A receipt as the reader would give it. A piece that ends in "?" was read with doubt. */
export function linesOf(text: string): ReadLine[] {
  return text.split("\n").flatMap((row, index) =>
    row
      .trim()
      .split(/ {2,}/)
      .map((piece, column): ReadLine => {
        const [left, right, top, bottom] = [column / 4, (column + 0.9) / 4, (index + 1) / 60, (index + 1.8) / 60];
        const box: ReadLine["box"] = [
          [left, top],
          [right, top],
          [right, bottom],
          [left, bottom]
        ];
        return { text: piece.replace(/\?$/, ""), box, continuesRow: column > 0, unsure: piece.endsWith("?") };
      })
  );
}

/** A JPEG of a till roll, flat unless `askew`, with its amounts set well to the right. */
export async function receiptPhoto(text: string, options: PagePhotoOptions = {}) {
  const lines = text
    .split("\n")
    .map((row) => row.replace(/^(.*?) {2,}/, (_, label) => label + " ".repeat(52 - 2.4 * label.length)));
  return (await pagePhoto({ kind: "receipt", lines, points: 11, askew: false, width: 560, height: 1540, ...options }))
    .bytes;
}
