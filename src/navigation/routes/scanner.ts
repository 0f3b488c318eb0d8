import type { RouteTable } from "../routeTable";

export type ScannerParams = Record<never, undefined>;

export const scannerRoutes: RouteTable<ScannerParams> = {};
