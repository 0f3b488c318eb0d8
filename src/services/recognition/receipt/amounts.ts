import type { PrintedRow } from "../rows";
import { kindOf, type RowKind } from "./labels";

/** A row that ends in money. Amounts are in hundredths, and `amount` is the last of `amounts`. */
export type MoneyRow = { kind: RowKind; amount: number; amounts: number[]; unsure: boolean };

const GROUPED = String.raw`\d{1,3}(?:[.,']\d{2,3})*[.,']\d{3}|\d{1,3}(?: \d{3})+(?=,)`;
const WITH_CENTS = new RegExp(
  String.raw`(^|[^\d.,]|[a-z][.,] ?)(${GROUPED}|\d{0,9}) ?[.,] ?(\d\d)(?! ?%|\d|[.,/:] ?\d)(-?)`,
  "gi"
);
/** A faint or smudged point, trusted only beside a label. */
const WITH_DASH = /(^|[^\d-])(\d{1,5})-(\d\d)()$/g;
const WHOLE = new RegExp(String.raw`(^|[^\d.,])(${GROUPED}|\d{1,9})()()(?:[.,/]-)?\D{0,4}$`, "g");
/** Without cents or one of these, a total could be of kilos or boxes. */
const ABOUT_MONEY = /[$£¥]|\b(?:cash|change|paid|card|tunai|Rs|Rp|INR|JPY|KRW|IDR|HUF|kr)\b/i;
/** In these currencies 1.250 is one and a quarter. */
const THOUSANDTHS = /\b(?:0[.,]\d{3}|KWD|KD|BD|OMR|JOD|TND|LYD)\b/;

export function moneyRows(rows: PrintedRow[]): MoneyRow[] {
  const hasCents = rows.some((row) => amountsIn(row, WITH_CENTS).length > 0);
  const shows = (pattern: RegExp) => rows.some(({ text }) => pattern.test(text));
  if (!hasCents && (shows(THOUSANDTHS) || !shows(ABOUT_MONEY))) return [];
  return rows.flatMap((row, index) => {
    const above = rows[index - 1];
    const usual = hasCents ? WITH_CENTS : WHOLE;
    const plain = amountsIn(row, usual);
    const amounts = plain.length > 0 ? plain : amountsIn(row, WITH_DASH);
    const amount = amounts.at(-1);
    if (amount === undefined) return [];
    const labelledAbove = above && !/[a-z]{4}/i.test(row.text) && amountsIn(above, usual).length === 0;
    const kind = kindOf(row.text) ?? (labelledAbove ? kindOf(above.text) : null) ?? "item";
    return plain.length === 0 && kind === "item"
      ? []
      : [{ kind, amount, amounts, unsure: Boolean(row.pieces.at(-1)?.unsure) }];
  });
}

function amountsIn({ pieces }: PrintedRow, pattern: RegExp) {
  return pieces.flatMap(({ text }) =>
    Array.from(withDigitsMended(text).matchAll(pattern), (match) => {
      const [, lead = "", whole = "", cents = "", minus] = match;
      const negative = minus || /-[$£]?$/.test(text.slice(0, match.index) + lead);
      return (negative ? -1 : 1) * (100 * Number(whole.replace(/\D/g, "")) + Number(cents));
    })
  );
}

function withDigitsMended(text: string) {
  return text.replace(/[\dOo]+ ?[.,] ?[\dOo]{2}\b/g, (amount) =>
    /\d/.test(amount) ? amount.replace(/o/gi, "0") : amount
  );
}
