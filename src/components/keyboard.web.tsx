// A browser keeps the focused field in view by itself.
import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as KeyboardProvider, Fragment as SheetKeyboardRoom } from "react";
export { KeyboardAvoidingView, TextInput as KeyboardInput } from "react-native";

/** Focusable, so that a page of plain text can be scrolled with the keys. */
export function KeyboardAwareScrollView(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
