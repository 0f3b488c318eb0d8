import type { Core } from "../core";
import { countAttempt, endJobs, failAllWaiting, markFailed, nextJob, storeReading, type Job } from "./jobs";
import type { PageReader } from "./reader";

/** The page being read, and how much of it is done, from 0 to 1. */
export type ReadingProgress = { pageId: string; done: number };

export type QueueTools = {
  openReader(): PageReader;
  rebuildPdf(fileId: string): Promise<void>;
  /** Whether pages are read without being asked for. */
  isAutomatic(): boolean;
  onProgress(progress: ReadingProgress | null): void;
};

const MOST_ATTEMPTS = 2;
const MOST_FAILURES_IN_A_ROW = 3;
/** Lets the screen that follows a save, or the start of the app, draw first. */
const SETTLE_MS = 600;
const WATCHED_TABLES = ["scan_pages", "stored_files", "reading_jobs"];

/** Works through the waiting pages now, after each change to the scans, and on `wake`. */
export function startReadingQueue(core: Core, tools: QueueTools) {
  const stopping = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working = Promise.resolve();

  function wake() {
    timer ??= setTimeout(() => {
      working = working.then(() => {
        timer = undefined;
        // Only the database can fail here. The work is still on record, and the next change brings another try.
        return readWaitingPages(core, tools, stopping.signal).catch(console.warn);
      });
    }, SETTLE_MS);
  }

  const stopWatching = core.db.onChange((tables) => WATCHED_TABLES.some((table) => tables.has(table)) && wake());
  wake();
  return {
    wake,
    stop() {
      stopping.abort();
      stopWatching();
      clearTimeout(timer);
    }
  };
}

/** Ends when nothing is left, with the reader's memory freed. */
export async function readWaitingPages(core: Core, tools: QueueTools, signal?: AbortSignal) {
  let reader: PageReader | undefined;
  let failuresInARow = 0;

  function closeReader() {
    reader?.close();
    reader = undefined;
  }

  async function run(job: Job) {
    if (job.step === "pdf") {
      if (job.isLast) closeReader();
      await tools.rebuildPdf(job.fileId);
      return core.db.write((sql) => endJobs(sql, job.pageIds));
    }
    const [pageId = ""] = job.pageIds;
    tools.onProgress({ pageId, done: 0 });
    reader ??= tools.openReader();
    const lines = await reader.read(job.imageUri, (done) => tools.onProgress({ pageId, done }));
    await core.db.write((sql) => storeReading(sql, pageId, job.imageUri, lines));
    failuresInARow = 0;
  }

  try {
    while (!signal?.aborted) {
      const job = await claimJob(core, tools.isAutomatic());
      if (!job) break;
      await run(job).catch(async () => {
        closeReader();
        if (job.attempts + 1 < MOST_ATTEMPTS) return;
        await core.db.write(async (sql) => {
          await markFailed(sql, job);
          if (++failuresInARow >= MOST_FAILURES_IN_A_ROW) await failAllWaiting(sql, tools.isAutomatic());
        });
      });
    }
  } finally {
    closeReader();
    tools.onProgress(null);
  }
}

/** A job with no tries left and no failure on record took the app down with it, so the rest would too. */
function claimJob(core: Core, automatic: boolean) {
  return core.db.write(async (sql) => {
    let job = await nextJob(sql, automatic);
    while (job && job.attempts >= MOST_ATTEMPTS) {
      await markFailed(sql, job);
      if (job.step === "read") await failAllWaiting(sql, automatic);
      job = await nextJob(sql, automatic);
    }
    if (job) await countAttempt(sql, job);
    return job;
  });
}
