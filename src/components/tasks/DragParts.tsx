import { useMemo, type Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { shiftOf, useDrag, type DragControls } from "../../hooks/tasks/useDragOrder";
import { MIN_TARGET } from "../../theme/metrics";
import { Icon } from "../Icon";

/** Hidden from screen readers, which use Move up and Move down in the row's menu. */
export function DragHandle({ id, controls }: { id: string; controls: DragControls }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart(() => controls.start(id))
        .onUpdate(({ translationY }) => controls.move(translationY))
        .onEnd((_, released) => controls.end(released)),
    [id, controls]
  );
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="reorder-two-outline" size={24} tone="muted" />
      </View>
    </GestureDetector>
  );
}

/** A list cell that follows the finger, or makes room for the one that does. */
export function DragCell({ index, style, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  const shift = useDrag(({ drag }) => shiftOf(drag, index));
  const lifted = useDrag(({ drag }) => drag?.from === index);
  return <View {...props} style={[style, { transform: [{ translateY: shift }] }, lifted && styles.lifted]} />;
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  lifted: { zIndex: 1, opacity: 0.92 }
});
