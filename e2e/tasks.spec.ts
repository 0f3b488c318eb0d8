import { runSql } from "./support/seed";
import { button, expect, field, openApp, test, text } from "./support/test";
import {
  box,
  dragBy,
  expectList,
  openTasks,
  quickAdd,
  radio,
  row,
  rowAction,
  sheet,
  tabAction,
  TODAY
} from "./tasks.support";

test.use({ timezoneId: "UTC" });

test("acceptance 3: an overdue task moves to Done when it is checked", async ({ page }) => {
  await openTasks(page);
  await expect(text(page, "No tasks yet")).toBeVisible();
  await quickAdd(page, "Return the books");
  await button(page, "Deadline: No date").click();
  await radio(page, "Tuesday, January 5, 2027").click();
  await button(page, "Save").click();
  await expectList(page, "Overdue: Return the books");
  await box(page, "Return the books").click();
  await expectList(page, "Done:");
  await page.reload();
  await button(page, "Done, 1").click();
  await expect(box(page, "Return the books")).toBeChecked();
  await box(page, "Return the books").click();
  await expectList(page, "Overdue: Return the books");
});

test("acceptance 11: with notifications denied, a reminder is saved and labelled", async ({ page, context }) => {
  await context.grantPermissions([]);
  await openTasks(page);
  await quickAdd(page, "Call the bank");
  await page.getByRole("switch", { name: "Reminder" }).click();
  await button(sheet(page, "When is it due?"), "Tomorrow").click();
  await expect(text(page, "Notifications off")).toBeVisible();
  await button(page, "Save").click();
  await expect(row(page, "Call the bank")).toContainText("Notifications off");
  await page.reload();
  await expect(row(page, "Call the bank")).toContainText("Notifications off");
  await row(page, "Call the bank").click();
  await button(page, "Open settings").click();
  await expect(text(page, "Allow it in your browser")).toBeVisible();
});

test("the sections move by themselves at midnight", async ({ page }) => {
  await openTasks(
    page,
    async (add) => {
      await add("A", { dueDate: TODAY });
      await add("B", { dueDate: "2027-01-07" });
    },
    "/tasks",
    "23:59:59"
  );
  await expectList(page, "Today: A; Upcoming: B");
  await page.clock.setFixedTime("2027-01-07T00:00Z");
  await expectList(page, "Overdue: A; Today: B");
});

test("quick add reads a sentence, and a dismissed chip gives its words back", async ({ page }) => {
  await openTasks(page);
  await quickAdd(page, "Pay rent tomorrow 9am !high every month #Home @bills");
  await expect(button(page, /^Remove /)).toHaveCount(6);
  await button(page, "Save").dblclick();
  await expect(row(page, "Pay rent")).toHaveAccessibleName(
    /^Pay rent, Tomorrow, 9:00\sAM, repeats, High priority, Home, @bills$/
  );

  const title = "delete mails up to january 30th";
  await quickAdd(page, title);
  await button(page, "Remove Sat, Jan 30").click();
  await field(page, "Title").press("Enter");
  await row(page, title).click();
  await field(page, "Title").fill(`${title} tomorrow`);
  await button(page, "Back").click();
  await expectList(page, `Upcoming: Pay rent; No date: ${title} tomorrow`);
});

test("a paste of several lines offers a task a line", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openTasks(page);
  await page.evaluate(() => navigator.clipboard.writeText("- Milk tomorrow\n- Eggs\n\n- Bread"));
  await quickAdd(page, "");
  await page.keyboard.press("ControlOrMeta+v");
  await expect(radio(page, "3 tasks, one a line")).toBeChecked();
  await button(page, "Save").click();
  await expectList(page, "Upcoming: Milk; No date: Eggs, Bread");
  await button(page, "Undo").click();
  await expect(text(page, "No tasks yet")).toBeVisible();
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });
  test("quick add puts the day first", async ({ page }) => {
    await openTasks(page);
    await quickAdd(page, "Dentist 3/2/2027");
    await expect(button(page, /^Deadline: Wed,? 3 Feb$/)).toBeVisible();
  });
});

