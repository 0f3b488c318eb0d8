import { useNavigation } from "@react-navigation/native";

import { Page } from "../../components/Page";
import { Row } from "../../components/Row";

const MODULES = [
  { title: "Mood", caption: "How your days have felt", icon: "happy-outline" },
  { title: "Diary", caption: "A few lines about each day", icon: "book-outline" },
  { title: "Scanner", caption: "Receipts, documents and cards", icon: "scan-outline" },
  { title: "Files", caption: "Scans, recordings and imports", icon: "folder-outline" },
  { title: "Invoices", caption: "Bill a client and mark it paid", icon: "receipt-outline" },
  { title: "Settings", caption: "Look, reminders, backup and privacy", icon: "settings-outline" }
] as const;

export function MoreScreen() {
  const navigation = useNavigation();
  return (
    <Page eyebrow="On this device" title="More" subtitle="The rest of your organizer.">
      {MODULES.map((module) => (
        <Row key={module.title} {...module} onPress={() => navigation.navigate(module.title)} />
      ))}
    </Page>
  );
}
