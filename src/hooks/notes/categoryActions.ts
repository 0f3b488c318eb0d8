import type { Core } from "../../services/core";
import type { NoteCategory } from "../../services/database/schema";
import { createCategory, deleteCategory, renameCategory } from "../../services/notes/categoryChanges";
import { askForText, confirmDelete } from "../feedback";

export function askForNewCategory(core: Core, onCreated?: (id: string) => unknown) {
  askForText({
    title: "New category",
    label: "Category name",
    action: "Create",
    async save(name) {
      const id = await createCategory(core, name);
      await onCreated?.(id);
    }
  });
}

export function askToRenameCategory(core: Core, { id, name }: NoteCategory) {
  askForText({
    title: "Rename category",
    label: "Category name",
    initial: name,
    save: (typed) => renameCategory(core, id, typed)
  });
}

export async function askToDeleteCategory(core: Core, { id, name }: NoteCategory) {
  const kept = "Its notes are kept, and their category becomes Unfiled.";
  if (await confirmDelete(`“${name}”`, kept)) await deleteCategory(core, id);
}
