import type { ComponentProps } from "react";

import { editableAmount } from "../../services/money/amounts";
import { Field } from "../Field";

export function AmountField({ label, currency, ...props }: ComponentProps<typeof Field> & { currency: string }) {
  return (
    <Field
      label={`${label} (${currency})`}
      inputMode="decimal"
      autoCorrect={false}
      placeholder={editableAmount(0, currency)}
      {...props}
    />
  );
}
