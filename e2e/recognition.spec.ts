import { execFileSync } from "node:child_process";

import { pagePhoto } from "../src/test/pagePhoto";
import { AMERICAN_RECEIPT, receiptPhoto } from "../src/test/receipts";
import { savedScanOf, wordPhoto } from "../src/test/scans";
import { heading, pageShown, save, scanFromGallery, sharedPdf, upload } from "./scanner.support";
import { openSeeded } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";

const READER = "**/generated/recognition/reader.js";
const READING = { timeout: 150_000 };
const LETTER = ["Dear tenant, the garden gate", "will be painted on Friday."];

test.describe.configure({ timeout: 400_000 });
test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function openScan(page, photo, details) {
  await openSeeded(page, "/files", (core) => savedScanOf(core, [photo], { name: "Paper", ...details }));
  await button(page, /^Paper/).click();
}

test("a scan is found by a word printed on it, and its text is copied and in its PDF", async ({ page, context }) => {
  const loads = [];
  context.on("request", (request) => request.url().includes("recognition") && loads.push(request.url()));
  await scanFromGallery(page, [upload((await pagePhoto({ lines: LETTER, points: 24 })).bytes)]);
  await pageShown(page);
  expect(loads).toEqual([]);
  await save(page);

  await button(page, "Copy text").click(READING);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(LETTER.join("\n"));
  await expect(page.getByRole("progressbar", { name: "Reading the scan" })).toHaveCount(0, READING);
  expect(execFileSync("pdftotext", [await sharedPdf(page), "-"], { encoding: "utf8" })).toContain(LETTER.join("\n"));
  expect(page.workers().filter((worker) => worker.url().startsWith("blob:"))).toEqual([]);

  await openApp(page, "/files");
  await page.getByRole("searchbox").fill("PAÍNTED");
  await text(page, "will be painted on Friday.").click();
  await expect(button(page, "Show text")).toBeVisible();
  expect(loads).toHaveLength(1);

  await test.step("an edited page is read again, sideways", async () => {
    await button(page, "Edit").click();
    await button(page, /^Rotate/).click();
    await pageShown(page);
    await save(page);
    await expect.poll(() => loads.length, READING).toBe(2);
    await expect(text(page, LETTER.join(" · "))).toBeVisible(READING);
  });
});

test("a receipt's details become a file name and an expense", async ({ page }) => {
  await page.clock.setSystemTime("2026-03-05T10:00");
  await openScan(page, await receiptPhoto(AMERICAN_RECEIPT), { docType: "receipt" });
  await button(page, "Use as the file name").click(READING);
  await button(page, "Save").click();
  await expect(heading(page, "MAPLE STREET MARKET 2026-03-04 22.23")).toBeVisible();

  await button(page, "Add as expense").click();
  await expect(field(page, "Amount (USD)")).toHaveValue("22.23");
  await expect(field(page, "Note")).toHaveValue("MAPLE STREET MARKET");
  await page.getByRole("radio", { name: "Food" }).click();
  await button(page, "Save").click();
  await expect(button(page, "View expense")).toBeVisible();
});

test("an ID card is read on request; when the reader crashes it is marked, left alone, and can be retried", async ({
  page,
  context
}) => {
  let starts = 0;
  await context.route(READER, (route) => {
    starts++;
    return route.fulfill({
      contentType: "text/javascript",
      body: "function runReader() { throw new RangeError('Out of memory'); }"
    });
  });
  await openScan(page, await wordPhoto("PERMIT"), { docType: "idCard" });
  await expect(text(page, /ID cards are read only when you ask/)).toBeVisible();
  expect(starts).toBe(0);
  await button(page, "Read text").click();
  await expect(text(page, "Page 1 couldn't be read. The scan itself is safe.")).toBeVisible(READING);
  await page.reload();
  execFileSync("qpdf", ["--check", await sharedPdf(page)]);
  await expect(button(page, "Try again")).toBeVisible();
  expect(starts).toBe(2);

  await context.unroute(READER);
  await button(page, "Try again").click();
  await expect(text(page, "PERMIT")).toBeVisible(READING);
});

test("reading waits while it is off in Settings, and carries on after a restart", async ({ page, context }) => {
  await page.addInitScript(() => (localStorage.settings ??= '{"state":{"readScans":false},"version":1}'));
  await context.route(READER, (route) =>
    route.fulfill({ contentType: "text/javascript", body: "function runReader() {}" })
  );
  await openScan(page, await wordPhoto("HARBOUR"), {});
  await expect(text(page, /Reading is off in Settings/)).toBeVisible();
  const scan = page.url();

  await openApp(page, "/settings");
  await Promise.all([
    context.waitForEvent("response", (response) => response.url().endsWith("reader.js")),
    page.getByRole("switch", { name: "Read text in scans" }).click()
  ]);
  await expect(text(page, "1 page left to read.")).toBeVisible();
  await context.unroute(READER);
  await openApp(page, scan);
  await expect(text(page, "HARBOUR")).toBeVisible(READING);
});
