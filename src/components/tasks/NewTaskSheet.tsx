import { useRef } from "react";
import type { TextInput } from "react-native";

import { offerUndo } from "../../hooks/feedback";
import { useTaskDraft } from "../../hooks/tasks/useTaskDraft";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { undoChange } from "../../services/tasks/changes";
import { deadlineLabel } from "../../services/tasks/labels";
import type { TaskValues } from "../../services/tasks/taskValues";
import { countOf } from "../../services/text";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { GrowingField } from "./GrowingField";
import { QuickAddField } from "./QuickAddField";
import { TaskFields } from "./TaskFields";

export function NewTaskSheet({ presets, onClose }: { presets?: Partial<TaskValues>; onClose(): void }) {
  const core = useCore();
  const today = useToday();
  const draft = useTaskDraft(presets);
  const titleField = useRef<TextInput>(null);

  async function save(then: () => void) {
    const { tasks } = draft;
    const added = await draft.save();
    if (!added) return;
    then();
    const deadline = tasks.length === 1 && tasks[0] && deadlineLabel(tasks[0], today);
    const message = deadline ? `Added for ${deadline}` : `${countOf(tasks.length, "task")} added`;
    offerUndo(message, () => undoChange(core, added.change));
  }

  return (
    <Sheet
      title="New task"
      dirty={draft.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={() => save(onClose)} />}
    >
      <QuickAddField
        ref={titleField}
        draft={draft}
        label="Title"
        placeholder="Pay rent tomorrow 9am !high #Home"
        autoFocus
        onSubmit={() => save(onClose)}
      />
      <GrowingField
        label="Notes"
        hideLabel
        placeholder="Notes"
        value={draft.fields.notes}
        error={draft.errors.notes}
        onChange={(notes) => draft.pick({ notes })}
      />
      <TaskFields brief values={draft.fields} dateError={draft.errors.dueDate} onChange={draft.pick} />
      {draft.dirty && (
        <Button
          label="Save and add another"
          variant="secondary"
          onPress={() => save(() => titleField.current?.focus())}
        />
      )}
    </Sheet>
  );
}
