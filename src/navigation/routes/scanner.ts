import { ScanArrangeScreen } from "../../screens/scanner/ScanArrangeScreen";
import { ScanCropScreen } from "../../screens/scanner/ScanCropScreen";
import { ScanMergeScreen } from "../../screens/scanner/ScanMergeScreen";
import { ScannerScreen } from "../../screens/scanner/ScannerScreen";
import { ScanReviewScreen } from "../../screens/scanner/ScanReviewScreen";
import { ScanScreen } from "../../screens/scanner/ScanScreen";
import type { DocType } from "../../services/scanner/engine";
import type { RouteTable } from "../routeTable";

export type ScannerParams = {
  /** `replacing` is a page to retake. `request` ties the scan to the form that asked for it. */
  Scanner: { draftId?: string; docType?: DocType; folderId?: string; replacing?: string; request?: string } | undefined;
  /** `page` counts from 1. */
  ScanReview: { draftId: string; page?: string };
  ScanCrop: { draftId: string; pageId: string };
  ScanArrange: { draftId: string; pageId?: string };
  Scan: { id: string };
  ScanMerge: { id: string };
};

export const scannerRoutes: RouteTable<ScannerParams> = {
  Scanner: { path: "scanner", screen: () => ScannerScreen },
  ScanReview: { path: "scanner/review", screen: () => ScanReviewScreen },
  ScanCrop: { path: "scanner/crop", screen: () => ScanCropScreen },
  ScanArrange: { path: "scanner/arrange", screen: () => ScanArrangeScreen },
  Scan: { path: "scan", screen: () => ScanScreen },
  ScanMerge: { path: "scan/merge", screen: () => ScanMergeScreen }
};
