import { useEffect } from "react";
import { create } from "zustand";

import { openPageReader } from "../../platform/recognition";
import { loadScanEngine } from "../../platform/scanEngine";
import { startReadingQueue, type ReadingProgress } from "../../services/recognition/queue";
import { rebuildScanPdf } from "../../services/scanner/scanPdf";
import { useCore } from "../useCore";
import { useSettings } from "../useSettings";

export const useReadingProgress = create<{ progress: ReadingProgress | null }>(() => ({ progress: null }));

/** Reads saved scans for as long as the app is open. The models load only when a page is waiting. */
export function useReadingQueue() {
  const core = useCore();
  useEffect(() => {
    const queue = startReadingQueue(core, {
      openReader: () => openPageReader(),
      rebuildPdf: async (fileId) => rebuildScanPdf(core, await loadScanEngine(), fileId),
      isAutomatic: () => useSettings.getState().readScans,
      onProgress: (progress) => useReadingProgress.setState({ progress })
    });
    const stopSettings = useSettings.subscribe((now, before) => now.readScans !== before.readScans && queue.wake());
    return () => {
      stopSettings();
      queue.stop();
    };
  }, [core]);
}
