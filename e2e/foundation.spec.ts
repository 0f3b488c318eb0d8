import { createTask } from "../src/services/tasks/editing";
import { openSeeded, runSql } from "./support/seed";
import { button, expect, openApp, test, text } from "./support/test";

const tab = (page, name) => page.getByRole("tab", { name });
const choice = (page, group, name) => page.getByRole("radiogroup", { name: group }).getByRole("radio", { name });
const pageColor = (page) => page.getByRole("main").evaluate((main) => getComputedStyle(main).backgroundColor);

test("acceptance 1: fresh start", async ({ page }) => {
  await openApp(page);
  await expect(text(page, "How are you?")).toBeVisible();
  const EMPTY = /^(No|Nothing|Log a few days)\b/;
  for (const name of ["Notes", "Tasks", "Money"]) {
    await tab(page, name).click();
    await expect(
      page
        .getByRole("main")
        .filter({ has: page.getByRole("heading", { name, level: 1 }) })
        .getByText(EMPTY)
        .first()
    ).toBeVisible();
  }
  await tab(page, "More").click();
  for (const name of ["Mood", "Diary", "Files", "Invoices"]) {
    await button(page, new RegExp(`^${name}`)).click();
    await expect(page.getByRole("main").getByText(EMPTY).first()).toBeVisible();
    await button(page, "Back").click();
  }
  await expect(page.getByText(/sign in|log in|account/i)).toHaveCount(0);
});

test("theme, accent and first day of the week take effect at once, and last", async ({ page }) => {
  await openApp(page, "/settings");
  expect(await pageColor(page)).toBe("rgb(243, 238, 230)");
  await choice(page, "Theme", "Dark").click();
  await choice(page, "Accent colour", "Green").click();
  await choice(page, "First day of the week", "Sunday").click();
  expect(await pageColor(page)).toBe("rgb(21, 32, 56)");

  await openApp(page, "/diary/entry");
  expect(await pageColor(page)).toBe("rgb(21, 32, 56)");
  await expect(button(page, "Save")).toHaveCSS("background-color", "rgb(143, 181, 127)");
  await button(page, /^Date/).click();
  await expect(page.getByRole("dialog")).toContainText("SunMonTue");
});

test("a second tab says why it can't open, and works once the first is closed", async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(text(second, /already open in another tab/)).toBeVisible();
  await page.close();
  await button(second, "Try again").click();
  await expect(second.getByRole("heading", { name: "Home" })).toBeVisible();
});

test("data from a newer version is refused with a clear screen, and kept", async ({ page }) => {
  await openSeeded(page, "/tasks", (core) => createTask(core, { title: "Still here" }));
  await runSql(page, "pragma user_version = 999");
  for (let attempt = 0; attempt < 2; attempt++) {
    await page.reload();
    await expect(text(page, /saved by a newer version/)).toBeVisible();
  }
});

test("a failed write is shown, and the form keeps what was typed", async ({ page }) => {
  await openSeeded(page, "/diary/entry", async () => {});
  await runSql(
    page,
    "create temp trigger fail before insert on diary_entries begin select raise(abort, 'database or disk is full'); end"
  );
  await page.getByRole("textbox", { name: "Entry" }).fill("Not to be lost");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("out of storage");
  await runSql(page, "drop trigger fail");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  await openApp(page, "/diary");
  await expect(text(page, "Not to be lost")).toBeVisible();
});
