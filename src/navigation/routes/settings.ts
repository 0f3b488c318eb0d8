import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import type { RouteTable } from "../routeTable";

export type SettingsParams = { Settings: undefined };

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { path: "settings", screen: () => SettingsScreen }
};
