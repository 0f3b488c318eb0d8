import { Page } from "../../components/Page";

export function InvoicesScreen() {
  return <Page title="Invoices" />;
}
