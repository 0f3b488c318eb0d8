import { useState } from "react";
import { StyleSheet } from "react-native";

import { AddButton, Button } from "../../components/Button";
import { Stack } from "../../components/Layout";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { MonthGrid } from "../../components/MonthGrid";
import { MonthSwitcher } from "../../components/MonthSwitcher";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { SectionTitle } from "../../components/Section";
import { NewTaskSheet } from "../../components/tasks/NewTaskSheet";
import { TaskMenu } from "../../components/tasks/TaskMenu";
import { TaskRow } from "../../components/tasks/TaskRow";
import { Text } from "../../components/Text";
import { useAfterTicks } from "../../hooks/tasks/ticks";
import { useTimeOfDay, useToday } from "../../hooks/useClock";
import { usePagedQuery, useQuery } from "../../hooks/useQuery";
import { useNotificationsOff } from "../../hooks/useReminderPermission";
import type { ScreenProps } from "../../navigation/routes";
import { longDayLabel, timeLabel } from "../../services/dateLabels";
import { monthOf } from "../../services/dates";
import { countByDay, readDay } from "../../services/tasks/days";
import { readLaterRepeats, type LaterRepeat } from "../../services/tasks/laterRepeats";
import { isOverdue, type ListedTask } from "../../services/tasks/listedTasks";
import { countOf, joinCaption } from "../../services/text";
import { space } from "../../theme/metrics";

export function TaskCalendarScreen({ navigation }: ScreenProps<"TaskCalendar">) {
  const today = useToday();
  const time = useTimeOfDay();
  const notificationsOff = useNotificationsOff();
  const [day, setDay] = useState(today);
  const [month, setMonth] = useState(monthOf(today));
  const [adding, setAdding] = useState(false);
  const [menuTask, setMenuTask] = useState<ListedTask | null>(null);
  const counts = useQuery(countByDay, month).data ?? {};
  const query = usePagedQuery(readDay, day);
  const tasks = useAfterTicks(query.data);
  const repeats = useAfterTicks(useQuery(readLaterRepeats, month, today).data) ?? {};

  const marks = Object.fromEntries(
    Object.keys({ ...counts, ...repeats }).map((date) => [
      date,
      countOf((counts[date] ?? 0) + (repeats[date]?.length ?? 0), "task")
    ])
  );

  function showMonth(next: string) {
    setMonth(next);
    setDay(next === monthOf(today) ? today : `${next}-01`);
  }

  function renderItem(task: ListedTask | LaterRepeat) {
    if ("status" in task) {
      const overdue = isOverdue(task, today, time);
      return <TaskRow {...{ task, today, overdue, notificationsOff }} knownDay={day} onMenu={setMenuTask} />;
    }
    return (
      <Row
        icon="repeat-outline"
        title={task.title}
        caption={joinCaption(task.dueTime && timeLabel(task.dueTime), "Comes round again")}
        onPress={() => navigation.navigate("Task", { id: task.id })}
      />
    );
  }

  return (
    <Page
      title="Calendar"
      scroll={false}
      actions={day !== today && <Button label="Today" variant="plain" onPress={() => showMonth(monthOf(today))} />}
      floating={<AddButton label="New task on this day" onPress={() => setAdding(true)} />}
    >
      <Loaded query={{ ...query, data: tasks }}>
        {(due) => (
          <List
            items={[...due, ...(repeats[day] ?? [])]}
            renderItem={renderItem}
            getItemType={(task) => ("status" in task ? "task" : "repeat")}
            onMore={() => query.loadMore(due.length)}
            header={
              <Stack gap="xs">
                <MonthSwitcher month={month} onChange={showMonth} />
                <MonthGrid month={month} selected={day} onSelect={setDay} marks={marks} />
                <SectionTitle title={longDayLabel(day)} />
              </Stack>
            }
            empty={
              <Text variant="small" tone="muted" style={styles.empty}>
                Nothing is due on this day. Tap + to plan something.
              </Text>
            }
          />
        )}
      </Loaded>
      {menuTask && <TaskMenu task={menuTask} onClose={() => setMenuTask(null)} />}
      {adding && <NewTaskSheet presets={{ dueDate: day }} onClose={() => setAdding(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ empty: { padding: space.sm } });
