import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { moodName, moodOn } from "../../services/journal/moodHistory";
import { joinCaption } from "../../services/text";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { MoodFace } from "./MoodFace";

export function MoodCard() {
  const navigation = useNavigation();
  return (
    <Loaded query={useQuery(moodOn, useToday())}>
      {({ entry }) => (
        <Row
          icon="happy-outline"
          leading={entry && <MoodFace score={entry.score} />}
          title={entry ? `Today's mood: ${moodName(entry.score)}` : "How are you?"}
          caption={entry ? joinCaption(...entry.tags, entry.note) : "Log today's mood"}
          onPress={() => navigation.navigate("Mood")}
        />
      )}
    </Loaded>
  );
}
