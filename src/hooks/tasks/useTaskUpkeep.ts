import { useEffect } from "react";

import { purgeExpired } from "../../services/tasks/deleted";
import { useToday } from "../useClock";
import { useCore } from "../useCore";

const AFTER_START_MS = 2000;

/** Each day, erases the deleted tasks whose time is up. A failure is left for the next start. */
export function useTaskUpkeep() {
  const core = useCore();
  const today = useToday();
  useEffect(() => {
    const timer = setTimeout(() => purgeExpired(core).catch(console.warn), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [core, today]);
}
