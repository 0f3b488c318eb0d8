import { createContext, useContext } from "react";

import type { Core } from "../services/core";

export const CoreContext = createContext<Core | null>(null);

export function useCore() {
  const core = useContext(CoreContext);
  if (!core) throw new Error("useCore needs a StartupGate above it.");
  return core;
}
