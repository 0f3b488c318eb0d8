import { dayOf, shiftDay } from "../src/services/dates";
import { saveMood } from "../src/services/journal/moodLog";
import { openSeeded } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";

const face = (page, name) => page.getByRole("radio", { name, exact: true });

test("acceptance 8: one mood per day", async ({ page }) => {
  await openSeeded(page, "/", (core) =>
    saveMood(core, { date: shiftDay(dayOf(core.now()), -7), score: 1, tags: [], note: "" })
  );
  await button(page, /^How are you\?/).click();
  await expect(text(page, "Log a few days to see patterns")).toBeVisible();
  await face(page, "Okay").click();
  await expect(text(page, "Today: Okay")).toBeVisible();
  await face(page, "Great").click();
  await expect(text(page, "Today: Great")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("img", { name: /^[^;]+: Very low; [^;]+: Great$/ })).toBeVisible();
  await expect(text(page, /^3\.0$/)).toBeVisible();
  await button(page, "Back").click();
  await expect(text(page, "Today's mood: Great")).toBeVisible();
});

test("a future mood date gets a message beside the field, and the rest is kept", async ({ page }) => {
  await openApp(page, "/mood");
  await button(page, "Log an earlier day").click();
  const sheet = page.getByRole("dialog");
  await face(sheet, "Good").click();
  await sheet.getByRole("checkbox", { name: "family" }).click();
  await field(sheet, "Note").fill("Picnic");
  await button(sheet, /^Date/).click();
  await button(page, "Next year").click();
  await page.getByRole("radio", { name: / 15, / }).click();
  await button(sheet, "Save").click();
  await expect(sheet.getByRole("alert")).toContainText("That day hasn't come yet");

  await button(sheet, /^Date/).click();
  await button(page, "Today").click();
  await button(sheet, "Save").click();
  await expect(text(page, "family · Picnic")).toBeVisible();
});

test("a diary entry links its day's mood, survives a restart unsaved, and can be deleted", async ({ page }) => {
  await openApp(page, "/diary");
  await button(page, "Write an entry").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Write a title or a few words first.");
  await field(page, "Title").fill("First snow");
  await field(page, "Entry").fill("Quiet streets.");
  await button(page, "Add this day's mood").click();
  await face(page, "Good").click();
  await button(page.getByRole("dialog"), "Save").click();
  await expect(page.getByRole("switch", { name: "Link this day's mood" })).toBeChecked();

  await page.waitForTimeout(1500);
  await page.reload();
  await expect(field(page, "Entry")).toHaveValue("Quiet streets.");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").dblclick();
  await expect(
    page.getByRole("heading", { name: "Diary", exact: true }).or(page.getByRole("heading", { name: "Home" }))
  ).toBeVisible();
  await openApp(page, "/diary");
  await expect(button(page, /First snow/)).toHaveCount(1);
  await expect(page.getByRole("img", { name: "Good" })).toBeVisible();

  await button(page, /First snow/).click();
  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect(text(page, "No entries yet")).toBeVisible();
});
