import { fillWithEverything } from "../src/test/sampleData";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, openApp, test } from "./support/test";

test("Home", async ({ page }) => {
  await openApp(page);
  await inspect(page, "home-empty");
  await openSeeded(page, "/", fillWithEverything);
  await inspect(page, "home");
});

test("More, Settings, Backup and Privacy", async ({ page }) => {
  await openApp(page, "/more");
  await inspect(page, "more");
  await button(page, /^Settings/).click();
  await inspect(page, "settings");
  await page.getByRole("radiogroup").last().scrollIntoViewIfNeeded();
  await inspect(page, "settings-end");
  for (const name of ["Backup", "Privacy"]) {
    await button(page, new RegExp(`^${name}`)).click();
    await inspect(page, name.toLowerCase());
    await button(page, "Back").click();
  }
});
