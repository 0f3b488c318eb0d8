import { View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import { MOOD_NAMES } from "../../services/journal/moodHistory";
import { radius, space } from "../../theme/metrics";
import { Labelled } from "../Labelled";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { MoodFace } from "./MoodFace";

type Props = { value: number | null; onChange(score: number): unknown; error?: string };

export function FacePicker({ value, onChange, error }: Props) {
  const styles = useStyles();
  return (
    <Labelled label="Mood" hideLabel error={error}>
      <View role="radiogroup" aria-label="Mood" style={styles.faces}>
        {MOOD_NAMES.map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={value === index + 1}
            onPress={() => onChange(index + 1)}
            style={[styles.face, value === index + 1 && styles.chosen]}
          >
            <MoodFace score={index + 1} />
            <Text variant="tiny" maxFontSizeMultiplier={1.4} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  faces: { flexDirection: "row", marginHorizontal: -space.xs },
  face: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: "transparent"
  },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  name: { textAlign: "center" }
}));
