import { useWindowDimensions } from "react-native";

import { useSettings } from "../useSettings";

const TABLET_WIDTH = 600;

export function useColumns(setting: "notesLayout" | "filesLayout") {
  const layout = useSettings((settings) => settings[setting]);
  const { width } = useWindowDimensions();
  if (layout === "list") return 1;
  return width < TABLET_WIDTH ? 2 : 3;
}
