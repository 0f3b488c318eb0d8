import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext } from "react";

import { adSlotFor } from "../../platform/ads";
import { offerInterstitial } from "../../services/ads/adRules";
import type { InterstitialReason } from "../../services/ads/adSlot";
import { useCore } from "../useCore";
import { useSettings } from "../useSettings";

/** Call the result once the saved scan or exported invoice is on screen. It never throws. */
export function useInterstitial() {
  const core = useCore();
  const container = useContext(NavigationContainerRefContext);
  const openScreens = () => container?.getRootState()?.routes.map((route) => route.name) ?? [];
  return async (reason: InterstitialReason) => {
    try {
      await offerInterstitial(core, adSlotFor(useSettings.getState().adConsent), reason, openScreens);
    } catch {
      // The user's work is saved, and an ad that failed is no news.
    }
  };
}
