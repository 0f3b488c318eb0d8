import { useNavigation } from "@react-navigation/native";

import { Page } from "../../components/Page";
import { Row } from "../../components/Row";

export function MoreScreen() {
  const navigation = useNavigation();
  return (
    <Page title="More" subtitle="Everything here stays on this device.">
      <Row
        icon="settings-outline"
        title="Settings"
        caption="Look, reminders, backup and privacy"
        onPress={() => navigation.navigate("Settings")}
      />
    </Page>
  );
}
