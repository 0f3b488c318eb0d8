import { Page } from "../../components/Page";
import { AppearanceSettings } from "../../components/settings/AppearanceSettings";

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <AppearanceSettings />
    </Page>
  );
}
