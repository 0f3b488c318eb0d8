import { askForText, confirm, confirmDelete } from "../../hooks/feedback";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import { useQuery } from "../../hooks/useQuery";
import type { MoodEntry } from "../../services/database/schema";
import { dayLabel } from "../../services/dateLabels";
import { moodName, moodOn } from "../../services/journal/moodHistory";
import { cleanMoodTag, deleteMood, saveMood, type MoodInput } from "../../services/journal/moodLog";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { DateField } from "../DateField";
import { Field } from "../Field";
import { Labelled } from "../Labelled";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { Sheet } from "../Sheet";
import { FacePicker } from "./FacePicker";

type Props = { date: string; usualTags?: string[]; onClose(): void };

const STARTER_TAGS = ["work", "study", "family", "friends", "exercise", "sleep"];

export function MoodSheet(props: Props) {
  return <Loaded query={useQuery(moodOn, props.date)}>{({ entry }) => <MoodForm {...props} entry={entry} />}</Loaded>;
}

function MoodForm({ date, entry, usualTags = [], onClose }: Props & { entry: MoodEntry | null }) {
  const core = useCore();
  const today = useToday();
  const form = useForm<MoodInput>({
    date,
    score: entry?.score ?? null,
    tags: entry?.tags ?? [],
    note: entry?.note ?? ""
  });
  const { tags } = form.values;

  async function save() {
    const other = form.values.date === date ? null : (await moodOn(core, form.values.date)).entry;
    const question = other && {
      title: "Replace that day's mood?",
      message: `${dayLabel(other.date, today)} is already logged as ${moodName(other.score)}.`,
      action: "Replace"
    };
    if (question && !(await confirm(question))) return;
    if (await form.finish((values) => saveMood(core, values))) onClose();
  }

  async function remove() {
    if (!(await confirmDelete("this mood"))) return;
    await deleteMood(core, date);
    onClose();
  }

  function addTag() {
    askForText({
      title: "New tag",
      label: "Tag",
      action: "Add",
      save: async (tag) => form.change({ tags: [...new Set([...tags, cleanMoodTag(tag)])] })
    });
  }

  return (
    <Sheet
      title={entry ? dayLabel(date, today) : "Log a mood"}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <FacePicker {...form.field("score")} />
      {!entry && <DateField label="Date" looking="back" {...form.field("date")} />}
      <Labelled label="Tags" error={form.errors.tags}>
        <Inline wrap style={{ rowGap: 0 }}>
          {[...new Set([...usualTags, ...STARTER_TAGS, ...(entry?.tags ?? []), ...tags])].map((tag) => (
            <Chip
              key={tag}
              label={tag}
              selected={tags.includes(tag)}
              onPress={() =>
                form.change({ tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag] })
              }
            />
          ))}
          <Chip label="New tag" icon="add" onPress={addTag} />
        </Inline>
      </Labelled>
      <Field label="Note" multiline {...form.field("note")} />
      {entry && <Button label="Delete mood" variant="danger" onPress={remove} />}
    </Sheet>
  );
}
