import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useClock";
import { useColors } from "../../hooks/useColors";
import { useQuery } from "../../hooks/useQuery";
import { changedLabel, headlineOf } from "../../services/notes/noteLabels";
import { latestNotes } from "../../services/notes/noteQueries";
import { tintOf } from "../../theme/colors";
import { radius, space } from "../../theme/metrics";
import { Button } from "../Button";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Loaded } from "../Loaded";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { TYPE_ICONS } from "./NoteCard";

const SHOWN = 5;

export function LatestNotesCard() {
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const latest = useQuery(latestNotes, SHOWN);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate("Tabs", { screen: "Notes" })} style={styles.line}>
        <Text variant="heading" style={styles.fill}>
          Latest notes
        </Text>
        <Icon name="chevron-forward" size={18} tone="gold" />
      </Touchable>
      <Loaded query={latest}>
        {(notes) =>
          notes.length === 0 ? (
            <>
              <Text variant="small" tone="muted">
                No notes yet
              </Text>
              <Button label="Write a note" variant="secondary" onPress={() => navigation.navigate("Note")} />
            </>
          ) : (
            notes.map((note) => (
              <Touchable key={note.id} onPress={() => navigation.navigate("Note", { id: note.id })} style={styles.line}>
                <View style={[styles.tile, { backgroundColor: tintOf(note.color, colors) }]}>
                  <Icon name={TYPE_ICONS[note.type]} size={18} />
                </View>
                <Text numberOfLines={1} style={styles.fill}>
                  {headlineOf(note).heading}
                </Text>
                <Text variant="caption">{changedLabel(note, today)}</Text>
              </Touchable>
            ))
          )
        }
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  tile: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
  fill: { flex: 1 }
});
