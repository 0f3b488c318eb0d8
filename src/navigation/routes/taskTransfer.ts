import { TaskTransferScreen } from "../../screens/taskTransfer/TaskTransferScreen";
import type { RouteTable } from "../routeTable";

export type TaskTransferParams = { TaskTransfer: undefined };

export const taskTransferRoutes: RouteTable<TaskTransferParams> = {
  TaskTransfer: { path: "tasks/transfer", screen: () => TaskTransferScreen }
};
