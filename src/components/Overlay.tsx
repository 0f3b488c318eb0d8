import { useEffect, useId, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { create } from "zustand";

import { OverlayWindow } from "./OverlayWindow";

type Props = PropsWithChildren<{ label: string; onClose(): void; feedback?: ReactNode }>;

const useOpenOverlays = create<{ id: string; hostsFeedback: boolean }[]>(() => []);

/** A layer over the screen that takes the focus, the back button and Escape. Only the top `feedback` is drawn. */
export function Overlay({ label, onClose, feedback, children }: Props) {
  const id = useId();
  const hostsFeedback = feedback !== undefined;
  const isHost = useOpenOverlays((open) => open.findLast((overlay) => overlay.hostsFeedback)?.id === id);
  const isCovered = useOpenOverlays((open) => open.slice(0, -1).some((overlay) => overlay.id === id));

  useEffect(() => {
    // The keyboard of a field underneath would cover this layer.
    if (Platform.OS !== "web") Keyboard.dismiss();
    useOpenOverlays.setState((open) => [...open, { id, hostsFeedback }], true);
    return () => useOpenOverlays.setState((open) => open.filter((other) => other.id !== id), true);
  }, [id, hostsFeedback]);

  return (
    <OverlayWindow label={label} isCovered={isCovered} onClose={onClose}>
      <GestureHandlerRootView>
        {children}
        {isHost && feedback}
      </GestureHandlerRootView>
    </OverlayWindow>
  );
}

export function useOverlayHostsFeedback() {
  return useOpenOverlays((open) => open.some((overlay) => overlay.hostsFeedback));
}
