const SLICE_MS = 16;

// Browsers hold a chain of timers back by 4 ms each, and by a second in a background tab.
const { scheduler } = globalThis as { scheduler?: { postTask(task: () => void): unknown } };

/** Lets the screen draw. */
export function pause() {
  return new Promise<void>((resolve) => (scheduler ? scheduler.postTask(resolve) : setTimeout(resolve, 0)));
}

/** For long loops: `await breathe()` often, and it pauses only once the thread has been held for a frame. */
export function createPacer() {
  let sliceStart = performance.now();
  return async function breathe() {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await pause();
    sliceStart = performance.now();
  };
}
