import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { UserError } from "../../src/services/errors";
import { readWaitingPages } from "../../src/services/recognition/queue";
import { addPhotos, filterAllPages } from "../../src/services/scanner/draftEdits";
import { startDraft } from "../../src/services/scanner/draftLifecycle";
import { paperFor, type PageFilter } from "../../src/services/scanner/engine";
import { saveDraft } from "../../src/services/scanner/saveDraft";
import { readScan } from "../../src/services/scanner/savedScans";
import { readStored } from "../../src/services/storage/bytes";
import { openNodeCore } from "../../src/test/nodeCore";
import { nodeQueueTools } from "../../src/test/nodeReader";
import { pickedFromPath } from "../../src/test/nodeScanEngine";
import { nodeScanTools } from "../../src/test/scans";

const FILTERS: PageFilter[] = ["original", "color", "gray", "bw"];

export async function* run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    options: { filter: { type: "string", default: "color" }, text: { type: "boolean" }, out: { type: "string" } },
    allowPositionals: true
  });
  const filter = FILTERS.find((name) => name === values.filter);
  if (!filter || !values.out || positionals.length === 0)
    throw new UserError(`Usage: probe scan --filter ${FILTERS.join("|")} [--text] --out PDF IMAGE...`);
  const core = await openNodeCore();
  const tools = nodeScanTools(core);
  await tools.loadEngine();

  const start = performance.now();
  const draftId = await startDraft(core, { quality: "standard", paper: paperFor("US") });
  await filterAllPages(core, draftId, filter);
  await addPhotos(core, { draftId }, await Promise.all(positionals.map(pickedFromPath)));
  const fileId = (await saveDraft(core, tools, draftId))!;
  if (values.text) await readWaitingPages(core, await nodeQueueTools(core));
  const ms = Math.round(performance.now() - start);

  const { file } = (await readScan(core, fileId))!;
  await writeFile(values.out, await readStored(core.files, file.uri));
  yield { pages: file.pageCount, bytes: file.sizeBytes, ms };
}
