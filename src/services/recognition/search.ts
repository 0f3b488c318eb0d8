import { and, asc, eq, inArray, type SQL } from "drizzle-orm";

import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { pageReadings, pageWords, scanPages, storedFiles } from "../database/schema";
import { containsWords, foldText, searchWords } from "../text";
import { plainText, printedRows, type ReadLine } from "./rows";

/** The printed row that holds most of a search, and its page, counted from 1. */
export type ScanTextMatch = { line: string; page: number };

/** A condition on `storedFiles`: every word typed is printed somewhere in the scan. Undefined when none was typed. */
export function scanTextHolds(sql: Sql, query: string): SQL | undefined {
  return and(
    ...searchWords(query).map((word) => {
      const pages = sql
        .select({ id: pageWords.pageId })
        .from(pageWords)
        .where(containsWords(pageWords.searchText, word));
      const files = sql.select({ id: scanPages.fileId }).from(scanPages).where(inArray(scanPages.id, pages));
      return inArray(storedFiles.id, files);
    })
  );
}

/** The matching line of each of these files that has one. Give it only the files on show. */
export async function searchScanText(sql: Sql, query: string, fileIds: string[]) {
  const words = searchWords(query);
  const best = new Map<string, ScanTextMatch & { found: number }>();
  const pages = await sql
    .select({ fileId: scanPages.fileId, position: scanPages.position, lines: pageReadings.lines })
    .from(scanPages)
    .innerJoin(pageReadings, eq(pageReadings.pageId, scanPages.id))
    .where(isAmong(scanPages.fileId, fileIds))
    .orderBy(asc(scanPages.position));
  for (const { fileId, position, lines } of pages) {
    for (const { text } of printedRows(lines)) {
      const folded = spellingsOf(text);
      const found = words.filter((word) => folded.includes(word)).length;
      if (found > (best.get(fileId)?.found ?? 0)) best.set(fileId, { line: text, page: position + 1, found });
    }
  }
  return new Map<string, ScanTextMatch>(Array.from(best, ([fileId, { line, page }]) => [fileId, { line, page }]));
}

/** What `pageWords` holds for a page. */
export function searchableWords(lines: ReadLine[]) {
  return [...new Set(spellingsOf(plainText(lines)).split(/\s+/))].join(" ");
}

/** The recogniser has no ß and reads it as B, so "StraBe" is also found as "strasse". */
function spellingsOf(text: string) {
  const withSharpS = text.match(/\S*[aeiouäü]B\S*/g) ?? [];
  return foldText([text, ...withSharpS.map((word) => word.replace(/([aeiouäü])B/g, "$1ß"))].join(" "));
}
