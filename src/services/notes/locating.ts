import type { Position } from "./noteInput";

export type Locator = { requestPermission(): Promise<boolean>; read(): Promise<Position> };

export const FIX_WAIT_SECONDS = 15;

/** The wait starts once permission is given, so time spent reading the prompt is not counted. */
export async function locate(locator: Locator): Promise<Position | "denied" | "unavailable"> {
  if (!(await locator.requestPermission())) return "denied";
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("unavailable"), FIX_WAIT_SECONDS * 1000);
    void locator
      .read()
      .then(resolve, () => resolve("unavailable"))
      .finally(() => clearTimeout(timer));
  });
}
