import { Page } from "../../components/Page";

export function ScannerScreen() {
  return <Page title="Scanner" />;
}
