import { useNavigation } from "@react-navigation/native";

import { useTimeLeft } from "../../hooks/tasks/useTimeLeft";
import { themedStyles } from "../../hooks/useColors";
import { useQuery } from "../../hooks/useQuery";
import { readFocusTimer, type FocusTimer } from "../../services/tasks/focusTimer";
import { countdownLabel } from "../../services/tasks/labels";
import { radius, space } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

/** Leads back to the focus timer. Draws nothing when there is none. */
export function FocusBanner() {
  const timer = useQuery(readFocusTimer).data;
  return timer ? <Banner timer={timer} /> : null;
}

function Banner({ timer }: { timer: FocusTimer & { title: string } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const left = useTimeLeft(timer);
  return (
    <Touchable
      aria-label={`Focus timer for ${timer.title}`}
      onPress={() => navigation.navigate("Focus", { id: timer.taskId })}
      style={styles.banner}
    >
      <Icon name={timer.endsAt === null ? "pause-outline" : "timer-outline"} size={20} tone="accentText" />
      <Text variant="small" numberOfLines={1} style={styles.title}>
        {timer.title}
      </Text>
      <Text variant="label" style={styles.time}>
        {left > 0 ? countdownLabel(left) : "Time's up"}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint
  },
  title: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] }
}));
