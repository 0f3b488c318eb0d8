import type { Core } from "../../services/core";
import type { DraftPage } from "../../services/database/schema";
import { changePage, restorePage } from "../../services/scanner/draftEdits";
import { offerUndo } from "../feedback";

export async function deletePage(core: Core, page: DraftPage, index: number) {
  await changePage(core, page, { removed: true });
  offerUndo(`Page ${index + 1} deleted.`, () => restorePage(core, page));
}
