import type { PropsWithChildren } from "react";

import { CoreContext } from "../hooks/useCore";
import { useStartup } from "../hooks/useStartup";
import { FailureScreen } from "./FailureScreen";

/** Holds the app back until its settings are read, and replaces it if its data cannot be opened. */
export function StartupGate({ children }: PropsWithChildren) {
  const { core, error } = useStartup();
  if (error) return <FailureScreen title="Your data couldn't be opened" error={error} />;
  return core ? <CoreContext value={core}>{children}</CoreContext> : null;
}
