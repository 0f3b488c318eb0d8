import type { ScanEngine } from "../services/scanner/engine";

let loading: Promise<ScanEngine> | undefined;

/** The one way in to Skia, page detection and PDF writing, none of which load at start. */
export function loadScanEngine() {
  loading ??= import("./imaging")
    .then(({ startScanEngine }) => startScanEngine())
    .catch((error) => {
      loading = undefined;
      throw error;
    });
  return loading;
}
