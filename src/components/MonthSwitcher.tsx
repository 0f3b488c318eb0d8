import { StyleSheet } from "react-native";

import { monthLabel } from "../services/dateLabels";
import { shiftMonth } from "../services/dates";
import { IconButton } from "./Button";
import { Inline } from "./Layout";
import { Text } from "./Text";

type Props = { month: string; onChange(month: string): void; byYear?: boolean };

export function MonthSwitcher({ month, onChange, byYear = false }: Props) {
  const step = (months: number) => () => onChange(shiftMonth(month, months));
  return (
    <Inline style={styles.row}>
      {byYear && <IconButton label="Previous year" icon="play-back-outline" tone="gold" onPress={step(-12)} />}
      <IconButton label="Previous month" icon="chevron-back" tone="gold" onPress={step(-1)} />
      <Text variant="heading" aria-live="polite" style={styles.month}>
        {monthLabel(month)}
      </Text>
      <IconButton label="Next month" icon="chevron-forward" tone="gold" onPress={step(1)} />
      {byYear && <IconButton label="Next year" icon="play-forward-outline" tone="gold" onPress={step(12)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 }, month: { flex: 1, textAlign: "center" } });
