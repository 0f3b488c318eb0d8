import BottomSheet from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import Svg from "react-native-svg";

import { useCore } from "../hooks/useCore";
import { dayRule } from "../services/inputRules";

const FIRST_STEP_MS = 300;
const NEXT_STEP_MS = 60;

/** A library runs when it is first named. Naming these once the first screen is up spares the first tap the wait. */
export function useWarmUp() {
  const core = useCore();
  useEffect(() => {
    const steps = [() => FlashList, () => dayRule.safeParse(""), () => BottomSheet, () => Svg];
    let timer: ReturnType<typeof setTimeout> | undefined;
    function next() {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(next, NEXT_STEP_MS);
    }
    // The first screen's queries are ahead of this one in the queue.
    core.db.read(async () => steps.length > 0 && (timer = setTimeout(next, FIRST_STEP_MS))).catch(() => {});
    return () => {
      steps.length = 0;
      clearTimeout(timer);
    };
  }, [core]);
}
