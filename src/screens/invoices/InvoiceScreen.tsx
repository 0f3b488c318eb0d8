import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { InvoiceSummary } from "../../components/invoices/InvoiceSummary";
import { SenderSheet } from "../../components/invoices/SenderSheet";
import { Inline } from "../../components/Layout";
import { Loaded } from "../../components/Loaded";
import { MenuButton } from "../../components/Menu";
import { DeletedPage } from "../../components/money/DeletedPage";
import { Page } from "../../components/Page";
import { confirmDelete } from "../../hooks/feedback";
import { useInvoiceExport, type ExportPurpose } from "../../hooks/invoices/useInvoiceExport";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import type { Invoice } from "../../services/database/schema";
import { deleteInvoice, markInvoice } from "../../services/invoices/invoiceChanges";
import { getInvoice, getSender } from "../../services/invoices/invoiceQueries";

export function InvoiceScreen({ route, navigation }: ScreenProps<"Invoice">) {
  const core = useCore();
  const id = route.params?.id ?? "";
  const query = useQuery(getInvoice, id);
  const { busyWith, start } = useInvoiceExport(id);
  const [awaitingSender, setAwaitingSender] = useState<ExportPurpose>();
  const mark = (status: Invoice["status"]) => () => markInvoice(core, id, status);

  async function exportTo(purpose: ExportPurpose) {
    if (await getSender(core)) await start(purpose);
    else setAwaitingSender(purpose);
  }

  async function remove({ number }: Invoice) {
    if (!(await confirmDelete(number, "Its number won't be used again. An exported PDF stays in Files."))) return;
    await deleteInvoice(core, id);
    navigation.goBack();
  }

  return (
    <Loaded query={query}>
      {(invoice) => {
        if (!invoice) return <DeletedPage title="Invoice" />;
        const { number, status, pdfFileId } = invoice;
        return (
          <Page
            title={number}
            actions={
              <>
                <IconButton
                  label="Edit invoice"
                  icon="create-outline"
                  onPress={() => navigation.navigate("InvoiceEditor", { id })}
                />
                <MenuButton
                  label="Invoice options"
                  title={number}
                  items={[
                    pdfFileId !== null && {
                      label: "Open the last PDF",
                      icon: "document-text-outline",
                      onPress: () => navigation.navigate("File", { id: pdfFileId })
                    },
                    status === "paid" && { label: "Mark unpaid", icon: "arrow-undo-outline", onPress: mark("sent") },
                    status !== "draft" && { label: "Back to draft", icon: "document-outline", onPress: mark("draft") },
                    {
                      label: "Delete invoice",
                      icon: "trash-outline",
                      destructive: true,
                      onPress: () => remove(invoice)
                    }
                  ]}
                />
              </>
            }
            footer={
              <Inline wrap>
                <Button
                  label="Export PDF"
                  icon="download-outline"
                  variant="secondary"
                  busy={busyWith === "keep"}
                  onPress={() => exportTo("keep")}
                  style={styles.wide}
                />
                <Button
                  label="Share"
                  icon="share-outline"
                  busy={busyWith === "share"}
                  onPress={() => exportTo("share")}
                  style={styles.wide}
                />
              </Inline>
            }
          >
            <InvoiceSummary invoice={invoice}>
              {status !== "paid" && (
                <Inline wrap>
                  {status === "draft" && (
                    <Button label="Mark sent" variant="secondary" onPress={mark("sent")} style={styles.wide} />
                  )}
                  <Button label="Mark paid" variant="secondary" onPress={mark("paid")} style={styles.wide} />
                </Inline>
              )}
            </InvoiceSummary>
            {awaitingSender && (
              <SenderSheet
                sender={null}
                onSaved={() => start(awaitingSender)}
                onClose={() => setAwaitingSender(undefined)}
              />
            )}
          </Page>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
