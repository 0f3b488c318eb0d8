import { foldText, searchWords } from "../text";

// ISO 4217. The decimals are listed here, not asked of the device, because stored amounts depend on them.
const WHOLE = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const THOUSANDTHS = "BHD IQD JOD KWD LYD OMR TND".split(" ");
const HUNDREDTHS = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY
  COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR
  JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB
  TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`.split(/\s+/);

export const currencyCodes = [...WHOLE, ...HUNDREDTHS, ...THOUSANDTHS].sort();

const names = new Map<string, string>();

export function decimalsOf(currency: string) {
  return WHOLE.includes(currency) ? 0 : THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** In the device's language. Phones have no Intl.DisplayNames, so the name is cut from a formatted amount. */
export function currencyName(currency: string) {
  const known = names.get(currency);
  if (known) return known;
  const words = (100)
    .toLocaleString(undefined, { style: "currency", currency, currencyDisplay: "name" })
    .replace(/\p{Nd}+([.,٫]\p{Nd}+)?/u, "")
    .trim();
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  names.set(currency, name);
  return name;
}

export function findCurrencies(query: string) {
  const words = searchWords(query);
  return currencyCodes.filter((code) =>
    words.every((word) => foldText(`${code} ${currencyName(code)}`).includes(word))
  );
}
