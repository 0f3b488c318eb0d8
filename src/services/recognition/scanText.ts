import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { moneyEntries, pageReadings, readingJobs, scanPages, storedFiles } from "../database/schema";
import { dayOf } from "../dates";
import { receiptDetails } from "./receipt/details";
import { plainText } from "./rows";

export type ScanText = NonNullable<Awaited<ReturnType<typeof scanTextOf>>>;

/** An `unread` page waits to be asked for. A page whose words could not go into the PDF has `failed` with its text. */
export type PageState = "unread" | "waiting" | "failed" | "read";

/** A longer scan is a pile of receipts, or no receipt, and has no one total. */
const MOST_RECEIPT_PAGES = 4;

/** How far each page of a scan has got, and what it says. Null when the scan has been deleted. */
export async function scanTextOf(core: Core, fileId: string, options: { dayFirst: boolean; automatic: boolean }) {
  const { file, entry, pages } = await core.db.read(async (sql) => ({
    file: await sql.select().from(storedFiles).where(eq(storedFiles.id, fileId)).get(),
    entry: await sql
      .select({ id: moneyEntries.id })
      .from(moneyEntries)
      .where(eq(moneyEntries.receiptFileId, fileId))
      .get(),
    pages: await sql
      .select({ id: scanPages.id, lines: pageReadings.lines, failed: readingJobs.failed })
      .from(scanPages)
      .leftJoin(pageReadings, eq(pageReadings.pageId, scanPages.id))
      .leftJoin(readingJobs, eq(readingJobs.pageId, scanPages.id))
      .where(eq(scanPages.fileId, fileId))
      .orderBy(scanPages.position)
  }));
  if (!file) return null;
  const readUnasked = options.automatic && file.docType !== "idCard";
  function stateOf({ lines, failed }: (typeof pages)[number]): PageState {
    if (failed !== null) return failed ? "failed" : "waiting";
    if (lines) return "read";
    return readUnasked ? "waiting" : "unread";
  }
  // The total may be on a page that is still to come.
  const complete = pages.length > 0 && pages.every(({ lines }) => lines);
  const allLines = pages.length > MOST_RECEIPT_PAGES ? [] : pages.flatMap(({ lines }) => lines ?? []);
  return {
    file,
    /** The money entry that already has this scan as its receipt. */
    entryId: entry?.id ?? null,
    pages: pages.map((page) => ({ id: page.id, state: stateOf(page), text: page.lines && plainText(page.lines) })),
    receipt: complete ? receiptDetails(allLines, options.dayFirst, dayOf(new Date(file.createdAt))) : null
  };
}

/** Suggestions from a scan's text, or null until all of its pages have been read. */
export async function receiptDetailsOf(core: Core, fileId: string, dayFirst: boolean) {
  return (await scanTextOf(core, fileId, { dayFirst, automatic: false }))?.receipt ?? null;
}
