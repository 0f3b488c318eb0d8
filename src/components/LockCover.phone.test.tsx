import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import { setAppLock, whenUnlocked } from "../hooks/useAppLock";
import { useSettings } from "../hooks/useSettings";
import { Dialog } from "./Dialog";
import { LockCover } from "./LockCover";
import { Text } from "./Text";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn()
}));
jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn()
}));

const REFUSED = { success: false, error: "user_cancel" };

beforeEach(async () => {
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue({ success: true });
  await setAppLock(true);
});

function show() {
  render(
    <LockCover>
      <Text>Diary</Text>
      <Dialog title="Secret" onClose={() => {}} buttons={null} />
    </LockCover>
  );
}

async function leaveFor(ms) {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  const now = Date.now();
  await act(async () => listener("background"));
  const clock = jest.spyOn(Date, "now").mockReturnValue(now + ms);
  await act(async () => listener("active"));
  clock.mockRestore();
}

test("time away hides the screens, open dialogs and notification links until the owner is back", async () => {
  show();
  expect(Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
  authenticateAsync.mockResolvedValue(REFUSED);
  await leaveFor(5000);
  expect(screen.queryByText("Locked")).toBeNull();

  await leaveFor(60_000);
  const followLink = jest.fn();
  await act(async () => void whenUnlocked().then(followLink));
  expect(screen.queryByText("Diary")).toBeNull();
  expect(screen.queryByText("Secret")).toBeNull();
  expect(followLink).not.toHaveBeenCalled();

  authenticateAsync.mockResolvedValue({ success: true });
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Unlock" })));
  expect(screen.getByText("Secret")).toBeTruthy();
  expect(followLink).toHaveBeenCalled();
});

test("on iOS an open dialog is left out of the app switcher's picture", async () => {
  show();
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => listener("inactive"));
  // Android forbids the picture for every window.
  if (Platform.OS === "ios") expect(screen.getByText("Secret", { includeHiddenElements: true })).not.toBeVisible();
  await act(async () => listener("active"));
  expect(screen.getByText("Secret")).toBeVisible();
});

test("a phone whose passcode was removed lets its owner in", async () => {
  show();
  getEnrolledLevelAsync.mockResolvedValue(0);
  authenticateAsync.mockResolvedValue({ success: false, error: "not_enrolled" });
  await leaveFor(60_000);
  expect(screen.queryByText("Locked")).toBeNull();
});

test("the lock changes only after the phone has accepted its owner", async () => {
  authenticateAsync.mockResolvedValueOnce(REFUSED);
  await setAppLock(false);
  expect(useSettings.getState().appLock).toBe(true);
  await setAppLock(false);
  getEnrolledLevelAsync.mockResolvedValue(0);
  await expect(setAppLock(true)).rejects.toThrow(/passcode/);
  expect(useSettings.getState().appLock).toBe(false);
});
