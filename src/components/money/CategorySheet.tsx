import { confirmDelete } from "../../hooks/feedback";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import type { MoneyCategory } from "../../services/database/schema";
import { deleteMoneyCategory, saveMoneyCategory } from "../../services/money/categoryChanges";
import { swatches } from "../../theme/swatches";
import { Button } from "../Button";
import { ColorChoice } from "../ColorChoice";
import { Field } from "../Field";
import { Sheet } from "../Sheet";

type Props = { category?: MoneyCategory; onSaved?(id: string): void; onClose(): void };

export function CategorySheet({ category, onSaved, onClose }: Props) {
  const core = useCore();
  const form = useForm<{ name: string; color: string }>(category ?? { name: "", color: swatches.Teal });

  async function save() {
    const saved = await form.finish(async (values) => {
      const id = await saveMoneyCategory(core, values);
      onSaved?.(id);
    });
    if (saved) onClose();
  }

  async function remove({ id, name }: MoneyCategory) {
    if (!(await confirmDelete(name, "Its entries stay, with no category. Its budget limits are removed."))) return;
    await deleteMoneyCategory(core, id);
    onClose();
  }

  return (
    <Sheet
      title={category ? "Edit category" : "New category"}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <Field label="Name" autoFocus={!category} onSubmitEditing={save} {...form.field("name")} />
      <ColorChoice label="Colour" {...form.field("color")} />
      {category && <Button label="Delete category" variant="danger" onPress={() => remove(category)} />}
    </Sheet>
  );
}
