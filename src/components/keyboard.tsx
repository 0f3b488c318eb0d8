import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type Ref
} from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from "react-native-keyboard-controller";

// Android shows no keyboard for a field that takes the focus before its window has it.
const FOCUS_AFTER_MS = 200;

const LiftsSheet = createContext(false);

/**
 * Keeps the sheet inside it above the keyboard. On iOS the sheet lifts itself for its own kind of input. On Android
 * it would go by events from the screen's window, and the keyboard belongs to the sheet's.
 */
export function SheetKeyboardRoom({ children }: PropsWithChildren) {
  if (Platform.OS === "ios") return <LiftsSheet value>{children}</LiftsSheet>;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.room}>
      <View style={styles.room}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function KeyboardInput({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const input = useRef<TextInput>(null);
  const [focusesFirst] = useState(autoFocus);
  useImperativeHandle(ref, () => input.current!, []);

  useEffect(() => {
    if (!focusesFirst) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [focusesFirst]);

  const Base = useContext(LiftsSheet) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return <Base {...props} ref={input} />;
}

const styles = StyleSheet.create({ room: { flex: 1, pointerEvents: "box-none" } });
