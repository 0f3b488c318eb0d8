import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import app from "../../app.json";

const ANDROID_12 = 31;

/** Android 12 and later may ring up to an hour late unless the user allows exact alarms. No call reads the choice. */
export const asksForExactAlarms = Platform.OS === "android" && Platform.Version >= ANDROID_12;

export async function openExactAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${app.expo.android.package}`
  });
}
