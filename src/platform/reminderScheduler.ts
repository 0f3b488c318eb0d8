import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { SNOOZE_MINUTES, type ReminderScheduler, type ReminderTarget } from "../services/reminders/scheduler";

const CHANNEL = "reminders";
const TASK_CATEGORY = "task";

let preparing: Promise<void> | undefined;

export const reminderScheduler: ReminderScheduler = {
  async schedule(id, at, title, { body, target, followsClock }) {
    await prepare();
    if ((await reminderScheduler.permission()) !== "granted") return "off";
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { target },
        ...(target.kind === "task" && { categoryIdentifier: TASK_CATEGORY })
      },
      trigger: triggerFor(at, followsClock)
    });
    return "scheduled";
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await prepare();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async shown() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.map(({ request }) => ({ id: request.identifier, target: targetOf(request) }));
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onResponse(listener) {
    let previous = "";
    function report({ actionIdentifier, notification: { request, date } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both ways.
      const key = `${request.identifier} ${date} ${actionIdentifier}`;
      if (key === previous) return;
      previous = key;
      // Android leaves a notification up after one of its buttons is pressed.
      void Notifications.dismissNotificationAsync(request.identifier);
      const action = actionIdentifier === "done" || actionIdentifier === "snooze" ? actionIdentifier : "open";
      listener({ action, target: targetOf(request) });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) report(launching);
    return () => subscription.remove();
  }
};

function prepare() {
  return (preparing ??= (async () => {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false
      })
    });
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: "Reminders",
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE
      });
    }
    // A button that does not open the app does nothing once the app has been killed.
    const options = { opensAppToForeground: true };
    await Notifications.setNotificationCategoryAsync(TASK_CATEGORY, [
      { identifier: "done", buttonTitle: "Done", options },
      { identifier: "snooze", buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options }
    ]);
  })());
}

/** Only iOS has a trigger that follows the wall clock into another time zone. */
function triggerFor(at: Date, followsClock: boolean): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== "ios" || !followsClock) return { type: DATE, date: at, channelId: CHANNEL };
  return {
    type: CALENDAR,
    year: at.getFullYear(),
    month: at.getMonth() + 1,
    day: at.getDate(),
    hour: at.getHours(),
    minute: at.getMinutes(),
    second: at.getSeconds()
  };
}

function permissionOf({ granted, status }: Notifications.NotificationPermissionsStatus) {
  if (granted) return "granted";
  return status === "denied" ? "denied" : "unasked";
}

function targetOf({ content }: Notifications.NotificationRequest) {
  return (content.data?.target as ReminderTarget | undefined) ?? { kind: "tasks" as const };
}
