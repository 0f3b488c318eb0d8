import { askToDiscard } from "../../hooks/scanner/useScanFlow";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { unfinishedDraft } from "../../services/scanner/drafts";
import { countOf } from "../../services/text";
import { Banner } from "./Banner";

type Props = { fileId?: string; exceptId?: string; onContinue(draftId: string): unknown };

/** Offers a draft that was left, or cut short by a kill. With `fileId`, only changes to that scan. */
export function UnfinishedScan({ fileId, exceptId, onContinue }: Props) {
  const core = useCore();
  const draft = useQuery(unfinishedDraft, fileId ?? null).data;
  if (!draft || draft.id === exceptId) return null;
  const changes = fileId ? "You have unsaved changes." : `“${draft.savedName}” has unsaved changes.`;
  return (
    <Banner
      message={draft.savedName === null ? `You have an unsaved scan of ${countOf(draft.pageCount, "page")}.` : changes}
      actions={[
        { label: "Discard", onPress: () => askToDiscard(core, draft.id) },
        { label: "Continue", onPress: () => onContinue(draft.id) }
      ]}
    />
  );
}
