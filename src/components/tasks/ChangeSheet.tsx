import { askForText } from "../../hooks/feedback";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { Task } from "../../services/database/schema";
import { saveList } from "../../services/tasks/groupEdits";
import { readGroups } from "../../services/tasks/groups";
import { nextListColor } from "../../services/tasks/groupsByName";
import { DateSheet } from "../DateField";
import { Menu } from "../Menu";
import { PRIORITY_OPTIONS } from "./priorityOptions";

export type ChangeKind = "date" | "priority" | "list";

type Props = {
  kind: ChangeKind;
  ids: string[];
  current?: Pick<Task, "dueDate" | "priority">;
  onChosen(): void;
  onClose(): void;
};

/** Asks for a new date, priority or list, and gives it to one task or many. */
export function ChangeSheet({ kind, ids, current, onChosen, onClose }: Props) {
  const core = useCore();
  const actions = useTaskActions();
  const lists = useQuery(readGroups).data?.lists;

  function apply<Value>(action: (ids: string[], value: Value) => Promise<unknown>, value: Value) {
    onChosen();
    return action(ids, value);
  }

  if (kind === "date") {
    const choose = (day: string | null = null) => apply(actions.reschedule, day);
    return (
      <DateSheet
        title="Reschedule"
        value={current?.dueDate ?? null}
        onChange={choose}
        onClear={choose}
        onClose={onClose}
      />
    );
  }
  if (kind === "priority") {
    const items = PRIORITY_OPTIONS.map(({ value, ...look }) => ({
      ...look,
      selected: current && current.priority === value,
      onPress: () => apply(actions.reprioritise, value)
    }));
    return <Menu title="Priority" items={items} onClose={onClose} />;
  }
  if (!lists) return null;
  const createAndMove = async (name: string) =>
    apply(actions.move, await saveList(core, { name, color: nextListColor(lists.length) }));
  return (
    <Menu
      title="Move to a list"
      onClose={onClose}
      items={[
        ...lists.map((list) => ({ label: list.name, color: list.color, onPress: () => apply(actions.move, list) })),
        { label: "No list", icon: "remove-circle-outline", onPress: () => apply(actions.move, null) },
        {
          label: "New list",
          icon: "add",
          onPress: () => askForText({ title: "New list", label: "Name", save: createAndMove })
        }
      ]}
    />
  );
}
