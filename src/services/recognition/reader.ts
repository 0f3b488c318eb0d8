import type { ReadLine } from "./rows";

/** Reads stored images, one at a time. It holds hundreds of megabytes until it is closed. */
export type PageReader = {
  read(imageUri: string, onProgress: (done: number) => void): Promise<ReadLine[]>;
  close(): void;
};

/** What a reader on another thread says about the page in hand. */
export type ReaderMessage = { done: number } | { lines: ReadLine[] } | { error: string };

/** The other thread, which answers through the `onMessage` that it was opened with. */
export type ReaderThread = { send(imageUri: string): Promise<void>; close(): void };

/** A reader reports after each line, so this much silence means that it has hung. */
const SILENT_SECONDS = 90;

export function readerOn(open: (onMessage: (message: ReaderMessage) => void) => ReaderThread): PageReader {
  let listen: ((message: ReaderMessage) => void) | undefined;
  let broken: string | undefined;
  const thread = open((message) => {
    if ("error" in message) broken = message.error;
    listen?.(message);
  });

  function read(imageUri: string, onProgress: (done: number) => void) {
    return new Promise<ReadLine[]>((resolve, reject) => {
      if (broken) throw new Error(broken);
      let silent = 0;
      // Ticks, not the clock: time that the app spends suspended is no sign of a hang.
      const watchdog = setInterval(() => ++silent >= SILENT_SECONDS && hear({ error: "The reader hung." }), 1000);
      function hear(message: ReaderMessage) {
        silent = 0;
        if ("done" in message) return onProgress(message.done);
        clearInterval(watchdog);
        listen = undefined;
        if ("lines" in message) resolve(message.lines);
        else reject(new Error(message.error));
      }
      listen = hear;
      thread.send(imageUri).catch((error: unknown) => hear({ error: String(error) }));
    });
  }

  return {
    read,
    close() {
      listen?.({ error: "The reader was closed." });
      thread.close();
    }
  };
}
