import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { askForText } from "../../hooks/feedback";
import { useCore } from "../../hooks/useCore";
import { dateLabel } from "../../services/dateLabels";
import { renameFile } from "../../services/files/fileChanges";
import { receiptFileName } from "../../services/recognition/receipt/details";
import type { ScanText } from "../../services/recognition/scanText";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { Section } from "../Section";
import { Text } from "../Text";

/** For a receipt, and for a document that reads like a bill. */
export function ReceiptCard({ scan: { file, receipt, entryId } }: { scan: ScanText }) {
  const core = useCore();
  const navigation = useNavigation();
  const isBill = file.docType === "document" && receipt?.total && receipt.date;
  if (!receipt || !(file.docType === "receipt" || isBill)) return null;
  const { merchant, date, total } = receipt;
  const name = receiptFileName(receipt);

  function addExpense() {
    const found = { ...(total && { amount: total }), ...(date && { date }), ...(merchant && { note: merchant }) };
    navigation.navigate("MoneyEntry", { ...found, receiptFileId: file.id });
  }

  function offerName(initial: string) {
    askForText({ title: "Rename scan", label: "Name", initial, save: (typed) => renameFile(core, file.id, typed) });
  }

  return (
    <Section title="Receipt details">
      <Detail label="Shop" value={merchant} />
      <Detail label="Date" value={date && dateLabel(date)} />
      <Detail label="Total" value={total && Number(total).toLocaleString(undefined, { minimumFractionDigits: 2 })} />
      <Text variant="caption">Read from the scan. Check them against the paper.</Text>
      {entryId ? (
        <Button
          variant="secondary"
          icon="checkmark"
          label="View expense"
          onPress={() => navigation.navigate("MoneyEntry", { id: entryId })}
        />
      ) : (
        <Button icon="wallet-outline" label="Add as expense" onPress={addExpense} />
      )}
      {name && name !== file.name && (
        <Button variant="plain" label="Use as the file name" onPress={() => offerName(name)} />
      )}
    </Section>
  );
}

function Detail({ label, value }: { label: string; value: string | null }) {
  return (
    <Inline spread gap="lg">
      <Text tone="muted">{label}</Text>
      <Text selectable variant={value ? "strong" : "body"} tone={value ? "text" : "muted"} style={styles.value}>
        {value ?? "Not found"}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, textAlign: "right" } });
