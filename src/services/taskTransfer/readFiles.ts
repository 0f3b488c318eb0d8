import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import isUtf8 from "isutf8";

import { UserError } from "../errors";
import { createPacer } from "../pacing";
import { readAll } from "../storage/bytes";
import type { ByteSource } from "../storage/fileStore";
import { readZip } from "../storage/readZip";
import { readCalendar } from "./formats/calendar";
import { readGoogleTasks } from "./formats/googleTasks";
import { readOwnCsv } from "./formats/ownCsv";
import { readTickTick } from "./formats/tickTick";
import { readTodoist } from "./formats/todoist";
import { readTodoTxt } from "./formats/todoTxt";
import { NotTasksError, type IncomingTask, type Reader, type TextFile } from "./incoming";
import { MAX_IMPORT_BYTES, MAX_IMPORT_TASKS } from "./limits";

export type ChosenFile = ByteSource & { name: string };
export type ReadFile = { format: string; tasks: IncomingTask[] };

type Entry = { name: string; size: number; read(): Promise<Uint8Array>; isZipped?: boolean };

/** Each gives null for a file of another kind. The loosest come last. */
const FORMATS: Record<string, (file: TextFile, reader: Reader) => Iterable<IncomingTask> | null> = {
  "Google Tasks": readGoogleTasks,
  iCalendar: readCalendar,
  TickTick: readTickTick,
  Todoist: readTodoist,
  CSV: readOwnCsv,
  "todo.txt": readTodoTxt
};
const WHAT_WORKS = "Choose an export from Todoist, TickTick or Google Tasks, or an iCalendar or todo.txt file.";

/** The tasks of each file, and the names of files inside zips that hold none. */
export async function readFiles(chosen: ChosenFile[], reader: Reader) {
  const entries: Entry[] = [];
  for (const file of chosen) entries.push(...(await entriesOf(file)));
  if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_IMPORT_BYTES) {
    throw new UserError(
      `That is over ${MAX_IMPORT_BYTES / 2 ** 20} MB unpacked, the most for one import. Export fewer lists at a time.`
    );
  }
  const files: ReadFile[] = [];
  const passedOver: string[] = [];
  const breathe = createPacer();
  let count = 0;
  for (const entry of entries) {
    try {
      const { format, found } = recognise({ name: entry.name, text: textOf(await entry.read()) }, reader);
      const tasks: IncomingTask[] = [];
      for (const task of found) {
        tasks.push(task);
        if (++count > MAX_IMPORT_TASKS) throw tooManyTasks();
        if (count % 50 === 0) await breathe();
      }
      files.push({ format, tasks });
    } catch (error) {
      if (!(entry.isZipped && error instanceof NotTasksError)) throw error;
      passedOver.push(entry.name);
    }
  }
  return { files, passedOver };
}

async function entriesOf(file: ChosenFile): Promise<Entry[]> {
  const { name, size } = file;
  const start = String.fromCharCode(...(await file.read(0, Math.min(4, size))));
  if (start !== "PK\x03\x04" && start !== "PK\x05\x06") return [{ name, size, read: () => readAll(file) }];
  const refuse = () => Promise.reject(new UserError(`“${name}” is a damaged or locked zip. Download it again.`));
  const zipped = await readZip(file).catch(refuse);
  if (zipped.some((entry) => /^(?:xl\/workbook|content\.xml|Index\/Document)/.test(entry.name))) {
    throw new UserError(`“${name}” is a spreadsheet or document. Save it as CSV, then import that.`);
  }
  return zipped
    .filter((entry) => /\.(?:csv|tsv|json|ics|ical|txt)$/i.test(entry.name))
    .map((entry) => ({ ...entry, read: () => entry.read().catch(refuse), isZipped: true }));
}

function textOf(bytes: Uint8Array) {
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").replace(/\r+\n?/g, "\n");
}

function recognise(file: TextFile, reader: Reader) {
  if (!file.text.trim()) throw new NotTasksError(`“${file.name}” is empty.`);
  const head = file.text.slice(0, 1000);
  const isText = !head.startsWith("%PDF") && (head.match(/[\0-\x08]/g)?.length ?? 0) <= head.length / 100;
  for (const [format, read] of isText ? Object.entries(FORMATS) : []) {
    const found = read(file, reader);
    if (found) return { format, found };
  }
  throw new NotTasksError(
    `“${file.name}” is not ${isText ? "a task file that this app knows" : "a text file"}. ${WHAT_WORKS}`
  );
}

function tooManyTasks() {
  return new UserError(
    `That is over ${MAX_IMPORT_TASKS.toLocaleString()} tasks, the most for one import. Export fewer lists at a time.`
  );
}
