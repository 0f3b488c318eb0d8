import { heading, test, wordUploads } from "./scanner.support";
import { button, chooseFiles, expect, field } from "./support/test";
import { openTasks, row } from "./tasks.support";

test("a page is scanned straight into a task", async ({ page }) => {
  await openTasks(page, (add) => add("Tax return"));
  await row(page, "Tax return").click();
  await button(page, "Scan into it").click();
  await chooseFiles(page, () => button(page, "Gallery").click(), await wordUploads("RECEIPT"));
  await expect(heading(page, "Review")).toBeVisible({ timeout: 60_000 });
  await button(page, "Save").click();
  await expect(field(page, "Title")).toHaveValue("Tax return", { timeout: 100_000 });
  await expect(button(page, /^Remove /)).toBeVisible();
  await button(page, "Back").click();
  await expect(row(page, "Tax return")).toHaveAccessibleName("Tax return, 1 attachment");
});
