import { join } from "node:path";
import { afterEach, expect, test, vi } from "vitest";

import { openNodeCore, scratchFolder } from "../../test/nodeCore";
import { BANNER_WAIT_MS, loadBanner, offerInterstitial } from "./adRules";

const servingSlot = () => ({
  showBanner: async () => ({ type: "Banner" }),
  maybeShowInterstitial: vi.fn(async () => "shown")
});
const offer = (core, slot, screens = ["Tabs", "Scan"]) => offerInterstitial(core, slot, "scanSaved", () => screens);

afterEach(() => vi.useRealTimers());

test("a banner is kept only when it loads in time", async () => {
  expect(await loadBanner(servingSlot())).toEqual({ type: "Banner" });
  expect(await loadBanner({ showBanner: async () => "no ad" })).toBeNull();
  expect(await loadBanner({ showBanner: () => Promise.reject(new Error("offline")) })).toBeNull();

  vi.useFakeTimers();
  const slow = loadBanner({ showBanner: () => new Promise((resolve) => setTimeout(resolve, BANNER_WAIT_MS + 1, {})) });
  await vi.runAllTimersAsync();
  expect(await slow).toBeNull();
});

test("at most one interstitial shows in ten minutes, across restarts and at the same moment", async () => {
  const database = join(scratchFolder(), "app.db");
  const slot = servingSlot();
  const first = await openNodeCore({ database, now: "2027-01-06T10:00" });
  expect(await Promise.all([offer(first, slot), offer(first, slot)])).toEqual([true, false]);
  await first.db.close();

  const restarted = await openNodeCore({ database, now: "2027-01-06T10:09:59" });
  expect(await offer(restarted, slot)).toBe(false);
  restarted.setNow("2027-01-06T10:10");
  expect(await offer(restarted, slot)).toBe(true);
  expect(slot.maybeShowInterstitial.mock.calls).toEqual([["scanSaved"], ["scanSaved"]]);
});

test("a clock set back neither earns an ad nor stops them for good", async () => {
  const [core, slot] = [await openNodeCore(), servingSlot()];
  await offer(core, slot);
  core.setNow("2020-01-01T10:00");
  expect(await offer(core, slot)).toBe(false);
  core.setNow("2020-01-01T10:10");
  expect(await offer(core, slot)).toBe(true);
});

test("none shows over a form or recorder, and an ad that did not show starts no wait", async () => {
  const [core, slot] = [await openNodeCore(), servingSlot()];
  for (const screens of [
    ["Tabs"],
    ["Tabs", "Note"],
    ["Tabs", "MoneyEntry", "Scan"],
    ["Tabs", "Invoice", "InvoiceEditor"],
    []
  ]) {
    expect(await offer(core, slot, screens)).toBe(false);
  }
  expect(slot.maybeShowInterstitial).not.toHaveBeenCalled();
  expect(await offer(core, { maybeShowInterstitial: async () => "no ad" })).toBe(false);
  expect(await offer(core, slot, ["Tabs", "Invoices", "Invoice"])).toBe(true);
});
