import { Page } from "../../components/Page";

export function MoneyEntryScreen() {
  return <Page title="Entry" />;
}
