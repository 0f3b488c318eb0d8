import type { RouteTable } from "../routeTable";

export type NoteParams = Record<never, undefined>;

export const noteRoutes: RouteTable<NoteParams> = {};
