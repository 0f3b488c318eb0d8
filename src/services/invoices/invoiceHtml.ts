import type { Invoice } from "../database/schema";
import { dateLabel } from "../dateLabels";
import { formatAmount } from "../money/amounts";
import { escapeHtml } from "../text";
import type { Sender } from "./invoiceQueries";
import type { Paper } from "./printer";
import { formatQuantity, invoiceTotals, lineAmount, totalRows } from "./totals";

// The device's own fonts, because only they cover every script.
const STYLE = `
  @page { @bottom-right { content: "Page " counter(page) " of " counter(pages); color: #425266; font: 8pt sans-serif; } }
  * { box-sizing: border-box; }
  body { margin: 0; color: #152038; font: 10pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  h1, h2, p { margin: 0; }
  h1, .name, .total { font-family: Georgia, "Noto Serif", serif; font-weight: bold; }
  h1 { font-size: 26pt; line-height: 1.1; }
  h2, thead th { color: #694C03; font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; }
  header, .parties { display: flex; justify-content: space-between; align-items: flex-start; }
  header { padding-bottom: 18pt; border-bottom: 1.5pt solid #152038; }
  header > :first-child, .parties > :first-child { min-width: 0; padding-right: 24pt; }
  .parties { margin: 18pt 0 24pt; }
  .name { font-size: 14pt; line-height: 1.3; }
  .typed { white-space: pre-wrap; overflow-wrap: anywhere; word-break: break-word; unicode-bidi: plaintext; text-align: left; }
  .muted { color: #425266; }
  table { border-collapse: collapse; }
  th { text-align: left; }
  tbody th { padding-right: 18pt; color: #425266; font-weight: normal; white-space: nowrap; }
  .figure { padding-left: 14pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .items { width: 100%; }
  .items th, .items td { padding-top: 6pt; padding-bottom: 6pt; border-bottom: 0.5pt solid #D9D2C9; vertical-align: top; }
  .items td:first-child { width: 100%; }
  tr, .totals { page-break-inside: avoid; }
  .totals { min-width: 45%; margin: 12pt 0 0 auto; }
  .totals th, .totals td { padding-top: 3pt; padding-bottom: 3pt; }
  .total th, .total td { padding-top: 6pt; border-top: 1.5pt solid #152038; color: inherit; font-size: 14pt; font-weight: bold; }
  .total td { font-family: -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  .rounding { margin-top: 6pt; font-size: 8pt; text-align: right; }
  .notes { margin-top: 18pt; }
  .notes h2 { page-break-after: avoid; }
`;

/** A whole page that loads nothing and runs nothing. */
export function invoiceHtml(invoice: Invoice, sender: Sender, { width, height, margin }: Paper) {
  const { currency, items } = invoice;
  const { steps, total } = totalRows(invoice, currency);
  const linesAddUp = items.reduce((sum, item) => sum + lineAmount(item), 0n) === invoiceTotals(invoice).subtotal;
  const lines = items.map((item) => {
    const amounts = [item.unitMinor, lineAmount(item)].map((minor) => formatAmount(minor, currency));
    return `<tr><td>${typed(item.desc)}</td>${[formatQuantity(item.qty), ...amounts].map(figure).join("")}</tr>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(invoice.number)}</title>
<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }${STYLE}</style>
</head>
<body>
<header>
  <div>${typed(sender.name, "name")}${typed(sender.details, "muted")}</div>
  <div class="figure"><h1>Invoice</h1><p class="muted">${escapeHtml(invoice.number)}</p></div>
</header>
<div class="parties">
  <div><h2>Billed to</h2>${typed(invoice.clientName, "name")}</div>
  <table>
    ${row("Issue date", dateLabel(invoice.issueDate))}
    ${row("Due date", dateLabel(invoice.dueDate))}
    ${row("Currency", currency)}
    ${invoice.status === "paid" ? row("Status", "Paid") : ""}
  </table>
</div>
<table class="items">
  <thead><tr><th>Description</th><th class="figure">Qty</th><th class="figure">Unit price</th><th class="figure">Amount</th></tr></thead>
  <tbody>${lines.join("\n")}</tbody>
</table>
<table class="totals">${steps.map(({ label, amount }) => row(label, amount)).join("")}${row("Total", total, "total")}</table>
${linesAddUp ? "" : `<p class="rounding muted">Line amounts are shown rounded. The total is worked out from the exact amounts.</p>`}
${invoice.notes ? `<div class="notes"><h2>Notes</h2>${typed(invoice.notes)}</div>` : ""}
</body>
</html>`;
}

function typed(text: string, className = "") {
  return `<p class="typed ${className}">${escapeHtml(text)}</p>`;
}

function figure(text: string) {
  return `<td class="figure">${escapeHtml(text)}</td>`;
}

function row(label: string, value: string, className = "") {
  return `<tr class="${className}"><th>${escapeHtml(label)}</th>${figure(value)}</tr>`;
}
