import { Page } from "../../components/Page";

export function HomeScreen() {
  return <Page title="Home" />;
}
