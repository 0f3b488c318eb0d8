import { completeTask } from "../src/services/tasks/completion";
import { deleteTasks } from "../src/services/tasks/handling";
import { inspect } from "./support/inspect";
import { button, expect, field, test, text } from "./support/test";
import { openTasks, quickAdd, radio, row, rowAction, tabAction, TODAY } from "./tasks.support";

test.use({ timezoneId: "UTC" });

async function fill(add, core) {
  await add("Return the library books", { dueDate: "2027-01-04" });
  await add("Pay rent", {
    dueDate: TODAY,
    dueTime: "17:00",
    priority: "high",
    repeatRule: "FREQ=MONTHLY",
    list: "Home",
    tags: ["bills"]
  });
  const trip = await add("Plan the Lisbon trip", {
    dueDate: TODAY,
    notes: "Flights are cheaper midweek.",
    priority: "med"
  });
  await completeTask(core, await add("Renew passport", {}, trip));
  await add("Adapter and chargers", {}, await add("Pack", {}, trip));
  await add("Book the hotel", { dueDate: "2027-01-08", reminder: true }, trip);
  await add("Send the quarterly figures to the accountant, with last year's corrections and the missing receipts", {
    dueDate: "2027-01-15",
    list: "Work"
  });
  await add("買い物リストを作る · Купить хлеб", { list: "Home" });
  await completeTask(core, await add("Water the plants"));
  await deleteTasks(core, [await add("Cancel the old phone plan", { list: "Home" })]);
}

test("Tasks, empty, and the task sheet", async ({ page }) => {
  await openTasks(page);
  await inspect(page, "tasks-empty");
  await quickAdd(page, "Pay rent tomorrow 9am !high every month #Home @bills");
  await page.getByRole("switch", { name: "Reminder" }).click();
  await inspect(page, "tasks-new");
  await field(page, "Title").fill("Milk tomorrow\nEggs\nBread #Shop");
  await inspect(page, "tasks-paste");
});

test("Tasks, filled", async ({ page }) => {
  await openTasks(page, fill);
  await inspect(page, "tasks");
  await button(page, "Filter and sort").click();
  await radio(page, "My order").click();
  await inspect(page, "tasks-filter");
  await button(page, "Done").click();
  await button(page, "Options for Pay rent").click();
  await inspect(page, "tasks-menu");
  await button(page, "Select").click();
  await inspect(page, "tasks-selecting");
});

test("A task and its sheets", async ({ page }) => {
  await openTasks(page, fill);
  await row(page, "Plan the Lisbon trip").click();
  await inspect(page, "task");
  await button(page, /^Repeat:/).click();
  await inspect(page, "task-repeat");
  await button(page, "Close").click();
  await page.getByRole("switch", { name: "Reminder" }).click();
  await button(page, "Add a reminder").click();
  await inspect(page, "task-reminder");
  await button(page, "1 hour before").click();
  await button(page, /^Tags:/).click();
  await inspect(page, "task-tags");
});

test("The calendar, lists, deleted tasks and focus", async ({ page }) => {
  await openTasks(page, fill);
  for (const [name, open] of Object.entries({
    "tasks-calendar": () => button(page, "Calendar").click(),
    "tasks-lists": () => tabAction(page, "Lists and tags"),
    "tasks-deleted": () => tabAction(page, "Recently deleted"),
    "tasks-focus": () => rowAction(page, "Pay rent", "Focus")
  })) {
    await open();
    await expect(text(page, /^(January 2027|2 open tasks|Ready)$|days left/)).toBeVisible();
    await inspect(page, name);
    await button(page, "Back").click();
  }
});
