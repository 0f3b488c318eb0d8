import { useNavigation } from "@react-navigation/native";

import { setAppLock } from "../../hooks/useAppLock";
import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { useSettings } from "../../hooks/useSettings";
import { backupStatus } from "../../services/backup/backupState";
import { lastBackupLabel } from "../backup/lastBackupLabel";
import { Card } from "../Card";
import { Stack } from "../Layout";
import { Row } from "../Row";
import { SectionTitle } from "../Section";
import { Toggle } from "../Toggle";

export function DataSettings() {
  const navigation = useNavigation();
  const lastBackup = lastBackupLabel(useQuery(backupStatus).data?.lastAt, useToday());
  const appLock = useSettings((settings) => settings.appLock);
  return (
    <Stack gap="sm">
      <SectionTitle title="Your data" />
      <Row icon="archive-outline" title="Backup" caption={lastBackup} onPress={() => navigation.navigate("Backup")} />
      <Row
        icon="shield-checkmark-outline"
        title="Privacy"
        caption="What is stored, and where"
        onPress={() => navigation.navigate("Privacy")}
      />
      <Card>
        <Toggle
          label="App lock"
          hint="Ask for the phone's fingerprint, face or passcode."
          value={appLock}
          onChange={setAppLock}
        />
      </Card>
    </Stack>
  );
}
