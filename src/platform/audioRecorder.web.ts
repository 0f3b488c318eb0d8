import { UserError } from "../services/errors";
import type { OpenMicrophone } from "../services/notes/recording";
import { pickedFromBlob } from "./filePicker.web";

/** expo-audio's browser recorder drops the sound when the microphone is unplugged, so this uses MediaRecorder itself. */
export async function openMicrophone(): Promise<OpenMicrophone | null> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error: Error) => {
    if (error.name === "NotAllowedError") return null;
    throw new UserError("No microphone could be started. Check that one is connected and not in use.");
  });
  if (!stream) return null;
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const captured = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  let earlierMs = 0;
  let resumedAt: number | null = performance.now();
  const elapsedMs = () => earlierMs + (resumedAt === null ? 0 : performance.now() - resumedAt);
  return {
    pause() {
      recorder.pause();
      earlierMs = elapsedMs();
      resumedAt = null;
    },
    resume() {
      recorder.resume();
      resumedAt = performance.now();
    },
    status: () => ({ running: recorder.state === "recording", elapsedMs: elapsedMs() }),
    async close() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      const sound = await captured;
      const name = `recording.${sound.type.includes("mp4") ? "m4a" : sound.type.includes("ogg") ? "ogg" : "webm"}`;
      return sound.size > 0 ? pickedFromBlob(sound, name) : null;
    }
  };
}

export function clearUnfinishedRecordings() {}
