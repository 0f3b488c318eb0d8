import { useEffect, useRef, useState } from "react";

import { sha256 } from "../../platform/checksum";
import { pickFiles } from "../../platform/filePicker";
import { openZipDestination, type Way } from "../../platform/zipDestination";
import { applyRestoredSettings, noteBackupMade } from "../../services/backup/backupState";
import type { BackupJob } from "../../services/backup/format";
import { dateLabel } from "../../services/dateLabels";
import { dayOf, timeOf } from "../../services/dates";
import { countOf, formatBytes } from "../../services/text";
import { confirm, showNotice } from "../feedback";
import { useCore } from "../useCore";
import { changeSettings, useSettings } from "../useSettings";

type Backups = typeof import("../../services/backup");

export function useBackupJobs() {
  const core = useCore();
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Runs one job at a time. `stage` shows a labelled progress bar and gives what the services need. */
  async function run(job: (backups: Backups, stage: (label: string) => BackupJob) => Promise<void>) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    function stage(label: string): BackupJob {
      setProgress({ label, fraction: 0 });
      const onProgress = (exact: number) => {
        const fraction = Math.floor(exact * 100) / 100;
        setProgress((shown) => (shown?.fraction === fraction ? shown : { label, fraction }));
      };
      return { sha256, signal, onProgress };
    }
    try {
      await job(await import("../../services/backup"), stage);
    } catch (error) {
      if (!signal.aborted) throw error;
      showNotice("Cancelled. Nothing was changed.");
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  function backUp(way: Way, withSourcePhotos: boolean) {
    return run(async ({ exportBackup }, stage) => {
      const now = core.now();
      const name = `Organizer backup ${dayOf(now)} ${timeOf(now).replace(":", ".")}.${now.getSeconds()}.zip`;
      const destination = await openZipDestination(way, name);
      if (!destination) return;
      const options = { ...stage("Making the backup"), settings: useSettings.getState(), withSourcePhotos };
      const { missingFiles } = await exportBackup(core, destination.write, options)
        .finally(destination.close)
        .catch(async (error: unknown) => {
          await destination.discard();
          throw error;
        });
      await destination.deliver();
      await noteBackupMade(core);
      showNotice(
        missingFiles
          ? `Backup made, without ${countOf(missingFiles, "file")} missing from this device.`
          : "Backup made."
      );
    });
  }

  async function restore() {
    const [file] = await pickFiles({ multiple: false });
    if (!file) return;
    await run(async ({ checkBackup, describeContents, restoreBackup }, stage) => {
      const backup = await checkBackup(core, file, stage("Checking the backup"));
      const { manifest, totalBytes } = backup.archive;
      setProgress(null);
      const agreed = await confirm({
        title: "Replace everything with this backup?",
        message:
          `It was made on ${dateLabel(dayOf(new Date(manifest.createdAt)))} and holds ${describeContents(manifest)} ` +
          `(${formatBytes(totalBytes)}). All that is in the app now will be removed.`,
        action: "Replace",
        destructive: true
      });
      if (!agreed) return;
      await restoreBackup(core, backup, stage("Restoring"));
      await applyRestoredSettings(core, changeSettings);
      showNotice("Your backup is restored.");
    }).finally(file.release);
  }

  return { progress, backUp, restore, cancel: () => running.current?.abort() };
}
