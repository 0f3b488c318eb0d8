import { countOf } from "../text";
import type { Manifest } from "./format";

const NOUNS: Record<string, [one: string, many?: string]> = {
  tasks: ["task"],
  notes: ["note"],
  stored_files: ["file"],
  money_entries: ["money entry", "money entries"],
  ledger_entries: ["ledger entry", "ledger entries"],
  invoices: ["invoice"],
  mood_entries: ["mood"],
  diary_entries: ["diary entry", "diary entries"]
};

export function describeContents({ tables }: Manifest) {
  const parts = Object.entries(NOUNS).flatMap(([table, noun]) =>
    tables[table] ? [countOf(tables[table], ...noun)] : []
  );
  return parts.join(", ") || "no records";
}
