import { UserError } from "../../errors";
import { createPacer } from "../../pacing";
import { readStored } from "../../storage/bytes";
import type { FileStore } from "../../storage/fileStore";
import type { Breathe, ImagingDevice } from "./device";
import { photoOf, type Photo } from "./photo";

export type Bench = {
  breathe: Breathe;
  open(files: FileStore, path: string): Promise<Photo>;
  /** Frees the photo at hand, and keeps the one given in its place as the content of `path`. */
  hold(next: { path: string; photo: Photo } | null): void;
};

const IDLE_MS = 5000;

/** Runs jobs one at a time and keeps only the last photo decoded, so memory does not grow with the pages. */
export function createLane(device: ImagingDevice) {
  let held: { path: string; photo: Photo } | null = null;
  let last: Promise<unknown> = Promise.resolve();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const hold: Bench["hold"] = (next) => {
    held?.photo.close();
    held = next;
  };

  async function open(files: FileStore, path: string) {
    if (held?.path === path) return held.photo;
    hold(null);
    const picture = await device.decode(await readStored(files, path));
    if (!picture) throw new UserError("This page's image is damaged and can't be read.");
    const photo = photoOf(device, picture);
    hold({ path, photo });
    return photo;
  }

  return function run<T>(job: (bench: Bench) => Promise<T>, signal?: AbortSignal) {
    const result = last.then(async () => {
      clearTimeout(idleTimer);
      try {
        const breathe = cancellablePacer(signal);
        await breathe();
        return await job({ breathe, open, hold });
      } finally {
        idleTimer = setTimeout(() => hold(null), IDLE_MS);
        // In Node the timer must not keep a finished program running.
        (idleTimer as { unref?(): void }).unref?.();
      }
    });
    last = result.catch(() => {});
    return result;
  };
}

export function cancellablePacer(signal?: AbortSignal): Breathe {
  const breathe = createPacer();
  return async () => {
    await breathe();
    if (signal?.aborted) throw new Error("Cancelled.");
  };
}
