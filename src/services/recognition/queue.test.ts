import { afterEach, expect, test, vi } from "vitest";

import { openNodeCore } from "../../test/nodeCore";
import { linesOf } from "../../test/receipts";
import { scanPages, storedFiles } from "../database/schema";
import { deleteFile } from "../files/fileChanges";
import { findFiles } from "../files/fileQueries";
import { insertFileRecord } from "../files/fileRecords";
import { countPagesToRead, requestReading, retryAllFailed } from "./jobs";
import { readWaitingPages, startReadingQueue } from "./queue";
import { readerOn } from "./reader";
import { scanTextOf } from "./scanText";
import { searchScanText } from "./search";

afterEach(() => vi.useRealTimers());

/** Each page's "image" is named by the words on it, which the stand-in reader gives back. */
function addScan(core, texts, docType = "document") {
  core.setNow(new Date(core.now().getTime() + 1000));
  return core.db.write(async (sql) => {
    const file = { name: "Scan", kind: "scan", mime: "application/pdf", uri: "scan.pdf", sizeBytes: 1, docType };
    const fileId = await insertFileRecord(core, sql, file);
    const page = { fileId, quarterTurns: 0, filter: "color", width: 1, height: 1 };
    await sql
      .insert(scanPages)
      .values(texts.map((imageUri, position) => ({ ...page, id: core.newId(), position, imageUri })));
    return fileId;
  });
}

function toolsWith({ before = async (_text) => {}, ...changes } = {}) {
  const log = [];
  return {
    log,
    openReader() {
      log.push("open");
      const read = async (text) => (log.push(text), await before(text), linesOf(text));
      return { read, close: () => log.push("close") };
    },
    rebuildPdf: async () => void log.push("pdf"),
    isAutomatic: () => true,
    onProgress() {},
    ...changes
  };
}

async function statesOf(core, fileId, automatic = true) {
  return (await scanTextOf(core, fileId, { dayFirst: true, automatic })).pages.map(({ state }) => state);
}

/** Runs the queue until it reaches `step`, and leaves it there for good, as when the app is killed. */
function dieAt(core, step) {
  return new Promise((died) => {
    const hang = async (text) => text === step && new Promise(() => died(null));
    void readWaitingPages(core, toolsWith({ before: hang, rebuildPdf: () => hang("pdf") }));
  });
}

test("the newest scan is read first, each PDF is written once, and the reader is closed when idle", async () => {
  const core = await openNodeCore();
  await addScan(core, ["old"]);
  const id = await addScan(core, ["one", "two"]);
  const tools = toolsWith();
  await readWaitingPages(core, tools);
  await readWaitingPages(core, tools);
  expect(tools.log).toEqual(["open", "one", "two", "pdf", "old", "close", "pdf"]);
  expect(await statesOf(core, id)).toEqual(["read", "read"]);
});

test("ID cards, and all scans when reading is off, wait to be asked", async () => {
  const core = await openNodeCore();
  const card = await addScan(core, ["passport"], "idCard");
  await readWaitingPages(core, toolsWith());
  const letter = await addScan(core, ["letter"]);
  const tools = toolsWith({ isAutomatic: () => false });
  await readWaitingPages(core, tools);
  expect([await statesOf(core, card), await statesOf(core, letter, false), tools.log]).toEqual([
    ["unread"],
    ["unread"],
    []
  ]);

  await requestReading(core, card);
  await readWaitingPages(core, tools);
  expect(tools.log).toEqual(["open", "passport", "close", "pdf"]);
});

test.each([
  ["two", ["open", "two", "close", "pdf"]],
  ["pdf", ["pdf"]]
])("after a restart at %s, only the rest is done", async (step, rest) => {
  const core = await openNodeCore();
  await addScan(core, ["one", "two"]);
  await dieAt(core, step);
  const tools = toolsWith();
  await readWaitingPages(core, tools);
  expect(tools.log).toEqual(rest);
});

test("a page that kills the app twice stops the queue until the user asks again", async () => {
  const core = await openNodeCore();
  const id = await addScan(core, ["one", "two", "three"]);
  await dieAt(core, "two");
  await dieAt(core, "two");
  const tools = toolsWith();
  await readWaitingPages(core, tools);
  expect([tools.log, await statesOf(core, id)]).toEqual([["pdf"], ["read", "failed", "failed"]]);

  await requestReading(core, id);
  await readWaitingPages(core, tools);
  expect(await statesOf(core, id)).toEqual(["read", "read", "read"]);
});

