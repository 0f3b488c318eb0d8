import { Page } from "../../components/Page";

export function ScanScreen() {
  return <Page title="Scan" />;
}
