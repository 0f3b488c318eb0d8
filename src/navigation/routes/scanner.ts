import { ScannerScreen } from "../../screens/scanner/ScannerScreen";
import { ScanScreen } from "../../screens/scanner/ScanScreen";
import type { DocType } from "../../services/database/schema/scans";
import type { RouteTable } from "../routeTable";

export type ScannerParams = {
  /** `replacing` is a page to retake. `request` ties the scan to the form that asked for it. */
  Scanner: { draftId?: string; docType?: DocType; folderId?: string; replacing?: string; request?: string } | undefined;
  Scan: { id: string };
};

export const scannerRoutes: RouteTable<ScannerParams> = {
  Scanner: { path: "scanner", screen: () => ScannerScreen },
  Scan: { path: "scan", screen: () => ScanScreen }
};
