import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import { saveList } from "../../services/tasks/groupEdits";
import { Button } from "../Button";
import { ColorChoice } from "../ColorChoice";
import { Field } from "../Field";
import { Sheet } from "../Sheet";

export type ListDraft = { id?: string; name: string; color: string };

export function ListSheet({ list: { id, name, color }, onClose }: { list: ListDraft; onClose(): void }) {
  const core = useCore();
  const form = useForm({ name, color });

  async function save() {
    if (await form.finish((values) => saveList(core, values, id))) onClose();
  }

  return (
    <Sheet
      title={id ? "Edit list" : "New list"}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <Field label="Name" autoFocus={!id} onSubmitEditing={save} {...form.field("name")} />
      <ColorChoice label="Colour" {...form.field("color")} />
    </Sheet>
  );
}
