import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { deviceLocale } from "../platform/locale";
import { settingsStorage } from "../platform/settingsStorage";
import { UserError } from "../services/errors";
import { defaultSettings, type Settings } from "../services/settings/settings";

export const useSettings = create<Settings>()(
  persist(() => defaultSettings(deviceLocale()), {
    name: "settings",
    version: 1,
    storage: createJSONStorage(() => settingsStorage),
    skipHydration: true
  })
);

/** Nothing may change a setting before this ends, or the defaults would overwrite what is stored. */
export async function loadSettings() {
  await useSettings.persist.rehydrate();
  if (!useSettings.persist.hasHydrated()) throw new UserError("Your settings could not be read.");
}

export async function changeSettings(changes: Partial<Settings>) {
  await useSettings.setState(changes);
}

/** The props that tie a control to one setting. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const value = useSettings((settings) => settings[key]);
  return { value, onChange: (next: Settings[Key]) => changeSettings({ [key]: next }) };
}
