import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { amountRange, editableAmount, formatAmount, formatFigure, parseAmount } from "./amounts";
import { currencyCodes, findCurrencies } from "./currencies";

const LOCALES = [
  "en-US",
  "de-DE",
  "fr-FR",
  "de-CH",
  "en-IN",
  "es-ES",
  "pt-BR",
  "sv-SE",
  "ja-JP",
  "ar-EG",
  "fa-IR",
  "bn-BD",
  "he-IL"
];

describe("typed amounts", () => {
  test.each([
    ["1,234.50", 123450],
    ["1.234,50", 123450],
    ["1 234,50", 123450],
    ["1\u202f234,5", 123450],
    ["1'234.50", 123450],
    ["12,34,567.89", 123456789],
    ["1.234.567", 123456700],
    ["12,5", 1250],
    ["12.", 1200],
    [".5", 50],
    ["0.500", 50],
    ["007", 700],
    ["$ 12", 1200],
    ["$.50", 50],
    ["US$12", 1200],
    ["usd 12", 1200],
    ["12.00 USD", 1200],
    ["Rs.12", 1200],
    ["Rs. 12", 1200],
    ["１２．５", 1250],
    ["١٢٫٥", 1250],
    ["0.01", 1],
    ["1.15", 115],
    ["999,999,999.99", 99999999999]
  ])("%s is read alike in every locale", (typed, value) => {
    for (const locale of LOCALES) expect(parseAmount(typed, "USD", { locale }), locale).toEqual({ value });
  });

  test.each([
    ["1,234", "USD", "en-US", 123400],
    ["1.234", "EUR", "de-DE", 123400],
    ["1,234", "JPY", "en-US", 1234],
    ["1200.00", "JPY", "en-US", 1200],
    ["1.234", "KWD", "en-US", 1234],
    ["1,234", "KWD", "fr-FR", 1234],
    ["1,234", "KWD", "en-US", 1234000]
  ])("%s in %s follows %s", (typed, currency, locale, value) => {
    expect(parseAmount(typed, currency, { locale })).toEqual({ value });
  });

  test.each([
    ["", "USD", "en-US", "Enter an amount."],
    ["1.234", "USD", "en-US", "1.234 could be read two ways. Type 1234, or use at most 2 decimals."],
    ["1.500", "USD", "en-US", "could be read two ways"],
    ["1,500", "EUR", "de-DE", "could be read two ways"],
    ["1.234", "KWD", "fr-FR", "1.234 could be read two ways. Type 1234, or 1,234."],
    ["12.3456", "USD", "en-US", "Use at most 2 decimals."],
    ["0.005", "USD", "en-US", "Use at most 2 decimals."],
    ["12.5", "JPY", "en-US", "Use a whole number."],
    ["0", "USD", "en-US", "Enter at least $0.01."],
    ["0.009", "KWD", "en-US", "0.010"],
    ["1000000000", "USD", "en-US", "Enter at most $999,999,999.99."],
    ["1000000000", "JPY", "en-US", "Enter at most ¥999,999,999."],
    ["9".repeat(30), "USD", "en-US", "Enter at most"],
    ["9".repeat(100_000), "USD", "en-US", "Enter at most"],
    ["EUR 12", "USD", "en-US", "This amount is kept in USD, not EUR."],
    ...["-5", "−5", "$-5", "(5.00)", "5-"].map((typed) => [typed, "USD", "en-US", "Leave out the minus sign."]),
    ...[
      "abc",
      "12k",
      "50¢",
      "1e3",
      "1,2,3",
      "1.2.3",
      "12 34",
      "1,234,5",
      "1..5",
      "5+5",
      "12²",
      "1½",
      "$",
      ".",
      "0x10"
    ].map((typed) => [typed, "USD", "en-US", "Use digits"])
  ])("refusal %#", (typed, currency, locale, message) => {
    expect(parseAmount(typed, currency, { locale }), typed.slice(0, 20)).toEqual({
      problem: expect.stringContaining(message)
    });
  });
});

test("every amount reads back from each way that it is shown", () => {
  const amounts = fc.constantFrom("USD", "EUR", "JPY", "KWD", "INR", "SEK", "EGP", "BHD", "CHF").chain((currency) => {
    const { min, max } = amountRange(currency);
    return fc.tuple(fc.constant(currency), fc.oneof(fc.integer({ min, max }), fc.integer({ min, max: 999_999 })));
  });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LOCALES), ([currency, value], locale) => {
      for (const show of [formatAmount, formatFigure, editableAmount]) {
        const shown = show(value, currency, locale);
        expect(parseAmount(shown, currency, { locale }), shown).toEqual({ value });
      }
    }),
    { numRuns: 3000 }
  );
});

test("formatting agrees with Intl's exact formatting of decimal text, past what a float can hold", () => {
  const currencies = fc.constantFrom(["JPY", 0], ["USD", 2], ["KWD", 3]);
  fc.assert(
    fc.property(
      fc.bigInt(0n, 9n * 10n ** 15n),
      currencies,
      fc.constantFrom(...LOCALES),
      (whole, [currency, decimals], locale) => {
        const minor = whole * 10n ** BigInt(decimals) + (whole % 10n ** BigInt(decimals));
        const exact = new Intl.NumberFormat(locale, { style: "currency", currency }).format(`${minor}e-${decimals}`);
        expect(formatAmount(minor, currency, locale)).toBe(exact);
      }
    ),
    { numRuns: 500 }
  );
});

test("no typed digit is dropped or invented", () => {
  const significant = (digits) => digits.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(..."0015799.,' $"), maxLength: 10 }),
      fc.constantFrom(...LOCALES),
      (typed, locale) => {
        const { value, problem } = parseAmount(typed, "USD", { locale });
        if (value === undefined) expect(problem).toMatch(/\.$/);
        else expect(significant(String(value))).toBe(significant(typed));
      }
    ),
    { numRuns: 3000 }
  );
});

test("currencies are real, listed once, and found by code", () => {
  expect(new Set(currencyCodes).size).toBe(currencyCodes.length);
  expect(
    currencyCodes.filter((code) => !Intl.supportedValuesOf("currency").includes(code) && !["XCG", "ZWG"].includes(code))
  ).toEqual([]);
  expect(findCurrencies("kwd")).toEqual(["KWD"]);
});
