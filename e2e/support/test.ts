import { test as base, expect, type Page } from "@playwright/test";

import { scratchFolder } from "../../src/test/nodeCore";

export { expect };

/** Every test fails on an uncaught error, or on a request beyond the app's own origin. */
export const test = base.extend({
  async context(
    { context: privateWindow, playwright, launchOptions, baseURL, viewport, locale },
    provide,
    { project }
  ) {
    // A private window keeps its storage in another process's memory. Timings need it on disk, as users have it.
    const context =
      project.name === "bench"
        ? await playwright.chromium.launchPersistentContext(scratchFolder(), {
            ...launchOptions,
            baseURL,
            viewport,
            locale
          })
        : privateWindow;
    const faults: string[] = [];
    context.on("request", (request) => {
      const { protocol, origin } = new URL(request.url());
      if (/^(http|ws)/.test(protocol) && origin !== baseURL) faults.push(`Requested ${request.url()}`);
    });
    context.on("weberror", (failure) => faults.push(`Uncaught ${failure.error().stack}`));
    await provide(context);
    if (context !== privateWindow) await context.close();
    expect(faults).toEqual([]);
  }
});

export async function openApp(page: Page, path = "/") {
  await page.goto(path);
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
}

export function button(page: Pick<Page, "getByRole">, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Pick<Page, "getByRole">, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Screens behind the current one stay in the page, hidden. */
export function text(page: Pick<Page, "getByText">, words: string | RegExp) {
  return page.getByText(words).filter({ visible: true });
}

export async function chooseFiles(page: Page, open: () => Promise<unknown>, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), open()]);
  await chooser.setFiles(files);
}

export async function downloadOf(page: Page, start: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download", { timeout: test.info().timeout }), start()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
