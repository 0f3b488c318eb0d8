import { StackActions } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { Inline, Stack } from "../../components/Layout";
import { Loaded } from "../../components/Loaded";
import { MenuButton } from "../../components/Menu";
import { Page } from "../../components/Page";
import { Attachments } from "../../components/tasks/Attachments";
import { MissingTask } from "../../components/tasks/MissingTask";
import { Subtasks } from "../../components/tasks/Subtasks";
import { TaskCheckbox } from "../../components/tasks/TaskCheckbox";
import { TaskFields } from "../../components/tasks/TaskFields";
import { GrowingField } from "../../components/tasks/GrowingField";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useTaskText } from "../../hooks/tasks/useTaskText";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { readTask, type TaskDetails } from "../../services/tasks/details";
import { updateTask } from "../../services/tasks/editing";
import { fonts, space } from "../../theme/metrics";

type Navigation = ScreenProps<"Task">["navigation"];

export function TaskScreen({ route, navigation }: ScreenProps<"Task">) {
  const query = useQuery(readTask, route.params?.id ?? "");
  const task = query.data;
  if (task && task.deletedAt === null && !query.error) return <TaskEditor key={task.id} {...{ task, navigation }} />;
  return (
    <Page title="Task">
      <Loaded query={query}>{(found) => <MissingTask task={found} />}</Loaded>
    </Page>
  );
}

function TaskEditor({ task, navigation }: { task: TaskDetails; navigation: Navigation }) {
  const core = useCore();
  const actions = useTaskActions();
  const [hasDraft, setHasDraft] = useState(false);
  const text = useTaskText(task, hasDraft);
  const { id, parentId, parentTitle } = task;
  const open = task.status === "open";

  async function remove() {
    await text.save();
    await actions.remove([id]);
    navigation.goBack();
  }

  function showParent() {
    const { routes } = navigation.getState();
    const behind = routes.at(-2);
    const isBehind = behind?.name === "Task" && (behind.params as { id?: string } | undefined)?.id === parentId;
    navigation.dispatch(isBehind ? StackActions.pop() : StackActions.push("Task", { id: parentId }));
  }

  return (
    <Page
      title={parentId ? "Subtask" : "Task"}
      subtitle="Saved as you go"
      actions={
        <>
          {open && (
            <IconButton label="Focus" icon="timer-outline" onPress={() => navigation.navigate("Focus", { id })} />
          )}
          <MenuButton
            label="More for this task"
            title={task.title}
            items={[
              open &&
                task.repeatRule !== null && {
                  label: "Skip this one",
                  icon: "play-skip-forward-outline",
                  onPress: () => actions.skip(id)
                },
              parentId !== null && {
                label: "Make it a task of its own",
                icon: "return-up-back-outline",
                onPress: () => actions.detach(id)
              },
              { label: "Duplicate", icon: "copy-outline", onPress: () => actions.duplicate(id) },
              { label: "Delete", icon: "trash-outline", destructive: true, onPress: remove }
            ]}
          />
        </>
      }
    >
      {parentTitle !== null && (
        <Inline>
          <Chip
            label={parentTitle}
            aria-label={`Part of ${parentTitle}`}
            icon="arrow-up-outline"
            onPress={showParent}
          />
        </Inline>
      )}
      <Card>
        <Inline gap="xs" style={styles.heading}>
          <TaskCheckbox task={task} label="Done" />
          <Stack grow>
            <GrowingField
              label="Title"
              hideLabel
              onEnter={Keyboard.dismiss}
              style={styles.title}
              {...text.field("title")}
            />
          </Stack>
        </Inline>
        <GrowingField label="Notes" {...text.field("notes")} />
      </Card>
      <Subtasks task={task} onDraft={setHasDraft} />
      <Card>
        <TaskFields values={task} onChange={(changes) => updateTask(core, id, changes)} />
      </Card>
      <Attachments task={task} />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginStart: -space.md },
  title: { fontFamily: fonts.serif, fontSize: 18 }
});
