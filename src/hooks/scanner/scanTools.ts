import { fileStore, openFileUrl } from "../../platform/fileStore";
import { loadScanEngine } from "../../platform/scanEngine";
import type { ScanTools } from "../../services/scanner/draftSteps";
import { imageMime } from "../../services/scanner/savedScans";
import { openStored } from "../../services/storage/bytes";

export const scanTools: ScanTools = {
  loadEngine: loadScanEngine,
  async openPhoto(path, name) {
    const source = await openStored(fileStore, path);
    const address = await openFileUrl(path);
    return { ...source, name, mime: imageMime(path), uri: address?.url ?? "", release: async () => address?.release() };
  }
};
