import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useRef } from "react";
import { Platform, View } from "react-native";

import type { DragControls } from "../../hooks/tasks/useDragOrder";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { themedStyles } from "../../hooks/useColors";
import type { ListedTask } from "../../services/tasks/listedTasks";
import { radius, shadow, space } from "../../theme/metrics";
import { Touchable } from "../Touchable";
import { DragHandle } from "./DragParts";
import { OptionsButton } from "./OptionsButton";
import { SwipeToDelete } from "./SwipeToDelete";
import { SelectionMark, TaskCheckbox } from "./TaskCheckbox";
import { factsOf, spokenLabel, TaskWords, type FactContext } from "./TaskWords";

/** The functions must keep their identity between renders, or every row is drawn again. */
type Props = FactContext & {
  task: ListedTask;
  onMenu(task: ListedTask): void;
  onSelect?(id: string): void;
  /** Undefined unless tasks are being selected. */
  selected?: boolean;
  drag?: DragControls;
};

export const TaskRow = memo(function TaskRow({ task, onMenu, onSelect, selected, drag, ...context }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { remove } = useTaskActions();
  // A browser ends a swipe made with a mouse in a click, which must not open the task.
  const swiped = useRef(false);
  const noteSwipe = useCallback((swiping: boolean) => void (swiped.current = swiping), []);
  const removeOne = useCallback((id: string) => remove([id]), [remove]);
  // Likewise the hold that starts selecting ends in a click, which must not deselect the row.
  const held = useRef(false);
  const facts = factsOf(task, context);
  const label = spokenLabel(task, facts);

  function hold() {
    held.current = Platform.OS === "web";
    onSelect?.(task.id);
  }

  if (selected !== undefined) {
    return (
      <Touchable
        role="checkbox"
        aria-label={`Select ${label}`}
        aria-checked={selected}
        onPointerDown={() => (held.current = false)}
        onPress={() => (held.current ? (held.current = false) : onSelect?.(task.id))}
        style={[styles.card, styles.selectable, selected && styles.selected]}
      >
        <SelectionMark selected={selected} />
        <TaskWords task={task} facts={facts} />
      </Touchable>
    );
  }

  return (
    <SwipeToDelete id={task.id} onSwiping={noteSwipe} onDelete={removeOne}>
      <View style={styles.card}>
        <TaskCheckbox task={task} />
        <Touchable
          aria-label={label}
          onPress={() => swiped.current || navigation.navigate("Task", { id: task.id })}
          onLongPress={onSelect && hold}
          style={styles.main}
        >
          <TaskWords task={task} facts={facts} />
        </Touchable>
        <OptionsButton title={task.title} onPress={() => onMenu(task)} />
        {drag && <DragHandle id={task.id} controls={drag} />}
      </View>
    </SwipeToDelete>
  );
}, sameProps);

/** Each read makes new task objects, so they are compared by what they hold. */
function sameProps(before: Props, after: Props) {
  return (Object.keys(after) as (keyof Props)[]).every((key) =>
    key === "task" ? JSON.stringify(before.task) === JSON.stringify(after.task) : before[key] === after[key]
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card
  },
  main: { flex: 1, flexDirection: "row", alignItems: "center", alignSelf: "stretch", paddingVertical: 10 },
  selectable: { paddingVertical: 10, paddingEnd: 48 },
  selected: { borderColor: colors.accentText }
}));
