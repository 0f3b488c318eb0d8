import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../hooks/useColors";
import { useNotificationsOff } from "../../hooks/useReminderPermission";
import { durationLabel } from "../../services/files/fileLabels";
import type { NoteType } from "../../services/notes/noteInput";
import { changedLabel, headlineOf, reminderLabel } from "../../services/notes/noteLabels";
import type { NoteSummary } from "../../services/notes/noteQueries";
import { joinCaption } from "../../services/text";
import { tintOf } from "../../theme/colors";
import { space } from "../../theme/metrics";
import { Card } from "../Card";
import { ColorDot } from "../Chip";
import { Icon, type IconName } from "../Icon";
import { Inline } from "../Layout";
import { Text } from "../Text";

type Props = {
  note: NoteSummary;
  today: string;
  narrow: boolean;
  folderName?: string;
  category?: { name: string; color: string };
};

export const TYPE_ICONS: Record<NoteType, IconName> = {
  text: "document-text-outline",
  voice: "mic-outline",
  location: "location-outline"
};

export const NoteCard = memo(function NoteCard({ note, today, narrow, folderName, category }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const { heading, preview } = headlineOf(note);
  return (
    <Card
      onPress={() => navigation.navigate("Note", { id: note.id })}
      style={[styles.card, { backgroundColor: tintOf(note.color, colors) }]}
    >
      <Inline style={styles.top}>
        <Text variant="heading" numberOfLines={2} style={styles.fill}>
          {heading}
        </Text>
        {note.pinned && (
          <View role="img" aria-label="Pinned">
            <Icon name="pin" size={18} />
          </View>
        )}
      </Inline>
      {preview !== "" && (
        <Text variant="small" numberOfLines={narrow ? 5 : 2}>
          {preview}
        </Text>
      )}
      {note.type === "voice" && (
        <Detail
          icon={TYPE_ICONS.voice}
          text={note.durationMs === null ? "No recording" : durationLabel(note.durationMs)}
        />
      )}
      {note.type === "location" && (
        <Detail icon={TYPE_ICONS.location} text={(note.title && note.placeLabel) || "Location"} />
      )}
      {note.reminderAt && <Reminder label={reminderLabel(note.reminderAt, today)} />}
      <Inline style={styles.detail}>
        {category && <ColorDot color={category.color} size={10} />}
        <Text variant="caption" numberOfLines={2} style={styles.fill}>
          {joinCaption(category?.name, folderName, changedLabel(note, today))}
        </Text>
      </Inline>
    </Card>
  );
});

function Reminder({ label }: { label: string }) {
  const off = useNotificationsOff();
  return (
    <Detail
      icon={off ? "notifications-off-outline" : "alarm-outline"}
      text={joinCaption(label, off && "Notifications off")}
    />
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline style={styles.detail}>
      <Icon name={icon} size={15} tone="muted" />
      <Text variant="caption" numberOfLines={3} style={styles.fill}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  top: { alignItems: "flex-start" },
  detail: { gap: 6 },
  fill: { flex: 1 }
});
