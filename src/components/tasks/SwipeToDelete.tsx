import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { create } from "zustand";

import { attempt } from "../../hooks/feedback";
import { afterPaint } from "../../hooks/tasks/ticks";
import { themedStyles } from "../../hooks/useColors";
import { radius, space } from "../../theme/metrics";
import { Icon } from "../Icon";

type Props = PropsWithChildren<{
  id: string;
  onSwiping(swiping: boolean): void;
  onDelete(id: string): Promise<unknown>;
}>;

const START_DISTANCE = 16;
const DELETE_DISTANCE = 110;
const OFF_SCREEN = 760;
const DROPPED_WITHIN_MS = 300;
const SLIDE = { duration: 160 };

const useArmed = create(() => false);

/** A swipe to either side deletes. The app's first rows are painted before the gesture libraries are loaded. */
export function SwipeToDelete(props: Props) {
  const armed = useArmed();
  useEffect(() => {
    if (!armed) void afterPaint().then(() => useArmed.setState(true));
  }, [armed]);
  return armed ? <Swipeable {...props} /> : props.children;
}

/** Lighter than ReanimatedSwipeable: one value, and no backdrop until it moves. */
function Swipeable({ id, onSwiping, onDelete, children }: Props) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list reuses a row for another task.
  useLayoutEffect(() => offset.set(0), [id, offset]);

  const pan = useMemo(() => {
    function begin() {
      setSwipedId(id);
      onSwiping(true);
    }
    async function finish(deleted: boolean) {
      onSwiping(false);
      if (deleted) {
        await attempt(() => onDelete(id));
        // The row stays aside until the list drops it. If it is still here by then, the delete failed.
        await new Promise((resolve) => setTimeout(resolve, DROPPED_WITHIN_MS));
      }
      offset.set(0);
      setSwipedId(null);
    }
    return Gesture.Pan()
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(() => scheduleOnRN(begin))
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX }, released) => {
        const deleted = released && Math.abs(translationX) > DELETE_DISTANCE;
        const end = deleted ? Math.sign(translationX) * OFF_SCREEN : 0;
        offset.set(withTiming(end, SLIDE, () => scheduleOnRN(finish, deleted)));
      });
  }, [id, offset, onSwiping, onDelete]);

  return (
    <View>
      {swipedId === id && (
        <View style={styles.backdrop}>
          <Icon name="trash-outline" tone="rose" />
          <Icon name="trash-outline" tone="rose" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.roseTint
  }
}));
