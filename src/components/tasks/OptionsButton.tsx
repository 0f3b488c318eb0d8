import { StyleSheet } from "react-native";

import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

/** Smaller than an `IconButton`, since every row has one. */
export function OptionsButton({ title, onPress }: { title: string; onPress(): void }) {
  return (
    <Touchable aria-label={`Options for ${title}`} onPress={onPress} style={styles.button}>
      <Icon name="ellipsis-horizontal" size={17} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" } });
