import { showNotice } from "../../hooks/feedback";
import { askForNewFolder } from "../../hooks/files/folderActions";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { liesWithin, listFolders, pathLabel } from "../../services/folders/folderTree";
import { Menu } from "../Menu";

type Props = {
  /** The file or folder that moves. */
  item: { id: string; name: string };
  from: string | null;
  move(folderId: string | null): Promise<unknown>;
  onClose(): void;
};

export function MoveMenu({ item, from, move, onClose }: Props) {
  const core = useCore();
  const folders = useQuery(listFolders, "files").data ?? [];

  async function moveTo(folderId: string | null) {
    if (folderId === from) return;
    await move(folderId);
    showNotice(`Moved “${item.name}”.`);
  }

  const place = (id: string | null) => ({ selected: id === from, onPress: () => moveTo(id) });
  return (
    <Menu
      title={`Move “${item.name}” to`}
      onClose={onClose}
      items={[
        { label: "Files", icon: "file-tray-outline", ...place(null) },
        ...folders
          .filter((folder) => !liesWithin(folder, item.id))
          .map(({ id, trail }) => ({ label: pathLabel(trail), icon: "folder-outline" as const, ...place(id) })),
        {
          label: "New folder",
          icon: "add",
          onPress: () => askForNewFolder(core, { scope: "files", parentId: from }, moveTo)
        }
      ]}
    />
  );
}
