import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFeedback, type Notice } from "../hooks/feedback";
import { themedStyles } from "../hooks/useColors";
import { radius, shadow, space } from "../theme/metrics";
import { Button, IconButton } from "./Button";
import { Text } from "./Text";

const SHOWN_MS = 8000;
const ABOVE_TABS_AND_ADD_BUTTON = 152;

/** The undo bar, which also carries brief news and errors. */
export function NoticeBar({ notice, edge }: { notice: Notice; edge: "top" | "bottom" }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action, isError } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const place = edge === "top" ? { top: insets.top + space.md } : { bottom: insets.bottom + ABOVE_TABS_AND_ADD_BUTTON };
  return (
    <View style={[styles.lane, place]}>
      <View role={isError ? "alert" : "status"} style={[styles.bar, isError && styles.error]}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            onPress={() => {
              dismiss();
              return action.run();
            }}
          />
        )}
        <IconButton label="Dismiss" icon="close" onPress={dismiss} />
      </View>
    </View>
  );
}

function dismiss() {
  useFeedback.setState({ notice: null });
}

const useStyles = themedStyles((colors) => ({
  lane: { position: "absolute", start: space.lg, end: space.lg, alignItems: "center", pointerEvents: "box-none" },
  bar: {
    width: "100%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
    boxShadow: shadow.floating
  },
  error: { backgroundColor: colors.roseTint },
  message: { flex: 1, paddingVertical: space.lg }
}));
