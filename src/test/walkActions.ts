import { dayOf, monthOf, shiftDay } from "../services/dates";
import { UserError } from "../services/errors";
import { deleteFile, moveFile, renameFile } from "../services/files/fileChanges";
import { importFiles } from "../services/files/importFiles";
import { createFolder, deleteFolder, moveFolder } from "../services/folders/folderChanges";
import { addInvoice, deleteInvoice, markInvoice, saveSender } from "../services/invoices/invoiceChanges";
import { exportInvoice } from "../services/invoices/invoiceExport";
import { deleteDiaryEntry, saveDiaryEntry } from "../services/journal/diaryWriting";
import { deleteMood, saveMood } from "../services/journal/moodLog";
import { deleteParty, saveLedgerEntry, saveParty } from "../services/ledger/ledgerChanges";
import { saveBudget } from "../services/money/budgetChanges";
import { deleteMoneyCategory, saveMoneyCategory } from "../services/money/categoryChanges";
import { addEntry, deleteEntry } from "../services/money/entryChanges";
import { createCategory, deleteCategory } from "../services/notes/categoryChanges";
import { attachRecording, deleteNote, saveNote } from "../services/notes/noteChanges";
import { blankNote } from "../services/notes/noteInput";
import { filterAllPages } from "../services/scanner/draftEdits";
import { discardDraft, mergeScans, reopenScan } from "../services/scanner/draftLifecycle";
import { saveDraft } from "../services/scanner/saveDraft";
import { undoChange } from "../services/tasks/changes";
import { completeTask, reopenTask, skipOccurrence } from "../services/tasks/completion";
import { purgeExpired, restoreTask } from "../services/tasks/deleted";
import { attachFile } from "../services/tasks/details";
import { createTask, updateTask } from "../services/tasks/editing";
import { deleteList, deleteTag } from "../services/tasks/groupEdits";
import { deleteTasks, duplicateTask, rescheduleTasks, snoozeTask } from "../services/tasks/handling";
import { planImport, runImport } from "../services/taskTransfer/importTasks";
import { undoImport } from "../services/taskTransfer/lastImport";
import { swatches } from "../theme/swatches";
import type { NodeCore } from "./nodeCore";
import { pickedFile } from "./pickedFile";
import { nodeScanTools, savedScanOf, wordPhoto } from "./scans";

type Pick = <const T>(choices: readonly T[]) => T;

const WORDS = [
  "Rent",
  "Café",
  "",
  " ",
  "'; drop table tasks; --",
  "<b>&",
  "=1+1",
  "../a",
  "買い物 🧺",
  "x".repeat(300)
];

