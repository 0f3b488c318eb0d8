import { useState } from "react";

import { pickFiles } from "../../platform/filePicker";
import { shrinkPicture } from "../../platform/thumbnail";
import { importFiles } from "../../services/files/importFiles";
import { countOf } from "../../services/text";
import { confirm } from "../feedback";
import { useCore } from "../useCore";

export function useFileImport() {
  const core = useCore();
  const [importing, setImporting] = useState(false);

  /** Opens the system's picker, and gives the ids of the files that came in. */
  async function pickAndImport({ multiple, folderId }: { multiple: boolean; folderId: string | null }) {
    const picked = await pickFiles({ multiple });
    setImporting(true);
    const { ids, refused } = await importFiles(core, picked, { folderId, shrink: shrinkPicture });
    setImporting(false);
    if (refused.length > 0) {
      await confirm({
        title: `${countOf(refused.length, "file wasn't", "files weren't")} imported`,
        message: refused.map(({ name, reason }) => `${name}: ${reason}`).join("\n\n"),
        action: "OK",
        cancel: null
      });
    }
    return ids;
  }

  return { importing, pickAndImport };
}
