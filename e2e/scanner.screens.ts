import { pagePhoto } from "../src/test/pagePhoto";
import { draftOf, savedScanOf } from "../src/test/scans";
import { centreOf, dragTo, heading, openDetails, pageShown, picture, radio, test } from "./scanner.support";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, expect, openApp, text } from "./support/test";

const photos = (...kinds) =>
  Promise.all(kinds.map(async (kind, seed) => (await pagePhoto({ seed: seed + 1, kind })).bytes));

test("the camera", async ({ page }) => {
  await openSeeded(page, "/scanner", async (core) => draftOf(core, await photos("document")));
  await expect(button(page, "Take photo")).toBeEnabled();
  await inspect(page, "scanner-camera");
  await button(page, "Take photo").click({ clickCount: 3 });
  await expect(button(page, /^Page 3(, blurred)?$/)).toBeVisible({ timeout: 60_000 });
  await inspect(page, "scanner-camera-pages");
});

test("without the camera", async ({ page, context }) => {
  await context.clearPermissions();
  await openApp(page, "/scanner");
  await expect(text(page, "The camera is off")).toBeVisible();
  await inspect(page, "scanner-denied");
});

test("review, details, crop and reorder", async ({ page }) => {
  await openSeeded(page, "/scanner", async (core) =>
    draftOf(core, await photos("document", "receipt", "card", "document", "document"))
  );
  await button(page, "Continue").click();
  await radio(page, "Grayscale").click();
  await pageShown(page);
  await expect(button(page, /^Scan details.*About/)).toBeVisible({ timeout: 60_000 });
  await inspect(page, "scanner-review");

  await openDetails(page);
  await inspect(page, "scanner-details");
  await button(page, "Close").click();

  await button(page, "Crop").click();
  const corner = radio(page, "Bottom right corner");
  await dragTo(
    corner,
    (await centreOf(corner)).map((at) => at + 4)
  );
  await inspect(page, "scanner-crop");
  await page.mouse.up();
  await button(page, "Done").click();

  await button(page, "Reorder pages").click();
  await expect(heading(page, "Reorder pages")).toBeVisible();
  await inspect(page, "scanner-reorder");
});

test("a saved scan, zoomed and merged", async ({ page }) => {
  await openSeeded(page, "/files", async (core) => {
    await savedScanOf(core, await photos("receipt"), {
      name: "レシート 東京駅 コーヒーとサンドイッチ",
      docType: "receipt"
    });
    await savedScanOf(core, await photos("document", "document"), {
      name: "Tenancy agreement for the flat on Bridge Street, signed by both"
    });
  });
  await text(page, /^Tenancy agreement/).click();
  await expect(picture(page, 1)).toBeVisible();
  await inspect(page, "scan");

  await button(page, "Zoom in on the page").click();
  await button(page, "Zoom in").click();
  await inspect(page, "scan-zoom");
  await button(page, "Close").click();

  await button(page, "Scan options").click();
  await button(page, "Merge with other scans").click();
  await page.getByRole("checkbox").click();
  await inspect(page, "scan-merge");
});
