type Named = { name: string };

let collator: Intl.Collator | undefined;

/** Alphabetical in the device's language, with "Week 2" before "Week 10". */
export function byName(a: Named, b: Named) {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a.name, b.name);
}

/** Case makes no new name, but an accent does: "Resume" and "Résumé" are different words. */
export function isNameTaken(name: string, others: Named[]) {
  const plain = (text: string) => text.normalize().toLowerCase();
  return others.some((other) => plain(other.name) === plain(name));
}

/** Cuts to a length without leaving half of an emoji. */
export function shorten(text: string, maxLength: number) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}
