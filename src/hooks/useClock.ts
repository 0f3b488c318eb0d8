import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { dayOf, timeOf } from "../services/dates";

const MINUTE_MS = 60_000;

/** Today's date. It changes at midnight and on return to the app. */
export function useToday() {
  return useSyncExternalStore(onEachMinute, () => dayOf(new Date()));
}

export function useTimeOfDay() {
  return useSyncExternalStore(onEachMinute, () => timeOf(new Date()));
}

export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}

export function onLeaving(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => state !== "active" && listener());
  return () => subscription.remove();
}

function onEachMinute(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function tick() {
    listener();
    wait();
  }
  wait();
  const stopForeground = onForeground(listener);
  return () => {
    clearTimeout(timer);
    stopForeground();
  };
}
