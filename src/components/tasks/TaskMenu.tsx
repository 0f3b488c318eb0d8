import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import type { Task } from "../../services/database/schema";
import { shiftDay } from "../../services/dates";
import { reorderTasks } from "../../services/tasks/handling";
import { Chip } from "../Chip";
import { MenuLine, type MenuItem } from "../Menu";
import { Sheet } from "../Sheet";
import { ChangeSheet, type ChangeKind } from "./ChangeSheet";
import { ChipWrap } from "./ChipWrap";

type Props = {
  task: Pick<Task, "id" | "title" | "status" | "dueDate" | "priority"> & { repeats: 0 | 1; parentTitle: string | null };
  /** The rows it can be moved among, in order. */
  peers?: { id: string }[];
  onSelect?(): void;
  onClose(): void;
};

/** A row's actions. One serves a whole screen, so rows carry no menu of their own. */
export function TaskMenu({ task, peers = [], onSelect, onClose }: Props) {
  const core = useCore();
  const navigation = useNavigation();
  const actions = useTaskActions();
  const today = useToday();
  const [changing, setChanging] = useState<ChangeKind | null>(null);
  const { id } = task;
  const open = task.status === "open";
  const index = peers.findIndex((peer) => peer.id === id);
  const [above, below] = index < 0 ? [] : [peers[index - 1], peers[index + 1]];

  const closing = (action: () => unknown) => () => {
    onClose();
    return action();
  };
  const line = (label: string, icon: MenuItem["icon"], action: () => unknown) => (
    <MenuLine label={label} icon={icon} onPress={closing(action)} />
  );
  const day = (label: string, days: number) => (
    <Chip label={label} onPress={closing(() => actions.reschedule([id], shiftDay(today, days)))} />
  );

  return (
    <Sheet title={task.title} onClose={onClose}>
      {open && (
        <ChipWrap>
          {day("Today", 0)}
          {day("Tomorrow", 1)}
          {day("In a week", 7)}
          <Chip label="Date…" aria-label="Pick a date" onPress={() => setChanging("date")} />
        </ChipWrap>
      )}
      <View>
        {open && task.repeats === 1 && line("Skip this one", "play-skip-forward-outline", () => actions.skip(id))}
        {open && <MenuLine label="Priority" icon="flag-outline" onPress={() => setChanging("priority")} />}
        <MenuLine label="Move to a list" icon="albums-outline" onPress={() => setChanging("list")} />
        {above && line("Move up", "arrow-up-outline", () => reorderTasks(core, [id, above.id]))}
        {below && line("Move down", "arrow-down-outline", () => reorderTasks(core, [below.id, id]))}
        {task.parentTitle !== null &&
          line("Make it a task of its own", "return-up-back-outline", () => actions.detach(id))}
        {open && line("Focus", "timer-outline", () => navigation.navigate("Focus", { id }))}
        {line("Duplicate", "copy-outline", () => actions.duplicate(id))}
        {onSelect && line("Select", "checkmark-done-outline", onSelect)}
        <MenuLine label="Delete" icon="trash-outline" destructive onPress={closing(() => actions.remove([id]))} />
      </View>
      {changing && (
        <ChangeSheet kind={changing} ids={[id]} current={task} onChosen={onClose} onClose={() => setChanging(null)} />
      )}
    </Sheet>
  );
}
