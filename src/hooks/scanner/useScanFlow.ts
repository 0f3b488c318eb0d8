import { CommonActions, StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import type { Core } from "../../services/core";
import { discardDraft, leaveDraft } from "../../services/scanner/draftLifecycle";
import { attempt, confirm, showNotice } from "../feedback";
import { useCore } from "../useCore";
import { photosArrived } from "./arrivingPhotos";
import { answerScanRequest } from "./useScanRequest";

type Route = { key: string; name: string; params?: { draftId?: string; request?: string; id?: string } };

/** Moves among the screens that work on one draft. When the first of them is left, the draft is kept or dropped. */
export function useScanFlow(draftId: string | undefined) {
  const core = useCore();
  const navigation = useNavigation();
  const { key } = useRoute();

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (!draftId || routesUpTo(navigation, key).at(-2)?.params?.draftId === draftId) return;
        void attempt(async () => {
          await photosArrived();
          if (!(await leaveDraft(core, draftId))) return;
          showNotice("Your unsaved scan is kept for later.", {
            label: "Discard",
            run: () => askToDiscard(core, draftId)
          });
        });
      }),
    [core, navigation, key, draftId]
  );

  return {
    /** Goes back when that screen is the one underneath, so that the stack never grows in circles. */
    goTo(name: "Scanner" | "ScanReview", pageIndex?: number) {
      if (!navigation.isFocused()) return;
      const below = routesUpTo(navigation, key).at(-2);
      const isBelow = below?.name === name && below.params?.draftId === draftId;
      const next = { draftId, ...(pageIndex !== undefined && { page: String(pageIndex + 1) }) };
      navigation.dispatch(isBelow ? StackActions.popTo(name, next, { merge: true }) : StackActions.push(name, next));
    },

    /** Closes all the draft's screens. Shows the saved scan and gives true, unless a form was waiting for it. */
    finish(fileId: string) {
      const routes = routesUpTo(navigation, key);
      const outside = routes.slice(0, routes.findLastIndex((route) => route.params?.draftId !== draftId) + 1);
      const answered = routes.slice(outside.length).some((route) => answerScanRequest(route.params?.request, fileId));
      const below = outside.at(-1);
      const isShown = answered || (below?.name === "Scan" && below.params?.id === fileId);
      const next = isShown ? outside : [...outside, { name: "Scan", params: { id: fileId } }];
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, routes: next, index: next.length - 1 } as typeof state)
      );
      return !answered;
    }
  };
}

export async function askToDiscard(core: Core, draftId: string) {
  const question = { title: "Discard the unsaved scan?", message: "This can't be undone." };
  if (await confirm({ ...question, action: "Discard", destructive: true })) await discardDraft(core, draftId);
}

function routesUpTo(navigation: { getState(): { routes: object[] } | undefined }, key: string) {
  const routes = (navigation.getState()?.routes ?? []) as Route[];
  return routes.slice(0, routes.findIndex((route) => route.key === key) + 1);
}