test("bad input and a failed write keep what was typed", async ({ page }) => {
  await openTasks(page, (add) => add("Old"));
  await quickAdd(page, "");
  await button(page, "Save").click();
  await expect(text(page, "Enter a title.")).toBeVisible();
  await field(page, "Title").fill("Unlucky");
  await runSql(
    page,
    "create temp trigger refuse before insert on tasks begin select raise(abort, 'disk is full'); end"
  );
  await button(page, "Save").click();
  await expect(text(page, /out of storage/)).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await runSql(page, "drop trigger refuse");
  await button(page, "Save and add another").click();
  await expect(field(page, "Title")).toHaveValue("");
  await button(page, "Close").click();

  await row(page, "Old").click();
  await field(page, "Title").fill("");
  await field(page, "Notes").fill("Kept all the same");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(row(page, "Old")).toContainText("Kept all the same");
  await expectList(page, "No date: Old, Unlucky");
});

test("a swipe deletes, with undo, and a deleted task can be brought back later", async ({ page }) => {
  await openTasks(page, async (add) => {
    await add("Pack", {}, await add("Trip"));
    await add("Other");
  });
  await dragBy(page, row(page, "Trip"), -60, 0);
  await expectList(page, "No date: Trip, Other");
  await dragBy(page, row(page, "Trip"), -170, 0);
  await expectList(page, "No date: Other");
  await button(page, "Undo").click();
  await row(page, "Trip").click();
  const address = page.url();
  await button(page, "More for this task").click();
  await button(page, "Delete").click();
  await expectList(page, "No date: Other");

  await openApp(page, address);
  await expect(text(page, "This task has been deleted")).toBeVisible();
  await openApp(page, "/tasks");
  await tabAction(page, "Recently deleted");
  await expect(text(page, "30 days left · 1 subtask")).toBeVisible();
  await button(page, "Restore Trip").click();
  await button(page, "Back").click();
  await expect(row(page, "Trip")).toContainText("0/1");
});

test("many tasks are changed at once, and each change can be undone", async ({ page }) => {
  await openTasks(page, async (add) => {
    await add("A", { dueDate: "2027-01-02" });
    await add("B", { dueDate: "2027-01-03", dueTime: "08:00" });
    await add("C", { list: "Work" });
  });
  const start = "Overdue: A, B; No date: C";
  async function undo() {
    await button(page, "Undo").click();
    await expectList(page, start);
    await expect(row(page, "B")).toHaveAccessibleName(/^B, overdue since Sun, Jan 3, 8:00\sAM$/);
  }
  async function withTwo(...steps: string[]) {
    await rowAction(page, "A", "Select");
    await page.getByRole("checkbox", { name: /^Select B/ }).click();
    await expect(text(page, "2 selected")).toBeVisible();
    for (const step of steps) await button(page, step).click();
  }
  const changes = [
    [() => withTwo("Complete"), () => expectList(page, "No date: C; Done:")],
    [() => withTwo("Date", "Tomorrow"), () => expectList(page, "Upcoming: B, A; No date: C")],
    [() => withTwo("List", "Work"), () => expect(row(page, "B")).toContainText("Work")],
    [() => withTwo("Priority", "High"), () => expect(row(page, "B")).toContainText("High")],
    [() => withTwo("Delete"), () => expectList(page, "No date: C")],
    [() => button(page, "Move all to today").click(), () => expectList(page, "Today: A, B; No date: C")],
    [() => rowAction(page, "C", "Tomorrow"), () => expectList(page, "Overdue: A, B; Upcoming: C")],
    [() => rowAction(page, "C", "Duplicate"), () => expectList(page, `${start}, C`)]
  ];
  for (const [change, check] of changes) {
    await change();
    await check();
    await undo();
  }
});

