import type { RouteTable } from "../routeTable";

export type FileParams = Record<never, undefined>;

export const fileRoutes: RouteTable<FileParams> = {};
