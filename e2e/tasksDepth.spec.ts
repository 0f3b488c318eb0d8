import { chooseFiles, button, expect, field, openApp, test, text } from "./support/test";
import { box, expectList, openTasks, radio, row, rowAction, sheet, tabAction, TODAY } from "./tasks.support";

test.use({ timezoneId: "UTC" });

test("the repeat editor says its rule and dates; ticks are kept and one can be skipped", async ({ page }) => {
  await openTasks(page, (add) => add("Payroll"));
  await row(page, "Payroll").click();
  await button(page, /^Repeat:/).click();
  await radio(page, "Monthly").click();
  await radio(page, "The last working day").click();
  await radio(page, "After some times").click();
  await field(page, "How many times").fill("0");
  await expect(button(page, "Set repeat")).toBeDisabled();
  await field(page, "How many times").fill("3");
  await expect(text(page, "Every month on the last working day, 3 times")).toBeVisible();
  await expect(text(page, /^Fri, Jan 29 · Fri, Feb 26 · Wed, Mar 31$/)).toBeVisible();
  await button(page, "Set repeat").click();
  await button(page, "Back").click();

  await box(page, "Payroll").dblclick();
  await expect(row(page, "Payroll")).toContainText("Feb 26");
  await expect(button(page, "Done, 1")).toBeVisible();
  await expect(box(page, "Payroll")).not.toBeChecked();
  await rowAction(page, "Payroll", "Skip this one");
  await expect(row(page, "Payroll")).toContainText("Mar 31");
  await box(page, "Payroll").click();
  await expectList(page, "Done:");
  await expect(button(page, "Done, 2")).toBeVisible();
});

test("subtasks nest, show progress, and open again when the parent repeats", async ({ page }) => {
  await openTasks(page, (add) => add("Clean", { dueDate: TODAY, repeatRule: "FREQ=WEEKLY" }));
  async function addSubtask(words: string, title = words) {
    await field(page, "Add a subtask").fill(words);
    await page.keyboard.press("Enter");
    await expect(box(page, title)).toBeVisible();
  }
  await row(page, "Clean").click();
  await addSubtask("Kitchen");
  await addSubtask("Windows tomorrow", "Windows");
  await button(page, "Kitchen").click();
  await expect(button(page, "Part of Clean")).toBeVisible();
  await addSubtask("Oven");
  await button(page, "Part of Clean").click();
  await box(page, "Kitchen").click();
  await expect(box(page, "Oven")).toBeChecked();
  await expect(text(page, "1 of 2 done")).toBeVisible();
  await button(page, "Back").click();
  await expect(row(page, "Windows")).toHaveAccessibleName("Windows, Tomorrow, part of Clean");
  await box(page, "Clean").click();
  await expect(row(page, "Clean")).toHaveAccessibleName("Clean, Wed, Jan 13, repeats, 0 of 2 subtasks done");
});

test("lists and tags are created, renamed and deleted without losing tasks", async ({ page }) => {
  await openTasks(page, (add) => add("Rent"));
  async function name(words: string) {
    await field(page, "Name").fill(words);
    await button(page, "Save").click();
  }
  await tabAction(page, "Lists and tags");
  await button(page, "New list").click();
  await radio(page, "Green").click();
  await name("Home");
  await button(page, "Back").click();
  await row(page, "Rent").click();
  await button(page, "List: No list").click();
  await radio(page, "Home").click();
  await button(page, "Tags: No tags").click();
  await button(page, "New tag").click();
  await name("@bills");
  await button(page, "Done").click();
  await button(page, "Back").click();

  await tabAction(page, "Lists and tags");
  await button(page, /^Home 1 open task/).click();
  await expect(radio(page, "Green")).toBeChecked();
  await name("Flat");
  await button(page, /^@bills/).click();
  await name("money");
  await button(page, "Back").click();
  await expect(row(page, "Rent")).toHaveAccessibleName("Rent, Flat, @money");

  await box(page, "Flat").click();
  await tabAction(page, "Lists and tags");
  for (const group of ["Flat", "money"]) {
    await button(page, `Delete ${group}`).click();
    await button(page, "Delete").click();
  }
  await button(page, "Back").click();
  await expect(row(page, "Rent")).toHaveAccessibleName("Rent");
});

