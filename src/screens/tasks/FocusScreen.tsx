import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Choice } from "../../components/Choice";
import { Inline, Stack } from "../../components/Layout";
import { Loaded } from "../../components/Loaded";
import { NotificationsOff } from "../../components/NotificationsOff";
import { Page } from "../../components/Page";
import { FocusDial } from "../../components/tasks/FocusDial";
import { MissingTask } from "../../components/tasks/MissingTask";
import { Text } from "../../components/Text";
import { confirm } from "../../hooks/feedback";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useTimeLeft } from "../../hooks/tasks/useTimeLeft";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import { useQuery } from "../../hooks/useQuery";
import { askToNotify } from "../../hooks/useReminderPermission";
import type { ScreenProps } from "../../navigation/routes";
import { readTask } from "../../services/tasks/details";
import {
  readFocusTimer,
  setFocusPaused,
  startFocus,
  stopFocus,
  timeLeft,
  type FocusTimer
} from "../../services/tasks/focusTimer";
import { space } from "../../theme/metrics";

const LENGTHS = [5, 15, 25, 45, 60].map((value) => ({ value, label: String(value) }));
const USUAL_MINUTES = 25;
const EXTRA_MINUTES = 5;

export function FocusScreen({ route, navigation }: ScreenProps<"Focus">) {
  const id = route.params?.id ?? "";
  const query = useQuery(readTask, id);
  const timer = useQuery(readFocusTimer).data;
  const { complete } = useTaskActions();
  // A second tap would tick a repeating task's next occurrence too.
  const once = useForm(id);

  async function finish() {
    if (await once.finish(() => complete([id]))) navigation.goBack();
  }

  return (
    <Page title="Focus" subtitle="It keeps counting when you leave the app.">
      <Loaded query={query}>
        {(task) =>
          !task || task.deletedAt !== null ? (
            <MissingTask task={task} />
          ) : (
            <Stack gap="xl" style={styles.column}>
              <Text variant="heading" style={styles.title}>
                {task.title}
              </Text>
              {timer?.taskId === id ? (
                <Counting timer={timer} />
              ) : (
                timer !== undefined && <Ready id={id} other={timer} />
              )}
              {task.status === "open" && (
                <Button label="Mark as done" icon="checkmark" variant="plain" onPress={finish} />
              )}
            </Stack>
          )
        }
      </Loaded>
    </Page>
  );
}

function Ready({ id, other }: { id: string; other: (FocusTimer & { title: string }) | null }) {
  const core = useCore();
  const [minutes, setMinutes] = useState(USUAL_MINUTES);

  async function start() {
    if (other && timeLeft(other, core.now().getTime()) > 0) {
      const question = { title: "Stop the other timer?", message: `It is counting for “${other.title}”.` };
      if (!(await confirm({ ...question, action: "Start this one" }))) return;
    }
    await Promise.all([startFocus(core, id, minutes), askToNotify()]);
  }

  return (
    <>
      <FocusDial leftMs={minutes * 60_000} lengthMs={minutes * 60_000} caption="Ready" />
      <Choice label="Minutes" options={LENGTHS} value={minutes} onChange={setMinutes} />
      <Button label="Start" icon="play" onPress={start} />
    </>
  );
}

function Counting({ timer }: { timer: FocusTimer }) {
  const core = useCore();
  const left = useTimeLeft(timer);
  const paused = timer.endsAt === null;
  const main =
    left === 0
      ? { label: `${EXTRA_MINUTES} more minutes`, onPress: () => startFocus(core, timer.taskId, EXTRA_MINUTES) }
      : { label: paused ? "Resume" : "Pause", onPress: () => setFocusPaused(core, !paused) };
  return (
    <>
      <FocusDial
        leftMs={left}
        lengthMs={timer.lengthMs}
        caption={left === 0 ? "Time's up" : paused ? "Paused" : "Focusing"}
      />
      <Inline wrap>
        <Button {...main} style={styles.half} />
        <Button
          label={left === 0 ? "Finish" : "Stop"}
          variant="secondary"
          onPress={() => stopFocus(core)}
          style={styles.half}
        />
      </Inline>
      <NotificationsOff />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 440, alignSelf: "center", paddingTop: space.md },
  title: { fontSize: 20, lineHeight: 26, textAlign: "center" },
  half: { flexGrow: 1, flexBasis: 130 }
});
