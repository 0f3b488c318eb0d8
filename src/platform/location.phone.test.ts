import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { locate } from "../services/notes/locating";
import { locator } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}));

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReset();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test("a fix gives latitude, longitude and accuracy, and nothing more", async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: -0.12, accuracy: 8, speed: 1 } });
  expect(await locate(locator)).toEqual({ lat: 51.5, lng: -0.12, accuracyM: 8 });
});

test("without permission no position is read", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await locate(locator)).toBe("denied");
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("location switched off, or no fix in 15 seconds, is unavailable", async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error("Location services are disabled"));
  expect(await locate(locator)).toBe("unavailable");
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const waiting = locate(locator);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await waiting).toBe("unavailable");
});
