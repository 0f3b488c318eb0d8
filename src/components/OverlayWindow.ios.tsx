import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { useIsConcealed } from "../hooks/useAppLock";
import { useSystemSheet } from "../platform/systemSheet";
import type { OverlayWindowProps } from "./OverlayWindow";

/**
 * Not a Modal, which on iOS is a presented view controller: a second one beside it never appears, and closing one
 * that has presented another, or a picker, closes that instead and leaves the screen deaf to touches.
 */
export function OverlayWindow({ isCovered, onClose, children }: OverlayWindowProps) {
  const concealed = useIsConcealed();
  const hidden = useSystemSheet(({ showing }) => showing) || concealed;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!hidden && !isCovered}>
      <View
        collapsable={false}
        aria-hidden={hidden}
        onAccessibilityEscape={onClose}
        // Keeps a touch from reaching the row or button that this is rendered in.
        onStartShouldSetResponder={() => true}
        style={[styles.fill, hidden && styles.hidden]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: "none" } });
