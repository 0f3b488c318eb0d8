import { useSyncExternalStore } from "react";
import { Appearance, StyleSheet } from "react-native";

import { colorsFor, type Colors } from "../theme/colors";
import { useSettings } from "./useSettings";

const palettes: Record<string, Colors> = {};
const listeners = new Set<() => void>();

// Every text and icon reads the colours, so they share one subscription to the system and the settings.
let current = chosenColors();
Appearance.addChangeListener(refresh);
useSettings.subscribe(refresh);

export function useColors() {
  return useSyncExternalStore(subscribe, snapshot);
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

function chosenColors() {
  const { theme, accent } = useSettings.getState();
  const system = Appearance.getColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? system : theme;
  return (palettes[`${scheme} ${accent}`] ??= colorsFor(scheme, accent));
}

function refresh() {
  if (current === chosenColors()) return;
  current = chosenColors();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function snapshot() {
  return current;
}
