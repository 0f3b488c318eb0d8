import { View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius } from "../theme/metrics";
import { swatches } from "../theme/swatches";
import { Icon } from "./Icon";
import { Labelled, type LabelProps } from "./Labelled";
import { Inline } from "./Layout";
import { Touchable } from "./Touchable";

type Props = LabelProps & { value: string; onChange(color: string): unknown };

export function ColorChoice({ value, onChange, ...labels }: Props) {
  const styles = useStyles();
  return (
    <Labelled {...labels}>
      <Inline wrap role="radiogroup" aria-label={labels.label} style={styles.group}>
        {Object.entries(swatches).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" size={20} tone="onFill" />}
            </View>
          </Touchable>
        ))}
      </Inline>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 0 },
  target: { alignItems: "center", justifyContent: "center" },
  swatch: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline
  }
}));
