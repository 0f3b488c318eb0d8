import { foldText } from "../../text";

/** `due` is a total that calls itself final. `aside` is any figure that is no part of the bill's sum. */
export type RowKind = "item" | "subtotal" | "extra" | "rounding" | "total" | "due" | "paid" | "change" | "aside";

/** Letters that worn print and the recogniser turn into one another. */
const LOOK_ALIKES = ["il1t", "o0uqd", "s5", "b8", "e8", "mnh", "cl", "cg", "ae", "as", "yv"];
const CONFUSED = new Set(LOOK_ALIKES.flatMap((group) => [...group].flatMap((a) => [...group].map((b) => a + b))));

const TOTAL = words("total totaal totale summe gesamt jumlah importe montant");
const DUE = words(`payable topay amountdue amtdue balancedue grandtotal nettotal netttotal finaltotal rounded totaldue
  zuzahlen zahlbetrag apayer apagar tebetalen netamount netamt billamount`);
const SUBTOTAL = words("subtotal zwischensumme soustotal subtotaal excl before netto ht");
const INCLUSIVE = words("incl inc inclusive including inkl with after ttc");
const TAX = words("tax taxes vat gst hst pst sst cgst sgst mwst ust tva iva btw steuer");
const EXTRA = words("tip gratuity service delivery shipping surcharge discount disc coupon rabatt");
const ASIDE = words(`saving saved save qty quantity item items count points suggested remaining previous available
  tendercount summary gespart`);
const ROUNDING = words("rounding round adj adjust rundung");
const CHANGE = words("change cashback ruckgeld zuruck wechselgeld rendu cambio baki");
const PAID = words(`cash tender tend paid payment received accepted card visa mastercard master amex debit credit
  contactless maestro eftpos upi gegeben karte girocard especes efectivo tunai`);

/** What a row's words say that its amount is. Null when they say nothing. */
export function kindOf(text: string): RowKind | null {
  const tokens =
    foldText(text)
      .replace(/\d+ ?items?/, "")
      .match(/[a-z0-9]*[a-z][a-z0-9]*/g) ?? [];
  const says = (some: string[]) => some.some((word) => mentions(tokens, word));
  const total = says(TOTAL);
  if (says(CHANGE)) return "change";
  if (says(SUBTOTAL)) return "subtotal";
  if (says(DUE)) return says(TAX) && !says(INCLUSIVE) ? "extra" : "due";
  if (says(ASIDE)) return "aside";
  if (says(ROUNDING)) return total ? "due" : "rounding";
  if (says(PAID) || /^bar\b(?! [a-z]{4})/.test(tokens.join(" "))) return "paid";
  if (says(TAX) || says(EXTRA)) return says(INCLUSIVE) && (total || says(["amount"])) ? inclusiveKind(text) : "extra";
  return total || /^(balance|amount|betrag)( [a-z]{1,3})?$/.test(tokens.join(" ")) ? "total" : null;
}

/** "Total includes 6% tax" and "tax included in total" give the tax. "Total including tax" gives the total. */
function inclusiveKind(text: string) {
  return /inc[l1i]udes|inc[l1i]uded in/i.test(text) ? "aside" : "total";
}

/** A short word must stand alone. A longer one may run into its neighbours, and have more letters misread. */
function mentions(tokens: string[], word: string) {
  if (word.length <= 3) return tokens.includes(word);
  if (word.length === 4) return tokens.some((token) => token.length === 4 && isMisread(token, 0, word, 0.3));
  const letters = tokens.join("");
  const allowed = word === "total" || word.length > 7 ? 1 : 0.6;
  return Array.from(letters).some((_, start) => isMisread(letters, start, word, allowed));
}

/** A look-alike counts as 0.3 of a wrong letter. */
function isMisread(letters: string, start: number, word: string, allowed: number) {
  let wrong = 0;
  for (let index = 0; index < word.length && wrong <= allowed; index++) {
    const [found, wanted] = [letters.charAt(start + index), word.charAt(index)];
    if (found !== wanted) wrong += CONFUSED.has(found + wanted) ? 0.3 : 1;
  }
  return wrong <= allowed;
}

function words(list: string) {
  return list.split(/\s+/);
}
