import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { moodName, moodOn } from "../../services/journal/moodHistory";
import { saveMood } from "../../services/journal/moodLog";
import { joinCaption } from "../../services/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { Loaded } from "../Loaded";
import { Text } from "../Text";
import { FacePicker } from "./FacePicker";

/** One tap on a face logs today; tags and a note are optional extras. */
export function TodayMood({ onAddDetails }: { onAddDetails(): void }) {
  const core = useCore();
  return (
    <Loaded query={useQuery(moodOn, useToday())}>
      {({ date, entry }) => (
        <Card>
          <Text variant="heading">{entry ? `Today: ${moodName(entry.score)}` : "How are you?"}</Text>
          <FacePicker
            value={entry?.score ?? null}
            onChange={(score) => saveMood(core, { date, score, tags: entry?.tags ?? [], note: entry?.note ?? "" })}
          />
          {entry && (entry.tags.length > 0 || entry.note !== "") && (
            <Text variant="small" tone="muted" numberOfLines={3}>
              {joinCaption(...entry.tags, entry.note)}
            </Text>
          )}
          <Button label="Tags and note" icon="create-outline" variant="secondary" onPress={onAddDetails} />
        </Card>
      )}
    </Loaded>
  );
}
