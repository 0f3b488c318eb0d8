const SLICE_MS = 16;

/** Lets the screen draw. */
export function pause() {
  return new Promise<void>((resolve) => setTimeout(resolve, 0));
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
