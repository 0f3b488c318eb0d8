import { asc, eq } from "drizzle-orm";

import type { Core } from "../core";
import { pageReadings, scanPages } from "../database/schema";
import { receiptDetails, type ReceiptDetails } from "./receipt/details";

/** Suggestions from a scan's text, or null while none of its pages has been read. */
export async function receiptDetailsOf(core: Core, fileId: string, dayFirst: boolean): Promise<ReceiptDetails | null> {
  const pages = await core.db.read((sql) =>
    sql
      .select({ lines: pageReadings.lines })
      .from(scanPages)
      .innerJoin(pageReadings, eq(pageReadings.pageId, scanPages.id))
      .where(eq(scanPages.fileId, fileId))
      .orderBy(asc(scanPages.position))
  );
  return pages.length > 0
    ? receiptDetails(
        pages.map(({ lines }) => lines),
        dayFirst
      )
    : null;
}
