import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { describeRepeat } from "../../services/repeat/words";
import type { TaskValues } from "../../services/tasks/taskValues";
import { Button } from "../Button";
import { Choice } from "../Choice";
import { DateField } from "../DateField";
import { PickerField } from "../Field";
import { Inline, Stack } from "../Layout";
import { TimeField } from "../TimeField";
import { GroupFields } from "./GroupFields";
import { PRIORITY_OPTIONS } from "./priorityOptions";
import { ReminderFields } from "./ReminderFields";
import { RepeatSheet } from "./RepeatSheet";

type Props = {
  values: TaskValues & { repeatStart?: string | null };
  onChange(changes: Partial<TaskValues>): unknown;
  dateError?: string;
  /** Keeps the repeat, list and tags behind a button. */
  brief?: boolean;
};

/** Everything about a task but its words. */
export function TaskFields({ values, onChange, dateError, brief = false }: Props) {
  const [expanded, setExpanded] = useState(!brief);
  const [repeating, setRepeating] = useState(false);
  const { dueDate, dueTime, priority, repeatRule, repeatFrom, repeatStart = null } = values;
  // Large text puts the date and the time one under the other.
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 150 * useWindowDimensions().fontScale };
  return (
    <>
      <Inline wrap style={styles.pair}>
        <Stack style={half}>
          <DateField
            label="Deadline"
            value={dueDate}
            error={dateError}
            onChange={(day) => onChange({ dueDate: day })}
            onClear={() => onChange({ dueDate: null })}
          />
        </Stack>
        <Stack style={half}>
          <TimeField
            label="Time"
            value={dueTime}
            onChange={(time) => onChange({ dueTime: time })}
            onClear={() => onChange({ dueTime: null })}
          />
        </Stack>
      </Inline>
      <Choice
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={priority}
        onChange={(chosen) => onChange({ priority: chosen })}
      />
      <ReminderFields values={values} onChange={onChange} />
      {expanded ? (
        <>
          <View>
            <PickerField
              label="Repeat"
              icon="repeat-outline"
              text={repeatRule ? describeRepeat(repeatRule, repeatFrom) : "Doesn't repeat"}
              onPress={() => setRepeating(true)}
            />
            {repeating && (
              <RepeatSheet
                task={{ dueDate, repeatRule, repeatFrom, repeatStart }}
                onChange={onChange}
                onClose={() => setRepeating(false)}
              />
            )}
          </View>
          <GroupFields values={values} onChange={onChange} />
        </>
      ) : (
        <Button label="Repeat, list and tags" icon="chevron-down" variant="plain" onPress={() => setExpanded(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
