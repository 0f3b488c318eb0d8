import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "../services/lock/appLock";

const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate() {
    const result = await authenticateAsync({ promptMessage: "Unlock Notes Tasks Expense" });
    if (result.success) return "passed";
    return ["not_enrolled", "passcode_not_set"].includes(result.error) ? "unavailable" : "refused";
  },
  async hidePreview(hidden) {
    // Android blanks the preview only by forbidding screenshots too.
    if (Platform.OS === "android") await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    else await (hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
  }
};
