import { and, desc, eq, exists, inArray, or, type SQL } from "drizzle-orm";

import { isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { pageReadings, pageWords, scanPages, storedFiles } from "../database/schema";
import { containsWords, foldText, searchWords } from "../text";
import { plainText, printedRows, type ReadLine } from "./rows";

/** The printed row that holds most of a search, and its page, counted from 1. */
export type ScanTextMatch = { line: string; page: number };

const LONG_WORD = 4;

/** A condition on `storedFiles`: every word typed is printed somewhere in the scan. Undefined when none was typed. */
export function scanTextHolds(sql: Sql, query: string): SQL | undefined {
  const conditions = searchWords(query)
    .sort((a, b) => b.length - a.length)
    .map((word, index) => {
      const holdsWord = containsWords(pageWords.searchText, word);
      const files = sql.select({ id: scanPages.fileId }).from(scanPages);
      // A long word is probably rare, and one pass over all pages finds it soonest. Others are asked file by file,
      // which stops at a screenful.
      if (index === 0 && word.length >= LONG_WORD) {
        const pages = sql.select({ id: pageWords.pageId }).from(pageWords).where(holdsWord);
        return inArray(storedFiles.id, files.where(inArray(scanPages.id, pages)));
      }
      const ofThisFile = eq(scanPages.fileId, storedFiles.id);
      return exists(files.innerJoin(pageWords, eq(pageWords.pageId, scanPages.id)).where(and(ofThisFile, holdsWord)));
    });
  return and(...conditions);
}

/** The matching line of each of these files that has one. Give it only the files on show. */
export async function searchScanText(sql: Sql, query: string, fileIds: string[]) {
  const words = searchWords(query);
  const countIn = (folded: string) => words.filter((word) => folded.includes(word)).length;
  const pages = await sql
    .select({ id: scanPages.id, fileId: scanPages.fileId, searchText: pageWords.searchText })
    .from(scanPages)
    .innerJoin(pageWords, eq(pageWords.pageId, scanPages.id))
    .where(
      and(isAmong(scanPages.fileId, fileIds), or(...words.map((word) => containsWords(pageWords.searchText, word))))
    )
    .orderBy(desc(scanPages.position));
  // Later entries win, which leaves each file's earliest page among those with the most words.
  pages.sort((a, b) => countIn(a.searchText) - countIn(b.searchText));
  const bestPages = new Map(pages.map(({ fileId, id }) => [fileId, id]));
  const readings = await sql
    .select({ fileId: scanPages.fileId, position: scanPages.position, lines: pageReadings.lines })
    .from(scanPages)
    .innerJoin(pageReadings, eq(pageReadings.pageId, scanPages.id))
    .where(isAmong(scanPages.id, [...bestPages.values()]));

  const matches = new Map<string, ScanTextMatch>();
  for (const { fileId, position, lines } of readings) {
    let most = 0;
    for (const { text } of printedRows(lines)) {
      const found = countIn(spellingsOf(text));
      if (found > most) matches.set(fileId, { line: text, page: position + 1 });
      most = Math.max(most, found);
      if (most === words.length) break;
    }
  }
  return matches;
}

/** What `pageWords` holds for a page. */
export function searchableWords(lines: ReadLine[]) {
  return [...new Set(spellingsOf(plainText(lines)).split(/\s+/))].join(" ");
}

/** The recogniser has no ß and reads it as B, so "StraBe" is also found as "strasse". */
function spellingsOf(text: string) {
  const withSharpS = text.split(/\s/).filter((word) => /[aeiouäü]B/.test(word));
  return foldText([text, ...withSharpS.map((word) => word.replace(/([aeiouäü])B/g, "$1ß"))].join(" "));
}
