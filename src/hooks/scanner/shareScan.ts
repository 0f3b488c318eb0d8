import { shareFile } from "../../platform/sharing";
import type { Core } from "../../services/core";
import type { StoredFile } from "../../services/database/schema";
import { outgoingScan } from "../../services/scanner/outgoingScan";

/** A PDF or a single image goes as it is, and several images as one zip. The scan's own screen shares single pages. */
export async function shareScan(core: Core, file: StoredFile) {
  await shareFile(await outgoingScan(core, file));
}
