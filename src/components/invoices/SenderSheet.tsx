import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import { saveSender } from "../../services/invoices/invoiceChanges";
import type { Sender } from "../../services/invoices/invoiceQueries";
import { Button } from "../Button";
import { Field } from "../Field";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

type Props = { sender: Sender | null; onSaved?(): unknown; onClose(): void };

export function SenderSheet({ sender, onSaved, onClose }: Props) {
  const core = useCore();
  const form = useForm(sender ?? { name: "", details: "" });

  async function save() {
    if (!(await form.finish((values) => saveSender(core, values)))) return;
    onClose();
    await onSaved?.();
  }

  return (
    <Sheet title="Your details" dirty={form.dirty} onClose={onClose} action={<Button label="Save" onPress={save} />}>
      <Text variant="small" tone="muted">
        Enter these once. They go at the top of every invoice.
      </Text>
      <Field label="Your name or business" autoFocus={!sender} autoCapitalize="words" {...form.field("name")} />
      <Field label="Details" multiline hint="Address, contact, tax number, how to pay." {...form.field("details")} />
    </Sheet>
  );
}
