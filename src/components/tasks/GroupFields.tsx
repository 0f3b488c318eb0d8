import { useState } from "react";
import { StyleSheet } from "react-native";

import { askForText } from "../../hooks/feedback";
import { useQuery } from "../../hooks/useQuery";
import { cleanName } from "../../services/tasks/groupEdits";
import { readGroups } from "../../services/tasks/groups";
import { nameKey } from "../../services/tasks/groupsByName";
import type { TaskValues } from "../../services/tasks/taskValues";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { PickerField } from "../Field";
import { Inline, Stack } from "../Layout";
import { Select } from "../Menu";
import { Sheet } from "../Sheet";
import { ChipWrap } from "./ChipWrap";

type Props = { values: TaskValues; onChange(changes: Partial<TaskValues>): unknown };
type TagsProps = { known: string[]; initial: string[]; onChange(tags: string[]): unknown; onClose(): void };

/** A task's list and tags. A new name becomes a list or a tag when the task is saved. */
export function GroupFields({ values, onChange }: Props) {
  const { lists = [], tags = [] } = useQuery(readGroups).data ?? {};
  const [tagging, setTagging] = useState(false);
  const stored = lists.find(({ name }) => nameKey(name) === nameKey(values.list ?? ""));
  const options = [
    { value: null, label: "No list", icon: "remove-circle-outline" as const },
    ...lists.map(({ name, color }) => ({ value: name, label: name, color })),
    ...(values.list && !stored ? [{ value: values.list, label: values.list }] : [])
  ];
  const askForList = () =>
    askForText({ title: "New list", label: "Name", save: async (name) => onChange({ list: cleanName(name, "#") }) });

  return (
    <Inline style={styles.pair}>
      <Stack grow>
        <Select
          label="List"
          options={options}
          value={stored?.name ?? values.list}
          onChange={(list) => onChange({ list })}
          extra={{ label: "New list", icon: "add", onPress: askForList }}
        />
      </Stack>
      <Stack grow>
        <PickerField label="Tags" text={values.tags.join(", ") || "No tags"} onPress={() => setTagging(true)} />
      </Stack>
      {tagging && (
        <TagsSheet
          known={tags.map(({ name }) => name)}
          initial={values.tags}
          onChange={(chosen) => onChange({ tags: chosen })}
          onClose={() => setTagging(false)}
        />
      )}
    </Inline>
  );
}

function TagsSheet({ known, initial, onChange, onClose }: TagsProps) {
  // Kept here, because a second tap can come before the first is stored and read back.
  const [chosen, setChosen] = useState(initial);
  const names = new Map([...known, ...chosen].map((name) => [nameKey(name), name]));
  const without = (name: string) => chosen.filter((other) => nameKey(other) !== nameKey(name));

  async function set(name: string, on: boolean) {
    const next = on ? [...without(name), name] : without(name);
    setChosen(next);
    await onChange(next);
  }

  const askForTag = () =>
    askForText({ title: "New tag", label: "Name", save: async (name) => set(cleanName(name, "@"), true) });

  return (
    <Sheet title="Tags" onClose={onClose} action={<Button label="Done" onPress={onClose} />}>
      <ChipWrap>
        {[...names].map(([key, name]) => {
          const selected = without(name).length < chosen.length;
          return <Chip key={key} label={`@${name}`} selected={selected} onPress={() => set(name, !selected)} />;
        })}
        <Chip label="New tag" icon="add" onPress={askForTag} />
      </ChipWrap>
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
