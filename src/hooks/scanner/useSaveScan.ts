import { useRef, useState } from "react";

import { RefusedPhoto } from "../../services/scanner/draftSteps";
import { saveDraft, scarceStorage, type SaveProgress } from "../../services/scanner/saveDraft";
import { formatBytes } from "../../services/text";
import { useInterstitial } from "../ads/useInterstitial";
import { confirm, showNotice } from "../feedback";
import { useCore } from "../useCore";
import { photosArrived } from "./arrivingPhotos";
import { scanTools } from "./scanTools";
import { reportRefusal } from "./useDraftWork";

export type Saving = ReturnType<typeof useSaveScan>;

/** `finish` is the flow's: it gives true when the user was not scanning for a form. */
export function useSaveScan(finish: (fileId: string) => boolean) {
  const core = useCore();
  const showInterstitial = useInterstitial();
  const [progress, setProgress] = useState<SaveProgress | null>(null);
  const underWay = useRef<AbortController>(null);

  async function save(draftId: string) {
    if (underWay.current) return;
    const { signal } = (underWay.current = new AbortController());
    try {
      if (!(await acceptsLowStorage())) return;
      setProgress({ finished: 0, total: 0 });
      await photosArrived();
      const onProgress = (next: SaveProgress) => signal.aborted || setProgress(next);
      const fileId = await saveDraft(core, scanTools, draftId, { signal, onProgress });
      if (!fileId) return;
      const standsAlone = finish(fileId);
      showNotice("Scan saved.");
      if (standsAlone) void showInterstitial("scanSaved");
    } catch (error) {
      if (!(error instanceof RefusedPhoto)) throw error;
      reportRefusal(error);
    } finally {
      if (underWay.current?.signal === signal) end();
    }
  }

  function end() {
    underWay.current?.abort();
    underWay.current = null;
    setProgress(null);
  }

  async function acceptsLowStorage() {
    const free = await scarceStorage(core);
    if (free === null) return true;
    return confirm({
      title: "Storage is low",
      message: `Only ${formatBytes(free)} is free on this device. If the scan doesn't fit, your pages are kept.`,
      action: "Save anyway"
    });
  }

  return { save, progress, cancel: end };
}
