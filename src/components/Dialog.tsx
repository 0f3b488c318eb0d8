import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius, shadow, space } from "../theme/metrics";
import { KeyboardAvoidingView } from "./keyboard";
import { Inline } from "./Layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; buttons: ReactNode; onClose(): void }>;

/** Most callers want `confirm` or `askForText` from hooks/feedback instead. */
export function Dialog({ title, buttons, onClose, children }: Props) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.box}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            {children}
            <Inline wrap style={styles.buttons}>
              {buttons}
            </Inline>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  box: {
    width: "90%",
    maxWidth: 420,
    maxHeight: "85%",
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.floating
  },
  content: { gap: space.md, padding: space.xl },
  title: { fontSize: 20, lineHeight: 26 },
  buttons: { justifyContent: "flex-end", paddingTop: space.sm }
}));
