import { useState } from "react";

/** Counts the shots that are not yet pages of the draft, so that each has its place in the strip from the tap on. */
export function useAwaitedPages(pageCount: number) {
  const [{ shots, total }, setAwaited] = useState({ shots: 0, total: 0 });

  async function awaitPage(arrival: Promise<unknown>) {
    setAwaited((before) => ({ shots: before.shots + 1, total: (before.shots > 0 ? before.total : pageCount) + 1 }));
    await arrival.finally(() => setAwaited((before) => ({ ...before, shots: before.shots - 1 })));
  }

  return { awaited: Math.max(0, Math.min(shots, total - pageCount)), awaitPage };
}
