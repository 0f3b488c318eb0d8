import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { AMERICAN_RECEIPT, BRITISH_RECEIPT, linesOf } from "../../../test/receipts";
import { receiptDetails, receiptFileName } from "./details";

const read = (text, dayFirst = true) => receiptDetails(linesOf(text.replaceAll(" | ", "\n")), dayFirst, "2027-01-06");

test.each([true, false])("American and British receipts show their own date order (day first: %s)", (dayFirst) => {
  expect(read(AMERICAN_RECEIPT, dayFirst)).toEqual({
    total: "22.23",
    date: "2026-03-04",
    merchant: "MAPLE STREET MARKET"
  });
  expect(read(BRITISH_RECEIPT, dayFirst)).toEqual({
    total: "9.20",
    date: "2026-04-03",
    merchant: "Harbour Grocers Ltd"
  });
});

describe("the total", () => {
  test.each([
    ["Subtotal  10.00 | Tax  0.80 | Total  10.80 | Cash  20.00 | Change  9.20", "10.80"],
    ["Total  10.00 | Sales tax  0.80 | Total  10.80", "10.80"],
    ["SUBTOTAL  46.04 | TAX 1  7.000 %  3.22 | TOTAL  49.26 | DEBIT TEND  49.26 | CHANGE DUE  0.00", "49.26"],
    ["TAX  1.12 | **** BALANCE  31.07 | VISA  31.07 | TOTAL NUMBER OF ITEMS SOLD  6", "31.07"],
    ["Subtotal  40.00 | Tax  3.20 | Total  43.20 | Visa  43.20 | Tip  8.00 | Total  51.20", "51.20"],
    ["Amount  43.20 | Tip  8.00 | Total  51.20", "51.20"],
    ["Total  43.20 | Suggested gratuity | 18% Tip 7.78  Total 50.98 | 20% Tip 8.64  Total 51.84", "43.20"],
    ["Total  50.00 | Gift card  20.00 | Balance due  30.00 | Visa  30.00", "50.00"],
    ["Total  120.00 | Amount paid  120.00 | Balance due  0.00", "120.00"],
    ["TOTAL  £20.00 | CARD  £30.00 | CASHBACK  £10.00", "20.00"],
    ["TOTAL  £18.40 | Clubcard savings  -£2.10 | TOTAL TO PAY  £16.30", "16.30"],
    ["3 ITEMS TOTAL  £7.15 | Total savings  £9.00", "7.15"],
    ["TOTAL  12.00 | VAT included  2.00 | Total VAT  2.00 | Total ex VAT  10.00", "12.00"],
    ["Total incl. tax  29.28 | Rounding  0.02 | Total rounded  29.30 | Cash  50.00 | Charige  20.70", "29.30"],
    ["Total  38.37 | Cash  40.35 | Rounding  0.02- | Change  2.00", "38.37"],
    ["Total  31.80 | Cash  31.80 | Tax summary | Total  30.00  1.80 | Tax total  1.80", "31.80"],
    ["Summe EUR  1.234,56 | Bar  1.300,00 | Rückgeld  65,44", "1234.56"],
    ["TOTAL TTC  1 234,56", "1234.56"],
    ["Grand Total  Rs.1,23,456.50", "123456.50"],
    ["Total  $1,250.00", "1250.00"],
    ["Total  1,280 | Cash  2,000 | Change  720", "1280.00"],
    ["Tea  2.00 | TOTAL | $ 8. 20", "8.20"],
    ["IUIAL  2.28 | LASH  3.00 | CHANGE  0.72", "2.28"],
    ["Total  14-10 | Cash  20.00 | Change  5.90", "14.10"],
    ["Soap  20.80 | Total  20.90? | Cash  21.00 | Change  .20 | 6%  19.62  1.18", "20.80"],
    ["Lamp  149.00 | Bulb  21.00 | CASH  170.00", "170.00"],
    ["Total cereal  4.29 | Cashew nuts  6.10 | Total  10.39", "10.39"]
  ])("of %s is %s", (text, total) => expect(read(text).total).toBe(total));

  test.each([
    ["prices alone", "Tea  2.00 | Cake  3.50"],
    ["a subtotal alone", "Subtotal  12.00"],
    ["cash without its change", "Tea  2.00 | Cash  10.00"],
    ["a count of things", "Boxes  12 | Total  465"],
    ["a refund", "Kettle  -25.00 | Total  -25.00"],
    ["a total that the payment contradicts", "Total  19.60 | Cash  20.00 | Change  1.40"],
    ["money counted in thousandths", "Total KD  1.250 | Cash  1.250"]
  ])("is blank for %s", (_, text) => expect(read(text).total).toBeNull());

  test("is told from subtotal, tax, cash and change on any bill, with points or commas", () => {
    const prices = fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(prices, fc.nat(25), fc.nat(5000), fc.constantFrom(".", ","), (items, rate, change, point) => {
        const subtotal = items.reduce((sum, price) => sum + price);
        const total = Math.round(subtotal * (1 + rate / 100));
        const figures = {
          Subtotal: subtotal,
          Tax: total - subtotal,
          Total: total,
          Cash: total + change,
          Change: change
        };
        const rows = [...items.map((price) => ["Goods", price]), ...Object.entries(figures)];
        const text = rows
          .map(([label, cents]) => `${label}  ${(cents / 100).toFixed(2).replace(".", point)}`)
          .join("\n");
        expect(read(text).total).toBe((total / 100).toFixed(2));
      })
    );
  });
});

