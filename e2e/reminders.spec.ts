import { createTask } from "../src/services/tasks/editing";
import { openSeeded } from "./support/seed";
import { button, expect, test } from "./support/test";

// Planning waits for edits to settle, and shows nothing on screen when it is done.
const PLANNING_MS = 3000;

const rung = (page) => page.evaluate(() => window.rung.map(({ title }) => title));

async function openAt(page, now, path, task) {
  await page.clock.install({ time: new Date(now) });
  await page.addInitScript(() => {
    window.rung = [];
    window.Notification = class {
      static permission = "granted";
      static requestPermission = async () => "granted";
      constructor(title) {
        window.rung.push(Object.assign(this, { title, close() {} }));
      }
    };
  });
  await openSeeded(page, path, (core) => createTask(core, { title: "Catch the ferry", reminder: true, ...task }));
}

test("a reminder rings, and a tap opens its task", async ({ page }) => {
  await openAt(page, "2027-03-03T08:50", "/", { dueDate: "2027-03-03", dueTime: "09:00" });
  await page.waitForTimeout(PLANNING_MS);
  expect(await rung(page)).toEqual([]);
  await page.clock.fastForward("10:00");
  await expect.poll(() => rung(page)).toEqual(["Catch the ferry"]);
  await page.evaluate(() => window.rung[0].onclick());
  await expect(button(page, "Focus")).toBeVisible();
});

test("quiet hours hold a reminder until morning, when the summary counts the day", async ({ page }) => {
  await openAt(page, "2027-03-03T01:50", "/settings", { dueDate: "2027-03-03", dueTime: "02:00" });
  await page.getByRole("switch", { name: "Quiet hours" }).click();
  await page.getByRole("switch", { name: "Morning summary" }).click();
  await page.waitForTimeout(PLANNING_MS);
  await page.clock.fastForward("02:00:00");
  await page.waitForTimeout(PLANNING_MS);
  expect(await rung(page)).toEqual([]);
  await page.clock.fastForward("06:00:00");
  await expect.poll(async () => (await rung(page)).sort()).toEqual(["1 task due today", "Catch the ferry"]);
});
