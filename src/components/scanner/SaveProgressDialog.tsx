import type { Saving } from "../../hooks/scanner/useSaveScan";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";

export function SaveProgressDialog({ saving: { progress, cancel } }: { saving: Saving }) {
  if (!progress) return null;
  const { finished, total } = progress;
  return (
    <Dialog
      title="Saving your scan"
      onClose={cancel}
      buttons={<Button label="Cancel" variant="plain" onPress={cancel} />}
    >
      <ProgressBar label="Saving" fraction={finished / (total + 1)} />
      <Text variant="small" tone="muted" aria-live="polite">
        {finished < total ? `Page ${finished + 1} of ${total}` : "Putting it together"}
      </Text>
    </Dialog>
  );
}
