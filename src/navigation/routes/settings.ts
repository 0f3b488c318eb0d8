import { BackupScreen } from "../../screens/settings/BackupScreen";
import { PrivacyScreen } from "../../screens/settings/PrivacyScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import type { RouteTable } from "../routeTable";

export type SettingsParams = Record<"Settings" | "Backup" | "Privacy", undefined>;

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { path: "settings", screen: () => SettingsScreen },
  Backup: { path: "settings/backup", screen: () => BackupScreen },
  Privacy: { path: "settings/privacy", screen: () => PrivacyScreen }
};
