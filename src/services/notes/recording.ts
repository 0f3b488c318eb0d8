import type { PickedFile } from "../storage/fileStore";

/** A microphone that has begun to record. */
export type OpenMicrophone = {
  pause(): void;
  resume(): void;
  /** `running` is false while paused, and when the system has taken the microphone. Pauses add no time. */
  status(): { running: boolean; elapsedMs: number };
  /** Ends the file and lets the microphone go. Null when nothing was captured. */
  close(): Promise<PickedFile | null>;
};

export type Take = { file: PickedFile; durationMs: number };

export type Ending = "stopped" | "limit" | "interrupted";

export type Recording = ReturnType<typeof superviseRecording>;

export const MAX_RECORDING_MS = 10 * 60_000;

const CHECK_MS = 200;

/** Ends a recording at the limit, or when the microphone stops unasked. `ended` settles once, however it ends. */
export function superviseRecording(microphone: OpenMicrophone, onTime: (elapsedMs: number) => void) {
  let state: "running" | "paused" | "ended" = "running";
  let elapsedMs = 0;
  let announce: (ending: Ending) => void;
  const ended = new Promise<Ending>((resolve) => (announce = resolve)).then(async (ending) => {
    const file = await microphone.close();
    const take: Take | null = file && { file, durationMs: Math.round(Math.min(elapsedMs, MAX_RECORDING_MS)) };
    return { ending, take };
  });
  const timer = setInterval(check, CHECK_MS);

  function measure() {
    const status = microphone.status();
    // A recorder that the system has stopped reports no time at all.
    elapsedMs = Math.max(elapsedMs, status.elapsedMs);
    return status.running;
  }

  function check() {
    const running = measure();
    if (elapsedMs >= MAX_RECORDING_MS) end("limit");
    else if (state === "running" && !running) end("interrupted");
    else onTime(elapsedMs);
  }

  function end(ending: Ending) {
    if (state === "ended") return;
    state = "ended";
    clearInterval(timer);
    measure();
    announce(ending);
  }

  return {
    ended,
    end,
    pause() {
      if (state !== "running") return;
      microphone.pause();
      state = "paused";
    },
    resume() {
      if (state !== "paused") return;
      microphone.resume();
      state = "running";
    }
  };
}
