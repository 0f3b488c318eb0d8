import { StyleSheet } from "react-native";

import { useFileUrl } from "../../hooks/useFileUrl";
import { usePlayback } from "../../platform/audioPlayer";
import type { StoredFile } from "../../services/database/schema";
import { durationLabel } from "../../services/files/fileLabels";
import { Button, IconButton } from "../Button";
import { ErrorText } from "../Labelled";
import { Inline, Stack } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";

const SKIP_MS = 10_000;

export function SoundPlayer({ file }: { file: StoredFile }) {
  const url = useFileUrl(file.uri);
  if (url === null) return <ErrorText>This recording is missing from the device.</ErrorText>;
  return url ? <Controls key={url} url={url} recordedMs={file.durationMs} /> : null;
}

function Controls({ url, recordedMs }: { url: string; recordedMs: number | null }) {
  const { playing, failed, positionMs, durationMs, play, pause, seek } = usePlayback(url);
  const lengthMs = recordedMs ?? durationMs;
  const skip = (ms: number) => seek(Math.max(0, Math.min(lengthMs || Infinity, positionMs + ms)));
  if (failed) return <ErrorText>{"This device can't play this file. Share it to try another app."}</ErrorText>;
  return (
    <Stack gap="sm">
      <ProgressBar label="Played so far" fraction={lengthMs ? positionMs / lengthMs : 0} />
      <Inline spread>
        <Text variant="caption">{durationLabel(positionMs)}</Text>
        {lengthMs > 0 && <Text variant="caption">{durationLabel(lengthMs)}</Text>}
      </Inline>
      <Inline wrap style={styles.controls}>
        <IconButton label="Back 10 seconds" icon="play-back-outline" onPress={() => skip(-SKIP_MS)} />
        <Button
          label={playing ? "Pause" : "Play"}
          icon={playing ? "pause" : "play"}
          onPress={playing ? pause : play}
          style={styles.play}
        />
        <IconButton label="Forward 10 seconds" icon="play-forward-outline" onPress={() => skip(SKIP_MS)} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: "center" }, play: { minWidth: 120 } });