test("the calendar shows each day's tasks and repeats, and adds to the chosen day", async ({ page }) => {
  await openTasks(page, async (add) => {
    await add("Bins", { dueDate: TODAY, repeatRule: "FREQ=WEEKLY" });
    await add("Dentist", { dueDate: "2027-02-10" });
  });
  await button(page, "Calendar").click();
  await expect(box(page, "Bins")).toBeVisible();
  await button(page, "Next month").click();
  await radio(page, "Wednesday, February 10, 2027, 2 tasks").click();
  await expect(box(page, "Dentist")).toBeVisible();
  await expect(button(page, /Bins Comes round again/)).toBeVisible();
  await button(page, "New task on this day").click();
  await field(page, "Title").fill("Lunch 1pm");
  await button(page, "Save").click();
  await expect(row(page, "Lunch")).toContainText(/1:00\sPM/);
  await expect(radio(page, "Wednesday, February 10, 2027, 3 tasks")).toBeChecked();
});

test("a task keeps several reminders", async ({ page }) => {
  await openTasks(page, (add) => add("Flight", { dueDate: "2027-01-20", dueTime: "14:00" }));
  await row(page, "Flight").click();
  await page.getByRole("switch", { name: "Reminder" }).click();
  await button(page, "Add a reminder").click();
  await button(page, "1 day before").click();
  await button(page, "Add a reminder").click();
  await field(page, "Or this long before").fill("3");
  await button(page, "Add 3 hours before").click();
  await expect(button(page, /^Remove reminder/)).toHaveCount(3);
  await button(page, "Remove reminder: When due").click();
  await expect(button(page, /^Remove reminder/)).toHaveCount(2);
  await page.reload();
  await expect(button(page, /^Remove reminder/)).toHaveText([/3 hours before/, /1 day before/]);
});

test("the focus timer goes on counting while the app is closed", async ({ page }) => {
  await openTasks(page, (add) => add("Essay"));
  await rowAction(page, "Essay", "Focus");
  await radio(page, "15").click();
  await button(page, "Start").click();
  await expect(text(page, "Focusing")).toBeVisible();
  await page.clock.setFixedTime(`${TODAY}T10:06:30Z`);
  await openApp(page, "/tasks");
  await button(page, "Focus timer for Essay").click();
  await expect(page.getByRole("timer")).toHaveText("8:30");
  await button(page, "Pause").click();
  await expect(text(page, "Paused")).toBeVisible();
  await page.clock.setFixedTime(`${TODAY}T11:00Z`);
  await button(page, "Resume").click();
  await expect(text(page, "Focusing")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText("8:30");
  await page.clock.setFixedTime(`${TODAY}T11:09Z`);
  await expect(text(page, "Time's up")).toBeVisible();
  await button(page, "Mark as done").click();
  await expectList(page, "Done:");
  await expect(button(page, "Focus timer for Essay")).toBeHidden();
});

test("a file is attached to a task, and stays in Files when it is removed", async ({ page }) => {
  await openTasks(page, (add) => add("Tax return"));
  await row(page, "Tax return").click();
  await button(page, "Attach a file").click();
  const file = { name: "Figures.txt", mimeType: "text/plain", buffer: Buffer.from("42") };
  await chooseFiles(page, () => button(page, /Import a file/).click(), file);
  await button(page, /^Remove Figures/).click();
  await expect(button(page, /^Remove Figures/)).toBeHidden();
  await button(page, "Attach a file").click();
  await button(sheet(page, "Attach a file"), /Figures/).click();
  await button(page, "Back").click();
  await expect(row(page, "Tax return")).toHaveAccessibleName("Tax return, 1 attachment");
});
