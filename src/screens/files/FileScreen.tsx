import { useEffect } from "react";

import { EmptyState } from "../../components/EmptyState";
import { FileMenuButton } from "../../components/files/FileMenuButton";
import { FilePreview } from "../../components/files/FilePreview";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { outgoing } from "../../hooks/files/fileActions";
import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { openInAnotherApp } from "../../platform/fileViewer";
import { fileCaption } from "../../services/files/fileLabels";
import { getFile } from "../../services/files/fileQueries";

export function FileScreen({ navigation, route }: ScreenProps<"File">) {
  const today = useToday();
  const query = useQuery(getFile, route.params?.id ?? "");
  const file = query.data;
  const scanId = file?.kind === "scan" ? file.id : null;

  useEffect(() => {
    if (scanId) navigation.replace("Scan", { id: scanId });
  }, [navigation, scanId]);

  if (scanId) return null;
  return (
    <Page
      title={file?.name ?? "File"}
      subtitle={file ? fileCaption(file, today) : undefined}
      scroll={false}
      actions={
        file && (
          <FileMenuButton
            file={file}
            label="File options"
            extra={[
              { label: "Open in another app", icon: "open-outline", onPress: () => openInAnotherApp(outgoing(file)) }
            ]}
            onDeleted={() => navigation.goBack()}
          />
        )
      }
    >
      <Loaded query={query}>
        {(found) =>
          found ? (
            <FilePreview key={found.id} file={found} />
          ) : (
            <EmptyState icon="document-outline" title="This file has been deleted" />
          )
        }
      </Loaded>
    </Page>
  );
}
