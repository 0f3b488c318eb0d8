import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "../../theme/metrics";

/** Chips that wrap. Their targets already keep the lines apart. */
export function ChipWrap(props: ViewProps) {
  return <View {...props} style={styles.chips} />;
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
