import type { PrintedRow } from "../rows";

const HEADING_ROWS = 7;
const LONGEST_NAME = 60;
const LEGAL_FORM = /\b(?:sdn\.? ?[bh]hd|bhd|s\/b|ltd|limited|llc|inc|plc|gmbh|pty|pvt|corp|sarl|b\.v)\b\.?/i;
const GREETING = /^(?:welcome to|thank you for (?:shopping|dining) at|thanks for shopping at|willkommen bei) ?/i;
const STREET =
  /\b(?:jalan|jln|suite)\b|stra(?:ss|B|ß)e|[a-z](?:weg|str|platz|allee|gasse)\.? ?\d|\d.*\b(?:street|st|road|rd|avenue|ave|blvd|lane|drive)\b/i;
const NOT_A_NAME = new RegExp(
  [
    String.raw`receipt|invoice|welcome|thank|order|customer|copy|cash ?(?:sale|bill)|promo|survey|feedback|rechnung|quittung`,
    String.raw`^(?:tel|fax|phone|date|table|cashier|store|reg|vat|gst|no|lot|total|sub ?total)\b|www\.|@`,
    STREET.source,
    String.raw`\d{5}|\d[.,:]\d\d|\d[-/]\d+[-/]\d`
  ].join("|"),
  "i"
);

/** The shop's name: a company named in the heading, or else the first thing printed. */
export function merchantOf(rows: PrintedRow[]) {
  const heading = rows.slice(0, HEADING_ROWS).map(({ text, pieces }) => ({
    name: tidy(text),
    unsure: pieces.some((piece) => piece.unsure)
  }));
  const at = heading.findIndex(({ name }) => LEGAL_FORM.test(name));
  const company = heading[at]?.name ?? "";
  const runsOn = company.replace(LEGAL_FORM, "").replace(/\W/g, "").length < 3;
  const named = runsOn ? `${heading[at - 1]?.name ?? ""} ${company}`.trim() : company;
  if (at >= 0 && isName(named)) return named;
  // A name stands above its address. When the address comes first, the name was a logo.
  const first = heading.slice(0, 4).find(({ name }) => isName(name) || STREET.test(name));
  return first && !first.unsure && isName(first.name) ? first.name : null;
}

function isName(text: string) {
  return /[a-z]{2}.*[a-z]|^[A-Z]&[A-Z]/i.test(text) && text.length <= LONGEST_NAME && !NOT_A_NAME.test(text);
}

function tidy(text: string) {
  return text
    .replace(GREETING, "")
    .replace(/\([^)]*\d{3}.*|# ?\d+/g, "")
    .replace(new RegExp(`(${LEGAL_FORM.source}).*\\d.*`, "i"), "$1")
    .replace(/^[^a-z\d]+|[^a-z\d.)]+$/gi, "")
    .replace(/ +/g, " ");
}
