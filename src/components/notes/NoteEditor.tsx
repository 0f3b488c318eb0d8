import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet, type TextStyle } from "react-native";

import { confirmDelete, confirmDiscard } from "../../hooks/feedback";
import { useNoteEditor } from "../../hooks/notes/useNoteEditor";
import { useVoiceRecorder } from "../../hooks/notes/useVoiceRecorder";
import { useColors } from "../../hooks/useColors";
import type { StoredFile } from "../../services/database/schema";
import type { NoteInput } from "../../services/notes/noteInput";
import { TYPE_NAMES } from "../../services/notes/noteLabels";
import { tintOf } from "../../theme/colors";
import { fonts } from "../../theme/metrics";
import { Button, IconButton } from "../Button";
import { ColorChoice } from "../ColorChoice";
import { Field } from "../Field";
import { FolderSelect } from "../files/FolderSelect";
import { Stack } from "../Layout";
import { Page } from "../Page";
import { Toggle } from "../Toggle";
import { CategorySelect } from "./CategorySelect";
import { NoteReminder } from "./NoteReminder";
import { Pair } from "./Pair";
import { PlaceFields } from "./PlaceFields";
import { VoiceRecorder } from "./VoiceRecorder";

type Props = { id: string; initial: NoteInput; isNew: boolean; isStored: boolean; recording: StoredFile | null };

export function NoteEditor({ id, initial, isNew, isStored, recording }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const editor = useNoteEditor({ id, initial, isNew });
  const recorder = useVoiceRecorder(editor.attach);
  const left = useRef(false);
  const { type, color } = editor.values;
  const paper = { backgroundColor: tintOf(color, colors) };

  usePreventRemove(editor.dirty || recorder.busy, async ({ data }) => {
    const kept = left.current || ((await recorder.finish()) && (await editor.save()));
    if (!kept) {
      if (!(await confirmDiscard())) return;
      editor.discard();
      await recorder.discard();
    }
    navigation.dispatch(data.action);
  });

  // A tapped reminder can open another screen over this one, where no Stop button would be in sight.
  useEffect(() => navigation.addListener("blur", recorder.finish), [navigation, recorder.finish]);

  function leave() {
    if (left.current) return;
    left.current = true;
    navigation.goBack();
  }

  async function saveAndLeave() {
    if ((await recorder.finish()) && (await editor.save({ insist: true }))) leave();
  }

  async function askToDelete() {
    const kept = recording || recorder.busy ? "Its recording stays in Files. This can't be undone." : undefined;
    if (!(await confirmDelete("this note", kept))) return;
    await recorder.finish();
    await editor.remove();
    leave();
  }

  return (
    <Page
      title={TYPE_NAMES[type]}
      actions={isStored && <IconButton label="Delete note" icon="trash-outline" tone="rose" onPress={askToDelete} />}
      footer={<Button label="Save" onPress={saveAndLeave} />}
    >
      <Field
        label="Title"
        autoFocus={isNew && type === "text"}
        style={[styles.title, paper]}
        {...editor.field("title")}
      />
      {type === "voice" && <VoiceRecorder recorder={recorder} saved={recording} />}
      {type === "location" && <PlaceFields editor={editor} />}
      <Field
        label="Note"
        multiline
        scrollEnabled={false}
        style={[styles.body, growsWithText, paper, type === "text" && styles.tall]}
        {...editor.field("body")}
      />
      <ColorChoice label="Colour" {...editor.field("color")} />
      <Pair>
        <FolderSelect scope="notes" {...editor.field("folderId")} />
        <CategorySelect {...editor.field("categoryId")} />
      </Pair>
      <Stack gap="sm">
        <Toggle label="Pin to the top" {...editor.field("pinned")} />
        <NoteReminder {...editor.field("reminderAt")} />
      </Stack>
    </Page>
  );
}

// A phone's field does this by itself.
const growsWithText = Platform.OS === "web" && ({ fieldSizing: "content" } as TextStyle);

const styles = StyleSheet.create({
  title: { fontFamily: fonts.serif, fontSize: 19 },
  body: { lineHeight: 23 },
  tall: { minHeight: 200 }
});
