import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../hooks/useColors";
import { space } from "../../theme/metrics";
import { IconButton } from "../Button";
import type { IconName } from "../Icon";
import { Inline } from "../Layout";
import { Overlay } from "../Overlay";
import { fitInside, Measured, type Size } from "./Measured";
import { PageImage } from "./PageImage";

type Props = { path: string | null; shape: Size; label: string; switcher?: ReactNode; onClose(): void };

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;
const BUTTON_ZOOM = 1.6;

export const ARROWS: { label: string; icon: IconName; by: [number, number] }[] = [
  { label: "Move left", icon: "arrow-back", by: [-1, 0] },
  { label: "Move up", icon: "arrow-up", by: [0, -1] },
  { label: "Move down", icon: "arrow-down", by: [0, 1] },
  { label: "Move right", icon: "arrow-forward", by: [1, 0] }
];

/** A page over the whole screen, to pinch, drag or double-tap. */
export function PageZoom({ switcher, onClose, ...page }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label="Zoom" onClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline spread style={styles.bar}>
          <IconButton label="Close" icon="close" onPress={onClose} />
          {switcher}
        </Inline>
        <Measured>{(room) => <Lens key={page.label} {...page} room={room} />}</Measured>
      </View>
    </Overlay>
  );
}

function Lens({ path, shape, label, room }: Pick<Props, "path" | "shape" | "label"> & { room: Size }) {
  const styles = useStyles();
  const view = { width: room.width, height: room.height - BAR_HEIGHT };
  const fitted = fitInside(shape, view, space.sm);
  // Laid out at its full size and scaled down, because phones decode a picture at the size of its view.
  const detail = Math.max(1, shape.width / PixelRatio.get() / fitted.width);
  const zoom = useSharedValue(1);
  const left = useSharedValue(0);
  const top = useSharedValue(0);

  /** Scales about a point counted from the middle of the view, then shifts, and keeps the page in sight. */
  function adjust(factor: number, aboutX: number, aboutY: number, shiftX: number, shiftY: number, smooth: boolean) {
    "worklet";
    const scale = clamp(zoom.get() * factor, 1, MAX_ZOOM);
    const change = scale / zoom.get();
    const slackX = Math.max(0, (fitted.width * scale - view.width) / 2);
    const slackY = Math.max(0, (fitted.height * scale - view.height) / 2);
    const x = clamp(aboutX + (left.get() - aboutX) * change + shiftX, -slackX, slackX);
    const y = clamp(aboutY + (top.get() - aboutY) * change + shiftY, -slackY, slackY);
    zoom.set(smooth ? withTiming(scale, { duration: 160 }) : scale);
    left.set(smooth ? withTiming(x, { duration: 160 }) : x);
    top.set(smooth ? withTiming(y, { duration: 160 }) : y);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      adjust(scaleChange, focalX - view.width / 2, focalY - view.height / 2, 0, 0, false)
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => adjust(1, 0, 0, changeX, changeY, false)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) =>
        adjust(zoom.get() > 1 ? 0 : DOUBLE_TAP_ZOOM, x - view.width / 2, y - view.height / 2, 0, 0, true)
      )
  );

  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: top.get() }, { scale: zoom.get() / detail }]
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.view, view]}>
          <Animated.View style={[{ width: fitted.width * detail, height: fitted.height * detail }, placement]}>
            <PageImage path={path} label={label} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Inline gap="xs" style={styles.bar}>
        <IconButton label="Zoom out" icon="remove" onPress={() => adjust(1 / BUTTON_ZOOM, 0, 0, 0, 0, true)} />
        <IconButton label="Zoom in" icon="add" onPress={() => adjust(BUTTON_ZOOM, 0, 0, 0, 0, true)} />
        {ARROWS.map(({ by: [x, y], ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            tone="muted"
            onPress={() => adjust(1, 0, 0, (-x * view.width) / 2, (-y * view.height) / 2, true)}
          />
        ))}
      </Inline>
    </>
  );
}

const BAR_HEIGHT = 56;

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { height: BAR_HEIGHT, paddingHorizontal: space.sm },
  view: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.field }
}));
