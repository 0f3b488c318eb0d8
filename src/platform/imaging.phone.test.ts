import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { readStored } from "../services/storage/bytes";
import { withNewFiles } from "../services/storage/newFiles";
import { nodeSkia } from "../test/nodeSkia";
import { pagePhoto } from "../test/pagePhoto";
import { pickedFromUri } from "./filePicker";
import { startScanEngine } from "./imaging";
import { openDeviceCore } from "./openDeviceCore";

const mockSkia = {};
const mockWorklets = new Set();

jest.mock("@shopify/react-native-skia", () => ({
  get Skia() {
    return mockSkia;
  }
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));
// Like the real runtime, this has only a worklet's compiled text, and nothing of the module around it.
jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: () => ({}),
  async runOnRuntimeAsync(_runtime, worklet, ...args) {
    mockWorklets.add(worklet.name);
    return (0, eval)(`(${worklet.__initData.code})`)(...args);
  }
}));

beforeAll(async () => {
  // The WebAssembly build, which stands in for the native one, asks for more than Expo's decoder reads.
  const expoDecoder = TextDecoder;
  globalThis.TextDecoder = require("node:util").TextDecoder;
  Object.assign(mockSkia, await nodeSkia());
  globalThis.TextDecoder = expoDecoder;
});

function inCache(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(bytes);
  return file;
}

function systemDecoder(saveAsync) {
  const image = { saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test("a HEIC goes through the system's decoder to a PDF, and leaves nothing in the cache", async () => {
  const [core, engine] = [openDeviceCore(), await startScanEngine()];
  const heic = inCache("IMG_1.HEIC", new Uint8Array(100));
  const converted = inCache("converted.jpg", (await pagePhoto({ width: 300, height: 400, lines: [] })).bytes);
  const { context, image } = systemDecoder(async () => ({ uri: converted.uri }));

  await withNewFiles(core, async (addFile) => {
    const taken = await engine.takeIn(pickedFromUri(heic.uri, "IMG_1.HEIC"), addFile);
    expect(taken).toMatchObject({ width: 300, height: 400 });
    expect([...(await readStored(core.files, taken.sourceUri)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
    const page = await engine.finish(core.files, { ...taken, quarterTurns: 0, filter: "bw", docType: "note" }, "small");
    const pages = [{ imageUri: await addFile(page.bytes, page.extension) }];
    const pdf = await engine.buildPdf(core.files, { pages, docType: "note", paper: "a4" });
    expect(String.fromCharCode(...pdf.bytes.subarray(0, 5))).toBe("%PDF-");
  });

  expect([heic.exists, converted.exists]).toEqual([false, false]);
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
  expect([...mockWorklets].sort()).toEqual(["drawOnWhite", "encodeImage"]);
});

test("what the system cannot decode either is refused by name", async () => {
  const file = inCache("broken.heic", new Uint8Array(100));
  systemDecoder(() => Promise.reject(new Error("Could not load the image")));
  const taking = (await startScanEngine()).takeIn(pickedFromUri(file.uri, "broken.heic"), jest.fn());
  await expect(taking).rejects.toThrow(/broken\.heic.*couldn't be read/);
  expect(file.exists).toBe(false);
});
