import type { Core } from "../core";
import { stateSlot } from "../database/state";
import type { AdSlot, InterstitialReason } from "./adSlot";

export const BANNER_WAIT_MS = 5000;
const INTERSTITIAL_GAP_MS = 10 * 60_000;

/** Screens that hold no form and no recorder. Any other screen counts as editing. */
const RESULT_SCREENS = ["Scan", "Invoice"];
const BROWSING_SCREENS = [...RESULT_SCREENS, "Tabs", "Files", "File", "Invoices"];

const lastInterstitialAt = stateSlot<number>("lastInterstitialAt");

/** Null when the load fails, is refused or is slow. */
export async function loadBanner(slot: AdSlot) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<"no ad">((resolve) => (timer = setTimeout(() => resolve("no ad"), BANNER_WAIT_MS)));
  try {
    const banner = await Promise.race([slot.showBanner(), tooSlow]);
    return banner === "no ad" ? null : banner;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** `openScreens` gives the names of the stack's screens, the top one last. */
export async function offerInterstitial(
  core: Core,
  slot: AdSlot,
  reason: InterstitialReason,
  openScreens: () => string[]
) {
  // The time is stored before the ad shows, so that closing the app during one does not earn another.
  const allowed = await core.db.write(async (sql) => {
    const now = core.now().getTime();
    const last = await lastInterstitialAt.get(sql);
    const due = last === null || now - last >= INTERSTITIAL_GAP_MS;
    // A clock that was set back starts the wait again.
    if (due || last > now) await lastInterstitialAt.set(sql, now);
    return due;
  });
  if (!allowed) return false;
  const shown = isAtRest(openScreens()) && (await slot.maybeShowInterstitial(reason)) === "shown";
  await core.db.write((sql) =>
    shown ? lastInterstitialAt.set(sql, core.now().getTime()) : lastInterstitialAt.clear(sql)
  );
  return shown;
}

function isAtRest(screens: string[]) {
  return RESULT_SCREENS.includes(screens.at(-1) ?? "") && screens.every((name) => BROWSING_SCREENS.includes(name));
}
