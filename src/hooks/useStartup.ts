import { useEffect, useState } from "react";

import { loadFonts } from "../platform/fonts";
import { openDeviceCore } from "../platform/openDeviceCore";
import { applyRestoredSettings } from "../services/backup/backupState";
import type { Core } from "../services/core";
import { changeSettings, loadSettings } from "./useSettings";

let starting: Promise<Core> | undefined;

export function useStartup() {
  const [state, setState] = useState<{ core?: Core; error?: unknown }>({});
  useEffect(() => {
    starting ??= start();
    starting.then(
      (core) => setState({ core }),
      (error: unknown) => setState({ error })
    );
  }, []);
  return state;
}

async function start() {
  const [core] = await Promise.all([openDeviceCore(), loadSettings(), loadFonts()]);
  await applyRestoredSettings(core, changeSettings);
  return core;
}
