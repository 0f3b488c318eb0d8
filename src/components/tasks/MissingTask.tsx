import { useNavigation } from "@react-navigation/native";

import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskDetails } from "../../services/tasks/details";
import { EmptyState } from "../EmptyState";

/** For a link or a notification that leads to a deleted task. */
export function MissingTask({ task }: { task: TaskDetails | null }) {
  const navigation = useNavigation();
  const { restore } = useTaskActions();
  return (
    <EmptyState
      icon="trash-outline"
      title="This task has been deleted"
      message={task?.title}
      action={
        task
          ? { label: "Restore", onPress: () => restore(task.id) }
          : { label: "Go to Tasks", onPress: () => navigation.navigate("Tabs", { screen: "Tasks" }, { pop: true }) }
      }
    />
  );
}
