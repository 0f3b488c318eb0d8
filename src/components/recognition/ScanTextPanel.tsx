import { useState } from "react";
import { StyleSheet } from "react-native";

import { copyScanText, useScanText } from "../../hooks/recognition/useScanText";
import type { ScanText } from "../../services/recognition/scanText";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { Section } from "../Section";
import { Text } from "../Text";
import { ReadingStatus } from "./ReadingStatus";
import { ReceiptCard } from "./ReceiptCard";
import { ScanTextSheet } from "./ScanTextSheet";

const PREVIEW_CHARACTERS = 300;

export function ScanTextPanel({ fileId }: { fileId: string }) {
  return (
    <Loaded query={useScanText(fileId)}>
      {(scan) =>
        scan &&
        scan.pages.length > 0 && (
          <>
            <ReceiptCard scan={scan} />
            <TextCard scan={scan} />
          </>
        )
      }
    </Loaded>
  );
}

function TextCard({ scan }: { scan: ScanText }) {
  const [showing, setShowing] = useState(false);
  const allText = scan.pages.flatMap(({ text }) => text || []).join("\n\n");
  return (
    <Section title="Text">
      <ReadingStatus scan={scan} />
      {allText !== "" && (
        <>
          <Text variant="small" tone="muted" numberOfLines={3}>
            {allText.slice(0, PREVIEW_CHARACTERS).replace(/\n+/g, " · ")}
          </Text>
          <Inline wrap>
            <Button
              variant="secondary"
              icon="reader-outline"
              label="Show text"
              style={styles.half}
              onPress={() => setShowing(true)}
            />
            <Button
              variant="secondary"
              icon="copy-outline"
              label="Copy text"
              style={styles.half}
              onPress={() => copyScanText(allText)}
            />
          </Inline>
        </>
      )}
      {showing && <ScanTextSheet pages={scan.pages} onClose={() => setShowing(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
