import { Page } from "../../components/Page";

export function MoneyScreen() {
  return <Page title="Money" />;
}
