import type { RouteTable } from "../routeTable";

export type JournalParams = Record<never, undefined>;

export const journalRoutes: RouteTable<JournalParams> = {};
