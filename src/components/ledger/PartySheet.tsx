import { useCurrency } from "../../hooks/money/useMoneyView";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import type { LedgerParty } from "../../services/database/schema";
import { saveParty } from "../../services/ledger/ledgerChanges";
import { Button } from "../Button";
import { Field } from "../Field";
import { Sheet } from "../Sheet";

type Props = { party?: LedgerParty; onSaved?(id: string): void; onClose(): void };

export function PartySheet({ party, onSaved, onClose }: Props) {
  const core = useCore();
  const currency = useCurrency();
  const form = useForm({ id: party?.id, name: party?.name ?? "", phoneLabel: party?.phoneLabel ?? "" });

  function save() {
    return form.finish(async (values) => {
      const id = await saveParty(core, values, currency);
      onClose();
      onSaved?.(id);
    });
  }

  return (
    <Sheet
      title={party ? "Edit party" : "New party"}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <Field
        label="Name"
        placeholder="A person or shop"
        autoFocus={!party}
        autoCapitalize="words"
        onSubmitEditing={save}
        {...form.field("name")}
      />
      <Field
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        onSubmitEditing={save}
        {...form.field("phoneLabel")}
      />
    </Sheet>
  );
}
