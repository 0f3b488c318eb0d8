import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { backupStatus, postponeSuggestion } from "../../services/backup/backupState";
import { IconButton } from "../Button";
import { Row } from "../Row";

export function BackupSuggestion() {
  const core = useCore();
  const navigation = useNavigation();
  if (!useQuery(backupStatus).data?.suggested) return null;
  return (
    <Row
      icon="archive-outline"
      title="A good time for a backup"
      caption="A month of new things is only on this device."
      onPress={() => navigation.navigate("Backup")}
      actions={
        <IconButton label="Remind me in a month" icon="close" tone="muted" onPress={() => postponeSuggestion(core)} />
      }
    />
  );
}
