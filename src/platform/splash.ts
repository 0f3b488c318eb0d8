import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Call it before the first render, or a blank screen shows while the data opens. */
export function holdSplash() {
  void preventAutoHideAsync();
}

export function hideSplash() {
  hide();
}
