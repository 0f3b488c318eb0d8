import { askForNewFolder } from "../../hooks/files/folderActions";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { listFolders, pathLabel, type FolderScope } from "../../services/folders/folderTree";
import { Select } from "../Menu";

type Props = {
  scope: FolderScope;
  value: string | null;
  onChange(folderId: string | null): unknown;
  label?: string;
  error?: string;
};

const NO_FOLDER = { notes: "Unfiled", files: "No folder" };

export function FolderSelect({ scope, label = "Folder", ...select }: Props) {
  const core = useCore();
  const folders = useQuery(listFolders, scope).data ?? [];
  const options = [
    { value: null, label: NO_FOLDER[scope], icon: "file-tray-outline" as const },
    ...folders.map(({ id, trail }) => ({ value: id, label: pathLabel(trail), icon: "folder-outline" as const }))
  ];
  return (
    <Select
      {...select}
      label={label}
      icon="folder-outline"
      options={options}
      extra={{
        label: "New folder",
        icon: "add",
        onPress: () => askForNewFolder(core, { scope, parentId: null }, select.onChange)
      }}
    />
  );
}
