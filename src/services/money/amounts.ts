// Amounts are whole minor units. Sums are bigints, which cannot overflow. `locale` is the device's unless given.
import { currencyCodes, decimalsOf } from "./currencies";
import { plainDigits, readDecimal, withLocalMark, type Reading } from "./decimals";

type Options = { locale?: string; allowZero?: boolean };

/** A number and the text on each side. The dot of "Rs.50" ends a word, while that of "$.50" is a decimal point. */
const LABELLED_NUMBER = /^(\D*\p{L}\.|\D*?) ?([.,]?\d(?:.*\d)?[.,]?)(\D*)$/u;

/** "$", "R$" or "€", or a common abbreviation. Never "¢" or "k", which change what the number means. */
const SIGN = /^(?:[a-z]{0,3}(?!¢)\p{Sc}|(?:rs|rp|rm|r|kr|fr|ft|zł|kč|lei|tl|руб|грн|円|元|원)\.?)$/iu;

const formats = new Map<string, Intl.NumberFormat>();

/** 0.01 to 999,999,999.99, as near as the currency's decimals allow. */
export function amountRange(currency: string) {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return { min: 1, max: 999_999_999 };
  const hundredth = 10 ** (decimals - 2);
  return { min: hundredth, max: 99_999_999_999 * hundredth };
}

export function parseAmount(typed: string, currency: string, { locale, allowZero = false }: Options = {}): Reading {
  const text = plainDigits(typed);
  if (text === "") return { problem: "Enter an amount." };
  const [, before = "", number = text, after = ""] = LABELLED_NUMBER.exec(text) ?? [];
  const labels = [before.trim(), after.trim()].filter(Boolean);
  const foreign = labels
    .map((label) => label.toUpperCase())
    .find((code) => code !== currency && currencyCodes.includes(code));
  if (foreign) return { problem: `This amount is kept in ${currency}, not ${foreign}.` };
  if (labels.some((label) => /[-−–(]/.test(label))) return { problem: "Leave out the minus sign." };

  const understood = labels.every((label) => SIGN.test(label) || isLabelOf(currency, label, locale));
  const reading = readDecimal(understood ? number : text, decimalsOf(currency), locale);
  if (reading.value === undefined || (allowZero && reading.value === 0)) return reading;
  const { min, max } = amountRange(currency);
  if (reading.value < min) return { problem: `Enter at least ${formatAmount(min, currency, locale)}.` };
  if (reading.value > max) return { problem: `Enter at most ${formatAmount(max, currency, locale)}.` };
  return reading;
}

/** "$1,234.50". The amount is never negative: words say which way it goes. */
export function formatAmount(minor: number | bigint, currency: string, locale?: string) {
  return formatMinor(minor, currency, "currency", locale);
}

/** "1,234.50", for where the currency is named nearby. */
export function formatFigure(minor: number | bigint, currency: string, locale?: string) {
  return formatMinor(minor, currency, "decimal", locale);
}

/** "1234.50": what a field holds when a stored amount is edited. */
export function editableAmount(minor: number, currency: string, locale?: string) {
  const decimals = decimalsOf(currency);
  const digits = String(minor).padStart(decimals + 1, "0");
  return decimals === 0 ? digits : withLocalMark(`${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`, locale);
}

function isLabelOf(currency: string, label: string, locale?: string) {
  const symbol = plainDigits(formatAmount(0, currency, locale))
    .replace(/0[.,0]*/, "")
    .trim();
  return label.toUpperCase() === currency || label === symbol;
}

/** Intl lays out the whole units, which are exact, and the fraction's digits then take the place of its zeros. */
function formatMinor(minor: number | bigint, currency: string, style: "currency" | "decimal", locale?: string) {
  const decimals = decimalsOf(currency);
  const unit = BigInt(10 ** decimals);
  const whole = numberFormat(locale, decimals, style === "currency" ? currency : undefined).format(
    Number(BigInt(minor) / unit)
  );
  if (decimals === 0) return whole;
  const digits = numberFormat(locale, 0);
  const zero = digits.format(0);
  const fraction = digits.format(Number(BigInt(minor) % unit)).padStart(decimals, zero);
  const at = whole.lastIndexOf(zero.repeat(decimals));
  return whole.slice(0, at) + fraction + whole.slice(at + fraction.length);
}

function numberFormat(locale: string | undefined, decimals: number, currency?: string) {
  const key = `${locale} ${decimals} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      ...(currency && { style: "currency", currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals
    });
  formats.set(key, format);
  return format;
}
