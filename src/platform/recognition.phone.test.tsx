import { act, render, screen } from "@testing-library/react-native";

import { fileStore } from "./fileStore";
import { openPageReader, ReaderSurface } from "./recognition";

// The page inside the web view is tested in Chromium. Here its props are called as that page would call them.
jest.mock("./recognitionView", () => ({ __esModule: true, default: "WebView" }));

const views = () => screen.UNSAFE_queryAllByType("WebView");

async function openOn(path) {
  const sink = await fileStore.create(path);
  await sink.write(Uint8Array.from([1, 2, 3]));
  await sink.close();
  render(<ReaderSurface />);
  expect(views()).toHaveLength(0);
  let reader;
  act(() => void (reader = openPageReader()));
  return { reader, view: views()[0].props };
}

test("pages cross to the web view whichever side is ready first, and closing removes the view", async () => {
  const { reader, view } = await openOn("files/page.jpg");
  const onProgress = jest.fn();
  const first = reader.read("files/page.jpg", onProgress);
  expect(await view.nextImage()).toBe("AQID");
  const asked = view.nextImage();
  await view.report({ done: 0.5 });
  await view.report({ lines: [{ text: "Tea" }] });
  expect([await first, onProgress.mock.calls]).toEqual([[{ text: "Tea" }], [[0.5]]]);

  const second = reader.read("files/page.jpg", onProgress);
  expect(await asked).toBe("AQID");
  act(() => reader.close());
  await expect(second).rejects.toThrow("closed");
  expect(views()).toHaveLength(0);
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])("%s fails the page in hand", async (event) => {
  const { reader, view } = await openOn(`files/${event}.jpg`);
  const reading = reader.read(`files/${event}.jpg`, () => {});
  view.dom[event]();
  await expect(reading).rejects.toThrow("The system closed the reader.");
  act(() => reader.close());
});
