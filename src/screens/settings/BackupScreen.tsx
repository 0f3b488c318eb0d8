import { useState } from "react";

import { lastBackupLabel } from "../../components/backup/lastBackupLabel";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Page } from "../../components/Page";
import { ProgressBar } from "../../components/ProgressBar";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { Toggle } from "../../components/Toggle";
import { useBackupJobs } from "../../hooks/backup/useBackupJobs";
import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { ways } from "../../platform/zipDestination";
import { backupStatus } from "../../services/backup/backupState";

const WAYS = {
  folder: { label: "Save backup to a folder", icon: "folder-outline" },
  share: { label: "Share backup", icon: "share-outline" },
  download: { label: "Download backup", icon: "download-outline" }
} as const;

export function BackupScreen() {
  const { progress, backUp, restore, cancel } = useBackupJobs();
  const [withSourcePhotos, setWithSourcePhotos] = useState(true);
  return (
    <Page title="Backup" subtitle={lastBackupLabel(useQuery(backupStatus).data?.lastAt, useToday())}>
      <Section title="Export">
        <Text variant="small" tone="muted">
          One zip file holds all your records, files and settings. It has no password, so keep it somewhere private,
          away from this device.
        </Text>
        <Toggle
          label="Include scans' source photos"
          hint="Without them the backup is much smaller. Scans stay whole, but can't be cropped wider again."
          value={withSourcePhotos}
          onChange={setWithSourcePhotos}
        />
        {ways.map((way, index) => (
          <Button
            key={way}
            {...WAYS[way]}
            variant={index === 0 ? "primary" : "secondary"}
            onPress={() => backUp(way, withSourcePhotos)}
          />
        ))}
      </Section>
      <Section title="Import">
        <Text variant="small" tone="muted">
          Restoring replaces what is in the app. The backup is checked first, and you are asked before anything changes.
        </Text>
        <Button label="Restore from a backup" icon="refresh-outline" variant="secondary" onPress={restore} />
      </Section>
      {progress && (
        <Dialog
          title={progress.label}
          onClose={cancel}
          buttons={<Button label="Cancel" variant="plain" onPress={cancel} />}
        >
          <ProgressBar {...progress} />
        </Dialog>
      )}
    </Page>
  );
}
