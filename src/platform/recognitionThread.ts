// For a browser or a web view.
import type { ReaderMessage } from "../services/recognition/reader";

/** In `public/`. It defines the function `runReader`, whose body is the whole worker. */
export const READER_SCRIPT = "generated/recognition/reader.js";

/** From a Blob, because a page opened from a file may not start a worker from another file. */
export function startWorker(source: string, onMessage: (message: ReaderMessage) => void) {
  const url = URL.createObjectURL(new Blob([source], { type: "text/javascript" }));
  const worker = new Worker(url);
  worker.onmessage = ({ data }) => onMessage(data);
  worker.onerror = (event) => {
    event.preventDefault();
    onMessage({ error: event.message || "The reader did not start." });
  };
  return {
    send: (image: Blob | string) => worker.postMessage(image),
    close() {
      worker.terminate();
      URL.revokeObjectURL(url);
    }
  };
}
