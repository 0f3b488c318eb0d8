import { useMemo, useState } from "react";

import { deviceLocale } from "../../platform/locale";
import { writesDayFirst } from "../../services/settings/settings";
import {
  EMPTY_DRAFT,
  readDraft,
  withPicked,
  withText,
  type Draft,
  type DraftOptions
} from "../../services/tasks/draft";
import { createTasks } from "../../services/tasks/editing";
import { readGroups } from "../../services/tasks/groups";
import type { TaskValues } from "../../services/tasks/taskValues";
import { useCore } from "../useCore";
import { useForm } from "../useForm";
import { useQuery } from "../useQuery";

export type TaskDraft = ReturnType<typeof useTaskDraft>;

/** The form behind quick add. */
export function useTaskDraft(presets?: Partial<TaskValues>, parentId?: string) {
  const core = useCore();
  const groups = useQuery(readGroups).data;
  const dayFirst = useMemo(() => writesDayFirst(deviceLocale().tag), []);
  const form = useForm(EMPTY_DRAFT);
  const draft = form.values;
  const [refused, setRefused] = useState<Draft>();
  const options: DraftOptions = {
    now: core.now(),
    dayFirst,
    presets,
    lists: groups?.lists.map(({ name }) => name),
    tags: groups?.tags.map(({ name }) => name)
  };
  const reading = readDraft(draft, options);
  const { change } = form;

  return {
    ...reading,
    text: draft.text,
    oneALine: draft.oneALine,
    errors: refused === draft ? form.errors : {},
    dirty: draft.text.trim() !== "" || reading.fields.notes.trim() !== "",
    type: (text: string) => change(withText(draft, text, options)),
    pick: (changes: Partial<TaskValues>) => change(withPicked(draft, changes, options)),
    dismiss: (key: string) => change({ ...draft, dismissed: [...draft.dismissed, key] }),
    setOneALine: (oneALine: boolean) => change({ ...draft, oneALine }),
    /** Gives what was added and empties the form, or gives nothing and keeps it. */
    async save() {
      let added: Awaited<ReturnType<typeof createTasks>> | undefined;
      await form.finish(async () => {
        added = await createTasks(core, reading.tasks, parentId);
        change(EMPTY_DRAFT);
      });
      if (!added) setRefused(draft);
      return added;
    }
  };
}
