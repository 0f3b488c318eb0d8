import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { App } from "../../../App";
import { PATIENT, press } from "../../test/phone/drive";
import { system } from "../../test/phone/notifications";

const scheduledTitles = () => [...system.scheduled.values()].map(({ content }) => content.title);
const expectScheduled = (titles) => waitFor(() => expect(scheduledTitles()).toEqual(titles), PATIENT);

test("a task is added with a reminder, renamed and ticked, and its notification follows", async () => {
  render(<App />);
  await press("tab", "Tasks");
  await press("button", "New task");
  fireEvent.changeText(screen.getByLabelText("Title"), "Pay rent in 3 days !high");
  await press("switch", "Reminder");
  fireEvent(screen.getByLabelText("Title"), "submitEditing");
  await expectScheduled(["Pay rent"]);

  await press("button", /^Pay rent, .*has a reminder, High priority$/);
  fireEvent.changeText(await screen.findByDisplayValue("Pay rent", {}, PATIENT), "Pay the rent");
  await expectScheduled(["Pay the rent"]);

  await press("checkbox", "Done");
  await expectScheduled([]);
});
