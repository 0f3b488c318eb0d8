import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";

import { themedStyles, useColors } from "../../hooks/useColors";
import { HANDLES, moveHandle, placeOf, type Handle } from "../../services/scanner/cropHandles";
import { MIN_TARGET, radius, shadow, space } from "../../theme/metrics";
import type { Point, Quad } from "../../types/geometry";
import { Touchable } from "../Touchable";
import { fitInside, Measured, type Size } from "./Measured";

type Props = {
  url: string;
  photo: Size;
  quad: Quad;
  /** The corners as they were found. Room is left around the photo for any that lie outside it. */
  found: Quad;
  onChange(quad: Quad): void;
  selected: Handle | null;
  onSelect(handle: Handle): void;
};

const LENS = 112;
const MAGNIFICATION = 3;
// Keeps a corner's target on the screen, and out of the strip where Android's back gesture starts.
const MARGIN = 28;

export function CornerEditor({ url, photo, quad, found, onChange, selected, onSelect }: Props) {
  const styles = useStyles();
  const [dragStart, setDragStart] = useState<Quad | null>(null);

  function dragOf(handle: Handle, size: Size) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onBegin(() => {
        onSelect(handle);
        setDragStart(quad);
      })
      .onUpdate(({ translationX, translationY }) => {
        if (dragStart) onChange(moveHandle(dragStart, handle, [translationX / size.width, translationY / size.height]));
      })
      .onFinalize(() => setDragStart(null));
  }

  return (
    <Measured>
      {(room) => {
        const reach = fitInside(
          { width: photo.width * spanOf(found, 0), height: photo.height * spanOf(found, 1) },
          room,
          MARGIN
        );
        const size = { width: reach.width / spanOf(found, 0), height: reach.height / spanOf(found, 1) };
        const origin = {
          x: (room.width - size.width - MIN_TARGET) / 2,
          y: (room.height - size.height - MIN_TARGET) / 2
        };
        return (
          <>
            <View style={size}>
              <OutlinedPhoto url={url} quad={quad} size={size} />
            </View>
            <View role="radiogroup" aria-label="Corners and edges" style={StyleSheet.absoluteFill}>
              {HANDLES.map((handle) => {
                const [x, y] = placeOf(quad, handle);
                return (
                  <GestureDetector key={handle.name} gesture={dragOf(handle, size)}>
                    <View
                      collapsable={false}
                      style={[styles.anchor, { left: origin.x + x * size.width, top: origin.y + y * size.height }]}
                    >
                      <Touchable
                        role="radio"
                        aria-label={handle.name}
                        aria-checked={handle === selected}
                        onPress={() => onSelect(handle)}
                        style={styles.target}
                      >
                        <View
                          style={[
                            styles.knob,
                            handle.corners.length > 1 && styles.edge,
                            handle === selected && styles.chosen
                          ]}
                        />
                      </Touchable>
                    </View>
                  </GestureDetector>
                );
              })}
            </View>
            {dragStart && selected && <Magnifier url={url} quad={quad} size={size} at={placeOf(quad, selected)} />}
          </>
        );
      }}
    </Measured>
  );
}

/** In photo widths or heights, how much room a centred photo needs for the quad to show too. */
function spanOf(quad: Quad, axis: 0 | 1) {
  return 2 * Math.max(0.5, ...quad.map((corner) => Math.abs(corner[axis] - 0.5)));
}

type PhotoProps = { url: string; quad: Quad; size: Size };

/** `window` is the part of the photo that is seen; the outline is drawn only there. */
function OutlinedPhoto({ url, quad, size, window }: PhotoProps & { window?: Size & { left: number; top: number } }) {
  const colors = useColors();
  const { left, top, width, height } = window ?? { left: 0, top: 0, ...size };
  const outline = `M${quad.map(([x, y]) => `${x * size.width - left} ${y * size.height - top}`).join("L")}Z`;
  return (
    <>
      <Image
        aria-hidden
        source={{ uri: url }}
        fadeDuration={0}
        style={[size, { position: "absolute", left: -left, top: -top }]}
      />
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={`M0 0H${width}V${height}H0Z${outline}`} fillRule="evenodd" fill={colors.scrim} />
        <Path d={outline} fill="none" stroke={colors.accentFill} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </>
  );
}

/** Shows what the finger covers, in the upper corner further from it. */
function Magnifier({ url, quad, size, at: [x, y] }: PhotoProps & { at: Point }) {
  const styles = useStyles();
  const large = { width: size.width * MAGNIFICATION, height: size.height * MAGNIFICATION };
  const window = { left: x * large.width - LENS / 2, top: y * large.height - LENS / 2, width: LENS, height: LENS };
  return (
    <View role="img" aria-label="Magnifier" style={[styles.lens, x > 0.45 ? { left: space.sm } : { right: space.sm }]}>
      <OutlinedPhoto url={url} quad={quad} size={large} window={window} />
      <View style={styles.rim} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: "absolute" },
  target: { alignItems: "center", justifyContent: "center" },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accentFill,
    backgroundColor: "rgba(255, 255, 255, 0.55)",
    boxShadow: `0 0 0 1px ${colors.onFill}`
  },
  edge: { width: 16, height: 16, borderRadius: 5 },
  chosen: { borderColor: "#FFFFFF", backgroundColor: colors.accentFill },
  lens: {
    position: "absolute",
    top: space.sm,
    width: LENS,
    height: LENS,
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: shadow.floating
  },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.card }
}));
