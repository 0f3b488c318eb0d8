import type { AdConsent, AdSlot } from "../services/ads/adSlot";

/** The local version: no network is wired in, so there is never an ad. See docs/ads.md. */
export function adSlotFor(_consent: AdConsent): AdSlot {
  return { showBanner: async () => "no ad", maybeShowInterstitial: async () => "no ad" };
}
