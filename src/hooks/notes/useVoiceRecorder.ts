import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { openMicrophone } from "../../platform/audioRecorder";
import { superviseRecording, type Recording, type Take } from "../../services/notes/recording";
import { attempt, reportError, showNotice } from "../feedback";

export type VoiceRecording = ReturnType<typeof useVoiceRecorder>;

/** "unsaved" holds a finished recording that could not be stored, for another try. */
type Phase = "idle" | "denied" | "starting" | "recording" | "paused" | "saving" | "unsaved";

const NEWS = {
  limit: "Recording stopped at 10 minutes, and is saved.",
  interrupted: "Recording was interrupted. What you recorded is saved."
};

/** However a recording ends, what was captured goes to `keep`. */
export function useVoiceRecorder(keep: (take: Take) => Promise<void>) {
  const [phase, setPhase] = useState<Phase>("idle");
  const [seconds, setSeconds] = useState(0);
  const recording = useRef<Recording>(null);
  const unsaved = useRef<Take>(null);
  const work = useRef<Promise<unknown>>(null);
  // False once the user has moved on, which can happen while the permission prompt is open.
  const wanted = useRef(false);

  async function record() {
    setPhase("starting");
    setSeconds(0);
    const microphone = await attempt(openMicrophone);
    if (!microphone) return setPhase(microphone === null ? "denied" : "idle");
    if (!wanted.current) {
      await (await microphone.close())?.release();
      return setPhase("idle");
    }
    const current = (recording.current = superviseRecording(microphone, (ms) => setSeconds(Math.floor(ms / 1000))));
    // Left to itself, the recorder would pause, and an app closed meanwhile would leave an unplayable file.
    const leaving = AppState.addEventListener("change", (state) => state !== "active" && current.end("interrupted"));
    setPhase("recording");
    const { ending, take } = await current.ended.finally(() => leaving.remove());
    recording.current = null;
    unsaved.current = take;
    await store();
    if (!take) showNotice("Nothing was recorded.");
    else if (!unsaved.current && ending !== "stopped") showNotice(NEWS[ending]);
  }

  async function store() {
    const take = unsaved.current;
    setPhase("saving");
    try {
      if (take) await keep(take);
      unsaved.current = null;
      await take?.file.release();
    } catch (error) {
      reportError(error);
    }
    setPhase(unsaved.current ? "unsaved" : "idle");
  }

  /** One job at a time, so that a second tap starts nothing. */
  function run(job: () => Promise<void>) {
    return (work.current ??= attempt(job).finally(() => (work.current = null)));
  }

  function end() {
    wanted.current = false;
    recording.current?.end("stopped");
  }

  useEffect(() => end, []);

  return {
    phase,
    seconds,
    /** True while leaving would lose sound. */
    busy: phase !== "idle" && phase !== "denied",
    start() {
      wanted.current = true;
      return run(record);
    },
    pause() {
      recording.current?.pause();
      setPhase((now) => (now === "recording" ? "paused" : now));
    },
    resume() {
      recording.current?.resume();
      setPhase((now) => (now === "paused" ? "recording" : now));
    },
    /** Stops and stores. False when a recording is still not saved. */
    async finish() {
      end();
      if (recording.current || unsaved.current) await run(store);
      return !unsaved.current;
    },
    discard: () => unsaved.current?.file.release()
  };
}
