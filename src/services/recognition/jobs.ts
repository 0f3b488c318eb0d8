import { and, count, desc, eq, inArray, isNull, ne, notInArray, or } from "drizzle-orm";

import type { Core } from "../core";
import { insertMany, isAmong } from "../database/bulk";
import type { Sql } from "../database/database";
import { pageReadings, pageWords, readingJobs, scanPages, storedFiles } from "../database/schema";
import type { ReadLine } from "./rows";
import { searchableWords } from "./search";

/** One page to read, or the read pages of one scan to write into its PDF. */
export type Job = { fileId: string; pageIds: string[]; attempts: number } & (
  { step: "read"; imageUri: string } | { step: "pdf"; isLast: boolean }
);

/** The newest scan comes first. A PDF is written once, when its scan has no page left waiting. */
export async function nextJob(sql: Sql, automatic: boolean): Promise<Job | null> {
  const page = await waitingPages(sql, automatic)
    .orderBy(desc(storedFiles.createdAt), scanPages.position)
    .limit(1)
    .get();
  const unwritten = await sql
    .select({ id: scanPages.id, fileId: scanPages.fileId, attempts: readingJobs.attempts })
    .from(readingJobs)
    .innerJoin(scanPages, eq(scanPages.id, readingJobs.pageId))
    .where(and(eq(readingJobs.step, "pdf"), eq(readingJobs.failed, false), page && ne(scanPages.fileId, page.fileId)));
  const fileId = unwritten[0]?.fileId;
  if (fileId) {
    const pages = unwritten.filter((row) => row.fileId === fileId);
    const attempts = Math.max(...pages.map((row) => row.attempts));
    return { step: "pdf", fileId, pageIds: pages.map(({ id }) => id), attempts, isLast: !page };
  }
  return page ? { ...page, step: "read", pageIds: [page.id], attempts: page.attempts ?? 0 } : null;
}

export async function countAttempt(sql: Sql, { step, pageIds, attempts }: Job) {
  await setJobs(sql, pageIds, { step, attempts: attempts + 1, failed: false });
}

export async function markFailed(sql: Sql, { pageIds }: Job) {
  await sql.update(readingJobs).set({ failed: true }).where(isAmong(readingJobs.pageId, pageIds));
}

/** For when the device seems unable to read at all: nothing more is tried until the user asks. */
export async function failAllWaiting(sql: Sql, automatic: boolean) {
  const ids = (await waitingPages(sql, automatic)).map(({ id }) => id);
  await setJobs(sql, ids, { step: "read", attempts: 0, failed: true });
}

/** Does nothing when the page was deleted, or given another picture, while it was being read. */
export async function storeReading(sql: Sql, pageId: string, imageUri: string, lines: ReadLine[]) {
  const unchanged = and(eq(scanPages.id, pageId), eq(scanPages.imageUri, imageUri));
  if (!(await sql.select({ id: scanPages.id }).from(scanPages).where(unchanged).get())) return;
  await sql.insert(pageReadings).values({ pageId, lines }).onConflictDoNothing();
  await sql
    .insert(pageWords)
    .values({ pageId, searchText: searchableWords(lines) })
    .onConflictDoNothing();
  if (lines.length > 0) await setJobs(sql, [pageId], { step: "pdf", attempts: 0, failed: false });
  else await endJobs(sql, [pageId]);
}

export async function endJobs(sql: Sql, pageIds: string[]) {
  await sql.delete(readingJobs).where(isAmong(readingJobs.pageId, pageIds));
}

/** Asks for a scan's unread pages, and tries its failed ones again. */
export function requestReading(core: Core, fileId: string) {
  return core.db.write(async (sql) => {
    const pages = sql.select({ id: scanPages.id }).from(scanPages).where(eq(scanPages.fileId, fileId));
    await retry(sql, inArray(readingJobs.pageId, pages));
    const unasked = await sql
      .select({ pageId: scanPages.id })
      .from(scanPages)
      .where(
        and(
          eq(scanPages.fileId, fileId),
          notInArray(scanPages.id, sql.select({ id: pageReadings.pageId }).from(pageReadings)),
          notInArray(scanPages.id, sql.select({ id: readingJobs.pageId }).from(readingJobs))
        )
      );
    const ids = unasked.map(({ pageId }) => pageId);
    await setJobs(sql, ids, { step: "read", attempts: 0, failed: false });
  });
}

export function retryAllFailed(core: Core) {
  return core.db.write((sql) => retry(sql));
}

export function countPagesToRead(core: Core, automatic: boolean) {
  return core.db.read(async (sql) => {
    const waiting = await sql.select({ pages: count() }).from(waitingPages(sql, automatic).as("waiting")).get();
    const failed = await sql.select({ pages: count() }).from(readingJobs).where(eq(readingJobs.failed, true)).get();
    return { waiting: waiting?.pages ?? 0, failed: failed?.pages ?? 0 };
  });
}

async function retry(sql: Sql, which?: ReturnType<typeof inArray>) {
  await sql
    .update(readingJobs)
    .set({ attempts: 0, failed: false })
    .where(and(eq(readingJobs.failed, true), which));
}

/** Any page without a reading waits, so a new, edited or restored page needs no one to queue it. */
function waitingPages(sql: Sql, automatic: boolean) {
  const unasked = and(isNull(readingJobs.pageId), or(isNull(storedFiles.docType), ne(storedFiles.docType, "idCard")));
  const asked = eq(readingJobs.failed, false);
  return sql
    .select({
      id: scanPages.id,
      fileId: scanPages.fileId,
      imageUri: scanPages.imageUri,
      attempts: readingJobs.attempts
    })
    .from(scanPages)
    .leftJoin(pageReadings, eq(pageReadings.pageId, scanPages.id))
    .leftJoin(readingJobs, eq(readingJobs.pageId, scanPages.id))
    .innerJoin(storedFiles, eq(storedFiles.id, scanPages.fileId))
    .where(and(isNull(pageReadings.pageId), or(asked, automatic ? unasked : undefined)));
}

async function setJobs(sql: Sql, pageIds: string[], job: Omit<typeof readingJobs.$inferInsert, "pageId">) {
  await endJobs(sql, pageIds);
  await insertMany(
    sql,
    readingJobs,
    pageIds.map((pageId) => ({ pageId, ...job }))
  );
}
