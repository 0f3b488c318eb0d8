import type { RouteTable } from "../routeTable";

export type TaskParams = Record<never, undefined>;

export const taskRoutes: RouteTable<TaskParams> = {};
