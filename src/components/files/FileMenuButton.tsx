import { useState } from "react";

import { askToDeleteFile, askToRenameFile, shareStoredFile } from "../../hooks/files/fileActions";
import { useCore } from "../../hooks/useCore";
import type { StoredFile } from "../../services/database/schema";
import { moveFile } from "../../services/files/fileChanges";
import { MenuButton, type MenuItem } from "../Menu";
import { MoveMenu } from "./MoveMenu";

type Props = { file: StoredFile; label?: string; extra?: MenuItem[]; onDeleted?(): void };

export function FileMenuButton({ file, label = `Options for ${file.name}`, extra = [], onDeleted }: Props) {
  const core = useCore();
  const [moving, setMoving] = useState(false);
  return (
    <>
      <MenuButton
        label={label}
        title={file.name}
        items={[
          { label: "Share", icon: "share-outline", onPress: () => shareStoredFile(core, file) },
          ...extra,
          { label: "Rename", icon: "create-outline", onPress: () => askToRenameFile(core, file) },
          { label: "Move", icon: "folder-open-outline", onPress: () => setMoving(true) },
          {
            label: "Delete",
            icon: "trash-outline",
            destructive: true,
            onPress: async () => (await askToDeleteFile(core, file)) && onDeleted?.()
          }
        ]}
      />
      {moving && (
        <MoveMenu
          item={file}
          from={file.folderId}
          move={(folderId) => moveFile(core, file.id, folderId)}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
