import { StyleSheet } from "react-native";

import { totalRows, type Priced } from "../../services/invoices/totals";
import { Inline, Stack } from "../Layout";
import { Figure } from "../money/Figure";
import { Text } from "../Text";

export function TotalsTable({ invoice, currency }: { invoice: Priced; currency: string }) {
  return (
    <Stack gap="xs">
      {totalRows(invoice, currency).steps.map(({ label, amount }) => (
        <Inline key={label} spread>
          <Text variant="small" tone="muted" style={styles.label}>
            {label}
          </Text>
          <Figure variant="small">{amount}</Figure>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
