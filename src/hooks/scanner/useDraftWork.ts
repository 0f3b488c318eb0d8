import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { describeError } from "../../services/errors";
import type { Draft } from "../../services/scanner/drafts";
import { nextStep, RefusedPhoto, runStep } from "../../services/scanner/draftSteps";
import { reportError, useFeedback } from "../feedback";
import { useCore } from "../useCore";
import { scanTools } from "./scanTools";

export type WorkFailure = { message: string; retry(): void };

const REFUSALS_SPELT_OUT = 3;

let refusals: { messages: string[]; notice: unknown } = { messages: [], notice: undefined };

/** Works through what the draft's pages still need while this screen is in view. Gives what stopped it, if anything. */
export function useDraftWork(draft: Draft | null | undefined, pageInView?: string): WorkFailure | null {
  const core = useCore();
  const focused = useIsFocused();
  const [failure, setFailure] = useState<{ key: string; message: string }>();
  const step = draft && focused ? nextStep(draft, pageInView) : null;
  const failed = failure !== undefined && failure.key === step?.key;

  const follow = useEffectEvent((signal: AbortSignal) => {
    if (!step) return;
    runStep(core, scanTools, step, signal).catch((error: unknown) => {
      if (error instanceof RefusedPhoto) reportRefusal(error);
      else if (!signal.aborted) setFailure({ key: step.key, message: describeError(error) });
    });
  });

  useEffect(() => {
    const following = new AbortController();
    if (!failed) follow(following.signal);
    return () => following.abort();
  }, [step?.key, failed]);

  return failed ? { message: failure.message, retry: () => setFailure(undefined) } : null;
}

/** Adds to the notice about earlier photos while it is still showing, so that none goes unmentioned. */
export function reportRefusal({ message }: RefusedPhoto) {
  const earlier = refusals.notice === useFeedback.getState().notice ? refusals.messages : [];
  const messages = [...new Set([...earlier, message])];
  const more = messages.length - REFUSALS_SPELT_OUT;
  const words = [...messages.slice(0, REFUSALS_SPELT_OUT), ...(more > 0 ? [`Also left out: ${more} more.`] : [])];
  reportError(new RefusedPhoto(words.join("\n")));
  refusals = { messages, notice: useFeedback.getState().notice };
}
