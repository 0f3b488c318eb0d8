import { DeletedTasksScreen } from "../../screens/tasks/DeletedTasksScreen";
import { FocusScreen } from "../../screens/tasks/FocusScreen";
import { TaskCalendarScreen } from "../../screens/tasks/TaskCalendarScreen";
import { TaskGroupsScreen } from "../../screens/tasks/TaskGroupsScreen";
import { TaskScreen } from "../../screens/tasks/TaskScreen";
import type { RouteTable } from "../routeTable";

export type TaskParams = {
  Task: { id: string };
  Focus: { id: string };
  TaskCalendar: undefined;
  TaskGroups: undefined;
  DeletedTasks: undefined;
};

export const taskRoutes: RouteTable<TaskParams> = {
  Task: { path: "tasks/task", screen: () => TaskScreen },
  Focus: { path: "tasks/focus", screen: () => FocusScreen },
  TaskCalendar: { path: "tasks/calendar", screen: () => TaskCalendarScreen },
  TaskGroups: { path: "tasks/lists", screen: () => TaskGroupsScreen },
  DeletedTasks: { path: "tasks/deleted", screen: () => DeletedTasksScreen }
};