/** One function for each thing a user can do. `pick` chooses its arguments, good and bad alike. */
export async function walkActions(core: NodeCore, pick: Pick) {
  const photo = await wordPhoto("A", { width: 120, height: 160 });
  const words = () => `${pick(WORDS)}${pick(["", " 1", " 2", " 3"])}`;
  const day = () => shiftDay(dayOf(core.now()), pick([-40, -1, 0, 0, 1, 3, 25]));
  const amount = () => pick(["0.01", "12.50", "1,234", "999999999.99", "0", "abc"]);
  const currency = () => pick(["USD", "USD", "JPY", "KWD"]);
  const color = () => pick(Object.values(swatches));
  async function maybe(from: string) {
    return pick([
      null,
      ...(await core.connection.query(`select id from ${from} order by rowid`, [])).flat().map(String)
    ]);
  }
  async function any(from: string) {
    const id = await maybe(from);
    if (!id) throw new UserError("Nothing to act on yet.");
    return id;
  }
  const task = () => any("tasks where deleted_at is null");
  const scan = () => any("stored_files where kind = 'scan'");
  const filesFolder = () => maybe("folders where scope = 'files'");
  const taskValues = () => ({
    title: words(),
    dueDate: pick([null, day(), day()]),
    reminder: pick([true, false]),
    repeatRule: pick([null, null, "FREQ=DAILY", "FREQ=MONTHLY;COUNT=2"]),
    list: pick([null, "Home", "Work"]),
    tags: ["a", "b"].slice(pick([0, 1, 2]))
  });

  return {
    wait: async () => core.setNow(new Date(core.now().getTime() + pick([1, 9, 70]) * 3_600_000)),
    addTask: () => createTask(core, taskValues()),
    addPlainTask: () => createTask(core, { title: words(), dueDate: day(), dueTime: "17:00", reminder: true }),
    addSubtask: async () => createTask(core, taskValues(), await task()),
    editTask: async () => updateTask(core, await task(), taskValues()),
    tick: async () => completeTask(core, await task()),
    tickAndUndo: async () => undoChange(core, (await completeTask(core, await task())).change),
    untick: async () => reopenTask(core, await task()),
    skip: async () => skipOccurrence(core, await task()),
    snooze: async () => snoozeTask(core, await task(), 10),
    reschedule: async () => rescheduleTasks(core, [await task(), await task()], pick([null, day()])),
    duplicate: async () => duplicateTask(core, await task()),
    deleteTask: async () => deleteTasks(core, [await task()]),
    restoreTask: async () => restoreTask(core, await any("tasks where deleted_at is not null")),
    purge: () => purgeExpired(core),
    attach: async () => attachFile(core, await task(), await any("stored_files")),
    deleteList: async () => deleteList(core, await any("task_lists")),
    deleteTag: async () => deleteTag(core, await any("tags")),
    importTasks: async () =>
      runImport(core, await planImport(core, [pickedFile("todo.txt", `(A) ${words()} +Home due:${day()}`)], false)),
    undoImport: () => undoImport(core),
    addFolder: () => createFolder(core, { scope: pick(["notes", "files"]), name: words() }),
    moveFolder: async () => moveFolder(core, await any("folders where scope = 'files'"), await filesFolder()),
    deleteFolder: async () => pick([true, false, false]) && deleteFolder(core, await any("folders")),
    importFile: async () =>
      importFiles(core, [pickedFile(`${words()}.txt`)], {
        folderId: await filesFolder(),
        shrink: async (file) => file
      }),
    renameFile: async () => renameFile(core, await any("stored_files"), words()),
    moveFile: async () => moveFile(core, await any("stored_files"), await filesFolder()),
    deleteFile: async () => deleteFile(core, await any("stored_files")),
    scan: () => savedScanOf(core, [photo], { name: words(), format: pick(["pdf", "images"]), quality: "small" }),
    editScan: async () => filterAllPages(core, await reopenScan(core, await scan()), pick(["bw", "gray"])),
    mergeScans: async () => mergeScans(core, [await scan(), await scan()]),
    saveDraft: async () => saveDraft(core, nodeScanTools(core), await any("scan_drafts")),
    discardDraft: async () => discardDraft(core, await any("scan_drafts")),
    saveNote: async () => {
      const filing = {
        folderId: await maybe("folders where scope = 'notes'"),
        categoryId: await maybe("note_categories")
      };
      const note = blankNote({ ...filing, title: words(), body: words(), reminderAt: pick([null, `${day()}T08:00`]) });
      await saveNote(core, pick([core.newId(), await maybe("notes")]) ?? core.newId(), note);
    },
    record: () => attachRecording(core, core.newId(), { file: pickedFile("take.m4a", words()), durationMs: 1000 }),
    deleteNote: async () => deleteNote(core, await any("notes")),
    addCategory: () => createCategory(core, words()),
    deleteCategory: async () => deleteCategory(core, await any("note_categories")),
    logMood: () =>
      saveMood(core, { date: day(), score: pick([1, 3, 5, 9]), tags: pick([[], [words()]]), note: words() }),
    deleteMood: () => deleteMood(core, day()),
    writeDiary: async () =>
      saveDiaryEntry(core, pick([null, await maybe("diary_entries")]), {
        date: day(),
        title: words(),
        body: words(),
        linkMood: true
      }),
    deleteDiary: async () => deleteDiaryEntry(core, await any("diary_entries")),
    spend: async () => {
      const links = { categoryId: await maybe("money_categories"), receiptFileId: await maybe("stored_files") };
      await addEntry(
        core,
        { ...links, kind: pick(["expense", "income"]), amount: amount(), date: day(), note: words() },
        currency()
      );
    },
    deleteEntry: async () => deleteEntry(core, await any("money_entries")),
    addMoneyCategory: () => saveMoneyCategory(core, { name: words(), color: color() }),
    deleteMoneyCategory: async () => deleteMoneyCategory(core, await any("money_categories")),
    budget: async () =>
      saveBudget(
        core,
        { month: monthOf(day()), currency: currency() },
        { total: amount(), limits: { [await any("money_categories")]: amount() } }
      ),
    addParty: () => saveParty(core, { name: words(), phoneLabel: "" }, currency()),
    lend: async () =>
      saveLedgerEntry(core, await any("ledger_parties"), {
        direction: pick(["gave", "got"]),
        amount: amount(),
        date: day(),
        note: words()
      }),
    deleteParty: async () => pick([true, false]) && deleteParty(core, await any("ledger_parties")),
    invoice: () => {
      const items = [{ desc: words(), qty: pick(["1", "2.5"]), unit: amount() }];
      const dates = { issueDate: shiftDay(day(), -60), dueDate: day() };
      return addInvoice(
        core,
        { ...dates, clientName: words(), items, taxPct: pick(["0", "7.5"]), discount: "", notes: "" },
        currency()
      );
    },
    setSender: () => saveSender(core, { name: words(), details: words() }),
    markInvoice: async () => markInvoice(core, await any("invoices"), pick(["sent", "paid"])),
    exportInvoice: async () =>
      exportInvoice(
        core,
        await any("invoices"),
        async (html) => ({ bytes: new TextEncoder().encode(html), pageCount: 1 }),
        "US"
      ),
    deleteInvoice: async () => pick([true, false]) && deleteInvoice(core, await any("invoices"))
  };
}
