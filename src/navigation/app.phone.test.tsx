import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../App";

test("the app starts, and every tab opens", async () => {
  render(<App />);
  for (const name of ["Notes", "Tasks", "Money", "More"]) {
    fireEvent.press(await screen.findByRole("tab", { name }, { timeout: 60_000 }));
    expect(await screen.findByRole("heading", { name })).toBeTruthy();
  }
});