describe("the date", () => {
  test.each([
    ["05/06/2026", "2026-06-05", "2026-05-06"],
    ["05-06-26 14:02", "2026-06-05", "2026-05-06"],
    ["16:1405/06/26", "2026-06-05", "2026-05-06"],
    ["Date: 05062026", "2026-06-05", "2026-05-06"],
    ["25/06/2026", "2026-06-25", "2026-06-25"],
    ["6/25/26", "2026-06-25", "2026-06-25"],
    ["05. 06. 2026 14:43", "2026-06-05", "2026-06-05"],
    ["2026-06-05T10:00", "2026-06-05", "2026-06-05"],
    ["5th June 2026", "2026-06-05", "2026-06-05"],
    ["05JUN26 10:15", "2026-06-05", "2026-06-05"],
    ["Jun 5, 2026", "2026-06-05", "2026-06-05"],
    ["Jun05'26 07:12PM", "2026-06-05", "2026-06-05"],
    ["5. März 2026", "2026-03-05", "2026-03-05"],
    ["Date 05/06/2026 | Due 06/25/2026", "2026-05-06", "2026-05-06"],
    ["Invoice date 25 May 2026 | Due date 24 Jun 2026", "2026-05-25", "2026-05-25"]
  ])("%s is %s, or %s where the month comes first", (text, dayFirst, monthFirst) => {
    expect([read(text, true).date, read(text, false).date]).toEqual([dayFirst, monthFirst]);
  });

  test.each([
    "31/02/2026",
    "25/06/2029",
    "Expires 25/06/2026",
    "Tel 03-12-2318",
    "Ref 1/02/03/04",
    "25/06/2026 | 26/06/2026",
    "2 Mayo 12.50"
  ])("is blank for %s", (text) => expect(read(text).date).toBeNull());
});

test.each([
  ["Welcome to Fern Cafe | 1 High Street", "Fern Cafe"],
  ["*** RECEIPT *** | 0042 | CORNER BOOKS #118", "CORNER BOOKS"],
  ["TAX INVOICE | ORCHID TRADING | SDN BHD (12345-X)", "ORCHID TRADING SDN BHD"],
  ["Frn Cofe? | 1 High Street", null],
  ["12 Quay Road | Tel 0123", null],
  ["Lindenweg 12 | 12345 Neustadt | Unsere Angebote | Summe  4,00", null]
])("the shop of %s is %s", (text, merchant) => expect(read(text).merchant).toBe(merchant));

test("a file name is offered only when two details are known", () => {
  expect(receiptFileName(read(AMERICAN_RECEIPT))).toBe("MAPLE STREET MARKET 2026-03-04 22.23");
  expect(receiptFileName({ merchant: null, date: "2026-03-04", total: "5.00" })).toBe("Receipt 2026-03-04 5.00");
  expect(receiptFileName({ merchant: "Fern Cafe", date: null, total: null })).toBeNull();
});

test("any text gives a valid value or a blank", () => {
  const piece = fc.oneof(fc.string(), fc.stringMatching(/^(Total|Cash|Change|Date)? {0,2}[\d.,/: -]{0,14}$/));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const { total, date } = read(pieces.join("\n"));
      expect(total ?? "0.00").toMatch(/^\d+\.\d\d$/);
      expect(date ?? "2026-01-01").toMatch(/^20\d\d-\d\d-\d\d$/);
    })
  );
});
