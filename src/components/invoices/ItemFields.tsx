import { memo } from "react";
import { StyleSheet } from "react-native";

import type { ItemInput } from "../../services/invoices/invoiceInput";
import { space } from "../../theme/metrics";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Field } from "../Field";
import { Inline, Stack } from "../Layout";
import { AmountField } from "../money/AmountField";
import { Text } from "../Text";

type Props = {
  index: number;
  item: ItemInput;
  currency: string;
  descError?: string;
  qtyError?: string;
  unitError?: string;
  /** Null removes the item. */
  onChange(index: number, item: ItemInput | null): unknown;
};

/** Memoised, so that typing in a long invoice draws one item again and not all. */
export const ItemFields = memo(function ItemFields({ index, item, currency, onChange, ...errors }: Props) {
  const name = `Item ${index + 1}`;
  const field = (key: keyof ItemInput) => ({
    value: item[key],
    error: errors[`${key}Error`],
    onChange: (text: string) => void onChange(index, { ...item, [key]: text })
  });
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Inline spread style={styles.top}>
        <Text variant="eyebrow">{name}</Text>
        <IconButton
          label={`Remove item ${index + 1}`}
          icon="close"
          tone="muted"
          onPress={() => onChange(index, null)}
        />
      </Inline>
      <Field label="Description" {...field("desc")} />
      <Inline style={styles.figures}>
        <Stack style={styles.quantity}>
          <Field label="Quantity" inputMode="decimal" selectTextOnFocus {...field("qty")} />
        </Stack>
        <Stack style={styles.price}>
          <AmountField label="Unit price" currency={currency} {...field("unit")} />
        </Stack>
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  top: { marginEnd: -space.md, marginBottom: -space.md },
  figures: { alignItems: "flex-start" },
  quantity: { flex: 2 },
  price: { flex: 3 }
});
