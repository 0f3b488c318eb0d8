import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { FilePreview } from "../components/files/FilePreview";
import { getFile } from "../services/files/fileQueries";
import { importFiles } from "../services/files/importFiles";
import { readStored } from "../services/storage/bytes";
import { pickedFile } from "../test/pickedFile";
import { storedFile } from "./fileStore";
import { openDeviceCore } from "./openDeviceCore";
import { shrinkPicture } from "./thumbnail";

jest.mock("expo-audio", () => require("../test/phone/audio"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg", PNG: "png" } }));
jest.mock("@expo/dom-webview", () => ({ WebView: require("react-native").View }));

const WAIT = { timeout: 20_000 };

jest.spyOn(File.prototype, "contentUri", "get").mockImplementation(function () {
  return this.uri.replace("file:", "content:");
});

beforeEach(() => jest.clearAllMocks());

async function imported(name, mime) {
  const core = openDeviceCore();
  const { ids } = await importFiles(core, [pickedFile(name, "bytes", mime)], { folderId: null, shrink: shrinkPicture });
  return { core, file: await getFile(core, ids[0]) };
}

async function tapOpen() {
  fireEvent.press(await screen.findByText("Open", {}, WAIT));
}

test("a PDF opens inside the app on iOS, and in a PDF app on Android", async () => {
  const { file } = await imported("Lease.pdf", "application/pdf");
  render(<FilePreview file={file} />);
  if (Platform.OS === "ios") {
    expect((await screen.findByLabelText("Lease.pdf", {}, WAIT)).props.source.uri).toBe(storedFile(file.uri).uri);
  } else {
    await tapOpen();
    const intent = { data: expect.stringMatching(/^content:.*Lease\.pdf$/), type: "application/pdf", flags: 1 };
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", intent), WAIT);
  }
});

test("a file that no app opens goes to the share sheet", async () => {
  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  render(<FilePreview file={(await imported("Plan.xyz")).file} />);
  await tapOpen();
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/Plan\.xyz$/), WAIT);
});

test("a picture is shown whole, and its thumbnail leaves no copy in the cache", async () => {
  const copy = new File(Paths.cache, "small.jpg");
  const image = { release() {}, saveAsync: async () => (copy.write("small"), { uri: copy.uri }) };
  const context = { release() {}, resize: () => context, renderAsync: async () => image };
  ImageManipulator.manipulate = () => context;
  const { core, file } = await imported("Passport.jpg", "image/jpeg");
  expect(Buffer.from(await readStored(core.files, file.thumbnailUri)).toString()).toBe("small");
  expect(copy.exists).toBe(false);
  render(<FilePreview file={file} />);
  expect((await screen.findByLabelText("Passport.jpg", {}, WAIT)).props.source.uri).toBe(storedFile(file.uri).uri);
});

test("audio gets a player, and a missing file a message", async () => {
  const { file } = await imported("Song.mp3", "audio/mpeg");
  render(<FilePreview file={file} />);
  await screen.findByText("Play", {}, WAIT);
  storedFile(file.uri).delete();
  render(<FilePreview file={file} />);
  await screen.findByText("This file is missing from the device", {}, WAIT);
});
