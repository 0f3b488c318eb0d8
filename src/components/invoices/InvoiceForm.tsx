import { useCallback, useLayoutEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { confirm } from "../../hooks/feedback";
import { useCurrency } from "../../hooks/money/useMoneyView";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useDiscardGuard, useForm, type Form } from "../../hooks/useForm";
import type { Invoice } from "../../services/database/schema";
import { addInvoice, changeInvoice } from "../../services/invoices/invoiceChanges";
import {
  blankInvoice,
  blankItem,
  editableInvoice,
  isUntouched,
  MAX_ITEMS,
  pricesSoFar,
  type InvoiceInput,
  type ItemInput
} from "../../services/invoices/invoiceInput";
import { totalRows } from "../../services/invoices/totals";
import { Button } from "../Button";
import { DateField } from "../DateField";
import { Field } from "../Field";
import { ErrorText } from "../Labelled";
import { Inline, Stack } from "../Layout";
import { AmountField } from "../money/AmountField";
import { Page } from "../Page";
import { Text } from "../Text";
import { ItemFields } from "./ItemFields";
import { TotalsTable } from "./TotalsTable";

type Props = { invoice: Invoice | null; onSaved(id: string): void };

export function InvoiceForm({ invoice, onSaved }: Props) {
  const core = useCore();
  const today = useToday();
  const chosenCurrency = useCurrency();
  const currency = invoice?.currency ?? chosenCurrency;
  const form = useForm(invoice ? editableInvoice(invoice) : blankInvoice(today));
  const changeItem = useItemChanger(form);
  const { values, errors } = form;
  const prices = pricesSoFar(values, currency);
  useDiscardGuard(form);

  function save() {
    return form.finish(async (input) => {
      if (invoice) await changeInvoice(core, invoice.id, input);
      onSaved(invoice?.id ?? (await addInvoice(core, input, currency)));
    });
  }

  return (
    <Page
      title={invoice ? `Edit ${invoice.number}` : "New invoice"}
      footer={
        <>
          <FirstProblem errors={errors} />
          <Inline gap="lg">
            <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.total}>
              {`Total ${prices ? totalRows(prices, currency).total : "–"}`}
            </Text>
            <Button label="Save" onPress={save} style={styles.save} />
          </Inline>
        </>
      }
    >
      <Field label="Client name" autoFocus={!invoice} autoCapitalize="words" {...form.field("clientName")} />
      {values.items.map((item, index) => (
        <ItemFields
          key={index}
          {...{ index, item, currency }}
          descError={errors[`items.${index}.desc`]}
          qtyError={errors[`items.${index}.qty`]}
          unitError={errors[`items.${index}.unit`]}
          onChange={changeItem}
        />
      ))}
      {values.items.length < MAX_ITEMS && (
        <Button
          label="Add item"
          icon="add"
          variant="secondary"
          onPress={() => form.change({ items: [...values.items, blankItem()] })}
        />
      )}
      <Inline style={styles.pair}>
        <Stack grow>
          <AmountField label="Discount" currency={currency} {...form.field("discount")} />
        </Stack>
        <Stack grow>
          <Field label="Tax %" inputMode="decimal" placeholder="0" {...form.field("taxPct")} />
        </Stack>
      </Inline>
      {prices && <TotalsTable invoice={prices} currency={currency} />}
      <DateField label="Issue date" looking="back" {...form.field("issueDate")} />
      <DateField label="Due date" {...form.field("dueDate")} />
      <Field label="Notes" multiline placeholder="Terms, a reference, a thank-you" {...form.field("notes")} />
    </Page>
  );
}

/** The field at fault may be far out of view. */
function FirstProblem({ errors }: { errors: Record<string, string> }) {
  const [path, message] = Object.entries(errors)[0] ?? [];
  const index = path?.split(".")[1];
  return message ? (
    <ErrorText>{index ? `Item ${Number(index) + 1}: ${message}` : `Not saved. ${message}`}</ErrorText>
  ) : null;
}

/** The function stays the same between renders, which `ItemFields` relies on. */
function useItemChanger(form: Form<InvoiceInput>) {
  const latest = useRef(form);
  useLayoutEffect(() => void (latest.current = form));
  return useCallback(async (index: number, item: ItemInput | null) => {
    const items = [...latest.current.values.items];
    const [before] = items.splice(index, 1, ...(item ? [item] : []));
    const losesText = !item && before && !isUntouched(before);
    if (losesText && !(await confirm({ title: `Remove item ${index + 1}?`, action: "Remove", destructive: true })))
      return;
    latest.current.change({ items });
  }, []);
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  total: { flex: 1, fontSize: 20, lineHeight: 26 },
  save: { minWidth: 120 }
});
