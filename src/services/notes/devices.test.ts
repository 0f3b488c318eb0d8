import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { pickedFile } from "../../test/pickedFile";
import { locate } from "./locating";
import { superviseRecording } from "./recording";

const MINUTE = 60_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function record() {
  const state = { running: true, elapsedMs: 0 };
  setInterval(() => state.running && (state.elapsedMs += 100), 100);
  const close = vi.fn(async () => pickedFile("recording.m4a"));
  const microphone = {
    pause: () => (state.running = false),
    resume: () => (state.running = true),
    status: () => state,
    close
  };
  return { state, close, recording: superviseRecording(microphone, () => {}) };
}

test("a recording ends after ten minutes of sound, however long it was paused", async () => {
  const { recording, close } = record();
  await vi.advanceTimersByTimeAsync(9 * MINUTE);
  recording.pause();
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  recording.resume();
  await vi.advanceTimersByTimeAsync(MINUTE - 1000);
  expect(close).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(await recording.ended).toMatchObject({ ending: "limit", take: { durationMs: 10 * MINUTE } });
});

test("a microphone that stops unasked ends the recording once, with the time it had reached", async () => {
  const { recording, state, close } = record();
  await vi.advanceTimersByTimeAsync(3000);
  Object.assign(state, { running: false, elapsedMs: 0 });
  await vi.advanceTimersByTimeAsync(1000);
  recording.end("stopped");
  expect(await recording.ended).toMatchObject({ ending: "interrupted", take: { durationMs: 3000 } });
  expect(close).toHaveBeenCalledOnce();
});

test("the wait for a position is 15 seconds, counted from the answer to the prompt", async () => {
  const settled = vi.fn();
  const requestPermission = () => new Promise((resolve) => setTimeout(resolve, MINUTE, true));
  void locate({ requestPermission, read: () => new Promise(() => {}) }).then(settled);
  await vi.advanceTimersByTimeAsync(MINUTE + 14_999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith("unavailable");
});
