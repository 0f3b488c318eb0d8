import { Children, type PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";

import { Inline } from "../Layout";

const MIN_WIDTH = 150;

/** Two controls side by side, or one under the other when the screen is narrow or the text large. */
export function Pair({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap style={{ alignItems: "flex-start" }}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}>{child}</View>
      ))}
    </Inline>
  );
}
