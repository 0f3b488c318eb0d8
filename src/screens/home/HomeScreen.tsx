import { useNavigation } from "@react-navigation/native";

import { AdBanner } from "../../components/ads/AdBanner";
import { BackupSuggestion } from "../../components/backup/BackupSuggestion";
import { IconButton } from "../../components/Button";
import { MoodCard } from "../../components/journal/MoodCard";
import { Stack } from "../../components/Layout";
import { MonthSpendCard } from "../../components/money/MonthSpendCard";
import { LatestNotesCard } from "../../components/notes/LatestNotesCard";
import { Page } from "../../components/Page";
import { TodayCard } from "../../components/tasks/TodayCard";
import { useToday } from "../../hooks/useClock";
import { longDayLabel } from "../../services/dateLabels";

export function HomeScreen() {
  const navigation = useNavigation();
  return (
    <Stack grow gap="none">
      <Page
        eyebrow={longDayLabel(useToday())}
        title="Home"
        subtitle="Here is where things stand."
        actions={
          <IconButton label="Scan a document" icon="scan-outline" onPress={() => navigation.navigate("Scanner")} />
        }
      >
        <TodayCard />
        <MoodCard />
        <MonthSpendCard />
        <LatestNotesCard />
        <BackupSuggestion />
      </Page>
      <AdBanner />
    </Stack>
  );
}
