import type { Ref } from "react";
import { StyleSheet, type TextInput } from "react-native";

import type { TaskDraft } from "../../hooks/tasks/useTaskDraft";
import { useToday } from "../../hooks/useClock";
import { deadlineLabel } from "../../services/tasks/labels";
import { joinCaption } from "../../services/text";
import { Chip } from "../Chip";
import { Choice } from "../Choice";
import { Stack } from "../Layout";
import { Text } from "../Text";
import { ChipWrap } from "./ChipWrap";
import { GrowingField } from "./GrowingField";

type Props = {
  draft: TaskDraft;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  onSubmit(): unknown;
  ref?: Ref<TextInput>;
};

const LINES_PREVIEWED = 5;

/** The field that reads a sentence, with a chip for each part it understood. Tapping one puts its words back. */
export function QuickAddField({ draft, onSubmit, ...field }: Props) {
  const today = useToday();
  const { chips, tasks, lineCount } = draft;
  const ways = [
    { value: true, label: `${lineCount} tasks, one a line` },
    { value: false, label: "One task with notes" }
  ];
  return (
    <Stack gap="xs">
      <GrowingField
        {...field}
        hideLabel
        value={draft.text}
        error={draft.errors.title}
        onChange={draft.type}
        onEnter={onSubmit}
        style={lineCount > 1 && styles.pasted}
      />
      {lineCount > 1 && (
        <Choice label="Add as" hideLabel options={ways} value={draft.oneALine} onChange={draft.setOneALine} />
      )}
      {chips.length > 0 && (
        <ChipWrap>
          {chips.map(({ key, label }) => (
            <Chip
              key={key}
              role="button"
              selected
              label={label}
              aria-label={`Remove ${label}`}
              endIcon="close"
              onPress={() => draft.dismiss(key)}
            />
          ))}
        </ChipWrap>
      )}
      {tasks.length === 1 && tasks[0]?.title !== draft.text.trim().replace(/\s+/g, " ") && (
        <Text variant="caption" numberOfLines={2}>
          Saves as “{tasks[0]?.title}”
        </Text>
      )}
      {tasks.length > 1 &&
        tasks.slice(0, LINES_PREVIEWED).map((task, index) => (
          <Text key={index} variant="caption" numberOfLines={1}>
            {index + 1}. {joinCaption(task.title, deadlineLabel(task, today), task.list)}
          </Text>
        ))}
      {tasks.length > LINES_PREVIEWED && <Text variant="caption">and {lineCount - LINES_PREVIEWED} more</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ pasted: { maxHeight: 120 } });
