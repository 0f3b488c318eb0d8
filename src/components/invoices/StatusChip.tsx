import { View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import { STATUS_LABELS, type InvoiceStatus } from "../../services/invoices/invoiceQueries";
import { radius, space } from "../../theme/metrics";
import { swatches } from "../../theme/swatches";
import { Text } from "../Text";

const TONES = { draft: "text", sent: "text", overdue: "rose", paid: "onFill" } as const;

export function StatusChip({ status }: { status: InvoiceStatus }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[status]]}>
      <Text variant="tiny" tone={TONES[status]} maxFontSizeMultiplier={1.6}>
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.pill },
  draft: { backgroundColor: colors.field },
  sent: { backgroundColor: colors.accentTint },
  overdue: { backgroundColor: colors.roseTint },
  paid: { backgroundColor: swatches.Green }
}));
