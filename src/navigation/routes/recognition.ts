import type { RouteTable } from "../routeTable";

export type RecognitionParams = Record<never, undefined>;

export const recognitionRoutes: RouteTable<RecognitionParams> = {};
