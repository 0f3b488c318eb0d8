import { Page } from "../../components/Page";

export function TasksScreen() {
  return <Page title="Tasks" />;
}
