import { startTransition, useEffect, useState } from "react";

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
    const { drawable, opened } = beginStartup();
    // A transition draws in slices, between which the database's thread gets its messages.
    drawable.then((ready) => startTransition(() => setCore(ready)), setError);
    opened.catch(setError);
  }, []);
  useEffect(() => {
    if (core || error) void hideSplash();
  }, [core, error]);
  return { core, error };
}

export function beginStartup() {
  return (started ??= start());
}

function start() {
  const core = openDeviceCore();
  const drawable = Promise.all([loadSettings(), loadFonts()]).then(() => core);
  return { drawable, opened: drawable.then(() => applyRestoredSettings(core, changeSettings)) };
}
