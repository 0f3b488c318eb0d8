import { View, type ViewProps } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius, shadow, space } from "../theme/metrics";
import { Touchable } from "./Touchable";

export function Card({ onPress, style, ...props }: ViewProps & { onPress?(): unknown }) {
  const styles = useStyles();
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return <Touchable {...props} onPress={onPress} style={[styles.card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card
  }
}));
