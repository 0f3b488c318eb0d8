import { View } from "react-native";

import { AddButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { MoodFace } from "../../components/journal/MoodFace";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { useToday } from "../../hooks/useClock";
import { usePagedQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { dayLabel } from "../../services/dateLabels";
import { listDiary } from "../../services/journal/diaryEntries";
import { moodName } from "../../services/journal/moodHistory";
import { joinCaption } from "../../services/text";

export function DiaryScreen({ navigation }: ScreenProps<"Diary">) {
  const today = useToday();
  const entries = usePagedQuery(listDiary, null);
  const write = () => navigation.navigate("DiaryEntry");
  return (
    <Page title="Diary" scroll={false} floating={<AddButton label="New entry" onPress={write} />}>
      <Loaded query={entries}>
        {(rows) => (
          <List
            items={rows}
            onMore={entries.loadMore}
            renderItem={({ id, date, title, opening, score }) => (
              <Row
                icon="book-outline"
                leading={
                  score && (
                    <View accessible role="img" aria-label={moodName(score)}>
                      <MoodFace score={score} />
                    </View>
                  )
                }
                title={title || dayLabel(date, today)}
                caption={joinCaption(title && dayLabel(date, today), opening.replace(/\s+/g, " "))}
                onPress={() => navigation.navigate("DiaryEntry", { id })}
              />
            )}
            empty={
              <EmptyState
                icon="book-outline"
                title="No entries yet"
                message="A few lines about today are plenty."
                action={{ label: "Write an entry", onPress: write }}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
