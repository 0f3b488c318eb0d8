import { StyleSheet } from "react-native";

import { confirm } from "../../hooks/feedback";
import type { VoiceRecording } from "../../hooks/notes/useVoiceRecorder";
import type { StoredFile } from "../../services/database/schema";
import { durationLabel } from "../../services/files/fileLabels";
import { MAX_RECORDING_MS } from "../../services/notes/recording";
import { Button } from "../Button";
import { Card } from "../Card";
import { SoundPlayer } from "../files/SoundPlayer";
import { ErrorText } from "../Labelled";
import { Stack } from "../Layout";
import { PermissionNotice } from "../PermissionNotice";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { Pair } from "./Pair";

export function VoiceRecorder({ recorder, saved }: { recorder: VoiceRecording; saved: StoredFile | null }) {
  const { phase } = recorder;

  async function recordAgain() {
    const message = "The new recording takes this one's place in the note. This one stays in Files.";
    if (await confirm({ title: "Record again?", message, action: "Record" })) await recorder.start();
  }

  if (phase === "unsaved") {
    return (
      <Card>
        <ErrorText>{"Your recording isn't saved yet. Free some storage, then try again."}</ErrorText>
        <Button label="Save recording" onPress={recorder.finish} />
      </Card>
    );
  }
  return (
    <Card>
      {saved && !recorder.busy ? (
        <>
          <SoundPlayer file={saved} />
          <Button label="Record again" icon="mic-outline" variant="plain" onPress={recordAgain} />
        </>
      ) : (
        <Controls recorder={recorder} />
      )}
      {phase === "denied" && (
        <PermissionNotice
          title="The microphone is off for this app"
          message="A voice note needs the microphone. Allow it in settings, then record again. Recordings stay on this device."
        />
      )}
    </Card>
  );
}

function Controls({ recorder }: { recorder: VoiceRecording }) {
  const { phase, busy } = recorder;
  const elapsedMs = busy ? recorder.seconds * 1000 : 0;
  const paused = phase === "paused";
  const underWay = paused || phase === "recording";
  return (
    <>
      <Stack gap="xs" style={styles.clock}>
        <Text role="timer" variant="display">
          {durationLabel(elapsedMs)}
        </Text>
        <Text aria-live="polite" variant="label" tone={phase === "recording" ? "rose" : "muted"}>
          {underWay ? (paused ? "Paused" : "Recording") : "Up to 10 minutes"}
        </Text>
      </Stack>
      <ProgressBar label="Recording time used" fraction={elapsedMs / MAX_RECORDING_MS} color="redFill" />
      {underWay ? (
        <Pair>
          <Button
            label={paused ? "Resume" : "Pause"}
            icon={paused ? "mic-outline" : "pause"}
            variant="secondary"
            onPress={paused ? recorder.resume : recorder.pause}
          />
          <Button label="Stop" icon="stop" onPress={recorder.finish} />
        </Pair>
      ) : (
        <Button
          label={phase === "saving" ? "Saving…" : "Record"}
          icon="mic-outline"
          busy={busy}
          onPress={recorder.start}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ clock: { alignItems: "center" } });
