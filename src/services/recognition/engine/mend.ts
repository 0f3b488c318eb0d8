/** Misreadings that their neighbours give away. */
const MENDS: [RegExp, string][] = [
  [/(^|[ (-])f(?=\d[\d,]*\.\d\d\b)/g, "$1£"],
  [/\bO(?=\. ?\d\d\b)/g, "0"],
  [/(\d\.) (\d\d)(?![\d.:/])/g, "$1$2"],
  [/\b([A-Za-z][a-z]*)1(?=[a-z]+\b)/g, "$1l"],
  [/\b([A-Za-z][a-z]+)9(?=[a-z]+\b)/g, "$1g"],
  [/\b([A-Z]{2,})0(?=[A-Z]{2,}\b)/g, "$1O"]
];

export function mended(text: string) {
  return MENDS.reduce((result, [wrong, right]) => result.replace(wrong, right), text);
}
