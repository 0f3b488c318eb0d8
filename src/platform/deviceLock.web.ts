import type { DeviceLock } from "../services/lock/appLock";

/** A browser gives a page no access to the device's screen lock. */
export const deviceLock: DeviceLock = {
  isSetUp: async () => false,
  authenticate: async () => "unavailable",
  hidePreview: async () => {}
};
