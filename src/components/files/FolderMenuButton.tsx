import { useState } from "react";

import { askToDeleteFolder, askToRenameFolder } from "../../hooks/files/folderActions";
import { useCore } from "../../hooks/useCore";
import type { Folder } from "../../services/database/schema";
import { moveFolder } from "../../services/folders/folderChanges";
import { MenuButton } from "../Menu";
import { MoveMenu } from "./MoveMenu";

export function FolderMenuButton({ folder }: { folder: Folder }) {
  const core = useCore();
  const [moving, setMoving] = useState(false);
  return (
    <>
      <MenuButton
        label={`Options for ${folder.name}`}
        title={folder.name}
        items={[
          { label: "Rename", icon: "create-outline", onPress: () => askToRenameFolder(core, folder) },
          folder.scope === "files" && { label: "Move", icon: "folder-open-outline", onPress: () => setMoving(true) },
          { label: "Delete", icon: "trash-outline", destructive: true, onPress: () => askToDeleteFolder(core, folder) }
        ]}
      />
      {moving && (
        <MoveMenu
          item={folder}
          from={folder.parentId}
          move={(parentId) => moveFolder(core, folder.id, parentId)}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
