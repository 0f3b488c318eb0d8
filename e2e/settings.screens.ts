import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, test } from "./support/test";

test("More and Settings", async ({ page }) => {
  await openSeeded(page, "/more", async () => {});
  await inspect(page, "more");
  await button(page, /^Settings/).click();
  await inspect(page, "settings");
});
