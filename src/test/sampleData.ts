import type { Core } from "../services/core";
import { pageReadings, pageWords, readingJobs, scanPages } from "../services/database/schema";
import { dayOf, monthOf, shiftDay } from "../services/dates";
import { importFiles } from "../services/files/importFiles";
import { createFolder } from "../services/folders/folderChanges";
import { addInvoice, saveSender } from "../services/invoices/invoiceChanges";
import { saveDiaryEntry } from "../services/journal/diaryWriting";
import { saveMood } from "../services/journal/moodLog";
import { saveLedgerEntry, saveParty } from "../services/ledger/ledgerChanges";
import { saveBudget } from "../services/money/budgetChanges";
import { addEntry } from "../services/money/entryChanges";
import { createCategory } from "../services/notes/categoryChanges";
import { attachRecording, saveNote } from "../services/notes/noteChanges";
import { blankNote } from "../services/notes/noteInput";
import { attachFile } from "../services/tasks/details";
import { createTask } from "../services/tasks/editing";
import { swatches } from "../theme/swatches";
import type { Quad } from "../types/geometry";
import { pickedFile } from "./pickedFile";
import { draftOf, savedScanOf, wordPhoto } from "./scans";

/** A little of everything, so that no table is empty. */
export async function fillWithEverything(core: Core) {
  const today = dayOf(core.now());
  const receiptFileId = await addFiles(core);
  await addTasks(core, today, receiptFileId);
  await addNotes(core, today);
  await addMoney(core, today, receiptFileId);
  await saveMood(core, { date: today, score: 4, tags: ["family"], note: "A walk by the river" });
  await saveDiaryEntry(core, null, { date: today, title: "First snow", body: "Тихо. 静か。", linkMood: true });
}

async function addFiles(core: Core) {
  const folderId = await createFolder(core, { scope: "files", name: "Receipts" });
  await importFiles(core, [pickedFile("Warranty.txt", "Two years, parts and labour.")], {
    folderId,
    shrink: async (file) => file
  });
  const photo = await wordPhoto("BAKERY", { width: 300, height: 400 });
  const fileId = await savedScanOf(core, [photo], { name: "Bakery receipt", docType: "receipt", folderId });
  await draftOf(core, [photo]);
  await core.db.write(async (sql) => {
    const [{ id: pageId } = { id: "" }] = await sql.select().from(scanPages);
    const box: Quad = [
      [0.1, 0.1],
      [0.6, 0.1],
      [0.6, 0.2],
      [0.1, 0.2]
    ];
    await sql.insert(pageReadings).values({ pageId, lines: [{ text: "BAKERY", box }] });
    await sql.insert(pageWords).values({ pageId, searchText: "bakery" });
    await sql.insert(readingJobs).values({ pageId, step: "pdf", attempts: 1, failed: true });
  });
  return fileId;
}

async function addTasks(core: Core, today: string, fileId: string) {
  const rent = { title: "Pay the rent", dueDate: today, priority: "high", list: "Home", tags: ["bills"] } as const;
  const id = await createTask(core, { ...rent, tags: [...rent.tags], repeatRule: "FREQ=MONTHLY", reminder: true });
  await createTask(core, { title: "Check the meter" }, id);
  await createTask(core, { title: "Return the library books", dueDate: shiftDay(today, -1) });
  await createTask(core, { title: "Water the tomatoes", dueDate: today, dueTime: "23:59" });
  await attachFile(core, id, fileId);
}

async function addNotes(core: Core, today: string) {
  const filing = {
    folderId: await createFolder(core, { scope: "notes", name: "Work" }),
    categoryId: await createCategory(core, "Ideas")
  };
  const plan = { title: "Spring menu", body: "Rhubarb tart, pea soup", color: swatches.Green };
  await saveNote(core, core.newId(), blankNote({ ...plan, ...filing, reminderAt: `${shiftDay(today, 2)}T08:30` }));
  const position = { lat: 48.2082, lng: 16.3738, accuracyM: 12 };
  await saveNote(core, core.newId(), blankNote({ type: "location", title: "Where I parked", position }));
  await attachRecording(core, core.newId(), { file: pickedFile("take.m4a", "sound", "audio/mp4"), durationMs: 4000 });
}

async function addMoney(core: Core, date: string, receiptFileId: string) {
  const currency = "USD";
  await saveBudget(core, { month: monthOf(date), currency }, { total: "1000", limits: { food: "300" } });
  await addEntry(
    core,
    { kind: "expense", amount: "412.50", categoryId: "food", date, note: "Bakery", receiptFileId },
    currency
  );
  const partyId = await saveParty(core, { name: "Shop A", phoneLabel: "" }, currency);
  await saveLedgerEntry(core, partyId, { direction: "gave", amount: "200", date, note: "" });
  await saveSender(core, { name: "Corner Bakery", details: "" });
  const items = [{ desc: "Cakes", qty: "2", unit: "100" }];
  await addInvoice(
    core,
    { clientName: "Shop A", items, taxPct: "10", discount: "20", issueDate: date, dueDate: date, notes: "" },
    currency
  );
}
