// expo-location's browser version waits for a fix before it reports permission, and accepts a position of any age.
import type { Locator } from "../services/notes/locating";

export const locator: Locator = {
  // A browser asks only when a position is wanted. Its time-out starts after the answer.
  requestPermission: () =>
    currentPosition({ timeout: 1 }).then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED
    ),
  async read() {
    const { coords } = await currentPosition({ enableHighAccuracy: true, maximumAge: 10_000 });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  }
};

function currentPosition(options: PositionOptions) {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options)
  );
}
