import type { ComponentProps } from "react";
import { Platform, StyleSheet, type TextInputProps, type TextStyle } from "react-native";

import { Field } from "../Field";

type Props = Omit<ComponentProps<typeof Field>, "onSubmitEditing"> & {
  /** Makes Enter call this instead of starting a new line. The field keeps the focus. */
  onEnter?(): unknown;
};

/** Starts one line high and grows with its text. Unlike a one-line field, it keeps the line breaks of a paste. */
export function GrowingField({ onEnter, style, ...props }: Props) {
  return (
    <Field multiline {...(onEnter && enterProps(onEnter))} {...props} style={[styles.field, fitsContent, style]} />
  );
}

function enterProps(
  onEnter: () => unknown
): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing" | "onKeyPress"> {
  if (Platform.OS !== "web") return { enterKeyHint: "done", submitBehavior: "submit", onSubmitEditing: onEnter };
  // In a browser a multi-line field submits only by losing the focus.
  return {
    enterKeyHint: "done",
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== "Enter" || shiftKey || isComposing) return;
      event.preventDefault();
      onEnter();
    }
  };
}

const fitsContent = Platform.OS === "web" && ({ fieldSizing: "content" } as TextStyle);

const styles = StyleSheet.create({ field: { minHeight: 48, maxHeight: 280, lineHeight: 24 } });
