import { create } from "zustand";

/** Whether a picker or share sheet is up. On iOS the app's own sheets would be drawn above it. */
export const useSystemSheet = create(() => ({ showing: false }));

export async function inSystemSheet<T>(show: () => Promise<T>) {
  useSystemSheet.setState({ showing: true });
  try {
    return await show();
  } finally {
    useSystemSheet.setState({ showing: false });
  }
}
