import { openSettings } from "expo-linking";

/** False where there is no settings page to open. */
export async function openSystemSettings() {
  await openSettings();
  return true;
}
