import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import type { Locator } from "../services/notes/locating";

export const locator: Locator = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async read() {
    // Android's dialog would ask the user to turn on Google's network location.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  }
};
