import type { Core } from "../../services/core";
import type { Folder } from "../../services/database/schema";
import { createFolder, deleteFolder, renameFolder } from "../../services/folders/folderChanges";
import { askForText, confirmDelete } from "../feedback";

const WHAT_IS_KEPT = {
  notes: "Its notes are kept, and move to Unfiled.",
  files: "Everything in it is kept, and moves up one level."
};

export function askForNewFolder(
  core: Core,
  place: Pick<Folder, "scope" | "parentId">,
  onCreated?: (id: string) => unknown
) {
  askForText({
    title: "New folder",
    label: "Folder name",
    action: "Create",
    async save(name) {
      const id = await createFolder(core, { ...place, name });
      await onCreated?.(id);
    }
  });
}

export function askToRenameFolder(core: Core, folder: Folder) {
  askForText({
    title: "Rename folder",
    label: "Folder name",
    initial: folder.name,
    save: (name) => renameFolder(core, folder.id, name)
  });
}

export async function askToDeleteFolder(core: Core, folder: Folder) {
  if (await confirmDelete(`“${folder.name}”`, WHAT_IS_KEPT[folder.scope])) await deleteFolder(core, folder.id);
}
