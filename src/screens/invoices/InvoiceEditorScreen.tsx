import { InvoiceForm } from "../../components/invoices/InvoiceForm";
import { Loaded } from "../../components/Loaded";
import { DeletedPage } from "../../components/money/DeletedPage";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { getInvoice } from "../../services/invoices/invoiceQueries";

export function InvoiceEditorScreen({ route, navigation }: ScreenProps<"InvoiceEditor">) {
  const id = route.params?.id ?? null;
  return (
    <Loaded query={useQuery(getInvoice, id)}>
      {(invoice) =>
        id && !invoice ? (
          <DeletedPage title="Invoice" />
        ) : (
          <InvoiceForm
            key={invoice?.id}
            invoice={invoice}
            onSaved={(saved) => (id ? navigation.goBack() : navigation.replace("Invoice", { id: saved }))}
          />
        )
      }
    </Loaded>
  );
}
