import { useState } from "react";

import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { MoodHeatMap } from "../../components/journal/MoodHeatMap";
import { MoodSheet } from "../../components/journal/MoodSheet";
import { MoodStats } from "../../components/journal/MoodStats";
import { MoodTrend } from "../../components/journal/MoodTrend";
import { TodayMood } from "../../components/journal/TodayMood";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { shiftDay } from "../../services/dates";
import { moodPatterns, TREND_DAYS } from "../../services/journal/moodHistory";

export function MoodScreen() {
  const today = useToday();
  const patterns = useQuery(moodPatterns, today);
  const [editedDate, setEditedDate] = useState<string | null>(null);
  return (
    <Page
      title="Mood"
      actions={
        <IconButton
          label="Log an earlier day"
          icon="calendar-outline"
          onPress={() => setEditedDate(shiftDay(today, -1))}
        />
      }
    >
      <TodayMood onAddDetails={() => setEditedDate(today)} />
      <Loaded query={patterns}>
        {(found) =>
          found ? (
            <>
              <MoodHeatMap onSelect={setEditedDate} />
              <Section title={`Last ${TREND_DAYS} days`}>
                <MoodTrend trend={found.trend} />
              </Section>
              <MoodStats {...found} />
            </>
          ) : (
            <EmptyState
              icon="analytics-outline"
              title="Log a few days to see patterns"
              message="One tap on a face is enough."
            />
          )
        }
      </Loaded>
      {editedDate && (
        <MoodSheet
          date={editedDate}
          usualTags={patterns.data?.tags.map(({ tag }) => tag)}
          onClose={() => setEditedDate(null)}
        />
      )}
    </Page>
  );
}
