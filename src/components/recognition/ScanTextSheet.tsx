import { copyScanText } from "../../hooks/recognition/useScanText";
import type { ScanText } from "../../services/recognition/scanText";
import { IconButton } from "../Button";
import { Stack } from "../Layout";
import { SectionTitle } from "../Section";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

export function ScanTextSheet({ pages, onClose }: Pick<ScanText, "pages"> & { onClose(): void }) {
  return (
    <Sheet title="Text in this scan" onClose={onClose}>
      {pages.map(({ id, text }, index) => (
        <Stack key={id} gap="xs">
          <SectionTitle
            title={`Page ${index + 1}`}
            trailing={
              text ? (
                <IconButton
                  label={`Copy page ${index + 1}`}
                  icon="copy-outline"
                  tone="accentText"
                  onPress={() => copyScanText(text)}
                />
              ) : null
            }
          />
          <Text selectable tone={text ? "text" : "muted"}>
            {text || (text === null ? "Not read yet." : "No text was found.")}
          </Text>
        </Stack>
      ))}
    </Sheet>
  );
}