test("tasks are found by words, list, tag and priority, and sorted three ways", async ({ page }) => {
  await openTasks(page, async (add) => {
    await add("Alpha", { dueDate: "2027-01-09", list: "Home", notes: "Ask the café" });
    await add("Beta", { dueDate: "2027-01-08", tags: ["bills"] });
    await add("Gamma", { dueDate: "2027-01-10", priority: "high" });
  });
  async function choose(group: string, option: string) {
    await button(page, "Filter and sort").click();
    await radio(page.getByRole("radiogroup", { name: group }), option).click();
    await button(page, "Done").click();
  }
  await button(page, "Search").click();
  await page.keyboard.type("cafe");
  await expectList(page, "Upcoming: Alpha");
  await page.keyboard.type("teria");
  await button(page, "Show all tasks").click();
  await box(page, "Home").click();
  await expectList(page, "Upcoming: Alpha");
  await box(page, "All").click();
  await choose("Tag", "@bills");
  await expectList(page, "Upcoming: Beta");
  await button(page, "Stop filtering by @bills").click();
  await choose("Priority", "High");
  await expectList(page, "Upcoming: Gamma");
  await button(page, "Stop filtering by High").click();
  await choose("Sort by", "Priority");
  await expectList(page, "Upcoming: Gamma, Beta, Alpha");

  await choose("Sort by", "My order");
  await expectList(page, "Upcoming: Alpha, Beta, Gamma");
  await dragBy(page, button(page, "Options for Alpha").locator("..").getByTestId("drag-handle"), 0, 170);
  await expectList(page, "Upcoming: Beta, Gamma, Alpha");
  await rowAction(page, "Gamma", "Move up");
  await expectList(page, "Upcoming: Gamma, Beta, Alpha");
  await page.reload();
  await expectList(page, "Upcoming: Gamma, Beta, Alpha");
});

test("a long list draws few rows, and scrolls to its end", async ({ page }) => {
  await openTasks(page, async (add) => {
    for (let number = 1; number <= 150; number++) await add(`Task ${number}`);
  });
  await row(page, "Task 1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(box(page, "Task 150")).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(50);
});

test("Home shows today's tasks, ready to tick", async ({ page }) => {
  const fill = async (add) => {
    await add("Late", { dueDate: "2027-01-01" });
    await add("Tickets", { dueDate: TODAY }, await add("Trip"));
  };
  await openTasks(page, fill, "/");
  await expect(row(page, "Tickets")).toHaveAccessibleName("Tickets, part of Trip");
  await box(page, "Tickets").click();
  await button(page, "Nothing due today · 1 overdue from earlier").click();
  await expectList(page, "Overdue: Late; No date: Trip; Done:");
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true });

  test("a sideways swipe deletes, an upward one scrolls, and a hold selects", async ({ page, context }) => {
    await openTasks(page, async (add) => {
      for (let number = 1; number <= 30; number++) await add(`Task ${number}`);
    });
    const screen = await context.newCDPSession(page);
    async function touch(title: string, [right, down]: number[], whileHeld = async () => {}) {
      await row(page, title).click({ trial: true });
      const { x, y, width, height } = await row(page, title).boundingBox();
      const at = (share: number) => [{ x: x + width / 2 + right * share, y: y + height / 2 + down * share }];
      await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
      for (let step = 1; step <= 10 && (right || down); step++) {
        await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step / 10) });
      }
      await whileHeld();
      await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    }
    await touch("Task 1", [175, 0]);
    await expect(button(page, "No date, 29")).toBeVisible();
    await touch("Task 7", [0, -300]);
    await expect(box(page, "Task 2")).not.toBeInViewport();
    await page.reload();
    await touch("Task 3", [0, 0], () => expect(text(page, "1 selected")).toBeVisible());
    await box(page, "Select Task 4").tap();
    await expect(text(page, "2 selected")).toBeVisible();
    await box(page, "Select Task 3").tap();
    await expect(text(page, "1 selected")).toBeVisible();
  });
});

test("what is typed stays while the list behind the sheet arrives", async ({ page }) => {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  await page.context().route("**/wa-sqlite*.wasm", (route) => opened.then(() => route.continue()));
  await page.goto("/tasks");
  await button(page, "New task").click();
  await field(page, "Title").fill("Renew the insurance");
  open();
  await expect(page.getByText("No tasks yet")).toBeAttached();
  await expect(field(page, "Title")).toHaveValue("Renew the insurance");
});
