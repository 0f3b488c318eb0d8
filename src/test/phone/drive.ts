import { fireEvent, screen } from "@testing-library/react-native";

export const PATIENT = { timeout: 60_000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENT);

/** Looks again before pressing, since a row can be drawn anew while the first look is awaited. */
export async function press(role, name) {
  await find(role, name);
  fireEvent.press(screen.getByRole(role, { name }));
}
