import type { RouteTable } from "../routeTable";

export type MoneyParams = Record<never, undefined>;

export const moneyRoutes: RouteTable<MoneyParams> = {};
