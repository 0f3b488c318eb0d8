import type { Position } from "./noteInput";

export type Locator = { requestPermission(): Promise<boolean>; read(): Promise<Position> };

const FIX_WAIT_MS = 15_000;

/** The wait starts once permission is given, so time spent reading the prompt is not counted. */
export async function locate(locator: Locator): Promise<Position | "denied" | "unavailable"> {
  if (!(await locator.requestPermission())) return "denied";
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("unavailable"), FIX_WAIT_MS);
    void locator
      .read()
      .then(resolve, () => resolve("unavailable"))
      .finally(() => clearTimeout(timer));
  });
}
