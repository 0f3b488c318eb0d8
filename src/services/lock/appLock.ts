import { UserError } from "../errors";

/** The phone's own biometrics or passcode. The app keeps no secret that could be forgotten. */
export type DeviceLock = {
  isSetUp(): Promise<boolean>;
  authenticate(): Promise<"passed" | "refused" | "unavailable">;
  hidePreview(hidden: boolean): Promise<void>;
};

// Long enough to pick a photo or answer a permission prompt.
const GRACE_MS = 30_000;

export function locksAfter(awayMs: number) {
  return awayMs > GRACE_MS || awayMs < 0;
}

/** A phone whose passcode has been removed has nothing to ask for, so its owner is let in. */
export async function mayEnter(lock: DeviceLock) {
  return !(await lock.isSetUp()) || (await lock.authenticate()) !== "refused";
}

/** The lock is switched on only once it has been seen to open. */
export async function mayEnable(lock: DeviceLock) {
  if (!(await lock.isSetUp())) throw new UserError("The app lock needs a phone with a passcode or screen lock set up.");
  return (await lock.authenticate()) === "passed";
}