test("a page that fails is tried once more on a new reader, and does not hold up the others", async () => {
  const core = await openNodeCore();
  const id = await addScan(core, ["bad", "good"]);
  const tools = toolsWith({ before: async (text) => text === "bad" && Promise.reject(new Error("Out of memory")) });
  await readWaitingPages(core, tools);
  expect(tools.log.join(" ")).toBe("open bad close open bad close open good close pdf");
  expect(await statesOf(core, id)).toEqual(["failed", "read"]);
});

test("a device that cannot read at all gives up after three pages", async () => {
  const core = await openNodeCore();
  await addScan(
    core,
    Array.from({ length: 30 }, (_, page) => `page ${page}`)
  );
  const tools = toolsWith({ before: () => Promise.reject(new Error("No WebAssembly")) });
  await readWaitingPages(core, tools);
  expect(tools.log.filter((step) => step === "open")).toHaveLength(6);
  expect(await countPagesToRead(core, true)).toEqual({ waiting: 0, failed: 30 });
  await retryAllFailed(core);
  expect(await countPagesToRead(core, true)).toEqual({ waiting: 30, failed: 0 });
});

test("when the PDF cannot be written the text is kept, and a retry writes only the PDF", async () => {
  const core = await openNodeCore();
  const id = await addScan(core, ["walnut"]);
  await readWaitingPages(core, toolsWith({ rebuildPdf: () => Promise.reject(new Error("ENOSPC")) }));
  expect(await statesOf(core, id)).toEqual(["failed"]);
  expect(await findFiles(core, "walnut", 9)).toHaveLength(1);
  await requestReading(core, id);
  const tools = toolsWith();
  await readWaitingPages(core, tools);
  expect([tools.log, await statesOf(core, id)]).toEqual([["pdf"], ["read"]]);
});

test("a reading is dropped when its page is deleted or replaced meanwhile", async () => {
  const core = await openNodeCore();
  const kept = await addScan(core, ["stale"]);
  const doomed = await addScan(core, ["doomed"]);
  const before = async (text) => {
    if (text === "doomed") await deleteFile(core, doomed);
    if (text === "stale") await core.db.write((sql) => sql.update(scanPages).set({ imageUri: "fresh" }));
  };
  await readWaitingPages(core, toolsWith({ before }));
  expect((await scanTextOf(core, kept, { dayFirst: true, automatic: true })).pages).toMatchObject([
    { state: "read", text: "fresh" }
  ]);

  await core.db.write((sql) => sql.delete(storedFiles));
  const left =
    "select page_id from page_readings union select page_id from page_words union select page_id from reading_jobs";
  expect(await core.connection.query(left, [])).toEqual([]);
});

test("the running queue notices a new scan, and stops when told", async () => {
  const core = await openNodeCore();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const tools = toolsWith();
  const queue = startReadingQueue(core, tools);
  await vi.runAllTimersAsync();
  await addScan(core, ["first"]);
  await vi.runAllTimersAsync();
  await vi.waitFor(() => expect(tools.log).toContain("pdf"));
  queue.stop();
  await addScan(core, ["second"]);
  await vi.runAllTimersAsync();
  expect(tools.log).toEqual(["open", "first", "close", "pdf"]);
});

test("a reader that falls silent is given up on, however long a busy one takes", async () => {
  vi.useFakeTimers();
  let say;
  const reader = readerOn((onMessage) => ((say = onMessage), { send: async () => {}, close() {} }));
  const failed = vi.fn();
  reader.read("page", () => {}).catch(failed);
  for (let minute = 0; minute < 5; minute++) {
    await vi.advanceTimersByTimeAsync(60_000);
    say({ done: minute / 5 });
  }
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(90_000);
  expect([failed.mock.calls.length, vi.getTimerCount()]).toEqual([1, 0]);
});

test("search ignores case and accents, spans pages, and gives the matching line", async () => {
  const core = await openNodeCore();
  const id = await addScan(core, ["Cafe Lumiere\nHauptstraBe 5", "Tea  2.00\nCrème brûlée  6.50"]);
  await addScan(core, ["100 cafes"]);
  await readWaitingPages(core, toolsWith());
  const found = async (query) => (await findFiles(core, query, 9)).map((file) => file.id);
  const lineFor = async (query) => (await core.db.read((sql) => searchScanText(sql, query, [id]))).get(id);

  for (const query of ["LUMIÈRE", "creme café", "hauptstraße", "6.50"]) expect(await found(query)).toEqual([id]);
  for (const query of ["lumiere 100", "%", "'"]) expect(await found(query)).toEqual([]);
  expect(await lineFor("brulee creme")).toEqual({ line: "Crème brûlée 6.50", page: 2 });
  expect(await lineFor("strasse")).toEqual({ line: "HauptstraBe 5", page: 1 });
});
