import { readerOn } from "../services/recognition/reader";
import { storedBlob } from "./fileStore.web";
import { READER_SCRIPT, startWorker } from "./recognitionThread";

export function openPageReader() {
  return readerOn((onMessage) => {
    const script = new URL(`/${READER_SCRIPT}`, location.href);
    const worker = startWorker(`importScripts(${JSON.stringify(script)}); runReader();`, onMessage);
    return {
      async send(imageUri) {
        const image = await storedBlob(imageUri);
        if (!image) throw new Error("The page's image is missing.");
        worker.send(image);
      },
      close: worker.close
    };
  });
}

/** A browser needs no web view. */
export function ReaderSurface() {
  return null;
}
