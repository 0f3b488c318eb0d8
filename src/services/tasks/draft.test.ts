import { expect, test } from "vitest";

import { EMPTY_DRAFT, readDraft, withPicked, withText } from "./draft";
import { BLANK_TASK } from "./taskValues";

/** Each step is typed text, picked fields, or a function of the draft so far. */
function write(steps, presets?) {
  const options = { now: new Date("2027-01-06T10:00"), dayFirst: false, presets };
  const draft = steps.reduce((current, step) => {
    if (typeof step === "function") return step(current, readDraft(current, options));
    return typeof step === "string" ? withText(current, step, options) : withPicked(current, step, options);
  }, EMPTY_DRAFT);
  return readDraft(draft, options);
}

const dismissFirst = (draft, { chips }) => ({ ...draft, dismissed: [chips[0].key] });

test("a sentence fills the fields, with a chip for each part", () => {
  const { tasks, chips } = write(["Pay rent tomorrow 9am !high every month #Home @bills"]);
  expect(chips).toHaveLength(6);
  expect(tasks).toMatchObject([
    {
      title: "Pay rent",
      dueDate: "2027-01-07",
      dueTime: "09:00",
      priority: "high",
      repeatRule: "FREQ=MONTHLY",
      list: "Home",
      tags: ["bills"]
    }
  ]);
});

test.each(["Renovation - 2nd Floor Bath", "paprika", "The 5th Wave", "Exercise 1D", "example task #2254"])(
  "%s is only a title",
  (title) => {
    expect(write([title]).tasks).toEqual([{ ...BLANK_TASK, title }]);
  }
);

test("a dismissed chip gives its words back, also after more typing", () => {
  const title = "delete mails up to january 30th";
  expect(write([title, dismissFirst]).tasks).toEqual([{ ...BLANK_TASK, title }]);
  expect(write([title, dismissFirst, `Now ${title}`]).tasks).toEqual([{ ...BLANK_TASK, title: `Now ${title}` }]);
});

test("of a typed and a picked value, the later wins", () => {
  const picked = { dueDate: "2027-03-01" };
  expect(write(["Call tomorrow", picked, "Call Sam tomorrow"])).toMatchObject({ tasks: [picked], chips: [] });
  expect(write(["Call", picked, "Call tomorrow"]).fields.dueDate).toBe("2027-01-07");
  expect(write(["Call daily 9am", { dueDate: null }]).fields).toMatchObject({
    dueDate: null,
    dueTime: null,
    repeatRule: null
  });
});

test("typed tags join the picked ones", () => {
  expect(write([{ tags: ["home"] }, "Call @b", "Call @bills"]).fields.tags).toEqual(["home", "bills"]);
});

test("a bare time or repeat starts on the day already chosen", () => {
  const chosen = { dueDate: "2027-02-10" };
  expect(write(["Dentist 9am"], chosen).fields).toMatchObject({ ...chosen, dueTime: "09:00" });
  expect(write([chosen, "Dentist 9am"]).fields).toMatchObject(chosen);
  expect(write(["Gym every friday"], chosen).fields.dueDate).toBe("2027-02-12");
  expect(write([chosen, "Gym every friday"]).fields.dueDate).toBe("2027-02-12");
});

test("a paste gives a task a line, or one task with notes", () => {
  const paste = "- Milk tomorrow\r\n\r\n- Eggs !high\n";
  expect(write([paste, { list: "Shop" }]).tasks).toMatchObject([
    { title: "Milk", dueDate: "2027-01-07", priority: "low", list: "Shop" },
    { title: "Eggs", dueDate: null, priority: "high", list: "Shop" }
  ]);
  expect(
    write(["Shop\nMilk\nEggs", { notes: "Cash" }, (draft) => ({ ...draft, oneALine: false })]).tasks
  ).toMatchObject([{ title: "Shop", notes: "Milk\nEggs\n\nCash" }]);
});
