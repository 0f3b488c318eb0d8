import type { PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";

import { useIsLocked } from "../hooks/useAppLock";

export type OverlayWindowProps = PropsWithChildren<{ label: string; isCovered: boolean; onClose(): void }>;

export function OverlayWindow({ label, isCovered, onClose, children }: OverlayWindowProps) {
  return (
    <Modal
      // A modal would be drawn above the app lock.
      visible={!useIsLocked()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === "web" && isCovered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
