import { act, render, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Keyboard, Modal, Platform, TextInput } from "react-native";

import { pickFiles } from "../platform/filePicker";
import { pickPhotos } from "../platform/gallery";
import { shareFile } from "../platform/sharing";
import { Field } from "./Field";
import { KeyboardAvoidingView } from "./keyboard";
import { Sheet } from "./Sheet";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-keyboard-controller", () => ({ KeyboardAvoidingView: ({ children }) => children }));

const isIos = Platform.OS === "ios";

function show() {
  render(
    <Sheet title="New list" onClose={() => {}}>
      <Field label="Name" autoFocus value="" onChange={() => {}} />
    </Sheet>
  );
}

afterEach(() => jest.useRealTimers());

test("a sheet is a window on Android, kept above the keyboard, and presents no view controller on iOS", () => {
  show();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isIos ? 0 : 1);
  expect(screen.UNSAFE_queryAllByType(KeyboardAvoidingView)).toHaveLength(isIos ? 0 : 1);
});

test("a sheet puts away the keyboard beneath it, and its first field takes the focus once it is up", () => {
  jest.useFakeTimers();
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
  show();
  expect(dismiss).toHaveBeenCalled();
  expect(focus).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(500));
  expect(focus).toHaveBeenCalledTimes(1);
});

test.each([
  ["file picker", getDocumentAsync, () => pickFiles({ multiple: false })],
  ["gallery", launchImageLibraryAsync, () => pickPhotos(1)],
  [
    "share sheet",
    shareAsync,
    () => shareFile({ name: "a", mime: "text/csv", extension: "csv", bytes: Uint8Array.of(1) })
  ]
])("on iOS a sheet makes way for the %s, and comes back even if that fails", async (_, native, open) => {
  let fail;
  native.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  show();
  await act(async () => void open().catch(() => {}));
  expect(screen.queryAllByText("New list")).toHaveLength(isIos ? 0 : 1);
  await act(async () => fail(new Error("Refused")));
  expect(screen.getByText("New list")).toBeVisible();
});
