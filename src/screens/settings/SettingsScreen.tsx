import { MoneySettings } from "../../components/money/MoneySettings";
import { Page } from "../../components/Page";
import { RecognitionSettings } from "../../components/recognition/RecognitionSettings";
import { AppearanceSettings } from "../../components/settings/AppearanceSettings";
import { DataSettings } from "../../components/settings/DataSettings";
import { ExactAlarmsRow } from "../../components/settings/ExactAlarmsRow";
import { TaskSettings } from "../../components/tasks/TaskSettings";

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <AppearanceSettings />
      <DataSettings />
      <TaskSettings />
      <ExactAlarmsRow />
      <RecognitionSettings />
      <MoneySettings />
    </Page>
  );
}
