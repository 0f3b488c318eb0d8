import type { RouteTable } from "../routeTable";

export type TaskTransferParams = Record<never, undefined>;

export const taskTransferRoutes: RouteTable<TaskTransferParams> = {};
