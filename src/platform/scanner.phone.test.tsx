import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { AppState, Image } from "react-native";

import { App } from "../../App";
import { readAll } from "../services/storage/bytes";
import { CameraPreview } from "./camera";
import { pickPhotos, recoverPickedPhotos } from "./gallery";

const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    }
  };
});
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));

// Skia is native. The real engine has its own tests, and runs under these screens in the browser.
jest.mock("./scanEngine", () => {
  const image = async () => ({ bytes: Uint8Array.of(1), extension: "jpg", width: 300, height: 400, bytesInPdf: 1 });
  const engine = {
    warmUp: async () => {},
    takeIn: async (photo, addFile) => ({ sourceUri: await addFile(photo, "jpg"), corners: null, blurred: false }),
    preview: image,
    thumbnail: image,
    finish: image,
    buildPdf: async (_, { pages }) => ({ bytes: Uint8Array.of(2), sheets: pages.length })
  };
  return { loadScanEngine: async () => engine };
});

const SLOW = { timeout: 60_000 };

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

function cachedFile(name, ...bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

/** Nothing is measured under Jest, so this gives every view the size of a phone. */
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout({ nativeEvent, persist() {} })));
}

async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, SLOW));
  await settle();
}

async function arriveAt(name) {
  await screen.findByRole("heading", { name }, SLOW);
  await settle();
  layOut();
  await settle();
}

beforeEach(() => jest.clearAllMocks());

test("a denied camera is asked for once, and starts on return from the settings", async () => {
  const listen = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const onStatus = jest.fn();
  render(<CameraPreview torch onStatus={onStatus} />);
  await settle();
  expect(onStatus).toHaveBeenLastCalledWith({ state: "denied" });
  expect(screen.queryByTestId("camera")).toBeNull();

  await act(() => listen.mock.lastCall[1]("active"));
  expect(screen.getByTestId("camera").props).toMatchObject({ enableTorch: true, ratio: "4:3" });
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByTestId("camera"), "mountError");
  expect(onStatus).toHaveBeenLastCalledWith({ state: "unavailable" });
});

test("the gallery gives photos in the order picked, also after Android restarted the app", async () => {
  const files = [cachedFile("b.heic", 2), cachedFile("a.jpg", 1)];
  const assets = [{ uri: files[0].uri, fileName: "IMG_2.HEIC" }, { uri: files[1].uri }];
  launchImageLibraryAsync.mockResolvedValueOnce({ assets }).mockResolvedValueOnce({ canceled: true, assets: null });
  const photos = await pickPhotos(28);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 28, orderedSelection: true });
  expect(photos.map(({ name }) => name)).toEqual(["IMG_2.HEIC", "Photo 2"]);
  expect(await pickPhotos(1)).toEqual([]);

  getPendingResultAsync.mockResolvedValueOnce({ assets }).mockResolvedValueOnce({ code: "ERR", message: "" });
  const [first] = await recoverPickedPhotos();
  expect([...(await readAll(first))]).toEqual([2]);
  await first.release();
  expect(files[0].exists).toBe(false);
  expect(await recoverPickedPhotos()).toEqual([]);
});

test("two shots go through every screen to a saved scan, and leave nothing in the cache", async () => {
  jest.spyOn(Image, "getSize").mockImplementation((_, success) => success(300, 400));
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const shots = [cachedFile("one.jpg", 1), cachedFile("two.jpg", 2)];
  shots.forEach(({ uri }) => mockTakePicture.mockResolvedValueOnce({ uri }));

  await AsyncStorage.setItem("settings", '{"state":{"readScans":false},"version":1}');
  render(<App />);
  await press("Scan a document");
  await arriveAt("Scan");
  const camera = await screen.findByTestId("camera");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  fireEvent(camera, "cameraReady");
  await press("Take photo");
  await press("Take photo");
  await press("Review 2 pages");
  await arriveAt("Review");
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();

  await press("Crop");
  await arriveAt("Crop");
  await press("Top left corner", "radio");
  await press("Move right");
  await press("Done");
  await press("Reorder pages");
  await arriveAt("Reorder pages");
  await press("Later");
  await screen.findByRole("radio", { name: "Page 2", checked: true });
  await press("Done");
  await press("Save");

  await arriveAt(/^Document /);
  expect(screen.getByText(/^PDF · 2 pages/)).toBeTruthy();
  await press("Zoom in on the page");
  layOut();
  await press("Zoom in");
  expect(shots.map((shot) => shot.exists)).toEqual([false, false]);
});
