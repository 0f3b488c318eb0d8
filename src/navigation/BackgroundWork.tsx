/** Jobs that run for as long as the app is open. */
export function BackgroundWork() {
  return null;
}
