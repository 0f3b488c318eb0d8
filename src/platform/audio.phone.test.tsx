import { act, renderHook, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";

import { useVoiceRecorder } from "../hooks/notes/useVoiceRecorder";
import { attachRecording } from "../services/notes/noteChanges";
import { getNote } from "../services/notes/noteQueries";
import { readStored } from "../services/storage/bytes";
import { system } from "../test/phone/audio";
import { usePlayback } from "./audioPlayer";
import { clearUnfinishedRecordings, openMicrophone } from "./audioRecorder";
import { openDeviceCore } from "./openDeviceCore";

jest.mock("expo-audio", () => require("../test/phone/audio"));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const appStateListener = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });

beforeEach(() => {
  jest.clearAllMocks();
  system.granted = true;
});

async function startRecording(keep = attachRecording) {
  const core = openDeviceCore();
  const id = core.newId();
  const hook = renderHook(() => useVoiceRecorder((take) => keep(core, id, take)));
  await act(async () => void hook.result.current.start());
  async function storedSound() {
    const { recording } = await getNote(core, id);
    return Buffer.from(await readStored(core.files, recording.uri)).toString();
  }
  return { ...hook, storedSound };
}

const endings = {
  "Stop is tapped": ({ result }) => result.current.finish(),
  "the app leaves the foreground": () => appStateListener.mock.lastCall[1]("background"),
  "a call pauses the recorder": () => system.recorder.pause(),
  "the recorder fails": () => system.recorder.emit({ hasError: true }),
  "ten minutes are up": () => (system.recorder.durationMillis = 600_000),
  "the screen is taken down": ({ unmount }) => unmount()
};

test.each(Object.keys(endings))("a playable recording is kept when %s", async (ending) => {
  const recording = await startRecording();
  expect(system.recorder.isRecording).toBe(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await act(async () => endings[ending](recording));
  await waitFor(async () => expect(await recording.storedSound()).toBe("playable"), { timeout: 20_000 });
  await waitFor(() => expect(new File(system.recorder.uri).exists).toBe(false));
  expect(system.recorder.released).toBe(true);
  expect(system.mode.allowsRecording).toBe(false);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("a recording that cannot be stored is held for another try", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const keep = jest.fn(attachRecording).mockRejectedValueOnce(new Error("ENOSPC"));
  const { result, storedSound } = await startRecording(keep);
  expect(await act(result.current.finish)).toBe(false);
  expect(result.current.phase).toBe("unsaved");
  expect(await act(result.current.finish)).toBe(true);
  expect(await storedSound()).toBe("playable");
});

test("a denied microphone opens no recorder", async () => {
  Object.assign(system, { granted: false, recorder: null });
  expect((await startRecording()).result.current.phase).toBe("denied");
  expect(system.recorder).toBeNull();
});

test("sound is recorded as AAC outside the cache, and what a crash left is cleared", async () => {
  await openMicrophone();
  const format = Platform.OS === "ios" ? { outputFormat: "aac " } : { outputFormat: "mpeg4", audioEncoder: "aac" };
  expect(system.recorder.options).toMatchObject({ directory: "document", ...format });
  clearUnfinishedRecordings();
  expect(new File(system.recorder.uri).exists).toBe(false);
});

test("playing ignores the silent switch, and starts again from the end", async () => {
  const { result } = renderHook(() => usePlayback("file:///song.m4a"));
  await result.current.play();
  expect(system.mode.playsInSilentMode).toBe(true);
  expect(system.player.seekTo).not.toHaveBeenCalled();
  system.player.currentTime = system.player.duration;
  await result.current.play();
  expect(system.player.seekTo).toHaveBeenCalledWith(0);
  expect(system.player.play).toHaveBeenCalledTimes(2);
});
