import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAfterTicks } from "../../hooks/tasks/ticks";
import { useTimeOfDay, useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { useNotificationsOff } from "../../hooks/useReminderPermission";
import { readToday } from "../../services/tasks/days";
import { isOverdue } from "../../services/tasks/listedTasks";
import { joinCaption } from "../../services/text";
import { space } from "../../theme/metrics";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Loaded } from "../Loaded";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { TaskCheckbox } from "./TaskCheckbox";
import { factsOf, spokenLabel, TaskWords } from "./TaskWords";

const SHOWN = 5;

/** Home's card: the tasks due today, ready to tick. */
export function TodayCard() {
  const navigation = useNavigation();
  const today = useToday();
  const time = useTimeOfDay();
  const notificationsOff = useNotificationsOff();
  const query = useQuery(readToday, today, SHOWN);
  const data = useAfterTicks(query.data);
  const openTasks = () => navigation.navigate("Tabs", { screen: "Tasks" });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openTasks} style={styles.line}>
        <Text variant="heading" style={styles.fill}>
          Today’s tasks
        </Text>
        <Icon name="chevron-forward" size={18} tone="gold" />
      </Touchable>
      <Loaded query={{ ...query, data }}>
        {({ tasks, count, earlier }) => {
          const rest = joinCaption(
            count === 0 && "Nothing due today",
            count > tasks.length && `${(count - tasks.length).toLocaleString()} more today`,
            earlier > 0 && `${earlier.toLocaleString()} overdue from earlier`
          );
          return (
            <>
              {tasks.map((task) => {
                const overdue = isOverdue(task, today, time);
                const facts = factsOf(task, { today, overdue, notificationsOff, knownDay: today });
                return (
                  <View key={task.id} style={styles.task}>
                    <TaskCheckbox task={task} />
                    <Touchable
                      aria-label={spokenLabel(task, facts)}
                      onPress={() => navigation.navigate("Task", { id: task.id })}
                      style={[styles.line, styles.fill]}
                    >
                      <TaskWords task={task} facts={facts} />
                    </Touchable>
                  </View>
                );
              })}
              {rest !== "" && (
                <Touchable onPress={openTasks} style={styles.line}>
                  <Text variant="small" tone="muted">
                    {rest}
                  </Text>
                </Touchable>
              )}
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  line: { flexDirection: "row", alignItems: "center", paddingVertical: space.xs },
  fill: { flex: 1 },
  task: { flexDirection: "row", marginStart: -space.md }
});
