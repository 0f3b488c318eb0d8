import { useEffect, useState } from "react";

import { loadFonts } from "../platform/fonts";
import { openDeviceCore } from "../platform/openDeviceCore";
import type { Core } from "../services/core";
import { loadSettings } from "./useSettings";

let starting: Promise<Core> | undefined;

export function useStartup() {
  const [state, setState] = useState<{ core?: Core; error?: unknown }>({});
  useEffect(() => {
    starting ??= Promise.all([openDeviceCore(), loadSettings(), loadFonts()]).then(([core]) => core);
    starting.then(
      (core) => setState({ core }),
      (error: unknown) => setState({ error })
    );
  }, []);
  return state;
}
