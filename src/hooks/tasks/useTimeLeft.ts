import { useSyncExternalStore } from "react";

import { timeLeft, type FocusTimer } from "../../services/tasks/focusTimer";

const LOOK_EVERY_MS = 250;

/** Milliseconds left, in whole seconds. It is read from the clock, so time spent outside the app counts. */
export function useTimeLeft(timer: FocusTimer) {
  return useSyncExternalStore(onEachLook, () => Math.ceil(timeLeft(timer, Date.now()) / 1000) * 1000);
}

function onEachLook(listener: () => void) {
  const interval = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(interval);
}
