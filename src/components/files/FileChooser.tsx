import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useFileImport } from "../../hooks/files/useFileImport";
import { useScanRequest } from "../../hooks/scanner/useScanRequest";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { StoredFile } from "../../services/database/schema";
import { fileCaption } from "../../services/files/fileLabels";
import { findFiles, getFile } from "../../services/files/fileQueries";
import { space } from "../../theme/metrics";
import { Button } from "../Button";
import { SearchField } from "../Field";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { FileThumbnail } from "./FileThumbnail";

type Props = {
  title: string;
  /** What a new scan starts as. */
  docType?: NonNullable<StoredFile["docType"]>;
  onChoose(file: StoredFile): unknown;
  onClose(): void;
};

const FILES_AT_A_TIME = 12;

/** Picks a stored file, imports one or scans one. Choosing closes it. */
export function FileChooser({ title, docType, onChoose, onClose }: Props) {
  const core = useCore();
  const scan = useScanRequest();
  const today = useToday();
  const { importing, pickAndImport } = useFileImport();
  const [query, setQuery] = useState("");
  const [limit, setLimit] = useState(FILES_AT_A_TIME);
  const found = useQuery(findFiles, query, limit + 1);

  function choose(file: StoredFile) {
    onClose();
    return onChoose(file);
  }

  async function chooseNew(id: string | null | undefined) {
    const file = id && (await getFile(core, id));
    if (file) await choose(file);
  }

  // A sheet would cover the scanner.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <Inline wrap>
        <Button
          label="Scan"
          icon="scan-outline"
          variant="secondary"
          onPress={async () => chooseNew(await scan({ docType }))}
          style={styles.source}
        />
        <Button
          label="Import a file"
          icon="download-outline"
          variant="secondary"
          busy={importing}
          onPress={async () => chooseNew((await pickAndImport({ multiple: false, folderId: null }))[0])}
          style={styles.source}
        />
      </Inline>
      <SearchField label="Search files" value={query} onChange={setQuery} />
      <Loaded query={found}>
        {(files) => (
          <>
            {files.slice(0, limit).map((file) => (
              <Row
                key={file.id}
                title={file.name}
                caption={fileCaption(file, today)}
                leading={<FileThumbnail file={file} />}
                onPress={() => choose(file)}
              />
            ))}
            {files.length > limit && (
              <Button label="Show more" variant="plain" onPress={() => setLimit(limit + FILES_AT_A_TIME)} />
            )}
            {files.length === 0 && (
              <Text variant="small" tone="muted" style={styles.none}>
                {query ? "Nothing found." : "No files yet. Scan or import one."}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 }, none: { padding: space.lg, textAlign: "center" } });
