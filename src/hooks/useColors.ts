import { StyleSheet, useColorScheme } from "react-native";

import { colorsFor, type Colors } from "../theme/colors";
import { useSettings } from "./useSettings";

const palettes: Record<string, Colors> = {};

export function useColors() {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return useSettings(({ theme, accent }) => {
    const scheme = theme === "system" ? system : theme;
    return (palettes[`${scheme} ${accent}`] ??= colorsFor(scheme, accent));
  });
}

/** Gives a hook for a style sheet that follows the theme. The sheet is built once for each theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (colors: Colors) => Sheet) {
  const sheets = new Map<Colors, Sheet>();
  function sheetFor(colors: Colors) {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useColors());
  };
}
