import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { fileRoutes, type FileParams } from "./file";
import { journalRoutes, type JournalParams } from "./journal";
import { moneyRoutes, type MoneyParams } from "./money";
import { noteRoutes, type NoteParams } from "./note";
import { scannerRoutes, type ScannerParams } from "./scanner";
import { settingsRoutes, type SettingsParams } from "./settings";
import type { TabParams } from "./tabs";
import { taskRoutes, type TaskParams } from "./task";
import { taskTransferRoutes, type TaskTransferParams } from "./taskTransfer";

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & FileParams &
  JournalParams &
  MoneyParams &
  NoteParams &
  ScannerParams &
  SettingsParams &
  TaskParams &
  TaskTransferParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const stackRoutes = {
  ...fileRoutes,
  ...journalRoutes,
  ...moneyRoutes,
  ...noteRoutes,
  ...scannerRoutes,
  ...settingsRoutes,
  ...taskRoutes,
  ...taskTransferRoutes
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
