import { UserError } from "../services/errors";

// Long enough for the page being replaced by a reload to let go.
const WAIT_MS = 2000;

/** The browser's database serves one tab at a time. The claim lasts until this tab closes. */
export function claimStorage() {
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request("organizer-storage", { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        void navigator.storage.persist();
        return new Promise(() => {});
      })
      .catch(() => reject(new UserError("The app is already open in another tab. Close that tab, then try again.")));
  });
}
