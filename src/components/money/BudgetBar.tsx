import { StyleSheet } from "react-native";

import { formatAmount } from "../../services/money/amounts";
import { budgetProgress } from "../../services/money/progress";
import { Inline, Stack } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";

type Props = { label: string; spent: bigint; limitMinor: number; currency: string };

const LOOKS = {
  within: { color: "accentText", tone: "muted" },
  near: { color: "amberFill", tone: "gold" },
  over: { color: "redFill", tone: "rose" }
} as const;

export function BudgetBar({ label, spent, limitMinor, currency }: Props) {
  const { level, percent, words } = budgetProgress(spent, limitMinor, currency);
  const { color, tone } = LOOKS[level];
  return (
    <Stack gap="sm">
      <ProgressBar label={label} fraction={percent / 100} color={color} />
      <Inline spread wrap style={styles.words}>
        <Text variant="label">{`${percent.toLocaleString()}% of ${formatAmount(limitMinor, currency)}`}</Text>
        <Text variant="small" tone={tone}>
          {words}
        </Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { rowGap: 0 } });
