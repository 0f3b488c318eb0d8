import { Page } from "../../components/Page";

export function NotesScreen() {
  return <Page title="Notes" />;
}
