// Numbers as people type them, read into whole units with no floating point. `locale` is the device's unless given.

export type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: string };

/** The zero of each script whose digits a phone's keypad may type, from Arabic to Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0
];

/** In threes, or in the Indian way: 12,34,567. */
const GROUPED = /^(?:[1-9]\d{0,2}(?:([ '.,])\d{3})(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;

const marksByLocale = new Map<string | undefined, { group: string; decimal: string }>();

/** Reads "1,234.5" as 123450 when `decimals` is 2. A value too large to be exact is still larger than any limit. */
export function readDecimal(typed: string, decimals: number, locale?: string): Reading {
  const text = plainDigits(typed);
  const marks = marksOf(locale);
  const unreadable = { problem: `Use digits, like ${decimals > 0 ? `1250${marks.decimal}50` : "1250"}.` };
  if (/^[-−–(]|[-−–]$/.test(text)) return { problem: "Leave out the minus sign." };
  if (!/\d/.test(text)) return unreadable;

  let [, whole = text, mark = "", fraction = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  // Only the locale can tell whether 1,234 is a thousand or one and a bit.
  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (couldBeThousands ? mark === marks.group : mark && whole.includes(mark)) {
    [whole, fraction] = [text, ""];
  } else if (couldBeThousands && (mark !== marks.decimal || decimals < 3)) {
    const small = decimals < 3 ? `use ${decimalsAllowed(decimals)}` : `${whole}${marks.decimal}${fraction}`;
    return { problem: `${text} could be read two ways. Type ${whole}${fraction}, or ${small}.` };
  }

  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return unreadable;
  if (/[1-9]/.test(fraction.slice(decimals))) return { problem: `Use ${decimalsAllowed(decimals)}.` };
  return { value: Number(whole.replace(/\D/g, "") + fraction.slice(0, decimals).padEnd(decimals, "0")) };
}

/** Turns "12.5" into what this locale would type, so that it is read back the same. */
export function withLocalMark(plain: string, locale?: string) {
  return plain.replace(".", marksOf(locale).decimal);
}

/** Western digits, marks and spaces, with no direction marks. */
export function plainDigits(text: string) {
  return text
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replace(/[\u061c\u200e\u200f]/g, "")
    .replace(/[\u0660-\u17e9]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    })
    .replaceAll("٫", ".")
    .replaceAll("٬", ",")
    .replaceAll("’", "'")
    .trim();
}

function marksOf(locale?: string) {
  let marks = marksByLocale.get(locale);
  if (!marks) {
    const sample = plainDigits((1234567.5).toLocaleString(locale));
    marks = { group: sample.at(-6) ?? ",", decimal: sample.at(-2) ?? "." };
    marksByLocale.set(locale, marks);
  }
  return marks;
}

function decimalsAllowed(decimals: number) {
  return decimals === 0 ? "a whole number" : `at most ${decimals} decimals`;
}
