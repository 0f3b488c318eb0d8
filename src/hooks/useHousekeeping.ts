import { useEffect } from "react";

import { clearCacheLeftovers } from "../platform/cacheLeftovers";
import { noteNewData } from "../services/backup/backupState";
import { sweepLeftovers } from "../services/storage/leftovers";
import { useCore } from "./useCore";

const AFTER_START_MS = 3000;
const AFTER_CHANGE_MS = 500;

/** Quiet chores. One that fails is done again at the next start or change, so the user is not told. */
export function useHousekeeping() {
  const core = useCore();
  useEffect(() => {
    const ignore = () => {};
    clearCacheLeftovers().catch(ignore);
    const sweep = setTimeout(() => sweepLeftovers(core).catch(ignore), AFTER_START_MS);
    let noting: ReturnType<typeof setTimeout> | undefined;
    const stop = core.db.onChange((tables) => {
      if (tables.size === 1 && tables.has("app_state")) return;
      clearTimeout(noting);
      noting = setTimeout(() => noteNewData(core).catch(ignore), AFTER_CHANGE_MS);
    });
    return () => {
      clearTimeout(sweep);
      clearTimeout(noting);
      stop();
    };
  }, [core]);
}
