import type { ReactElement } from "react";

import type { Settings } from "../settings/settings";

export type AdConsent = Settings["adConsent"];

export type InterstitialReason = "scanSaved" | "invoiceExported";

/** The one way to the ad network. docs/ads.md says what an implementation must do. */
export type AdSlot = {
  /** A banner that has loaded, to be drawn at the bottom of Home. */
  showBanner(): Promise<ReactElement | "no ad">;
  /** Shows at once an ad that has already loaded, and resolves when it is closed. It never waits for a load. */
  maybeShowInterstitial(reason: InterstitialReason): Promise<"shown" | "no ad">;
};
