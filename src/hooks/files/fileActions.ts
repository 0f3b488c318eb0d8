import { clearSharedCopies, shareFile } from "../../platform/sharing";
import type { Core } from "../../services/core";
import type { StoredFile } from "../../services/database/schema";
import { deleteFile, renameFile } from "../../services/files/fileChanges";
import { linksTo } from "../../services/files/fileLinks";
import type { OutgoingFile } from "../../services/storage/outgoing";
import { askForText, confirmDelete } from "../feedback";
import { shareScan } from "../scanner/shareScan";

export function outgoing({ name, mime, uri }: StoredFile): OutgoingFile {
  return { name, mime, path: uri };
}

export function shareStoredFile(core: Core, file: StoredFile) {
  return file.kind === "scan" ? shareScan(core, file) : shareFile(outgoing(file));
}

export function askToRenameFile(core: Core, file: StoredFile) {
  askForText({
    title: "Rename file",
    label: "Name",
    initial: file.name,
    save: (name) => renameFile(core, file.id, name)
  });
}

/** Says what else uses the file. True once it is deleted. */
export async function askToDeleteFile(core: Core, file: StoredFile) {
  const uses = await linksTo(core, file.id);
  const warning = `This file is ${uses.join(" and ")}. Deleting it also removes that link, and can't be undone.`;
  if (!(await confirmDelete(`“${file.name}”`, uses.length > 0 ? warning : undefined))) return false;
  await deleteFile(core, file.id);
  // Sharing it may have left a copy in the cache.
  clearSharedCopies();
  return true;
}
