import { useState } from "react";

import { useToday } from "../../hooks/useClock";
import { dayLabel, timeLabel } from "../../services/dateLabels";
import { describeRepeat } from "../../services/repeat/words";
import type { ImportPlan } from "../../services/taskTransfer/importTasks";
import { countOf, joinCaption } from "../../services/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Inline, Stack } from "../Layout";
import { Section } from "../Section";
import { Text } from "../Text";

type Task = ImportPlan["fresh"][number];

const SHOWN = { tasks: 5, leftovers: 3, files: 3, more: 20 };

export function ImportPreview({ plan }: { plan: ImportPlan }) {
  const today = useToday();
  const { all, fresh, formats, passedOver, counts } = plan;
  const alreadyHere = all.length - fresh.length;
  const details = joinCaption(
    counts.done > 0 && `${counts.done.toLocaleString()} done`,
    counts.subtasks > 0 && countOf(counts.subtasks, "subtask"),
    counts.repeating > 0 && `${counts.repeating.toLocaleString()} repeating`,
    counts.reminding > 0 && `${counts.reminding.toLocaleString()} with reminders`,
    counts.lists > 0 && countOf(counts.lists, "list"),
    counts.tags > 0 && countOf(counts.tags, "tag")
    // A count stays on one line with its word.
  ).replace(/(\d) /g, "$1\u00a0");
  const withLeftovers = fresh.filter(({ leftovers }) => leftovers.length > 0);
  return (
    <>
      <Card>
        <Stack gap="xs">
          <Text variant="eyebrow">From {formats.join(", ")}</Text>
          <Text variant="title">{fresh.length > 0 ? countOf(fresh.length, "task") : "Nothing new"}</Text>
          {details ? <Text tone="muted">{details}</Text> : null}
        </Stack>
        {alreadyHere > 0 && (
          <Text variant="small">
            {countOf(alreadyHere, "task is", "tasks are")} already here, and won’t come in twice.
          </Text>
        )}
        {passedOver.length > 0 && (
          <Text variant="small">
            Left out {countOf(passedOver.length, "file")} with no tasks: {passedOver.slice(0, SHOWN.files).join(", ")}
            {passedOver.length > SHOWN.files && " and others"}
          </Text>
        )}
      </Card>
      {withLeftovers.length > 0 && (
        <Section title="Kept in notes">
          <Text variant="small">
            {countOf(withLeftovers.length, "task has", "tasks have")} details with no place of their own here. They go
            into the task’s notes.
          </Text>
          <PreviewRows
            tasks={withLeftovers}
            first={SHOWN.leftovers}
            captionOf={(task) => joinCaption(...task.leftovers)}
          />
        </Section>
      )}
      {fresh.length > 0 && (
        <Section title="Coming in">
          <PreviewRows tasks={fresh} first={SHOWN.tasks} captionOf={(task) => detailsOf(task, today)} />
        </Section>
      )}
    </>
  );
}

function PreviewRows({ tasks, first, captionOf }: { tasks: Task[]; first: number; captionOf(task: Task): string }) {
  const [shown, setShown] = useState(first);
  return (
    <>
      {tasks.slice(0, shown).map((task) => (
        <PreviewRow key={task.key} task={task} caption={captionOf(task)} />
      ))}
      {tasks.length > shown && (
        <Button label="Show more" variant="plain" onPress={() => setShown(shown + SHOWN.more)} />
      )}
    </>
  );
}

function PreviewRow({ task, caption }: { task: Task; caption: string }) {
  return (
    <Inline gap="md">
      <Icon
        name={task.done ? "checkmark-circle-outline" : task.parent ? "return-down-forward" : "ellipse-outline"}
        size={20}
        tone="muted"
      />
      <Stack grow gap="xs">
        <Text numberOfLines={2}>{task.title}</Text>
        {caption ? (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

function detailsOf({ done, dueDate, dueTime, repeatRule, repeatFrom, list, tags, parent }: Task, today: string) {
  return joinCaption(
    done && "Done",
    dueDate && dayLabel(dueDate, today),
    dueTime && timeLabel(dueTime),
    repeatRule && describeRepeat(repeatRule, repeatFrom),
    parent ? `Under ${parent.title}` : list,
    ...tags.map((tag) => `@${tag}`)
  );
}
