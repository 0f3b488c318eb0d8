import { useState } from "react";

import { pickFiles } from "../../platform/filePicker";
import { deviceLocale } from "../../platform/locale";
import { shareFile } from "../../platform/sharing";
import { describeError } from "../../services/errors";
import { writesDayFirst } from "../../services/settings/settings";
import type { ExportFormat } from "../../services/taskTransfer/exportTasks";
import type { ImportPlan } from "../../services/taskTransfer/importTasks";
import { countOf } from "../../services/text";
import { showNotice } from "../feedback";
import { useCore } from "../useCore";
import { askToNotify } from "../useReminderPermission";
import { useSettings } from "../useSettings";

type Job = "reading" | "importing" | ExportFormat;

const loadTransfer = () => import("../../services/taskTransfer/transfer");

export function useTaskTransfer() {
  const core = useCore();
  const [job, setJob] = useState<Job | null>(null);
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);

  async function during<T>(name: Job, work: () => Promise<T>) {
    setJob(name);
    try {
      return await work();
    } finally {
      setJob(null);
    }
  }

  async function chooseFiles() {
    // The parsers load while the user is in the picker.
    const [files, { planImport }] = await Promise.all([pickFiles({ multiple: true }), loadTransfer()]);
    if (files.length === 0) return;
    setRefusal(null);
    try {
      setPlan(await during("reading", () => planImport(core, files, writesDayFirst(deviceLocale().tag))));
    } catch (error) {
      setRefusal(describeError(error));
    } finally {
      await Promise.all(files.map((file) => file.release()));
    }
  }

  async function importPlan(chosen: ImportPlan) {
    setProgress(0);
    const added = await during("importing", async () => (await loadTransfer()).runImport(core, chosen, setProgress));
    setPlan(null);
    if (added > 0) showNotice(`Imported ${countOf(added, "task")}`);
    if (chosen.counts.reminding > 0) await askToNotify();
  }

  async function exportAs(format: ExportFormat) {
    const { reminderTime } = useSettings.getState();
    await shareFile(await during(format, async () => (await loadTransfer()).exportTasks(core, format, reminderTime)));
  }

  return { job, plan, refusal, progress, chooseFiles, importPlan, exportAs, dropPlan: () => setPlan(null) };
}
