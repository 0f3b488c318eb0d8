import { confirmDelete } from "../../hooks/feedback";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import type { LedgerEntry, LedgerParty } from "../../services/database/schema";
import { deleteLedgerEntry, saveLedgerEntry } from "../../services/ledger/ledgerChanges";
import { DIRECTION_LABELS } from "../../services/ledger/ledgerQueries";
import { editableAmount } from "../../services/money/amounts";
import { Button } from "../Button";
import { Choice } from "../Choice";
import { DateField } from "../DateField";
import { Field } from "../Field";
import { AmountField } from "../money/AmountField";
import { Sheet } from "../Sheet";

/** A new entry has only its direction. */
export type EditedEntry = Pick<LedgerEntry, "direction"> & Partial<LedgerEntry>;

type Props = { party: LedgerParty; entry: EditedEntry; onClose(): void };

const DIRECTIONS = (["gave", "got"] as const).map((value) => ({ value, label: DIRECTION_LABELS[value] }));

export function LedgerEntrySheet({ party, entry, onClose }: Props) {
  const core = useCore();
  const today = useToday();
  const { id, direction, amountMinor, date = today, note = "" } = entry;
  const form = useForm({
    id,
    direction,
    amount: amountMinor ? editableAmount(amountMinor, party.currency) : "",
    date,
    note
  });

  async function save() {
    if (await form.finish((values) => saveLedgerEntry(core, party.id, values))) onClose();
  }

  async function remove(entryId: string) {
    if (!(await confirmDelete("this entry"))) return;
    await deleteLedgerEntry(core, entryId);
    onClose();
  }

  return (
    <Sheet
      title={id ? "Edit entry" : "New entry"}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <Choice label="Direction" hideLabel options={DIRECTIONS} {...form.field("direction")} />
      <AmountField
        label="Amount"
        currency={party.currency}
        autoFocus={!id}
        onSubmitEditing={save}
        {...form.field("amount")}
      />
      <DateField label="Date" looking="back" {...form.field("date")} />
      <Field label="Note" placeholder="Optional" onSubmitEditing={save} {...form.field("note")} />
      {id && <Button label="Delete entry" variant="danger" onPress={() => remove(id)} />}
    </Sheet>
  );
}
