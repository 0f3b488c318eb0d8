import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { offerUndo } from "../../hooks/feedback";
import { useScanRequest } from "../../hooks/scanner/useScanRequest";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { fileCaption } from "../../services/files/fileLabels";
import { attachFile, detachFile, type TaskDetails } from "../../services/tasks/details";
import { IconButton } from "../Button";
import { Chip } from "../Chip";
import { FileChooser } from "../files/FileChooser";
import { FileThumbnail } from "../files/FileThumbnail";
import { Inline, Stack } from "../Layout";
import { Row } from "../Row";
import { SectionTitle } from "../Section";

export function Attachments({ task }: { task: TaskDetails }) {
  const core = useCore();
  const navigation = useNavigation();
  const scan = useScanRequest();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const attach = (fileId: string | null) => fileId && attachFile(core, task.id, fileId);

  async function detach(fileId: string) {
    await detachFile(core, task.id, fileId);
    offerUndo("Removed. The file is still in Files.", () => attach(fileId));
  }

  return (
    <Stack gap="sm">
      <SectionTitle title="Attachments" />
      {task.attachments.map((file) => (
        <Row
          key={file.id}
          title={file.name}
          caption={fileCaption(file, today)}
          leading={<FileThumbnail file={file} />}
          onPress={() => navigation.navigate("File", { id: file.id })}
          actions={
            <IconButton label={`Remove ${file.name}`} icon="close" tone="muted" onPress={() => detach(file.id)} />
          }
        />
      ))}
      <Inline wrap>
        <Chip label="Attach a file" icon="attach" onPress={() => setChoosing(true)} />
        <Chip label="Scan into it" icon="scan-outline" onPress={async () => attach(await scan())} />
      </Inline>
      {choosing && (
        <FileChooser title="Attach a file" onChoose={({ id }) => attach(id)} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}
