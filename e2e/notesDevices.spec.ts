import { readFileSync } from "node:fs";

import { button, downloadOf, expect, field, openApp, test, text } from "./support/test";

async function startNote(page, type) {
  await openApp(page, "/notes");
  await button(page, "New note").click();
  await button(page, type).click();
}

async function recordASecond(page) {
  await page.context().grantPermissions(["microphone"]);
  await startNote(page, "Voice note");
  await button(page, "Record").click();
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
}

test("acceptance 12: with the microphone denied, Record explains and offers settings", async ({ page, context }) => {
  await context.grantPermissions([]);
  await startNote(page, "Voice note");
  await button(page, "Record").click();
  await expect(text(page, "A voice note needs the microphone")).toBeVisible();
  await button(page, "Open settings").click();
  await button(page, "OK").click();
  await expect(button(page, "Record")).toBeEnabled();
});

test("a voice note is recorded, paused, played, shared from Files and unlinked there", async ({ page }) => {
  await recordASecond(page);
  await field(page, "Title").fill("Song idea");
  await button(page, "Pause").click();
  await expect(text(page, "Paused")).toBeVisible();
  await button(page, "Resume").click();
  await expect(page.getByRole("timer")).not.toHaveText(/0:0[012]/);
  await button(page, "Stop").click();
  await expect(page).toHaveURL(/[?&]id=/);
  await expect(button(page, "Play")).toBeVisible();
  await page.reload();
  await button(page, "Play").click();
  await expect(page.getByRole("progressbar", { name: "Played so far" })).not.toHaveAttribute("aria-valuenow", "0");

  await openApp(page, "/files");
  await button(page, "Options for Song idea").click();
  const shared = await downloadOf(page, () => button(page, "Share").click());
  expect(shared.name).toBe("Song idea.webm");
  expect(readFileSync(shared.path).includes("OpusHead")).toBe(true);
  await button(page, "Options for Song idea").click();
  await button(page, "Delete").click();
  await expect(text(page, "This file is the recording of a voice note")).toBeVisible();
  await button(page, "Delete").click();
  await expect(text(page, "No files yet")).toBeVisible();
  await openApp(page, "/notes");
  await expect(button(page, /^Song idea No recording/)).toBeVisible();
});

for (const way of ["Back", "Save"]) {
  test(`${way} while recording keeps the recording`, async ({ page }) => {
    await recordASecond(page);
    await button(page, way).click();
    await expect(button(page, /^Voice note \d:\d\d/)).toBeVisible();
  });
}

test("losing the microphone stops the recording and keeps it", async ({ page }) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => (window.microphone = await open(wanted));
  });
  await recordASecond(page);
  await page.evaluate(() => window.microphone.getTracks()[0].stop());
  await expect(text(page, "Recording was interrupted")).toBeVisible();
  await expect(button(page, "Play")).toBeVisible();
});

test("a recording stops by itself at ten minutes", async ({ page }) => {
  await page.clock.install();
  await recordASecond(page);
  await page.clock.fastForward("10:00");
  await expect(text(page, "Recording stopped at 10 minutes")).toBeVisible();
  await expect(text(page, /^10:00$/)).toBeVisible();
});

test("Use current location fills in latitude, longitude and accuracy", async ({ page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: -33.856784, longitude: 151.215297, accuracy: 12 });
  await startNote(page, "Location note");
  await button(page, "Use current location").click();
  await expect(text(page, "Within 12 m")).toBeVisible();
  await button(page, "Save").click();
  await button(page, /^Location note/).click();
  await expect(text(page, "-33.85678")).toBeVisible();
  await expect(text(page, "151.21530")).toBeVisible();
});

test("with location denied, a place name alone is saved", async ({ page, context }) => {
  await context.grantPermissions([]);
  await startNote(page, "Location note");
  await button(page, "Use current location").click();
  await expect(button(page, "Open settings")).toBeVisible();
  await field(page, "Place").fill("Car park, level 2");
  await button(page, "Save").click();
  await expect(button(page, /^Car park, level 2/)).toBeVisible();
});

test("with no fix after 15 seconds, a place name alone is saved", async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (_found, fail, { timeout }) =>
      timeout ? fail({ code: 3, PERMISSION_DENIED: 1 }) : (window.waitingForFix = true);
  });
  await startNote(page, "Location note");
  await button(page, "Use current location").click();
  await expect(button(page, "Finding your location…")).toBeVisible();
  await page.waitForFunction(() => window.waitingForFix);
  await page.clock.fastForward(15_000);
  await expect(text(page, "Your location couldn't be found")).toBeVisible();
  await field(page, "Place").fill("Basement");
  await button(page, "Save").click();
  await expect(button(page, /^Basement/)).toBeVisible();
});
