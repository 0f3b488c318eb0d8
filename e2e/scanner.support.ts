import type { Page } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { scratchFolder } from "../src/test/nodeCore";
import { pagePhoto } from "../src/test/pagePhoto";
import { wordPhoto } from "../src/test/scans";
import { launchOptions } from "./support/browser";
import { button, chooseFiles, downloadOf, expect, openApp, test as base } from "./support/test";

/** Chromium's fake camera looks at a page that says CAMERA. Reading text, which is tested elsewhere, is off. */
export const test = base.extend({
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const film = join(scratchFolder(), "page.mjpeg");
      writeFileSync(film, await wordPhoto("CAMERA", { width: 960, height: 1280 }));
      await provide(launchOptions(`--use-file-for-fake-video-capture=${film}`));
    },
    { scope: "worker" }
  ],
  async page({ page }, provide) {
    await page.context().grantPermissions(["camera"]);
    await page.addInitScript(() => (localStorage.settings ??= '{"state":{"readScans":false},"version":1}'));
    await provide(page);
  }
});

export const radio = (page: Pick<Page, "getByRole">, name: string) => page.getByRole("radio", { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { level: 1, name, exact: true });
export const picture = (page: Page, number: number) => page.getByRole("img", { name: `Page ${number}`, exact: true });
export const details = (page: Page) => page.getByRole("dialog", { name: "Scan details" });

/** Keeps the scan engine from loading, and so every page from being prepared, until the result is called. */
export async function holdEngine(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/canvaskit*.wasm", (route) => released.then(() => route.continue()).catch(() => {}));
  return release;
}

export function upload(bytes: Uint8Array, name = "photo.jpg") {
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(bytes) };
}

export function wordUploads(...words: string[]) {
  return Promise.all(words.map(async (word) => upload(await wordPhoto(word), `${word}.jpg`)));
}

export async function textUpload(options = {}) {
  return upload((await pagePhoto(options)).bytes);
}

/** Opens the scanner, picks these from the gallery, and waits for the review. */
export async function scanFromGallery(page: Page, files, path = "/scanner") {
  await openApp(page, path);
  await chooseFiles(page, () => button(page, "Gallery").click(), files);
  await expect(heading(page, "Review")).toBeVisible({ timeout: 60_000 });
}

/** Waits until the review shows the page as it now is. */
export async function pageShown(page: Page, number = 1) {
  await expect(picture(page, number)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole("progressbar", { name: "Preparing the page" })).toHaveCount(0, { timeout: 60_000 });
}

export async function openDetails(page: Page) {
  await button(page, /^Scan details/).click();
  return details(page);
}

export async function save(page: Page, within: Pick<Page, "getByRole"> = page) {
  await button(within, "Save").click();
  await expect(button(page, "Share")).toBeVisible({ timeout: 100_000 });
}

export async function sharedPdf(page: Page) {
  return (await downloadOf(page, () => button(page, "Share").click())).path;
}

export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Leaves the button held, for a look at the screen in mid-drag. */
export async function dragTo(target, [x, y]: number[]) {
  const { mouse } = target.page();
  await mouse.move(...(await centreOf(target)));
  await mouse.down();
  await mouse.move(x, y, { steps: 12 });
}

export function storedFileNames(page: Page) {
  return page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("files", { create: true });
    return Array.fromAsync(folder.keys());
  });
}
