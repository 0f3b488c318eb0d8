import type { WorkFailure } from "../../hooks/scanner/useDraftWork";
import { useCore } from "../../hooks/useCore";
import type { DraftPage } from "../../services/database/schema";
import { changePage } from "../../services/scanner/draftEdits";
import { Banner } from "./Banner";

type Props = { failure: WorkFailure | null; page?: DraftPage; index: number; onRetake(page: DraftPage): unknown };

/** Why the pages could not be prepared, or else a hint when this one is blurred. */
export function PageAdvice({ failure, page, index, onRetake }: Props) {
  const core = useCore();
  if (failure)
    return <Banner isError message={failure.message} actions={[{ label: "Try again", onPress: failure.retry }]} />;
  if (!page?.blurred || page.photoUri) return null;
  return (
    <Banner
      message={`Page ${index + 1} looks a little blurred.`}
      actions={[
        { label: "Keep it", onPress: () => changePage(core, page, { blurred: false }) },
        { label: "Take again", onPress: () => onRetake(page) }
      ]}
    />
  );
}
