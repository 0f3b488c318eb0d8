import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

export type Size = { width: number; height: number };

type Props = { style?: StyleProp<ViewStyle>; children(room: Size): ReactNode };

/** Takes the room that is left, and centres what is drawn to fit it. */
export function Measured({ style, children }: Props) {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      // A screen that another covers measures as nothing in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={[styles.room, style]}
    >
      <View style={styles.centre}>{room && children({ width: room.width, height: room.height })}</View>
    </View>
  );
}

/** The largest size of that shape within the room, less a margin on each side. */
export function fitInside(shape: Size, room: Size, margin = 0): Size {
  const scale = Math.min((room.width - 2 * margin) / shape.width, (room.height - 2 * margin) / shape.height);
  return { width: shape.width * Math.max(0, scale), height: shape.height * Math.max(0, scale) };
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  centre: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" }
});
