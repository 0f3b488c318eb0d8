import { useEffect, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { useTaskDraft } from "../../hooks/tasks/useTaskDraft";
import { Button } from "../Button";
import { Inline, Stack } from "../Layout";
import { QuickAddField } from "./QuickAddField";

/** Keeps the focus after each subtask, so that a whole list can be typed in one go. */
export function SubtaskEntry({ parentId, onDraft }: { parentId: string; onDraft(typed: boolean): void }) {
  const draft = useTaskDraft(undefined, parentId);
  const field = useRef<TextInput>(null);
  useEffect(() => onDraft(draft.dirty), [draft.dirty, onDraft]);

  async function add() {
    if (draft.dirty && (await draft.save())) field.current?.focus();
  }

  return (
    <Inline style={styles.row}>
      <Stack grow>
        <QuickAddField ref={field} draft={draft} label="Add a subtask" placeholder="Add a subtask" onSubmit={add} />
      </Stack>
      {draft.dirty && <Button label="Add" onPress={add} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
