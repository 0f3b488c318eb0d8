import { StyleSheet } from "react-native";

import { space } from "../../theme/metrics";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type Props = { label: string; icon: IconName; disabled?: boolean; onPress(): unknown };

/** An icon over its name. Tools in a row share its width. */
export function Tool({ label, icon, ...props }: Props) {
  return (
    <Touchable {...props} style={styles.tool}>
      <Icon name={icon} tone="accentText" />
      <Text variant="tiny" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, paddingVertical: space.xs },
  label: { textAlign: "center" }
});
