import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { DateField } from "../../components/DateField";
import { EmptyState } from "../../components/EmptyState";
import { Field } from "../../components/Field";
import { MoodSheet } from "../../components/journal/MoodSheet";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { Toggle } from "../../components/Toggle";
import { attempt, confirmDelete } from "../../hooks/feedback";
import { onLeaving, useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useDiscardGuard, useForm } from "../../hooks/useForm";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { openDiaryEntry, type DiaryInput } from "../../services/journal/diaryEntries";
import { deleteDiaryEntry, keepDiaryDraft, saveDiaryEntry } from "../../services/journal/diaryWriting";
import { moodName, moodOn } from "../../services/journal/moodHistory";

type Props = { id: string | null; saved: DiaryInput; draft: DiaryInput | null };

const DRAFT_WITHIN_MS = 500;

export function DiaryEntryScreen({ route }: ScreenProps<"DiaryEntry">) {
  const id = route.params?.id ?? null;
  const query = useQuery(openDiaryEntry, id);
  // Once open, the editor holds its own values whatever happens to the record.
  const [opened, setOpened] = useState(query.data);
  if (query.data && !opened) setOpened(query.data);
  if (opened) return <DiaryEditor id={id} {...opened} />;
  return (
    <Page title="Diary entry">
      <Loaded query={query}>{() => <EmptyState icon="book-outline" title="This entry has been deleted" />}</Loaded>
    </Page>
  );
}

function DiaryEditor({ id, saved, draft }: Props) {
  const core = useCore();
  const navigation = useNavigation();
  const today = useToday();
  const form = useForm(saved, draft);
  const mood = useQuery(moodOn, form.values.date).data?.entry;
  const [loggingMood, setLoggingMood] = useState(false);
  const discarded = useRef(false);

  useDiscardGuard(form, () => {
    discarded.current = true;
    return keepDiaryDraft(core, id, null);
  });

  const keepDraft = useEffectEvent(() => {
    if (form.isSubmitted() || discarded.current) return;
    void attempt(() => keepDiaryDraft(core, id, form.dirty ? form.values : null));
  });
  useEffect(() => {
    const timer = setTimeout(() => keepDraft(), DRAFT_WITHIN_MS);
    const stop = onLeaving(() => keepDraft());
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [form.values]);

  async function save() {
    if (await form.finish((values) => saveDiaryEntry(core, id, values))) navigation.goBack();
  }

  async function remove(entryId: string) {
    if (!(await confirmDelete("this entry"))) return;
    if (await form.submit(() => deleteDiaryEntry(core, entryId))) navigation.goBack();
  }

  return (
    <Page
      title={id ? "Diary entry" : "New entry"}
      actions={id && <IconButton label="Delete entry" icon="trash-outline" tone="rose" onPress={() => remove(id)} />}
      footer={<Button label="Save" onPress={save} />}
    >
      <DateField label="Date" looking="back" {...form.field("date")} />
      <Field label="Title" {...form.field("title")} />
      <Field label="Entry" multiline style={styles.body} {...form.field("body")} />
      {mood ? (
        <Toggle label="Link this day's mood" hint={moodName(mood.score)} {...form.field("linkMood")} />
      ) : (
        form.values.date <= today && (
          <Button
            label="Add this day's mood"
            icon="happy-outline"
            variant="secondary"
            onPress={() => setLoggingMood(true)}
          />
        )
      )}
      {loggingMood && <MoodSheet date={form.values.date} onClose={() => setLoggingMood(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 260 } });
