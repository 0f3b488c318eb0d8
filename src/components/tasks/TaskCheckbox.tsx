import { View } from "react-native";

import { useTicked } from "../../hooks/tasks/ticks";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { themedStyles } from "../../hooks/useColors";
import type { Task } from "../../services/database/schema";
import { radius } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

type Props = { task: Pick<Task, "id" | "title" | "status" | "priority">; label?: string };

export function TaskCheckbox({ task, label = task.title }: Props) {
  const styles = useStyles();
  const ticked = useTicked(task);
  const { toggle } = useTaskActions();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      onPress={() => toggle(task)}
      style={styles.target}
    >
      <View style={[styles.box, styles[task.priority], ticked && styles.ticked]}>
        {ticked && <Icon name="checkmark" size={18} tone="onFill" />}
      </View>
    </Touchable>
  );
}

/** Stands where the checkbox does while tasks are being selected. It is round, so the two are not confused. */
export function SelectionMark({ selected }: { selected: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.box, styles.low, styles.round, selected && styles.ticked]}>
        {selected && <Icon name="checkmark" size={18} tone="onFill" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { width: 48, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  box: { width: 24, height: 24, alignItems: "center", justifyContent: "center", borderRadius: 7, borderWidth: 2 },
  low: { borderWidth: 1.5, borderColor: colors.outline },
  med: { borderColor: colors.amberFill },
  high: { borderColor: colors.redFill, backgroundColor: colors.roseTint },
  ticked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  round: { borderRadius: radius.pill }
}));
