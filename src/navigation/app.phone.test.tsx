import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { hide } from "expo-splash-screen";

import { App } from "../../App";
import { find, PATIENT, press } from "../test/phone/drive";
import { system } from "../test/phone/notifications";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

test("the app starts, and every tab and module opens", async () => {
  render(<App />);
  expect(hide).not.toHaveBeenCalled();
  for (const name of ["Notes", "Tasks", "Money", "More"]) {
    await press("tab", name);
    expect(await find("heading", name)).toBeTruthy();
  }
  for (const name of ["Mood", "Diary", "Files", "Invoices", "Settings"]) {
    await press("button", new RegExp(`^${name}`));
    expect(await find("heading", name)).toBeTruthy();
    await press("button", "Back");
  }
  expect(hide).toHaveBeenCalled();
});

test("a typed task is stored, rings through the system, and is ticked from its notification", async () => {
  render(<App />);
  await press("tab", "Tasks");
  await press("button", "New task");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Pay rent tomorrow 9am");
  const reminder = await find("switch", /Remind/);
  if (!reminder.props.accessibilityState.checked) fireEvent.press(reminder);
  await press("button", "Save");
  await waitFor(
    () => expect([...system.scheduled.values()]).toMatchObject([{ content: { title: "Pay rent" } }]),
    PATIENT
  );

  const [request] = system.scheduled.values();
  await act(async () =>
    system.listeners.forEach((notify) => notify({ actionIdentifier: "done", notification: { request } }))
  );
  expect(await screen.findByText("Marked as done.", {}, PATIENT)).toBeTruthy();
  await waitFor(() => expect(system.scheduled.size).toBe(0), PATIENT);
});
