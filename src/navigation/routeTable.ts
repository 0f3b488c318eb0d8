import type { IconName } from "../components/Icon";

/** `screen` is a function so that a screen's code first runs when it is opened. Parameters go in the URL's query. */
type Route = { path: string; screen(): unknown };

export type RouteTable<Params> = Record<keyof Params, Route>;

export type TabRoute = Route & { icon: IconName };
