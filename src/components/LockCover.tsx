import { useEffect, type PropsWithChildren } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { attempt } from "../hooks/feedback";
import { unlock, useIsLocked, useRelocking } from "../hooks/useAppLock";
import { themedStyles } from "../hooks/useColors";
import { EmptyState } from "./EmptyState";

/** The screens stay mounted under the cover, so nothing typed is lost and links wait behind it. */
export function LockCover({ children }: PropsWithChildren) {
  const styles = useStyles();
  const locked = useIsLocked();
  useRelocking();

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    void attempt(unlock);
    // Android's back button leaves the app, rather than the screen under the cover.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [locked]);

  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={styles.content}>
        {children}
      </View>
      {locked && (
        <View style={styles.cover}>
          <EmptyState
            icon="lock-closed-outline"
            title="Locked"
            message="Use your fingerprint, face or passcode."
            action={{ label: "Unlock", onPress: unlock }}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, justifyContent: "center", backgroundColor: colors.page }
}));
