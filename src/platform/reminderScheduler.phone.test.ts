import { Platform } from "react-native";

import { system } from "../test/phone/notifications";
import { reminderScheduler } from "./reminderScheduler";

const at = new Date(2030, 4, 17, 17, 5);
const target = { kind: "task", id: "a", dueDate: "2030-05-17" };
const schedule = (followsClock = true) =>
  reminderScheduler.schedule("task:a:0", at, "Rent", { body: "", target, followsClock });

beforeEach(() => {
  system.permission = { granted: true, status: "granted" };
  system.scheduled.clear();
});

test("a reminder follows the wall clock on iOS, and uses its channel on Android", async () => {
  expect(await schedule()).toBe("scheduled");
  const { trigger, content } = system.scheduled.get("task:a:0");
  if (Platform.OS === "ios")
    expect(trigger).toMatchObject({ type: "calendar", year: 2030, month: 5, day: 17, hour: 17, minute: 5 });
  else expect(system.channels.has(trigger.channelId) && trigger.date).toBe(at);
  expect(
    system.categories.get(content.categoryIdentifier).map((action) => action.options.opensAppToForeground)
  ).toEqual([true, true]);
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a snooze is a fixed instant, and replaces what had its id", async () => {
  await schedule();
  await schedule(false);
  expect([...system.scheduled.values()]).toMatchObject([{ trigger: { type: "date", date: at } }]);
  await reminderScheduler.cancel("task:a:0");
  expect(await reminderScheduler.pendingIds()).toEqual([]);
});

test("a denied permission gives 'off' and schedules nothing", async () => {
  system.permission = { granted: false, status: "denied" };
  expect(await schedule()).toBe("off");
  expect(system.scheduled.size).toBe(0);
});

test("the button press that launched the app is reported once", () => {
  const request = { identifier: "task:a:0", content: { data: { target } } };
  const response = { actionIdentifier: "done", notification: { date: 1, request } };
  system.lastResponse = response;
  const listener = jest.fn();
  const stop = reminderScheduler.onResponse(listener);
  system.listeners.forEach((notify) => notify(response));
  stop();
  reminderScheduler.onResponse(listener)();
  expect(listener.mock.calls).toEqual([[{ action: "done", target }]]);
});
