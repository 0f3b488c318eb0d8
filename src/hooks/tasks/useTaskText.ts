import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import type { Task } from "../../services/database/schema";
import { describeError } from "../../services/errors";
import { updateTask } from "../../services/tasks/editing";
import { confirmDiscard } from "../feedback";
import { useCore } from "../useCore";

type Text = Pick<Task, "title" | "notes">;
type Key = keyof Text;

const PAUSE_MS = 400;

/**
 * A task's title and notes, saved at each pause in typing and on leaving. Leaving asks first when they cannot be
 * saved, or when `hasDraft` says that other typed text would be lost.
 */
export function useTaskText(task: Text & { id: string }, hasDraft: boolean) {
  const core = useCore();
  const navigation = useNavigation();
  const [typed, setTyped] = useState<Text>({ title: task.title, notes: task.notes });
  const [saved, setSaved] = useState(typed);
  const [errors, setErrors] = useState<Partial<Text>>({});
  const unsaved = (["title", "notes"] as const).filter((key) => typed[key] !== saved[key]);

  async function saveOne(key: Key) {
    try {
      await updateTask(core, task.id, { [key]: typed[key] });
      setSaved((current) => ({ ...current, [key]: typed[key] }));
      return true;
    } catch (error) {
      setErrors((current) => ({ ...current, [key]: describeError(error) }));
      return false;
    }
  }

  const save = async () => (await Promise.all(unsaved.map(saveOne))).every(Boolean);
  const saveLatest = useEffectEvent(save);

  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), PAUSE_MS);
    const subscription = AppState.addEventListener("change", () => saveLatest());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [typed]);

  usePreventRemove(unsaved.length > 0 || hasDraft, async ({ data }) => {
    if (((await save()) && !hasDraft) || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const field = (key: Key) => ({
    value: typed[key],
    error: errors[key],
    onBlur: save,
    onChange(text: string) {
      setTyped((current) => ({ ...current, [key]: text }));
      setErrors((current) => ({ ...current, [key]: undefined }));
    }
  });

  return { field, save };
}
