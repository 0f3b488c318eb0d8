import { readFileSync } from "node:fs";

import { newDataSince } from "../src/services/backup/backupState";
import { createTask } from "../src/services/tasks/editing";
import { backupOf, backupOptions, contentsOf, restore } from "../src/test/backups";
import { openNodeCore } from "../src/test/nodeCore";
import { fillWithEverything } from "../src/test/sampleData";
import { openSeeded } from "./support/seed";
import { button, chooseFiles, downloadOf, expect, openApp, test, text } from "./support/test";

const zipFile = (bytes) => ({ name: "backup.zip", mimeType: "application/zip", buffer: Buffer.from(bytes) });
const choose = (page, bytes) => chooseFiles(page, () => button(page, "Restore from a backup").click(), zipFile(bytes));

test("a restore asks first, replaces data and settings, and exports again unchanged", async ({ page }) => {
  const elsewhere = await openNodeCore();
  await fillWithEverything(elsewhere);
  const zip = await backupOf(elsewhere, { settings: { ...backupOptions.settings, theme: "dark", readScans: false } });
  await page.clock.setFixedTime(elsewhere.now());
  await openSeeded(page, "/settings/backup", (core) => createTask(core, { title: "Only on this phone" }));
  await expect(text(page, "No backup made yet")).toBeVisible();

  await choose(page, zip.slice(0, -200));
  await expect(page.getByRole("alert")).toContainText("cut short");
  await choose(page, zip);
  await expect(page.getByRole("dialog")).toContainText("1 invoice");
  await button(page.getByRole("dialog", { name: /^Replace/ }), "Cancel").click();
  await openApp(page, "/tasks");
  await expect(text(page, "Only on this phone")).toBeVisible();

  await openApp(page, "/settings/backup");
  await choose(page, zip);
  await button(page, "Replace").click();
  await expect(text(page, "Your backup is restored.")).toBeVisible();
  await openApp(page, "/settings/backup");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(21, 32, 56)");

  const download = await downloadOf(page, () => button(page, "Download backup").click());
  expect(download.name).toMatch(/^Organizer backup 2027-01-06 .*\.zip$/);
  const roundTrip = await openNodeCore();
  await restore(roundTrip, new Uint8Array(readFileSync(download.path)));
  expect(await contentsOf(roundTrip)).toEqual(await contentsOf(elsewhere));
});

test("Home suggests a backup after a month of new data, until one is made", async ({ page }) => {
  await openSeeded(page, "/", (core) =>
    core.db.write((sql) => newDataSince.set(sql, core.now().getTime() - 31 * 86_400_000))
  );
  await button(page, /^A good time for a backup/).click();
  await downloadOf(page, () => button(page, "Download backup").click());
  await expect(text(page, /^Last backup: Today/)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("A good time for a backup")).toHaveCount(0);
});
