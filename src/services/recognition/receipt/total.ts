import type { PrintedRow } from "../rows";
import { moneyRows, type MoneyRow } from "./amounts";
import { clearWinner } from "./votes";

/** What the bill comes to, like "12.34". Its label, the payment and the bill's own sums each vote. */
export function totalOf(printed: PrintedRow[]) {
  const rows = moneyRows(printed).map(withPaymentNamed);
  const totals = totalRows(rows);
  const payments = paymentsIn(rows);
  const rounding = Math.abs(rows.find(({ kind }) => kind === "rounding")?.amount ?? 0);
  const bill = rows.filter(({ kind }) => kind !== "paid" && kind !== "change");
  const last = totals.at(-1);

  function votesFor(amount: number) {
    const labelled = totals.filter((row) => row.amount === amount);
    const printings = rows.filter((row) => row.amounts.some((other) => Math.abs(other) === amount));
    const repeats = printings.length - Number(printings.some(({ kind }) => /^(total|due|paid)$/.test(kind)));
    const label = last?.amount === amount || labelled.some(({ kind }) => kind === "due") ? 3 : 2;
    // A bill that shows no rounded total is paid a few cents off.
    const paidRounded = labelled.length > 0 && payments.some((paid) => Math.abs(paid - amount) === rounding);
    const carriedOn = labelled.length > 0 && totals.some((later) => growsInto(bill, labelled.at(-1)!, later));
    return (
      (labelled.length > 0 ? label : 0) +
      (payments.includes(amount) ? 2.5 : paidRounded ? 2 : 0) +
      (isSumIn(bill, amount) ? 1.5 : 0) +
      Math.min(1.5, 0.5 * repeats) -
      (printings.length > 0 && printings.every(({ unsure }) => unsure) ? 0.5 : 0) -
      (carriedOn ? 4 : 0)
    );
  }

  if (last && last.amount < 0) return null;
  const amounts = new Set([...totals.map(({ amount }) => amount), ...payments].filter((amount) => amount > 0));
  const best = clearWinner(new Map(Array.from(amounts, (amount) => [amount, votesFor(amount)])), 3, 1);
  return best === null ? null : (best / 100).toFixed(2);
}

/** The cash or change row may have an odd or unreadable label. It still shows by what their difference comes to. */
function withPaymentNamed(row: MoneyRow, index: number, rows: MoneyRow[]): MoneyRow {
  const [before, after] = [rows[index - 1], rows[index + 1]];
  const isBilled = (amount: number) =>
    rows.slice(0, index).some((other) => /total|due/.test(other.kind) && other.amount === amount);
  if (row.kind !== "item") return row;
  if (before?.kind === "paid" && isBilled(before.amount - row.amount)) return { ...row, kind: "change" };
  return after?.kind === "change" && isBilled(row.amount - after.amount) ? { ...row, kind: "paid" } : row;
}

/** Once the bill is paid, "total" heads a tax table or what is left to pay, unless a tip was added since. */
function totalRows(rows: MoneyRow[]) {
  const totals = rows.filter(({ kind, amount }) => (kind === "total" || kind === "due") && amount !== 0);
  const [first] = totals;
  const paidAt = rows.findIndex(({ kind }, index) => first && index > rows.indexOf(first) && /paid|change/.test(kind));
  const single = totals.filter(({ amounts }) => amounts.length === 1);
  return (single.length > 0 ? single : totals).filter(
    (row) =>
      paidAt < 0 ||
      rows.indexOf(row) < paidAt ||
      totals.some((earlier) => row.amount > earlier.amount && growsInto(rows, earlier, row))
  );
}

/** What was handed over less the change: for each way of paying, and for all of them together. */
function paymentsIn(rows: MoneyRow[]) {
  const billEnd = Math.max(
    0,
    rows.findIndex(({ kind }) => /total|due/.test(kind))
  );
  const paid = rows.slice(billEnd).flatMap(({ kind, amount }) => (kind === "paid" ? [Math.abs(amount)] : []));
  const change = Math.abs(rows.slice(billEnd).find(({ kind }) => kind === "change")?.amount ?? 0);
  const distinct = [...new Set(paid)];
  const together = distinct.reduce((sum, amount) => sum + amount, 0);
  const ways = distinct.length > 1 && billEnd === 0 ? [] : distinct;
  return [...ways, together].map((amount) => amount - change);
}

/** True when the tax, tip, discount or rounding between two totals leads from the first to the second. */
function growsInto(rows: MoneyRow[], earlier: MoneyRow, later: MoneyRow) {
  const between = rows.slice(rows.indexOf(earlier) + 1, rows.indexOf(later));
  if (later.amount === earlier.amount || rows.indexOf(later) < rows.indexOf(earlier)) return false;
  const steps = between.filter(({ kind }) => kind === "extra" || kind === "rounding").slice(0, 6);
  // Signs are often unprinted, so each step may count either way.
  const reached = steps.reduce(
    (sums, { amount }) => sums.flatMap((sum) => [sum + amount, sum - amount]),
    [earlier.amount]
  );
  return reached.includes(later.amount);
}

/** True when a run of rows adds up to `amount`, or two figures side by side do, as net and tax. */
function isSumIn(rows: MoneyRow[], amount: number) {
  return rows.some(({ amounts }, start) => {
    if (amounts.some((part, index) => part > 0 && part < amount && part + (amounts[index + 1] ?? 0) === amount))
      return true;
    let sum = 0;
    return rows
      .slice(start)
      .some((row) => (sum += row.amount) === amount && sum !== row.amount && sum !== rows[start]?.amount);
  });
}
