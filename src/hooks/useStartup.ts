import { useEffect, useState } from "react";

import { loadFonts } from "../platform/fonts";
import { openDeviceCore } from "../platform/openDeviceCore";
import { hideSplash } from "../platform/splash";
import { applyRestoredSettings } from "../services/backup/backupState";
import type { Core } from "../services/core";
import { changeSettings, loadSettings } from "./useSettings";

let started: { drawable: Promise<Core>; opened: Promise<void> } | undefined;

/** The first screen is drawn while the database is still opening; its queries wait their turn. */
export function useStartup() {
  const [core, setCore] = useState<Core>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    started ??= start();
    void started.drawable.then(setCore, setError).finally(hideSplash);
    started.opened.catch(setError);
  }, []);
  return { core, error };
}

function start() {
  const core = openDeviceCore();
  const drawable = Promise.all([loadSettings(), loadFonts()]).then(() => core);
  return { drawable, opened: drawable.then(() => applyRestoredSettings(core, changeSettings)) };
}
