import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTicked } from "../../hooks/tasks/ticks";
import { useToday } from "../../hooks/useClock";
import type { TaskDetails } from "../../services/tasks/details";
import { deadlineLabel } from "../../services/tasks/labels";
import { MAX_DEPTH } from "../../services/tasks/limits";
import { space } from "../../theme/metrics";
import { Button } from "../Button";
import { Card } from "../Card";
import { Stack } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { SectionTitle } from "../Section";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { OptionsButton } from "./OptionsButton";
import { SubtaskEntry } from "./SubtaskEntry";
import { TaskCheckbox } from "./TaskCheckbox";
import { TaskMenu } from "./TaskMenu";

type Subtask = TaskDetails["subtasks"][number];

const SHOWN_AT_FIRST = 30;

/** Every level below a task, indented. Progress counts those directly under it. */
export function Subtasks({ task, onDraft }: { task: TaskDetails; onDraft(typed: boolean): void }) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const [menuId, setMenuId] = useState<string | null>(null);
  const { subtasks } = task;
  const direct = subtasks.filter(({ depth }) => depth === 0);
  const done = direct.filter(({ status }) => status === "done").length;
  const inMenu = subtasks.find(({ id }) => id === menuId);
  if (task.level >= MAX_DEPTH && subtasks.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionTitle title="Subtasks" trailing={direct.length > 0 && `${done} of ${direct.length} done`} />
      {direct.length > 0 && (
        <Card style={styles.card}>
          <View style={styles.progress}>
            <ProgressBar label="Subtasks done" fraction={done / direct.length} />
          </View>
          {subtasks.slice(0, limit).map((subtask) => (
            <SubtaskLine key={subtask.id} subtask={subtask} onMenu={() => setMenuId(subtask.id)} />
          ))}
          {subtasks.length > limit && (
            <Button
              label={`Show more (${subtasks.length - limit})`}
              variant="plain"
              onPress={() => setLimit(limit * 3)}
            />
          )}
        </Card>
      )}
      {task.level < MAX_DEPTH && <SubtaskEntry parentId={task.id} onDraft={onDraft} />}
      {inMenu && (
        <TaskMenu
          task={{ ...inMenu, repeats: inMenu.repeatRule ? 1 : 0, parentTitle: task.title }}
          peers={subtasks.filter(({ parentId }) => parentId === inMenu.parentId)}
          onClose={() => setMenuId(null)}
        />
      )}
    </Stack>
  );
}

function SubtaskLine({ subtask, onMenu }: { subtask: Subtask; onMenu(): void }) {
  const navigation = useNavigation();
  const ticked = useTicked(subtask);
  const deadline = deadlineLabel(subtask, useToday());
  return (
    <View style={[styles.line, { paddingStart: subtask.depth * space.lg }]}>
      <TaskCheckbox task={subtask} />
      <Touchable
        onPress={() => navigation.dispatch(StackActions.push("Task", { id: subtask.id }))}
        style={styles.words}
      >
        <Text tone={ticked ? "muted" : "text"} style={ticked && styles.struck}>
          {subtask.title}
        </Text>
        {deadline !== "" && <Text variant="caption">{deadline}</Text>}
      </Touchable>
      <OptionsButton title={subtask.title} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs },
  progress: { padding: space.md, paddingBottom: space.sm },
  line: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, justifyContent: "center", paddingVertical: space.xs },
  struck: { textDecorationLine: "line-through" }
});
