import { useState } from "react";
import { create } from "zustand";

import type { Core } from "../../services/core";
import type { Task } from "../../services/database/schema";

/** How long a ticked row stays in place, so that the tick is seen and a double tap cannot reach the next row. */
const LINGER_MS = 280;

/** The boxes that were just tapped, and what each now shows. */
const useFreshTicks = create<Record<string, boolean>>(() => ({}));

export function useTicked({ id, status }: Pick<Task, "id" | "status">) {
  return useFreshTicks((ticks) => ticks[id]) ?? status === "done";
}

/** Paints the box first and saves after. If saving fails, the box goes back to what is stored. */
export async function paintTick(core: Core, id: string, ticked: boolean, save: () => Promise<unknown>) {
  if (id in useFreshTicks.getState()) return;
  useFreshTicks.setState({ [id]: ticked });
  const lingered = new Promise((resolve) => setTimeout(resolve, LINGER_MS));
  try {
    await afterPaint();
    await save();
    // Jobs run in turn, so this ends once the screens have read the change.
    await Promise.all([lingered, core.db.read(async () => {})]);
  } finally {
    useFreshTicks.setState(({ [id]: _, ...others }) => others, true);
  }
}

export function afterPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Follows `latest`, but holds still while a tick lingers. */
export function useAfterTicks<T>(latest: T) {
  const [shown, setShown] = useState(latest);
  const holding = useFreshTicks((ticks) => latest !== shown && Object.keys(ticks).length > 0);
  if (!holding && latest !== shown) setShown(latest);
  return holding ? shown : latest;
}
