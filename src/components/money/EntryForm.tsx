import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { confirmDelete, showNotice } from "../../hooks/feedback";
import { showMonth, useCurrency } from "../../hooks/money/useMoneyView";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useDiscardGuard, useForm } from "../../hooks/useForm";
import type { MoneyCategory, MoneyEntry } from "../../services/database/schema";
import { monthOf } from "../../services/dates";
import { addEntry, changeEntry, deleteEntry } from "../../services/money/entryChanges";
import { blankEntry, editableEntry, withSuggestions, type Suggestions } from "../../services/money/entryInput";
import { fonts } from "../../theme/metrics";
import { Button, IconButton } from "../Button";
import { Chip } from "../Chip";
import { Choice } from "../Choice";
import { DateField } from "../DateField";
import { Field } from "../Field";
import { Page } from "../Page";
import { AmountField } from "./AmountField";
import { CategorySheet } from "./CategorySheet";
import { ReceiptField, ReceiptSuggestion } from "./ReceiptField";

type Props = { entry?: MoneyEntry; categories: MoneyCategory[]; suggestions: Suggestions };

const KINDS = [
  { value: "expense", label: "Expense" },
  { value: "income", label: "Income" }
] as const;

export function EntryForm({ entry, categories, suggestions }: Props) {
  const core = useCore();
  const navigation = useNavigation();
  const today = useToday();
  const chosenCurrency = useCurrency();
  const currency = entry?.currency ?? chosenCurrency;
  const [addingCategory, setAddingCategory] = useState(false);
  const form = useForm(entry ? editableEntry(entry) : withSuggestions(blankEntry(today, categories), suggestions));
  const { amount, note, date, receiptFileId } = form.values;
  useDiscardGuard(form);

  async function save() {
    if (
      !(await form.finish((values) => (entry ? changeEntry(core, entry.id, values) : addEntry(core, values, currency))))
    )
      return;
    showMonth(monthOf(date), today);
    // The form was opened from a scan, where the new entry cannot be seen.
    if (suggestions.receiptFileId) showNotice("Added to Money.");
    navigation.goBack();
  }

  async function remove(id: string) {
    if ((await confirmDelete("this entry")) && (await form.submit(() => deleteEntry(core, id)))) navigation.goBack();
  }

  return (
    <Page
      title={entry ? "Edit entry" : "New entry"}
      actions={
        entry && <IconButton label="Delete entry" icon="trash-outline" tone="rose" onPress={() => remove(entry.id)} />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Choice label="Type" hideLabel options={KINDS} {...form.field("kind")} />
      <AmountField
        label="Amount"
        currency={currency}
        autoFocus={!entry && !amount}
        onSubmitEditing={save}
        style={styles.amount}
        {...form.field("amount")}
      />
      <Choice
        label="Category"
        options={categories.map(({ id, name, color }) => ({ value: id, label: name, color }))}
        {...form.field("categoryId")}
      >
        <Chip label="New category" icon="add" onPress={() => setAddingCategory(true)} />
      </Choice>
      <DateField label="Date" looking="back" {...form.field("date")} />
      <Field label="Note" placeholder="What was it for?" onSubmitEditing={save} {...form.field("note")} />
      <ReceiptField {...form.field("receiptFileId")} />
      {receiptFileId && amount === "" && (
        <ReceiptSuggestion
          key={receiptFileId}
          fileId={receiptFileId}
          onUse={(read) =>
            form.change(
              withSuggestions(form.values, { amount: read.total, date: read.date, note: note || read.merchant })
            )
          }
        />
      )}
      {addingCategory && (
        <CategorySheet onSaved={(categoryId) => form.change({ categoryId })} onClose={() => setAddingCategory(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.serif, fontSize: 28 } });
