import { useState } from "react";
import { StyleSheet } from "react-native";

import { AddButton, IconButton } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { SenderSheet } from "../../components/invoices/SenderSheet";
import { StatusChip } from "../../components/invoices/StatusChip";
import { Stack } from "../../components/Layout";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Figure } from "../../components/money/Figure";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { usePagedQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { dateLabel } from "../../services/dateLabels";
import {
  getSender,
  listInvoices,
  STATUS_LABELS,
  statusOn,
  type InvoiceStatus,
  type Sender
} from "../../services/invoices/invoiceQueries";
import { invoiceTotals } from "../../services/invoices/totals";
import { formatAmount } from "../../services/money/amounts";
import { joinCaption } from "../../services/text";

const FILTERS = [null, "draft", "sent", "overdue", "paid"] as const;

export function InvoicesScreen({ navigation }: ScreenProps<"Invoices">) {
  const core = useCore();
  const today = useToday();
  const [status, setStatus] = useState<InvoiceStatus | null>(null);
  const [editing, setEditing] = useState<{ sender: Sender | null }>();
  const query = usePagedQuery(listInvoices, { status, today });

  function create() {
    setStatus(null);
    navigation.navigate("InvoiceEditor");
  }

  return (
    <Page
      title="Invoices"
      scroll={false}
      actions={
        <IconButton
          label="Your details"
          icon="business-outline"
          onPress={async () => setEditing({ sender: await getSender(core) })}
        />
      }
      toolbar={
        <ChipRow>
          {FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option ? STATUS_LABELS[option] : "All"}
              selected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      }
      floating={<AddButton label="New invoice" onPress={create} />}
    >
      <Loaded query={query}>
        {(invoices) => (
          <List
            key={status}
            items={invoices}
            renderItem={(invoice) => (
              <Row
                title={invoice.clientName}
                caption={joinCaption(invoice.number, `Due ${dateLabel(invoice.dueDate)}`)}
                trailing={
                  <Stack gap="xs" style={styles.end}>
                    <Figure>{formatAmount(invoiceTotals(invoice).total, invoice.currency)}</Figure>
                    <StatusChip status={statusOn(today, invoice)} />
                  </Stack>
                }
                onPress={() => navigation.navigate("Invoice", { id: invoice.id })}
              />
            )}
            onMore={query.loadMore}
            empty={
              status ? (
                <EmptyState
                  icon="receipt-outline"
                  title={`No ${status} invoices`}
                  message="Choose All to see the others."
                />
              ) : (
                <EmptyState icon="receipt-outline" title="No invoices yet" message="Tap + to write your first one." />
              )
            }
          />
        )}
      </Loaded>
      {editing && <SenderSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ end: { alignItems: "flex-end" } });
