import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { deviceLock } from "../platform/deviceLock";
import { locksAfter, mayEnable, mayEnter } from "../services/lock/appLock";
import { attempt } from "./feedback";
import { changeSettings, useSettings } from "./useSettings";

const useEntry = create(() => ({ admitted: false, away: false, inactive: false }));

export function useIsLocked() {
  const enabled = useSettings((settings) => settings.appLock);
  return !useEntry((entry) => entry.admitted) && enabled;
}

/** Also true in the app switcher, whose blur on iOS covers the screens but not the sheets above them. */
export function useIsConcealed() {
  const enabled = useSettings((settings) => settings.appLock);
  return useEntry((entry) => !entry.admitted || entry.inactive) && enabled;
}

/** A tap on a notification can be reported before the return to the app is, so this waits for that too. */
export function whenUnlocked() {
  return new Promise<void>((resolve) => {
    const stop = useEntry.subscribe(check);
    function check() {
      const { admitted, away } = useEntry.getState();
      if (useSettings.getState().appLock && (away || !admitted)) return;
      stop();
      resolve();
    }
    check();
  });
}

export async function unlock() {
  if (await mayEnter(deviceLock)) useEntry.setState({ admitted: true });
}

export async function setAppLock(appLock: boolean) {
  if (!(await (appLock ? mayEnable : mayEnter)(deviceLock))) return;
  useEntry.setState({ admitted: true });
  await changeSettings({ appLock });
}

/** While the lock is on: hides the app switcher's preview, and locks again after time away. */
export function useRelocking() {
  const enabled = useSettings((settings) => settings.appLock);
  useEffect(() => {
    if (!enabled) return;
    void attempt(() => deviceLock.hidePreview(true));
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener("change", (state) => {
      useEntry.setState({ inactive: state !== "active" });
      if (state === "background") {
        leftAt ??= Date.now();
        useEntry.setState({ away: true });
      }
      if (state !== "active" || leftAt === null) return;
      useEntry.setState({ away: false, ...(locksAfter(Date.now() - leftAt) && { admitted: false }) });
      leftAt = null;
    });
    return () => {
      subscription.remove();
      useEntry.setState({ inactive: false });
      void attempt(() => deviceLock.hidePreview(false));
    };
  }, [enabled]);
}
