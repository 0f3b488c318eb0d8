import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { deviceLocale } from "../../platform/locale";
import { dateLabel } from "../../services/dateLabels";
import { fileCaption } from "../../services/files/fileLabels";
import { getFile } from "../../services/files/fileQueries";
import { withLocalMark } from "../../services/money/decimals";
import type { ReceiptDetails } from "../../services/recognition/receipt/details";
import { receiptDetailsOf } from "../../services/recognition/scanText";
import { writesDayFirst } from "../../services/settings/settings";
import { joinCaption } from "../../services/text";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { FileChooser } from "../files/FileChooser";
import { FileThumbnail } from "../files/FileThumbnail";
import { Labelled } from "../Labelled";
import { Stack } from "../Layout";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { Text } from "../Text";

type Props = { value: string | null; onChange(fileId: string | null): void };

export function ReceiptField({ value, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const attach = (
    <Button label="Attach a receipt" icon="attach-outline" variant="secondary" onPress={() => setChoosing(true)} />
  );
  return (
    <Labelled label="Receipt">
      {value ? <Receipt key={value} id={value} ifDeleted={attach} onRemove={() => onChange(null)} /> : attach}
      {choosing && (
        <FileChooser
          title="Attach a receipt"
          docType="receipt"
          onChoose={(file) => onChange(file.id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Labelled>
  );
}

/** Appears once the scan has been read, if anything was found on it. */
export function ReceiptSuggestion({ fileId, onUse }: { fileId: string; onUse(details: ReceiptDetails): void }) {
  const { data: details } = useQuery(receiptDetailsOf, fileId, writesDayFirst(deviceLocale().tag));
  const { total, date, merchant } = details ?? {};
  const found = joinCaption(total && withLocalMark(total), date && dateLabel(date), merchant);
  if (!details || !found) return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="eyebrow">Read from the receipt</Text>
        <Text>{found}</Text>
      </Stack>
      <Button label="Use these details" variant="secondary" onPress={() => onUse(details)} />
    </Card>
  );
}

function Receipt({ id, ifDeleted, onRemove }: { id: string; ifDeleted: ReactNode; onRemove(): void }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Loaded query={useQuery(getFile, id)}>
      {(file) =>
        file ? (
          <Row
            title={file.name}
            caption={fileCaption(file, today)}
            leading={<FileThumbnail file={file} />}
            actions={<IconButton label="Remove receipt" icon="close" tone="muted" onPress={onRemove} />}
            onPress={() => navigation.navigate("File", { id })}
          />
        ) : (
          ifDeleted
        )
      }
    </Loaded>
  );
}
