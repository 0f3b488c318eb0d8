import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { Directory, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import type { OpenMicrophone } from "../services/notes/recording";
import { pickedFromUri } from "./filePicker";
import { deleteIfPresent } from "./fileStore";

const { HIGH_QUALITY } = RecordingPresets;
// The system may empty the cache at any moment, so recording goes to the document directory.
const SPEECH = { ...HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000, directory: "document" as const };
const AWAKE_TAG = "recording";

/** Null when permission is denied. */
export async function openMicrophone(): Promise<OpenMicrophone | null> {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  clearUnfinishedRecordings();
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });
  // Not useAudioRecorder: it releases the recorder on unmount, before the file has been closed.
  const recorder = new AudioModule.AudioRecorder({
    ...SPEECH,
    ...(Platform.OS === "ios" ? SPEECH.ios : SPEECH.android)
  });
  let failed = false;
  const errors = recorder.addListener("recordingStatusUpdate", ({ hasError }) => (failed ||= hasError));

  async function letGo() {
    errors.remove();
    recorder.release();
    await Promise.allSettled([deactivateKeepAwake(AWAKE_TAG), setAudioModeAsync({ allowsRecording: false })]);
  }

  try {
    await recorder.prepareToRecordAsync();
    // A screen that locks itself would end the recording.
    await activateKeepAwakeAsync(AWAKE_TAG);
    recorder.record();
  } catch (error) {
    await letGo();
    throw error;
  }
  const { uri } = recorder;
  return {
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    status: () => ({ running: recorder.isRecording && !failed, elapsedMs: recorder.getStatus().durationMillis }),
    async close() {
      // If stopping fails, the recorder has already stopped, and what it wrote is still worth keeping.
      await recorder.stop().catch(() => {});
      await letGo();
      const file = uri ? pickedFromUri(uri, "recording.m4a", "audio/mp4") : null;
      return file?.size ? file : null;
    }
  };
}

/** A recording cut off by a crash cannot be played, and would otherwise stay on the phone unseen. */
export function clearUnfinishedRecordings() {
  deleteIfPresent(new Directory(Paths.document, Platform.OS === "ios" ? "ExpoAudio" : "Audio"));
}
