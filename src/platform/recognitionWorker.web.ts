// The thread that reads. scripts/generate/recognition.mjs bundles it with the runtime and the models into one script.
import { openNetworks } from "../services/recognition/engine/networks";
import { readPage } from "../services/recognition/engine/readPage";
import type { ReaderMessage } from "../services/recognition/reader";

/** The three files are gzipped, in base64: a web view on iOS can load local scripts, but cannot fetch local files. */
declare const PACKED: { runtime: string; detector: string; recogniser: string; alphabet: string[] };

const report = (message: ReaderMessage) => postMessage(message);
let opening: ReturnType<typeof open> | undefined;

/** A page's image comes as a file, or in base64 when it has crossed from the phone's own JavaScript. */
onmessage = async ({ data }: MessageEvent<Blob | string>) => {
  try {
    const networks = await (opening ??= open());
    report({ done: 0 });
    const pixels = await decode(typeof data === "string" ? blobOf(data) : data);
    report({ lines: await readPage(networks, pixels, (done) => report({ done })) });
  } catch (error) {
    report({ error: String(error) });
  }
};

async function open() {
  const unpack = async (base64: string) => {
    const stream = blobOf(base64).stream().pipeThrough(new DecompressionStream("gzip"));
    return new Uint8Array(await new Response(stream).arrayBuffer());
  };
  return openNetworks({
    runtime: await unpack(PACKED.runtime),
    detector: await unpack(PACKED.detector),
    recogniser: await unpack(PACKED.recogniser),
    alphabet: PACKED.alphabet
  });
}

async function decode(image: Blob) {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("There is no memory for the page.");
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer), width, height };
}

function blobOf(base64: string) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return new Blob([bytes]);
}
