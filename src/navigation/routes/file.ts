import { FileScreen } from "../../screens/files/FileScreen";
import { FilesScreen } from "../../screens/files/FilesScreen";
import type { RouteTable } from "../routeTable";

export type FileParams = { Files: { folderId?: string } | undefined; File: { id: string } };

export const fileRoutes: RouteTable<FileParams> = {
  Files: { path: "files", screen: () => FilesScreen },
  File: { path: "files/view", screen: () => FileScreen }
};
