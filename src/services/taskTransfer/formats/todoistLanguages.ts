// Todoist writes a date in the language that it was typed in.
import { MONTH_NAMES, WEEKDAY_NAMES } from "../../repeat/words";
import { foldText } from "../../text";

/** German, French, Spanish, Portuguese, Italian and Dutch, without accents. */
const WORDS = {
  every: "jeden jede jedes alle chaque tous toutes cada todo toda todos todas ogni elke elk iedere",
  day: "tag tage jour jours dia dias giorno giorni dag dagen",
  week: "woche wochen semaine semaines semana semanas settimana settimane weken",
  month: "monat monate mois mes meses mese mesi maand maanden",
  year: "jahr jahre an ans annee ano anos anno anni jaar",
  workday: "werktag arbeitstag werkdag",
  today: "heute aujourd'hui hoy hoje oggi vandaag",
  tomorrow: "demain amanha domani",
  and: "und et y e en",
  "": "um uhr a as am le les la las los os de il om op"
};

const dictionaries = new Map<string, Map<string, string>>();

/** Word by word. Month and weekday names come from the device, for any language that it knows. */
export function inEnglish(text: string, language: string) {
  if (!text || !/^(?!en)[a-z]{2}(?:$|[-_])/.test(language) || /^\d{4}-/.test(text)) return text;
  const dictionary = dictionaryOf(language.slice(0, 2));
  return foldText(text)
    .replace(/[^\s\d.,:!/-]+(?:-feira)?/g, (word) => dictionary.get(word) ?? word)
    .trim();
}

function dictionaryOf(language: string) {
  let dictionary = dictionaries.get(language);
  if (!dictionary) {
    const nameOf = (month: number, day: number, options: Intl.DateTimeFormatOptions) =>
      foldText(new Date(2023, month, day, 12).toLocaleDateString(language, options)).replace(/[\d.\s]|\bde\b/g, "");
    const names = (["short", "long"] as const).flatMap((width) => [
      // 1 January 2023 was a Sunday.
      ...WEEKDAY_NAMES.map((name, index) => [nameOf(0, index + 1, { weekday: width }), name] as const),
      ...MONTH_NAMES.map((name, index) => [nameOf(index, 1, { day: "numeric", month: width }), name] as const)
    ]);
    const words = Object.entries(WORDS).flatMap(([english, others]) =>
      others.split(" ").map((word) => [word, english] as const)
    );
    dictionary = new Map([...words, ...names]);
    dictionaries.set(language, dictionary);
  }
  return dictionary;
}
